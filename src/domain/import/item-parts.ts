import type { Day } from '../day';
import { checkLot, type Tracking } from '../items/lots';
import { totalOf } from '../items/packs';
import { TEXT_LIMITS } from '../limits';
import { atField, ok, refuse, type Result } from '../problem';
import { isWhole, ONE, type Quantity } from '../quantity';
import { checkText, uniqueKey } from '../text';
import { findingFor, type Entry } from './entries';
import { readExpiry } from './expiry';
import type { Finding } from './findings';
import { isFilled } from './grid';
import { codeOf, isLiteral, type Rows } from './identify';
import type { Stock } from './item-stock';
import { figureOf } from './numbers';

/** An item's stock of one lot in one store. `store` and `code` are empty where the file names none. */
export interface Part {
  store: string;
  code: string;
  expiresOn: Day | null;
  quantity: Quantity;
}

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
function sharesOf(entry: Entry): Pick<Part, 'store' | 'quantity'>[] {
  const { line, list, cells } = entry;
  if (!isFilled(cells.quantity)) return [];
  return list.stores.length > 0
    ? list.stores.map(({ store, index }) => ({
        store,
        quantity: figureOf(line.cells[index], list.decimalMark),
      }))
    : [{ store: codeOf(entry, 'store'), quantity: figureOf(cells.quantity, list.decimalMark) }];
}

function serialsOf(entry: Entry): string[] {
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
  rows: Rows,
  stock: Stock,
  findings: Finding[],
): Result<{ parts: Part[]; tracking?: Tracking }> {
  const numbered = rows.filter((row) => serialsOf(row).length > 0);
  const misfit = numbered.find((row) => {
    const fits = ({ quantity }: { quantity: number }): boolean =>
      [0, serialsOf(row).length * ONE].includes(quantity);
    return !stock.unit.wholeOnly || stock.scale > 1 || !sharesOf(row).every(fits);
  });
  if (misfit) findings.push(findingFor('repaired', misfit, { code: 'serialsLeftOut' }));
  const bySerial = numbered.length > 0 && !misfit;

  const found: Part[] = [];
  const expiries = new Map<string, Day>();
  for (const row of rows) {
    const expiry = codeOf(row, 'expiry');
    const day = expiry ? readExpiry(expiry, row.list.dateOrder) : undefined;
    if (expiry && !day) findings.push(findingFor('repaired', row, { code: 'notAnExpiry' }, 'expiry'));
    // Goods with a date and no batch are known by their date.
    const codes =
      bySerial && serialsOf(row)[0] ? serialsOf(row) : [bySerial ? '' : codeOf(row, 'batch') || (day ?? '')];
    for (const code of codes) {
      const lot = atField(bySerial ? 'serial' : 'batch', checkLot({ code }));
      if (!lot.ok) return lot;
      const other = expiries.get(uniqueKey(code)) ?? day;
      if (code && day && other) expiries.set(uniqueKey(code), day < other ? day : other);
      if (code && day && other !== day)
        findings.push(findingFor('repaired', row, { code: 'twoExpiries', lot: code }));
      for (const { store, quantity } of sharesOf(row)) {
        const name = atField('store', checkText(store, { max: TEXT_LIMITS.storeName }));
        if (!name.ok) return name;
        found.push({ store, code, expiresOn: null, quantity: quantity / codes.length });
      }
    }
  }

  const parts = [...mergedParts(found).values()];
  if (stock.quantity > 0 && parts.some(({ quantity }) => quantity <= -1))
    findings.push(findingFor('repaired', rows[0], { code: 'partBelowZero' }));
  settle(parts, stock);
  for (const part of parts) {
    part.expiresOn = expiries.get(uniqueKey(part.code)) ?? null;
    if (bySerial && part.code && part.quantity > ONE) return refuse({ code: 'lotRepeated', lot: part.code });
    if (stock.unit.wholeOnly && !isWhole(part.quantity))
      return refuse({ code: 'notWhole', unit: stock.unit.code });
  }
  return ok({ parts, tracking: bySerial ? 'serial' : parts.some(({ code }) => code) ? 'batch' : undefined });
}
