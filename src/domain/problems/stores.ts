export type StoresProblem = never;
