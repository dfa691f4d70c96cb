export const returns = {} as const;

export const returnsProblems = {} as const;
