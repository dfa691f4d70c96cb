import { looksLikeCode } from '../items/item-edit';
import { twoAmounts } from './extras/two-units';
import type { ReadField } from './fields';
import { cellText, columnLetters, type Line } from './grid';
import { isUnderstood, readHeading, VOCABULARY, type Heading } from './headings';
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

/** Each field's column by its index, or null for "not in this file". */
export type ChosenColumns = Partial<Record<ReadField, number | null>>;

export interface ColumnProposal {
  columns: Partial<Record<ReadField, FileColumn>>;
  unread: FileColumn[];
  /** The fields that the user must decide, each with the columns that came into question. */
  unclear: Map<ReadField, readonly FileColumn[]>;
}

const VITAL: readonly ReadField[] = ['sku', 'name', 'quantity'];
const SAMPLE = 200;
const HALF = 0.5;
const MOST = 0.8;
const FEW = 0.3;
const DEMOTED = 10;
const EMPTY = 30;
const ROW_NUMBER = /^[1-9]\d{0,2}(?:\.\d*)?$/;
const FLAG_HEADING = /in[ _]?stock|availab|disponi|наличи|verfügbar/i;

export function fileColumns(headings: string[], lines: Pick<Line, 'cells'>[]): FileColumn[] {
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
      numbers: share((text) => isAmount(text) || twoAmounts(text)),
      measures: share((text) => isUnitWord(unitIn(text))) > HALF,
      units: share(isUnitWord),
      codes: share(looksLikeCode),
      distinct: distinct / (values.length || 1),
      countsRows: distinct > 1 && values.slice(0, 3).map(Number).includes(1) && following >= MOST,
    };
  });
}

/**
 * Only the app's own export has a "Whole numbers only" column. Its headings are trusted whatever the cells look like.
 */
export const isOwnExport = (all: readonly FileColumn[]): boolean =>
  all.some(({ heading }) => heading.matches.wholeOnly);

/** How far the cells speak against what the heading says. Infinity rules the column out. */
function objection(field: ReadField, column: FileColumn): number {
  const { heading, values, numbers, codes, distinct, countsRows } = column;
  if (values.length === 0) return heading.vague || heading.numbering ? Infinity : EMPTY;
  const repeats = distinct < FEW ? DEMOTED : 0;
  const mayBeFlag = FLAG_HEADING.test(heading.text);
  switch (field) {
    case 'quantity':
      if (mayBeFlag && values.every((text) => text === '0' || text === '1')) return Infinity;
      if (numbers >= HALF) return 0;
      // Under a plain "Qty", bad cells are rows to refuse and no reason to look elsewhere.
      return heading.matches.quantity?.exact && (numbers > 0 || !mayBeFlag) ? DEMOTED : Infinity;
    case 'sku':
      if (heading.numbering && values.filter((text) => ROW_NUMBER.test(text)).length > values.length * HALF)
        return Infinity;
      if (heading.vague || heading.numbering) return countsRows || codes < MOST ? Infinity : 0;
      return countsRows && heading.matches.sku?.rank !== 0 ? DEMOTED : 0;
    case 'name':
      return numbers < MOST ? repeats : heading.vague || !heading.matches.name?.exact ? Infinity : DEMOTED;
    default:
      return VOCABULARY[field].fits?.(column) === false ? Infinity : 0;
  }
}

/** The columns that fit the field best: one where the choice is clear. */
function bestFor(field: ReadField, free: readonly FileColumn[], trusted: boolean): FileColumn[] {
  const costs = free.map((column) => {
    const match = column.heading.matches[field];
    return match
      ? match.rank + (match.exact ? 0 : HALF) + (trusted ? 0 : objection(field, column))
      : Infinity;
  });
  const best = free.filter((_, at) => costs[at] !== Infinity && costs[at] === Math.min(...costs));
  const sameCells = best.every(({ values }) => values.join() === best[0]?.values.join());
  return sameCells ? best.slice(0, 1) : best;
}

/** Columns that may hold the field though their headings do not say so, or say so with a doubt. */
function suspects(field: ReadField, free: readonly FileColumn[], chosen?: FileColumn): FileColumn[] {
  const unknown = free.filter(({ heading, countsRows }) => !countsRows && !isUnderstood(heading));
  const coded = unknown.filter((one) => one.codes >= MOST && one.distinct >= MOST && one.numbers < HALF);
  if (field !== 'quantity') return field === 'sku' && !chosen ? coded : [];
  // With no quantity column, every item would come in with no stock. So the user is asked, if any column has figures
  // that are not prices.
  const mayBeStock = ({ heading, numbers, countsRows }: FileColumn): unknown =>
    heading.matches.quantity || (numbers >= HALF && !countsRows && !heading.money);
  if (!chosen) return free.filter(mayBeStock);
  // Opening stock beside other figures is seldom today's stock.
  const numeric = unknown.filter(({ numbers }) => numbers >= HALF);
  return chosen.heading.opening && numeric.length > 0 ? [chosen, ...numeric] : [];
}

/** Gives each field its column by the headings and the cells under them. `chosen` are the user's own choices. */
export function proposeColumns(all: readonly FileColumn[], chosen: ChosenColumns): ColumnProposal {
  const fields = Object.keys(VOCABULARY) as ReadField[];
  const columns: ColumnProposal['columns'] = {};
  const unclear: ColumnProposal['unclear'] = new Map();
  const free = (): FileColumn[] => all.filter((column) => !Object.values(columns).includes(column));
  const isOpen = (field: ReadField): boolean => chosen[field] === undefined && !unclear.has(field);
  for (const field of fields) columns[field] = all[chosen[field] ?? -1];
  for (const field of fields.filter(isOpen)) {
    const best = bestFor(field, free(), isOwnExport(all));
    if (best.length > 1 && VITAL.includes(field)) unclear.set(field, best);
    else columns[field] = best[0];
  }

  // "Item" over words like M8x40 is the name after all, where nothing else is.
  if (isOpen('sku') && !columns.name && columns.sku?.heading.vague)
    [columns.name, columns.sku] = [columns.sku, undefined];
  if (isOpen('sku') && columns.barcode?.values[0]) columns.sku ??= columns.barcode;
  if (isOpen('unit') && !columns.unit?.units)
    columns.unit = free().find(({ units, heading }) => units > HALF && !heading.notUnit) ?? columns.unit;

  for (const field of VITAL.filter((name) => !unclear.has(name))) {
    const candidates = isOpen(field) ? suspects(field, free(), columns[field]) : [];
    if (candidates.length === 0 && (field !== 'name' || columns.name)) continue;
    unclear.set(field, candidates.length > 0 ? candidates : all.filter(({ values }) => values.length > 0));
    columns[field] = undefined;
  }
  return { columns, unread: free(), unclear };
}
