import { checkItem, type CheckedItem } from '../items/item';
import { trackingProblem } from '../items/item-edit';
import { extraCodes } from '../items/item-extras';
import { TRACKINGS, type Tracking } from '../items/lots';
import type { Problem } from '../problem';
import { quantityText, type Unit } from '../quantity';
import { cleanText, uniqueKey } from '../text';
import type { KnownItem } from './books';
import { findingFor, labelOf, type Entry } from './entries';
import { extrasOf } from './extras';
import type { Field } from './fields';
import type { Finding } from './findings';
import { cellText, isFilled } from './grid';
import { readHeading } from './headings';
import { codeOf, isLiteral, type FileItem } from './identify';
import { partsOf } from './item-parts';
import { differ, packOf, stockOf, unitOf } from './item-stock';
import { readAmount, unitIn } from './numbers';
import { place, type Placed, type Places } from './placing';
import { SPREADSHEET_ERROR, spoiledCode } from './skus';
import { isUnitWord } from './unit-words';

/** An item is still worth having without these. */
const OPTIONAL = ['barcode', 'category', 'threshold', 'notes'] as const;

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

interface Surroundings {
  /** The store's units by key. It gains the new ones. */
  units: Map<string, Unit>;
  places: Places;
  /** The name of another item that has this code. */
  otherHolder(code: string): string | undefined;
}

function statedTracking({ cells }: Entry): Tracking | undefined {
  const { matches } = readHeading(cellText(cells.tracking));
  return TRACKINGS.find((tracking) => matches[tracking]);
}

/**
 * Adds up an item's rows, and only then checks it as the item form would. Without an item, the findings say which
 * rows are at fault.
 */
export function checkFileItem(
  { rows, sku, name, problem: doubt }: FileItem,
  known: KnownItem | undefined,
  { units, places, otherHolder }: Surroundings,
): { item?: CheckedItem; parts?: Placed[]; findings: Finding[] } {
  const [first] = rows;
  const refused = (problem: Problem): { findings: Finding[] } => ({
    findings: rows.map((row) => findingFor('refused', row, problem, problem.field as Field | undefined)),
  });
  const measured = rows.find(unitOf) ?? first;
  const findings = rows.flatMap((row) => whyUnreadable(row, measured) ?? []);
  if (findings.length > 0) return { findings };
  if (name === '' || doubt) return refused(doubt ?? { code: 'noName' });
  const stock = stockOf(rows, known, units);
  if (!stock.ok) return refused(stock.problems[0]!);
  const { quantity, unit, scale, repairs } = stock.value;
  for (const repair of repairs) findings.push(findingFor('repaired', first, repair));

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
  if (known && extraCodes(known).some(({ code }) => uniqueKey(code) === uniqueKey(values.barcode)))
    values.barcode = kept.barcode;
  if (!isLiteral(first)) leaveOut('barcode', spoiledCode(source('barcode').cells.barcode));
  const { cells, list } = source('threshold');
  const least = readAmount(cells.threshold, list.decimalMark);
  if (!least.ok) leaveOut('threshold', least.problems[0]);
  else if (differ(unitIn(cells.threshold), unitOf(measured) || unit.code))
    leaveOut('threshold', { code: 'unitsDiffer', unit: unit.code });
  else if (isFilled(cells.threshold)) values.threshold = quantityText(Math.round(least.value * scale));

  let checked = checkItem(values, unit, '.');
  if (!checked.ok) {
    const faults = new Map(checked.problems.map((problem) => [problem.field, problem]));
    for (const field of OPTIONAL) leaveOut(field, faults.get(field));
    checked = checkItem(values, unit, '.');
  }
  if (!checked.ok) return refused(checked.problems[0]!);

  const shared = partsOf(rows, stock.value, findings);
  if (!shared.ok) return refused(shared.problems[0]!);
  const tracking = shared.value.tracking ?? statedTracking(first) ?? known?.tracking;
  const hasLots = [...(known?.holdings ?? []), ...(known?.lent ?? [])].some(({ code }) => code);
  if (known && trackingProblem({ ...known, hasLots: hasLots || known.beingCounted }, tracking))
    return refused({ code: 'trackingLocked' });
  if (tracking === 'serial' && !unit.wholeOnly) return refused({ code: 'serialNeedsWhole', unit: unit.code });
  const placed = place(rows, shared.value.parts, known, tracking, places);
  if (!placed.ok) return refused(placed.problems[0]!);
  if (!placed.value) findings.push(findingFor('repaired', first, { code: 'stockKept' }));
  // Stock that is only now being given its batches or stores is not worth a word.
  for (const { store, code, book } of (placed.value ?? []).filter(
    ({ leftOut }) => leftOut && known?.holdings,
  )) {
    const holding = [store, code].filter(Boolean).join(' · ');
    if (holding)
      findings.push(findingFor('repaired', first, { code: 'holdingLeftOut', holding, quantity: book }));
  }

  units.set(uniqueKey(unit.code), unit);
  const item = Object.assign(
    checked.value,
    extrasOf(
      rows,
      checked.value,
      { known, scale, pack: packOf(measured, stock.value), otherHolder },
      findings,
    ),
  );
  item.opening = quantity;
  if (tracking && tracking !== known?.tracking) item.tracking = tracking;
  return { item, parts: placed.value ?? [], findings };
}
