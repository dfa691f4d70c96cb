import type { Problem } from '../problem';
import type { StockItem } from '../items/stock';
import type { Quantity } from '../quantity';

/** What was found on the shelf, and what the books said at that moment. */
export interface Figure {
  counted: Quantity;
  book: Quantity;
}

export interface CountEntry extends Figure {
  /** The figure can no longer be trusted, and is not posted until the item is counted again. */
  again: boolean;
  /** Goods have come or gone since, and apply on top of the figure. */
  moved: boolean;
}

export function countDifference({ counted, book }: Figure): Quantity {
  return counted - book;
}

/** The item's stock in the count's store once the figure is posted. */
export function stockAfter(item: Pick<StockItem, 'quantity'>, figure: Figure): Quantity {
  return item.quantity + countDifference(figure);
}

/** A count covers one category, or every item when its category is null. */
export function countsOverlap(one: number | null, other: number | null): boolean {
  return one === null || other === null || one === other;
}

export function countedTwice(itemNames: readonly string[]): Problem {
  return { code: 'countedTwice', items: itemNames.join(' · ') };
}
