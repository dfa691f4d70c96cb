import type { Result } from '@/domain/problem';
import type { RecordLink } from '@/domain/records/record';

import { recordCrossing, type RecordValues } from './crossing';
import { findStanding } from './records';
import { undoRecord, type UndoValues } from './undo';
import type { Tx } from '../books/books';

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
