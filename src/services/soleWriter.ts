/** A phone runs one copy of the app, so it is always the only writer. */
export const becomeSoleWriter = async (_onBlocked: (why: 'elsewhere' | 'insecure') => void): Promise<void> => {};
