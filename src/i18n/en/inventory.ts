export const inventory = {} as const;

export const inventoryProblems = {} as const;
