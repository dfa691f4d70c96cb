import { eq } from 'drizzle-orm';

import { ok, type Result } from '@/domain/problem';
import type { RecordLink, Line, BookRecord } from '@/domain/records/record';

import { changesFor, postMovements } from './ledger';
import { getLines, markCancelled, recordCrossing, type Cancellation, type RecordValues } from './records';
import type { Db, Tx } from '../books/books';
import { insertRows } from '../books/sets';
import { outstanding } from '../schema';

export interface PassValues extends RecordValues {
  /** A mistaken pass, cancelled in the same transaction so that its stock is free for this one. */
  replaces?: Cancellation;
}

export async function issuePass(tx: Tx, values: PassValues): Promise<Result<RecordLink>> {
  if (values.replaces) {
    const cancelled = await cancelPass(tx, values.replaces);
    if (!cancelled.ok) return cancelled;
  }
  const issued = await recordCrossing(tx, 'pass', values, values.replaces?.id);
  if (!issued.ok) return issued;

  const { id, number, lines } = issued.value;
  if (values.header.dueOn !== null) {
    await insertRows(
      tx.db,
      outstanding,
      lines.map(({ itemId, quantity }) => ({ recordId: id, itemId, quantity })),
    );
  }
  return ok({ id, number });
}

/** A pass's lines less what has been returned or written off: on a plain pass, everything. */
export async function linesStillOut(
  db: Db,
  { id, dueOn }: Pick<BookRecord, 'id' | 'dueOn'>,
): Promise<Line[]> {
  const lines = await getLines(db, id);
  if (dueOn === null) return lines;
  const rows = await db.select().from(outstanding).where(eq(outstanding.recordId, id));
  const out = new Map(rows.map(({ itemId, quantity }) => [itemId, quantity]));
  return lines
    .map((line) => ({ ...line, quantity: out.get(line.itemId) ?? 0 }))
    .filter(({ quantity }) => quantity > 0);
}

/** Keeps the number and the record, and restores what is still out. */
export async function cancelPass(tx: Tx, cancellation: Cancellation): Promise<Result<void>> {
  const { db } = tx;
  const cancelled = await markCancelled(tx, 'pass', cancellation);
  if (!cancelled.ok) return cancelled;

  const { record, reason } = cancelled.value;
  const changes = await changesFor(db, await linesStillOut(db, record), 1);
  if (record.dueOn !== null) await db.delete(outstanding).where(eq(outstanding.recordId, record.id));
  return postMovements(tx, { type: 'cancelReturn', recordId: record.id, reason, changes });
}
