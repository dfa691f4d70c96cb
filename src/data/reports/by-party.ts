import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import { MAX_LINES } from '@/domain/limits';
import type { RecordKind } from '@/domain/records/kinds';

import { source } from './item-ledger';
import { inPeriodPages, inStore, type Batch, type Reader, type ReportArgs } from './reading';
import { SLICE_ROWS } from './sizes';
import { entry, gather, inKeyOrder } from './stages';
import type { Db } from '../books/books';
import { isPartyNow } from '../parties/party-names';
import { parties, records } from '../schema';

/** Even if every one is full, this many records have no more lines than one query may add up. */
export const RECORDS_PER_BATCH = Math.ceil(SLICE_ROWS / MAX_LINES);

export interface ReportParty {
  partyId: number;
  partyName: string;
  partyCompany: string;
}

export interface PartyRecords extends ReportParty {
  /** The records and the undoings, in order of entry. */
  recordIds: number[];
  /** The number of records, less the number of undoings. */
  net: number;
}

const undoes = eq(records.kind, 'undo');

/** Joins a record to itself, and an undoing to the record that it undoes. */
export const isSource = eq(source.id, sql`iif(${undoes}, ${records.parentId}, ${records.id})`);

type PartyOnPage = Omit<PartyRecords, 'recordIds'> & { key: string; ids: string };

function partiesIn(db: Db, wanted: SQL | undefined, kind: RecordKind): Promise<PartyOnPage[]> {
  return db
    .select({
      key: parties.key,
      partyId: parties.id,
      partyName: parties.name,
      partyCompany: parties.company,
      ids: sql<string>`json_group_array(${records.id})`,
      net: sql<number>`sum(iif(${undoes}, -1, 1))`,
    })
    .from(records)
    .crossJoin(source)
    .crossJoin(parties)
    .where(
      and(
        wanted,
        inArray(records.kind, [kind, 'undo']),
        isSource,
        eq(source.kind, kind),
        isPartyNow(source.partyId),
      ),
    )
    .groupBy(parties.id);
}

/**
 * A report's first stage. For each party, in order of name, it finds the period's records of one kind, and the
 * period's undoings of such records, whenever those were entered.
 */
export async function* recordsByParty(
  books: Reader,
  { storeId, ...args }: ReportArgs,
  kind: RecordKind,
): AsyncGenerator<Batch<never>, PartyRecords[]> {
  const byKey = new Map<string, PartyRecords>();
  yield* gather(
    inPeriodPages(books, records, args, (db, wanted) =>
      partiesIn(db, and(wanted, inStore(source, storeId)), kind),
    ),
    ({ key, ids, net, ...party }) => {
      const found = entry(byKey, key, { ...party, recordIds: [], net: 0 });
      found.recordIds = found.recordIds.concat((JSON.parse(ids) as number[]).sort((a, b) => a - b));
      found.net += net;
    },
  );
  return inKeyOrder(byKey);
}

/** A record, with its party's place in the report. */
export type Placed = [recordId: number, party: number];

export function placed(all: readonly PartyRecords[]): Placed[] {
  return all.flatMap(({ recordIds }, party) => recordIds.map((id): Placed => [id, party]));
}
