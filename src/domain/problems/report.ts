export type ReportProblem = never;
