import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Staged } from '@/common/books/staging';
import { listLostRows } from '@/data/backup/rescue';
import { drizzleOver } from '@/data/books/books';
import type { Health } from '@/domain/backup/snapshot';

export const UNREADABLE: Health = { isDamaged: true, faults: 'unreadable' };

/**
 * The fields that identify a finding. Its quantities are left out, since they change with each day's work while the
 * fault stays the same.
 */
const FAULT_FIELDS = ['code', 'recordId', 'itemId', 'table', 'first'];

export async function healthOf({ connection, findings, isRescued }: Staged): Promise<Health> {
  const faults = [...(await listLostRows(drizzleOver(connection))), ...findings];
  return {
    isDamaged: isRescued,
    faults: faults.length === 0 ? '' : bytesToHex(sha256(utf8ToBytes(JSON.stringify(faults, FAULT_FIELDS)))),
  };
}
