import { eq } from 'drizzle-orm';

import type { Db } from '../books/books';
import { preferences } from '../schema';
import { getPreference, setPreference, type Preference } from '../settings/preferences';

/** Only ever in a backup, never in the live books. */
const MADE_AT: Preference<unknown> = { key: 'backupMadeAt', fallback: null };

export async function dateBackup(copy: Db, at: number): Promise<void> {
  await setPreference({ db: copy }, { preference: MADE_AT, value: at });
}

/** Null for a snapshot, and for a backup from before they held their date. */
export async function readBackupDate(copy: Db): Promise<number | null> {
  const at = await getPreference(copy, MADE_AT);
  return typeof at === 'number' && !Number.isNaN(new Date(at).getTime()) ? at : null;
}

export async function removeBackupDate(copy: Db): Promise<void> {
  await copy.delete(preferences).where(eq(preferences.key, MADE_AT.key));
}
