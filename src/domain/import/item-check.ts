import { checkItem, type CheckedItem } from '../items/item';
import { ok, problemsOf, refuse, type Problem, type Result } from '../problem';
import { quantityText } from '../quantity';
import { cleanText } from '../text';
import type { KnownItem } from './books';
import { codeOf, isLiteral, labelOf, type Entry } from './entries';
import { cellText, isFilled } from './grid';
import type { FileItem } from './identify';
import { differ, measuredRow, unitOf, type Stock } from './item-stock';
import { readAmount, unitIn } from './numbers';
import { SPREADSHEET_ERROR, spoiledCode } from './skus';
import { isUnitWord } from './unit-words';

/** An item of the file while it is being checked. */
export interface Draft extends FileItem {
  known: KnownItem | undefined;
  /** The name of another item that has this code. */
  otherHolder(code: string): string | undefined;
  /** Lists a repair, should the item be taken. */
  repair(row: Entry, problem: Problem): void;
}

/** An item is still worth having without these. */
const OPTIONAL = ['barcode', 'category', 'threshold', 'notes'] as const;
type Optional = (typeof OPTIONAL)[number];

/** Why a row cannot be added to its item, whose unit is that of the row `measured`. */
export function whyUnreadable(entry: Entry, measured: Entry): Problem | undefined {
  const { line, list, cells } = entry;
  // In a text file, cells beyond the headings mean that a stray separator has pushed the others along.
  const width = (line.sheet.delimiter && list.header.headings.length) || Infinity;
  if (line.cells.slice(width).some(isFilled)) return { code: 'extraCells' };
  const spoiled = spoiledCode(cells.sku);
  if (spoiled) return { ...spoiled, field: 'sku' };
  if (!isLiteral(entry) && SPREADSHEET_ERROR.test(cellText(cells.name)))
    return { code: 'cellError', field: 'name' };

  const field = 'quantity';
  const [fault] = problemsOf(readAmount(cells.quantity, list.decimalMark));
  if (fault) return { ...fault, field };
  const [word, unit] = [unitIn(cells.quantity), unitOf(entry)];
  // An unknown word after a number is taken for a unit only if most quantities have one. It might be "3 Jan" or "2
  // lakh".
  const isUsual = typeof cells.quantity === 'object' || list.columns.quantity?.measures;
  if (word && !isUnitWord(word) && !isUsual && !isFilled(cells.unit)) return { code: 'notANumber', field };
  if (differ(word, unit)) return { code: 'unitsDiffer', unit, field };
  if (entry === measured || !differ(unit, unitOf(measured))) return undefined;
  return { code: 'repeatUnit', row: labelOf(measured), unit: unitOf(measured) };
}

/** A filled cell as it would be typed in the item form. */
function typed(field: Optional, entry: Entry, draft: Draft, { unit, scale }: Stock): Result<string> {
  const cell = entry.cells[field];
  if (field === 'barcode') {
    const barcode = codeOf(entry, field);
    const item = draft.otherHolder(barcode);
    if (item) return refuse({ code: 'duplicateBarcode', barcode, item });
    const spoiled = !isLiteral(entry) && spoiledCode(cell);
    return spoiled ? refuse(spoiled) : ok(barcode);
  }
  if (field !== 'threshold') return ok(cellText(cell));
  if (differ(unitIn(cell), unitOf(measuredRow(draft.rows)) || unit.code))
    return refuse({ code: 'unitsDiffer', unit: unit.code });
  const least = readAmount(cell, entry.list.decimalMark);
  return least.ok ? ok(quantityText(Math.round(least.value * scale))) : least;
}

/** Checks an item as its form would. A detail that the file lacks, or has wrong, stays as it is in the books. */
export function checkDetails(draft: Draft, stock: Stock): Result<CheckedItem> {
  const { rows, sku, name, known, repair } = draft;
  const { unit } = stock;
  const { barcode = '', category = '', notes = '' } = known ?? {};
  const kept = { barcode, category, notes, threshold: known ? quantityText(known.threshold) : '' };
  const values = { ...kept, name, sku, unit: unit.code, wholeOnly: unit.wholeOnly, opening: '' };
  // A file with only one of a product's sizes must not take the size out of its name.
  if (rows[0].variant && known?.name === cleanText(`${name} ${rows[0].variant}`)) values.name = known.name;
  const source = (field: Optional): Entry | undefined => rows.find(({ cells }) => isFilled(cells[field]));
  for (const field of OPTIONAL.filter(source)) {
    const given = typed(field, source(field)!, draft, stock);
    if (given.ok) values[field] = given.value || kept[field];
    else repair(source(field)!, { ...given.problems[0]!, field });
  }

  const checked = checkItem(values, unit, '.');
  for (const problem of problemsOf(checked)) {
    const field = OPTIONAL.find((optional) => optional === problem.field);
    if (!field) return refuse(problem);
    repair(source(field) ?? rows[0], problem);
    values[field] = kept[field];
  }
  return checked.ok ? checked : checkItem(values, unit, '.');
}
