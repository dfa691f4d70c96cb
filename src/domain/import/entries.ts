import type { Problem } from '../problem';
import { cleanText } from '../text';
import { impliedQuantity, partColumns } from './extras/store-columns';
import type { Field, ReadField } from './fields';
import { LABEL_LENGTH, rowLabel, skipped, type Finding } from './findings';
import { cellIn, cellText, filledCells, isFilled, type Cell, type Line } from './grid';
import { mapValues, VOCABULARY } from './headings';
import type { List } from './layout';
import { nonItemSpotter } from './non-items';
import { codeIn } from './skus';

/** A row that is an item, or a part of one, with its cells by field. */
export interface Entry {
  line: Line;
  list: List;
  cells: Record<ReadField, Cell>;
  /** Its size, colour and the like. */
  variant: string;
  /** In a summary, the rows under it that share out its quantity. */
  breakdown?: Entry[];
}
export type Rows = [Entry, ...Entry[]];

/**
 * Empty cells, which entries inherit as a prototype. A copy of every field on every row would not fit a phone's memory.
 */
const BLANK = mapValues(VOCABULARY, () => '');
const DITTO = /^(?:["”〃]|''|,,|-+ ?do ?-+|ditto)$/i;
/** What shops write for a product that has no variants. */
const NO_VARIANT = /^(?:default title|regular|n\/a|-*)$/i;

export const labelOf = ({ line }: Entry): string => rowLabel(line.row, line.sheet.name);

/** In the app's own export, every cell means just what it says. */
export const isLiteral = ({ list }: Entry): boolean => list.columns.wholeOnly !== undefined;
export const codeOf = (entry: Entry, field: ReadField): string =>
  isLiteral(entry) ? cleanText(cellText(entry.cells[field])) : codeIn(entry.cells[field]);

/** A problem that names a field is about that cell. */
export function findingFor(kind: Finding['kind'], { line, cells }: Entry, problem: Problem): Finding {
  const label = (name: Field): string => cellText(cells[name]).slice(0, LABEL_LENGTH);
  const field = problem.field as Field | undefined;
  const cell = field && { field, text: label(field) };
  const { sheet, row } = line;
  return { kind, sheet: sheet.name, row, sku: label('sku'), name: label('name'), problem, cell };
}

/**
 * The rows of a list that should be items, with what they inherit from rows above, such as a name or a merged cell.
 * Every other row is added to `findings`.
 */
export function* readEntries(list: List, findings: Finding[]): Generator<void, Entry[]> {
  const whyNoItem = nonItemSpotter(list);
  const variants = list.unread.filter(({ heading }) => heading.variant);
  const parts = partColumns(list);
  const read = Object.entries(list.columns).filter(([, column]) => column) as [
    ReadField,
    { index: number },
  ][];
  const entries: Entry[] = [];
  let title: Line | undefined;
  for (const [at, line] of list.lines.entries()) {
    yield;
    // A merged cell holds for each of its rows, but a merged quantity counts once.
    const merged = line.sheet.merged?.[line.row - 1];
    const cells: Entry['cells'] = Object.create(BLANK);
    for (const [field, { index }] of read)
      cells[field] = (field === 'quantity' ? undefined : merged?.[index]) ?? line.cells[index] ?? '';
    cells.quantity = impliedQuantity(list, line) ?? cells.quantity;
    const texts = variants.map((column) => cellText(cellIn(line, column)));
    const entry = { line, list, cells, variant: texts.filter((text) => !NO_VARIANT.test(text)).join(' ') };
    const code = whyNoItem(entry, list.lines[at + 1]);
    if (code) {
      findings.push(skipped(line, { code }));
      if (code === 'groupRow' || code === 'totalRow') title = code === 'groupRow' ? line : undefined;
      continue;
    }

    // Shops name only the first variant of a product, and registers only the first lot of an item.
    const above = entries.at(-1)?.line.sheet === line.sheet ? entries.at(-1) : undefined;
    const isNameless = !isFilled(cells.name);
    const isPart =
      isNameless && !isFilled(cells.sku) && parts.some(({ index }) => isFilled(line.cells[index]));
    if (above && isPart && !entry.variant) [cells.sku, entry.variant] = [above.cells.sku, above.variant];
    for (const field of ['name', 'category', 'unit'] as const) {
      const text = cellText(cells[field]);
      if (above && (text ? DITTO.test(text) : isPart || (isNameless && entry.variant)))
        cells[field] = above.cells[field];
    }
    if (!list.columns.category && title?.sheet === line.sheet)
      cells.category = filledCells(title.cells).at(-1) ?? '';
    entries.push(entry);
  }
  return entries;
}
