import type { CheckedItem } from '../items/item';
import type { UnitTies } from '../items/item-edit';
import type { StockItem } from '../items/stock';
import type { Unit } from '../quantity';
import type { ExtraBooks, Whole } from './extras/books';

/** An item that the books already have. */
export interface KnownItem
  extends Whole<StockItem>, UnitTies, Pick<CheckedItem, 'barcode' | 'category' | 'notes'> {
  skuKey: string;
}

/** The items and units that the books hold already, with which a file is compared. */
export interface KnownBooks extends ExtraBooks {
  items: readonly KnownItem[];
  units: readonly Unit[];
  /** Changes whenever an item or its stock does. */
  version: string;
}

export const EMPTY_BOOKS: KnownBooks = {
  items: [],
  units: [
    { code: 'pcs', wholeOnly: true },
    { code: 'box', wholeOnly: true },
  ],
  stores: [{ name: '', archived: false }],
  values: false,
  version: '',
};
