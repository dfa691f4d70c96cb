import type { Day } from '../day';
import type { DecimalMark } from '../quantity';
import { uniqueKey } from '../text';
import { readGoods, type GoodsValues, type Tracked } from './lots';
import { amountValues, isBlankAmount, raisedAmount, totalOf } from './packs';
import { typedLots } from './picking';

export interface ScannedLot {
  batch?: string;
  serial?: string;
  expiresOn?: Day;
  packId?: number | null;
}

/** Whether a line has pieces, or is about to have some, whose serial numbers have not been given. */
export function lacksSerials(line: GoodsValues, item: Tracked, mark: DecimalMark): boolean {
  if (item.tracking !== 'serial') return false;
  const lots = typedLots(line.lots);
  const read = readGoods([{ ...line, lots }], item, mark);
  return read.ok ? totalOf(read.value.chosen) < read.value.amount.quantity : lots.length === 0;
}

/** A line's amount and lots after one scan. A serial number counts once, and first fills a quantity already typed. */
export function withScannedLot(
  line: GoodsValues,
  item: Tracked,
  scanned: ScannedLot,
  mark: DecimalMark,
): GoodsValues {
  const lots = typedLots(line.lots);
  const read = readGoods([{ ...line, lots }], item, mark);
  const amount = read.ok && isBlankAmount(line) ? amountValues(read.value.amount, item.packs, mark) : line;
  const once = { packId: scanned.packId, times: 1 };
  const code = item.tracking && scanned[item.tracking];
  if (!code) return { ...raisedAmount(amount, item, once, mark), lots: line.lots };

  const key = uniqueKey(code);
  const same = lots.find((lot) => uniqueKey(lot.code) === key);
  const lot = { code, expiresOn: scanned.expiresOn };
  if (item.tracking === 'serial') {
    const { quantity, packId, packs } = line;
    if (same || (read.ok && read.value.chosen.some((each) => each.key === key)))
      return { quantity, packId, packs, lots };
    const hasRoom = read.ok && totalOf(read.value.chosen) < read.value.amount.quantity;
    return {
      ...(hasRoom ? { quantity, packId, packs } : raisedAmount(amount, item, { times: 1 }, mark)),
      lots: [...lots, lot],
    };
  }
  const raised = {
    ...(same ?? lot),
    ...(same && isBlankAmount(same) ? {} : raisedAmount(same ?? {}, item, once, mark)),
  };
  return {
    ...raisedAmount(amount, item, once, mark),
    lots: same ? lots.map((each) => (each === same ? raised : each)) : [...lots, raised],
  };
}
