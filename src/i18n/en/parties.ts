export const parties = {} as const;

export const partiesProblems = {} as const;
