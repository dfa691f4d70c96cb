/** Rows times stores where each store has a column, and serial numbers where a row has several. */
export const MAX_STOCK_PARTS = 100_000;
export const MAX_NEW_STORES = 50;
