import { and, count, desc, eq, inArray, max, sql } from 'drizzle-orm';

import type { DraftKind, Party } from '@/domain/draft';
import type { StockItem } from '@/domain/stock';
import { searchWords } from '@/domain/text';

import { partyKey } from './documents';
import { stockItemColumns } from './ledger';
import { documents, items, lines, parties, units } from './schema';
import { containsWords } from './sets';
import type { Db } from './store';

const SUGGESTED_PARTIES = 8;
const USUAL_ITEMS = 8;
const TRIPS_REMEMBERED = 20;

/** The receivers or suppliers whose name or company has every typed word, latest first, as on their last trip. */
export function listParties(db: Db, { kind, search }: { kind: DraftKind; search: string }): Promise<Party[]> {
  const { partyName, partyCompany, partyPhone, vehicleNo, driverName, destination } = documents;
  return db
    .select({ partyName, partyCompany, partyPhone, vehicleNo, driverName, destination })
    .from(parties)
    .innerJoin(documents, eq(documents.id, parties.documentId))
    .where(and(eq(parties.kind, kind), ...containsWords(parties.key, searchWords(search))))
    .orderBy(desc(parties.documentId))
    .limit(SUGGESTED_PARTIES);
}

export type PartyOf = { kind: DraftKind } & Pick<Party, 'partyName' | 'partyCompany'>;

/** What was most often on this party's latest trips. */
export function listUsualItems(db: Db, party: PartyOf): Promise<StockItem[]> {
  const trips = db
    .select({ id: documents.id })
    .from(documents)
    .where(
      and(
        eq(documents.partyKey, partyKey(party)),
        eq(documents.status, 'issued'),
        // The plus keeps SQLite from walking every document of the kind instead of this party's few.
        eq(sql`+${documents.kind}`, party.kind),
      ),
    )
    .orderBy(desc(documents.id))
    .limit(TRIPS_REMEMBERED);
  const taken = db
    .select({ itemId: lines.itemId, times: count().as('times'), latest: max(lines.documentId).as('latest') })
    .from(lines)
    .where(inArray(lines.documentId, trips))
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
