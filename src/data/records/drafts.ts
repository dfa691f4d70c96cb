import { count, desc, eq, sql } from 'drizzle-orm';

import { ok, type Result } from '@/domain/problem';
import { quantityText, type DecimalMark } from '@/domain/quantity';
import {
  headerOf,
  isBlank,
  repeatedHeader,
  type CrossingKind,
  type Draft,
  type DraftContent,
} from '@/domain/records/draft';
import { KINDS } from '@/domain/records/kinds';
import { EMPTY_HEADER, type BookRecord } from '@/domain/records/record';
import { lineKey, reissuedLine, repeatedLine } from '@/domain/records/retyping';
import { typedPlace } from '@/domain/records/values';

import { getStockItems } from './ledger';
import { getPlacedLines, linesStillOut } from './loans';
import { getRecord } from './records';
import { lessSettledSince, quantitiesOf } from './reissue';
import { newToken, type Db, type Tx } from '../books/books';
import { inSet } from '../books/sets';
import { withSavedParty } from '../parties/party-headers';
import { records, draftItems, drafts, items } from '../schema';
import { getStoreChoice } from '../stores/stores';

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
  const content = JSON.parse(row.content) as DraftContent;
  return { ...row, content: { ...content, header: headerOf(content.header) } };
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

async function lastIssuer(db: Db, kind: CrossingKind): Promise<string> {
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
  kind: CrossingKind;
  draftToken?: string;
  repeatOf?: number;
  reissueOf?: DraftContent['replaces'];
}

/** Another trip like a pass, or with `reissueOf` the same trip again. */
async function copyOf(
  db: Db,
  original: BookRecord,
  { reissueOf, issuedBy, mark }: Pick<DraftSource, 'reissueOf'> & { issuedBy: string; mark: DecimalMark },
): Promise<DraftContent> {
  // What has come back or been written off must not leave a second time on the corrected pass.
  const copied = reissueOf ? await linesStillOut(db, original) : await getPlacedLines(db, original.id);
  const stock = await getStockItems(db, copied.map(lineKey));
  const shared = { storeId: original.storeId, atItems: false };
  const typed = { ...original, placeOfSupply: typedPlace(original.letterhead?.taxId ?? '', original) };
  if (!reissueOf) {
    const lines = copied.map((line) => repeatedLine(line, stock.get(lineKey(line)), mark));
    return { ...shared, header: await withSavedParty(db, repeatedHeader(typed, issuedBy)), lines };
  }
  const [gross, tare] = [original.grossWeight, original.tareWeight].map((kg) =>
    kg === null ? undefined : quantityText(kg, mark),
  );
  return {
    ...shared,
    header: headerOf({ ...typed, dueOn: original.dueNow, gross, tare }),
    challan: original.taxLayout !== null,
    lines: copied.map((line) => reissuedLine(line, stock.get(lineKey(line)), original.day, mark)),
    replaces: { ...reissueOf, out: quantitiesOf(copied) },
  };
}

/** A draft whose store has since been archived or deleted moves to the one in use, since no screen offers the other. */
async function inActiveStores(db: Db, content: DraftContent): Promise<DraftContent> {
  const { stores, current } = await getStoreChoice(db);
  const active = (id?: number): number | undefined => stores.find((store) => store.id === id)?.id;
  return { ...content, storeId: active(content.storeId) ?? current.id, toStoreId: active(content.toStoreId) };
}

/** What the editor opens with: a saved draft, a copy of a pass, or a blank one. */
export async function startDraft(db: Db, source: DraftSource & { mark: DecimalMark }): Promise<Draft> {
  const { kind, draftToken, repeatOf, reissueOf, mark } = source;
  const saved = draftToken && (await db.select().from(drafts).where(eq(drafts.token, draftToken)).get());
  if (saved) {
    const content = await lessSettledSince(db, fromRow(saved).content, mark);
    return { ...saved, content: await inActiveStores(db, content) };
  }

  const issuedBy = await lastIssuer(db, kind);
  const originalId = reissueOf?.id ?? repeatOf;
  const original = originalId === undefined ? null : await getRecord(db, originalId);
  const content = original
    ? await copyOf(db, original, { reissueOf, issuedBy, mark })
    : { header: { ...EMPTY_HEADER, issuedBy }, lines: [], atItems: false };
  const placed = await inActiveStores(db, content);
  const [other, another] = (await getStoreChoice(db)).stores.filter(({ id }) => id !== placed.storeId);
  const toStoreId = KINDS[kind].betweenStores && !another ? other?.id : undefined;
  return { token: newToken(), kind, content: { ...placed, toStoreId } };
}
