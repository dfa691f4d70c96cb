import { refusalFor } from '@/common/books/failures';
import { setAsideLiveFile } from '@/common/books/open-books';
import { holding, inTurn, keepSnapshot } from '@/common/books/snapshots';
import type { Staged } from '@/common/books/staging';
import { unlessDamaged } from '@/data/backup/backup-check';
import { removeBackupDate } from '@/data/backup/backup-date';
import { carryNumbers, type UsedCounter } from '@/data/backup/restore';
import { drizzleOver } from '@/data/books/books';
import { transaction, type Connection } from '@/data/books/connection';
import { listSeries, nextNumber } from '@/data/records/series';
import { currentLetterhead } from '@/data/settings/business';
import { isSampleStore } from '@/data/settings/sample-mark';
import { ok, refuse, type Result } from '@/domain/problem';
import { closingAfter, copyDatabase } from '@/platform/books/database';
import { openLiveDatabase } from '@/platform/books/live-database';
import { changeNotes } from '@/platform/device/device-notes';

import type { Candidate, RestoreTarget } from './candidate';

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
