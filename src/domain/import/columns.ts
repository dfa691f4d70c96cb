import { contentsOf, type Contents } from './column-contents';
import { perField, type Columns, type Field } from './fields';
import type { GridRow } from './grid';
import type { Header } from './header-row';
import { OPENING_RANK, readHeading, type Heading } from './headings';
import { MAX_HEADER_ROW } from './limits';

export interface FileColumn {
  index: number;
  heading: Heading;
  contents: Contents;
}

export interface ColumnProposal {
  columns: Columns;
  /** The fields that the user must decide, each with the columns that came into question. */
  unclear: { field: Field; candidates: FileColumn[] }[];
}

/** A column goes to the first of these that wants it: "Minimum stock" is no quantity, nor "Bar code" a SKU. */
const ORDER: readonly Field[] = [
  'wholeOnly',
  'barcode',
  'threshold',
  'quantity',
  'sku',
  'name',
  'unit',
  'category',
  'notes',
];
const VITAL: readonly Field[] = ['sku', 'name', 'quantity'];
const HALF = 0.5;
const MOST = 0.8;
const FEW = 0.3;
const DEMOTED = 10;
const EMPTY = 30;
const ROW_NUMBER = /^[1-9]\d{0,2}(?:\.\d*)?$/;
const FLAG_HEADING = /in[ _]?stock|availab|disponi|наличи|verfügbar/i;

export function fileColumns(rows: readonly GridRow[], header: Header): FileColumn[] {
  const widths = rows.slice(header.body, header.body + MAX_HEADER_ROW).map((row) => row.length);
  return Array.from({ length: Math.max(header.headings.length, ...widths) }, (_, index) => ({
    index,
    heading: header.headings[index] ?? readHeading(''),
    contents: contentsOf(rows, header.body, index),
  }));
}

/** How far the cells speak against what the heading says. Infinity rules the column out. */
function objection(field: Field, { heading, contents }: FileColumn): number {
  const { values, numbers, codes, distinct, countsRows, flags } = contents;
  if (values.length === 0) return heading.vague || heading.numbering ? Infinity : EMPTY;
  const repeats = distinct < FEW ? DEMOTED : 0;
  const mayBeFlag = FLAG_HEADING.test(heading.text);
  switch (field) {
    case 'quantity':
      if (mayBeFlag && flags) return Infinity;
      // Under a plain "Qty", bad cells are rows to refuse and no reason to look elsewhere.
      return numbers >= HALF
        ? 0
        : heading.matches.quantity?.exact && (numbers > 0 || !mayBeFlag)
          ? DEMOTED
          : Infinity;
    case 'threshold':
      return numbers >= HALF ? 0 : Infinity;
    case 'sku':
      if (heading.numbering && values.filter((text) => ROW_NUMBER.test(text)).length > values.length * HALF)
        return Infinity;
      if (heading.vague || heading.numbering) return countsRows || codes < MOST ? Infinity : 0;
      return countsRows && heading.matches.sku?.rank !== 0 ? DEMOTED : 0;
    case 'name':
      return numbers < MOST ? repeats : heading.vague ? Infinity : DEMOTED;
    case 'unit':
      return numbers < HALF && values.filter((text) => /^\d/.test(text)).length < values.length * HALF
        ? 0
        : Infinity;
    default:
      return 0;
  }
}

/** The columns that fit the field best: one where the choice is clear. */
function bestFor(field: Field, free: readonly FileColumn[]): FileColumn[] {
  const scored = free.flatMap((column) => {
    const match = column.heading.matches[field];
    const cost = match ? match.rank + (match.exact ? 0 : HALF) + objection(field, column) : Infinity;
    return cost === Infinity ? [] : [{ column, cost }];
  });
  const least = Math.min(...scored.map(({ cost }) => cost));
  const best = scored.filter(({ cost }) => cost === least).map(({ column }) => column);
  const sameCells = best.every(({ contents }) => contents.values.join() === best[0]?.contents.values.join());
  return sameCells ? best.slice(0, 1) : best;
}

/** Columns that may hold the field though their headings do not say so, or say so with a doubt. */
function suspects(field: Field, free: readonly FileColumn[], chosen: FileColumn | undefined): FileColumn[] {
  const unknown = free.filter(
    ({ heading, contents }) =>
      contents.values.length > 0 &&
      !contents.countsRows &&
      !heading.other &&
      !Object.values(heading.matches).some(Boolean),
  );
  if (field === 'sku' && !chosen) {
    return unknown.filter(
      ({ contents }) => contents.codes >= MOST && contents.distinct >= MOST && contents.numbers < HALF,
    );
  }
  if (field !== 'quantity') return [];
  const numeric = unknown.filter(({ contents }) => contents.numbers >= HALF);
  if (!chosen) {
    // To take a list in without its stock is a choice too, as long as any figures but prices are left over.
    return free.filter(
      ({ heading, contents }) =>
        heading.matches.quantity || (contents.numbers >= HALF && !contents.countsRows && !heading.money),
    );
  }
  // Opening stock beside other figures is seldom today's stock.
  return chosen.heading.matches.quantity?.rank === OPENING_RANK && numeric.length > 0
    ? [chosen, ...numeric]
    : [];
}

/** Gives each field its column by the headings and the cells under them. `chosen` are the user's own choices. */
export function proposeColumns(all: readonly FileColumn[], chosen: Partial<Columns> = {}): ColumnProposal {
  const columns = perField((field) => chosen[field] ?? null);
  const free = (): FileColumn[] => all.filter(({ index }) => !Object.values(columns).includes(index));
  const unclear: ColumnProposal['unclear'] = [];
  for (const field of ORDER.filter((name) => chosen[name] === undefined)) {
    const best = bestFor(field, free());
    if (best.length > 1 && VITAL.includes(field)) unclear.push({ field, candidates: best });
    else columns[field] = best[0]?.index ?? null;
  }

  // "Item" over words like M8x40 is the name after all, where nothing else is.
  if (columns.name === null && chosen.sku === undefined && all[columns.sku ?? -1]?.heading.vague) {
    [columns.name, columns.sku] = [columns.sku, null];
  }
  const isAsked = (field: Field): boolean => unclear.some((question) => question.field === field);
  const hasBarcodes = (all[columns.barcode ?? -1]?.contents.values.length ?? 0) > 0;
  if (columns.sku === null && chosen.sku === undefined && !isAsked('sku') && hasBarcodes)
    columns.sku = columns.barcode;

  for (const field of VITAL.filter((name) => !isAsked(name))) {
    const candidates = chosen[field] === undefined ? suspects(field, free(), all[columns[field] ?? -1]) : [];
    if (candidates.length > 0 || (field === 'name' && columns.name === null)) {
      unclear.push({ field, candidates });
      columns[field] = null;
    }
  }
  return { columns, unclear };
}
