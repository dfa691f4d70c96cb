import { and, desc, eq, or, sql, type SQL } from 'drizzle-orm';

import { kindsWith } from '@/domain/records/kinds';
import { readPassClaims } from '@/domain/records/pass-claim';
import { CHECK_CODE_DIGITS } from '@/domain/records/seal';
import { numbersMeant, spellingsOf, type SeriesPrefix } from '@/domain/records/search-key';
import { searchWords } from '@/domain/text';

import { kindList } from './status';
import type { Db } from '../books/books';
import { prepared } from '../books/prepared';
import { containsWords, inSet, jsonRows } from '../books/sets';
import { items, lines, records, series } from '../schema';

/**
 * Where a word matches up to this many items, their records are looked up through the index. With more, most records
 * hold one of them, and the index saves nothing.
 */
const FEW_ITEMS = 200;

/** The item has the word now, or had it when an earlier record was printed. */
function itemHas(word: string, alone: boolean): SQL | undefined {
  // Digits alone mean a pass or a vehicle, and are part of too many sizes and barcodes: they must be a whole code.
  if (alone && /^\d+$/.test(word)) return or(eq(items.skuKey, word), eq(items.barcodeKey, word));
  return sql`(instr(${items.searchKey}, ${word}) > 0
    OR +items.id IN (SELECT item_id FROM former_names WHERE instr(former_names.search_key, ${word}) > 0))`;
}

async function holdsItem(db: Db, matching: SQL | undefined): Promise<SQL | undefined> {
  const found = await db
    .select({ id: items.id })
    .from(items)
    .where(matching)
    .limit(FEW_ITEMS + 1);
  if (found.length === 0) return undefined;
  if (found.length > FEW_ITEMS) {
    return sql`EXISTS (SELECT 1 FROM lines CROSS JOIN items ON items.id = lines.item_id
      WHERE lines.record_id = records.id AND ${matching})`;
  }
  const ids = found.map(({ id }) => id);
  return sql`+records.id IN (SELECT record_id FROM lines WHERE ${inSet(lines.itemId, ids)})`;
}

/** Like `holdsItem`, it is left out where it cannot match, since it would still be tried on every record. */
async function undoneFor(db: Db, word: string): Promise<SQL | undefined> {
  const undone = sql`SELECT parent_id FROM records AS undoing
    WHERE undoing.kind = 'undo' AND instr(undoing.search_key, ${word}) > 0`;
  return (await db.values(sql`${undone} LIMIT 1`)).length > 0 ? sql`+records.id IN (${undone})` : undefined;
}

function hasCheckCode(text: string): SQL | undefined {
  const code = readPassClaims(text).find((claim) => /^[\da-f]+$/i.test(claim.code ?? ''))?.code;
  return code ? sql`substr(${records.seal}, 1, ${CHECK_CODE_DIGITS}) = ${code}` : undefined;
}

const everySeries = prepared((db) =>
  db
    .select({ id: series.id, prefix: series.prefix, kind: series.kind })
    .from(series)
    .orderBy(desc(series.id)),
);

/** Digits with no prefix most often mean a pass, and one of the latest series. */
async function likeliestSeriesFirst(db: Db): Promise<SeriesPrefix[]> {
  const rank = ({ kind }: { kind: string }): number => (kind === 'pass' || kind === 'returnable' ? 0 : 1);
  return (await everySeries(db).all()).sort((one, other) => rank(one) - rank(other));
}

/** The records that have this number, each followed by its returns and write-offs. */
async function numbered(db: Db, text: string, all: readonly SeriesPrefix[]): Promise<number[]> {
  const meant = numbersMeant(text, all);
  if (meant.length === 0) return [];
  const found = await db.values<[id: number, settlements: string]>(sql`
    SELECT records.id, (SELECT json_group_array(child.id) FROM records AS child
      WHERE child.parent_id = records.id AND +child.kind IN ${kindList(kindsWith('settles'))})
    FROM ${jsonRows(meant)} CROSS JOIN records ON series_id = value ->> 0 AND sequence = value ->> 1`);
  const ids = found.flatMap(([id, json]) => [id, ...(JSON.parse(json) as number[]).sort((a, b) => a - b)]);
  return [...new Set(ids)];
}

export interface RecordSearch {
  /** The ids that lead the list, in their order. */
  exact: number[];
  /** A condition on `records`: every word is somewhere on the record. */
  matches: SQL | undefined;
}

export async function searchRecords(db: Db, search: string): Promise<RecordSearch> {
  const words = searchWords(search);
  if (words.length === 0) return { exact: [], matches: undefined };
  const all = await likeliestSeriesFirst(db);
  const alone = words.length === 1;
  const conditions = [];
  for (const word of words) {
    const ids = alone ? [] : await numbered(db, word, all);
    conditions.push(
      or(
        ...containsWords(records.searchKey, spellingsOf(word)),
        ids.length > 0 ? inSet(sql`+records.id`, ids) : undefined,
        await undoneFor(db, word),
        await holdsItem(db, itemHas(word, alone)),
      ),
    );
  }
  return { exact: await numbered(db, search, all), matches: or(and(...conditions), hasCheckCode(search)) };
}
