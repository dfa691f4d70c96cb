export const importing = {} as const;

export const importingProblems = {
  stopped: 'Stopped. Nothing was changed.',
  sheetTooLong: 'A sheet holds at most {{max, number}} rows, and this has more. Export it as CSV instead.',
} as const;
