import type { Day } from '../day';
import { isExpired, type LotValues } from '../items/lots';
import { amountValues, totalOf } from '../items/packs';
import type { StockItem } from '../items/stock';
import { quantityText, type DecimalMark } from '../quantity';
import type { LineValues } from './lines';
import type { Line } from './record';
import { hundredthsText } from './values';

// Turns a pass's lines back into typed ones, for Repeat and Reissue.

/** A line with its place on its record, which is a free line's only key. */
export type PlacedLine = Line & { position: number };

export function lineKey({ itemId, position }: PlacedLine): number {
  return itemId ?? -position;
}

function givenValues({ taxCode, rate, taxRate }: Line, mark: DecimalMark): Partial<LineValues> {
  return typeof taxCode === 'string'
    ? { taxCode, rate: hundredthsText(rate, mark), taxRate: hundredthsText(taxRate, mark) }
    : {};
}

/** The same goods on another trip, which picks its own lots, at the item's rate of today if it has one. */
export function repeatedLine(line: PlacedLine, item: StockItem | undefined, mark: DecimalMark): LineValues {
  return {
    itemId: lineKey(line),
    ...amountValues(line, item?.packs, mark),
    remark: '',
    ...(line.itemId === null && {
      free: { description: line.name, unit: { code: line.unit, wholeOnly: false } },
    }),
    ...(typeof item?.rate !== 'number' && givenValues(line, mark)),
  };
}

/**
 * A line's lots as if they had been typed. A lot that had expired by `day` was confirmed then, and is not asked about
 * again. A single batch gets no quantity of its own, so that it follows the line's.
 */
export function chosenLots({ quantity, lots }: Line, day: Day, mark: DecimalMark): LotValues[] | undefined {
  if (!lots?.length) return undefined;
  const rest = quantity - totalOf(lots);
  const parts = rest > 0 ? [...lots, { code: '', expiresOn: null, quantity: rest }] : lots;
  return parts.map((part) => ({
    code: part.code,
    quantity: parts.length > 1 ? quantityText(part.quantity, mark) : '',
    expiredOk: isExpired(part.expiresOn, day),
  }));
}

/** The very same goods, on the pass that replaces the one of `day`. */
export function reissuedLine(
  line: PlacedLine,
  item: StockItem | undefined,
  day: Day,
  mark: DecimalMark,
): LineValues {
  const lots = chosenLots(line, day, mark) ?? (item?.tracking ? [{ code: '' }] : undefined);
  return { ...repeatedLine(line, item, mark), ...givenValues(line, mark), remark: line.remark, lots };
}
