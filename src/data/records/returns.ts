import { and, count, eq, lt, sql, type SQL } from 'drizzle-orm';

import { dayOf, type Day } from '@/domain/day';
import { TEXT_LIMITS } from '@/domain/limits';
import { combine, ok, problemsOf, refuse, type Result } from '@/domain/problem';
import type { Quantity } from '@/domain/quantity';
import { checkReason } from '@/domain/records/header';
import { EMPTY_HEADER, type RecordLink, type Header, type Line } from '@/domain/records/record';
import {
  checkReturnDay,
  checkSettledLines,
  type OutLine,
  type SettledValues,
} from '@/domain/records/returns';
import { checkText } from '@/domain/text';

import { changesFor, postMovements } from './ledger';
import { findIssued, enterRecord, type RecordRow } from './records';
import type { Db, Tx } from '../books/books';
import { insertRows } from '../books/sets';
import { records, items, lines, outstanding, units } from '../schema';

/** Passes with something still out. It leads the query, so no settled pass is read. */
export const isOpen: SQL = sql`${records.id} IN (SELECT document_id FROM outstanding)`;

/** What is still out on a pass, under the names that the pass gave it. */
export function outstandingOnPass(db: Db, passId: number): Promise<OutLine[]> {
  return db
    .select({
      itemId: outstanding.itemId,
      name: lines.name,
      sku: lines.sku,
      unit: { code: lines.unit, wholeOnly: units.wholeOnly },
      quantity: outstanding.quantity,
    })
    .from(outstanding)
    .innerJoin(lines, and(eq(lines.recordId, outstanding.recordId), eq(lines.itemId, outstanding.itemId)))
    .innerJoin(items, eq(items.id, outstanding.itemId))
    .innerJoin(units, eq(units.id, items.unitId))
    .where(eq(outstanding.recordId, passId))
    .orderBy(lines.position);
}

export interface Holder extends RecordLink, Pick<Header, 'partyName' | 'partyCompany'> {
  dueOn: Day;
  quantity: Quantity;
  unit: string;
}

/** Who has an item on a returnable pass, the earliest due first. */
export async function outstandingOfItem(db: Db, itemId: number): Promise<Holder[]> {
  const { id, number, partyName, partyCompany } = records;
  const dueOn = sql<Day>`${records.dueOn}`;
  return db
    .select({ id, number, partyName, partyCompany, dueOn, quantity: outstanding.quantity, unit: lines.unit })
    .from(outstanding)
    .innerJoin(records, eq(id, outstanding.recordId))
    .innerJoin(lines, and(eq(lines.recordId, id), eq(lines.itemId, outstanding.itemId)))
    .where(eq(outstanding.itemId, itemId))
    .orderBy(records.dueOn, id);
}

export async function countOverdue(db: Db, today: Day): Promise<number> {
  const [row] = await db
    .select({ passes: count() })
    .from(records)
    .where(and(isOpen, lt(records.dueOn, today)));
  return row?.passes ?? 0;
}

export type Settlement = Pick<
  RecordRow,
  'id' | 'kind' | 'number' | 'issuedAt' | 'utcOffset' | 'datedOn' | 'lineCount' | 'remarks'
>;

/** A pass's returns and write-offs, in order of entry. */
export function listSettlements(db: Db, passId: number): Promise<Settlement[]> {
  const { id, kind, number, issuedAt, utcOffset, datedOn, lineCount, remarks } = records;
  return db
    .select({ id, kind, number, issuedAt, utcOffset, datedOn, lineCount, remarks })
    .from(records)
    .where(eq(records.parentId, passId))
    .orderBy(id);
}

export interface OpenPass {
  pass: RecordRow;
  out: OutLine[];
}

export async function findOpenPass(db: Db, passId: number): Promise<Result<OpenPass>> {
  const found = await findIssued(db, 'pass', passId);
  if (!found.ok) return found;
  const out = await outstandingOnPass(db, passId);
  return out.length > 0
    ? ok({ pass: found.value, out })
    : refuse({ code: 'nothingOut', number: found.value.number });
}

/** Records the document under the pass's party, and takes its lines off what is out. */
async function settle(
  tx: Tx,
  { pass, out }: OpenPass,
  { remarks, ...record }: { kind: 'return' | 'writeOff'; lines: Line[]; remarks: string; datedOn?: Day },
): Promise<Result<RecordLink>> {
  const settled = new Map(record.lines.map((line) => [line.itemId, line.quantity]));
  const left = out
    .map(({ itemId, quantity }) => ({
      recordId: pass.id,
      itemId,
      quantity: quantity - (settled.get(itemId) ?? 0),
    }))
    .filter(({ quantity }) => quantity > 0);
  await tx.db.delete(outstanding).where(eq(outstanding.recordId, pass.id));
  await insertRows(tx.db, outstanding, left);

  const { partyName, partyCompany, partyPhone } = pass;
  const header = { ...EMPTY_HEADER, partyName, partyCompany, partyPhone, remarks };
  return enterRecord(tx, { ...record, header, parentId: pass.id });
}

export interface ReturnValues {
  passId: number;
  lines: readonly SettledValues[];
  datedOn: Day;
  note: string;
}

export async function recordReturn(tx: Tx, values: ReturnValues): Promise<Result<RecordLink>> {
  const open = await findOpenPass(tx.db, values.passId);
  if (!open.ok) return open;
  const checked = combine({
    lines: checkSettledLines(values.lines, open.value.out, tx.decimalMark),
    datedOn: checkReturnDay(values.datedOn, dayOf(open.value.pass.issuedAt), dayOf(tx.now)),
    note: checkText(values.note, { max: TEXT_LIMITS.reason }),
  });
  if (!checked.ok) return checked;

  const { lines: back, datedOn, note } = checked.value;
  const recorded = await settle(tx, open.value, { kind: 'return', lines: back, datedOn, remarks: note });
  if (!recorded.ok) return recorded;
  const changes = await changesFor(tx.db, back, 1);
  const recordId = recorded.value.id;
  const posted = await postMovements(tx, { type: 'return', recordId, reason: note, changes });
  return posted.ok ? recorded : posted;
}

export interface WriteOffValues {
  passId: number;
  lines: readonly SettledValues[];
  reason: string;
}

/** Closes what will not come back. The goods left stock with the pass, so nothing moves. */
export async function writeOff(tx: Tx, values: WriteOffValues): Promise<Result<RecordLink>> {
  const open = await findOpenPass(tx.db, values.passId);
  if (!open.ok) return open;
  const lost = checkSettledLines(values.lines, open.value.out, tx.decimalMark);
  const reason = checkReason(values.reason);
  if (!lost.ok || !reason.ok) return refuse(...problemsOf(lost), ...problemsOf(reason));
  return settle(tx, open.value, { kind: 'writeOff', lines: lost.value, remarks: reason.value.reason });
}
