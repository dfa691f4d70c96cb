import type { Day } from '../../day';
import { checkLot, type Tracking } from '../../items/lots';
import { totalOf } from '../../items/packs';
import { TEXT_LIMITS } from '../../limits';
import { atField, ok, refuse, type Result } from '../../problem';
import { isWhole, ONE, type Quantity } from '../../quantity';
import { checkText, uniqueKey } from '../../text';
import { codeOf, isLiteral, type Entry } from '../entries';
import { cellIn, isFilled, type Cell } from '../grid';
import type { Draft } from '../item-check';
import { differ, unitOf, type Stock } from '../item-stock';
import { figureOf } from '../numbers';
import { readExpiry } from './expiry';
import { storeNameOf } from './store-columns';

/** An item's stock of one lot in one store. `store` and `code` are empty where the file names none. */
export interface Part {
  store: string;
  code: string;
  expiresOn: Day | null;
  quantity: Quantity;
}

type Share = Pick<Part, 'store' | 'quantity'>;

const partKey = ({ store, code }: Pick<Part, 'store' | 'code'>): string =>
  `${uniqueKey(store)}\t${uniqueKey(code)}`;

/** Adds up the parts that are of one lot in one store. */
export function mergedParts(parts: readonly Part[]): Map<string, Part> {
  const merged = new Map<string, Part>();
  for (const part of parts) {
    const earlier = merged.get(partKey(part));
    if (earlier) earlier.quantity += part.quantity;
    else merged.set(partKey(part), { ...part });
  }
  return merged;
}

/** What a row holds in each store. Where each store has a column, an empty cell beside a filled one is none. */
export function sharesOf(entry: Entry, byGodown: boolean): Share[] {
  const { line, list, cells, breakdown } = entry;
  const share = (store: string, cell: Cell): Share => ({ store, quantity: figureOf(cell, list.decimalMark) });
  if (list.stores[0])
    return list.stores.map((column) => share(storeNameOf(column.name), cellIn(line, column)));
  const whole = share(codeOf(entry, 'store'), cells.quantity);
  if (!byGodown || !breakdown || breakdown.some((row) => differ(unitOf(row), unitOf(entry)))) return [whole];
  const shares = breakdown.map((row) => share(codeOf(row, 'name'), row.cells.quantity));
  return Math.abs(totalOf(shares) - whole.quantity) < 1 ? shares : [whole];
}

export function serialsOf(entry: Entry): string[] {
  const text = codeOf(entry, 'serial');
  return (isLiteral(entry) ? [text] : text.split(/ ?[,;] ?/)).filter(Boolean);
}

/** Makes the parts add up to the item's stock again, after they were rounded and those below zero were raised. */
function settle(parts: Part[], { quantity, scale, unit }: Stock): void {
  const step = scale > 1 && unit.wholeOnly ? ONE : 1;
  const short = new Set(parts.flatMap((part) => (part.quantity < 0 ? part.store : [])));
  for (const part of parts) part.quantity = Math.max(0, Math.round((part.quantity * scale) / step) * step);
  let excess = totalOf(parts) - quantity;
  const inTurn = [...parts].sort(
    (a, b) => Number(short.has(b.store)) - Number(short.has(a.store)) || b.quantity - a.quantity,
  );
  for (const part of inTurn) {
    const taken = Math.min(excess, part.quantity);
    part.quantity -= taken;
    excess -= taken;
  }
}

/** Shares an item's stock out among the stores, batches and serial numbers that its rows name. */
export function partsOf(
  { rows, repair }: Draft,
  stock: Stock,
  byGodown: boolean,
): Result<{ parts: Part[]; tracking?: Tracking }> {
  const numbered = rows.filter((row) => serialsOf(row).length > 0);
  const misfit = numbered.find((row) => {
    const fits = ({ quantity }: { quantity: number }): boolean =>
      [0, serialsOf(row).length * ONE].includes(quantity);
    return !stock.unit.wholeOnly || stock.scale > 1 || !sharesOf(row, byGodown).every(fits);
  });
  if (misfit) repair(misfit, { code: 'serialsLeftOut' });
  const bySerial = numbered.length > 0 && !misfit;

  const found: Part[] = [];
  const expiries = new Map<string, Day>();
  for (const row of rows) {
    const expiry = codeOf(row, 'expiry');
    const day = expiry ? readExpiry(expiry, row.list.dateOrder) : undefined;
    if (expiry && !day) repair(row, { code: 'notAnExpiry', field: 'expiry' });
    // Goods with a date and no batch are known by their date.
    const codes =
      bySerial && serialsOf(row)[0] ? serialsOf(row) : [bySerial ? '' : codeOf(row, 'batch') || (day ?? '')];
    for (const code of codes) {
      const lot = atField(bySerial ? 'serial' : 'batch', checkLot({ code }));
      if (!lot.ok) return lot;
      const other = expiries.get(uniqueKey(code)) ?? day;
      if (code && day && other) expiries.set(uniqueKey(code), day < other ? day : other);
      if (code && day && other !== day) repair(row, { code: 'twoExpiries', lot: code });
      for (const { store, quantity } of isFilled(row.cells.quantity) ? sharesOf(row, byGodown) : []) {
        const name = atField('store', checkText(store, { max: TEXT_LIMITS.storeName }));
        if (!name.ok) return name;
        found.push({ store, code, expiresOn: null, quantity: quantity / codes.length });
      }
    }
  }

  const parts = [...mergedParts(found).values()];
  if (stock.quantity > 0 && parts.some(({ quantity }) => quantity <= -1))
    repair(rows[0], { code: 'partBelowZero' });
  settle(parts, stock);
  for (const part of parts) {
    part.expiresOn = expiries.get(uniqueKey(part.code)) ?? null;
    if (bySerial && part.code && part.quantity > ONE) return refuse({ code: 'lotRepeated', lot: part.code });
    if (stock.unit.wholeOnly && !isWhole(part.quantity))
      return refuse({ code: 'notWhole', unit: stock.unit.code });
  }
  return ok({ parts, tracking: bySerial ? 'serial' : parts.some(({ code }) => code) ? 'batch' : undefined });
}
