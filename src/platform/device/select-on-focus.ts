/** Selects the text of an input that has taken the cursor. A phone needs no help: `selectTextOnFocus` does it. */
export const selectText: ((input: unknown) => void) | undefined = undefined;
