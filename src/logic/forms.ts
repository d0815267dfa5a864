import { DEFAULT_CATEGORY, DEFAULT_EMOJI } from '@/data/defaults';
import { LEVEL_ORDER } from '@/data/levels';
import { LIMITS } from '@/data/limits';
import type { ActivityDetails, EnergyLevel, Timing } from '@/data/model';
import { isOneEmoji, lengthError, plainDigits, tidy } from './text';
import { readTime } from './times';

export type FormErrors<Form> = Partial<Record<keyof Form, string>>;

// Formik takes any key as an error, even one whose value is undefined.
const onlyFound = <Form>(errors: FormErrors<Form>) =>
  Object.fromEntries(Object.entries(errors).filter(([, error]) => error)) as FormErrors<Form>;

/** Minutes, null for a blank, or undefined for text that is not allowed. */
export function readDuration(typed: string): number | null | undefined {
  const digits = plainDigits(typed);
  if (digits === '') return null;
  const minutes = /^\d+$/.test(digits) ? Number(digits) : NaN;
  return minutes >= LIMITS.minMinutes && minutes <= LIMITS.maxMinutes ? minutes : undefined;
}

export const DURATION_HINT = `Optional. From ${LIMITS.minMinutes} to ${LIMITS.maxMinutes}.`;

const durationError = (typed: string) =>
  readDuration(typed) === undefined
    ? `Use a whole number from ${LIMITS.minMinutes} to ${LIMITS.maxMinutes}, or leave it blank.`
    : undefined;

export const readLevel = (value: unknown) => LEVEL_ORDER.find((level) => level === value);

export type ActivityForm = Omit<ActivityDetails, 'durationMin'> & { duration: string };

export const activityForm = (details: Partial<ActivityDetails>): ActivityForm => ({
  emoji: details.emoji ?? '',
  name: details.name ?? '',
  description: details.description ?? '',
  energyLevels: details.energyLevels ?? [],
  outdoor: details.outdoor ?? false,
  duration: String(details.durationMin ?? ''),
  category: details.category ?? DEFAULT_CATEGORY,
});

export function validateActivity(form: ActivityForm) {
  const emoji = tidy(form.emoji);
  return onlyFound<ActivityForm>({
    name: tidy(form.name) ? lengthError(form.name, LIMITS.name) : `Enter a name of 1 to ${LIMITS.name} characters.`,
    emoji: emoji && !isOneEmoji(emoji) ? `Use one emoji, or leave it blank for ${DEFAULT_EMOJI}.` : undefined,
    description: lengthError(form.description, LIMITS.description),
    energyLevels: form.energyLevels.length === 0 ? 'Choose at least one energy level.' : undefined,
    duration: durationError(form.duration),
  });
}

export const readActivity = (form: ActivityForm): ActivityDetails => ({
  emoji: tidy(form.emoji) || DEFAULT_EMOJI,
  name: tidy(form.name),
  description: tidy(form.description),
  energyLevels: LEVEL_ORDER.filter((level) => form.energyLevels.includes(level)),
  outdoor: form.outdoor,
  durationMin: readDuration(form.duration) ?? null,
  category: form.category,
});

export interface CheckInForm {
  level: EnergyLevel | undefined;
  note: string;
}

export const validateCheckIn = ({ level, note }: CheckInForm) =>
  onlyFound<CheckInForm>({
    level: level ? undefined : 'Choose how you feel, then save.',
    note: lengthError(note, LIMITS.note),
  });

export interface TimingForm {
  start: string;
  duration: string;
}

export const timingForm = ({ startTime, durationMin }: Timing): TimingForm => ({
  start: startTime ?? '',
  duration: String(durationMin ?? ''),
});

export const validateTiming = ({ start, duration }: TimingForm) =>
  onlyFound<TimingForm>({
    start: tidy(start) && !readTime(start) ? 'Use a time such as 9:30, 14:00 or 2 pm, or leave it blank.' : undefined,
    duration: durationError(duration),
  });

export const readTiming = ({ start, duration }: TimingForm): Timing => ({
  startTime: readTime(start),
  durationMin: readDuration(duration) ?? null,
});

export const CLEAR_WORD = 'DELETE';

export const isClearWord = (typed: string) => tidy(typed) === CLEAR_WORD;
