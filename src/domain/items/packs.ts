import { sumOf } from '../collections';
import { ok, refuse, type Result } from '../problem';
import {
  isWhole,
  MAX_QUANTITY,
  ONE,
  parseOptionalQuantity,
  quantityText,
  type DecimalMark,
  type Quantity,
  type Unit,
} from '../quantity';
import { cleanText } from '../text';

export interface Pack {
  id: number;
  name: string;
  /** In the item's unit. */
  size: Quantity;
}

/** A quantity as typed: loose units, packs, or both. */
export interface AmountValues {
  quantity: string;
  packId?: number;
  packs?: string;
}

/** A quantity in the item's unit, with the pack that part of it was given in. */
export interface Amount {
  quantity: Quantity;
  packName?: string | null;
  packSize?: Quantity | null;
  /** How many packs were given. The rest of the quantity is loose. */
  packQuantity?: Quantity | null;
}

export interface Packed {
  unit: Unit;
  packs?: readonly Pack[];
}

/** "2 box + 30 pcs". */
export interface InPacks extends Omit<Pack, 'id'> {
  packs: Quantity;
  loose: Quantity;
}

export function isBlankAmount({ quantity = '', packs = '' }: Partial<AmountValues>): boolean {
  return cleanText(quantity + packs) === '';
}

export function totalOf(parts: readonly { quantity: Quantity }[]): Quantity {
  return sumOf(parts, ({ quantity }) => quantity);
}

function parsePacks(
  { packId, packs = '' }: Partial<AmountValues>,
  item: Packed,
  mark: DecimalMark,
): Result<Amount> {
  const count = parseOptionalQuantity(packs, { code: '', wholeOnly: false }, mark);
  if (!count.ok) return count;
  if (count.value === 0) return ok({ quantity: 0 });
  const pack = item.packs?.find(({ id }) => id === packId);
  if (!pack) return refuse({ code: 'packMissing' });
  const quantity = (count.value * pack.size) / ONE;
  if (quantity > MAX_QUANTITY) return refuse({ code: 'tooLarge', max: MAX_QUANTITY });
  if (!Number.isInteger(quantity)) return refuse({ code: 'tooManyDecimals' });
  if (item.unit.wholeOnly && !isWhole(quantity))
    return refuse({ code: 'packSplits', quantity, unit: item.unit.code });
  return ok({ quantity, packName: pack.name, packSize: pack.size, packQuantity: count.value });
}

/** Reads an amount of zero or more. */
export function parseAmount(typed: Partial<AmountValues>, item: Packed, mark: DecimalMark): Result<Amount> {
  if (isBlankAmount(typed)) return refuse({ code: 'required' });
  const packed = parsePacks(typed, item, mark);
  if (!packed.ok) return packed;
  const loose = parseOptionalQuantity(typed.quantity ?? '', item.unit, mark);
  if (!loose.ok) return loose;
  const quantity = packed.value.quantity + loose.value;
  return quantity > MAX_QUANTITY
    ? refuse({ code: 'tooLarge', max: MAX_QUANTITY })
    : ok({ ...packed.value, quantity });
}

export function parsePositiveAmount(
  typed: Partial<AmountValues>,
  item: Packed,
  mark: DecimalMark,
): Result<Amount> {
  const parsed = parseAmount(typed, item, mark);
  return parsed.ok && parsed.value.quantity === 0 ? refuse({ code: 'notAboveZero' }) : parsed;
}

/** A line has one pack, so the sum keeps the first, and any other counts as loose units. */
export function sumAmounts(amounts: readonly Amount[]): Amount {
  const quantity = totalOf(amounts);
  const { packName, packSize } = amounts.find((each) => each.packQuantity) ?? {};
  if (!packName) return { quantity };
  const packQuantity = sumOf(amounts, (each) => (each.packName === packName ? (each.packQuantity ?? 0) : 0));
  return { quantity, packName, packSize, packQuantity };
}

/** A recorded amount as it would be typed today: in its pack if the item still has that very pack, or else in units. */
export function amountValues(
  amount: Amount,
  packs: readonly Pack[] = [],
  mark: DecimalMark = '.',
): AmountValues {
  const given = linePacks(amount);
  const pack = packs.find(({ name, size }) => name === given?.name && size === given.size);
  if (!given || !pack) return { quantity: quantityText(amount.quantity, mark) };
  const quantity = given.loose === 0 ? '' : quantityText(given.loose, mark);
  return { quantity, packId: pack.id, packs: quantityText(given.packs, mark) };
}

export function linePacks({ quantity, packName, packSize, packQuantity }: Amount): InPacks | null {
  if (!packName || !packSize || !packQuantity) return null;
  return {
    name: packName,
    size: packSize,
    packs: packQuantity,
    loose: quantity - (packQuantity * packSize) / ONE,
  };
}

/** Stock in the largest pack that it fills. */
export function inPacks(quantity: Quantity, packs: readonly Pack[] = []): InPacks | null {
  const pack = packs.filter(({ size }) => size <= quantity).at(-1);
  if (!pack) return null;
  const { name, size } = pack;
  return { name, size, packs: Math.floor(quantity / size) * ONE, loose: quantity % size };
}

/** The amount after more scans of the unit or of a pack. One that cannot be read is left for the typist to mend. */
export function raisedAmount(
  { quantity = '', packId, packs }: Partial<AmountValues>,
  item: Packed,
  scanned: { packId?: number | null; times: number },
  mark: DecimalMark,
): AmountValues {
  const raise = (typed: string, by: Quantity, unit: Unit): string => {
    const parsed = parseOptionalQuantity(typed, unit, mark);
    return parsed.ok ? quantityText(parsed.value + scanned.times * by, mark) : typed;
  };
  const pack = item.packs?.find(({ id }) => id === scanned.packId);
  return pack && (pack.id === packId || isBlankAmount({ packs }))
    ? { quantity, packId: pack.id, packs: raise(packs ?? '', ONE, { code: pack.name, wholeOnly: false }) }
    : { quantity: raise(quantity, pack?.size ?? ONE, item.unit), packId, packs };
}
