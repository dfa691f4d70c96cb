import { TEXT_LIMITS } from '../limits';
import { combine, ok, refuse, type Result } from '../problem';
import { parsePositiveQuantity, parseQuantity, type DecimalMark, type Quantity } from '../quantity';
import { movementProblem, type StockItem } from './stock';
import { checkText } from '../text';

export const ADJUST_MODES = ['add', 'remove', 'set'] as const;
export type AdjustMode = (typeof ADJUST_MODES)[number];

/** A change of stock made by hand, without a numbered record, as typed. */
export interface StockChangeValues {
  mode: AdjustMode | 'receive';
  quantity: string;
  reason: string;
}

export const KIND_OF_MODE = { receive: 'receipt', add: 'addition', remove: 'removal', set: 'setTo' } as const;

/** The change that a typed quantity makes. It shows the resulting balance, and it refuses the entry. */
export function checkDelta(
  item: StockItem,
  { mode, quantity }: Pick<StockChangeValues, 'mode' | 'quantity'>,
  mark: DecimalMark,
): Result<Quantity> {
  const parsed = (mode === 'set' ? parseQuantity : parsePositiveQuantity)(quantity, item.unit, mark);
  if (!parsed.ok) return parsed;
  const typed = parsed.value;
  const delta = { receive: typed, add: typed, remove: -typed, set: typed - item.quantity }[mode];
  if (delta === 0) return refuse({ code: 'stockUnchanged', quantity: item.quantity, unit: item.unit.code });
  const problem = movementProblem(item, delta);
  return problem ? refuse(problem) : ok(delta);
}

/** An adjustment must say why, since no goods or paper explain it. */
export function checkStockChange(
  item: StockItem | undefined,
  values: StockChangeValues,
  mark: DecimalMark,
): Result<{ item: StockItem; delta: Quantity; reason: string }> {
  if (!item) return refuse({ code: 'itemMissing' });
  if (item.archived) return refuse({ code: 'stockArchived', item: item.name });
  const checked = combine({
    quantity: checkDelta(item, values, mark),
    reason: checkText(values.reason, { max: TEXT_LIMITS.reason, required: values.mode !== 'receive' }),
  });
  return checked.ok ? ok({ item, delta: checked.value.quantity, reason: checked.value.reason }) : checked;
}
