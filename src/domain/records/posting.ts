import { groupBy, sumOf } from '../collections';
import type { Day } from '../day';
import { totalOf } from '../items/packs';
import {
  holdingKey,
  movementProblem,
  NO_LOT,
  shortageProblem,
  type Holding,
  type Movement,
} from '../items/stock';
import type { Problem } from '../problem';
import { isWhole, type Quantity, type Unit } from '../quantity';
import { KINDS, type RecordKind } from './kinds';
import { lineField } from './lines';
import type { Line } from './record';

/** A line's quantity by lot. */
export function lotParts({ quantity, lots }: Line): { lotId: number; quantity: Quantity }[] {
  const parts = (lots ?? []).map((lot) => ({ lotId: lot.id, quantity: lot.quantity }));
  const rest = quantity - totalOf(parts);
  return rest > 0 || parts.length === 0 ? [...parts, { lotId: NO_LOT, quantity: rest }] : parts;
}

export interface Entry {
  kind: RecordKind;
  day: Day;
  storeId: number;
  toStoreId?: number | null;
  lines: readonly Line[];
}

/** What a record's lines do to stock. A figure that agrees with the books gives a movement of zero. */
export function movementsOf({ kind, day, storeId, toStoreId, lines }: Entry): Movement[] {
  const { moves, figures } = KINDS[kind];
  if (!moves) return [];
  return lines.flatMap((line) => {
    const { itemId, book } = line;
    if (itemId === null || line.usedUp) return [];
    // Among an import's figures, a line with no book figure is a new item's opening stock.
    const type = figures && book === null ? 'opening' : moves.type;
    return lotParts(line).flatMap(({ lotId, quantity }) => {
      const delta = book === null ? moves.sign * quantity : quantity - book;
      const movement: Movement = { itemId, storeId, lotId, day, type, effect: 'entry', delta };
      if (kind === 'lotsGiven') return [{ ...movement, lotId: NO_LOT, delta: -delta }, movement];
      return toStoreId ? [movement, { ...movement, storeId: toStoreId, delta: -delta }] : [movement];
    });
  });
}

export function byHolding<Row extends Holding>(rows: readonly Row[]): Map<string, Row[]> {
  return groupBy(rows, holdingKey);
}

export interface HeldStock extends Holding {
  /** The item's name, with the lot and the store where there are any. */
  name: string;
  unit: Unit;
  quantity: Quantity;
  /** The item's stock over every store and lot. */
  total: Quantity;
  /** The store's name, if it is archived. */
  archivedStore?: string | null;
}

export type DayChange = Pick<Movement, 'day' | 'delta'>;

export function netChange(changes: readonly Pick<Movement, 'delta'>[]): Quantity {
  return sumOf(changes, ({ delta }) => delta);
}

/** Why a holding cannot take these movements, if it cannot. */
export function postingProblem(held: HeldStock, movements: readonly Movement[]): Problem | undefined {
  const net = netChange(movements);
  if (held.archivedStore && net > 0) return { code: 'storeArchived', store: held.archivedStore };
  // Goods that come back were in the books before, so the cap on stock never turns them away.
  const capped = movements.some(
    ({ effect, redated, type }) => effect === 'entry' && !redated && type !== 'return' && type !== 'transfer',
  );
  const problem: Problem | undefined =
    held.unit.wholeOnly && !isWhole(net)
      ? { code: 'wouldSplit', item: held.name, unit: held.unit.code }
      : (shortageProblem(held, net) ??
        (capped ? movementProblem({ ...held, quantity: held.total }, net) : undefined));
  return problem && { ...problem, field: lineField(held.itemId) };
}

/** Refuses movements that would make a day close below zero. `posted` is what the books hold after their first day. */
export function closingProblem(
  held: HeldStock,
  movements: readonly DayChange[],
  posted: readonly DayChange[],
): Problem | undefined {
  const days = new Map<Day, { before: Quantity; added: Quantity }>();
  for (const { day } of [...movements, ...posted]) days.set(day, { before: 0, added: 0 });
  for (const [changes, sum] of [
    [posted, 'before'],
    [movements, 'added'],
  ] as const) {
    for (const { day, delta } of changes) {
      const sums = days.get(day);
      if (sums) sums[sum] += delta;
    }
  }
  let closing = held.quantity - netChange(posted);
  let change = 0;
  for (const [day, { before, added }] of [...days].sort(([one], [other]) => (one < other ? -1 : 1))) {
    closing += before + added;
    change += added;
    if (closing < 0 && change < 0)
      return { code: 'dayBelowZero', item: held.name, day, field: lineField(held.itemId) };
  }
  return undefined;
}

/**
 * Gives each movement the item's total after it. One that would take its holding below zero is put after the others.
 */
export function withBalances(
  movements: readonly Movement[],
  stock: readonly HeldStock[],
): (Movement & { balance: Quantity })[] {
  const left = new Map(stock.map((held) => [holdingKey(held), held.quantity]));
  const [first, waiting]: [Movement[], Movement[]] = [[], []];
  for (const movement of movements) {
    const key = holdingKey(movement);
    const after = (left.get(key) ?? 0) + movement.delta;
    if (after >= 0) left.set(key, after);
    (after >= 0 ? first : waiting).push(movement);
  }
  const totals = new Map(stock.map((held) => [held.itemId, held.total]));
  return [...first, ...waiting].map((movement) => {
    const balance = (totals.get(movement.itemId) ?? 0) + movement.delta;
    totals.set(movement.itemId, balance);
    return { ...movement, balance };
  });
}
