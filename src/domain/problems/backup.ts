export type BackupProblem = never;
