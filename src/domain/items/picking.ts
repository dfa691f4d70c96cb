import type { Day } from '../day';
import { MAX_SERIALS } from '../limits';
import { ok, refuse, type Problem, type Result } from '../problem';
import type { DecimalMark, Quantity } from '../quantity';
import type { LineLot } from '../records/record';
import { cleanText, uniqueKey } from '../text';
import {
  isExpired,
  lotsIn,
  readGoods,
  UNSAVED_LOT,
  type Goods,
  type GoodsValues,
  type LotValues,
} from './lots';
import { isBlankAmount, totalOf, type Amount } from './packs';
import { movementProblem, NO_LOT, storeShortageProblem, type StockItem } from './stock';

// Which lots a line's goods are of: named as they come in, and chosen or picked as they go out.

/** Whether lines take stock out or bring it in. */
export type LineFlow = 'issue' | 'inward';

export interface StockRules {
  flow: LineFlow;
  mark: DecimalMark;
  storeId: number;
  /** The day on which the goods move, which decides what has expired. */
  day: Day;
  /** A late entry is checked against the stock of its own day. The ledger does that as it is entered. */
  late?: boolean;
}

export type LotAmount = Amount & { lots?: LineLot[] };

/** Takes the chosen lots out of those `offered`. `rest` is what the line needs beyond them. */
export function takeChosen(
  { amount, chosen }: Goods,
  offered: readonly LineLot[],
  { name, unit }: Pick<StockItem, 'name' | 'unit'>,
): Result<{ taken: LineLot[]; rest: Quantity }> {
  const byKey = new Map(chosen.length > 0 ? offered.map((lot) => [uniqueKey(lot.code), lot]) : []);
  const taken: LineLot[] = [];
  let rest = amount.quantity - totalOf(chosen);
  for (const { key, code, quantity: typed, lotIndex } of chosen) {
    const lot = byKey.get(key);
    if (!lot) return refuse({ code: 'lotNotHere', lot: code || name, lotIndex });
    if (typed > lot.quantity)
      return refuse({
        code: 'lotShort',
        lot: lot.code || name,
        available: lot.quantity,
        unit: unit.code,
        lotIndex,
      });
    const quantity = typed || Math.min(rest, lot.quantity);
    if (typed === 0) rest -= quantity;
    taken.push({ ...lot, quantity });
  }
  return ok({ taken, rest });
}

/** A line lists only real lots. Any of its quantity beyond their sum is stock with no lot. */
export function withLots(amount: Amount, parts: readonly LineLot[]): LotAmount {
  const lots = parts.filter(({ id, quantity }) => id !== NO_LOT && quantity > 0);
  return lots.length > 0 ? { ...amount, lots } : amount;
}

/** Adds to what is `taken` from each lot in turn, until `wanted` is found. */
export function fillFrom(
  offered: readonly LineLot[],
  taken: readonly LineLot[],
  wanted: Quantity,
): { parts: LineLot[]; rest: Quantity } {
  const parts = new Map(taken.map((lot) => [lot.id, lot]));
  let rest = wanted;
  for (const lot of offered) {
    if (rest === 0) break;
    const before = parts.get(lot.id)?.quantity ?? 0;
    const more = Math.min(rest, lot.quantity - before);
    parts.set(lot.id, { ...lot, quantity: before + more });
    rest -= more;
  }
  return { parts: [...parts.values()], rest };
}

/** A serial number that is not here may be on loan, which is more use to know. */
function withLoan(problem: Problem, item: StockItem): Problem {
  const clash = problem.code === 'lotNotHere' && lotClashes(item)({ code: problem.lot, expiresOn: null });
  return clash && clash.code === 'serialOut' ? { ...clash, lotIndex: problem.lotIndex } : problem;
}

function pickLots(goods: Goods, item: StockItem, { storeId, day }: StockRules): Result<LotAmount> {
  const offered = lotsIn(item, storeId).map(({ lotId, code, expiresOn, quantity }) => ({
    id: lotId,
    code,
    expiresOn,
    quantity,
  }));
  const chosen = takeChosen(goods, offered, item);
  if (!chosen.ok) return refuse(...chosen.problems.map((problem) => withLoan(problem, item)));
  const { taken } = chosen.value;
  for (const [at, { expiredOk, lotIndex }] of goods.chosen.entries()) {
    const { code, expiresOn, quantity } = taken[at] as LineLot;
    if (quantity > 0 && !expiredOk && isExpired(expiresOn, day))
      return refuse({ code: 'lotExpired', lot: code, day: expiresOn as Day, lotIndex });
  }
  const fresh = offered.filter(({ expiresOn }) => !isExpired(expiresOn, day));
  const { parts, rest } = fillFrom(fresh, taken, chosen.value.rest);
  const { quantity } = goods.amount;
  if (rest > 0 && totalOf(offered) >= quantity)
    return refuse({ code: 'restExpired', item: item.name, available: quantity - rest, unit: item.unit.code });
  return parts.length > MAX_SERIALS
    ? refuse({ code: 'tooManySerials', max: MAX_SERIALS })
    : ok(withLots(goods.amount, parts));
}

