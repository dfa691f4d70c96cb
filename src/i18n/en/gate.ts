export const gate = {} as const;

export const gateProblems = {} as const;
