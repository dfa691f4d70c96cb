import { and, count, desc, eq, inArray, isNotNull, max, not, sql } from 'drizzle-orm';

import type { StockItem } from '@/domain/items/stock';
import type { DraftKind, Party } from '@/domain/records/draft';
import { joinedSearchKey, searchWords } from '@/domain/text';

import type { Db } from '../books/books';
import { prepared } from '../books/prepared';
import { containsWords, insertRow } from '../books/sets';
import { stockItemColumns } from '../records/ledger';
import { isUndone } from '../records/status';
import { records, items, lines, parties, units } from '../schema';

const SUGGESTED_PARTIES = 8;
const USUAL_ITEMS = 8;
const TRIPS_REMEMBERED = 20;

const LAST_TRIP = { pass: parties.lastPassId, inward: parties.lastInwardId };

export function partyKey({ partyName, partyCompany }: Pick<Party, 'partyName' | 'partyCompany'>): string {
  return joinedSearchKey(partyName, partyCompany);
}

const partyByKey = prepared((db) =>
  db
    .select({ id: sql<number>`coalesce(merged_into_id, id)` })
    .from(parties)
    .where(eq(parties.key, sql.placeholder('key'))),
);

/** The party with this name and company, who is added if new. */
export async function partyIdFor(db: Db, party: Party): Promise<number> {
  const key = partyKey(party);
  const known = await partyByKey(db).get({ key });
  return (
    known?.id ??
    insertRow(db, parties, {
      key,
      name: party.partyName,
      company: party.partyCompany,
      phone: party.partyPhone,
    })
  );
}

/** The receivers or suppliers whose name or company has every typed word, latest first, as on their last trip. */
export function listParties(db: Db, { kind, search }: { kind: DraftKind; search: string }): Promise<Party[]> {
  const { partyName, partyCompany, partyPhone, vehicleNo, driverName, destination } = records;
  return db
    .select({ partyName, partyCompany, partyPhone, vehicleNo, driverName, destination })
    .from(parties)
    .innerJoin(records, eq(records.id, LAST_TRIP[kind]))
    .where(and(isNotNull(LAST_TRIP[kind]), ...containsWords(parties.key, searchWords(search))))
    .orderBy(desc(LAST_TRIP[kind]))
    .limit(SUGGESTED_PARTIES);
}

export type PartyOf = { kind: DraftKind } & Pick<Party, 'partyName' | 'partyCompany'>;

/** What was most often on this party's latest trips. */
export function listUsualItems(db: Db, party: PartyOf): Promise<StockItem[]> {
  const trips = db
    .select({ id: records.id })
    .from(records)
    .where(
      and(
        eq(records.partyId, sql`(SELECT id FROM parties WHERE key = ${partyKey(party)})`),
        not(isUndone),
        // The plus keeps SQLite from walking every record of the kind instead of this party's few.
        eq(sql`+${records.kind}`, party.kind),
      ),
    )
    .orderBy(desc(records.id))
    .limit(TRIPS_REMEMBERED);
  const taken = db
    .select({ itemId: lines.itemId, times: count().as('times'), latest: max(lines.recordId).as('latest') })
    .from(lines)
    .where(inArray(lines.recordId, trips))
    .groupBy(sql`+${lines.itemId}`)
    .as('taken');
  return db
    .select(stockItemColumns)
    .from(taken)
    .innerJoin(items, eq(items.id, taken.itemId))
    .innerJoin(units, eq(units.id, items.unitId))
    .where(eq(sql`+${items.archived}`, 0))
    .orderBy(desc(taken.times), desc(taken.latest), items.id)
    .limit(USUAL_ITEMS);
}
