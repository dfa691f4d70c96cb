import { looksLikeCode } from '../items/item-edit';
import { EXTRA_FIELDS, perField, type Columns, type ReadField } from './fields';
import { cellText, columnLetters, type Line } from './grid';
import { isUnderstood, readHeading, type Heading } from './headings';
import { isAmount, unitIn } from './numbers';
import { isUnitWord } from './unit-words';

/** A column, and what its first filled cells are like. Shares run from 0 to 1. */
export interface FileColumn {
  index: number;
  /** Its heading, or else its letter. */
  name: string;
  heading: Heading;
  values: string[];
  numbers: number;
  /** Most are numbers with a known unit after them. */
  measures: boolean;
  units: number;
  codes: number;
  distinct: number;
  /** 1, 2, 3 and so on. */
  countsRows: boolean;
}

export interface ColumnProposal {
  columns: Columns;
  /** The fields that the user must decide, each with the columns that came into question. */
  unclear: Map<ReadField, readonly FileColumn[]>;
}

/** A column goes to the first of these that wants it: "Minimum stock" is no quantity, nor "Bar code" a SKU. */
const ORDER: readonly ReadField[] = [
  'wholeOnly',
  'perUnit',
  'smallerUnit',
  'barcodes',
  'barcode',
  'threshold',
  'quantity',
  'sku',
  'name',
  'packName',
  'packSize',
  'unit',
  'category',
  'notes',
  ...EXTRA_FIELDS.filter((field) => field !== 'barcodes'),
];
const VITAL: readonly ReadField[] = ['sku', 'name', 'quantity'];
const MOST_STORES = 20;
const SAMPLE = 200;
const HALF = 0.5;
const MOST = 0.8;
const FEW = 0.3;
const DEMOTED = 10;
const EMPTY = 30;
const ROW_NUMBER = /^[1-9]\d{0,2}(?:\.\d*)?$/;
const FLAG_HEADING = /in[ _]?stock|availab|disponi|наличи|verfügbar/i;

export function fileColumns(
  headings: readonly string[],
  lines: readonly Pick<Line, 'cells'>[],
): FileColumn[] {
  const samples = headings.map((): string[] => []);
  for (const { cells } of lines) {
    cells.forEach((cell, index) => {
      const values = (samples[index] ??= []);
      if (values.length < SAMPLE && cellText(cell) !== '') values.push(cellText(cell));
    });
  }
  return samples.map((values, index) => {
    const share = (test: (text: string, at: number) => unknown): number =>
      values.filter(test).length / (values.length || 1);
    const distinct = new Set(values).size;
    const following = share((text, at) => Number(text) === 1 || Number(text) === Number(values[at - 1]) + 1);
    return {
      index,
      name: headings[index] || columnLetters(index),
      heading: readHeading(headings[index] ?? ''),
      values,
      numbers: share(isAmount),
      measures: share((text) => isUnitWord(unitIn(text))) > HALF,
      units: share(isUnitWord),
      codes: share(looksLikeCode),
      distinct: distinct / (values.length || 1),
      countsRows: distinct > 1 && values.slice(0, 3).map(Number).includes(1) && following >= MOST,
    };
  });
}

/** How far the cells speak against what the heading says. Infinity rules the column out. */
function objection(field: ReadField, column: FileColumn): number {
  const { heading, values, numbers, codes, distinct, countsRows } = column;
  if (values.length === 0) return heading.vague || heading.numbering ? Infinity : EMPTY;
  const repeats = distinct < FEW ? DEMOTED : 0;
  const mayBeFlag = FLAG_HEADING.test(heading.text);
  switch (field) {
    case 'quantity':
      if (mayBeFlag && values.every((text) => text === '0' || text === '1')) return Infinity;
      // Under a plain "Qty", bad cells are rows to refuse and no reason to look elsewhere.
      return numbers >= HALF
        ? 0
        : heading.matches.quantity?.exact && (numbers > 0 || !mayBeFlag)
          ? DEMOTED
          : Infinity;
    case 'packs':
      return values.some((text) => text.includes('=')) ? 0 : Infinity;
    case 'packSize':
      return numbers >= MOST && !column.measures ? 0 : Infinity;
    case 'store':
      return numbers < HALF && new Set(values).size <= MOST_STORES ? 0 : Infinity;
    case 'serial':
      // "Serial no" more often heads the number of the row.
      return countsRows || values.every((text) => /^\d{1,4}\.?$|^\D*$/.test(text)) ? Infinity : 0;
    case 'threshold':
      return numbers >= HALF ? 0 : Infinity;
    case 'sku':
      if (heading.numbering && values.filter((text) => ROW_NUMBER.test(text)).length > values.length * HALF)
        return Infinity;
      if (heading.vague || heading.numbering) return countsRows || codes < MOST ? Infinity : 0;
      return countsRows && heading.matches.sku?.rank !== 0 ? DEMOTED : 0;
    case 'name':
      return numbers < MOST ? repeats : heading.vague || !heading.matches.name?.exact ? Infinity : DEMOTED;
    case 'unit':
      return numbers < HALF && values.filter((text) => /^\d/.test(text)).length < values.length * HALF
        ? 0
        : Infinity;
    default:
      return 0;
  }
}

