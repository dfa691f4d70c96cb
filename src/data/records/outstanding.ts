import { eq } from 'drizzle-orm';

import { lotParts } from '@/domain/records/posting';
import type { Line } from '@/domain/records/record';

import type { Db } from '../books/books';
import { insertRows } from '../books/sets';
import { outstanding } from '../schema';

// The only writer of `outstanding`, which always equals a standing loan's lines less the lines that settle them.

type OutRow = typeof outstanding.$inferSelect;

function rowsOf(recordId: number, position: number, line: Line): OutRow[] {
  return lotParts(line).map((part) => ({ ...part, recordId, position, itemId: line.itemId }));
}

export function outRows(db: Db, passId: number): Promise<OutRow[]> {
  return db.select().from(outstanding).where(eq(outstanding.recordId, passId));
}

export function openLoan(db: Db, passId: number, lines: readonly Line[]): Promise<void> {
  return insertRows(
    db,
    outstanding,
    lines.flatMap((line, index) => rowsOf(passId, index + 1, line)),
  );
}

export async function closeLoan(db: Db, passId: number): Promise<void> {
  await db.delete(outstanding).where(eq(outstanding.recordId, passId));
}

async function change(db: Db, passId: number, lines: readonly Line[], sign: 1 | -1): Promise<void> {
  const keyOf = ({ position, lotId }: OutRow): string => `${position} ${lotId}`;
  const out = new Map((await outRows(db, passId)).map((row) => [keyOf(row), row]));
  for (const row of lines.flatMap((line) => (line.settles ? rowsOf(passId, line.settles, line) : []))) {
    out.set(keyOf(row), { ...row, quantity: (out.get(keyOf(row))?.quantity ?? 0) + sign * row.quantity });
  }
  await closeLoan(db, passId);
  await insertRows(
    db,
    outstanding,
    [...out.values()].filter(({ quantity }) => quantity !== 0),
  );
}

export function settleLines(db: Db, passId: number, lines: readonly Line[]): Promise<void> {
  return change(db, passId, lines, -1);
}

export function unsettleLines(db: Db, passId: number, lines: readonly Line[]): Promise<void> {
  return change(db, passId, lines, 1);
}
