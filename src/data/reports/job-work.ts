import { and, eq, gte, or, sql, type SQL } from 'drizzle-orm';

import type { Period } from '@/domain/day';
import type { Quantity } from '@/domain/quantity';
import { kindsWith } from '@/domain/records/kinds';

import { isSource, type ReportParty } from './by-party';
import { source } from './item-ledger';
import { ALL_DAYS, idSpan, inPages, type Batches, type Reader, type ReportArgs } from './reading';
import { entry, gather, inKeyOrder } from './stages';
import type { Db } from '../books/books';
import { isPartyNow } from '../parties/party-names';
import { goodsKey, namedGoods, type NamedGoods } from '../parties/line-goods';
import { settledOfLine } from '../records/loans';
import { kindList } from '../records/status';
import { lines, outstanding, parties, records } from '../schema';

type Figure = 'opening' | 'sent' | 'returned' | 'usedUp' | 'lost' | 'closing';

export type MadeGoods = NamedGoods & { quantity: Quantity };

/** One item with one party. Opening and sent, less returned, used up and lost, come to closing. */
export interface WorkedGoods extends NamedGoods, Record<Figure, Quantity> {
  /** What the used-up part came back as. */
  made: MadeGoods[];
}

export interface PartyWork extends ReportParty {
  goods: WorkedGoods[];
}

interface Sum {
  partyKey: string;
  party: ReportParty;
  /** Of the goods that were lent, also where `goods` were made from them. */
  lentKey: string;
  goods: NamedGoods;
  quantity: Quantity;
}

interface Change extends Sum {
  figure: Exclude<Figure, 'opening' | 'closing'> | 'made';
  afterPeriod: boolean;
}

const named = {
  partyKey: parties.key,
  party: { partyId: parties.id, partyName: parties.name, partyCompany: parties.company },
  goods: namedGoods,
};

function outNow(db: Db): Promise<Sum[]> {
  return db
    .select({ ...named, lentKey: goodsKey(), quantity: sql<Quantity>`sum(outstanding.quantity)` })
    .from(outstanding)
    .crossJoin(records)
    .crossJoin(parties)
    .crossJoin(lines)
    .where(
      and(
        eq(records.id, outstanding.recordId),
        isPartyNow(records.partyId),
        eq(lines.recordId, records.id),
        eq(lines.position, outstanding.position),
      ),
    )
    .groupBy(parties.id, goodsKey());
}

function changesSince(db: Db, onPage: SQL, { from, to }: Period): Promise<Change[]> {
  const figure = sql<Change['figure']>`CASE WHEN ${source.kind} = 'pass' THEN 'sent'
    WHEN ${source.kind} = 'writeOff' THEN 'lost' WHEN made_from THEN 'made' WHEN used_up THEN 'usedUp'
    ELSE 'returned' END`;
  const lentKey = sql<string>`coalesce((SELECT ${goodsKey('lent')} FROM lines AS lent
    WHERE lent.record_id = ${source.parentId} AND lent.position = lines.made_from), ${goodsKey()})`;
  const afterPeriod = sql`${records.day} > ${to}`.mapWith(Boolean);
  // An undoing counts as minus its record's lines. Cancelling a loan takes back only the part that had not been
  // settled.
  const quantity = sql<Quantity>`sum(iif(${records.kind} = 'undo', ${settledOfLine} - lines.quantity, lines.quantity))`;
  return db
    .select({ ...named, lentKey, figure, afterPeriod, quantity })
    .from(records)
    .crossJoin(source)
    .crossJoin(parties)
    .crossJoin(lines)
    .where(
      and(
        onPage,
        gte(sql`+${records.day}`, from),
        isSource,
        or(
          sql`${source.kind} IN ${kindList(kindsWith('settles'))}`,
          sql`${source.kind} = 'pass' AND ${source.dueOn} IS NOT NULL`,
        ),
        isPartyNow(source.partyId),
        eq(lines.recordId, source.id),
      ),
    )
    .groupBy(parties.id, lentKey, goodsKey(), figure, afterPeriod);
}

const NO_FIGURES = { opening: 0, sent: 0, returned: 0, usedUp: 0, lost: 0, closing: 0 };

function apply(row: WorkedGoods, { figure, afterPeriod, goods, quantity }: Change): void {
  if (figure !== 'made') {
    const moreOut = figure === 'sent' ? quantity : -quantity;
    row.opening -= moreOut;
    if (afterPeriod) row.closing -= moreOut;
    else row[figure] += quantity;
  } else if (!afterPeriod) {
    const made = row.made.find(
      ({ name, sku, unit }) => name === goods.name && sku === goods.sku && unit === goods.unit,
    );
    if (made) made.quantity += quantity;
    else row.made.push({ ...goods, quantity });
  }
}

const byName = (one: NamedGoods, other: NamedGoods): number => (one.name < other.name ? -1 : 1);

function finish(rows: Iterable<WorkedGoods>): WorkedGoods[] {
  return [...rows]
    .map((row) => ({ ...row, made: row.made.filter(({ quantity }) => quantity !== 0).sort(byName) }))
    .filter((row) => row.made.length > 0 || Object.keys(NO_FIGURES).some((name) => row[name as Figure] !== 0))
    .sort(byName);
}

/**
 * What each party was sent on returnable passes in the period, what came of it, and what it had at the end. It starts
 * from what is out now and works back, so the books before the period are not read.
 */
export async function* jobWorkByParty(books: Reader, args: ReportArgs): Batches<PartyWork> {
  const period = args.period ?? ALL_DAYS;
  const byParty = new Map<string, { party: ReportParty; rows: Map<string, WorkedGoods> }>();
  const rowOf = ({ partyKey, party, lentKey, goods }: Sum): WorkedGoods =>
    entry(entry(byParty, partyKey, { party, rows: new Map() }).rows, lentKey, {
      ...goods,
      ...NO_FIGURES,
      made: [],
    });

  const { out, span } = await books.read(async (db) => ({
    out: await outNow(db),
    span: await idSpan(db, records, { ...ALL_DAYS, from: period.from }),
  }));
  for (const sum of out) Object.assign(rowOf(sum), { opening: sum.quantity, closing: sum.quantity });
  yield* gather(
    inPages(books, records, span, (db, onPage) => changesSince(db, onPage, period)),
    // What was made may be read before the goods that it was made from, which then give the row its name.
    (change) => apply(Object.assign(rowOf(change), change.figure !== 'made' && change.goods), change),
  );
  const all = inKeyOrder(byParty).map(({ party, rows }) => ({ ...party, goods: finish(rows.values()) }));
  yield { rows: all.filter(({ goods }) => goods.length > 0), done: 1 };
}
