import type { AuditOptions } from '@/data/audit';
import { isCorruption } from '@/data/backup-check';
import { readBackupDate, removeBackupDate } from '@/data/backup-date';
import { currentLetterhead } from '@/data/business';
import { transaction, type Connection } from '@/data/connection';
import { carryNumbers, lossesFrom, summariseBooks, type Losses, type UsedCounter } from '@/data/restore';
import { isSampleStore } from '@/data/sample-mark';
import { listSeries, nextNumber } from '@/data/series';
import { drizzleOver, type Db, type Store } from '@/data/store';
import { MAX_BACKUP_BYTES, timeInFileName } from '@/domain/backup-file';
import { ok, refuse, type Result } from '@/domain/problem';
import type { Snapshot } from '@/domain/snapshot';
import { closingAfter, copyDatabase } from '@/platform/database';
import { pickDatabaseFile } from '@/platform/database-copies';
import type { DatabaseFile } from '@/platform/database-file';
import { changeNotes } from '@/platform/device-notes';
import { openLiveDatabase } from '@/platform/live-database';
import { copyOfSnapshot } from '@/platform/snapshot-files';

import { refusalFor } from './failures';
import { describeFinding } from './finding-words';
import { setAsideLiveFile } from './open-books';
import { holding, inTurn, keepSnapshot } from './snapshots';
import { closeQuietly, stage, type Staged } from './staging';

/** Where a restore goes: over the open books, or with null, in place of books that would not open. */
export type RestoreTarget = Store | null;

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

/** Books that opened may still have damaged pages, which is just when a restore is wanted. */
function unlessDamaged<T>(read: Promise<T>, fallback: T): Promise<T> {
  return read.catch((error: unknown) => (isCorruption(error) ? fallback : Promise.reject(error)));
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

/** Turns the copy into books to go on with, and gives the number of the next pass. */
function takeUp({ connection }: Staged, used: readonly UsedCounter[]): Promise<string> {
  const db = drizzleOver(connection);
  return transaction(connection, async () => {
    await removeBackupDate(db);
    await carryNumbers({ db, now: Date.now() }, used);
    return nextNumber(db, 'pass');
  });
}

/** The counters are read while the connection is held, so that a pass issued a moment ago counts too. */
async function replaceOpenBooks(
  live: Connection,
  staged: Staged,
  paper: readonly UsedCounter[],
): Promise<Result<string>> {
  const db = drizzleOver(live);
  if (await unlessDamaged(isSampleStore(db), false)) return refuse({ code: 'sampleNotKept' });
  if (await currentLetterhead(db)) {
    const safetyCopy = await keepSnapshot('restore', holding(live));
    if (!safetyCopy.ok) return safetyCopy;
  }
  const next = await takeUp(staged, [...paper, ...(await unlessDamaged(listSeries(db), []))]);
  await copyDatabase({ from: staged.connection, to: live });
  return ok(next);
}

/** SQLite will not write over a damaged file. If this stops half way, the next start comes back to recovery. */
async function replaceUnopenedBooks(staged: Staged, paper: readonly UsedCounter[]): Promise<Result<string>> {
  const next = await takeUp(staged, paper);
  const setAside = await setAsideLiveFile();
  if (!setAside.ok) return setAside;
  await closingAfter(await openLiveDatabase(), (live) => copyDatabase({ from: staged.connection, to: live }));
  return ok(next);
}

/** Replaces everything or nothing, and gives the number of the next pass. */
export function restore(
  target: RestoreTarget,
  candidate: Candidate,
  paper: readonly UsedCounter[] = [],
): Promise<Result<string>> {
  return inTurn(async () => {
    const restored = await (
      target
        ? target.replace((live) => replaceOpenBooks(live, candidate, paper))
        : replaceUnopenedBooks(candidate, paper)
    ).catch(refusalFor);
    if (restored.ok && !candidate.snapshot)
      changeNotes({ backedUpAt: candidate.madeAt ?? candidate.summary.lastEntryAt ?? 0 });
    return restored;
  });
}
