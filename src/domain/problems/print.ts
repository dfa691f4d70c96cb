export type PrintProblem = never;
