export type ScanningProblem = never;
