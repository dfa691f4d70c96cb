import { refusalFor } from '@/common/books/failures';
import { closeQuietly, stage } from '@/common/books/staging';
import type { AuditOptions } from '@/data/audit/audit';
import { isCorruption } from '@/data/backup/backup-check';
import { dateBackup } from '@/data/backup/backup-date';
import { drizzleOver, type Books } from '@/data/books/books';
import { isSampleStore } from '@/data/settings/sample-mark';
import { backupFileName } from '@/domain/backup/backup-file';
import { ok, refuse, type Result } from '@/domain/problem';
import { copyOfBooks } from '@/platform/books/database-copies';
import type { DatabaseFile, OfferWay } from '@/platform/books/database-file';
import { changeNotes } from '@/platform/device/device-notes';
import type { Handover } from '@/platform/exchange/handover';

export interface MadeBackup {
  name: string;
  handover: Handover;
  /** Books that do not add up are still worth a copy, but Restore will not take it. */
  addsUp: boolean;
}

/** Copies the books, reads the copy back as Restore would, and only then offers it. */
export async function makeBackup(
  books: Books,
  way: OfferWay,
  options: AuditOptions = {},
): Promise<Result<MadeBackup>> {
  const at = Date.now();
  let file: DatabaseFile | undefined;
  try {
    if (await books.read(isSampleStore)) return refuse({ code: 'sampleNotKept' });
    file = await books.borrow((live) => copyOfBooks(live, backupFileName('backup', at)));
    await file.edit((copy) => dateBackup(drizzleOver(copy), at));
  } catch (error) {
    file?.discard();
    return isCorruption(error) ? refuse({ code: 'backupFailedCheck' }) : refusalFor(error);
  }

  const staged = await stage(file, options);
  if (!staged.ok) {
    file.discard();
    const isDeviceFault = staged.problems.some(({ code }) => code === 'storageFull' || code === 'unexpected');
    return isDeviceFault ? staged : refuse({ code: 'backupFailedCheck' });
  }
  await closeQuietly(staged.value.connection);

  const offered = options.signal?.aborted ? ok<Handover>('cancelled') : await file.offer(way);
  if (!offered.ok || offered.value !== 'offered') file.discard();
  if (!offered.ok) return offered;

  const addsUp = staged.value.findings.length === 0;
  if (offered.value !== 'cancelled' && addsUp) changeNotes({ backedUpAt: at });
  return ok({ name: file.name, handover: offered.value, addsUp });
}
