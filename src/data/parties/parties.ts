import { and, count, desc, eq, inArray, isNotNull, isNull, max, not, or, sql } from 'drizzle-orm';

import type { StockItem } from '@/domain/items/stock';
import { keyOfParty, nameOn, type NamedParty } from '@/domain/parties/party';
import type { Suggestion } from '@/domain/parties/suggestion';
import type { DraftKind } from '@/domain/records/draft';
import type { Header } from '@/domain/records/record';
import { searchWords } from '@/domain/text';

import { findParty, latestOfParty, matchesWords } from './party-names';
import type { Db } from '../books/books';
import { insertRow } from '../books/sets';
import { stockItemColumns } from '../records/ledger';
import { isUndone } from '../records/status';
import { records, items, lines, parties, units } from '../schema';

const SUGGESTED_PARTIES = 8;
const USUAL_ITEMS = 8;

const LAST_TRIP = { pass: parties.lastPassId, inward: parties.lastInwardId };

export function partyKey(party: NamedParty): string {
  return keyOfParty(nameOn(party));
}

/**
 * The party that a new record names, who is added if new. The record fills in the details that the party lacks, and
 * its phone replaces the saved one. An address or tax ID may be for this load only, so it replaces the saved one only
 * where a reissue corrects that very value.
 */
export async function partyIdFor(
  db: Db,
  header: NamedParty & Pick<Header, 'partyPhone' | 'partyAddress' | 'partyTaxId'>,
  replacesId?: number,
): Promise<number> {
  const typed = { phone: header.partyPhone, address: header.partyAddress, taxId: header.partyTaxId };
  const saved = await findParty(db, nameOn(header));
  if (!saved) return insertRow(db, parties, { key: partyKey(header), ...nameOn(header), ...typed });

  const [mistaken] =
    replacesId === undefined
      ? []
      : await db
          .select({ phone: records.partyPhone, address: records.partyAddress, taxId: records.partyTaxId })
          .from(records)
          .where(eq(records.id, replacesId));
  const learnt = (['phone', 'address', 'taxId'] as const).filter((detail) => {
    const replaces = mistaken ? mistaken[detail] === saved[detail] : detail === 'phone';
    return typed[detail] !== '' && typed[detail] !== saved[detail] && (saved[detail] === '' || replaces);
  });
  if (learnt.length > 0) {
    await db
      .update(parties)
      .set(Object.fromEntries(learnt.map((detail) => [detail, typed[detail]])))
      .where(eq(parties.id, saved.id));
  }
  return saved.id;
}

/**
 * The parties to suggest on a pass or an inward note, with the latest of that kind first. Before anything is typed, a
 * supplier is not offered as a receiver, nor the other way round.
 */
export function listParties(
  db: Db,
  { kind, search }: { kind: DraftKind; search: string },
): Promise<Suggestion[]> {
  const words = searchWords(search);
  const isNew = and(isNull(parties.lastPassId), isNull(parties.lastInwardId));
  // A party that was just added is probably wanted next, so it is favoured. That is not so when many are new, as after
  // an import.
  const isOneOfFewNew = sql`(${isNew} AND NOT EXISTS (
    SELECT 1 FROM parties WHERE ${isNew} LIMIT 1 OFFSET ${SUGGESTED_PARTIES}))`;
  // A party whose whole name was typed is favoured. Otherwise Ram could never be reached past Ramesh, Raman and the
  // rest.
  const wholeName = sql`instr(${parties.key}, ${keyOfParty({ name: search, company: '' })}) = 1`;
  return db
    .select({
      partyName: parties.name,
      partyCompany: parties.company,
      partyPhone: parties.phone,
      partyAddress: parties.address,
      partyTaxId: parties.taxId,
      vehicleNo: sql<string>`coalesce(${records.vehicleNo}, '')`,
      driverName: sql<string>`coalesce(${records.driverName}, '')`,
      destination: sql<string>`coalesce(${records.destination}, '')`,
    })
    .from(parties)
    .leftJoin(records, eq(records.id, LAST_TRIP[kind]))
    .where(
      and(
        matchesWords(parties.key, words),
        isNull(parties.mergedIntoId),
        not(parties.hidden),
        words.length === 0 ? or(isNotNull(LAST_TRIP[kind]), isOneOfFewNew) : undefined,
      ),
    )
    .orderBy(...(words.length > 0 ? [desc(wholeName)] : []), desc(LAST_TRIP[kind]), parties.key)
    .limit(SUGGESTED_PARTIES);
}

export type PartyOf = { kind: DraftKind } & NamedParty;

/** What was most often on this party's latest trips. */
export async function listUsualItems(db: Db, { kind, ...named }: PartyOf): Promise<StockItem[]> {
  const party = await findParty(db, nameOn(named));
  if (!party) return [];
  const trips = await latestOfParty(db, party.id, { kinds: [kind], where: not(isUndone) });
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
