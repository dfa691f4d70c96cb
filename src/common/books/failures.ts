import { isStorageFull } from '@/data/books/connection';
import { refuse, type Refusal } from '@/domain/problem';
import { isStorageFull as isDeviceFull } from '@/platform/errors/free-space';
import { logError } from '@/platform/errors/log';

/** Copying a database can run out of space in SQLite or in the file system, and each says so its own way. */
export function refusalFor(
  error: unknown,
  otherwise: 'snapshotFailed' | 'unexpected' = 'unexpected',
): Refusal {
  const cause = error instanceof Error && error.cause instanceof Error ? error.cause : error;
  logError(cause);
  return refuse({ code: isStorageFull(cause) || isDeviceFull(cause) ? 'storageFull' : otherwise });
}

/** The device failed, which says nothing about the file that it was working on. */
export function isDeviceFault({ problems }: Refusal): boolean {
  return problems.some(({ code }) => code === 'storageFull' || code === 'unexpected');
}

export function isFullStorage({ problems }: Refusal): boolean {
  return problems.some(({ code }) => code === 'storageFull');
}
