export const device = {} as const;

export const deviceProblems = {} as const;
