import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Connection, SqlValue } from '@/data/connection';

export const DATABASE_NAME = 'gate-pass.db';

async function query(
  database: SQLiteDatabase,
  sql: string,
  params: readonly SqlValue[],
): Promise<unknown[][]> {
  const statement = await database.prepareAsync(sql);
  let rows: unknown[][];
  try {
    rows = await (await statement.executeForRawResultAsync([...params])).getAllAsync();
  } catch (error) {
    // Finalizing a failed statement fails too, and would hide the cause.
    await statement.finalizeAsync().catch(() => undefined);
    throw error;
  }
  await statement.finalizeAsync();
  return rows;
}

export function connectTo(database: SQLiteDatabase): Connection {
  return {
    query: (sql, params = []) => query(database, sql, params),
    exec: (sql) => database.execAsync(sql),
  };
}

export async function openLiveDatabase(): Promise<Connection> {
  return connectTo(await openDatabaseAsync(DATABASE_NAME));
}
