import { checkItem, type CheckedItem, type ItemValues } from '../items/item';
import { problemsOf, type Problem } from '../problem';
import { quantityText, type Unit } from '../quantity';
import { cleanText, uniqueKey } from '../text';
import type { KnownItem } from './books';
import { findingFor } from './entries';
import type { Field } from './fields';
import type { Finding } from './findings';
import { cellText } from './grid';
import type { NamedEntry } from './identify';
import type { Layout } from './layout';
import { readAmount } from './numbers';
import { codeIn, spoiledCode } from './skus';
import { builtInUnit, isUnitWord } from './unit-words';

/** A row's item, or none where it is refused, and what there is to say about it. */
export interface RowVerdict {
  item?: CheckedItem;
  findings: Finding[];
}

const PIECES: Unit = { code: 'pcs', wholeOnly: true };
/** For a quantity such as 2.5 that comes with no unit, since pieces cannot be split. */
const UNNAMED_UNIT: Unit = { code: 'unit', wholeOnly: false };
/** An item is still worth having without these. */
const OPTIONAL = ['barcode', 'category', 'threshold', 'notes'] as const;
type Optional = (typeof OPTIONAL)[number];

const isOptional = (field: string | undefined): field is Optional => OPTIONAL.includes(field as Optional);

/** Gives a function that checks a row as the item form would. `base` is the item that the row updates or adds to. */
export function rowChecker(
  { decimalMark, headingUnit, columns }: Layout,
  knownUnits: readonly Unit[],
): (
  entry: NamedEntry,
  base: Pick<KnownItem, 'unit' | 'barcode' | 'category' | 'threshold' | 'notes'> | undefined,
) => RowVerdict {
  const literal = columns.wholeOnly !== null;
  const units = new Map(knownUnits.map((unit) => [uniqueKey(unit.code), unit]));
  const spellings = new Map<string, Unit>();

  function unitFor(text: string, wholeOnly: boolean, own: Unit | undefined): Unit {
    if (own && (own.code === text || uniqueKey(own.code) === uniqueKey(text))) return own;
    let unit = spellings.get(text);
    if (!unit) {
      const code = (literal ? undefined : builtInUnit(text)) ?? cleanText(text);
      unit = units.get(uniqueKey(code)) ?? { code, wholeOnly };
      units.set(uniqueKey(code), unit);
      spellings.set(text, unit);
    }
    return unit;
  }

  return (entry, base) => {
    const { cells } = entry;
    const refused = (problem: Problem, field?: Field): RowVerdict => ({
      findings: [findingFor('refused', entry, problem, field)],
    });
    const wholeOnly = cellText(cells.wholeOnly) === '1';
    const quantity = readAmount(cells.quantity, decimalMark);
    const ownUnit = literal ? cellText(cells.unit) : codeIn(cells.unit);
    if (quantity.unit && !isUnitWord(quantity.unit) && uniqueKey(quantity.unit) !== uniqueKey(ownUnit)) {
      return refused({ code: 'notANumber' }, 'quantity');
    }
    const unitText = ownUnit || quantity.unit || headingUnit;
    let unit = unitText ? unitFor(unitText, wholeOnly, base?.unit) : (base?.unit ?? PIECES);
    const isOther = (text: string): boolean =>
      text !== '' && unitFor(text, wholeOnly, unit).code !== unit.code;
    if (isOther(quantity.unit)) return refused({ code: 'unitsDiffer', unit: unit.code }, 'quantity');

    const findings: Finding[] = [];
    const threshold = readAmount(cells.threshold, decimalMark);
    const kept = {
      barcode: base?.barcode ?? '',
      category: base?.category ?? '',
      threshold: base ? quantityText(base.threshold, decimalMark) : '',
      notes: base?.notes ?? '',
    };
    const values: ItemValues = {
      name: cellText(cells.name),
      sku: entry.sku,
      unit: unit.code,
      wholeOnly,
      opening: quantity.digits,
      barcode: (literal ? cellText(cells.barcode) : codeIn(cells.barcode)) || kept.barcode,
      category: cellText(cells.category) || kept.category,
      threshold: threshold.digits || kept.threshold,
      notes: cellText(cells.notes) || kept.notes,
    };
    const leaveOut = (field: Optional, problem: Problem): void => {
      const finding = findingFor('repaired', entry, problem, field);
      findings.push({ ...finding, cell: finding.cell && { ...finding.cell, leftOut: true } });
      values[field] = kept[field];
    };
    const spoiled = literal ? undefined : spoiledCode(cells.barcode);
    if (spoiled) leaveOut('barcode', spoiled);
    if (isOther(threshold.unit)) leaveOut('threshold', { code: 'unitsDiffer', unit: unit.code });

    let checked = checkItem(values, unit, decimalMark);
    if (
      !unitText &&
      !base &&
      problemsOf(checked).some(({ code, field }) => code === 'notWhole' && field === 'opening')
    ) {
      unit = units.get(UNNAMED_UNIT.code) ?? UNNAMED_UNIT;
      findings.push(findingFor('repaired', entry, { code: 'unitAssumed', unit: unit.code }));
      checked = checkItem(values, unit, decimalMark);
    }
    if (!checked.ok) {
      for (const problem of checked.problems) if (isOptional(problem.field)) leaveOut(problem.field, problem);
      checked = checkItem(values, unit, decimalMark);
    }
    if (checked.ok) return { item: checked.value, findings };
    const [problem = { code: 'unexpected' }] = checked.problems;
    return refused(problem, (problem.field === 'opening' ? 'quantity' : problem.field) as Field);
  };
}
