import { findingFor, labelOf, type Entry } from './entries';
import { skipped, type Finding } from './findings';
import { cellText, isFilled, type Look } from './grid';
import { readHeading } from './headings';
import type { List } from './layout';
import { figureOf } from './numbers';

/** In thousandths. Printed figures are rounded, so their sum may be a little off. */
const ROUNDING = 11;
const LARGEST_GROUP = 2000;
const PLAIN: Look = { bold: false, indent: 0 };

const agree = (one: number, other: number): boolean => Math.abs(one - other) < ROUNDING;
const sum = (figures: readonly number[]): number => figures.reduce((total, figure) => total + figure, 0);

/** Tally's Stock Summary and its like, where groups, items and an item's godowns all stand in one column. */
export function isSummary({ header, columns }: List): boolean {
  const heading = header.headings[columns.name ?? -1] ?? '';
  return header.lastRow > header.row && columns.sku === null && /particulars/i.test(heading);
}

function lookOf({ line, cells }: Entry): Look {
  const look = line.sheet.looks?.[line.row - 1] ?? PLAIN;
  const spaces = typeof cells.name === 'string' ? cells.name.search(/\S/) : 0;
  return spaces > 1 ? { ...look, indent: look.indent + spaces } : look;
}

/** Where a summary comes without its bold and indents, a group is a row whose value the next rows add up to. */
function looksBySums({ lines, header, decimalMark }: List, entries: Entry[], quantities: number[]): Look[] {
  const valueColumn = header.headings.map((text) => readHeading(text).money).lastIndexOf(true);
  const values = entries.map(({ line }) => figureOf(line.cells[valueColumn], decimalMark));
  const looks = entries.map(() => PLAIN);
  const below = lines.find(({ row }) => row > (entries.at(-1)?.line.row ?? 0));
  const grandTotal = figureOf(below?.cells[valueColumn], decimalMark);
  if (agree(sum(values), grandTotal)) return looks;

  // From the foot up, each row is tried over the groups found below it, and then over plain rows, which win.
  const groups: { end: number; nested: boolean }[] = [];
  for (let at = entries.length - 1; at >= 0; at--) {
    for (const nested of [true, false]) {
      let [end, value, quantity] = [at + 1, 0, 0];
      while (
        end < Math.min(entries.length, at + LARGEST_GROUP) &&
        Math.abs(value) < 2 * Math.abs(values[at]!)
      ) {
        value += values[end]!;
        quantity += quantities[end]!;
        end = (nested && groups[end]?.end) || end + 1;
        // Two like items in a row are common, so a group of one needs the grand total to speak for it.
        const fits = agree(value, values[at]!) && agree(quantity, quantities[at] || quantity);
        if (fits && (grandTotal !== 0 || end > at + 2)) groups[at] = { end, nested };
      }
    }
  }
  for (let at = 0; at < entries.length; at++) {
    const [group, { indent }] = [groups[at], looks[at]!];
    if (!group) continue;
    looks.fill({ bold: false, indent: indent + 1 }, at, group.end)[at] = { bold: true, indent };
    if (!group.nested) at = group.end - 1;
  }
  return looks;
}

/** Takes out the rows whose stock other rows hold too: groups, which become categories, and an item's breakdown. */
export function withoutGroups(list: List, entries: Entry[], findings: Finding[]): Entry[] {
  const summary = isSummary(list);
  const shown = entries.map(lookOf);
  const isFlat = shown.every(({ bold, indent }) => bold === shown[0]?.bold && indent === shown[0].indent);
  if (isFlat && !summary) return entries;
  const quantities = entries.map(({ cells }) => figureOf(cells.quantity, list.decimalMark));
  const looks = isFlat ? looksBySums(list, entries, quantities) : shown;
  const names = entries.map(({ line, cells }) => `${line.sheet.name}\t${cellText(cells.name)}`);
  const uses = new Map<string, number>();
  for (const name of names) uses.set(name, (uses.get(name) ?? 0) + 1);

  const items: Entry[] = [];
  for (let at = 0; at < entries.length; at++) {
    const [entry, { bold, indent }, next] = [entries[at]!, looks[at]!, looks[at + 1] ?? PLAIN];
    const isIndented = next.indent > indent;
    const isUnder = (look: Look): boolean => (isIndented ? look.indent > indent : bold && !look.bold);
    let end = at + 1;
    while (
      !isFilled(entry.cells.sku) &&
      entries[end]?.line.sheet === entry.line.sheet &&
      isUnder(looks[end]!)
    )
      end += 1;
    const under = entries.slice(at + 1, end);
    const direct = under.map((_, place) => at + 1 + place).filter((row) => looks[row]!.indent <= next.indent);
    const addsUp = agree(sum(direct.map((row) => quantities[row]!)), quantities[at]!);
    // People also use bold to stress an item, so in their own sheets the figures must bear a group out.
    const isPlausible = under.length > (bold && (isIndented || !isFilled(entry.cells.quantity)) ? 0 : 1);
    const isBare = !isFilled(entry.cells.quantity) && !isFilled(entry.cells.unit);
    const heads = summary
      ? bold || (isIndented && (addsUp || isBare))
      : isPlausible && (isBare || (addsUp && quantities[at] !== 0));
    // A few godowns come under many items, where a group has many items that each come once.
    const recur = direct.some((row) => uses.get(names[row]!)! >= Math.max(2, direct.length));

    if (!heads) items.push(entry);
    else if (summary && !isBare && (recur || (!bold && entry.line.sheet.looks))) {
      items.push(entry);
      for (const { line } of under) findings.push(skipped(line, { code: 'partRow', row: labelOf(entry) }));
      at = end - 1;
    } else {
      const isOpen =
        !summary || isIndented || addsUp || (isBare && looks.every((look) => look.indent === indent));
      findings.push(
        isOpen
          ? skipped(entry.line, { code: 'groupRow' })
          : findingFor('refused', entry, { code: 'closedGroup' }),
      );
      if (isOpen && list.columns.category === null)
        for (const { cells } of under) cells.category = entry.cells.name;
    }
  }
  return items;
}
