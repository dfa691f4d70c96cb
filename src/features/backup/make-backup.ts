import { isDeviceFault, refusalFor } from '@/common/books/failures';
import { inTurn } from '@/common/books/snapshots';
import { stageOwnCopy } from '@/common/books/staging';
import type { AuditOptions } from '@/data/audit/walk';
import { unlessDamaged } from '@/data/backup/backup-check';
import { dateBackup } from '@/data/backup/backup-date';
import { drizzleOver, type Books } from '@/data/books/books';
import { isSampleStore } from '@/data/settings/sample-mark';
import { backupFileName } from '@/domain/backup/backup-file';
import { ok, refuse, type Result } from '@/domain/problem';
import { copyOfLiveFile } from '@/platform/books/database-copies';
import type { DatabaseFile, OfferWay } from '@/platform/books/database-file';
import { changeNotes } from '@/platform/device/device-notes';
import type { Handover } from '@/platform/exchange/handover';

import { healthOf, UNREADABLE } from './health';

/** Restore takes all but an `unreadable` file, which is offered only so that someone can try to repair it. */
type BackupState = 'sound' | 'disagrees' | 'rescued' | 'unreadable';

export interface MadeBackup {
  name: string;
  handover: Handover;
  state: BackupState;
}

async function check(
  copy: DatabaseFile,
  options: AuditOptions,
): Promise<Result<{ file: DatabaseFile; state: BackupState }>> {
  const staged = await stageOwnCopy(copy, options);
  if (!staged.ok && isDeviceFault(staged)) return staged;
  const health = staged.ok ? await healthOf(staged.value).finally(staged.value.connection.close) : UNREADABLE;
  // A check that was stopped half way has not seen every fault.
  if (!options.signal?.aborted) changeNotes({ health });
  if (!staged.ok) return ok({ file: copy, state: 'unreadable' });
  const { file, isRescued, findings } = staged.value;
  return ok({ file, state: isRescued ? 'rescued' : findings.length > 0 ? 'disagrees' : 'sound' });
}

/** Copies the books, reads the copy back as Restore would, and offers it, whatever state they are in. */
export async function makeBackup(
  books: Books,
  way: OfferWay,
  options: AuditOptions = {},
): Promise<Result<MadeBackup>> {
  const at = Date.now();
  let file: DatabaseFile | undefined;
  let isShared = false;
  try {
    if (await unlessDamaged(books.read(isSampleStore), false)) return refuse({ code: 'sampleNotKept' });
    file = await inTurn(() => copyOfLiveFile(backupFileName('backup', at), books));
    await unlessDamaged(
      file.edit((copy) => dateBackup(drizzleOver(copy), at)),
      undefined,
    );
    const checked = await check(file, options);
    if (!checked.ok) return checked;
    file = checked.value.file;

    const offered = options.signal?.aborted ? ok<Handover>('cancelled') : await file.offer(way);
    if (!offered.ok) return offered;
    isShared = offered.value === 'offered';
    const { state } = checked.value;
    if (offered.value !== 'cancelled' && state !== 'unreadable') changeNotes({ backedUpAt: at });
    return ok({ name: file.name, handover: offered.value, state });
  } catch (error) {
    return refusalFor(error);
  } finally {
    if (!isShared) file?.discard();
  }
}
