import { NOT_SKU_CHARACTERS } from '../items/item';
import type { Problem } from '../problem';
import { cleanText, uniqueKey } from '../text';
import type { KnownItem } from './books';
import { cellText, type Cell } from './grid';

/** What people write where there is no code. */
const PLACEHOLDER = /^(?:[^\p{L}\p{N}]*|n\/a|n\.a\.?|s\/n|s\/c|null|none|nan|нет|б\/н)$/iu;
const SPREADSHEET_ERROR = /^#(?:N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!)$/;
const SHORTENED = /^\d(?:[.,]\d+)?e\+\d+$/i;
/** A spreadsheet keeps 15 digits of a number, and makes the rest 0. */
const EXACT_BELOW = 1e15;
const SLUG_LENGTH = 20;
const HASH_LENGTH = 4;

export function isSpreadsheetError(text: string): boolean {
  return SPREADSHEET_ERROR.test(text);
}

/** Why the cell's code cannot be trusted, if a spreadsheet has spoiled it. */
export function spoiledCode(cell: Cell): Problem | undefined {
  if (typeof cell === 'number' ? cell >= EXACT_BELOW : SHORTENED.test(cell.trim()))
    return { code: 'lostDigits' };
  return isSpreadsheetError(cellText(cell)) ? { code: 'cellError' } : undefined;
}

/** The code in a cell, or '' where it has none. A leading apostrophe only told a spreadsheet to keep the zeros. */
export function codeIn(cell: Cell): string {
  const text = cleanText(cellText(cell));
  return PLACEHOLDER.test(text) ? '' : text.replace(/^'(?=\d+$)/, '');
}

export function repairSku(code: string): string {
  return code.replace(NOT_SKU_CHARACTERS, '-');
}

/** The start of the name, and a hash of all of it: the same on every device and in every later import. */
function skuFromName(nameKey: string): string {
  let hash = 0x811c9dc5;
  for (let at = 0; at < nameKey.length; at++) hash = Math.imul(hash ^ nameKey.charCodeAt(at), 0x01000193);
  const slug = [...repairSku(nameKey.toUpperCase())].slice(0, SLUG_LENGTH).join('');
  const suffix = (hash >>> 0).toString(36).toUpperCase().padStart(HASH_LENGTH, '0').slice(-HASH_LENGTH);
  return `${slug}-${suffix}`.replace(/-+/g, '-').replace(/^-/, '');
}

/**
 * Gives a function that finds the SKU for a row without one: that of a known item with the same name, so that
 * importing again adds nothing, or else a new one. `inFile` holds the keys of the SKUs that other rows have.
 */
export function skuGenerator(
  known: readonly KnownItem[],
  inFile: Iterable<string>,
): (name: string) => string {
  const taken = new Set(inFile);
  const namesakes = new Map<string, KnownItem[]>();
  for (const item of [...known].reverse()) {
    if (taken.has(item.skuKey)) continue;
    const key = uniqueKey(item.name);
    const list = namesakes.get(key);
    if (list) list.push(item);
    else namesakes.set(key, [item]);
  }
  const copies = new Map<string, number>();
  return (name) => {
    const nameKey = uniqueKey(name);
    const base = skuFromName(nameKey);
    let sku = namesakes.get(nameKey)?.pop()?.sku;
    while (sku === undefined || taken.has(uniqueKey(sku))) {
      const copy = (copies.get(base) ?? 0) + 1;
      copies.set(base, copy);
      sku = copy === 1 ? base : `${base}-${copy}`;
    }
    taken.add(uniqueKey(sku));
    return sku;
  };
}
