import type { CheckedItem } from '../items/item';
import { extraCodes } from '../items/item-extras';
import { pacer, type Watcher } from '../pace';
import { ok, refuse, type Problem, type Result } from '../problem';
import type { Quantity } from '../quantity';
import { uniqueKey } from '../text';
import type { KnownBooks, KnownItem } from './books';
import { findingFor, labelOf, readEntries, type Entry } from './entries';
import { EXTRAS } from './extras';
import { rowLabel, type Finding, type FindingKind } from './findings';
import { cellText, isFilled } from './grid';
import { withoutGroups } from './groups';
import { identify } from './identify';
import { checkFileItem } from './item-check';
import type { Layout } from './layout';
import { MAX_ITEM_ROWS, MAX_NEW_STORES, MAX_STORE_CELLS, TOO_MANY_ROWS } from './limits';
import { placesOf, type Placed } from './placing';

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
  /** Of the books that it was planned against. */
  version: string;
}

export interface PlanOptions extends Watcher {
  /** Whether the rows of one item are added up. Otherwise the first one counts alone. */
  addUp?: boolean;
}

/** Each row is read, gathered into an item and checked. */
const STEPS_PER_ROW = 3;
const STEPS_PER_PAUSE = 100;

export function detailsDiffer({ item, known }: PlannedItem): boolean {
  const fields = ['name', 'sku', 'barcode', 'category', 'threshold', 'notes'] as const;
  if (item.tracking || EXTRAS.some((field) => field in item)) return true;
  return item.unit.code !== known?.unit.code || fields.some((field) => item[field] !== known[field]);
}

export const stockDiffers = ({ known, parts }: PlannedItem): boolean =>
  known !== undefined && parts.some(({ quantity, book }) => quantity !== book);

/** Yields after each step, so that its caller can let the screen draw. */
function* planning(layout: Layout, books: KnownBooks, addUp: boolean): Generator<void, Result<Plan>> {
  const findings = [...layout.headingRows];
  let entries: Entry[] = [];
  for (const list of layout.lists)
    entries = entries.concat(withoutGroups(list, yield* readEntries(list, findings), findings));
  if (entries.length > MAX_ITEM_ROWS) return refuse(TOO_MANY_ROWS);
  const fileItems = yield* identify(entries, books.items);

  const known = new Map(books.items.map((item) => [item.skuKey, item]));
  const units = new Map(books.units.map((unit) => [uniqueKey(unit.code), unit]));
  // A code that a scanner reads must lead to one item, be it a SKU or a barcode.
  const holders = new Map<string, { sku: string; name: string }>();
  for (const item of fileItems) holders.set(uniqueKey(item.sku), item);
  for (const item of books.items) holders.set(item.skuKey, item).set(item.barcodeKey ?? item.skuKey, item);
  for (const item of books.items) for (const { code } of extraCodes(item)) holders.set(uniqueKey(code), item);
  const places = placesOf(entries, books);

  const taken = new Map<string, string>();
  const plan: Plan = { items: [], findings, totals: new Map(), newStores: [], version: books.version };
  const note = (kind: FindingKind, entry: Entry, problem: Problem): unknown =>
    findings.push(findingFor(kind, entry, problem));
  for (const fileItem of fileItems) {
    yield;
    const { rows, code, sku } = fileItem;
    const [first, key, row] = [rows[0], uniqueKey(sku), labelOf(rows[0])];
    const otherHolder = (scanned: string): string | undefined => {
      const holder = holders.get(uniqueKey(scanned));
      return holder && uniqueKey(holder.sku) !== key ? holder.name : undefined;
    };
    if (!addUp) for (const repeat of rows.splice(1)) note('skipped', repeat, { code: 'repeatSkipped', row });
    const rival = taken.get(key) ?? otherHolder(sku);
    if (rival) fileItem.problem = { code: 'duplicateSku', sku, item: rival };
    if (known.get(key)?.archived) fileItem.problem = { code: 'metArchived' };

    const {
      item,
      parts = [],
      findings: own,
    } = checkFileItem(fileItem, known.get(key), { units, places, otherHolder });
    for (const finding of own) findings.push(finding);
    if (!item) {
      const faulty = new Set(own.map((finding) => rowLabel(finding.row, finding.sheet)));
      const [cause = row] = faulty;
      for (const entry of rows)
        if (!faulty.has(labelOf(entry))) note('refused', entry, { code: 'otherRowRefused', row: cause });
      continue;
    }
    if (sku !== code && !known.has(key))
      note('repaired', first, { code: code ? 'skuRepaired' : 'skuGenerated', sku });
    const owner = otherHolder(item.barcode);
    if (owner) {
      note('repaired', first, { code: 'barcodeLeftOut', barcode: item.barcode, item: owner });
      item.barcode = known.get(key)?.barcode ?? '';
    } else if (item.barcode) holders.set(uniqueKey(item.barcode), item);
    for (const repeat of rows.slice(1)) {
      const [own, name] = [uniqueKey(cellText(repeat.cells.name)), item.name];
      const isSame = ['', name, cellText(first.cells.name)].map(uniqueKey).includes(own);
      note('merged', repeat, isSame ? { code: 'addedUp', row } : { code: 'addedUpRenamed', row, name });
    }
    const hasQuantity = rows.some(({ cells }) => isFilled(cells.quantity));
    for (const extra of extraCodes(item)) holders.set(uniqueKey(extra.code), item);
    taken.set(key, item.name);
    plan.items.push({ item, parts, known: known.get(key) });
    if (hasQuantity) plan.totals.set(item.unit.code, (plan.totals.get(item.unit.code) ?? 0) + item.opening);
  }
  const stores = new Set(['', ...books.stores.map(({ name }) => uniqueKey(name))]);
  for (const name of [places.usual, ...plan.items.flatMap(({ parts }) => parts.map(({ store }) => store))]) {
    if (!stores.has(uniqueKey(name))) plan.newStores.push(name);
    stores.add(uniqueKey(name));
  }
  if (plan.newStores.length > MAX_NEW_STORES)
    return refuse({ code: 'tooManyNewStores', max: MAX_NEW_STORES });

  const filled = layout.sheets.reduce(
    (sum, { rows }) => sum + rows.filter((cells) => cells.some(isFilled)).length,
    0,
  );
  const placed = plan.items.length + findings.filter(({ kind }) => kind !== 'repaired').length;
  if (placed !== filled) throw new Error(`An import placed ${placed} of ${filled} rows`);
  const order = layout.sheets.map(({ name }) => name);
  findings.sort((a, b) => order.indexOf(a.sheet) - order.indexOf(b.sheet) || a.row - b.row);
  return ok(plan);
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
  if (
    layout.lists.reduce((cells, { lines, stores }) => cells + lines.length * stores.length, 0) >
    MAX_STORE_CELLS
  )
    return refuse({ code: 'tooManyCells', max: MAX_STORE_CELLS });
  const pace = pacer(watcher);
  const steps = planning(layout, books, addUp);
  for (let count = 0; ; count++) {
    const step = steps.next();
    if (step.done) return step.value;
    const going = count % STEPS_PER_PAUSE === 0 ? await pace(count / STEPS_PER_ROW) : ok();
    if (!going.ok) return going;
  }
}
