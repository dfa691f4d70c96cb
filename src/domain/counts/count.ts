import { movementProblem, type StockItem } from '../items/stock';
import { isWhole, type Quantity } from '../quantity';

/** What was found on the shelf, and what the books said at that moment. */
export interface CountEntry {
  counted: Quantity;
  book: Quantity;
}

export function countDifference({ counted, book }: CountEntry): Quantity {
  return counted - book;
}

/** Whether the figure cannot be right any more: more has left since than was found, or the unit has changed. */
export function isOutdated(item: StockItem, entry: CountEntry): boolean {
  const delta = countDifference(entry);
  return movementProblem(item, 'count', delta) !== undefined || (item.unit.wholeOnly && !isWhole(delta));
}

/** A count covers one category, or every item when its category is null. */
export function countsOverlap(one: number | null, other: number | null): boolean {
  return one === null || other === null || one === other;
}
