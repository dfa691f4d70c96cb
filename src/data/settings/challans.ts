import { ok, refuse, type Result } from '@/domain/problem';
import { gstinState, MAX_CHALLAN_NUMBER } from '@/domain/records/gst';

import { currentLetterhead } from './business';
import { getPreference, setPreference, type Preference } from './preferences';
import type { Db, Tx } from '../books/books';
import { nextNumber } from '../records/series';

export const CHALLANS: Preference<boolean> = { key: 'challans', fallback: false };

export interface ChallanSetup {
  on: boolean;
  /** The business's tax ID is a GSTIN. */
  india: boolean;
}

export async function ownTaxId(db: Db): Promise<string> {
  return (await currentLetterhead(db))?.taxId ?? '';
}

export async function getChallanSetup(db: Db): Promise<ChallanSetup> {
  return { on: await getPreference(db, CHALLANS), india: gstinState(await ownTaxId(db)) !== undefined };
}

/** Refuses a series whose next number is too long for a challan in India. */
export async function checkChallanNumber(db: Db, kind: 'pass' | 'returnable'): Promise<Result<void>> {
  const number = await nextNumber(db, kind);
  return [...number].length > MAX_CHALLAN_NUMBER
    ? refuse({ code: 'challanNumberLong', number, max: MAX_CHALLAN_NUMBER })
    : ok();
}

export async function setChallans(tx: Tx, on: boolean): Promise<Result<void>> {
  if (on && (await getChallanSetup(tx.db)).india) {
    for (const kind of ['pass', 'returnable'] as const) {
      const fits = await checkChallanNumber(tx.db, kind);
      if (!fits.ok) return fits;
    }
  }
  return setPreference(tx, { preference: CHALLANS, value: on });
}
