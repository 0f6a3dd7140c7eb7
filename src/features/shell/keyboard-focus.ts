/** A phone moves the focus itself. */
export const KeyboardFocus = (): null => null;
