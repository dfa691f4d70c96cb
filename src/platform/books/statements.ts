import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { Connection } from '@/data/books/connection';

/** More than a day's work uses. Searches of many words, each with a text of its own, push out the oldest. */
export const KEPT_STATEMENTS = 100;

/**
 * Runs each statement to its end, and keeps it prepared for next time: preparing a write compiles its triggers too.
 * A finished statement holds no lock, so it is in no copy's way, and expo-sqlite finalizes it on closing.
 */
export function statementRunner(database: SQLiteDatabase): Connection['query'] {
  const idle = new Map<string, SQLiteStatement>();

  async function keep(sql: string, statement: SQLiteStatement): Promise<void> {
    if (idle.has(sql)) return statement.finalizeAsync();
    idle.set(sql, statement);
    const [oldest] = idle;
    if (!oldest || idle.size <= KEPT_STATEMENTS) return;
    idle.delete(oldest[0]);
    await oldest[1].finalizeAsync();
  }

  return async (sql, params = []) => {
    // Out of the map while it runs, since a statement has one cursor.
    const kept = idle.get(sql);
    idle.delete(sql);
    const statement = kept ?? (await database.prepareAsync(sql));
    let rows: unknown[][];
    try {
      rows = await (await statement.executeForRawResultAsync([...params])).getAllAsync();
    } catch (error) {
      // Finalizing a failed statement fails too, and would hide the cause.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
    await keep(sql, statement);
    return rows;
  };
}
