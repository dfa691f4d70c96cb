import type { CheckedItem } from '../items/item';
import type { UnitTies } from '../items/item-edit';
import type { CheckedPack } from '../items/item-extras';
import type { StockItem } from '../items/stock';
import type { Unit } from '../quantity';

/** An item with the further barcodes of its unit and of its packs. */
export type Whole<Item> = Omit<Item, 'packs'> & { packs: CheckedPack[]; barcodes: string[] };

/** An item that the store already has. */
export interface KnownItem
  extends Whole<StockItem>, UnitTies, Pick<CheckedItem, 'barcode' | 'category' | 'notes'> {
  skuKey: string;
}

/** What an import is planned against. */
export interface KnownBooks {
  items: readonly KnownItem[];
  units: readonly Unit[];
  stores: readonly { name: string; archived: boolean }[];
  /** Whether these books use rates and taxes. */
  values: boolean;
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
