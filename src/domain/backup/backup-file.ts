import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { ok, refuse, type Result } from '../problem';

/** "GATE" in ASCII. It tells this app's databases from other SQLite files. */
export const APPLICATION_ID = 0x47415445;
export const MAX_BACKUP_BYTES = 1_000_000_000;
export const HEADER_BYTES = 100;

// SQLite's file header: https://www.sqlite.org/fileformat.html#the_database_header
const MAGIC = 'SQLite format 3\0';
const AT = { pageSize: 16, journal: 18, pages: 28, encoding: 56, version: 60, applicationId: 68 };
const ROLLBACK_JOURNAL = 0x0101;
const UTF_8 = 1;

export function backupFileName(kind: 'backup' | 'snapshot' | 'damaged', at: number): string {
  return `gate-pass-${kind}-${lightFormat(at, 'yyyy-MM-dd-HHmmss')}.db`;
}

/** The time in a name that `backupFileName` made, read in this device's zone. Null once a rename has lost it. */
export function timeInFileName(name: string): number | null {
  const parts = /gate-pass-[a-z]+-(\d{4}-\d\d-\d\d)-(\d\d)(\d\d)(\d\d)/.exec(name);
  const at = parts ? parseISO(`${parts[1]}T${parts.slice(2).join(':')}`).getTime() : NaN;
  return Number.isNaN(at) ? null : at;
}

/** Judges a file by its size and first bytes, before SQLite sees it, and gives its format. */
export function checkBackupHeader(header: Uint8Array, size: number, newestFormat: number): Result<number> {
  if (size === 0) return refuse({ code: 'backupEmpty' });
  if (String.fromCharCode(...header.subarray(0, MAGIC.length)) !== MAGIC)
    return refuse({ code: 'notABackup' });
  if (header.length < HEADER_BYTES) return refuse({ code: 'backupTruncated' });

  const view = new DataView(header.buffer, header.byteOffset, HEADER_BYTES);
  if (view.getUint32(AT.applicationId) !== APPLICATION_ID) return refuse({ code: 'backupOfOtherApp' });
  const format = view.getInt32(AT.version);
  if (format > newestFormat) return refuse({ code: 'backupNewer' });

  const pageSize = view.getUint16(AT.pageSize) === 1 ? 65_536 : view.getUint16(AT.pageSize);
  if (size < pageSize * view.getUint32(AT.pages)) return refuse({ code: 'backupTruncated' });
  const asWritten =
    format >= 1 && view.getUint16(AT.journal) === ROLLBACK_JOURNAL && view.getUint32(AT.encoding) === UTF_8;
  return asWritten ? ok(format) : refuse({ code: 'backupAltered' });
}
