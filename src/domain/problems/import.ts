export type ImportProblem = never;
