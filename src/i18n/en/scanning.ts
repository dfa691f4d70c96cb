export const scanning = {} as const;

export const scanningProblems = {} as const;
