import PQueue from 'p-queue';

import { isFullStorage, refusalFor } from '@/common/books/failures';
import { rememberNumbers } from '@/common/books/known-numbers';
import { deleteSnapshot, inTurn, listSnapshots, takeSnapshot } from '@/common/books/snapshots';
import { unlessDamaged } from '@/data/backup/backup-check';
import { readNumbering } from '@/data/backup/numbering';
import type { Books } from '@/data/books/books';
import { surplusSnapshots } from '@/domain/backup/retention';
import { isDailyDue, type Snapshot } from '@/domain/backup/snapshot';
import { ok, type Refusal, type Result } from '@/domain/problem';
import { copyToBackupFolder } from '@/platform/books/backup-folder';
import { changeNotes, readNotes } from '@/platform/device/device-notes';
import { freeBytes } from '@/platform/errors/free-space';

import { checkSnapshot } from './check-snapshot';

// A check is long, so it has a queue of its own, and no import or restore waits for it.
const rounds = new PQueue({ concurrency: 1 });

const failed = (error: unknown): Refusal => refusalFor(error, 'snapshotFailed');

function dropSurplus(free: number): Promise<void> {
  return inTurn(async () => {
    for (const { name } of surplusSnapshots(await listSnapshots(), free)) await deleteSnapshot(name);
  });
}

async function takeDaily(books: Books): Promise<Result<void>> {
  const taken = await takeSnapshot(books, 'daily');
  if (taken.ok || !isFullStorage(taken)) return taken;
  // A browser may report more free space than it will give. The copy has just failed to fit, so the free space is taken
  // to be none.
  await dropSurplus(0);
  return takeSnapshot(books, 'daily');
}

/** Only the newest snapshot tells how the live books are, and only if they have not been replaced since. */
async function isOfLiveBooks({ name, reason }: Snapshot): Promise<boolean> {
  return reason !== 'restore' && reason !== 'damaged' && (await listSnapshots())[0]?.name === name;
}

async function checkAndReport(snapshot: Snapshot): Promise<Result<void>> {
  const checked = await checkSnapshot(snapshot);
  if (!checked.ok) return checked;
  const { isDamaged, faults } = checked.value;
  await inTurn(async () => {
    if (await isOfLiveBooks(snapshot)) changeNotes({ health: { isDamaged, faults } });
  });
  const newestDaily = (await inTurn(listSnapshots)).find(({ reason }) => reason === 'daily');
  // A failure is noted with the folder, and shown from there.
  if (snapshot.name === newestDaily?.name && !isDamaged) await copyToBackupFolder(snapshot);
  return ok();
}

async function tend(books: Books, isAskedFor: boolean): Promise<Result<void>> {
  const numbering = await unlessDamaged(books.read(readNumbering), null);
  if (numbering) rememberNumbers(numbering);

  const isDue = isAskedFor || isDailyDue(await inTurn(listSnapshots), Date.now());
  const results = isDue ? [await takeDaily(books)] : [];
  for (const snapshot of (await inTurn(listSnapshots)).reverse())
    if (!snapshot.check) results.push(await checkAndReport(snapshot).catch(failed));
  await dropSurplus(await freeBytes());
  return results.find((result) => !result.ok) ?? ok();
}

/** Takes the day's snapshot if it is due, checks the new ones, drops the surplus, and notes what the user must hear. */
export function tendSnapshots(books: Books, { takeOneNow = false } = {}): Promise<Result<void>> {
  return rounds.add(async () => {
    const tended = await tend(books, takeOneNow).catch(failed);
    const snapshotTrouble = tended.ok ? undefined : isFullStorage(tended) ? 'storageFull' : 'snapshotFailed';
    if (snapshotTrouble !== readNotes().snapshotTrouble) changeNotes({ snapshotTrouble });
    return tended;
  });
}
