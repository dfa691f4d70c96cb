import { auditBooks, type AuditOptions } from '@/data/audit/audit';
import { hasSameSchema, hasSoundPages, hasSoundValues, isCorruption } from '@/data/backup/backup-check';
import { summariseBooks, type BooksSummary } from '@/data/backup/restore';
import { drizzleOver } from '@/data/books/books';
import type { Connection } from '@/data/books/connection';
import { migrate, tuneConnection } from '@/data/books/migrate';
import { MIGRATIONS } from '@/data/books/migration-list';
import type { Finding } from '@/domain/audit/finding';
import { checkBackupHeader, HEADER_BYTES } from '@/domain/backup/backup-file';
import { ok, refuse, type Result } from '@/domain/problem';
import { closeDatabase, closingAfter, openScratchDatabase } from '@/platform/books/database';
import type { DatabaseFile } from '@/platform/books/database-file';
import { logError } from '@/platform/errors/log';

import { refusalFor } from './failures';

/** A copy of some books, open, in the current format, and sound as a file. */
export interface Staged {
  connection: Connection;
  summary: BooksSummary;
  findings: Finding[];
}

export function closeQuietly(connection: Connection): Promise<void> {
  return closeDatabase(connection).catch(logError);
}

async function isAsMigrationsMakeIt(connection: Connection, format: number): Promise<boolean> {
  return closingAfter(await openScratchDatabase(), async (reference) => {
    await migrate(reference, MIGRATIONS.slice(0, format));
    return hasSameSchema(connection, reference);
  });
}

async function examine(
  file: DatabaseFile,
  connection: Connection,
  format: number,
  options: AuditOptions,
): Promise<Result<Staged>> {
  if (!(await isAsMigrationsMakeIt(connection, format))) return refuse({ code: 'backupAltered' });
  await tuneConnection(connection);
  if (!(await hasSoundPages(file.queryApart))) return refuse({ code: 'backupDamaged' });
  await migrate(connection, MIGRATIONS);
  if (!(await hasSoundValues(connection))) return refuse({ code: 'backupAltered' });

  const db = drizzleOver(connection);
  const summary = await summariseBooks(db);
  if (!summary) return refuse({ code: 'backupWithoutBusiness' });
  return ok({ connection, summary, findings: await auditBooks(db, options) });
}

/** Checks an untrusted file, cheapest test first. The caller closes the connection that it is given. */
export async function stage(file: DatabaseFile, options: AuditOptions = {}): Promise<Result<Staged>> {
  let connection: Connection | undefined;
  let staged: Result<Staged>;
  try {
    const format = checkBackupHeader(await file.readStart(HEADER_BYTES), file.size, MIGRATIONS.length);
    if (!format.ok) return format;
    connection = await file.open();
    staged = await examine(file, connection, format.value, options);
  } catch (error) {
    staged = isCorruption(error) ? refuse({ code: 'backupDamaged' }) : refusalFor(error);
  }
  if (!staged.ok && connection) await closeQuietly(connection);
  return staged;
}
