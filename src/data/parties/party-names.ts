import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { keyOfParty, type PartyName } from '@/domain/parties/party';
import type { RecordKind } from '@/domain/records/kinds';

import type { Db } from '../books/books';
import { prepared } from '../books/prepared';
import { containsWords } from '../books/sets';
import { kindList } from '../records/status';
import { parties } from '../schema';

// A record's party is sealed with it, so a merge or a new name changes no record. The old name keeps its row and its
// records, and points at the party as it is now. It always points straight there, never through a third row.

export type SavedParty = typeof parties.$inferSelect;

/** The ids under which a party's records are kept: its own, and those of the names merged into it. */
export function idsOfParty(id: number | SQLWrapper): SQL {
  return sql`(SELECT ${id} UNION ALL SELECT id FROM parties WHERE merged_into_id = ${id})`;
}

const partyOfRow = (wanted: SQL): SQL =>
  eq(parties.id, sql`(SELECT coalesce(merged_into_id, id) FROM parties WHERE ${wanted})`);

/** Joins `parties` to an id, such as a record's, as the party is now. */
export function isPartyNow(id: number | SQLWrapper): SQL {
  return partyOfRow(sql`id = ${id}`);
}

/** Every word is in this text of a party, or in one of its earlier names. */
export function matchesWords(text: SQLWrapper, words: readonly string[]): SQL | undefined {
  if (words.length === 0) return undefined;
  return sql`(${and(...containsWords(text, words))} OR ${parties.id} IN (
    SELECT merged_into_id FROM parties WHERE merged_into_id IS NOT NULL AND ${and(...containsWords(parties.key, words))}))`;
}

const partyByKey = prepared((db) =>
  db
    .select()
    .from(parties)
    .where(partyOfRow(sql`key = ${sql.placeholder('key')}`)),
);

/** The party that has this name, or had it once. */
export async function findParty(db: Db, name: PartyName): Promise<SavedParty | null> {
  const [party] = await partyByKey(db).all({ key: keyOfParty(name) });
  return party ?? null;
}

/** The party with this id, or the one that it has since become. */
export async function getParty(db: Db, id: number): Promise<SavedParty | null> {
  const [party] = await db.select().from(parties).where(isPartyNow(id));
  return party ?? null;
}

export function otherNamesOf(db: Db, id: number): Promise<SavedParty[]> {
  return db.select().from(parties).where(eq(parties.mergedIntoId, id)).orderBy(parties.id);
}

const TRIPS_REMEMBERED = 20;

/** A subquery for the ids of a party's latest records. It merges each name's index, so older records are not read. */
export async function latestOfParty(
  db: Db,
  id: number,
  { kinds, where, size = TRIPS_REMEMBERED }: { kinds: readonly RecordKind[]; where?: SQL; size?: number },
): Promise<SQL> {
  // The unary plus stops SQLite from using the index on `kind`, which would read every record of that kind instead of
  // this party's few.
  const wanted = and(sql`+records.kind IN ${kindList(kinds)}`, where);
  const ofEachName = [{ id }, ...(await otherNamesOf(db, id))].map(
    (name) => sql`SELECT id FROM records WHERE party_id = ${name.id} AND ${wanted}`,
  );
  return sql`(${sql.join(ofEachName, sql` UNION ALL `)} ORDER BY id DESC LIMIT ${size})`;
}
