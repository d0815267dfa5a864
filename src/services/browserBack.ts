/** On a phone, a dialog's Modal takes the Back button itself. */
export const interceptBack = (_onBack: () => void) => () => {};
