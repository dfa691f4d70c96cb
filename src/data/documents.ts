import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { dayOf, utcOffsetAt, type Day } from '@/domain/day';
import type { DocumentKind, DocumentLink, Header, Line, StoreDocument } from '@/domain/document';
import { checkHeader, checkReason } from '@/domain/header';
import { checkLines, snapshotLine, type LineValues } from '@/domain/lines';
import { combine, ok, refuse, type Result } from '@/domain/problem';
import { sealOf } from '@/domain/seal';
import { joinedSearchKey } from '@/domain/text';

import { currentLetterhead, letterheadColumns } from './business';
import { getStockItems, postMovements } from './ledger';
import { prepared } from './prepared';
import { documents, drafts, letterheads, lines, parties } from './schema';
import { takeNumber } from './series';
import { insertRows } from './sets';
import type { Db, Tx } from './store';

export type DocumentRow = typeof documents.$inferSelect;

export function partyKey({ partyName, partyCompany }: Pick<Header, 'partyName' | 'partyCompany'>): string {
  return joinedSearchKey(partyName, partyCompany);
}

const lastPass = prepared((db) =>
  db
    .select({ seal: documents.seal })
    .from(documents)
    .where(eq(documents.kind, 'pass'))
    .orderBy(desc(documents.id))
    .limit(1),
);

async function lastSeal(db: Db): Promise<string | null> {
  return (await lastPass(db).get())?.seal ?? null;
}

export interface NewDocument {
  kind: DocumentKind;
  header: Header;
  lines: readonly Line[];
  datedOn?: Day;
  parentId?: number;
  replacesId?: number;
}

/** Numbers and stores a checked document of any kind, and seals a pass. The caller posts its movements. */
export async function recordDocument(tx: Tx, document: NewDocument): Promise<Result<DocumentLink>> {
  const { db, now } = tx;
  const { header, lines: newLines, ...links } = document;
  const letterhead = await currentLetterhead(db);
  if (!letterhead) return refuse({ code: 'noBusiness' });

  const stamp = { ...(await takeNumber(tx, document.kind)), issuedAt: now, utcOffset: utcOffsetAt(now) };
  const { number } = stamp;
  const sealed = { ...header, ...stamp, letterheadDigest: letterhead.digest, lines: newLines };
  const { id } = await db
    .insert(documents)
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
      seal: document.kind === 'pass' ? sealOf(sealed, await lastSeal(db)) : null,
    })
    .returning({ id: documents.id })
    .get();
  await insertRows(
    db,
    lines,
    newLines.map((line, index) => ({ ...line, documentId: id, position: index + 1 })),
  );
  return ok({ id, number });
}

/** A pass or an inward note as typed. */
export interface DocumentValues {
  header: Header;
  lines: readonly LineValues[];
  /** The draft that this document finishes. */
  draftToken?: string;
}

/** Checks, records and posts goods that cross the gate with a party: out on a pass, or in on an inward note. */
export async function recordCrossing(
  tx: Tx,
  kind: 'pass' | 'inward',
  values: DocumentValues,
  replacesId?: number,
): Promise<Result<DocumentLink & { lines: Line[] }>> {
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
  const recorded = await recordDocument(tx, { kind, header, lines: newLines, replacesId });
  if (!recorded.ok) return recorded;

  const documentId = recorded.value.id;
  const sign = kind === 'pass' ? -1 : 1;
  const changes = checked.value.lines.map(({ item, quantity }) => ({ item, delta: sign * quantity }));
  const posted = await postMovements(tx, { type, documentId, changes });
  if (!posted.ok) return posted;

  await db
    .insert(parties)
    .values({ kind, key: partyKey(header), documentId })
    .onConflictDoUpdate({ target: [parties.kind, parties.key], set: { documentId } });
  if (values.draftToken !== undefined) await db.delete(drafts).where(eq(drafts.token, values.draftToken));
  return ok({ ...recorded.value, lines: newLines });
}

/** The document, if it is of this kind and still stands. */
export async function findIssued(db: Db, kind: DocumentKind, id: number): Promise<Result<DocumentRow>> {
  const row = await db
    .select()
    .from(documents)
    .where(and(eq(documents.id, id), eq(documents.kind, kind)))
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
  kind: DocumentKind,
  { id, reason: typed }: Cancellation,
): Promise<Result<{ document: DocumentRow; reason: string }>> {
  const found = await findIssued(db, kind, id);
  if (!found.ok) return found;
  const checked = checkReason(typed);
  if (!checked.ok) return checked;

  const { reason } = checked.value;
  await db
    .update(documents)
    .set({ status: 'cancelled', cancelledAt: now, cancelReason: reason })
    .where(eq(documents.id, id));
  return ok({ document: found.value, reason });
}

const linesOf = prepared((db) => {
  const { documentId, position, ...columns } = getTableColumns(lines);
  return db
    .select(columns)
    .from(lines)
    .where(eq(documentId, sql.placeholder('id')))
    .orderBy(position);
});

export function getLines(db: Db, id: number): Promise<Line[]> {
  return linesOf(db).all({ id });
}

const parent = alias(documents, 'parent');
const replaces = alias(documents, 'replaces');
const replacedBy = alias(documents, 'replaced_by');

export type DocumentHead = Omit<StoreDocument, 'lines'> & { lineCount: number };

const headOf = prepared((db) =>
  db
    .select({
      ...getTableColumns(documents),
      letterhead: letterheadColumns,
      parent: { id: parent.id, number: parent.number },
      replaces: { id: replaces.id, number: replaces.number },
      replacedBy: { id: replacedBy.id, number: replacedBy.number },
    })
    .from(documents)
    .innerJoin(letterheads, eq(letterheads.id, documents.letterheadId))
    .leftJoin(parent, eq(parent.id, documents.parentId))
    .leftJoin(replaces, eq(replaces.id, documents.replacesId))
    .leftJoin(replacedBy, eq(replacedBy.replacesId, documents.id))
    .where(eq(documents.id, sql.placeholder('id'))),
);

export async function getDocumentHead(db: Db, id: number): Promise<DocumentHead | null> {
  return (await headOf(db).get({ id })) ?? null;
}

export async function getDocument(db: Db, id: number): Promise<StoreDocument | null> {
  const head = await getDocumentHead(db, id);
  return head && { ...head, lines: await getLines(db, id) };
}
