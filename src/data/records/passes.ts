import type { Result } from '@/domain/problem';
import type { RecordLink, Line, BookRecord } from '@/domain/records/record';

import { recordCrossing, type RecordValues } from './crossing';
import { findStanding, getLines } from './records';
import { outstandingOnPass } from './returns';
import { undoRecord, type UndoValues } from './undo';
import type { Db, Tx } from '../books/books';

export interface PassValues extends RecordValues {
  /** A mistaken pass, cancelled in the same transaction so that its stock is free for this one. */
  replaces?: UndoValues;
}

export async function issuePass(tx: Tx, values: PassValues): Promise<Result<RecordLink>> {
  if (values.replaces) {
    const mistaken = await findStanding(tx.db, values.replaces.id, 'pass');
    const cancelled = mistaken.ok ? await undoRecord(tx, values.replaces) : mistaken;
    if (!cancelled.ok) return cancelled;
  }
  return recordCrossing(tx, 'pass', values, values.replaces?.id);
}

/** A pass's lines less what has been returned or written off: on a plain pass, everything. */
export async function linesStillOut(
  db: Db,
  { id, dueOn }: Pick<BookRecord, 'id' | 'dueOn'>,
): Promise<Line[]> {
  const lines = await getLines(db, id);
  if (dueOn === null) return lines;
  const out = new Map(
    (await outstandingOnPass(db, id)).map(({ position, quantity }) => [position, quantity]),
  );
  return lines
    .map((line, index) => ({ ...line, quantity: out.get(index + 1) ?? 0 }))
    .filter(({ quantity }) => quantity > 0);
}
