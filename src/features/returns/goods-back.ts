import type { GoodsValues, LotValues } from '@/domain/items/lots';
import { isBlankAmount, parseAmount, raisedAmount, totalOf, type AmountValues } from '@/domain/items/packs';
import { NO_LOT } from '@/domain/items/stock';
import { ok, refuse, type Result } from '@/domain/problem';
import { quantityText, type DecimalMark } from '@/domain/quantity';
import type { Line, LineLot } from '@/domain/records/record';
import type { OutLine } from '@/domain/records/returns';
import { uniqueKey } from '@/domain/text';

// What is typed for one line of a return or a write-off.

export const NOTHING: GoodsValues = { quantity: '' };

export function isSerial(line: OutLine, { code }: Pick<LotValues, 'code'>): boolean {
  return line.tracking === 'serial' && code !== '';
}

/** Such a line has no quantity of its own: serial numbers are ticked, and each batch has a field. */
export function goesByLot(line: OutLine): boolean {
  const { lots = [] } = line;
  return lots.length > 1 || lots.some((lot) => isSerial(line, lot));
}

/** What was typed without its blanks and zeros, or null if that leaves nothing. */
export function given(line: OutLine, typed: GoodsValues, mark: DecimalMark): GoodsValues | null {
  const isSome = (amount: Partial<AmountValues>): boolean => {
    const read = parseAmount(amount, line, mark);
    return read.ok ? read.value.quantity > 0 : !isBlankAmount(amount);
  };
  const lots = (typed.lots ?? []).filter((lot) => isSerial(line, lot) || isSome(lot));
  return lots.length > 0 || isSome(typed) ? { ...typed, lots } : null;
}

/** Sets what is typed for one lot. Null takes the lot off. */
export function withLot(typed: GoodsValues, code: string, amount: Partial<AmountValues> | null): GoodsValues {
  const before = typed.lots?.find((lot) => lot.code === code);
  const others = (typed.lots ?? []).filter((lot) => lot !== before);
  return { ...typed, lots: amount ? [...others, { ...before, ...amount, code }] : others };
}

/** All that is out on a line, but for what the same return has `used` up. */
export function everythingOf(line: OutLine, used: Line | undefined, mark: DecimalMark): GoodsValues {
  const text = (quantity: number): string => (quantity > 0 ? quantityText(quantity, mark) : '');
  const usedInAll = used?.quantity ?? 0;
  if (!goesByLot(line)) return { quantity: text(line.quantity - usedInAll) };
  const usedLots = used?.lots ?? [];
  const usedOf = ({ id }: LineLot): number =>
    id === NO_LOT ? usedInAll - totalOf(usedLots) : totalOf(usedLots.filter((lot) => lot.id === id));
  const lots = (line.lots ?? []).map((lot) => ({
    code: lot.code,
    quantity: text(lot.quantity - usedOf(lot)),
  }));
  return { ...NOTHING, lots: lots.filter(({ quantity }) => quantity !== '') };
}

export function findLot(line: OutLine, code: string): LineLot | undefined {
  const key = uniqueKey(code);
  return line.lots?.find((lot) => uniqueKey(lot.code) === key);
}

/** After one scan of the line's item or one of its packs, which may name a lot. A serial number counts once. */
export function withScan(
  line: OutLine,
  typed: GoodsValues,
  scanned: { lot?: string; packId?: number | null },
  mark: DecimalMark,
): Result<GoodsValues> {
  const once = { packId: scanned.packId, times: 1 };
  const lot = scanned.lot ? findLot(line, scanned.lot) : undefined;
  if (scanned.lot && !lot && line.lots?.length) return refuse({ code: 'lotNotHere', lot: scanned.lot });
  if (!goesByLot(line)) return ok(raisedAmount(typed, line, once, mark));
  if (!lot) return refuse({ code: 'lotNeeded', item: line.name });
  const before = typed.lots?.find(({ code }) => code === lot.code) ?? {};
  return ok(withLot(typed, lot.code, isSerial(line, lot) ? {} : raisedAmount(before, line, once, mark)));
}
