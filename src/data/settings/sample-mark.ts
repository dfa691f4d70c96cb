import { getPreference, type Preference } from './preferences';
import type { Db } from '../books/books';

export const SAMPLE_MARK: Preference<boolean> = { key: 'sample', fallback: false };

/** Whether these books are the sample store, whose papers are marked and which is never backed up. */
export function isSampleStore(db: Db): Promise<boolean> {
  return getPreference(db, SAMPLE_MARK);
}
