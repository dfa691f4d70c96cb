import type { Problem } from '../problem';
import { perField, type Field, type ReadField } from './fields';
import { LABEL_LENGTH, rowLabel, skipped, type Finding } from './findings';
import { cellText, filledCells, isFilled, type Cell, type Line } from './grid';
import type { List } from './layout';
import { nonItemSpotter } from './non-items';
import { addedUp } from './store-columns';

/** A row that is an item, or a part of one, with its cells by field. */
export interface Entry {
  line: Line;
  list: List;
  cells: Record<ReadField, Cell>;
  /** Its size, colour and the like. */
  variant: string;
}

/** Entries inherit these, since a copy of every field on 100,000 rows would not fit a phone's memory. */
const BLANK = perField(() => '');
const DITTO = /^(?:["”〃]|''|,,|-+ ?do ?-+|ditto)$/i;
/** What shops write for a product that has no variants. */
const NO_VARIANT = /^(?:default title|regular|n\/a|-*)$/i;

export const labelOf = ({ line }: Entry): string => rowLabel(line.row, line.sheet.name);

export function findingFor(
  kind: Finding['kind'],
  { line, cells }: Entry,
  problem: Problem,
  field?: Field,
): Finding {
  const label = (name: Field): string => cellText(cells[name]).slice(0, LABEL_LENGTH);
  const cell = field && { field, text: label(field) };
  return {
    kind,
    sheet: line.sheet.name,
    row: line.row,
    sku: label('sku'),
    name: label('name'),
    problem,
    cell,
  };
}

/** The rows of a list that should be items, with what the rows above them lend. Any others are listed. */
export function* readEntries(list: List, findings: Finding[]): Generator<void, Entry[]> {
  const { columns, fileColumns } = list;
  const whyNoItem = nonItemSpotter(list);
  const unread = fileColumns.filter(({ index }) => !Object.values(columns).includes(index));
  const variants = unread.filter(({ heading }) => heading.variant);
  const parts = fileColumns.filter(
    ({ heading, index }) =>
      (heading.part || [columns.batch, columns.serial, columns.store].includes(index)) &&
      list.stores.every((store) => store.index !== index),
  );
  const read = Object.entries(columns).filter(([, column]) => column !== null) as [ReadField, number][];
  const entries: Entry[] = [];
  let title: Line | undefined;
  for (const [at, line] of list.lines.entries()) {
    yield;
    // A merged cell holds for each of its rows, but a merged quantity counts once.
    const merged = line.sheet.merged?.[line.row - 1];
    const cells: Entry['cells'] = Object.create(BLANK);
    for (const [field, column] of read)
      cells[field] = (field === 'quantity' ? undefined : merged?.[column]) ?? line.cells[column] ?? '';
    if (list.stores[0])
      cells.quantity = addedUp(
        list.stores.map(({ index }) => line.cells[index] ?? ''),
        list.decimalMark,
      );
    // A register of serial numbers needs no quantities.
    if (columns.quantity === null && isFilled(cells.serial)) cells.quantity = 1;
    const texts = variants.map(({ index }) => cellText(line.cells[index]));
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
    if (columns.category === null && title?.sheet === line.sheet)
      cells.category = filledCells(title.cells).at(-1) ?? '';
    entries.push(entry);
  }
  return entries;
}
