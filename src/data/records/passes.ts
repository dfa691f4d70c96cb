import { dayOf } from '@/domain/day';
import { refuse, type Result } from '@/domain/problem';
import type { RecordLink } from '@/domain/records/record';

import { enterCrossing, previewCrossing, recordCrossing, type RecordValues } from './crossing';
import { findStanding } from './records';
import { countedSincePass } from './reissue';
import { undoRecord, type UndoValues } from './undo';
import type { Tx } from '../books/books';

export interface PassValues extends RecordValues {
  /** A mistaken pass, cancelled in the same transaction so that its stock is free for this one. */
  replaces?: Pick<UndoValues, 'id' | 'reason'>;
}

/**
 * Issues a pass, and cancels the one that it replaces, if any. No goods really come back in a reissue. So if they had
 * left before a count, that count takes up both the cancellation and the new pass, and the counted stock stays.
 */
export async function issuePass(tx: Tx, values: PassValues): Promise<Result<RecordLink>> {
  const { db, now, decimalMark: mark } = tx;
  const { replaces, late, draftToken } = values;
  if (!replaces) return recordCrossing(tx, 'pass', values);

  const mistaken = await findStanding(db, replaces.id, 'pass');
  if (!mistaken.ok) return mistaken;
  const checked = await previewCrossing(db, { kind: 'pass', values, today: dayOf(now), mark });
  if (!checked.ok) return checked;
  const pass = { ...checked.value, replacesId: replaces.id };
  const counted = pass.late ? [] : await countedSincePass(db, pass);
  const [first] = counted;
  if (first && late?.beforeCount === undefined)
    return refuse({ code: 'orderUnanswered', item: first.item, day: first.day, field: 'beforeCount' });

  const cancelled = await undoRecord(tx, { ...replaces, goodsMove: false });
  if (!cancelled.ok) return cancelled;
  return enterCrossing(
    tx,
    { kind: 'pass', ...pass, takenUpBy: late?.beforeCount ? counted : [] },
    draftToken,
  );
}
