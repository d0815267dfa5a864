import { FORMAT_KEY } from './keys';
import type { Texts } from './rows';
import { toFormat2 } from './toFormat2';

/** Takes every stored text by key and returns those to rewrite. It must be safe to run on its own output. */
export type Migration = (texts: Texts) => Texts;

/** The first entry turns format 1 into format 2, and so on. See docs/storage.md. */
export const MIGRATIONS: readonly Migration[] = [(texts) => toFormat2(texts)];

export const formatVersion = () => MIGRATIONS.length + 1;

export class NewerFormat extends Error {}

/** The texts in the current format. Nothing is written here, so a full store still opens. */
export function migrated(texts: Texts): Texts {
  const stated = Number(texts.get(FORMAT_KEY));
  // Migrations are safe to repeat, so data that has lost its version goes through all of them.
  const version = Number.isInteger(stated) && stated > 0 ? stated : 1;
  if (version > formatVersion()) throw new NewerFormat();
  return MIGRATIONS.slice(version - 1).reduce((before, migration) => new Map([...before, ...migration(before)]), texts);
}
