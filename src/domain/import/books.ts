import type { CheckedItem } from '../items/item';
import type { UnitTies } from '../items/item-edit';
import type { StockItem } from '../items/stock';
import type { Unit } from '../quantity';

/** An item that the store already has. */
export interface KnownItem extends StockItem, UnitTies, Pick<CheckedItem, 'barcode' | 'category' | 'notes'> {
  skuKey: string;
  barcodeKey: string | null;
}

/** What an import is planned against. */
export interface KnownBooks {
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
  version: '',
};
