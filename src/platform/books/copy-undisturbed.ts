import { changeCount } from '@/data/backup/backup';

import type { Lender } from './database-file';

const TRIES_BESIDE = 3;

/**
 * Copies the live file beside the running app, so that no Issue waits. A copy that a write disturbed is made again,
 * and at last with writes held back. With no `books`, nothing can be writing to the file.
 */
export async function copyUndisturbed<T>(books: Lender | undefined, copy: () => Promise<T>): Promise<T> {
  if (!books) return copy();
  for (let tries = 0; tries < TRIES_BESIDE; tries++) {
    const before = await books.borrow(changeCount);
    const [copied] = await Promise.allSettled([copy()]);
    if (copied.status === 'fulfilled' && (await books.borrow(changeCount)) === before) return copied.value;
  }
  return books.borrow(copy);
}
