import type { LotFacts } from './gs1';
import type { LotValues, Tracking } from '../items/lots';
import { uniqueKey } from '../text';

const isAmong = (rows: readonly LotValues[], { code }: LotValues): boolean =>
  rows.some((row) => uniqueKey(row.code) === uniqueKey(code));

/** A form's lots after a scan, each once. */
export function withLotScanned(
  rows: readonly LotValues[],
  lot: LotValues,
  form: 'batch' | 'serial' | 'choice',
): LotValues[] {
  if (isAmong(rows, lot)) return [...rows];
  // The last row of serial numbers is the one with the cursor, where the next scan may be arriving already.
  if (form === 'serial') return [...rows.slice(0, -1), lot, rows.at(-1) ?? { code: '' }];
  const blank = form === 'batch' && rows.find(({ code }) => code.trim() === '');
  if (!blank) return [...rows, lot];
  return rows.map((row) =>
    row === blank ? { ...row, ...lot, expiresOn: lot.expiresOn ?? row.expiresOn } : row,
  );
}

/** How a new item would be tracked, and its lots, going by what its scans said. A lone batch takes the whole quantity. */
export function lotsScanned(scans: readonly LotFacts[]): { tracking: Tracking; lots: LotValues[] } {
  const tracking = scans.some(({ batch }) => batch) ? 'batch' : 'serial';
  const lots = new Map<string, LotValues>();
  for (const { [tracking]: code, expiry } of scans) {
    if (!code) continue;
    const quantity = String(Number(lots.get(uniqueKey(code))?.quantity ?? 0) + 1);
    lots.set(uniqueKey(code), { code, expiresOn: expiry, quantity });
  }
  return { tracking, lots: followingLine([...lots.values()]) ?? [] };
}

/**
 * Whoever scans one carton and then types 24 means 24 of that batch. So a line's only lot loses its own amount, and
 * follows the line's.
 */
export function followingLine(lots: LotValues[] | undefined): LotValues[] | undefined {
  return lots?.length === 1 ? lots.map(({ quantity, packId, packs, ...lot }) => lot) : lots;
}
