import { checkSku, EMPTY_ITEM, type ItemValues } from './item';
import type { Problem } from '../problem';
import { isWhole, type Unit } from '../quantity';
import type { Tracking } from './lots';
import type { StockItem } from './stock';
import { cleanText, searchKey, uniqueKey } from '../text';

/** What holds an item to its unit: figures already written down in it. */
export interface UnitTies {
  /** It has a movement beyond its opening stock. */
  moved: boolean;
  /** It has an entry in a stock count that is not posted yet. */
  beingCounted: boolean;
}

/** Why the item may not take this unit, if it may not. */
export function unitChangeProblem(item: StockItem & UnitTies, unit: Unit): Problem | undefined {
  if (uniqueKey(unit.code) === uniqueKey(item.unit.code)) return undefined;
  if (item.moved) return { code: 'unitLocked', unit: item.unit.code };
  if (item.beingCounted) return { code: 'unitBeingCounted' };
  if (unit.wholeOnly && !isWhole(item.quantity)) {
    return { code: 'stockNotWhole', quantity: item.quantity, unit: item.unit.code, newUnit: unit.code };
  }
  return undefined;
}

/** Why the item may not be tracked this way, if it may not. `hasLots` says that a lot is in stock, lent or being counted. */
export function trackingProblem(
  item: Pick<StockItem, 'tracking'> & { hasLots: boolean },
  tracking: Tracking | null | undefined,
): Problem | undefined {
  const changes = item.tracking && tracking !== undefined && tracking !== item.tracking;
  return changes && item.hasLots ? { code: 'trackingLocked', field: 'tracking' } : undefined;
}

/** The start of a proposed SKU. It is in Latin letters, which every kind of barcode can hold. */
export function skuStem(name: string): string {
  return /[A-Z]{2,3}/.exec(searchKey(name).toUpperCase())?.[0] ?? 'ITM';
}

/** One word with a digit in it, which is seldom an item's name. */
export function looksLikeCode(text: string): boolean {
  return /\d/.test(text) && !/\s/.test(text);
}

/** EAN-8, UPC, EAN-13 and ITF-14: the maker's code on a product, not the store's own. */
const PRODUCT_CODE = /^(?:\d{8}|\d{12,14})$/;

/** A new item from a code that no item has. It serves as the SKU where it can, so only a name is left to type. */
export function itemFromCode(scanned: string): ItemValues {
  const code = cleanText(scanned);
  const fitsSku = checkSku(code).ok;
  return {
    ...EMPTY_ITEM,
    sku: fitsSku ? code : '',
    barcode: !fitsSku || PRODUCT_CODE.test(code) ? code : '',
  };
}
