import type { Day } from '../day';
import { readGoods, type GoodsValues, type Tracked } from '../items/lots';
import { totalOf } from '../items/packs';
import { fillFrom, takeChosen, withLots } from '../items/picking';
import { NO_LOT, type StockItem } from '../items/stock';
import { MAX_LINES } from '../limits';
import { allOf, atField, ok, problemsOf, refuse, type Result } from '../problem';
import type { DecimalMark, Quantity } from '../quantity';
import { checkPastDay } from './late';
import { byItem, checkLine, lineField, type LineRules, type LineValues } from './lines';
import { NO_DUE_DATE, type Line, type LineLot } from './record';

/** A line of a returnable pass that is not yet settled. `quantity` is what is still out. */
export interface OutLine extends Tracked {
  position: number;
  /** Goods that are not stock have no item, so their line's position, made negative, stands in for the id. */
  itemId: number;
  name: string;
  sku: string;
  quantity: Quantity;
  /** What is out of each lot, and under `NO_LOT` what has none. It is empty where nothing has a lot. */
  lots?: LineLot[];
}

/** How much of an item came back or is written off, as typed. Nothing typed means none. */
export interface SettledValues extends GoodsValues {
  itemId: number;
  /** In job work, this much was used up, and these came back in its place. */
  madeInto?: LineValues[];
}

export function usedField(itemId: number): `used-${number}` {
  return `used-${itemId}`;
}

export function madeField(itemId: number, madeItemId: number): string {
  return `made-${itemId}-${madeItemId}`;
}

export function isOverdue(dueOn: Day, today: Day): boolean {
  return dueOn !== NO_DUE_DATE && dueOn < today;
}

export function checkReturnDay(day: Day, issuedOn: Day, today: Day): Result<Day> {
  const checked = checkPastDay(day, today);
  return checked.ok && day < issuedOn ? refuse({ code: 'returnBeforeIssue', issuedOn }) : checked;
}

/** The part of a line that these values settle, if any. `before` is what the same record has settled of it already. */
function settlePart(
  typed: readonly SettledValues[],
  out: OutLine,
  before: readonly Line[],
  mark: DecimalMark,
): Result<Line[]> {
  const isNone = (values: SettledValues): boolean =>
    !values.lots?.length &&
    problemsOf(readGoods([values], out, mark)).some(
      ({ code }) => code === 'required' || code === 'notAboveZero',
    );
  const given = typed.filter((values) => !isNone(values));
  if (given.length === 0) return ok([]);
  const goods = readGoods(given, out, mark);
  if (!goods.ok) return goods;
  const { amount } = goods.value;
  const { position, itemId, name, sku, unit } = out;
  if (out.quantity === 0) return refuse({ code: 'notOut' });
  if (amount.quantity + totalOf(before) > out.quantity)
    return refuse({ code: 'moreThanOut', item: name, out: out.quantity, unit: unit.code });

  const gone = new Map(before.flatMap((line) => line.lots ?? []).map((lot) => [lot.id, lot.quantity]));
  gone.set(NO_LOT, totalOf(before) - totalOf(before.flatMap((line) => line.lots ?? [])));
  const lent = out.lots?.length
    ? out.lots
    : [{ id: NO_LOT, code: '', expiresOn: null, quantity: out.quantity }];
  const offered = lent
    .map((lot) => ({ ...lot, quantity: lot.quantity - (gone.get(lot.id) ?? 0) }))
    .filter(({ quantity }) => quantity > 0);
  const chosen = takeChosen(goods.value, offered, out);
  if (!chosen.ok) return chosen;
  const { taken, rest } = chosen.value;
  // Only the typist knows which of several lots came back.
  if (rest > 0 && offered.length > 1 && amount.quantity < totalOf(offered))
    return refuse({ code: 'lotNeeded', item: name });
  const settled = withLots(amount, fillFrom(offered, taken, rest).parts);
  return ok([
    {
      itemId: itemId < 0 ? null : itemId,
      name,
      sku,
      unit: unit.code,
      ...settled,
      book: null,
      remark: '',
      settles: position,
    },
  ]);
}

/** The items that job work may come back as, and where and when they do. */
export interface Making extends Omit<LineRules, 'flow' | 'mark'> {
  items: ReadonlyMap<number, StockItem>;
}

function settleLine(
  typed: readonly SettledValues[],
  out: OutLine,
  mark: DecimalMark,
  making?: Making,
): Result<Line[]> {
  const worked = typed.filter(({ madeInto }) => making && madeInto);
  const plain = typed.filter((values) => !worked.includes(values));
  const back = atField(lineField(out.itemId), settlePart(plain, out, [], mark));
  if (!back.ok || !making) return back;

  const field = usedField(out.itemId);
  const used = atField(field, settlePart(worked, out, back.value, mark));
  const made = allOf(
    [...byItem(worked.flatMap(({ madeInto = [] }) => madeInto))].map(([itemId, group]) => {
      const line = checkLine(group, making.items.get(itemId), { ...making, flow: 'inward', mark });
      return line.ok
        ? line
        : refuse(...line.problems.map((each) => ({ ...each, field: madeField(out.itemId, itemId) })));
    }),
  );
  if (!used.ok || !made.ok) return refuse(...problemsOf(used), ...problemsOf(made));
  if (used.value.length === 0 && made.value.length > 0) return refuse({ code: 'required', field });
  if (used.value.length > 0 && made.value.length === 0) return refuse({ code: 'nothingMade', field });
  return ok([
    ...back.value,
    ...used.value.map((line) => ({ ...line, usedUp: true })),
    ...made.value.map((line) => ({ ...line, madeFrom: out.position })),
  ]);
}

/** The lines of a return or a write-off in the pass's order; or the problem of every failing line. */
export function checkSettledLines(
  typed: readonly SettledValues[],
  out: readonly OutLine[],
  mark: DecimalMark,
  making?: Making,
): Result<Line[]> {
  const groups = byItem(typed);
  const notOut = [...groups.keys()]
    .filter((itemId) => !out.some((line) => line.itemId === itemId))
    .map((itemId) => ({
      itemId,
      position: 0,
      name: '',
      sku: '',
      unit: { code: '', wholeOnly: false },
      quantity: 0,
    }));
  const settled = allOf(
    [...out, ...notOut].map((line) => settleLine(groups.get(line.itemId) ?? [], line, mark, making)),
  );
  if (!settled.ok) return settled;
  const lines = settled.value.flat();
  if (lines.length > MAX_LINES) return refuse({ code: 'tooManyLines', max: MAX_LINES, lines: lines.length });
  return lines.length > 0 ? ok(lines) : refuse({ code: 'noQuantities' });
}
