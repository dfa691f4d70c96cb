import { and, count, eq, inArray, sql } from 'drizzle-orm';

import { dayOf, type Day } from '@/domain/day';
import { totalOf } from '@/domain/items/packs';
import { NO_LOT } from '@/domain/items/stock';
import { TEXT_LIMITS } from '@/domain/limits';
import { combine, ok, problemsOf, refuse, type Result } from '@/domain/problem';
import { isWhole, type DecimalMark, type Quantity } from '@/domain/quantity';
import { checkDueDay, checkReason } from '@/domain/records/header';
import { kindsWith } from '@/domain/records/kinds';
import { isLate, type LateValues } from '@/domain/records/late';
import type { RecordLink, Header, Line } from '@/domain/records/record';
import {
  checkReturnDay,
  checkSettledLines,
  type OutLine,
  type SettledValues,
} from '@/domain/records/returns';
import { lineKey } from '@/domain/records/retyping';
import { checkText, uniqueKey } from '@/domain/text';

import { enterRecord, type NewRecord } from './enter';
import { getStockItems } from './ledger';
import { linesLent } from './loans';
import { settleLines } from './outstanding';
import { findStanding, type RecordRow } from './records';
import { dueNow, isOverdueOn, recordStatus } from './status';
import type { Db, Tx } from '../books/books';
import { listUnits } from '../items/units';
import { records, lines, outstanding } from '../schema';
import { findStore, type RecordStore } from '../stores/stores';

const ofItsLine = and(eq(lines.recordId, outstanding.recordId), eq(lines.position, outstanding.position));
const stillOut = sql<Quantity>`sum(${outstanding.quantity})`;

/** What is still out on a pass, under the names that the pass gave it. */
export async function outstandingOnPass(db: Db, passId: number): Promise<OutLine[]> {
  const lent = await linesLent(db, passId);
  if (lent.length === 0) return [];
  const items = await getStockItems(db, lent.map(lineKey));
  const units = lent.some(({ itemId }) => itemId === null) ? await listUnits(db) : [];
  return lent.map((line) => {
    const { position, name, sku, quantity } = line;
    const item = items.get(lineKey(line));
    const known = item?.unit ?? units.find(({ key }) => key === uniqueKey(line.unit));
    const unit = { code: line.unit, wholeOnly: known?.wholeOnly === true && isWhole(quantity) };
    const named = line.lots ?? [];
    const rest = quantity - totalOf(named);
    const lots =
      rest > 0 && named.length > 0
        ? [...named, { id: NO_LOT, code: '', expiresOn: null, quantity: rest }]
        : named;
    return {
      position,
      itemId: lineKey(line),
      name,
      sku,
      unit,
      quantity,
      lots,
      packs: item?.packs,
      tracking: item?.tracking,
    };
  });
}

export interface Holder extends RecordLink, Pick<Header, 'partyName' | 'partyCompany'> {
  /** The due date as it is now, which may be `NO_DUE_DATE`. */
  dueOn: Day;
  quantity: Quantity;
  unit: string;
}

/** Who has an item on a returnable pass, the earliest due first. */
export async function outstandingOfItem(db: Db, itemId: number): Promise<Holder[]> {
  const { id, number, partyName, partyCompany } = records;
  const dueOn = sql<Day>`${dueNow}`;
  return db
    .select({ id, number, partyName, partyCompany, dueOn, quantity: stillOut, unit: lines.unit })
    .from(outstanding)
    .innerJoin(records, eq(id, outstanding.recordId))
    .innerJoin(lines, ofItsLine)
    .where(eq(outstanding.itemId, itemId))
    .groupBy(sql`+${id}`)
    .orderBy(sql`nullif(${dueNow}, '') NULLS LAST`, id);
}

export async function countOverdue(db: Db, today: Day): Promise<number> {
  const [row] = await db.select({ passes: count() }).from(records).where(isOverdueOn(today));
  return row?.passes ?? 0;
}

export type Settlement = Pick<
  RecordRow,
  'id' | 'kind' | 'number' | 'status' | 'enteredAt' | 'utcOffset' | 'day' | 'lineCount' | 'remarks'
>;

/** A pass's returns and write-offs, undone or not, in order of entry. */
export function listSettlements(db: Db, passId: number): Promise<Settlement[]> {
  const { id, kind, number, enteredAt, utcOffset, day, lineCount, remarks } = records;
  return db
    .select({ id, kind, number, status: recordStatus, enteredAt, utcOffset, day, lineCount, remarks })
    .from(records)
    .where(and(eq(records.parentId, passId), inArray(kind, kindsWith('settles'))))
    .orderBy(id);
}

export interface OpenPass {
  pass: RecordRow;
  out: OutLine[];
}

export async function findOpenPass(db: Db, passId: number): Promise<Result<OpenPass>> {
  const found = await findStanding(db, passId, 'pass');
  if (!found.ok) return found;
  const out = await outstandingOnPass(db, passId);
  return out.length > 0
    ? ok({ pass: found.value, out })
    : refuse({ code: 'nothingOut', number: found.value.number });
}

