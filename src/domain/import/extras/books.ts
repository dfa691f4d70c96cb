import type { CheckedPack } from '../../items/item-extras';

/** An item with the further barcodes of its unit and of its packs. */
export type Whole<Item> = Omit<Item, 'packs'> & { packs: CheckedPack[]; barcodes: string[] };

export interface ExtraBooks {
  stores: readonly { name: string; archived: boolean }[];
  /** Whether these books use rates and taxes. */
  values: boolean;
}
