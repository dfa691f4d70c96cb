import { desc, eq, inArray, sql } from 'drizzle-orm';

import { dayOf, periodBounds, type Day } from '@/domain/day';
import type { DayRecord, DaySummary, NamedAmount, Some } from '@/domain/gate/day-summary';
import { KINDS, type RecordKind } from '@/domain/records/kinds';

import { leftAt } from './status';
import type { Db } from '../books/books';
import { inSet } from '../books/sets';
import { dueNow, isOverdueOn, recordReason, recordStatus } from '../records/status';
import { isLow, items, records, units } from '../schema';
import { currentLetterhead } from '../settings/business';
import { isSampleStore } from '../settings/sample-mark';

// A chat message must stay short, so each list is cut off and says how much more there is.
const MOST_PASSES = 30;
const MOST_OTHERS = 10;
const MOST_GOODS = 6;

const GOODS = {
  // What job work used up did not come in.
  lines:
    'SELECT name, quantity, unit FROM lines WHERE record_id = records.id AND used_up IS NOT 1 ORDER BY position',
  changes: `SELECT items.name, sum(delta) AS quantity, units.code AS unit
    FROM movements CROSS JOIN items ON items.id = item_id CROSS JOIN units ON units.id = items.unit_id
    WHERE record_id = records.id GROUP BY +item_id HAVING sum(delta) <> 0`,
  stillOut: `SELECT name, sum(outstanding.quantity) AS quantity, unit FROM outstanding JOIN lines USING (record_id, position)
    WHERE record_id = records.id GROUP BY position`,
};

const fromJson = <T>(json: string): T => JSON.parse(json) as T;

async function describe(
  db: Db,
  all: { id: number }[],
  most: number,
  goods: keyof typeof GOODS,
): Promise<Some<DayRecord>> {
  const { id, kind, number, day, partyName, vehicleNo, toStoreName } = records;
  const rows = await db
    .select({
      ...{
        kind,
        number,
        status: recordStatus,
        day,
        partyName,
        vehicleNo,
        toStoreName,
        dueNow,
        leftAt,
        reason: recordReason,
      },
      parent: sql`(SELECT json_object('kind', kind, 'number', number) FROM records AS parent
        WHERE parent.id = records.parent_id)`.mapWith(fromJson<DayRecord['parent']>),
      goods: sql
        .raw(
          `json_object('total', (SELECT count(*) FROM (${GOODS[goods]})), 'rows', json((
          SELECT json_group_array(json_object('name', name, 'quantity', quantity, 'unit', unit))
          FROM (${GOODS[goods]} LIMIT ${MOST_GOODS}))))`,
        )
        .mapWith(fromJson<Some<NamedAmount>>),
    })
    .from(records)
    .where(
      inSet(
        id,
        all.slice(0, most).map((record) => record.id),
      ),
    )
    .orderBy(id);
  return { rows, total: all.length };
}

const isDelivery = (kind: RecordKind): boolean => ['inward', 'receipt', 'return'].includes(kind);
const isAdjustment = (kind: RecordKind): boolean =>
  KINDS[kind].corrects || ['writeOff', 'deletion'].includes(kind);

async function lowItems(db: Db): Promise<Some<NamedAmount>> {
  const rows = await db
    .select({
      name: items.name,
      quantity: items.quantity,
      unit: units.code,
      total: sql<number>`count(*) OVER ()`,
    })
    .from(items)
    .innerJoin(units, eq(units.id, items.unitId))
    .where(sql`${items.id} IN (SELECT id FROM items INDEXED BY items_low WHERE ${isLow})`)
    .orderBy(sql`1.0 * ${items.quantity} / ${items.threshold}`, items.searchKey)
    .limit(MOST_OTHERS);
  return { rows, total: rows[0]?.total ?? 0 };
}

/** What an owner wants to hear at the end of a day. It takes in what was entered for another day, or moved to one. */
export async function summariseDay(db: Db, now: number): Promise<DaySummary> {
  const today: Day = dayOf(now);
  const { start, end } = periodBounds({ from: today, to: today });
  const { id, kind, seal } = records;
  const entered = await db
    .select({ id, kind })
    .from(records)
    .where(
      inArray(
        id,
        sql`(SELECT id FROM records WHERE day = ${today}
      UNION SELECT parent_id FROM records WHERE day = ${today} AND +kind = 'dateChange'
      UNION SELECT id FROM records INDEXED BY records_late WHERE late = 1 AND entered_at >= ${start} AND entered_at < ${end})`,
      ),
    )
    .orderBy(id);
  const those = (test: (kind: RecordKind) => boolean): { id: number }[] =>
    entered.filter((record) => test(record.kind));
  const overdue = await db.select({ id }).from(records).where(isOverdueOn(today)).orderBy(dueNow, id);
  return {
    business: (await currentLetterhead(db))?.name ?? '',
    sample: await isSampleStore(db),
    now,
    passes: await describe(
      db,
      those((each) => KINDS[each].opensGate),
      MOST_PASSES,
      'lines',
    ),
    transfers: await describe(
      db,
      those((each) => each === 'transfer'),
      MOST_OTHERS,
      'lines',
    ),
    deliveries: await describe(db, those(isDelivery), MOST_OTHERS, 'lines'),
    adjustments: await describe(db, those(isAdjustment), MOST_OTHERS, 'changes'),
    overdue: await describe(db, overdue, MOST_OTHERS, 'stillOut'),
    low: await lowItems(db),
    seal: (await db.select({ seal }).from(records).orderBy(desc(id)).limit(1).get())?.seal ?? null,
  };
}
