import type { CheckedItem } from '../items/item';
import { extraCodes } from '../items/item-extras';
import { pacer, type Watcher } from '../pace';
import { ok, refuse, type Problem, type Result } from '../problem';
import type { Quantity, Unit } from '../quantity';
import { gtinForms } from '../scanning/gtin';
import { uniqueKey } from '../text';
import type { KnownBooks, KnownItem } from './books';
import { findingFor, labelOf, readEntries, type Entry } from './entries';
import { changesExtras, withExtras } from './extras/item';
import { newStoresOf, placesOf, type Placed, type Places } from './extras/placing';
import { readTwoUnits } from './extras/two-units';
import type { Finding, FindingKind } from './findings';
import { cellText, isFilled } from './grid';
import { withoutGroups } from './groups';
import { identify } from './identify';
import { checkDetails, whyUnreadable, type Draft } from './item-check';
import { measuredRow, stockOf } from './item-stock';
import type { Layout } from './layout';
import { MAX_FILLED_ROWS, TOO_MANY_ROWS } from './limits';

export interface PlannedItem {
  /** Its `opening` is the file's quantity, also where the item is known. */
  item: CheckedItem;
  /** Its stock by store and lot. Empty where the file says nothing about it. */
  parts: Placed[];
  known?: KnownItem;
}

/** Everything that an import would do. */
export interface Plan {
  items: PlannedItem[];
  /** In the order of the rows. */
  findings: Finding[];
  /** The file's stock in each unit. */
  totals: Map<string, Quantity>;
  /** The stores that the books lack. A first store that has no name yet becomes the first of these. */
  newStores: string[];
  /** The version of the books when the plan was made. If they have changed since, the plan is refused as stale. */
  version: string;
}

export interface PlanOptions extends Watcher {
  /** Whether the rows of one item are added up. Otherwise the first one counts alone. */
  addUp?: boolean;
}

/** For showing progress. Each row is read, gathered into an item and checked. */
const STEPS_PER_ROW = 3;
const STEPS_PER_PAUSE = 100;

export function detailsDiffer({ item, known }: PlannedItem): boolean {
  const fields = ['name', 'sku', 'barcode', 'category', 'threshold', 'notes'] as const;
  if (changesExtras(item)) return true;
  return item.unit.code !== known?.unit.code || fields.some((field) => item[field] !== known[field]);
}

export const stockDiffers = ({ known, parts }: PlannedItem): boolean =>
  known !== undefined && parts.some(({ quantity, book }) => quantity !== book);

/** Adds up an item's rows, and only then judges it. */
function planItem(draft: Draft, units: Map<string, Unit>, places: Places): Result<PlannedItem> {
  const { rows, code, sku, name, known, problem, repair } = draft;
  if (known?.archived) return refuse({ code: 'metArchived' });
  if (problem || name === '') return refuse(problem ?? { code: 'noName' });
  const stock = stockOf(draft, units);
  if (!stock.ok) return stock;
  const item = checkDetails(draft, stock.value);
  if (!item.ok) return item;
  item.value.opening = stock.value.quantity;
  if (sku !== code && !known) repair(rows[0], { code: code ? 'skuRepaired' : 'skuGenerated', sku });
  return withExtras(draft, item.value, stock.value, places);
}

