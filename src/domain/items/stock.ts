import type { Day } from '../day';
import type { Problem } from '../problem';
import { MAX_QUANTITY, type Quantity, type Unit } from '../quantity';
import type { Tracking } from './lots';
import { totalOf, type Pack } from './packs';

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

export interface ItemHolding extends Omit<Holding, 'itemId'> {
  store: string;
  /** Empty for stock that has no lot. */
  code: string;
  expiresOn: Day | null;
  quantity: Quantity;
}

/** An item as the ledger and a record's lines need it. */
export interface StockItem {
  id: number;
  name: string;
  sku: string;
  unit: Unit;
  /** Over every store and lot. */
  quantity: Quantity;
  threshold: Quantity;
  archived: boolean;
  /** The smallest first. */
  packs?: Pack[];
  tracking?: Tracking | null;
  shelf?: string;
  taxCode?: string;
  rate?: number | null;
  taxRate?: number | null;
  /** Where its stock is, with a row of zero for a store that has none. Lists of items leave this and `lent` out. */
  holdings?: ItemHolding[];
  /** Its lots that are out on loan, each with the number of the pass. */
  lent?: { code: string; expiresOn: Day | null; number: string }[];
}

/** Until an item's holdings have been read, all its stock is taken to be here. */
export function holdingsIn({ holdings, quantity }: StockItem, storeId: number): ItemHolding[] {
  return (holdings ?? [{ storeId, store: '', lotId: NO_LOT, code: '', expiresOn: null, quantity }]).filter(
    (holding) => holding.storeId === storeId && holding.quantity > 0,
  );
}

export function stockIn(item: StockItem, storeId: number): Quantity {
  return totalOf(holdingsIn(item, storeId));
}

export function isHeldInLots(item: StockItem, storeId: number): boolean {
  return holdingsIn(item, storeId).some(({ lotId }) => lotId !== NO_LOT);
}

export function stockByStore(item: StockItem): Pick<ItemHolding, 'storeId' | 'store' | 'quantity'>[] {
  const names = new Map(item.holdings?.map(({ storeId, store }) => [storeId, store]));
  return [...names].map(([storeId, store]) => ({ storeId, store, quantity: stockIn(item, storeId) }));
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

/** A shortage in one store, which names the other store that has the most. */
export function storeShortageProblem(
  item: StockItem,
  storeId: number,
  wanted: Quantity,
): Problem | undefined {
  const available = stockIn(item, storeId);
  if (available >= wanted) return undefined;
  const stores = stockByStore(item).sort((one, other) => other.quantity - one.quantity);
  const here = stores.find((each) => each.storeId === storeId);
  const most = stores.find((each) => each !== here && each.quantity > 0);
  const facts = { item: item.name, available, wanted, unit: item.unit.code };
  return here && most
    ? { code: 'overStoreStock', ...facts, store: here.store, elsewhere: most.quantity, other: most.store }
    : { code: 'overStock', ...facts };
}

/** Why the item's stock may not change by `delta`, if it may not. */
export function movementProblem(item: Stocked, delta: Quantity): Problem | undefined {
  return delta > 0 && item.quantity + delta > MAX_QUANTITY
    ? { code: 'stockCap', item: item.name, max: MAX_QUANTITY }
    : shortageProblem(item, delta);
}
