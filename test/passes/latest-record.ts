import type { Db } from '@/data/books/books';
import { listHistory } from '@/data/records/history';
import { getRecord } from '@/data/records/records';

/** The record at the top of History. */
export async function latestRecord(db: Db) {
  const { rows } = await listHistory(db, { size: 1 });
  return getRecord(db, rows[0]!.id);
}
