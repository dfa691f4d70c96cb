import { saveBusiness } from '@/data/settings/business';
import { getStockItems } from '@/data/records/ledger';
import { createItem } from '@/data/items/new-items';
import { issuePass, type PassValues } from '@/data/records/passes';
import type { Books } from '@/data/books/books';
import { EMPTY_LETTERHEAD, type Letterhead } from '@/domain/business';
import { EMPTY_HEADER, type RecordLink, type Header } from '@/domain/records/record';
import { EMPTY_ITEM, type ItemValues } from '@/domain/items/item';
import type { Result } from '@/domain/problem';
import { quantityText } from '@/domain/quantity';
import type { SeriesValues } from '@/domain/records/series';

// A storekeeper's everyday steps through the app's own commands, for Jest, Playwright and scripts alike.

export function must<T>(result: Result<T>): T {
  if (!result.ok) throw new Error(`Refused: ${JSON.stringify(result.problems)}`);
  return result.value;
}

export async function setUpBusiness(
  books: Books,
  letterhead: Partial<Letterhead> = {},
  series: Partial<SeriesValues> = {},
): Promise<void> {
  must(
    await books.write(saveBusiness, {
      letterhead: { ...EMPTY_LETTERHEAD, name: 'Northgate Stores', ...letterhead },
      series: { values: { prefix: 'GP', nextNumber: '1', width: '5', ...series } },
    }),
  );
}

export async function addItem(books: Books, values: Partial<ItemValues> & { sku: string }): Promise<number> {
  return must(await books.write(createItem, { ...EMPTY_ITEM, name: values.sku, ...values }));
}

export type Amounts = readonly (readonly [itemId: number, quantity: string | number])[];

export function passValues(amounts: Amounts, header: Partial<Header> = {}): PassValues {
  return {
    header: { ...EMPTY_HEADER, partyName: 'Site office', vehicleNo: 'MH12AB1234', ...header },
    lines: amounts.map(([itemId, quantity]) => ({ itemId, quantity: String(quantity), remark: '' })),
  };
}

export async function issue(
  books: Books,
  amounts: Amounts,
  header: Partial<Header> = {},
): Promise<RecordLink> {
  return must(await books.write(issuePass, passValues(amounts, header)));
}

/** An item's stock as a decimal string. */
export async function stockOf(books: Books, itemId: number): Promise<string> {
  const item = (await books.read(getStockItems, [itemId])).get(itemId);
  if (!item) throw new Error(`No item ${itemId}`);
  return quantityText(item.quantity);
}
