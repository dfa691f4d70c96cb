import type { StockItem } from '../items/stock';
import { ONE, parseOptionalQuantity, quantityText, type DecimalMark } from '../quantity';

/** The typed quantity after more scans. One that cannot be read is left for the typist to mend. */
export function raisedQuantity(typed: string, item: StockItem, scans: number, mark: DecimalMark): string {
  const quantity = parseOptionalQuantity(typed, item.unit, mark);
  return quantity.ok ? quantityText(quantity.value + scans * ONE, mark) : typed;
}
