import { inTurn, listSnapshots } from '@/common/books/snapshots';
import { unlessDamaged } from '@/data/backup/backup-check';
import { holdsTip } from '@/data/backup/compare';
import { isAsSound, isSpare, type Snapshot } from '@/domain/backup/snapshot';
import { readNotes } from '@/platform/device/device-notes';

import type { RestoreTarget } from './candidate';

export interface ListedSnapshot extends Snapshot {
  /** Whether the live books, or another snapshot, have all that it holds. */
  records: 'elsewhere' | 'onlyHere' | 'unknown';
}

async function whereRecordsAre(
  live: RestoreTarget,
  snapshot: Snapshot,
  all: readonly Snapshot[],
): Promise<ListedSnapshot['records']> {
  const { check, hasLostWork, hasLostRecords } = snapshot;
  if (hasLostWork) return 'onlyHere';
  if (isSpare(snapshot, all)) return 'elsewhere';
  if (!check?.tip) return hasLostRecords ? 'onlyHere' : 'unknown';
  const { health = check } = readNotes();
  const isInLive =
    live && isAsSound(health, check) && (await unlessDamaged(live.read(holdsTip, check.tip), false));
  return isInLive ? 'elsewhere' : 'onlyHere';
}

/** Newest first. */
export async function listedSnapshots(live: RestoreTarget): Promise<ListedSnapshot[]> {
  const all = await inTurn(listSnapshots);
  return Promise.all(
    all.map(async (snapshot) => ({ ...snapshot, records: await whereRecordsAre(live, snapshot, all) })),
  );
}
