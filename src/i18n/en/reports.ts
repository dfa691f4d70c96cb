export const reports = {} as const;

export const reportsProblems = {} as const;
