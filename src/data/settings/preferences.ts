import { sql } from 'drizzle-orm';

import { ok, type Result } from '@/domain/problem';

import type { Db, Tx } from '../books/books';
import { prepared } from '../books/prepared';
import { preferences } from '../schema';

/** A remembered choice. Its subject declares it: `{ key: 'paper', fallback: 'A4' }`. */
export interface Preference<T> {
  key: string;
  fallback: T;
}

const byKeys = prepared((db) =>
  db
    .select()
    .from(preferences)
    .where(sql`${preferences.key} IN (SELECT value FROM json_each(${sql.placeholder('keys')}))`),
);

/** Several preferences in one statement, in the order asked for. */
export async function getPreferences<Values extends unknown[]>(
  db: Db,
  ...wanted: { [At in keyof Values]: Preference<Values[At]> }
): Promise<Values> {
  const rows = await byKeys(db).all({ keys: JSON.stringify(wanted.map(({ key }) => key)) });
  return wanted.map(({ key, fallback }): unknown => {
    const row = rows.find((each) => each.key === key);
    return row ? JSON.parse(row.value) : fallback;
  }) as Values;
}

export async function getPreference<T>(db: Db, preference: Preference<T>): Promise<T> {
  const [value] = await getPreferences<[T]>(db, preference);
  return value;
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
