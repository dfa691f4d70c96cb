export const stores = {} as const;

export const storesProblems = {} as const;
