import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Day } from '@/domain/day';
import type { Line } from '@/domain/records/record';

import {
  isSource,
  placed,
  RECORDS_PER_BATCH,
  recordsByParty,
  type Placed,
  type ReportParty,
} from './by-party';
import { source } from './item-ledger';
import type { Batches, Reader, ReportArgs } from './reading';
import { deliver, inBatches } from './stages';
import type { Db } from '../books/books';
import { jsonRows } from '../books/sets';
import { lines, records } from '../schema';

interface Loss extends Pick<Line, 'sku' | 'name' | 'unit' | 'quantity'> {
  /** The holder's place in the report. */
  place: number;
  /** Of the write-off, also where the row is its undoing, whose quantity is negative. */
  recordId: number;
  number: string;
  passNumber: string;
  day: Day;
  reason: string;
}

export interface HolderLosses extends ReportParty {
  losses: Loss[];
}

const pass = alias(records, 'pass');

function lossesOf(db: Db, some: Placed[]): Promise<Loss[]> {
  const { sku, name, unit, quantity } = lines;
  return db
    .select({
      place: sql<number>`placed.value ->> 1`,
      ...{ recordId: source.id, number: source.number, passNumber: pass.number },
      ...{ day: records.day, reason: records.remarks, sku, name, unit },
      quantity: sql<number>`iif(${records.id} = ${source.id}, ${quantity}, -${quantity})`,
    })
    .from(sql`${jsonRows(some)} AS placed`)
    .crossJoin(records)
    .crossJoin(source)
    .crossJoin(pass)
    .crossJoin(lines)
    .where(
      and(
        eq(records.id, sql`placed.value ->> 0`),
        isSource,
        eq(pass.id, source.parentId),
        eq(lines.recordId, source.id),
      ),
    )
    .orderBy(sql`placed.key`, lines.position);
}

/** Lent goods that were written off in the period, under whoever held them. */
export async function* lossesByHolder(books: Reader, args: ReportArgs): Batches<HolderLosses> {
  const holders = yield* recordsByParty(books, args, 'writeOff');
  const rows = holders.map(({ recordIds, net, ...party }): HolderLosses => ({ ...party, losses: [] }));
  yield* deliver(inBatches(books, placed(holders), lossesOf, RECORDS_PER_BATCH), (losses) => {
    for (const loss of losses) rows[loss.place]?.losses.push(loss);
    return [];
  });
  yield { rows, done: 1 };
}
