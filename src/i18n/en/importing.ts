export const importing = {} as const;

export const importingProblems = {} as const;
