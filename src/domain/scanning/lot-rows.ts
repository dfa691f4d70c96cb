import type { LotValues } from '../items/lots';
import { uniqueKey } from '../text';

/** A form's lots after a scan, each once. With `intoBlank` the scan fills the first row that has no code yet. */
export function withLotScanned(rows: readonly LotValues[], lot: LotValues, intoBlank: boolean): LotValues[] {
  const keys = rows.map(({ code }) => uniqueKey(code));
  if (keys.includes(uniqueKey(lot.code))) return [...rows];
  const blank = intoBlank ? keys.indexOf('') : -1;
  if (blank < 0) return [...rows, lot];
  return rows.map((row, at) =>
    at === blank ? { ...row, ...lot, expiresOn: lot.expiresOn ?? row.expiresOn } : row,
  );
}

/** Whoever scans one carton and then types 24 means 24 of that batch, so a line's only lot gives up its own amount. */
export function followingLine(lots: LotValues[] | undefined): LotValues[] | undefined {
  return lots?.length === 1 ? lots.map(({ quantity, packId, packs, ...lot }) => lot) : lots;
}
