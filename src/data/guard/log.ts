import { millisecondsInWeek } from 'date-fns/constants';
import { desc, getTableColumns, gt, gte, lt, or } from 'drizzle-orm';

import type { LogEntry } from '@/domain/gate/gate-entry';

import type { Db } from '../books/books';
import { PAGE_SIZE, pageOf, type Page, type PageArgs } from '../books/page';
import { guardLog } from '../schema';
import { getPreference, type Preference } from '../settings/preferences';

/** The id of the last entry that has been put in a file. */
export const LOG_SHARED_TO: Preference<number> = { key: 'guardLogSharedTo', fallback: 0 };

/** The phone cannot know that a file arrived, so each file repeats this much of what was in earlier ones. */
const REPEATED_MS = millisecondsInWeek;

export type LogRow = LogEntry & { id: number };

const { trip, reissues, ...rowColumns } = getTableColumns(guardLog);

/** The latest first. */
export async function listLog(
  db: Db,
  { after, size = PAGE_SIZE }: PageArgs<number>,
): Promise<Page<LogRow, number>> {
  const rows = await db
    .select(rowColumns)
    .from(guardLog)
    .where(after === undefined ? undefined : lt(guardLog.id, after))
    .orderBy(desc(guardLog.id))
    .limit(size);
  return pageOf(rows, size, (row) => row.id);
}

/** The last week and whatever has never been shared, or else the whole log. Past `most`, the oldest are left out. */
export async function logToShare(
  db: Db,
  { now, whole, most }: { now: number; whole: boolean; most: number },
): Promise<{ entries: LogEntry[]; lastId: number }> {
  const sharedTo = whole ? 0 : await getPreference(db, LOG_SHARED_TO);
  const rows = await db
    .select(rowColumns)
    .from(guardLog)
    .where(or(gt(guardLog.id, sharedTo), gte(guardLog.at, now - REPEATED_MS)))
    .orderBy(desc(guardLog.id))
    .limit(most);
  return { entries: rows.map(({ id, ...entry }) => entry).reverse(), lastId: rows[0]?.id ?? 0 };
}
