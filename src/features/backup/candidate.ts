import { refusalFor } from '@/common/books/failures';
import { closeQuietly, stage, type Staged } from '@/common/books/staging';
import type { AuditOptions } from '@/data/audit/audit';
import { unlessDamaged } from '@/data/backup/backup-check';
import { readBackupDate } from '@/data/backup/backup-date';
import { lossesFrom, summariseBooks, type Losses } from '@/data/backup/restore';
import { drizzleOver, type Db, type Books } from '@/data/books/books';
import { MAX_BACKUP_BYTES, timeInFileName } from '@/domain/backup/backup-file';
import type { Snapshot } from '@/domain/backup/snapshot';
import { ok, refuse, type Result } from '@/domain/problem';
import { pickDatabaseFile } from '@/platform/books/database-copies';
import type { DatabaseFile } from '@/platform/books/database-file';
import { copyOfSnapshot } from '@/platform/books/snapshot-files';

import { describeFinding } from './finding-words';

/** Where a restore goes: over the open books, or with null, in place of books that would not open. */
export type RestoreTarget = Books | null;

/** Checked books that are waiting for the user's word. */
export interface Candidate extends Staged {
  name: string;
  /** Null where neither the file nor its name tells. */
  madeAt: number | null;
  snapshot?: Snapshot;
  /** Null where the device has no books that could be read. */
  replaces: (Losses & { business: string }) | null;
  /** The backup's numbers were not issued here, so only the paper can tell how far they went. */
  needsPaper: boolean;
  discard(): Promise<void>;
}

type Comparison = Pick<Candidate, 'replaces' | 'needsPaper'>;
const NOTHING_KNOWN: Comparison = { replaces: null, needsPaper: true };

async function comparison(live: Db, { connection, summary }: Staged): Promise<Comparison> {
  const now = await summariseBooks(live);
  if (!now) return NOTHING_KNOWN;
  const highestHere = new Map(now.series.map(({ key, highest }) => [key, highest]));
  const isBehind = summary.series.some(({ key, highest }) => highest > (highestHere.get(key) ?? 0));
  return {
    replaces: { ...(await lossesFrom(live, drizzleOver(connection))), business: now.business },
    needsPaper: isBehind || now.series.every(({ highest }) => highest === 0),
  };
}

async function compare(target: RestoreTarget, staged: Staged): Promise<Comparison> {
  return target ? unlessDamaged(target.read(comparison, staged), NOTHING_KNOWN) : NOTHING_KNOWN;
}

async function prepare(
  target: RestoreTarget,
  file: DatabaseFile,
  options: AuditOptions,
  snapshot?: Snapshot,
): Promise<Result<Candidate>> {
  const staged = await stage(file, options);
  const discard = async (): Promise<void> => {
    if (staged.ok) await closeQuietly(staged.value.connection);
    file.discard();
  };
  let prepared: Result<Candidate>;
  try {
    // The app's own snapshots come back even if they do not add up: one may be all that is left.
    const [finding] = staged.ok && !snapshot ? staged.value.findings : [];
    if (!staged.ok) prepared = staged;
    else if (finding) prepared = refuse({ code: 'backupDisagrees', finding: describeFinding(finding) });
    else
      prepared = ok({
        ...staged.value,
        ...(await compare(target, staged.value)),
        name: file.name,
        madeAt:
          snapshot?.at ??
          (await readBackupDate(drizzleOver(staged.value.connection))) ??
          timeInFileName(file.name),
        snapshot,
        discard,
      });
  } catch (error) {
    prepared = refusalFor(error);
  }
  if (!prepared.ok) await discard();
  return prepared;
}

/** Null means that the user cancelled the picker. */
export async function preparePickedFile(
  target: RestoreTarget,
  options: AuditOptions = {},
): Promise<Result<Candidate | null>> {
  const picked = await pickDatabaseFile({ maxBytes: MAX_BACKUP_BYTES });
  if (!picked.ok) return picked;
  return picked.value ? prepare(target, picked.value, options) : ok(null);
}

export function prepareSnapshot(
  target: RestoreTarget,
  snapshot: Snapshot,
  options: AuditOptions = {},
): Promise<Result<Candidate>> {
  return copyOfSnapshot(snapshot.name).then((file) => prepare(target, file, options, snapshot), refusalFor);
}
