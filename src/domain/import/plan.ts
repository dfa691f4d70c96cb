import type { CheckedItem } from '../items/item';
import { unitChangeProblem } from '../items/item-edit';
import { pacer, type Watcher } from '../pace';
import { ok, refuse, type Problem, type Result } from '../problem';
import { MAX_QUANTITY, type Quantity } from '../quantity';
import { uniqueKey } from '../text';
import type { KnownBooks, KnownItem } from './books';
import { findingFor, readEntries } from './entries';
import type { Finding } from './findings';
import { identify, type NamedEntry } from './identify';
import type { Layout } from './layout';
import { MAX_ITEM_ROWS } from './limits';
import { rowChecker } from './row-check';

export interface PlannedItem {
  /** The first row that names it. */
  row: number;
  /** Its `opening` is the file's quantity, also where the item is known. */
  item: CheckedItem;
  known?: KnownItem;
}

/** Everything that an import would do. */
export interface Plan {
  items: PlannedItem[];
  /** In the order of the rows. */
  findings: Finding[];
  totalQuantity: Quantity;
  /** Without a quantity column the file says nothing about stock. */
  hasQuantities: boolean;
  /** Of the books that it was planned against. */
  version: string;
}

export interface PlanOptions extends Watcher {
  /** Whether rows that repeat a SKU are added up. Otherwise the first one counts alone. */
  addUp?: boolean;
}

/** The items of a plan as it grows, row by row. */
class Planner {
  readonly items = new Map<string, PlannedItem>();
  private readonly known: Map<string, KnownItem>;
  /** Each code that a scanner could read, with the key and name of its item. A code must lead to one item. */
  private readonly codes = new Map<string, { key: string; name: string }>();
  private readonly check: ReturnType<typeof rowChecker>;

  constructor(
    layout: Layout,
    books: KnownBooks,
    entries: readonly NamedEntry[],
    private readonly findings: Finding[],
  ) {
    this.check = rowChecker(layout, books.units);
    this.known = new Map(books.items.map((item) => [item.skuKey, item]));
    for (const { key, cells } of entries) this.codes.set(key, { key, name: String(cells.name) });
    for (const { skuKey, barcodeKey, name } of books.items) {
      for (const code of [skuKey, barcodeKey ?? skuKey]) this.codes.set(code, { key: skuKey, name });
    }
  }

  /** Gives the reason where the row is refused. */
  addFirst(entry: NamedEntry): Problem | undefined {
    const holder = this.codes.get(entry.key);
    if (holder && holder.key !== entry.key)
      return { code: 'duplicateSku', sku: entry.sku, item: holder.name };
    const known = this.known.get(entry.key);
    const { item, findings } = this.check(entry, known);
    const problem = item && known && unitChangeProblem(known, item.unit);
    if (problem) return problem;

    this.findings.push(...findings);
    if (!item) return undefined;
    if (entry.sku !== entry.code) {
      this.note('repaired', entry, { code: entry.code ? 'skuRepaired' : 'skuGenerated', sku: entry.sku });
    }
    if (!this.claimBarcode(entry, item)) item.barcode = known?.barcode ?? '';
    this.items.set(entry.key, { row: entry.row, item, known });
    return undefined;
  }

  /** A lot or a bin of an item that an earlier row began. It fills in the details that the first row left empty. */
  addRepeat(entry: NamedEntry, { row, item: first }: PlannedItem): Problem | undefined {
    const { item, findings } = this.check(entry, first);
    if (item && item.unit.code !== first.unit.code) return { code: 'repeatUnit', row, unit: first.unit.code };
    if (item && first.opening + item.opening > MAX_QUANTITY)
      return { code: 'stockCap', item: first.name, max: MAX_QUANTITY };

    this.findings.push(...findings);
    if (!item) return undefined;
    first.opening += item.opening;
    first.category ||= item.category;
    first.threshold ||= item.threshold;
    first.notes ||= item.notes;
    if (first.barcode === '' && this.claimBarcode(entry, item)) first.barcode = item.barcode;
    const sameName = uniqueKey(item.name) === uniqueKey(first.name);
    this.note(
      'merged',
      entry,
      sameName ? { code: 'addedUp', row } : { code: 'addedUpRenamed', row, name: first.name },
    );
    return undefined;
  }

  note(kind: Finding['kind'], entry: NamedEntry, problem: Problem): void {
    this.findings.push(findingFor(kind, entry, problem));
  }

  private claimBarcode(entry: NamedEntry, { barcode, name }: CheckedItem): boolean {
    if (barcode === '') return true;
    const code = uniqueKey(barcode);
    const holder = this.codes.get(code) ?? { key: entry.key, name };
    this.codes.set(code, holder);
    if (holder.key !== entry.key)
      this.note('repaired', entry, { code: 'barcodeLeftOut', barcode, item: holder.name });
    return holder.key === entry.key;
  }
}

const PASSES = 3;

/** Works out what the sheet would add and change, and what is to be said of each row. Writes nothing. */
export async function planImport(
  layout: Layout,
  books: KnownBooks,
  options: PlanOptions = {},
): Promise<Result<Plan>> {
  if (layout.questions.length > 0) return refuse(...layout.questions);
  const { addUp = true, signal, onProgress } = options;
  const pass = (number: number): Watcher => ({
    signal,
    onProgress: (rows) => onProgress?.(Math.round((number * layout.sheet.rows.length + rows) / PASSES)),
  });
  const findings: Finding[] = [];
  const entries = await readEntries(layout, findings, pass(0));
  if (!entries.ok) return entries;
  if (entries.value.length > MAX_ITEM_ROWS) return refuse({ code: 'tooManyRows', max: MAX_ITEM_ROWS });
  const literal = layout.columns.wholeOnly !== null;
  const named = await identify(entries.value, findings, { known: books.items, literal, ...pass(1) });
  if (!named.ok) return named;

  const planner = new Planner(layout, books, named.value, findings);
  const pace = pacer(pass(2));
  for (const entry of named.value) {
    const first = planner.items.get(entry.key);
    if (first && !addUp) planner.note('skipped', entry, { code: 'repeatSkipped', row: first.row });
    else {
      const problem = first ? planner.addRepeat(entry, first) : planner.addFirst(entry);
      if (problem) planner.note('refused', entry, problem);
    }
    const going = await pace(entry.row);
    if (!going.ok) return going;
  }

  const items = [...planner.items.values()];
  if (items.length + findings.length === 0) return refuse({ code: 'noItemRows' });
  return ok({
    items,
    findings: findings.sort((a, b) => a.row - b.row),
    totalQuantity: items.reduce((sum, { item }) => sum + item.opening, 0),
    hasQuantities: layout.columns.quantity !== null,
    version: books.version,
  });
}

/** How many known items have another quantity in the file than in the books. */
export function stockDifferences({ items, hasQuantities }: Plan): number {
  return hasQuantities
    ? items.filter(({ item, known }) => known && known.quantity !== item.opening).length
    : 0;
}
