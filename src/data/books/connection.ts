export type SqlValue = string | number | null;

/** One open SQLite database. Each call runs to its end and leaves no cursor open. */
export interface Connection {
  /** Runs one statement and gives its rows as arrays. */
  query(sql: string, params?: readonly SqlValue[]): Promise<unknown[][]>;
  /** Runs statements that take no parameters and give no rows. */
  exec(sql: string): Promise<void>;
}

/** Commits what `job` did if `keep` accepts its result, and otherwise, or on any failure, rolls it back. */
export async function transaction<T>(
  connection: Connection,
  job: () => Promise<T>,
  keep: (result: T) => boolean = () => true,
): Promise<T> {
  try {
    await connection.exec('BEGIN IMMEDIATE');
    const result = await job();
    await connection.exec(keep(result) ? 'COMMIT' : 'ROLLBACK');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back already, and a second error would hide the first.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** No platform gives a code for it, so SQLite's own words are all there is to go by. */
export function isStorageFull(error: unknown): boolean {
  return error instanceof Error && /database or disk is full|SQLITE_FULL|quota/i.test(error.message);
}
