export type InventoryProblem = never;
