import { checkItem, type CheckedItem } from '../items/item';
import { unitChangeProblem } from '../items/item-edit';
import { problemsOf, type Problem } from '../problem';
import { isWhole, MAX_QUANTITY, ONE, quantityText, type Unit } from '../quantity';
import { cleanText, uniqueKey } from '../text';
import type { KnownItem } from './books';
import { findingFor, labelOf, type Entry } from './entries';
import type { Field } from './fields';
import type { Finding } from './findings';
import { cellText, isFilled } from './grid';
import { codeOf, isLiteral, type FileItem } from './identify';
import { figureOf, readAmount, unitIn } from './numbers';
import { SPREADSHEET_ERROR, spoiledCode } from './skus';
import { builtInUnit, isUnitWord, unitInHeading, unitKey } from './unit-words';

/** An item is still worth having without these. */
const OPTIONAL = ['barcode', 'category', 'threshold', 'notes'] as const;
/** Other spellings of the whole-number units, under which they can be split. A later file's "pcs" still fits them. */
const SPLITTABLE: Record<string, string> = { pcs: 'unit', box: 'boxes' };
/** In thousandths: the error of a spreadsheet's binary fractions, which is not worth a word. */
const NOISE = 1e-4;

const differ = (unit: string, other: string): boolean =>
  unit !== '' && other !== '' && unitKey(unit) !== unitKey(other);

function unitOf(entry: Entry): string {
  const { fileColumns, columns } = entry.list;
  const heading = fileColumns[columns.quantity ?? -1]?.heading.text ?? '';
  return codeOf(entry, 'unit') || unitIn(entry.cells.quantity) || unitInHeading(heading);
}

/** Why a row cannot be added to its item, whose unit is that of the row `measured`. */
function whyUnreadable(entry: Entry, measured: Entry): Finding | undefined {
  const { line, list, cells } = entry;
  const refused = (problem: Problem, field?: Field): Finding => findingFor('refused', entry, problem, field);
  // In a text file, cells beyond the headings mean that a stray separator has pushed the others along.
  const width = (line.sheet.delimiter && list.header.headings.length) || Infinity;
  if (line.cells.slice(width).some(isFilled)) return refused({ code: 'extraCells' });
  const spoiled = spoiledCode(cells.sku);
  if (spoiled) return refused(spoiled, 'sku');
  if (!isLiteral(entry) && SPREADSHEET_ERROR.test(cellText(cells.name)))
    return refused({ code: 'cellError' }, 'name');

  const amount = readAmount(cells.quantity, list.decimalMark);
  if (!amount.ok) return refused(amount.problems[0]!, 'quantity');
  const [word, unit] = [unitIn(cells.quantity), unitOf(entry)];
  // Where most quantities have a unit after them, so has this one. Elsewhere it may be "3 Jan" or "2 lakh".
  const isUsual =
    typeof cells.quantity === 'object' || list.fileColumns[list.columns.quantity ?? -1]?.measures;
  if (word && !isUnitWord(word) && !isUsual && !isFilled(cells.unit))
    return refused({ code: 'notANumber' }, 'quantity');
  if (differ(word, unit)) return refused({ code: 'unitsDiffer', unit }, 'quantity');
  if (entry === measured || !differ(unit, unitOf(measured))) return undefined;
  return refused({ code: 'repeatUnit', row: labelOf(measured), unit: unitOf(measured) });
}

/**
 * Adds up an item's rows, and only then checks it as the item form would. Without an item, the findings say which
 * rows are at fault. `units` holds the store's units by key, and gains the new ones.
 */
