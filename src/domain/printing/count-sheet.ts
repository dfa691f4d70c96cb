import type { Day } from '../day';
import type { Quantity } from '../quantity';

/** One figure to be taken: of an item, or of one of its lots. */
export interface SheetLine {
  shelf: string;
  sku: string;
  name: string;
  /** An empty code stands for a tracked item's stock that has no lot. */
  lot: { code: string; expiresOn: Day | null } | null;
  unit: string;
  book: Quantity;
  counted: Quantity | null;
}
