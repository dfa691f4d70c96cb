export const printing = {} as const;

export const printingProblems = {} as const;
