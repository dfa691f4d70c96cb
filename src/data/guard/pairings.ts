import type { Pairing } from '@/domain/gate/pairing';
import type { Result } from '@/domain/problem';

import type { Db, Tx } from '../books/books';
import { currentLetterhead } from '../settings/business';
import { getPreference, setPreference, type Preference } from '../settings/preferences';

/** It counts only on a device that has no business. */
export const GUARDS_PHONE: Preference<boolean> = { key: 'guardsPhone', fallback: false };
export const PAIRINGS: Preference<Pairing[]> = { key: 'pairings', fallback: [] };

async function replacePairing(tx: Tx, publicKey: string, next: Pairing[]): Promise<Result<void>> {
  const others = (await getPreference(tx.db, PAIRINGS)).filter((each) => each.publicKey !== publicKey);
  return setPreference(tx, { preference: PAIRINGS, value: [...others, ...next] });
}

/** Pairing with the same device again takes its new name and hours. */
export function pairDevice(tx: Tx, pairing: Pairing): Promise<Result<void>> {
  return replacePairing(tx, pairing.publicKey, [pairing]);
}

export function unpairDevice(tx: Tx, publicKey: string): Promise<Result<void>> {
  return replacePairing(tx, publicKey, []);
}

export async function getDeviceUse(db: Db): Promise<'store' | 'guard' | 'new'> {
  if (await currentLetterhead(db)) return 'store';
  return (await getPreference(db, GUARDS_PHONE)) ? 'guard' : 'new';
}
