import { LEVELS } from '@/data/levels';
import type { Day, EnergyLevel, ScheduleItem } from '@/data/model';
import { isSettled, itemOnPlan, type Suggestion } from './suggestions';

/** An activity that the person chose for a place on the list. */
export interface Swap {
  place: number;
  id: string;
  /** Set if it was chosen from "Not tried lately". */
  lastPlanned?: Day | 'never';
}

/** What the person has changed on one check-in's list. The lists hold activity ids. */
export interface ListChoices {
  swaps: Swap[];
  swappedOut: string[];
  unticked: string[];
  again: string[];
}

export const NO_CHOICES: ListChoices = { swaps: [], swappedOut: [], unticked: [], again: [] };

export type ListRow = Suggestion & Omit<Swap, 'id'>;

/** The formula's list with the person's swaps in their places. It is always as long as the formula's. */
export function listRows(
  ranked: readonly Suggestion[],
  level: EnergyLevel,
  swaps: readonly Swap[],
  swappedOut: readonly string[],
): ListRow[] {
  const isOut = ({ activity }: Suggestion) => Number(swappedOut.includes(activity.id));
  const rest = ranked
    .filter(({ activity }) => !swaps.some(({ id }) => id === activity.id))
    .sort((a, b) => isOut(a) - isOut(b));
  return Array.from({ length: LEVELS[level].cap }, (_, place): ListRow[] => {
    const swap = swaps.find((each) => each.place === place);
    const chosen = swap && ranked.find(({ activity }) => activity.id === swap.id);
    const suggestion = chosen ?? rest.shift();
    return suggestion ? [{ ...suggestion, place, lastPlanned: chosen && swap.lastPlanned }] : [];
  }).flat();
}

export const withSwap = (choices: ListChoices, outId: string, swap: Swap): ListChoices => ({
  swaps: [...choices.swaps.filter(({ place, id }) => place !== swap.place && id !== swap.id), swap],
  swappedOut: [...choices.swappedOut, outId],
  unticked: choices.unticked.filter((id) => id !== swap.id),
  again: choices.again.filter((id) => id !== outId),
});

export const isSameList = (a: readonly Suggestion[], b: readonly Suggestion[]) =>
  a.length === b.length && a.every(({ activity }, index) => activity.id === b[index]?.activity.id);

/** How each row stands against the day's plan. A ticked one is about to be added, or put back at its own length. */
export const ticksOf = (
  rows: readonly ListRow[],
  dayItems: readonly ScheduleItem[],
  { again, unticked }: ListChoices,
) =>
  rows.map((row) => {
    const item = itemOnPlan(dayItems, row.activity.id);
    const settled = isSettled(item, again);
    return {
      row,
      todayStatus: item?.status ?? null,
      settled,
      ticked: !settled && !unticked.includes(row.activity.id),
      durationMin: (item?.status === 'skipped' ? item : row.activity).durationMin,
    };
  });
