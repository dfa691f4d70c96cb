import type { Books } from '@/data/books/books';
import { createItem } from '@/data/items/new-items';
import { getStockItems } from '@/data/records/ledger';
import { dayOf, shiftDay } from '@/domain/day';
import { EMPTY_ITEM } from '@/domain/items/item';

import { must } from '../support/books';

export const inDays = (days: number) => shiftDay(dayOf(Date.now()), days);

export const BOLTS = {
  name: 'Bolt',
  sku: 'BLT-1',
  opening: '250',
  packs: [{ name: 'box', size: '100', barcodes: ['BOX-1'] }],
};
export const LEVELS = {
  name: 'Level',
  sku: 'LVL',
  tracking: 'serial',
  openingLots: [{ code: 'L1', through: 'L3' }],
};
export const SYRUP = {
  name: 'Syrup',
  sku: 'SYR',
  shelf: 'R2',
  barcode: '5012345678900',
  tracking: 'batch',
  openingLots: [
    { code: 'A', quantity: '40', expiresOn: inDays(90) },
    { code: 'B', quantity: '25', expiresOn: inDays(30) },
    { code: 'C', quantity: '10', expiresOn: inDays(-1) },
  ],
};

export const addGoods = async (books: Books, item: object) =>
  must(await books.write(createItem, { ...EMPTY_ITEM, ...item }));

/** An item's stock by lot, over all stores. */
export async function held(books: Books, id: number) {
  const { holdings = [] } = (await books.read(getStockItems, [id])).get(id)!;
  return Object.fromEntries(
    holdings.filter(({ quantity }) => quantity > 0).map(({ code, quantity }) => [code, quantity / 1000]),
  );
}
