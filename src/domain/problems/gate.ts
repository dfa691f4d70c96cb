export type GateProblem = never;
