/** Takes every stored text by key and returns those to rewrite. It must be safe to run on its own output. */
export type Migration = (texts: ReadonlyMap<string, string>) => Map<string, string>;

/** The first entry turns format 1 into format 2, and so on. See docs/storage.md. */
export const MIGRATIONS: readonly Migration[] = [];

export const formatVersion = () => MIGRATIONS.length + 1;