/** Why a serial number cannot be new, or why a batch cannot have this expiry, going by what is in stock or lent. */
export function lotClashes(
  item: StockItem,
): (lot: Pick<LineLot, 'code' | 'expiresOn'>) => Problem | undefined {
  const known = knownLots(item);
  return ({ code, expiresOn }) => {
    const same = known.get(uniqueKey(code));
    if (!same) return undefined;
    if (item.tracking === 'serial')
      return same.number
        ? { code: 'serialOut', lot: same.code, number: same.number }
        : { code: 'serialInStock', lot: same.code };
    return expiresOn && same.expiresOn && expiresOn !== same.expiresOn
      ? { code: 'expiryDiffers', lot: same.code, day: same.expiresOn }
      : undefined;
  };
}

/**
 * The lots that are in stock or lent. For a late entry, a lot that arrived after its day shows a quantity of 0. Such a
 * batch is kept, for its expiry. Such a serial number is left out, since it was not yet taken.
 */
function knownLots({
  holdings = [],
  lent = [],
  tracking,
}: StockItem): Map<string, { code: string; expiresOn: Day | null; number?: string }> {
  const held = holdings.filter(({ quantity }) => quantity > 0 || tracking !== 'serial');
  return new Map([...held, ...lent].map((lot) => [uniqueKey(lot.code), lot]));
}

/** The lots of goods that come in. With `partly`, some of the goods may have none, as opening stock may. */
export function nameLots({ amount, chosen }: Goods, item: StockItem, partly = false): Result<LotAmount> {
  if (!item.tracking) return ok(amount);
  const [known, clashOf] = [knownLots(item), lotClashes(item)];
  const lots: LineLot[] = [];
  let rest = amount.quantity - totalOf(chosen);
  for (const lot of chosen.filter(({ code }) => code !== '')) {
    const quantity = lot.quantity || rest;
    if (lot.quantity === 0) rest = 0;
    const problem = quantity === 0 ? ({ code: 'lotEmpty', lot: lot.code } as const) : clashOf(lot);
    if (problem) return refuse({ ...problem, lotIndex: lot.lotIndex });
    const same = known.get(lot.key);
    lots.push({
      id: UNSAVED_LOT,
      code: same?.code ?? lot.code,
      expiresOn: lot.expiresOn ?? same?.expiresOn ?? null,
      quantity,
    });
  }
  const quantity = amount.quantity - totalOf(lots);
  return quantity > 0 && (!partly || chosen.some(({ code }) => code === ''))
    ? refuse({
        code: item.tracking === 'serial' ? 'serialsMissing' : 'batchMissing',
        quantity,
        unit: item.unit.code,
      })
    : ok(withLots(amount, lots));
}

/** Leaves out the rows of a form in which nothing was typed. */
export function typedLots(lots: readonly LotValues[] = []): LotValues[] {
  return lots.filter(
    (lot) => cleanText([lot.code, lot.through, lot.expiresOn].join('')) !== '' || !isBlankAmount(lot),
  );
}

/** Checks what was typed for one item against its stock, and gives its quantity, pack and lots. */
export function checkGoods(
  typed: readonly GoodsValues[],
  item: StockItem,
  rules: StockRules,
): Result<LotAmount> {
  const goesOut = rules.flow === 'issue';
  const goods = readGoods(
    goesOut ? typed : typed.map((each) => ({ ...each, lots: typedLots(each.lots) })),
    item,
    rules.mark,
  );
  if (!goods.ok) return goods;
  const { quantity } = goods.value.amount;
  const problem = goesOut
    ? storeShortageProblem(item, rules.storeId, quantity)
    : movementProblem(item, quantity);
  if (problem && !rules.late) return refuse(problem);
  return goesOut ? pickLots(goods.value, item, rules) : nameLots(goods.value, item);
}
