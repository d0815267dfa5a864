import { load } from '@/storage/persistence/load';
import { startSession } from '@/storage/session';

/** The real store over the fake device, without screens. */
export const openSession = async () => startSession(await load());

export function contents({ store }) {
  const { activities, items, checkIns, repeats, settings, weather } = store.getState();
  const flat = (months) =>
    Object.keys(months)
      .sort()
      .flatMap((month) => months[month]);
  return { activities, items: flat(items), checkIns: flat(checkIns), repeats, settings, weather: weather ?? undefined };
}
