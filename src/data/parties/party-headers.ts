import { and, desc, eq, inArray, not, sql } from 'drizzle-orm';

import { keyOfParty, nameOn, type NamedParty } from '@/domain/parties/party';
import { stillBrought, type Brought, type PartyHeader } from '@/domain/parties/suggestion';
import type { DraftKind } from '@/domain/records/draft';
import type { BookRecord } from '@/domain/records/record';
import { withoutSeparators } from '@/domain/records/search-key';
import { searchKey } from '@/domain/text';

import { findParty, latestOfParty } from './party-names';
import type { Db } from '../books/books';
import { isUndone } from '../records/status';
import { records } from '../schema';

/** An old record's header with its party as the list has it now, for another trip. */
export async function withSavedParty<T extends PartyHeader>(db: Db, header: T): Promise<T> {
  const party = await findParty(db, nameOn(header));
  if (!party) return header;
  return {
    ...header,
    partyName: party.name,
    partyCompany: party.company,
    partyPhone: party.phone,
    partyAddress: party.address,
    partyTaxId: party.taxId,
    placeOfSupply: party.taxId === header.partyTaxId ? header.placeOfSupply : '',
  };
}

/**
 * Which values of a header that is already filled in, such as a draft's or a repeated pass's, came with its party:
 * the saved details, and what was on a recent trip. A store's own vehicles go to many parties, so only the last
 * trip's counts as this party's.
 */
export async function findBrought(
  db: Db,
  { kind, header }: { kind: DraftKind; header: PartyHeader },
): Promise<Brought | null> {
  const party = await findParty(db, nameOn(header));
  if (!party) return null;
  const { partyName, partyCompany } = header;
  const { partyPhone, partyAddress, partyTaxId, placeOfSupply, vehicleNo, driverName, destination } = records;
  const trips = await db
    .select({ partyPhone, partyAddress, partyTaxId, placeOfSupply, vehicleNo, driverName, destination })
    .from(records)
    .where(inArray(records.id, await latestOfParty(db, party.id, { kinds: [kind] })))
    .orderBy(desc(records.id));
  const known = [
    { partyCompany, partyPhone: party.phone, partyAddress: party.address, partyTaxId: party.taxId },
    ...trips.map((trip) => ({ ...trip, vehicleNo: trips[0]?.vehicleNo })),
  ];
  return Object.assign({ partyName }, ...known.map((each) => stillBrought(header, { partyName, ...each })));
}

export type SameDocument = Pick<BookRecord, 'id' | 'number' | 'day' | 'reference'>;

/**
 * The latest standing inward note that has this document number from this supplier, whatever its case and hyphens.
 * A name without a company stands for everyone of that name, since it may have been typed and not chosen.
 */
export async function findSameDocument(
  db: Db,
  typed: NamedParty & { reference: string },
): Promise<SameDocument | null> {
  const folded = (text: string): string => withoutSeparators(searchKey(text));
  const wanted = folded(typed.reference);
  if (wanted === '') return null;
  const key = keyOfParty(nameOn(typed));
  const isNamed = typed.partyCompany.trim() === '' ? sql`instr(key, ${key}) = 1` : sql`key = ${key}`;
  const { id, number, day, reference } = records;
  const notes = await db
    .select({ id, number, day, reference })
    .from(records)
    .where(
      and(
        sql`${records.partyId} IN (SELECT id FROM parties WHERE coalesce(merged_into_id, id) IN (
          SELECT coalesce(merged_into_id, id) FROM parties WHERE ${isNamed}))`,
        eq(sql`+${records.kind}`, 'inward'),
        sql`instr(${records.searchKey} || char(9), ${`\t${wanted}\t`}) > 0`,
        not(isUndone),
      ),
    )
    .orderBy(desc(id));
  return notes.find((note) => folded(note.reference) === wanted) ?? null;
}
