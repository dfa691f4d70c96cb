import type { Db } from '../books/books';
import { getPreference, setPreference, type Preference } from '../settings/preferences';

/** What did not add up in a backup when it was restored, in the words that the user was shown. */
export interface RestoredFindings {
  at: number;
  findings: string[];
}

const RESTORED: Preference<RestoredFindings[]> = { key: 'restoredFindings', fallback: [] };

/** The latest restore first. */
export function listRestoredFindings(db: Db): Promise<RestoredFindings[]> {
  return getPreference(db, RESTORED);
}

/** Findings that an earlier restore kept are not kept again. */
export async function keepRestoredFindings(db: Db, restored: RestoredFindings): Promise<void> {
  const earlier = await listRestoredFindings(db);
  const kept = new Set(earlier.flatMap(({ findings }) => findings));
  const findings = restored.findings.filter((finding) => !kept.has(finding));
  if (findings.length > 0)
    await setPreference({ db }, { preference: RESTORED, value: [{ ...restored, findings }, ...earlier] });
}
