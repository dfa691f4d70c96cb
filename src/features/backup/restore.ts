import { isFullStorage, refusalFor } from '@/common/books/failures';
import { rememberNumbers } from '@/common/books/known-numbers';
import { keepUnopenedFile } from '@/common/books/open-books';
import { inTurn, keepSnapshot, noteSnapshots } from '@/common/books/snapshots';
import { unlessDamaged } from '@/data/backup/backup-check';
import { removeBackupDate } from '@/data/backup/backup-date';
import { carryNumbers, readNumbering } from '@/data/backup/numbering';
import { keepRestoredFindings } from '@/data/backup/restored-findings';
import { drizzleOver } from '@/data/books/books';
import { transaction, type Connection } from '@/data/books/connection';
import { nextNumber } from '@/data/records/series';
import { isSampleStore } from '@/data/settings/sample-mark';
import type { Counter, Numbering } from '@/domain/backup/numbering';
import { ok, refuse, type Result } from '@/domain/problem';
import { closingAfter } from '@/platform/books/closing';
import { deleteLiveDatabase, openLiveDatabase } from '@/platform/books/live-database';
import { changeNotes } from '@/platform/device/device-notes';

import { planFor, type Candidate, type RestoreTarget } from './candidate';
import { withPaper } from './confirmation';
import { describeFinding } from './finding-words';
import { healthOf } from './health';

interface TakenUp {
  series: Counter[];
  nextPass: string;
}

/** Turns the copy into books to go on with. */
function takeUp(candidate: Candidate, live: Numbering | null, paper: readonly Counter[]): Promise<TakenUp> {
  const { connection, summary, source, findings } = candidate;
  const series = withPaper(planFor(summary, source, live), paper);
  const [db, now] = [drizzleOver(connection), Date.now()];
  return transaction(connection, async () => {
    await removeBackupDate(db);
    await keepRestoredFindings(db, { at: now, findings: findings.map(describeFinding) });
    await carryNumbers({ db, now }, series);
    return { series, nextPass: await nextNumber(db, 'pass') };
  });
}

/** The counters are read while the connection is held, so that a pass issued a moment ago counts too. */
async function replaceOpenBooks(
  live: Connection,
  candidate: Candidate,
  paper: readonly Counter[],
): Promise<Result<TakenUp>> {
  const db = drizzleOver(live);
  if (await unlessDamaged(isSampleStore(db), false)) return refuse({ code: 'sampleNotKept' });
  const found = await unlessDamaged<Numbering | null | 'damaged'>(readNumbering(db), 'damaged');
  const numbering = found === 'damaged' ? null : found;
  const safetyCopy = found ? await keepSnapshot('restore') : ok(null);
  if (!safetyCopy.ok) return safetyCopy;

  const takenUp = await takeUp(candidate, numbering, paper);
  await candidate.connection.copyInto(live);
  if (numbering) rememberNumbers(numbering, { isComplete: true });
  const { losses } = candidate;
  const hasLostWork = !losses || losses.items + losses.drafts + losses.counts > 0;
  const hasLostRecords = !losses || losses.records + losses.movements + losses.otherEntries > 0;
  if (safetyCopy.value) noteSnapshots({ [safetyCopy.value]: { hasLostWork, hasLostRecords } });
  return ok(takenUp);
}

/** If this stops half way, the next start comes back to recovery. */
async function replaceUnopenedBooks(
  candidate: Candidate,
  paper: readonly Counter[],
): Promise<Result<TakenUp>> {
  const takenUp = await takeUp(candidate, null, paper);
  const kept = await keepUnopenedFile();
  if (!kept.ok) return kept;
  const write = async (): Promise<Result<TakenUp>> => {
    await closingAfter(await openLiveDatabase(), candidate.connection.copyInto);
    return ok(takenUp);
  };
  // Writing over the file leaves it as it was if storage fills, but SQLite will not write over every kind of damage.
  const written = await write().catch(refusalFor);
  if (written.ok || isFullStorage(written)) return written;
  await deleteLiveDatabase();
  return write();
}

async function replaceBooks(
  target: RestoreTarget,
  candidate: Candidate,
  paper: readonly Counter[],
): Promise<Result<string>> {
  const { faults } = await healthOf(candidate);
  const replaced = await (target
    ? target.replace((live) => replaceOpenBooks(live, candidate, paper))
    : replaceUnopenedBooks(candidate, paper));
  if (!replaced.ok) return replaced;

  const { source, summary, madeAt, isRescued } = candidate;
  rememberNumbers({ ...summary, series: replaced.value.series });
  changeNotes({ health: { isDamaged: false, faults }, seenFaults: faults });
  if (source === 'file') changeNotes({ backedUpAt: madeAt ?? summary.lastEntryAt ?? 0 });
  else if (source !== 'live' && !isRescued)
    noteSnapshots({ [source.name]: { hasLostWork: false, hasLostRecords: false } });
  return ok(replaced.value.nextPass);
}

/** Replaces everything or nothing, and gives the number of the next pass. */
export function restore(
  target: RestoreTarget,
  candidate: Candidate,
  paper: readonly Counter[] = [],
): Promise<Result<string>> {
  return inTurn(() => replaceBooks(target, candidate, paper).catch(refusalFor));
}
