import { ok, type Result } from '@/domain/problem';
import type { RecordLink } from '@/domain/records/record';

import { changesFor, postMovements } from './ledger';
import { getLines, markCancelled, recordCrossing, type Cancellation, type RecordValues } from './records';
import type { Tx } from '../books/books';

export async function recordInward(tx: Tx, values: RecordValues): Promise<Result<RecordLink>> {
  const recorded = await recordCrossing(tx, 'inward', values);
  return recorded.ok ? ok({ id: recorded.value.id, number: recorded.value.number }) : recorded;
}

/** Takes the goods out of stock again. The ledger refuses with every item of which too little is left. */
export async function cancelInward(tx: Tx, cancellation: Cancellation): Promise<Result<void>> {
  const cancelled = await markCancelled(tx, 'inward', cancellation);
  if (!cancelled.ok) return cancelled;

  const { record, reason } = cancelled.value;
  const changes = await changesFor(tx.db, await getLines(tx.db, record.id), -1);
  return postMovements(tx, { type: 'cancelInward', recordId: record.id, reason, changes });
}
