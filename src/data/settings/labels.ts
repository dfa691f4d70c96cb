import { and, eq, sql } from 'drizzle-orm';

import { LABEL_CODES, LABEL_STOCKS, type LabelFormat, type LabelItem } from '@/domain/printing/label';

import { getPreference, type Preference } from './preferences';
import type { Db } from '../books/books';
import { jsonRows } from '../books/sets';
import { stockItemColumns } from '../records/ledger';
import { items, lines, units } from '../schema';

export const LABEL_FORMAT: Preference<LabelFormat> = {
  key: 'labelFormat',
  fallback: { stock: 'sheet24', code: 'code128' },
};

export interface LabelSource {
  itemIds?: number[];
  recordId?: number;
}

const { id, name, sku, unit, packs } = stockItemColumns;
const columns = { id, name, sku, unit, packs, barcode: items.barcode };

/** Items as they are now, not as a record holds them: a label must hold a code that still finds its item. */
function labelItems(db: Db, { itemIds = [], recordId }: LabelSource): Promise<LabelItem[]> {
  if (recordId === undefined) {
    return db
      .select(columns)
      .from(jsonRows(itemIds))
      .innerJoin(items, eq(items.id, sql`value`))
      .innerJoin(units, eq(units.id, items.unitId))
      .orderBy(sql`json_each.key`);
  }
  return db
    .select(columns)
    .from(lines)
    .innerJoin(items, eq(items.id, lines.itemId))
    .innerJoin(units, eq(units.id, items.unitId))
    .where(and(eq(lines.recordId, recordId), eq(items.deleted, false)))
    .orderBy(lines.position);
}

export interface LabelStart {
  items: LabelItem[];
  format: LabelFormat;
}

export async function getLabelStart(db: Db, source: LabelSource): Promise<LabelStart> {
  const format = await getPreference(db, LABEL_FORMAT);
  const offered = format.stock in LABEL_STOCKS && LABEL_CODES.includes(format.code);
  return { items: await labelItems(db, source), format: offered ? format : LABEL_FORMAT.fallback };
}
