import type { Line } from './record';
import { groupBy } from '../collections';
import type { GoodsValues } from '../items/lots';
import { checkGoods, type StockRules } from '../items/picking';
import { isHeldInLots, type StockItem } from '../items/stock';
import { MAX_LINES, TEXT_LIMITS } from '../limits';
import { allOf, atField, combine, ok, refuse, type Problem, type Result } from '../problem';
import { parsePositiveQuantity, type DecimalMark, type Quantity, type Unit } from '../quantity';
import { checkText } from '../text';
import { checkTaxCode, lineValue, MAX_LINE_VALUE, parseRate, parseTaxRate } from './values';

/** A line as typed, which may be half done. */
export interface LineValues extends GoodsValues {
  /** A free line has no item, and a number below zero here tells it from the others. */
  itemId: number;
  remark: string;
  /** Goods that are not stock. */
  free?: { description: string; unit: Unit };
  /** On a delivery challan. Each is the item's own until something is typed. */
  taxCode?: string;
  rate?: string;
  taxRate?: string;
}

export interface LineRules extends StockRules {
  /** The lines are those of a delivery challan. */
  values?: boolean;
}

const LINE_PARTS = ['line', 'remark', 'description', 'taxCode', 'rate', 'taxRate'] as const;

export function linePartField(itemId: number, part: (typeof LINE_PARTS)[number]): string {
  return `${part}-${itemId}`;
}

export function lineField(itemId: number): string {
  return linePartField(itemId, 'line');
}

export function lineRemarkField(itemId: number): string {
  return linePartField(itemId, 'remark');
}

export function isOfLine({ field }: Problem, itemId: number): boolean {
  return LINE_PARTS.some((part) => field === linePartField(itemId, part));
}

export function newFreeLine(lines: readonly LineValues[], description: string, unit: Unit): LineValues {
  const itemId = Math.min(0, ...lines.map((line) => line.itemId)) - 1;
  return { itemId, quantity: '', remark: '', free: { description, unit } };
}

export function snapshotLine({
  item,
  quantity,
  remark,
}: {
  quantity: Quantity;
  remark: string;
  item: Pick<StockItem, 'id' | 'name' | 'sku' | 'unit'>;
}): Line {
  return {
    itemId: item.id,
    name: item.name,
    sku: item.sku,
    unit: item.unit.code,
    quantity,
    book: null,
    remark,
  };
}

function checkFree(
  { itemId, quantity }: LineValues,
  { description, unit }: NonNullable<LineValues['free']>,
  mark: DecimalMark,
): Result<Line> {
  const checked = combine({
    name: atField(
      linePartField(itemId, 'description'),
      checkText(description, { max: TEXT_LIMITS.itemName, required: true }),
    ),
    unit: atField(lineField(itemId), checkText(unit.code, { max: TEXT_LIMITS.unit, required: true })),
    quantity: atField(lineField(itemId), parsePositiveQuantity(quantity, unit, mark)),
  });
  return checked.ok ? ok({ ...checked.value, itemId: null, sku: '', book: null, remark: '' }) : checked;
}

function checkStocked(
  typed: readonly LineValues[],
  item: StockItem | undefined,
  rules: LineRules,
): Result<Line> {
  if (!item) return refuse({ code: 'itemMissing' });
  if (item.archived) return refuse({ code: 'itemArchived', item: item.name });
  // A draft may name lots of an item that is no longer tracked, which no screen would show.
  const hasLots = item.tracking || isHeldInLots(item, rules.storeId);
  const goods = checkGoods(hasLots ? typed : typed.map(({ lots, ...line }) => line), item, rules);
  if (!goods.ok) return goods;
  const line = { ...snapshotLine({ item, quantity: 0, remark: '' }), ...goods.value };
  return ok(item.shelf ? { ...line, shelf: item.shelf } : line);
}

function withValues(
  line: Line,
  typed: LineValues,
  item: StockItem | undefined,
  mark: DecimalMark,
): Result<Line> {
  const { itemId, taxCode = item?.taxCode ?? '', rate, taxRate } = typed;
  const values = combine({
    taxCode: atField(linePartField(itemId, 'taxCode'), checkTaxCode(taxCode)),
    rate: atField(
      linePartField(itemId, 'rate'),
      rate === undefined ? ok(item?.rate ?? null) : parseRate(rate, mark),
    ),
    taxRate: atField(
      linePartField(itemId, 'taxRate'),
      taxRate === undefined ? ok(item?.taxRate ?? null) : parseTaxRate(taxRate, mark),
    ),
  });
  if (!values.ok) return values;
  const valued = { ...line, ...values.value };
  return lineValue(valued, 'single').taxable > MAX_LINE_VALUE
    ? refuse({ code: 'valueTooLarge', field: linePartField(itemId, 'rate') })
    : ok(valued);
}

/** Merges and checks every typed line of one item. It turns a line red, and it refuses the record. */
export function checkLine(
  typed: readonly LineValues[],
  item: StockItem | undefined,
  rules: LineRules,
): Result<Line> {
  const [first] = typed as [LineValues];
  const line = atField(
    lineField(first.itemId),
    first.free ? checkFree(first, first.free, rules.mark) : checkStocked(typed, item, rules),
  );
  if (!line.ok) return line;
  const remarks = new Set(typed.map((each) => each.remark.trim()).filter(Boolean));
  const remark = atField(
    lineRemarkField(first.itemId),
    checkText([...remarks].join('; '), { max: TEXT_LIMITS.lineRemark }),
  );
  if (!remark.ok) return remark;
  const whole = { ...line.value, remark: remark.value };
  return rules.values ? withValues(whole, first, item, rules.mark) : ok(whole);
}

export function byItem<Row extends { itemId: number }>(rows: readonly Row[]): Map<number, Row[]> {
  return groupBy(rows, ({ itemId }) => itemId);
}

/** One line for each item, in the order first added; or the problem of every failing line. */
export function checkRecordLines(
  typed: readonly LineValues[],
  items: ReadonlyMap<number, StockItem>,
  rules: LineRules,
): Result<Line[]> {
  const groups = byItem(typed);
  if (groups.size === 0) return refuse({ code: 'noLines' });
  if (groups.size > MAX_LINES) return refuse({ code: 'tooManyLines', max: MAX_LINES, lines: groups.size });
  return allOf([...groups].map(([itemId, group]) => checkLine(group, items.get(itemId), rules)));
}
