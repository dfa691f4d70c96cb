import { millisecondsInHour } from 'date-fns/constants';
import { eq } from 'drizzle-orm';

import { PASS_HOURS } from './signing';
import type { Db } from '../books/books';
import { publicKeys, records } from '../schema';
import { getPreferences, type Preference } from '../settings/preferences';

/**
 * The keys in the pairing code as it was last shown. This device never hears whether a guard scanned it, so showing the
 * code counts as pairing.
 */
export const PAIRED_KEYS: Preference<string[]> = { key: 'pairedKeys', fallback: [] };

/** Why a paired guard's phone will not accept a pass that is still within its hours. */
export async function troubleAtGate(
  db: Db,
  { passId, now }: { passId: number; now: number },
): Promise<'unsigned' | 'newKey' | null> {
  const [paired, hours] = await getPreferences(db, PAIRED_KEYS, PASS_HOURS);
  if (paired.length === 0) return null;
  const pass = await db
    .select({ late: records.late, enteredAt: records.enteredAt, key: publicKeys.key })
    .from(records)
    .leftJoin(publicKeys, eq(publicKeys.id, records.keyId))
    .where(eq(records.id, passId))
    .get();
  if (!pass || pass.late || now - pass.enteredAt > hours * millisecondsInHour) return null;
  if (pass.key === null) return 'unsigned';
  return paired.includes(pass.key) ? null : 'newKey';
}
