export type ReportProblem = { code: 'pdfTooLong'; max: number };
