import { TEXT_LIMITS } from '../limits';
import { combine, ok, refuse, type Result } from '../problem';
import { ONE, type Quantity } from '../quantity';
import { snapshotLine } from '../records/lines';
import type { Line } from '../records/record';
import { checkText, uniqueKey } from '../text';
import { checkLot, UNSAVED_LOT, type GoodsValues, type LotValues } from './lots';
import { parseAmount, totalOf, type Amount } from './packs';
import { checkGoods, lotClashes, type StockRules } from './picking';
import { holdingsIn, isHeldInLots, movementProblem, NO_LOT, type StockItem } from './stock';

export const ADJUST_MODES = ['add', 'remove', 'set'] as const;
export type AdjustMode = (typeof ADJUST_MODES)[number];

/** A change of stock made by hand, without a numbered record, as typed. "Set to" is of one lot. */
export interface StockChangeValues extends GoodsValues {
  mode: AdjustMode | 'receive' | 'giveLots';
  reason: string;
}

export const KIND_OF_MODE = {
  receive: 'receipt',
  add: 'addition',
  remove: 'removal',
  set: 'setTo',
  giveLots: 'lotsGiven',
} as const;

type ChangeValues = Omit<StockChangeValues, 'reason'>;
export type ChangeRules = Pick<StockRules, 'mark' | 'storeId' | 'day'>;

export interface Change {
  line: Line;
  delta: Quantity;
}

/** A line that says how much of one lot is in a store, beside what the books say. */
export function figureLine(
  item: StockItem,
  storeId: number,
  amount: Amount,
  typed?: Pick<LotValues, 'code' | 'expiresOn'>,
): Result<Line & { book: Quantity }> {
  // A figure that names no lot would be saved as stock without one, on top of what the item's lots already hold.
  if (!typed && isHeldInLots(item, storeId)) return refuse({ code: 'lotNeeded', item: item.name });
  const lot = checkLot(typed ?? { code: '' });
  if (!lot.ok) return lot;
  const key = uniqueKey(lot.value.code);
  const held = holdingsIn(item, storeId).find(({ code }) => uniqueKey(code) === key);
  const { quantity } = amount;
  const line = { ...snapshotLine({ item, quantity, remark: '' }), ...amount, book: held?.quantity ?? 0 };
  if (key === '') return ok(line);

  if (!held && !item.tracking) return refuse({ code: 'notTracked', item: item.name });
  const isSerial = item.tracking === 'serial';
  if (isSerial && quantity !== 0 && quantity !== ONE)
    return refuse({ code: 'serialIsOne', lot: lot.value.code });
  const clash = isSerial && (held || quantity === 0) ? undefined : lotClashes(item)(lot.value);
  return clash ? refuse(clash) : ok({ ...line, lots: [{ id: UNSAVED_LOT, ...lot.value, quantity }] });
}

function checkSetTo(item: StockItem, values: ChangeValues, { mark, storeId }: ChangeRules): Result<Change> {
  const amount = parseAmount(values, item, mark);
  const line = amount.ok
    ? figureLine(item, storeId, amount.value, values.lots?.length === 1 ? values.lots[0] : undefined)
    : amount;
  if (!line.ok) return line;
  const { quantity, book } = line.value;
  if (quantity === book) return refuse({ code: 'stockUnchanged', quantity, unit: item.unit.code });
  const problem = movementProblem(item, quantity - book);
  return problem ? refuse(problem) : ok({ line: line.value, delta: quantity - book });
}

const SIGNS = { receive: 1, add: 1, remove: -1, giveLots: 0 };

/** The line and the change that the typed values make. It shows the resulting balance, and it refuses the entry. */
export function checkChange(item: StockItem, values: ChangeValues, rules: ChangeRules): Result<Change> {
  const { mode } = values;
  if (mode === 'set') return checkSetTo(item, values, rules);
  if (mode === 'giveLots' && !item.tracking) return refuse({ code: 'notTracked', item: item.name });
  const goods = checkGoods([values], item, { ...rules, flow: mode === 'remove' ? 'issue' : 'inward' });
  if (!goods.ok) return goods;
  const { quantity, lots = [] } = goods.value;
  // The app cannot know which lot was lost or damaged. So where there are several, the typist must name it.
  const chosen = new Set(values.lots?.map(({ code }) => uniqueKey(code)));
  const codes = [...lots.map(({ code }) => uniqueKey(code)), ...(totalOf(lots) < quantity ? [''] : [])];
  if (
    mode === 'remove' &&
    holdingsIn(item, rules.storeId).length > 1 &&
    codes.some((code) => !chosen.has(code))
  )
    return refuse({ code: 'lotNeeded', item: item.name });
  const available = holdingsIn(item, rules.storeId).find(({ lotId }) => lotId === NO_LOT)?.quantity ?? 0;
  if (mode === 'giveLots' && quantity > available)
    return refuse({ code: 'tooFewWithoutLot', available, unit: item.unit.code });
  return ok({
    line: { ...snapshotLine({ item, quantity, remark: '' }), ...goods.value },
    delta: SIGNS[mode] * quantity,
  });
}

/** An adjustment must say why, since no goods or paper explain it. */
export function checkStockChange(
  item: StockItem | undefined,
  values: StockChangeValues,
  rules: ChangeRules,
): Result<Change & { reason: string }> {
  if (!item) return refuse({ code: 'itemMissing' });
  if (item.archived) return refuse({ code: 'stockArchived', item: item.name });
  const required = ADJUST_MODES.some((mode) => mode === values.mode);
  const checked = combine({
    quantity: checkChange(item, values, rules),
    reason: checkText(values.reason, { max: TEXT_LIMITS.reason, required }),
  });
  return checked.ok ? ok({ ...checked.value.quantity, reason: checked.value.reason }) : checked;
}
