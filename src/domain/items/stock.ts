import type { Problem } from '../problem';
import { MAX_QUANTITY, type Quantity, type Unit } from '../quantity';

export const MOVEMENT_TYPES = [
  'opening',
  'receive',
  'adjust',
  'issue',
  'cancelReturn',
  'return',
  'inward',
  'cancelInward',
  'count',
] as const;
export type MovementType = (typeof MOVEMENT_TYPES)[number];

/** Goods that come back were in the books before, so the cap on stock never turns them away. */
const UNCAPPED: readonly MovementType[] = ['cancelReturn', 'return'];

/** An item as the ledger and a document's lines need it. */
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

/** Why the item's stock may not change by `delta`, if it may not. */
export function movementProblem(item: StockItem, type: MovementType, delta: Quantity): Problem | undefined {
  const balance = item.quantity + delta;
  if (balance < 0) {
    return {
      code: 'overStock',
      item: item.name,
      available: item.quantity,
      wanted: -delta,
      unit: item.unit.code,
    };
  }
  if (delta > 0 && balance > MAX_QUANTITY && !UNCAPPED.includes(type)) {
    return { code: 'stockCap', item: item.name, max: MAX_QUANTITY };
  }
  return undefined;
}
