import { checkDay, shiftDay, type Day } from '../day';
import { MAX_SERIALS, TEXT_LIMITS } from '../limits';
import { ok, refuse, type Result } from '../problem';
import { ONE, type DecimalMark } from '../quantity';
import { checkText, uniqueKey } from '../text';
import {
  isBlankAmount,
  parsePositiveAmount,
  sumAmounts,
  totalOf,
  type Amount,
  type AmountValues,
  type Packed,
} from './packs';
import { serialRange } from './serials';
import { holdingsIn, type ItemHolding, type StockItem } from './stock';

export const TRACKINGS = ['batch', 'serial'] as const;
export type Tracking = (typeof TRACKINGS)[number];

/** The id of a lot on a line that is not entered yet. Entering finds the lot by its code, or adds it. */
export const UNSAVED_LOT = -1;

export const EXPIRING_DAYS = 90;

/** A batch or serial number as typed. A batch with no amount takes what is left of its line. */
export interface LotValues extends Partial<AmountValues> {
  /** Of goods that go out or come back, an empty code chooses those that have no lot. */
  code: string;
  /** The last of a run of serial numbers that starts at `code`. */
  through?: string;
  expiresOn?: Day | null;
  /** The typist knows that it has expired. */
  expiredOk?: boolean;
}

/** How much of an item, and of which lots. With no amount of its own it is the sum of its lots. */
export interface GoodsValues extends AmountValues {
  lots?: LotValues[];
}

/** A typed lot, read. Its quantity is 0 where it takes what is left. */
export interface ChosenLot extends Amount {
  lotIndex: number;
  code: string;
  key: string;
  expiresOn: Day | null;
  expiredOk: boolean;
}

export interface Goods {
  amount: Amount;
  chosen: ChosenLot[];
}

export type Tracked = Packed & Pick<StockItem, 'tracking'>;

/** Goods may still be used on their day of expiry. */
export function isExpired(expiresOn: Day | null, day: Day): boolean {
  return expiresOn !== null && expiresOn < day;
}

/** The last day of expiry that counts as soon. */
export function expiringBy(today: Day): Day {
  return shiftDay(today, EXPIRING_DAYS);
}

/** An item's stock in a store, in the order in which it goes out: the earliest expiry first, and then the oldest. */
export function lotsIn(item: StockItem, storeId: number): ItemHolding[] {
  const expiry = ({ expiresOn }: ItemHolding): string => expiresOn ?? 'never';
  return holdingsIn(item, storeId).sort((one, other) =>
    expiry(one) === expiry(other) ? one.lotId - other.lotId : expiry(one) < expiry(other) ? -1 : 1,
  );
}

export function checkLot(
  typed: Pick<LotValues, 'code' | 'expiresOn'>,
): Result<{ code: string; expiresOn: Day | null }> {
  const code = checkText(typed.code, { max: TEXT_LIMITS.lot });
  if (!code.ok) return code;
  const expiresOn = typed.expiresOn ? checkDay(typed.expiresOn) : ok(null);
  return expiresOn.ok ? ok({ code: code.value, expiresOn: expiresOn.value }) : expiresOn;
}

function readLot(typed: LotValues, lotIndex: number, item: Tracked, mark: DecimalMark): Result<ChosenLot[]> {
  const lot = checkLot(typed);
  if (!lot.ok) return lot;
  const through = checkText(typed.through ?? '', { max: TEXT_LIMITS.lot });
  if (!through.ok) return through;
  const isSerial = item.tracking === 'serial' && lot.value.code !== '';
  const codes = isSerial && through.value ? serialRange(lot.value.code, through.value) : ok([lot.value.code]);
  if (!codes.ok) return codes;
  const amount =
    isSerial || isBlankAmount(typed)
      ? ok({ quantity: isSerial ? ONE : 0 })
      : parsePositiveAmount(typed, item, mark);
  if (!amount.ok) return amount;
  const shared = {
    ...amount.value,
    lotIndex,
    expiresOn: lot.value.expiresOn,
    expiredOk: typed.expiredOk === true,
  };
  return ok(codes.value.map((code) => ({ ...shared, code, key: uniqueKey(code) })));
}

function readLots(typed: readonly LotValues[], item: Tracked, mark: DecimalMark): Result<ChosenLot[]> {
  const chosen = new Map<string, ChosenLot>();
  for (const [lotIndex, values] of typed.entries()) {
    const read = readLot(values, lotIndex, item, mark);
    if (!read.ok) return refuse(...read.problems.map((problem) => ({ ...problem, lotIndex })));
    for (const lot of read.value) {
      if (chosen.has(lot.key)) return refuse({ code: 'lotRepeated', lot: lot.code, lotIndex });
      chosen.set(lot.key, lot);
    }
    if (chosen.size > MAX_SERIALS) return refuse({ code: 'tooManySerials', max: MAX_SERIALS, lotIndex });
  }
  return ok([...chosen.values()]);
}

/** Reads and merges what was typed for one item. It does not look at stock. */
export function readGoods(typed: readonly GoodsValues[], tracked: Tracked, mark: DecimalMark): Result<Goods> {
  const item =
    tracked.tracking === 'serial' ? { ...tracked, unit: { ...tracked.unit, wholeOnly: true } } : tracked;
  const lots = readLots(
    typed.flatMap((each) => each.lots ?? []),
    item,
    mark,
  );
  if (!lots.ok) return lots;
  const chosen = lots.value;
  if (chosen.length > 0 && typed.every(isBlankAmount)) {
    return chosen.every(({ quantity }) => quantity > 0)
      ? ok({ amount: sumAmounts(chosen), chosen })
      : refuse({ code: 'required' });
  }
  const amounts: Amount[] = [];
  for (const values of typed) {
    const parsed = parsePositiveAmount(values, item, mark);
    if (!parsed.ok) return parsed;
    amounts.push(parsed.value);
  }
  const amount = sumAmounts(amounts);
  const given = totalOf(chosen);
  return given > amount.quantity
    ? refuse({ code: 'lotsExceed', given, quantity: amount.quantity, unit: item.unit.code })
    : ok({ amount, chosen });
}
