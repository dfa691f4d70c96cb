export type DeviceProblem = never;
