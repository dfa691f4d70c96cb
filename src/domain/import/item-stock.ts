import { unitChangeProblem } from '../items/item-edit';
import { ok, refuse, type Result } from '../problem';
import { isWhole, MAX_QUANTITY, ONE, type Quantity, type Unit } from '../quantity';
import { cleanText, uniqueKey } from '../text';
import { codeOf, isLiteral, type Entry, type Rows } from './entries';
import { cellText } from './grid';
import type { Draft } from './item-check';
import { figureOf, unitIn } from './numbers';
import { builtInUnit, unitInHeading, unitKey } from './unit-words';

/**
 * The units that stand in for pcs and box where the stock has a fraction. A later file's "pcs" still matches "unit".
 */
const SPLITTABLE: Record<string, string> = { pcs: 'unit', box: 'boxes' };
/** Stock in these stays in them, though the file has grams for its kilograms. */
const MEASURES = ['kg', 'litre', 'm'];
/** In thousandths: the error of a spreadsheet's binary fractions, which is not worth a word. */
const NOISE = 1e-4;

export const differ = (unit: string, other: string): boolean =>
  unit !== '' && other !== '' && unitKey(unit) !== unitKey(other);

export function unitOf(entry: Entry): string {
  const heading = entry.list.columns.quantity?.heading.text ?? '';
  return codeOf(entry, 'unit') || unitIn(entry.cells.quantity) || unitInHeading(heading);
}

/** The row that gives an item its unit. */
export const measuredRow = (rows: Rows): Entry => rows.find(unitOf) ?? rows[0];

export interface Stock {
  quantity: Quantity;
  unit: Unit;
  /** How many of `unit` make one of the file's. */
  scale: number;
}

/** Adds up an item's rows, and finds the unit that can hold the sum. `units` holds the books' units by key. */
export function stockOf({ rows, known, repair }: Draft, units: Map<string, Unit>): Result<Stock> {
  const measured = measuredRow(rows);
  const stored = (code: string, wholeOnly = false): Unit => units.get(uniqueKey(code)) ?? { code, wholeOnly };
  const unitFor = (text: string): Unit => {
    if (known && !differ(text, known.unit.code)) return known.unit;
    const code = (!isLiteral(measured) && builtInUnit(text)) || cleanText(text) || 'pcs';
    return stored(code, cellText(measured.cells.wholeOnly) === '1');
  };
  let unit = unitFor(unitOf(measured));
  const exact = rows.reduce((sum, { cells, list }) => sum + figureOf(cells.quantity, list.decimalMark), 0);
  let quantity = Math.max(Math.round(exact + NOISE), 0);

  const smaller = codeOf(measured, 'smallerUnit');
  const perUnit = figureOf(measured.cells.perUnit, measured.list.decimalMark) / ONE;
  // A third of a box of 12 is written 0.333, and is 4 pieces.
  const pieces = Math.round((Math.max(exact, 0) * perUnit) / ONE) * ONE;
  const isEven = Math.abs(pieces - Math.max(exact, 0) * perUnit) <= perUnit / 2;
  const wantsSmaller = known
    ? unit !== known.unit && !differ(smaller, known.unit.code)
    : !MEASURES.includes(unit.code) && differ(smaller, unit.code) && (isEven || !unitFor(smaller).wholeOnly);
  const scale = smaller && perUnit > 1 && wantsSmaller ? perUnit : 1;
  if (exact < -NOISE) repair(rows[0], { code: 'belowZero', quantity: Math.round(exact) });
  if (scale > 1) {
    unit = unitFor(smaller);
    quantity = isEven ? pieces : Math.round(quantity * scale);
    repair(rows[0], { code: 'inSmallerUnit', quantity, unit: unit.code });
  } else if (exact > 0 && Math.abs(exact - quantity) > NOISE) repair(rows[0], { code: 'rounded', quantity });
  if (quantity > MAX_QUANTITY) return refuse({ code: 'tooLarge', max: MAX_QUANTITY, field: 'quantity' });

  if (unit.wholeOnly && !isWhole(quantity)) {
    if (unit === known?.unit && (known.quantity > 0 || known.moved))
      return refuse({ code: 'notWhole', unit: unit.code, field: 'quantity' });
    unit = stored(SPLITTABLE[unit.code] ?? `${unit.code}.`);
    repair(rows[0], { code: 'unitAssumed', unit: unit.code });
  }
  if (known && unit.code !== known.unit.code) {
    const problem = unitChangeProblem(known, unit);
    if (known.quantity > 0) return refuse({ code: 'unitKept', unit: known.unit.code, newUnit: unit.code });
    if (problem) return refuse(problem);
  }
  return ok({ quantity, unit, scale });
}
