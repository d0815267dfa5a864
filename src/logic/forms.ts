import { DEFAULT_CATEGORY, DEFAULT_EMOJI } from '@/data/defaults';
import { LEVEL_ORDER } from '@/data/levels';
import { LIMITS } from '@/data/limits';
import type { Activity, ActivityDetails, Day, EnergyLevel, Timing } from '@/data/model';
import { rounded } from './numbers';
import { isSuggested } from './suggestions';
import { isOneEmoji, lengthError, oneLine, plainDigits, tidy, tidyEmoji } from './text';
import { isAmbiguousTime, readTime } from './times';

export type FormErrors<Form> = Partial<Record<keyof Form, string>>;

// Formik takes any key as an error, even one whose value is undefined.
const onlyFound = <Form>(errors: FormErrors<Form>) =>
  Object.fromEntries(Object.entries(errors).filter(([, error]) => error)) as FormErrors<Form>;

const TYPED_DURATION = /^(?:(\d+(?:[.,]\d+)?) ?h(?:ours?|rs?)?\.? ?)?(?:(\d+) ?(?:m(?:in(?:ute)?s?)?\.?)?)?$/;

/** Reads "30", "30 min", "1h" or "1 h 30" as minutes. Null for a blank, and undefined for text that is not allowed. */
export function readDuration(typed: string): number | null | undefined {
  const text = oneLine(plainDigits(typed)).toLowerCase();
  if (text === '') return null;
  const [, hours = '0', rest = '0'] = TYPED_DURATION.exec(text) ?? [];
  const minutes = rounded(Number(hours.replace(',', '.')) * 60, 6) + Number(rest);
  return Number.isInteger(minutes) && minutes >= LIMITS.minMinutes && minutes <= LIMITS.maxMinutes
    ? minutes
    : undefined;
}

export const DURATION_HINT = 'Optional. Such as 30, or 1 h 30.';

const durationError = (typed: string) =>
  readDuration(typed) === undefined
    ? `Use ${LIMITS.minMinutes} to ${LIMITS.maxMinutes} whole minutes, such as 30 or 1 h 30, or leave it blank.`
    : undefined;

/** What a new activity starts with. With a `level` the Editor returns to the suggestions; with a `day` it goes on to plan it. */
export interface ActivityPreset {
  name?: string;
  level?: EnergyLevel;
  day?: Day;
}

export type ActivityForm = Required<Omit<ActivityDetails, 'durationMin'>> & { duration: string };

export const activityForm = (details: Partial<ActivityDetails>): ActivityForm => ({
  emoji: details.emoji ?? '',
  name: details.name ?? '',
  description: details.description ?? '',
  energyLevels: details.energyLevels ?? [],
  outdoor: details.outdoor ?? false,
  duration: String(details.durationMin ?? ''),
  category: details.category ?? DEFAULT_CATEGORY,
  suggest: isSuggested(details),
});

function nameError(name: string, library: readonly Activity[], edited: Activity | undefined): string | undefined {
  if (!tidy(name)) return `Enter a name of 1 to ${LIMITS.name} characters.`;
  // Accents count here: in many languages they make another word.
  const plain = (text: string) => oneLine(tidy(text)).normalize('NFKC').toLowerCase();
  const typed = plain(name);
  const twin =
    edited && plain(edited.name) === typed ? undefined : library.find((other) => plain(other.name) === typed);
  if (twin)
    return `You already have “${twin.name}”${twin.archived ? ', under Archived' : ''}. Give this one another name.`;
  return lengthError(name, LIMITS.name);
}

export function validateActivity(form: ActivityForm, library: readonly Activity[], edited?: Activity) {
  const emoji = tidyEmoji(form.emoji);
  return onlyFound<ActivityForm>({
    name: nameError(form.name, library, edited),
    emoji: emoji && !isOneEmoji(emoji) ? `Use one emoji, or leave it blank for ${DEFAULT_EMOJI}.` : undefined,
    description: lengthError(form.description, LIMITS.description),
    energyLevels: form.energyLevels.length === 0 ? 'Choose at least one energy level.' : undefined,
    duration: durationError(form.duration),
  });
}

export const readActivity = (form: ActivityForm): ActivityDetails => ({
  emoji: tidyEmoji(form.emoji) || DEFAULT_EMOJI,
  name: tidy(form.name),
  description: tidy(form.description),
  energyLevels: LEVEL_ORDER.filter((level) => form.energyLevels.includes(level)),
  outdoor: form.outdoor,
  durationMin: readDuration(form.duration) ?? null,
  category: form.category,
  suggest: form.suggest,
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
  weekdays: number[];
  suggest: boolean;
}

export const timingForm = (
  { startTime, durationMin }: Timing,
  weekdays: number[],
  activity?: Activity,
): TimingForm => ({
  start: startTime ?? '',
  duration: String(durationMin ?? ''),
  weekdays,
  suggest: isSuggested(activity ?? {}),
});

function startError(typed: string): string | undefined {
  if (isAmbiguousTime(typed)) return 'Choose am or pm.';
  return tidy(typed) && !readTime(typed) ? 'Use a time such as 9:30, 14:00 or 2 pm, or leave it blank.' : undefined;
}

export const validateTiming = ({ start, duration }: TimingForm) =>
  onlyFound<TimingForm>({
    start: startError(start),
    duration: durationError(duration),
  });

export const readTiming = ({ start, duration }: TimingForm): Timing => ({
  startTime: readTime(start),
  durationMin: readDuration(duration) ?? null,
});

export const CLEAR_WORD = 'DELETE';

export const isClearWord = (typed: string) => tidy(typed) === CLEAR_WORD;
