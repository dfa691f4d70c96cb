import type { DocumentLink } from '@/domain/document';
import { ok, type Result } from '@/domain/problem';

import { getLines, markCancelled, recordCrossing, type Cancellation, type DocumentValues } from './documents';
import { changesFor, postMovements } from './ledger';
import type { Tx } from './store';

export async function recordInward(tx: Tx, values: DocumentValues): Promise<Result<DocumentLink>> {
  const recorded = await recordCrossing(tx, 'inward', values);
  return recorded.ok ? ok({ id: recorded.value.id, number: recorded.value.number }) : recorded;
}

/** Takes the goods out of stock again. The ledger refuses with every item of which too little is left. */
export async function cancelInward(tx: Tx, cancellation: Cancellation): Promise<Result<void>> {
  const cancelled = await markCancelled(tx, 'inward', cancellation);
  if (!cancelled.ok) return cancelled;

  const { document, reason } = cancelled.value;
  const changes = await changesFor(tx.db, await getLines(tx.db, document.id), -1);
  return postMovements(tx, { type: 'cancelInward', documentId: document.id, reason, changes });
}
