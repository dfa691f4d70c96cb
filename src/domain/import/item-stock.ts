import { unitChangeProblem } from '../items/item-edit';
import { ok, refuse, type Problem, type Result } from '../problem';
import { isWhole, MAX_QUANTITY, ONE, type Quantity, type Unit } from '../quantity';
import { cleanText, uniqueKey } from '../text';
import type { KnownItem } from './books';
import type { Entry } from './entries';
import { cellText } from './grid';
import { codeOf, isLiteral, type Rows } from './identify';
import { figureOf, unitIn } from './numbers';
import { builtInUnit, unitInHeading, unitKey } from './unit-words';

/** Other spellings of the whole-number units, under which they can be split. A later file's "pcs" still fits them. */
const SPLITTABLE: Record<string, string> = { pcs: 'unit', box: 'boxes' };
/** Stock in these stays in them, though the file has grams for its kilograms. */
const MEASURES = ['kg', 'litre', 'm'];
/** In thousandths: the error of a spreadsheet's binary fractions, which is not worth a word. */
const NOISE = 1e-4;

export const differ = (unit: string, other: string): boolean =>
  unit !== '' && other !== '' && unitKey(unit) !== unitKey(other);

export function unitOf(entry: Entry): string {
  const { fileColumns, columns } = entry.list;
  const heading = fileColumns[columns.quantity ?? -1]?.heading.text ?? '';
  return codeOf(entry, 'unit') || unitIn(entry.cells.quantity) || unitInHeading(heading);
}

export interface Stock {
  quantity: Quantity;
  unit: Unit;
  /** How many of `unit` make one of the file's. */
  scale: number;
  repairs: Problem[];
}

/** Adds up an item's rows, and finds the unit that can hold the sum. `units` holds the store's units by key. */
export function stockOf(rows: Rows, known: KnownItem | undefined, units: Map<string, Unit>): Result<Stock> {
  const [first] = rows;
  const measured = rows.find(unitOf) ?? first;
  const repairs: Problem[] = [];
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
    : !MEASURES.includes(unit.code) && differ(smaller, unit.code) && (isEven || !unitFor(smaller).wholeOnly);
  const scale = smaller && perUnit > 1 && wantsSmaller ? perUnit : 1;
  if (exact < -NOISE) repairs.push({ code: 'belowZero', quantity: Math.round(exact) });
  if (scale > 1) {
    unit = unitFor(smaller);
    quantity = isEven ? pieces : Math.round(quantity * scale);
    repairs.push({ code: 'inSmallerUnit', quantity, unit: unit.code });
  } else if (exact > 0 && Math.abs(exact - quantity) > NOISE) repairs.push({ code: 'rounded', quantity });
  if (quantity > MAX_QUANTITY) return refuse({ code: 'tooLarge', max: MAX_QUANTITY, field: 'quantity' });

  if (unit.wholeOnly && !isWhole(quantity)) {
    if (unit === known?.unit && (known.quantity > 0 || known.moved))
      return refuse({ code: 'notWhole', unit: unit.code, field: 'quantity' });
    unit = stored(SPLITTABLE[unit.code] ?? `${unit.code}.`);
    repairs.push({ code: 'unitAssumed', unit: unit.code });
  }
  if (known && unit.code !== known.unit.code) {
    const problem = unitChangeProblem(known, unit);
    if (known.quantity > 0) return refuse({ code: 'unitKept', unit: known.unit.code, newUnit: unit.code });
    if (problem) return refuse(problem);
  }
  return ok({ quantity, unit, scale, repairs });
}

/** The pack that a row gives in two cells: as the unit that its smaller one replaces, or as in "Pcs per box". */
export function packOf(entry: Entry, { scale, unit }: Stock): { name: string; scale: number } | undefined {
  const { cells, list } = entry;
  const size = scale > 1 ? scale : figureOf(cells.packSize, list.decimalMark) / ONE;
  if (size <= 1) return undefined;
  const heading = list.fileColumns[list.columns.packSize ?? -1]?.heading.text ?? '';
  const name = scale > 1 ? unitOf(entry) : codeOf(entry, 'packName') || unitInHeading(heading);
  return differ(name, unit.code) ? { name: builtInUnit(name) ?? name, scale: size } : undefined;
}
