import { count, desc, eq, sql } from 'drizzle-orm';

import { ok, type Result } from '@/domain/problem';
import { quantityText, type DecimalMark } from '@/domain/quantity';
import {
  headerOf,
  isBlank,
  repeatedHeader,
  type Draft,
  type DraftContent,
  type DraftKind,
} from '@/domain/records/draft';
import { EMPTY_HEADER } from '@/domain/records/record';

import { linesStillOut } from './passes';
import { getRecord } from './records';
import { lessSettledSince, quantitiesOf } from './reissue';
import { newToken, type Db, type Tx } from '../books/books';
import { inSet } from '../books/sets';
import { records, draftItems, drafts, items } from '../schema';

export async function discardDraft({ db }: Tx, token: string): Promise<Result<void>> {
  await db.delete(drafts).where(eq(drafts.token, token));
  return ok();
}

/** A draft's token is also that of the write that finishes it, so a late save cannot bring it back. */
export async function saveDraft(tx: Tx, { token, kind, content }: Draft): Promise<Result<void>> {
  if (tx.isDone(token)) return ok();
  await discardDraft(tx, token);
  if (isBlank(content)) return ok();

  await tx.db.insert(drafts).values({ token, kind, content: JSON.stringify(content), updatedAt: tx.now });
  const ids = content.lines.map((line) => line.itemId);
  await tx.db.run(sql`
    INSERT INTO ${draftItems} (token, item_id) SELECT ${token}, id FROM ${items} WHERE ${inSet(items.id, ids)}`);
  return ok();
}

export type SavedDraft = Draft & { updatedAt: number };

function fromRow(row: typeof drafts.$inferSelect): SavedDraft {
  return { ...row, content: JSON.parse(row.content) as DraftContent };
}

export async function listDrafts(db: Db): Promise<SavedDraft[]> {
  return (
    await db
      .select()
      .from(drafts)
      .orderBy(desc(sql`rowid`))
  ).map(fromRow);
}

export async function countDrafts(db: Db): Promise<number> {
  return (await db.select({ drafts: count() }).from(drafts).get())?.drafts ?? 0;
}

async function lastIssuer(db: Db, kind: DraftKind): Promise<string> {
  const last = await db
    .select({ name: records.issuedBy })
    .from(records)
    .where(eq(records.kind, kind))
    .orderBy(desc(records.id))
    .limit(1)
    .get();
  return last?.name ?? '';
}

export interface DraftSource {
  kind: DraftKind;
  draftToken?: string;
  repeatOf?: number;
  reissueOf?: DraftContent['replaces'];
}

/** What the editor opens with: a saved draft, a copy of a pass, or a blank one. */
export async function startDraft(db: Db, source: DraftSource & { mark: DecimalMark }): Promise<Draft> {
  const { kind, draftToken, repeatOf, reissueOf, mark } = source;
  const saved = draftToken && (await db.select().from(drafts).where(eq(drafts.token, draftToken)).get());
  if (saved) return { ...saved, content: await lessSettledSince(db, fromRow(saved).content, mark) };

  const issuedBy = await lastIssuer(db, kind);
  const content: DraftContent = { header: { ...EMPTY_HEADER, issuedBy }, lines: [], atItems: false };
  const originalId = reissueOf?.id ?? repeatOf;
  const original = originalId === undefined ? null : await getRecord(db, originalId);
  if (original) {
    content.header = reissueOf
      ? headerOf({ ...original, dueOn: original.dueNow })
      : repeatedHeader(original, issuedBy);
    // What has come back or been written off must not leave a second time on the corrected pass.
    const copied = reissueOf ? await linesStillOut(db, original) : original.lines;
    content.replaces = reissueOf && { ...reissueOf, out: quantitiesOf(copied) };
    content.lines = copied.flatMap(({ itemId, quantity, remark }) =>
      itemId === null
        ? []
        : [{ itemId, quantity: quantityText(quantity, mark), remark: reissueOf ? remark : '' }],
    );
  }
  return { token: newToken(), kind, content };
}
