/** The most rows that one query of a report brings back whole. */
export const BATCH_ROWS = 1000;

/** The most rows that one query of a report adds up. An Issue waits for no more than that. */
export const SLICE_ROWS = 20_000;
