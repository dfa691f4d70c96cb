export type PartiesProblem = never;
