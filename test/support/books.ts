import { saveBusiness } from '@/data/business';
import { getStockItems } from '@/data/ledger';
import { createItem } from '@/data/new-items';
import { issuePass, type PassValues } from '@/data/passes';
import type { Store } from '@/data/store';
import { EMPTY_LETTERHEAD, type Letterhead } from '@/domain/business';
import { EMPTY_HEADER, type DocumentLink, type Header } from '@/domain/document';
import { EMPTY_ITEM, type ItemValues } from '@/domain/item';
import type { Result } from '@/domain/problem';
import { quantityText } from '@/domain/quantity';
import type { SeriesValues } from '@/domain/series';

// A storekeeper's everyday steps through the app's own commands, for Jest, Playwright and scripts alike.

export function must<T>(result: Result<T>): T {
  if (!result.ok) throw new Error(`Refused: ${JSON.stringify(result.problems)}`);
  return result.value;
}

export async function setUpBusiness(
  store: Store,
  letterhead: Partial<Letterhead> = {},
  series: Partial<SeriesValues> = {},
): Promise<void> {
  must(
    await store.write(saveBusiness, {
      letterhead: { ...EMPTY_LETTERHEAD, name: 'Northgate Stores', ...letterhead },
      series: { values: { prefix: 'GP', nextNumber: '1', width: '5', ...series } },
    }),
  );
}

export async function addItem(store: Store, values: Partial<ItemValues> & { sku: string }): Promise<number> {
  return must(await store.write(createItem, { ...EMPTY_ITEM, name: values.sku, ...values }));
}

export type Amounts = readonly (readonly [itemId: number, quantity: string | number])[];

export function passValues(amounts: Amounts, header: Partial<Header> = {}): PassValues {
  return {
    header: { ...EMPTY_HEADER, partyName: 'Site office', vehicleNo: 'MH12AB1234', ...header },
    lines: amounts.map(([itemId, quantity]) => ({ itemId, quantity: String(quantity), remark: '' })),
  };
}

export async function issue(
  store: Store,
  amounts: Amounts,
  header: Partial<Header> = {},
): Promise<DocumentLink> {
  return must(await store.write(issuePass, passValues(amounts, header)));
}

/** An item's stock as a decimal string. */
export async function stockOf(store: Store, itemId: number): Promise<string> {
  const item = (await store.read(getStockItems, [itemId])).get(itemId);
  if (!item) throw new Error(`No item ${itemId}`);
  return quantityText(item.quantity);
}
