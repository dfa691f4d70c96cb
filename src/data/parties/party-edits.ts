import { eq, inArray, sql, type SQL } from 'drizzle-orm';

import { checkParty, keyOfParty, type PartyValues } from '@/domain/parties/party';
import { allOf, ok, refuse, type Refusal, type Result } from '@/domain/problem';
import type { DraftKind } from '@/domain/records/draft';

import { findParty, getParty, idsOfParty, type SavedParty } from './party-names';
import type { Db, Tx } from '../books/books';
import { insertRow, jsonRows } from '../books/sets';
import { parties } from '../schema';

function nameTakenBy({ name }: SavedParty): Refusal {
  return refuse({ code: 'duplicateParty', field: 'name', name });
}

export async function addParty({ db }: Tx, values: PartyValues): Promise<Result<number>> {
  const checked = checkParty(values);
  if (!checked.ok) return checked;
  const party = checked.value;
  const same = await findParty(db, party);
  return same ? nameTakenBy(same) : ok(await insertRow(db, parties, { ...party, key: keyOfParty(party) }));
}

/** Works out a party's latest trips again, after it has gained or lost a name's records. */
async function findLastTrips(db: Db, id: number): Promise<void> {
  const latest = (kind: DraftKind): SQL => sql`(
    SELECT max((SELECT id FROM records WHERE party_id = own.id AND +kind = ${kind} ORDER BY id DESC LIMIT 1))
    FROM parties AS own WHERE own.id IN ${idsOfParty(id)})`;
  await db
    .update(parties)
    .set({ lastPassId: latest('pass'), lastInwardId: latest('inward') })
    .where(eq(parties.id, id));
}

async function pointAt(db: Db, id: number, intoId: number): Promise<void> {
  await db
    .update(parties)
    .set({ mergedIntoId: intoId })
    .where(inArray(parties.id, idsOfParty(id)));
  await findLastTrips(db, intoId);
}

/** Gives the party's id, which is a new one where a party with records has changed its name. */
export async function updateParty(
  { db }: Tx,
  { id, values }: { id: number; values: PartyValues },
): Promise<Result<number>> {
  const party = await getParty(db, id);
  if (!party) return refuse({ code: 'partyMissing' });
  const checked = checkParty(values);
  if (!checked.ok) return checked;
  const same = await findParty(db, checked.value);
  if (same && same.id !== party.id) return nameTakenBy(same);

  const row = { ...checked.value, key: keyOfParty(checked.value), hidden: party.hidden, mergedIntoId: null };
  const hasRecords = party.lastPassId !== null || party.lastInwardId !== null;
  if (row.key === party.key || (!same && !hasRecords)) {
    await db.update(parties).set(row).where(eq(parties.id, party.id));
    return ok(party.id);
  }
  // The old name stays known, or reissuing an old pass would bring it back as a second party.
  const renamed = await db
    .insert(parties)
    .values(row)
    .onConflictDoUpdate({ target: parties.key, set: row })
    .returning({ id: parties.id })
    .get();
  await pointAt(db, party.id, renamed.id);
  return ok(renamed.id);
}

/** The party that stays keeps its own details, and takes the other's where it has none. */
export async function mergeParties(
  { db }: Tx,
  { id, intoId }: { id: number; intoId: number },
): Promise<Result<void>> {
  const [going, staying] = [await getParty(db, id), await getParty(db, intoId)];
  if (!going || !staying) return refuse({ code: 'partyMissing' });
  if (going.id === staying.id) return refuse({ code: 'samePartyTwice' });
  await db
    .update(parties)
    .set({
      phone: staying.phone || going.phone,
      address: staying.address || going.address,
      taxId: staying.taxId || going.taxId,
      hidden: staying.hidden && going.hidden,
    })
    .where(eq(parties.id, staying.id));
  await pointAt(db, going.id, staying.id);
  return ok();
}

/** Undoes a merge: the name is a party again, with the records that it had before. */
export async function separateParty({ db }: Tx, id: number): Promise<Result<void>> {
  const merged = await getParty(db, id);
  if (!merged) return refuse({ code: 'partyMissing' });
  await db.update(parties).set({ mergedIntoId: null, hidden: false }).where(eq(parties.id, id));
  await findLastTrips(db, id);
  await findLastTrips(db, merged.id);
  return ok();
}

export async function setPartyHidden(
  { db }: Tx,
  { id, hidden }: { id: number; hidden: boolean },
): Promise<Result<void>> {
  const party = await getParty(db, id);
  if (!party) return refuse({ code: 'partyMissing' });
  await db.update(parties).set({ hidden }).where(eq(parties.id, party.id));
  return ok();
}

/**
 * Saves the rows of a file: adds the names that are new, and gives every party the details beside its name. A blank
 * detail leaves the saved one as it is, and where two rows are of one party, the later wins.
 */
export async function saveParties({ db }: Tx, rows: readonly PartyValues[]): Promise<Result<void>> {
  const checked = allOf(rows.map(checkParty));
  if (!checked.ok) return checked;
  const keyed = checked.value.map((party) => ({ ...party, key: keyOfParty(party) }));
  await db.run(sql`
    INSERT OR IGNORE INTO parties (key, name, company) SELECT value ->> 0, value ->> 1, value ->> 2
    FROM ${jsonRows(keyed.map(({ key, name, company }) => [key, name, company]))}`);
  for (const detail of ['phone', 'address', 'taxId'] as const) {
    const given = keyed.filter((party) => party[detail] !== '').map((party) => [party.key, party[detail]]);
    // Beside max(), SQLite takes a group's other columns from the row that holds the maximum.
    await db.run(sql`
      UPDATE parties SET ${sql.identifier(parties[detail].name)} = latest.detail FROM (
        SELECT coalesce(named.merged_into_id, named.id) AS party_id, given.value ->> 1 AS detail, max(given.key)
        FROM ${jsonRows(given)} AS given CROSS JOIN parties AS named ON named.key = given.value ->> 0
        GROUP BY party_id) AS latest
      WHERE parties.id = latest.party_id`);
  }
  return ok();
}
