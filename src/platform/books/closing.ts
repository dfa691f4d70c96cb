import type { Connection } from '@/data/books/connection';
import { logError } from '@/platform/errors/log';

import { closeDatabase } from './database';

/** Closes the connection once the job is over, however it ends. */
export async function closingAfter<T>(
  connection: Connection,
  job: (connection: Connection) => Promise<T>,
): Promise<T> {
  try {
    return await job(connection);
  } finally {
    await closeDatabase(connection).catch(logError);
  }
}
