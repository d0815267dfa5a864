import { DEFAULT_CATEGORY, DEFAULT_EMOJI } from '@/data/defaults';
import { LEVEL_ORDER } from '@/data/levels';
import { LIMITS } from '@/data/limits';
import type { ActivityDetails, EnergyLevel, Timing } from '@/data/model';
import { isOneEmoji, lengthProblem, plainDigits, tidy } from './text';
import { readTime } from './times';

type Problems<Form> = Partial<Record<keyof Form, string>>;

// Formik takes any key as an error, even one whose value is undefined.
const onlyFound = <Form>(problems: Problems<Form>) =>
  Object.fromEntries(Object.entries(problems).filter(([, problem]) => problem)) as Problems<Form>;

/** Minutes, null for a blank, or undefined for text that is not allowed. */
export function readDuration(typed: string): number | null | undefined {
  const digits = plainDigits(typed);
  if (digits === '') return null;
  const minutes = /^\d+$/.test(digits) ? Number(digits) : NaN;
  return minutes >= LIMITS.minMinutes && minutes <= LIMITS.maxMinutes ? minutes : undefined;
}

export const DURATION_HINT = `Optional. From ${LIMITS.minMinutes} to ${LIMITS.maxMinutes}.`;

const durationProblem = (typed: string) =>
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

export function activityProblems(form: ActivityForm) {
  const emoji = tidy(form.emoji);
  return onlyFound<ActivityForm>({
    name: tidy(form.name) ? lengthProblem(form.name, LIMITS.name) : `Enter a name of 1 to ${LIMITS.name} characters.`,
    emoji: emoji && !isOneEmoji(emoji) ? `Use one emoji, or leave it blank for ${DEFAULT_EMOJI}.` : undefined,
    description: lengthProblem(form.description, LIMITS.description),
    energyLevels: form.energyLevels.length === 0 ? 'Choose at least one energy level.' : undefined,
    duration: durationProblem(form.duration),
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

export const checkInProblems = ({ level, note }: CheckInForm) =>
  onlyFound<CheckInForm>({
    level: level ? undefined : 'Choose how you feel, then save.',
    note: lengthProblem(note, LIMITS.note),
  });

export interface TimingForm {
  start: string;
  duration: string;
}

export const timingForm = ({ startTime, durationMin }: Timing): TimingForm => ({
  start: startTime ?? '',
  duration: String(durationMin ?? ''),
});

export const timingProblems = ({ start, duration }: TimingForm) =>
  onlyFound<TimingForm>({
    start: tidy(start) && !readTime(start) ? 'Use a time such as 9:30, 14:00 or 2 pm, or leave it blank.' : undefined,
    duration: durationProblem(duration),
  });

export const readTiming = ({ start, duration }: TimingForm): Timing => ({
  startTime: readTime(start),
  durationMin: readDuration(duration) ?? null,
});

export const CLEAR_WORD = 'DELETE';

export const isClearWord = (typed: string) => tidy(typed) === CLEAR_WORD;
