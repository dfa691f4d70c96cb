import { eq } from 'drizzle-orm';

import { ok, type Result } from '@/domain/problem';

import { preferences } from './schema';
import type { Db, Tx } from './store';

/** A remembered choice. Its subject declares it: `{ key: 'paper', fallback: 'A4' }`. */
export interface Preference<T> {
  key: string;
  fallback: T;
}

export async function getPreference<T>(db: Db, { key, fallback }: Preference<T>): Promise<T> {
  const row = await db.select().from(preferences).where(eq(preferences.key, key)).get();
  return row ? (JSON.parse(row.value) as T) : fallback;
}

export async function setPreference<T>(
  { db }: Pick<Tx, 'db'>,
  change: { preference: Preference<T>; value: T },
): Promise<Result<void>> {
  const value = JSON.stringify(change.value);
  await db
    .insert(preferences)
    .values({ key: change.preference.key, value })
    .onConflictDoUpdate({ target: preferences.key, set: { value } });
  return ok();
}