/** Enters the record under the pass's party and store, and takes its lines off what is out. */
async function settle(
  tx: Tx,
  { pass }: OpenPass,
  record: NewRecord & { lines: Line[] },
): Promise<Result<RecordLink>> {
  await settleLines(tx.db, pass.id, record.lines);
  const { partyId, partyName, partyCompany, partyPhone, partyAddress, partyTaxId, storeId, storeName } = pass;
  const party = { partyId, partyName, partyCompany, partyPhone, partyAddress, partyTaxId };
  return enterRecord(tx, { ...party, storeId, storeName, ...record, parentId: pass.id });
}

/** Nothing can follow a pass whose day has not come, so its date is corrected first. */
async function findPassToSettle(db: Db, passId: number, today: Day): Promise<Result<OpenPass>> {
  const open = await findOpenPass(db, passId);
  return open.ok && open.value.pass.day > today
    ? refuse({ code: 'recordInFuture', day: open.value.pass.day })
    : open;
}

export interface ReturnValues {
  passId: number;
  lines: readonly SettledValues[];
  datedOn: Day;
  note: string;
  /** Without one, the store that the goods left. */
  storeId?: number;
  /** As in `LateValues`. */
  paperNumber?: string;
  beforeCount?: boolean;
}

/** A return as it will be entered. */
export interface CheckedReturn extends RecordStore, LateValues {
  open: OpenPass;
  lines: Line[];
  remarks: string;
  late: boolean;
}

async function previewReturn(
  db: Db,
  { today, mark, ...values }: ReturnValues & { today: Day; mark: DecimalMark },
): Promise<Result<CheckedReturn>> {
  const open = await findPassToSettle(db, values.passId, today);
  if (!open.ok) return open;
  const { pass, out } = open.value;
  const store = await findStore(db, values.storeId ?? pass.storeId);
  if (!store.ok) return store;
  const made = values.lines.flatMap(({ madeInto = [] }) => madeInto.map(({ itemId }) => itemId));
  const making = { items: await getStockItems(db, made), storeId: store.value.storeId, day: values.datedOn };
  const checked = combine({
    lines: checkSettledLines(values.lines, out, mark, making),
    datedOn: checkReturnDay(values.datedOn, pass.day, today),
    paperNumber: checkText(values.paperNumber ?? '', { max: TEXT_LIMITS.reference }),
    note: checkText(values.note, { max: TEXT_LIMITS.reason }),
  });
  if (!checked.ok) return checked;

  const { lines: back, datedOn: day, paperNumber, note } = checked.value;
  const when = { day, paperNumber, beforeCount: values.beforeCount };
  return ok({
    open: open.value,
    ...store.value,
    lines: back,
    remarks: note,
    ...when,
    late: isLate(when, today),
  });
}

export async function recordReturn(tx: Tx, values: ReturnValues): Promise<Result<RecordLink>> {
  const checked = await previewReturn(tx.db, { ...values, today: dayOf(tx.now), mark: tx.decimalMark });
  if (!checked.ok) return checked;
  const { open, ...record } = checked.value;
  return settle(tx, open, { kind: 'return', ...record });
}

export interface WriteOffValues {
  passId: number;
  lines: readonly SettledValues[];
  reason: string;
}

/** Closes what will not come back. The goods left stock with the pass, so nothing moves. */
export async function writeOff(tx: Tx, values: WriteOffValues): Promise<Result<RecordLink>> {
  const open = await findPassToSettle(tx.db, values.passId, dayOf(tx.now));
  if (!open.ok) return open;
  const lost = checkSettledLines(values.lines, open.value.out, tx.decimalMark);
  const reason = checkReason(values.reason);
  if (!lost.ok || !reason.ok) return refuse(...problemsOf(lost), ...problemsOf(reason));
  return settle(tx, open.value, { kind: 'writeOff', lines: lost.value, remarks: reason.value.reason });
}

export interface DueChange {
  passId: number;
  /** A day, or `NO_DUE_DATE`. */
  dueOn: Day;
  reason?: string;
}

/** The pass itself stays as it was issued, so it keeps its number and its check code. */
export async function changeDueDate(tx: Tx, change: DueChange): Promise<Result<RecordLink>> {
  const open = await findPassToSettle(tx.db, change.passId, dayOf(tx.now));
  if (!open.ok) return open;
  const { pass } = open.value;
  const checked = combine({
    dueOn:
      change.dueOn === pass.dueNow ? refuse({ code: 'dayUnchanged' }) : checkDueDay(change.dueOn, pass.day),
    remarks: checkText(change.reason ?? '', { max: TEXT_LIMITS.reason }),
  });
  return checked.ok ? enterRecord(tx, { kind: 'dueChange', parentId: pass.id, ...checked.value }) : checked;
}