export function checkFileItem(
  { rows, sku, name, problem: doubt }: FileItem,
  known: KnownItem | undefined,
  units: Map<string, Unit>,
): { item?: CheckedItem; findings: Finding[] } {
  const [first] = rows;
  const refused = (problem: Problem, field?: Field): { findings: Finding[] } => ({
    findings: rows.map((row) => findingFor('refused', row, problem, field)),
  });
  const measured = rows.find(unitOf) ?? first;
  const findings = rows.flatMap((row) => whyUnreadable(row, measured) ?? []);
  if (findings.length > 0) return { findings };
  if (name === '' || doubt) return refused(doubt ?? { code: 'noName' });
  const repaired = (problem: Problem): unknown => findings.push(findingFor('repaired', first, problem));

  const stored = (code: string, wholeOnly = false): Unit => units.get(uniqueKey(code)) ?? { code, wholeOnly };
  const unitFor = (text: string): Unit =>
    known && !differ(text, known.unit.code)
      ? known.unit
      : stored(
          (!isLiteral(first) && builtInUnit(text)) || cleanText(text) || 'pcs',
          cellText(first.cells.wholeOnly) === '1',
        );
  let unit = unitFor(unitOf(measured));
  const exact = rows.reduce((sum, { cells, list }) => sum + figureOf(cells.quantity, list.decimalMark), 0);
  let quantity = Math.max(Math.round(exact + NOISE), 0);

  const smaller = codeOf(measured, 'smallerUnit');
  const perUnit = figureOf(measured.cells.perUnit, measured.list.decimalMark) / ONE;
  // A third of a box of 12 is written 0.333, and is 4 pieces.
  const pieces = Math.round((quantity * perUnit) / ONE) * ONE;
  const isEven = Math.abs(pieces - quantity * perUnit) <= perUnit / 2;
  const wantsSmaller = known
    ? unit !== known.unit && !differ(smaller, known.unit.code)
    : unit.wholeOnly && !isWhole(quantity) && isEven;
  const scale = smaller && perUnit > 1 && wantsSmaller ? perUnit : 1;
  if (exact < -NOISE) repaired({ code: 'belowZero', quantity: Math.round(exact) });
  if (scale > 1) {
    unit = unitFor(smaller);
    quantity = isEven ? pieces : Math.round(quantity * scale);
    repaired({ code: 'inSmallerUnit', quantity, unit: unit.code });
  } else if (exact > 0 && Math.abs(exact - quantity) > NOISE) repaired({ code: 'rounded', quantity });
  if (quantity > MAX_QUANTITY) return refused({ code: 'tooLarge', max: MAX_QUANTITY }, 'quantity');

  if (unit.wholeOnly && !isWhole(quantity)) {
    if (unit === known?.unit && (known.quantity > 0 || known.moved))
      return refused({ code: 'notWhole', unit: unit.code }, 'quantity');
    unit = stored(SPLITTABLE[unit.code] ?? `${unit.code}.`);
    repaired({ code: 'unitAssumed', unit: unit.code });
  }
  if (known && unit.code !== known.unit.code) {
    const problem = unitChangeProblem(known, unit);
    if (known.quantity > 0) return refused({ code: 'unitKept', unit: known.unit.code, newUnit: unit.code });
    if (problem) return refused(problem);
  }

  const kept = {
    barcode: known?.barcode ?? '',
    category: known?.category ?? '',
    threshold: known ? quantityText(known.threshold) : '',
    notes: known?.notes ?? '',
  };
  const values = { ...kept, name, sku, unit: unit.code, wholeOnly: unit.wholeOnly, opening: '' };
  // A file with only one of a product's sizes must not take the size out of its name.
  if (first.variant && known?.name === cleanText(`${name} ${first.variant}`)) values.name = known.name;
  const source = (field: Field): Entry => rows.find(({ cells }) => isFilled(cells[field])) ?? first;
  const leaveOut = (field: (typeof OPTIONAL)[number], problem: Problem | undefined): void => {
    if (!problem) return;
    findings.push(findingFor('repaired', source(field), problem, field));
    values[field] = kept[field];
  };
  values.category = cellText(source('category').cells.category) || kept.category;
  values.notes = cellText(source('notes').cells.notes) || kept.notes;
  values.barcode = codeOf(source('barcode'), 'barcode') || kept.barcode;
  if (!isLiteral(first)) leaveOut('barcode', spoiledCode(source('barcode').cells.barcode));
  const { cells, list } = source('threshold');
  const least = readAmount(cells.threshold, list.decimalMark);
  if (!least.ok) leaveOut('threshold', least.problems[0]);
  else if (differ(unitIn(cells.threshold), unitOf(measured) || unit.code))
    leaveOut('threshold', { code: 'unitsDiffer', unit: unit.code });
  else if (isFilled(cells.threshold)) values.threshold = quantityText(Math.round(least.value * scale));

  let checked = checkItem(values, unit, '.');
  if (!checked.ok) {
    for (const field of OPTIONAL)
      leaveOut(
        field,
        problemsOf(checked).find((problem) => problem.field === field),
      );
    checked = checkItem(values, unit, '.');
  }
  if (!checked.ok) return refused(checked.problems[0]!, checked.problems[0]!.field as Field);
  units.set(uniqueKey(unit.code), unit);
  checked.value.opening = quantity;
  return { item: checked.value, findings };
}
