import { eq } from 'drizzle-orm';

import { dayOf } from '@/domain/day';
import { combine, ok, type Result } from '@/domain/problem';
import { LINE_FLOW, type DraftKind } from '@/domain/records/draft';
import { checkHeader } from '@/domain/records/header';
import { checkLate, isLate, ON_TIME, type LateValues } from '@/domain/records/late';
import { checkLines, snapshotLine, type LineValues } from '@/domain/records/lines';
import type { Header, RecordLink } from '@/domain/records/record';

import { enterRecord } from './enter';
import { getStockItems } from './ledger';
import { openLoan } from './outstanding';
import type { Tx } from '../books/books';
import { partyIdFor } from '../parties/parties';
import { drafts } from '../schema';

/** A pass or an inward note as typed. */
export interface RecordValues {
  header: Header;
  lines: readonly LineValues[];
  late?: LateValues;
  /** The draft that this record finishes. */
  draftToken?: string;
}

/** Checks and enters goods that cross the gate with a party: out on a pass, or in on an inward note. */
export async function recordCrossing(
  tx: Tx,
  kind: DraftKind,
  values: RecordValues,
  replacesId?: number,
): Promise<Result<RecordLink>> {
  const { db } = tx;
  const { late = ON_TIME } = values;
  const today = dayOf(tx.now);
  const stock = await getStockItems(
    db,
    values.lines.map((line) => line.itemId),
  );
  const checked = combine({
    header: checkHeader(values.header, kind, late.day || today),
    lines: checkLines(values.lines, stock, isLate(late, today) ? null : LINE_FLOW[kind], tx.decimalMark),
    when: checkLate(late, today),
  });
  if (!checked.ok) return checked;

  const { header, when } = checked.value;
  const lines = checked.value.lines.map(snapshotLine);
  const partyId = await partyIdFor(db, header);
  const entered = await enterRecord(tx, { kind, ...header, ...when, partyId, replacesId, lines });
  if (!entered.ok) return entered;

  if (header.dueOn !== null) await openLoan(db, entered.value.id, lines);
  if (values.draftToken !== undefined) await db.delete(drafts).where(eq(drafts.token, values.draftToken));
  return ok(entered.value);
}
