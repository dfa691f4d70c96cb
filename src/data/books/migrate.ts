import { APPLICATION_ID } from '@/domain/backup/backup-file';
import type { Sha256 } from '@/domain/records/seal';

import { transaction, type Connection } from './connection';

async function readNumber(connection: Connection, sql: string): Promise<number> {
  return Number((await connection.query(sql))[0]?.[0]);
}

export type DatabaseState = 'empty' | 'older' | 'current' | 'newer' | 'foreign';

/** Reads the header and the schema, and nothing that grows with the books. */
export async function databaseState(connection: Connection, newestFormat: number): Promise<DatabaseState> {
  const [[applicationId, format, objects] = []] = (await connection.query(`
    SELECT application_id, user_version, (SELECT count(*) FROM sqlite_schema)
    FROM pragma_application_id, pragma_user_version`)) as number[][];
  if (objects === 0) return 'empty';
  if (applicationId !== APPLICATION_ID || !format || format < 0) return 'foreign';
  if (format === newestFormat) return 'current';
  return format < newestFormat ? 'older' : 'newer';
}

export interface MigrationOptions {
  sha256: Sha256;
  now?: () => number;
  /** From 0 to 1. It is called only where there are older books to carry over. */
  onProgress?: (done: number) => void;
}

/** Takes a database from one format to the next. */
export type Migration = (connection: Connection, options: MigrationOptions) => Promise<void>;

/**
 * Brings a database up to date in one transaction, so one that is cut short leaves the books as they were.
 * Its `user_version` is the number of migrations applied. Links that were broken before stay so, for the audit to report.
 */
export async function migrate(
  connection: Connection,
  migrations: readonly Migration[],
  options: MigrationOptions,
): Promise<void> {
  const version = await readNumber(connection, 'PRAGMA user_version');
  if (version < migrations.length) {
    // With foreign keys on, rebuilding a table would cascade.
    await connection.exec('PRAGMA foreign_keys = OFF');
    await transaction(connection, async () => {
      for (const migration of migrations.slice(version)) await migration(connection, options);
      await connection.exec(
        `PRAGMA application_id = ${APPLICATION_ID}; PRAGMA user_version = ${migrations.length}`,
      );
    });
  }
  await connection.exec('PRAGMA foreign_keys = ON');
}

/** SQLite's own 2 MB is less than one index of a large store. This holds its records, and fills only with use. */
const PAGE_CACHE_KB = 96_000;

/** On iOS a plain sync stops at the drive's cache, where a power cut could lose a pass that is already printed. */
export function tuneConnection(connection: Connection): Promise<void> {
  return connection.exec(`PRAGMA cache_size = -${PAGE_CACHE_KB}; PRAGMA fullfsync = ON`);
}