/** The columns that fit the field best: one where the choice is clear. */
function bestFor(field: ReadField, free: readonly FileColumn[], trusted: boolean): FileColumn[] {
  const scored = free.flatMap((column) => {
    const match = column.heading.matches[field];
    const cost = match
      ? match.rank + (match.exact ? 0 : HALF) + (trusted ? 0 : objection(field, column))
      : Infinity;
    return cost === Infinity ? [] : [{ column, cost }];
  });
  const least = Math.min(...scored.map(({ cost }) => cost));
  const best = scored.filter(({ cost }) => cost === least).map(({ column }) => column);
  const sameCells = best.every(({ values }) => values.join() === best[0]?.values.join());
  return sameCells ? best.slice(0, 1) : best;
}

/** Columns that may hold the field though their headings do not say so, or say so with a doubt. */
function suspects(field: ReadField, free: readonly FileColumn[], chosen?: FileColumn): FileColumn[] {
  const unknown = free.filter(({ heading, countsRows }) => !countsRows && !isUnderstood(heading));
  if (field === 'sku' && !chosen)
    return unknown.filter(
      ({ codes, distinct, numbers }) => codes >= MOST && distinct >= MOST && numbers < HALF,
    );
  if (field !== 'quantity') return [];
  // To take a list in without its stock is a choice too, as long as any figures but prices are left over.
  const mayBeStock = ({ heading, numbers, countsRows }: FileColumn): unknown =>
    heading.matches.quantity || (numbers >= HALF && !countsRows && !heading.money);
  if (!chosen) return free.filter(mayBeStock);
  // Opening stock beside other figures is seldom today's stock.
  const numeric = unknown.filter(({ numbers }) => numbers >= HALF);
  return chosen.heading.opening && numeric.length > 0 ? [chosen, ...numeric] : [];
}

/** Gives each field its column by the headings and the cells under them. `chosen` are the user's own choices. */
export function proposeColumns(all: readonly FileColumn[], chosen: Partial<Columns> = {}): ColumnProposal {
  const columns = perField((field) => chosen[field] ?? null);
  const free = (): FileColumn[] => all.filter(({ index }) => !Object.values(columns).includes(index));
  const unclear: ColumnProposal['unclear'] = new Map();
  for (const field of ORDER.filter((name) => chosen[name] === undefined)) {
    // The app's own export, which alone has this column, is taken at its word.
    const best = bestFor(field, free(), columns.wholeOnly !== null);
    if (best.length > 1 && VITAL.includes(field)) unclear.set(field, best);
    else columns[field] = best[0]?.index ?? null;
  }

  // "Item" over words like M8x40 is the name after all, where nothing else is.
  if (columns.name === null && chosen.sku === undefined && all[columns.sku ?? -1]?.heading.vague) {
    [columns.name, columns.sku] = [columns.sku, null];
  }
  const hasBarcodes = all[columns.barcode ?? -1]?.values.length;
  if (columns.sku === null && chosen.sku === undefined && !unclear.has('sku') && hasBarcodes)
    columns.sku = columns.barcode;
  const unitWords = free().find(({ units, heading }) => units > HALF && !heading.notUnit);
  if (unitWords && chosen.unit === undefined && !all[columns.unit ?? -1]?.units)
    columns.unit = unitWords.index;

  for (const field of VITAL.filter((name) => !unclear.has(name))) {
    const candidates = chosen[field] === undefined ? suspects(field, free(), all[columns[field] ?? -1]) : [];
    if (candidates.length > 0 || (field === 'name' && columns.name === null)) {
      unclear.set(field, candidates.length > 0 ? candidates : all.filter(({ values }) => values.length > 0));
      columns[field] = null;
    }
  }
  return { columns, unclear };
}
