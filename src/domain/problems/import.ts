export type ImportProblem = { code: 'stopped' } | { code: 'sheetTooLong'; max: number };
