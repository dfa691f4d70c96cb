import { auditBooks } from '@/data/audit/audit';
import { findClosing } from '@/data/audit/older-books';
import type { AuditOptions } from '@/data/audit/walk';
import { hasSameSchema, hasSoundPages, hasSoundValues, isCorruption } from '@/data/backup/backup-check';
import { rescueRows } from '@/data/backup/rescue';
import { summariseBooks, type BooksSummary } from '@/data/backup/summary';
import { drizzleOver } from '@/data/books/books';
import type { Connection } from '@/data/books/connection';
import { migrate, tuneConnection } from '@/data/books/migrate';
import { MIGRATIONS } from '@/data/books/migration-list';
import type { Finding } from '@/domain/audit/finding';
import { checkBackupHeader, HEADER_BYTES } from '@/domain/backup/backup-file';
import { ok, refuse, type Refusal, type Result } from '@/domain/problem';
import { closingAfter } from '@/platform/books/closing';
import { openScratchDatabase } from '@/platform/books/database';
import { emptyDatabaseFile } from '@/platform/books/database-copies';
import type { DatabaseFile, OpenCopy } from '@/platform/books/database-file';
import { logError } from '@/platform/errors/log';
import { sha256 } from '@/platform/device/sha256';

import { isDeviceFault, refusalFor } from './failures';

/** A copy of some books, open, in the current format, and sound as a file. */
export interface Staged {
  file: DatabaseFile;
  connection: OpenCopy;
  summary: BooksSummary;
  findings: Finding[];
  /** These are the rows that could be read from a damaged file. */
  isRescued: boolean;
}

export async function discardStaged({ connection, file }: Staged): Promise<void> {
  await connection.close().catch(logError);
  file.discard();
}

export async function formatOf(file: DatabaseFile): Promise<Result<number>> {
  return checkBackupHeader(await file.readStart(HEADER_BYTES), file.size, MIGRATIONS.length);
}

export async function withEmptyBooks<T>(format: number, job: (empty: Connection) => Promise<T>): Promise<T> {
  return closingAfter(await openScratchDatabase(), async (empty) => {
    await migrate(empty, MIGRATIONS.slice(0, format), { sha256 });
    return job(empty);
  });
}

async function reading<T>(file: DatabaseFile, job: (connection: Connection) => Promise<T>): Promise<T> {
  const connection = await file.open();
  try {
    return await job(connection);
  } finally {
    await connection.close().catch(logError);
  }
}

const refusalOfFile = (error: unknown): Refusal =>
  isCorruption(error) ? refuse({ code: 'backupDamaged' }) : refusalFor(error);

function checkPages(file: DatabaseFile): Promise<Result<void>> {
  return reading(file, async (connection) => {
    await tuneConnection(connection);
    return (await hasSoundPages(connection)) ? ok() : refuse({ code: 'backupDamaged' });
  }).catch(refusalOfFile);
}

const OLDER_FORMAT = 2;

/** How much of the time goes on migrating older books, and not on auditing them. */
const MIGRATION_SHARE = 0.95;

async function checkBooks(
  file: DatabaseFile,
  connection: OpenCopy,
  format: number,
  options: AuditOptions,
): Promise<Result<Staged>> {
  const { onProgress, signal } = options;
  let migrated = 0;
  await migrate(connection, MIGRATIONS, {
    sha256,
    onProgress: (done) => onProgress?.((migrated = done * MIGRATION_SHARE)),
  });
  if (!(await hasSoundValues(connection))) return refuse({ code: 'backupAltered' });
  const db = drizzleOver(connection);
  const summary = await summariseBooks(db);
  if (!summary) return refuse({ code: 'backupWithoutBusiness' });
  // The upgrade has just audited older books, to close them.
  const closed = format <= OLDER_FORMAT ? (await findClosing(db))?.says : null;
  const audit = (twin?: Connection): Promise<Finding[]> =>
    auditBooks(db, {
      sha256,
      signal,
      twin: twin && drizzleOver(twin),
      onProgress: (done) => onProgress?.(migrated + done * (1 - migrated)),
    });
  const findings = closed?.digest
    ? closed.findings
    : await (format < MIGRATIONS.length ? audit() : reading(file, audit));
  return ok({ file, connection, summary, findings, isRescued: false });
}

async function examine(
  file: DatabaseFile,
  connection: OpenCopy,
  format: number,
  options: AuditOptions,
): Promise<Result<Staged>> {
  if (!(await withEmptyBooks(format, (empty) => hasSameSchema(connection, empty))))
    return refuse({ code: 'backupAltered' });
  await tuneConnection(connection);
  // The long checks run side by side, each on its own connection. A migration writes, so it has to wait.
  const checkingPages = checkPages(file);
  const pagesFirst = format < MIGRATIONS.length ? await checkingPages : ok();
  if (!pagesFirst.ok) return pagesFirst;
  const [pages, books] = await Promise.all([
    checkingPages,
    checkBooks(file, connection, format, options).catch(refusalOfFile),
  ]);
  return pages.ok ? books : pages;
}

/** Checks an untrusted file, cheapest test first. The caller closes the connection that it is given. */
export async function stage(file: DatabaseFile, options: AuditOptions = {}): Promise<Result<Staged>> {
  let connection: OpenCopy | undefined;
  let staged: Result<Staged>;
  try {
    const format = await formatOf(file);
    if (!format.ok) return format;
    connection = await file.open();
    staged = await examine(file, connection, format.value, options);
  } catch (error) {
    staged = refusalOfFile(error);
  }
  if (!staged.ok) await connection?.close().catch(logError);
  return staged;
}

async function rescue(
  damaged: DatabaseFile,
  rescued: DatabaseFile,
  options: AuditOptions,
): Promise<Result<Staged>> {
  const format = await formatOf(damaged);
  if (!format.ok) return format;
  await rescued.edit(async (to) => {
    await migrate(to, MIGRATIONS.slice(0, format.value), { sha256 });
    await tuneConnection(to);
    await reading(damaged, (from) => rescueRows(from, to));
  });
  return stage(rescued, options);
}

/**
 * Like `stage`, for a copy that this device made of its own books. A picked file that is damaged can be fetched
 * again, but this may be all that is left, so what can be read of it is moved to a new file.
 */
export async function stageOwnCopy(file: DatabaseFile, options: AuditOptions = {}): Promise<Result<Staged>> {
  const whole = await stage(file, options);
  if (whole.ok || isDeviceFault(whole)) return whole;
  const rescued = emptyDatabaseFile(file.name);
  const staged = await rescue(file, rescued, options).catch(refusalOfFile);
  (staged.ok ? file : rescued).discard();
  if (staged.ok) return ok({ ...staged.value, isRescued: true });
  return isDeviceFault(staged) ? staged : whole;
}
