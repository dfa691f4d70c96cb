import { desc, eq } from 'drizzle-orm';

import type { Numbering } from '@/domain/backup/numbering';

import { readNumbering } from './numbering';
import type { Db } from '../books/books';
import { lastEntryTime } from '../records/clock';
import { items, records } from '../schema';

export interface BooksSummary extends Numbering {
  lastEntryAt: number | null;
  items: number;
  passes: number;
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
  return {
    ...numbering,
    lastEntryAt: await lastEntryTime(db),
    items: await db.$count(items),
    passes,
    otherRecords: (await db.$count(records)) - passes,
    lastPass: lastPass?.number ?? null,
  };
}
