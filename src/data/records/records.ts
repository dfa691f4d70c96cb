import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { dayOf, utcOffsetAt, type Day } from '@/domain/day';
import { combine, ok, refuse, type Result } from '@/domain/problem';
import { checkHeader, checkReason } from '@/domain/records/header';
import { checkLines, snapshotLine, type LineValues } from '@/domain/records/lines';
import type { RecordKind, RecordLink, Header, Line, BookRecord } from '@/domain/records/record';
import { sealOf } from '@/domain/records/seal';
import { joinedSearchKey } from '@/domain/text';

import { getStockItems, postMovements } from './ledger';
import type { Db, Tx } from '../books/books';
import { prepared } from '../books/prepared';
import { records, drafts, letterheads, lines, parties } from '../schema';
import { takeNumber } from './series';
import { insertRows } from '../books/sets';
import { currentLetterhead, letterheadColumns } from '../settings/business';

export type RecordRow = typeof records.$inferSelect;

export function partyKey({ partyName, partyCompany }: Pick<Header, 'partyName' | 'partyCompany'>): string {
  return joinedSearchKey(partyName, partyCompany);
}

const lastPass = prepared((db) =>
  db
    .select({ seal: records.seal })
    .from(records)
    .where(eq(records.kind, 'pass'))
    .orderBy(desc(records.id))
    .limit(1),
);

async function lastSeal(db: Db): Promise<string | null> {
  return (await lastPass(db).get())?.seal ?? null;
}

export interface NewRecord {
  kind: RecordKind;
  header: Header;
  lines: readonly Line[];
  datedOn?: Day;
  parentId?: number;
  replacesId?: number;
}

/** Numbers and stores a checked document of any kind, and seals a pass. The caller posts its movements. */
export async function enterRecord(tx: Tx, record: NewRecord): Promise<Result<RecordLink>> {
  const { db, now } = tx;
  const { header, lines: newLines, ...links } = record;
  const letterhead = await currentLetterhead(db);
  if (!letterhead) return refuse({ code: 'noBusiness' });

  const stamp = { ...(await takeNumber(tx, record.kind)), issuedAt: now, utcOffset: utcOffsetAt(now) };
  const { number } = stamp;
  const sealed = { ...header, ...stamp, letterheadDigest: letterhead.digest, lines: newLines };
  const { id } = await db
    .insert(records)
    .values({
      ...header,
      ...links,
      ...stamp,
      letterheadId: letterhead.id,
      lineCount: newLines.length,
      partyKey: partyKey(header),
      searchKey: joinedSearchKey(
        number,
        header.partyName,
        header.partyCompany,
        header.vehicleNo,
        header.reference,
      ),
      seal: record.kind === 'pass' ? sealOf(sealed, await lastSeal(db)) : null,
    })
    .returning({ id: records.id })
    .get();
  await insertRows(
    db,
    lines,
    newLines.map((line, index) => ({ ...line, recordId: id, position: index + 1 })),
  );
  return ok({ id, number });
}

/** A pass or an inward note as typed. */
export interface RecordValues {
  header: Header;
  lines: readonly LineValues[];
  /** The draft that this document finishes. */
  draftToken?: string;
}

/** Checks, records and posts goods that cross the gate with a party: out on a pass, or in on an inward note. */
export async function recordCrossing(
  tx: Tx,
  kind: 'pass' | 'inward',
  values: RecordValues,
  replacesId?: number,
): Promise<Result<RecordLink & { lines: Line[] }>> {
  const { db } = tx;
  const type = kind === 'pass' ? 'issue' : 'inward';
  const stock = await getStockItems(
    db,
    values.lines.map((line) => line.itemId),
  );
  const checked = combine({
    header: checkHeader(values.header, kind, dayOf(tx.now)),
    lines: checkLines(values.lines, stock, type, tx.decimalMark),
  });
  if (!checked.ok) return checked;

  const { header } = checked.value;
  const newLines = checked.value.lines.map(snapshotLine);
  const recorded = await enterRecord(tx, { kind, header, lines: newLines, replacesId });
  if (!recorded.ok) return recorded;

  const recordId = recorded.value.id;
  const sign = kind === 'pass' ? -1 : 1;
  const changes = checked.value.lines.map(({ item, quantity }) => ({ item, delta: sign * quantity }));
  const posted = await postMovements(tx, { type, recordId, changes });
  if (!posted.ok) return posted;

  await db
    .insert(parties)
    .values({ kind, key: partyKey(header), recordId })
    .onConflictDoUpdate({ target: [parties.kind, parties.key], set: { recordId } });
  if (values.draftToken !== undefined) await db.delete(drafts).where(eq(drafts.token, values.draftToken));
  return ok({ ...recorded.value, lines: newLines });
}

/** The document, if it is of this kind and still stands. */
export async function findIssued(db: Db, kind: RecordKind, id: number): Promise<Result<RecordRow>> {
  const row = await db
    .select()
    .from(records)
    .where(and(eq(records.id, id), eq(records.kind, kind)))
    .get();
  if (!row) return refuse({ code: 'documentMissing' });
  return row.status === 'issued' ? ok(row) : refuse({ code: 'alreadyCancelled', number: row.number });
}

export interface Cancellation {
  id: number;
  reason: string;
}

/** Marks a document cancelled. The caller reverses its movements. */
export async function markCancelled(
  { db, now }: Tx,
  kind: RecordKind,
  { id, reason: typed }: Cancellation,
): Promise<Result<{ record: RecordRow; reason: string }>> {
  const found = await findIssued(db, kind, id);
  if (!found.ok) return found;
  const checked = checkReason(typed);
  if (!checked.ok) return checked;

  const { reason } = checked.value;
  await db
    .update(records)
    .set({ status: 'cancelled', cancelledAt: now, cancelReason: reason })
    .where(eq(records.id, id));
  return ok({ record: found.value, reason });
}

const linesOf = prepared((db) => {
  const { recordId, position, ...columns } = getTableColumns(lines);
  return db
    .select(columns)
    .from(lines)
    .where(eq(recordId, sql.placeholder('id')))
    .orderBy(position);
});

export function getLines(db: Db, id: number): Promise<Line[]> {
  return linesOf(db).all({ id });
}

const parent = alias(records, 'parent');
const replaces = alias(records, 'replaces');
const replacedBy = alias(records, 'replaced_by');

export type RecordHead = Omit<BookRecord, 'lines'> & { lineCount: number };

const headOf = prepared((db) =>
  db
    .select({
      ...getTableColumns(records),
      letterhead: letterheadColumns,
      parent: { id: parent.id, number: parent.number },
      replaces: { id: replaces.id, number: replaces.number },
      replacedBy: { id: replacedBy.id, number: replacedBy.number },
    })
    .from(records)
    .innerJoin(letterheads, eq(letterheads.id, records.letterheadId))
    .leftJoin(parent, eq(parent.id, records.parentId))
    .leftJoin(replaces, eq(replaces.id, records.replacesId))
    .leftJoin(replacedBy, eq(replacedBy.replacesId, records.id))
    .where(eq(records.id, sql.placeholder('id'))),
);

export async function getRecordHead(db: Db, id: number): Promise<RecordHead | null> {
  return (await headOf(db).get({ id })) ?? null;
}

export async function getRecord(db: Db, id: number): Promise<BookRecord | null> {
  const head = await getRecordHead(db, id);
  return head && { ...head, lines: await getLines(db, id) };
}
