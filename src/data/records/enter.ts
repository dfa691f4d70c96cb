import { sql } from 'drizzle-orm';

import { dayOf, utcOffsetAt } from '@/domain/day';
import { FIRST_STORE, type Movement } from '@/domain/items/stock';
import { ok, refuse, type Result } from '@/domain/problem';
import { kindHas, KINDS, type RecordKind } from '@/domain/records/kinds';
import { movementsOf } from '@/domain/records/posting';
import type { Line, RecordLink } from '@/domain/records/record';
import { recordSearchKey } from '@/domain/records/search-key';
import { withTakeUps, type Counted } from '@/domain/records/take-up';

import { placeLate } from './late';
import { planPosting } from './ledger';
import { sealRecord } from './seal';
import { takeNumber } from './series';
import type { Tx } from '../books/books';
import { insertRow, insertRows } from '../books/sets';
import { markToCountAgain } from '../counts/figures';
import { signedColumns } from '../gate/signing';
import { saveLots, serialTwiceProblem } from '../lots/saving';
import { lines, movements, records, signatures } from '../schema';
import { currentLetterhead } from '../settings/business';

type Row = typeof records.$inferInsert;
type Stamp = Pick<Row, 'seriesId' | 'sequence' | 'number' | 'letterheadId'>;
type Derived =
  'id' | 'searchKey' | 'firstDay' | 'enteredAt' | 'utcOffset' | 'lineCount' | 'seal' | 'sealVersion';

/** Checked values. With no `day` it counts today, and with no `storeId` it is in the first store. */
export interface NewRecord extends Partial<Omit<Row, Derived | keyof Stamp>> {
  kind: RecordKind;
  lines?: readonly Line[];
  /** On a late entry, whether the goods moved before a count of that same day. */
  beforeCount?: boolean;
  /** On a reissue, the figures that were taken after its goods had left. */
  takenUpBy?: readonly Counted[];
  /** What a correction posts. Any other record's movements follow from its lines. */
  corrections?: readonly Movement[];
  signature?: Pick<typeof signatures.$inferInsert, 'recordId' | 'role' | 'path'>;
}

/** Rescued books may hold lines or movements whose record was lost, and a new record must not inherit them. */
const unusedId = sql`1 + max((SELECT coalesce(max(id), 0) FROM records),
  (SELECT coalesce(max(record_id), 0) FROM lines), (SELECT coalesce(max(record_id), 0) FROM movements))`;

async function stamp(tx: Tx, { kind, dueOn }: NewRecord): Promise<Result<Stamp>> {
  if (!kindHas(kind, 'numbered')) return ok({});
  const letterhead = await currentLetterhead(tx.db);
  if (!letterhead) return refuse({ code: 'noBusiness' });
  const number = await takeNumber(tx, typeof dueOn === 'string' ? 'returnable' : kind);
  return ok({ ...number, letterheadId: letterhead.id });
}

/** The only writer of records and of stock. It numbers a record, posts its movements and seals it. */
export async function enterRecord(tx: Tx, record: NewRecord): Promise<Result<RecordLink>> {
  const { db, now } = tx;
  const today = dayOf(now);
  const { lines: givenLines = [], corrections, beforeCount, takenUpBy = [], signature, ...given } = record;
  const head = { ...given, day: given.day ?? today, storeId: given.storeId ?? FIRST_STORE };
  const newLines = await saveLots(db, givenLines);

  const own = corrections ?? movementsOf({ ...head, lines: newLines });
  const placed = head.late
    ? await placeLate(db, own, { day: head.day, beforeCount, today })
    : ok(withTakeUps(own, takenUpBy));
  if (!placed.ok) return placed;
  const posting = await planPosting(db, placed.value, today);
  if (!posting.ok) return posting;
  const stamped = await stamp(tx, record);
  if (!stamped.ok) return stamped;

  const id = await insertRow(
    db,
    records,
    {
      ...head,
      ...stamped.value,
      ...(await signedColumns(tx, { ...head, ...stamped.value }, newLines)),
      searchKey: recordSearchKey({ ...head, ...stamped.value }, newLines),
      firstDay: head.day,
      enteredAt: now,
      utcOffset: utcOffsetAt(now),
      lineCount: newLines.length,
    },
    unusedId,
  );
  await insertRows(
    db,
    lines,
    newLines.map((line, index) => ({ ...line, recordId: id, position: index + 1 })),
  );
  await insertRows(
    db,
    movements,
    posting.value.movements.map((movement) => ({ sourceId: id, ...movement, id: undefined, recordId: id })),
  );
  const twice = await serialTwiceProblem(db, placed.value);
  if (twice) return refuse(twice);
  if (signature) await db.insert(signatures).values({ ...signature, signedAt: now, sealedById: id });
  if (head.late || takenUpBy.length > 0 || KINDS[head.kind].corrects)
    await markToCountAgain(db, placed.value);
  await sealRecord(tx, id);
  return ok({ id, number: stamped.value.number ?? '' });
}
