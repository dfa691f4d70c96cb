import { and, eq, getTableColumns, gt, isNull, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { searchWords } from '@/domain/text';

import { matchesWords, type SavedParty } from './party-names';
import type { Db } from '../books/books';
import { PAGE_SIZE, pageOf, type Page, type PageArgs } from '../books/page';
import { inSet } from '../books/sets';
import { parties } from '../schema';

export interface PartyFilter {
  /** Words of a name, company, phone, address or tax ID. */
  search?: string;
  /** Left out, parties are listed whether they are hidden or not. */
  hidden?: boolean;
  /** Only those who still hold goods. */
  holding?: boolean;
  exceptId?: number;
}

export interface PartyRow extends SavedParty {
  holdsGoods: boolean;
}

const details = sql`parties.key || char(9) || replace(replace(phone, ' ', ''), '-', '') || char(9)
  || lower(phone || char(9) || tax_id || char(9) || address)`;

const holdsGoods = sql`parties.id IN (
  SELECT coalesce(holder.merged_into_id, holder.id) FROM outstanding
  CROSS JOIN records ON records.id = record_id CROSS JOIN parties AS holder ON holder.id = party_id)`;

/** In order of name. A name that has been merged into another is not listed. */
export async function listSavedParties(
  db: Db,
  { search = '', hidden, holding, exceptId, after = '', size = PAGE_SIZE }: PartyFilter & PageArgs<string>,
): Promise<Page<PartyRow, string>> {
  const rows = await db
    .select({ ...getTableColumns(parties), holdsGoods: sql`${holdsGoods}`.mapWith(Boolean) })
    .from(parties)
    .where(
      and(
        gt(parties.key, after),
        isNull(parties.mergedIntoId),
        hidden === undefined ? undefined : eq(parties.hidden, hidden),
        holding ? holdsGoods : undefined,
        exceptId === undefined ? undefined : ne(parties.id, exceptId),
        matchesWords(details, searchWords(search)),
      ),
    )
    .orderBy(parties.key)
    .limit(size);
  return pageOf(rows, size, (row) => row.key);
}

const named = alias(parties, 'named');

/** The party that has each of these keys, or had it once. */
export async function findParties(db: Db, keys: readonly string[]): Promise<Map<string, SavedParty>> {
  const rows = await db
    .select({ key: named.key, party: getTableColumns(parties) })
    .from(named)
    .innerJoin(parties, eq(parties.id, sql`coalesce(${named.mergedIntoId}, ${named.id})`))
    .where(inSet(named.key, keys));
  return new Map(rows.map(({ key, party }) => [key, party]));
}
