import type { Books, Db } from '@/data/books/books';
import type { Page } from '@/data/books/page';
import { extraFieldsInUse, wholeItems } from '@/data/import/whole-items';
import { listItems, type ItemCursor, type ItemQuery, type ItemRow } from '@/data/items/item-search';
import type { Whole } from '@/domain/import/extras/books';
import { BETWEEN, packsText } from '@/domain/import/extras/pack-text';
import { FIELDS, type Field } from '@/domain/import/fields';
import type { ItemHolding } from '@/domain/items/stock';
import { t } from '@/i18n/t';
import type { Cell, ColumnType, Table } from '@/spreadsheets/table';

import { queryPages } from './query-pages';

type Row = Whole<ItemRow> & { held?: ItemHolding };

const WIDE = 40;
const inUnits = (hundredths: number | null | undefined): Cell =>
  typeof hundredths === 'number' ? hundredths / 100 : null;

const CELLS: Record<Field, readonly [ColumnType, (row: Row) => Cell, number?]> = {
  sku: ['text', (row) => row.sku],
  name: ['text', (row) => row.name, WIDE],
  quantity: ['quantity', (row) => (row.held ?? row).quantity],
  unit: ['text', (row) => row.unit.code, 8],
  category: ['text', (row) => row.category],
  threshold: ['quantity', (row) => row.threshold],
  barcode: ['text', (row) => row.barcode],
  notes: ['text', (row) => row.notes, WIDE],
  wholeOnly: ['number', (row) => Number(row.unit.wholeOnly)],
  packs: ['text', (row) => packsText(row.packs)],
  barcodes: ['text', (row) => row.barcodes.join(BETWEEN)],
  shelf: ['text', (row) => row.shelf ?? null],
  store: ['text', (row) => row.held?.store ?? null],
  tracking: ['text', ({ tracking }) => (tracking ? t(`exporting.fields.${tracking}`) : null)],
  batch: ['text', (row) => (row.tracking === 'batch' && row.held?.code) || null],
  serial: ['text', (row) => (row.tracking === 'serial' && row.held?.code) || null],
  expiry: ['day', (row) => row.held?.expiresOn ?? null],
  taxCode: ['text', (row) => row.taxCode ?? null],
  rate: ['number', (row) => inUnits(row.rate)],
  taxRate: ['number', (row) => inUnits(row.taxRate)],
};

/** A row for each lot in each store, and one for an item that has no stock. */
async function listRows(db: Db, query: Parameters<typeof listItems>[1]): Promise<Page<Row, ItemCursor>> {
  const page = await listItems(db, query);
  const rows = (await wholeItems(db, page.rows)).flatMap((item) => {
    const here = (item.holdings ?? []).filter(({ storeId }) => storeId === (query.storeId ?? storeId));
    const stocked = here.filter(({ quantity }) => quantity > 0);
    return here.length === 0
      ? item
      : (stocked.length > 0 ? stocked : here.slice(0, 1)).map((held) => ({ ...item, held }));
  });
  return { ...page, rows };
}

/** Has a column for all that these books say of their items, so that it imports back unchanged. */
export async function itemsTable(books: Books, query: ItemQuery): Promise<Table> {
  const fields = [...FIELDS, ...(await books.read(extraFieldsInUse))];
  return {
    columns: fields.map((field) => ({
      heading: t(`exporting.fields.${field}`),
      type: CELLS[field][0],
      width: CELLS[field][2],
    })),
    pages: () => queryPages(books, listRows, query, (row) => fields.map((field) => CELLS[field][1](row))),
  };
}
