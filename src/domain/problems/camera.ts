export type CameraProblem = never;
