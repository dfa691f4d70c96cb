export const backup = {} as const;

export const backupProblems = {} as const;
