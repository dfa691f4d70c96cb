import { desc, eq, isNotNull, max, ne } from 'drizzle-orm';

import type { Numbering } from '@/domain/backup/numbering';

import { readNumbering } from './numbering';
import type { Db } from '../books/books';
import { items, records } from '../schema';

export interface BooksSummary extends Numbering {
  lastEntryAt: number | null;
  items: number;
  passes: number;
  /** Those with a number. */
  otherRecords: number;
  lastPass: string | null;
}

/** Null before a business is set up. */
export async function summariseBooks(db: Db): Promise<BooksSummary | null> {
  const numbering = await readNumbering(db);
  if (!numbering) return null;
  const isPass = eq(records.kind, 'pass');
  const lastPass = await db
    .select({ number: records.number })
    .from(records)
    .where(isPass)
    .orderBy(desc(records.id))
    .limit(1)
    .get();
  const passes = await db.$count(records, isPass);
  const lastEntry = await db
    .select({ at: max(records.enteredAt) })
    .from(records)
    .where(ne(records.kind, 'olderBooks'))
    .get();
  return {
    ...numbering,
    lastEntryAt: lastEntry?.at ?? null,
    items: await db.$count(items, eq(items.deleted, false)),
    passes,
    otherRecords: (await db.$count(records, isNotNull(records.seriesId))) - passes,
    lastPass: lastPass?.number ?? null,
  };
}
