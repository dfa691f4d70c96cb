import { findingFor, labelOf, type Entry } from './entries';
import { isGodown } from './extras/godown-rows';
import { skipped, type Finding } from './findings';
import { cellIn, cellText, isFilled, type Line, type Look } from './grid';
import type { List } from './layout';
import { figureOf } from './numbers';

/** A row with what shows its place in an outline. The figures are in thousandths. */
type Row = Look & { entry: Entry; quantity: number; value: number };

/** Printed figures are rounded, so their sum may be a little off. */
const ROUNDING = 11;
const LARGEST_GROUP = 2000;

const agree = (one: number, other: number): boolean => Math.abs(one - other) < ROUNDING;
const sum = (rows: Row[], of: 'quantity' | 'value'): number => rows.reduce((all, row) => all + row[of], 0);
const nameOf = ({ entry }: Row): string => `${entry.line.sheet.name}\t${cellText(entry.cells.name)}`;

/** Tally's Stock Summary and its like, where groups, items and an item's godowns all stand in one column. */
export const isSummary = ({ header, columns }: List): boolean =>
  header.lastRow > header.row && !columns.sku && /particulars/i.test(columns.name?.name ?? '');

function lookOf({ line, cells }: Entry): Look {
  const { bold = false, indent = 0 } = line.sheet.looks?.[line.row - 1] ?? {};
  const spaces = typeof cells.name === 'string' ? cells.name.search(/\S/) : 0;
  return { bold, indent: spaces > 1 ? indent + spaces : indent };
}

/** Gives bold and indents to a summary that came without: a group is a row whose value the next rows add up to. */
function outlineBySums(rows: Row[], grandTotal: number): void {
  // Only a group, whose items are in several units, has a value and no quantity.
  const mixed = rows.filter(({ entry, value }) => value !== 0 && !isFilled(entry.cells.quantity));
  const hasNoneWithin = agree(sum(rows, 'value'), grandTotal);
  const areGroups = hasNoneWithin && (mixed[0]?.bold || mixed.length * 2 > rows.length);
  for (const row of rows) row.bold = areGroups;
  if (hasNoneWithin) return;

  // Working up from the last row, each is tried as the total of the groups below it, and then as the total of the plain
  // rows below it. If both fit, the second wins.
  const groups: { end: number; nested: boolean }[] = [];
  for (const [at, head] of [...rows.entries()].reverse()) {
    for (const nested of [true, false]) {
      let [end, value, quantity] = [at + 1, 0, 0];
      while (rows[end] && end < at + LARGEST_GROUP && Math.abs(value) < 2 * Math.abs(head.value)) {
        value += rows[end]!.value;
        quantity += rows[end]!.quantity;
        end = (nested && groups[end]?.end) || end + 1;
        // Two items in a row often have equal figures by chance, so a group of one is believed only if there is a grand
        // total.
        const fits = agree(value, head.value) && agree(quantity, head.quantity || quantity);
        if (fits && (grandTotal !== 0 || end > at + 2)) groups[at] = { end, nested };
      }
    }
  }
  for (let at = 0; at < rows.length; at++) {
    const group = groups[at];
    if (!group) continue;
    rows[at]!.bold = true;
    for (const row of rows.slice(at + 1, group.end)) row.indent += 1;
    if (!group.nested) at = group.end - 1;
  }
}

/** The rows that are indented under a row, or else the plain ones after a bold row. */
function rowsUnder(rows: Row[], at: number): Row[] {
  const { entry, bold, indent } = rows[at]!;
  const isIndented = (rows[at + 1]?.indent ?? 0) > indent;
  const isUnder = (row?: Row): boolean =>
    row?.entry.line.sheet === entry.line.sheet && (isIndented ? row.indent > indent : bold && !row.bold);
  let end = at + 1;
  while (!isFilled(entry.cells.sku) && isUnder(rows[end])) end += 1;
  return rows.slice(at + 1, end);
}

/** Takes out the rows whose stock other rows hold too: groups, which become categories, and an item's breakdown. */
export function withoutGroups(list: List, entries: Entry[], findings: Finding[]): Entry[] {
  const summary = isSummary(list);
  const looks = entries.map(lookOf);
  const hasIndents = looks.some(({ indent }) => indent !== looks[0]?.indent);
  const isFlat = !hasIndents && looks.every(({ bold }) => bold === looks[0]?.bold);
  if (isFlat && !summary) return entries;
  const values = list.fileColumns.filter(({ heading }) => heading.money).at(-1);
  const valueIn = (line?: Line): number => figureOf(line && cellIn(line, values), list.decimalMark);
  const rows = entries.map((entry, at): Row => {
    const quantity = figureOf(entry.cells.quantity, list.decimalMark);
    return { ...looks[at]!, entry, quantity, value: valueIn(entry.line) };
  });
  const foot = list.lines.find(({ row }) => row > (entries.at(-1)?.line.row ?? 0));
  if (isFlat) outlineBySums(rows, valueIn(foot));
  const uses = new Map<string, number>();
  for (const name of rows.map(nameOf)) uses.set(name, (uses.get(name) ?? 0) + 1);
  const top = rows[0]?.indent;
  const isByGodown = rows.some(
    ({ entry, bold, indent }) => (bold || hasIndents) && indent === top && isGodown(entry),
  );

  const items: Entry[] = [];
  for (let at = 0; at < rows.length; at++) {
    const { entry, bold, indent, quantity, value } = rows[at]!;
    const under = rowsUnder(rows, at);
    const direct = under.filter((row) => row.indent <= under[0]!.indent);
    const isIndented = (under[0]?.indent ?? 0) > indent;
    const addsUp = agree(sum(direct, 'quantity'), quantity) && (direct.length > 0 || value === 0);
    const isBare = !isFilled(entry.cells.quantity) && !isFilled(entry.cells.unit);
    // People also use bold to stress an item, so in their own sheets a row is a group only if it has no figures or they
    // add up.
    const isPlausible = under.length > (bold && (isIndented || !isFilled(entry.cells.quantity)) ? 0 : 1);
    const heads = summary
      ? bold || (isIndented && (addsUp || isBare || (value !== 0 && agree(sum(direct, 'value'), value))))
      : isPlausible && (isBare || (addsUp && quantity !== 0));
    // A name that recurs under many rows is a godown. The items of a group each appear only once.
    const recur = !isByGodown && direct.some((row) => uses.get(nameOf(row))! >= Math.max(2, direct.length));
    const hasParts = recur || direct.some((row) => !row.bold && isGodown(row.entry));
    const field = summary && isByGodown && indent === top ? 'store' : 'category';

    if (!heads) items.push(entry);
    else if (summary && !isBare && field !== 'store' && (hasParts || (!bold && entry.line.sheet.looks))) {
      items.push({ ...entry, breakdown: direct.map((row) => row.entry) });
      for (const row of under)
        findings.push(skipped(row.entry.line, { code: 'partRow', row: labelOf(entry) }));
      at += under.length;
    } else if (!summary || isIndented || addsUp || (isBare && !hasIndents && !isFlat)) {
      findings.push(skipped(entry.line, { code: 'groupRow' }));
      if (!list.columns[field]) for (const row of under) row.entry.cells[field] = entry.cells.name;
    } else findings.push(findingFor('refused', entry, { code: 'closedGroup' }));
  }
  return items;
}
