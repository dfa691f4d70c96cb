import { logger } from 'react-native-logs';

import { describeError } from './log-entry';
import { logPages } from './log-pages';

export const LOG_PAGE_BYTES = 100_000;

function writeEntry({ msg }: { msg: string }): void {
  const entry = `${msg.trimEnd()}\n`;
  try {
    if (logPages.currentSize() + entry.length > LOG_PAGE_BYTES) logPages.turn();
    logPages.append(entry);
  } catch {
    // The disk may be full, which is often the very error being logged. There is nowhere else to report it.
  }
}

const log = logger.createLogger({ transport: writeEntry, dateFormat: 'iso' });

/** Keeps the error's kind and place on the device. Never throws. */
export function logError(error: unknown): void {
  log.error(describeError(error));
}
