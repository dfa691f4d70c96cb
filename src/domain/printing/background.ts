/** What a printout says that the record alone cannot tell. */
export interface Background {
  /**
   * The business had lent goods before this pass, so it says "Non-returnable" if it is no loan. Later loans do not
   * count, so that a reprint never changes.
   */
  lends: boolean;
  /** Part of the pass that this one replaces had come back, or been written off. */
  onlyStillOut: boolean;
  /** Its items that are tracked by batch. A lot of one unit is otherwise a serial number. */
  batchItems: readonly number[];
}

export const NO_BACKGROUND: Background = { lends: false, onlyStillOut: false, batchItems: [] };