/** Yields after each step, so that its caller can let the screen draw. */
function* planning(layout: Layout, books: KnownBooks, addUp: boolean): Generator<void, Result<Plan>> {
  const filled = layout.sheets.flatMap(({ rows }) => rows.filter((cells) => cells.some(isFilled))).length;
  if (filled > MAX_FILLED_ROWS) return refuse(TOO_MANY_ROWS);
  const findings = [...layout.headingRows];
  let entries: Entry[] = [];
  for (const list of layout.lists)
    entries = entries.concat(withoutGroups(list, yield* readEntries(list, findings), findings));
  const places = placesOf(entries, books);
  if (!places.ok) return places;
  const fileItems = yield* identify(entries, books.items);

  const knownItems = new Map(books.items.map((item) => [item.skuKey, item]));
  const units = new Map(books.units.map((unit) => [uniqueKey(unit.code), unit]));
  // A code that a scanner reads must lead to one item, be it a SKU or a barcode.
  const holders = new Map<string, { sku: string; name: string }>(
    fileItems.map((one) => [uniqueKey(one.sku), one]),
  );
  const hold = (item: CheckedItem | KnownItem): void => {
    for (const code of [item.sku, item.barcode, ...extraCodes(item).map((extra) => extra.code)])
      if (code) holders.set(uniqueKey(code), item);
  };
  books.items.forEach(hold);

  const taken = new Map<string, PlannedItem>();
  const totals: Plan['totals'] = new Map();
  const note = (kind: FindingKind, entry: Entry, problem: Problem): unknown =>
    findings.push(findingFor(kind, entry, problem));
  for (const fileItem of fileItems) {
    yield;
    const { rows, sku } = fileItem;
    const [key, row] = [uniqueKey(sku), labelOf(rows[0])];
    if (!addUp) for (const repeat of rows.splice(1)) note('skipped', repeat, { code: 'repeatSkipped', row });
    const otherHolder = (scanned: string): string | undefined => {
      const holder = [uniqueKey(scanned), ...gtinForms(scanned)]
        .map((form) => holders.get(form))
        .find(Boolean);
      return holder && uniqueKey(holder.sku) !== key ? holder.name : undefined;
    };
    const rival = taken.get(key)?.item.name ?? otherHolder(sku);
    if (rival) fileItem.problem = { code: 'duplicateSku', sku, item: rival };

    const known = knownItems.get(key);
    const unsized = rows.map((entry) => readTwoUnits(entry, known));
    const measured = measuredRow(rows);
    const faults = rows.map((entry, at) => unsized[at] ?? whyUnreadable(entry, measured));
    const faulty = rows[faults.findIndex(Boolean)];
    const repairs: Finding[] = [];
    const repair: Draft['repair'] = (entry, problem) => repairs.push(findingFor('repaired', entry, problem));
    const planned = faulty
      ? refuse({ code: 'otherRowRefused', row: labelOf(faulty) })
      : planItem({ ...fileItem, known, otherHolder, repair }, units, places.value);
    if (!planned.ok) {
      rows.forEach((entry, at) => note('refused', entry, faults[at] ?? planned.problems[0]!));
      continue;
    }

    const { item } = planned.value;
    for (const finding of repairs) findings.push(finding);
    for (const repeat of rows.slice(1)) {
      const [own, name] = [uniqueKey(cellText(repeat.cells.name)), item.name];
      const isSame = ['', name, cellText(rows[0].cells.name)].map(uniqueKey).includes(own);
      note('merged', repeat, isSame ? { code: 'addedUp', row } : { code: 'addedUpRenamed', row, name });
    }
    hold(item);
    units.set(uniqueKey(item.unit.code), item.unit);
    taken.set(key, planned.value);
    if (rows.some(({ cells }) => isFilled(cells.quantity)))
      totals.set(item.unit.code, (totals.get(item.unit.code) ?? 0) + item.opening);
  }

  const placed = taken.size + findings.filter(({ kind }) => kind !== 'repaired').length;
  if (placed !== filled) throw new Error(`An import placed ${placed} of ${filled} rows`);
  const order = layout.sheets.map(({ name }) => name);
  findings.sort((a, b) => order.indexOf(a.sheet) - order.indexOf(b.sheet) || a.row - b.row);
  const items = [...taken.values()];
  const added = newStoresOf(items, places.value, books);
  return added.ok ? ok({ items, findings, totals, newStores: added.value, version: books.version }) : added;
}

/** Works out what the file would add and change, and what is to be said of each row. Writes nothing. */
export async function planImport(
  layout: Layout,
  books: KnownBooks,
  { addUp = true, ...watcher }: PlanOptions = {},
): Promise<Result<Plan>> {
  if (layout.questions.length > 0) return refuse(...layout.questions);
  if (layout.lists.every(({ lines }) => lines.every((line) => line.aboveHeader)))
    return refuse({ code: 'noItemRows' });
  const pace = pacer(watcher);
  const steps = planning(layout, books, addUp);
  for (let count = 0; ; count++) {
    const step = steps.next();
    if (step.done) return step.value;
    const going = count % STEPS_PER_PAUSE === 0 ? await pace(count / STEPS_PER_ROW) : ok();
    if (!going.ok) return going;
  }
}
