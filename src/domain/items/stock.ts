import type { Day } from '../day';
import type { Problem } from '../problem';
import { MAX_QUANTITY, type Quantity, type Unit } from '../quantity';

export const MOVEMENT_TYPES = [
  'opening',
  'receive',
  'adjust',
  'issue',
  'return',
  'inward',
  'count',
  'transfer',
] as const;
export type MovementType = (typeof MOVEMENT_TYPES)[number];

/** A record's own movement, the reverse of one, or a count's correction of its difference when the past changes. */
export type MovementEffect = 'entry' | 'undo' | 'takeUp';

export const FIRST_STORE = 1;
export const NO_LOT = 0;

/** The goods of one item and lot in one store. Stock is kept, counted and corrected by holding. */
export interface Holding {
  itemId: number;
  storeId: number;
  lotId: number;
}

export function holdingKey({ itemId, storeId, lotId }: Holding): string {
  return `${itemId} ${storeId} ${lotId}`;
}

export interface Movement extends Holding {
  /** An undoing or a change of date keeps the type of what it corrects, so that sums by type come out net. */
  type: MovementType;
  effect: MovementEffect;
  day: Day;
  delta: Quantity;
  /** The record that is undone or moved, or the count that takes up a change. Otherwise the record being entered. */
  sourceId?: number;
  /** A change of date posts a pair: one takes the goods off the old day, and one puts them on the new. */
  redated?: 'off' | 'on' | null;
  /** The first count that these goods moved before, where that count was in the books already. */
  beforeCountId?: number | null;
}

/** An item as the ledger and a record's lines need it. */
export interface StockItem {
  id: number;
  name: string;
  sku: string;
  unit: Unit;
  quantity: Quantity;
  threshold: Quantity;
  archived: boolean;
}

export type Marker = 'red' | 'amber' | null;

export function stockMarker({ quantity, threshold }: Pick<StockItem, 'quantity' | 'threshold'>): Marker {
  if (quantity <= 0 || quantity * 2 < threshold) return 'red';
  return quantity < threshold ? 'amber' : null;
}

type Stocked = Pick<StockItem, 'name' | 'unit' | 'quantity'>;

export function shortageProblem({ name, unit, quantity }: Stocked, delta: Quantity): Problem | undefined {
  if (quantity + delta >= 0) return undefined;
  return { code: 'overStock', item: name, available: quantity, wanted: -delta, unit: unit.code };
}

/** Why the item's stock may not change by `delta`, if it may not. */
export function movementProblem(item: Stocked, delta: Quantity): Problem | undefined {
  return delta > 0 && item.quantity + delta > MAX_QUANTITY
    ? { code: 'stockCap', item: item.name, max: MAX_QUANTITY }
    : shortageProblem(item, delta);
}
