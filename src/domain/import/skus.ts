import { NOT_SKU_CHARACTERS } from '../items/item';
import { TEXT_LIMITS } from '../limits';
import type { Problem } from '../problem';
import { cleanText, uniqueKey } from '../text';
import { cellText, type Cell } from './grid';

/** What people write where there is no code. */
const PLACEHOLDER = /^(?:[^\p{L}\p{N}]*|n\/a|n\.a\.?|s\/n|s\/c|null|none|nan|нет|б\/н)$/iu;
export const SPREADSHEET_ERROR = /^#(?:N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!)$/;
const SHORTENED = /^\d(?:[.,]\d+)?e\+\d+$/i;
/** A spreadsheet keeps 15 digits of a number, and makes the rest 0. */
const EXACT_BELOW = 1e15;
const SLUG_LENGTH = 20;
const HASH_LENGTH = 4;

/** Why the cell's code cannot be trusted, if a spreadsheet has spoiled it. */
export function spoiledCode(cell: Cell): Problem | undefined {
  if (typeof cell === 'number' ? cell >= EXACT_BELOW : SHORTENED.test(cellText(cell)))
    return { code: 'lostDigits' };
  return SPREADSHEET_ERROR.test(cellText(cell)) ? { code: 'cellError' } : undefined;
}

/** The code in a cell, or '' where it has none. A leading apostrophe only told a spreadsheet to keep the zeros. */
export function codeIn(cell: Cell): string {
  const text = cleanText(cellText(cell));
  return text === '' || PLACEHOLDER.test(text) ? '' : text.replace(/^'(?=\d+$)/, '');
}

/** The start of a text, and a hash of all of it: the same on every device and in every later import. */
export function skuFrom(text: string, length = SLUG_LENGTH): string {
  const key = uniqueKey(text);
  let hash = 0x811c9dc5;
  for (let at = 0; at < key.length; at++) hash = Math.imul(hash ^ key.charCodeAt(at), 0x01000193);
  const slug = [...key.toUpperCase().replace(NOT_SKU_CHARACTERS, '-')].slice(0, length).join('');
  const suffix = (hash >>> 0).toString(36).toUpperCase().padStart(HASH_LENGTH, '0').slice(-HASH_LENGTH);
  return `${slug}-${suffix}`.replace(/-+/g, '-').replace(/^-/, '');
}

export function repairSku(code: string): string {
  const sku = code.replace(NOT_SKU_CHARACTERS, '-');
  return sku.length > TEXT_LIMITS.sku ? skuFrom(code, TEXT_LIMITS.sku - HASH_LENGTH - 1) : sku;
}
