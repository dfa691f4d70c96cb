import { and, count, desc, eq, inArray, max, sql } from 'drizzle-orm';

import type { StockItem } from '@/domain/items/stock';
import type { DraftKind, Party } from '@/domain/records/draft';
import { searchWords } from '@/domain/text';

import type { Db } from '../books/books';
import { containsWords } from '../books/sets';
import { stockItemColumns } from '../records/ledger';
import { partyKey } from '../records/records';
import { records, items, lines, parties, units } from '../schema';

const SUGGESTED_PARTIES = 8;
const USUAL_ITEMS = 8;
const TRIPS_REMEMBERED = 20;

/** The receivers or suppliers whose name or company has every typed word, latest first, as on their last trip. */
export function listParties(db: Db, { kind, search }: { kind: DraftKind; search: string }): Promise<Party[]> {
  const { partyName, partyCompany, partyPhone, vehicleNo, driverName, destination } = records;
  return db
    .select({ partyName, partyCompany, partyPhone, vehicleNo, driverName, destination })
    .from(parties)
    .innerJoin(records, eq(records.id, parties.recordId))
    .where(and(eq(parties.kind, kind), ...containsWords(parties.key, searchWords(search))))
    .orderBy(desc(parties.recordId))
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
        eq(records.partyKey, partyKey(party)),
        eq(records.status, 'issued'),
        // The plus keeps SQLite from walking every document of the kind instead of this party's few.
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
