import type { Problem } from '../problem';
import { cleanText, uniqueKey } from '../text';
import type { KnownItem } from './books';
import { codeOf, labelOf, type Entry, type Rows } from './entries';
import { cellIn, cellText, isFilled } from './grid';
import { isUnderstood } from './headings';
import { unitIn } from './numbers';
import { repairSku, skuFrom, spoiledCode } from './skus';
import { unitKey } from './unit-words';

/** All the rows of one item. */
export interface FileItem {
  rows: Rows;
  /** As the file has it, or '' where it has none. */
  code: string;
  sku: string;
  name: string;
  /** Why it cannot be told from another item. */
  problem?: Problem;
}

const nameOf = ({ cells }: Entry): string => cellText(cells.name);
const fullName = (entry: Entry): string => `${nameOf(entry)} ${entry.variant}`.trim();

function grouped<T>(all: readonly T[], textOf: (one: T) => string): Map<string, [T, ...T[]]> {
  const groups = new Map<string, [T, ...T[]]>();
  for (const one of all) {
    const key = uniqueKey(textOf(one));
    if (!groups.get(key)?.push(one)) groups.set(key, [one]);
  }
  return groups;
}

/** Rows of one name are one item, unless they differ in more than figures, lots and places. That joins the name. */
function marksOf(rows: Rows): Map<Entry, string | undefined> {
  if (rows.length === 1 || nameOf(rows[0]) === '') return new Map();
  const { list } = rows[0];
  const telling = list.fileColumns.filter(
    ({ index, heading, numbers }) =>
      ![list.columns.name, list.columns.unit, list.columns.quantity].some((read) => read?.index === index) &&
      (heading.telling || heading.matches.name || (!isUnderstood(heading) && numbers < 1)),
  );
  const details = [
    rows.map((entry) => cellText(entry.cells.category)),
    rows.map((entry) => unitKey(codeOf(entry, 'unit') || unitIn(entry.cells.quantity))),
    rows.map((entry) => codeOf(entry, 'barcode')),
    ...telling.map((one) => rows.map((row) => (row.list === list ? cellText(cellIn(row.line, one)) : ''))),
  ];
  let marks = rows.map(() => '');
  // A detail such as colour is added to the name only if it tells apart rows that the earlier details did not.
  for (const texts of details) {
    const kinds = (all: string[]): number => new Set(all.filter((_, at) => texts[at]).map(uniqueKey)).size;
    const longer = marks.map((mark, at) => `${mark} ${texts[at]}`);
    if (kinds(longer) > kinds(marks)) marks = longer;
  }
  return new Map(rows.map((row, at) => [row, marks[at]]));
}

/** Gathers the rows into items, by SKU or else by name, and never by their place in the file. */
export function* identify(
  entries: readonly Entry[],
  known: readonly KnownItem[],
): Generator<void, FileItem[]> {
  const byCode = grouped(entries, (entry) => codeOf(entry, 'sku'));
  const uncoded = byCode.get('') ?? [];
  byCode.delete('');
  // A size or colour joins the name only where the product comes in several.
  const kinds = grouped(entries.some(({ variant }) => variant) ? entries : [], nameOf);
  for (const [key, rows] of kinds)
    if (rows.every(({ variant }) => variant === rows[0].variant)) kinds.delete(key);
  const shownName = (entry: Entry): string =>
    nameOf(entry) && (kinds.has(uniqueKey(nameOf(entry))) ? fullName : nameOf)(entry);

  const items: FileItem[] = [];
  for (const rows of byCode.values()) {
    const code = codeOf(rows[0], 'sku');
    const name = shownName(rows.find(({ cells }) => isFilled(cells.name)) ?? rows[0]);
    // Codes that have lost their digits only look alike.
    for (const own of spoiledCode(rows[0].cells.sku) ? rows.map((row): Rows => [row]) : [rows])
      items.push({ rows: own, code, sku: repairSku(code), name });
    yield;
  }
  const bySku = grouped(items, ({ sku }) => sku);
  // Where two codes come to one SKU, each repaired one is refused. Otherwise the SKU would go to whichever a file lists
  // first.
  for (const item of items.filter(({ sku, code }) => sku !== code)) {
    const rival = bySku
      .get(uniqueKey(item.sku))
      ?.slice(0, 2)
      .find((other) => other !== item);
    if (rival)
      item.problem = { code: 'skuCollision', sku: item.sku, other: rival.code, row: labelOf(rival.rows[0]) };
  }
  if (uncoded.length === 0) return items;

  const named: FileItem[] = [];
  for (const same of grouped(uncoded, fullName).values()) {
    const marks = marksOf(same);
    for (const rows of grouped(same, (row) => marks.get(row) ?? '').values()) {
      const mark = marks.get(rows[0]) ?? '';
      const name = nameOf(rows[0]) && cleanText(`${shownName(rows[0])} ${mark}`);
      named.push({ rows, code: '', sku: skuFrom(`${fullName(rows[0])} ${mark}`), name });
    }
    yield;
  }
  matchByName(named, known, bySku);
  return items.concat(named);
}

/** An item without a SKU is the known one that has the SKU made from its name, or else the only one of that name. */
function matchByName(named: FileItem[], known: readonly KnownItem[], bySku: Map<string, unknown>): void {
  const made = grouped(named, ({ sku }) => sku);
  const knownSkus = new Set(known.map(({ skuKey }) => skuKey));
  const unclaimed = grouped(
    known.filter(({ skuKey }) => !bySku.has(skuKey) && made.get(skuKey)?.length !== 1),
    ({ name }) => name,
  );
  for (const item of named) {
    const key = uniqueKey(item.sku);
    const isShared = bySku.has(key) || made.get(key)?.length !== 1;
    const isKnown = knownSkus.has(key) && !isShared;
    const namesakes = unclaimed.get(uniqueKey(item.name));
    if (namesakes?.length === 1 && !isKnown) item.sku = namesakes[0].sku;
    else if (namesakes || (!isKnown && unclaimed.has(uniqueKey(nameOf(item.rows[0])))))
      item.problem = { code: 'nameAmbiguous' };
    // The hash is short, so now and then two names that begin alike are given one SKU.
    else if (isShared) item.sku += `-${skuFrom(`${item.sku} ${item.name}`, 0)}`;
  }
}
