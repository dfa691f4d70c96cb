import type { Line } from './record';
import { movementProblem, type StockItem } from '../items/stock';
import { MAX_LINES, TEXT_LIMITS } from '../limits';
import { ok, problemsOf, refuse, type Problem, type Result } from '../problem';
import { parsePositiveQuantity, type DecimalMark, type Quantity } from '../quantity';
import { checkText } from '../text';

/** A line as typed, which may be half done. */
export interface LineValues {
  itemId: number;
  quantity: string;
  remark: string;
}

export interface CheckedLine {
  item: StockItem;
  quantity: Quantity;
  remark: string;
}

/** Whether the lines take stock out or bring it in. */
export type LineFlow = 'issue' | 'inward';

export function lineField(itemId: number): string {
  return `line-${itemId}`;
}

export function lineRemarkField(itemId: number): string {
  return `remark-${itemId}`;
}

export function snapshotLine({
  item,
  quantity,
  remark,
}: Omit<CheckedLine, 'item'> & { item: Pick<StockItem, 'id' | 'name' | 'sku' | 'unit'> }): Line {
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

/**
 * Merges and checks every typed line of one item. It turns a line red, and it refuses the record.
 * A late entry gives no flow, since it is held to the stock of its own day and not to today's.
 */
export function checkItemLines(
  typed: readonly LineValues[],
  item: StockItem | undefined,
  flow: LineFlow | null,
  mark: DecimalMark,
): Result<CheckedLine> {
  if (!item) return refuse({ code: 'itemMissing' });
  if (item.archived) return refuse({ code: 'itemArchived', item: item.name });

  let quantity = 0;
  for (const line of typed) {
    const parsed = parsePositiveQuantity(line.quantity, item.unit, mark);
    if (!parsed.ok) return parsed;
    quantity += parsed.value;
  }
  const problem = flow && movementProblem(item, flow === 'issue' ? -quantity : quantity);
  if (problem) return refuse(problem);

  const remarks = new Set(typed.map((line) => line.remark.trim()).filter(Boolean));
  const remark = checkText([...remarks].join('; '), { max: TEXT_LIMITS.lineRemark });
  if (!remark.ok)
    return refuse(...remark.problems.map((each) => ({ ...each, field: lineRemarkField(item.id) })));
  return ok({ item, quantity, remark: remark.value });
}

/** One line for each item, in the order first added; or the problem of every failing line. */
export function checkLines(
  typed: readonly LineValues[],
  items: ReadonlyMap<number, StockItem>,
  flow: LineFlow | null,
  mark: DecimalMark,
): Result<CheckedLine[]> {
  const byItem = new Map<number, LineValues[]>();
  for (const line of typed) byItem.set(line.itemId, [...(byItem.get(line.itemId) ?? []), line]);
  if (byItem.size === 0) return refuse({ code: 'noLines' });
  if (byItem.size > MAX_LINES) return refuse({ code: 'tooManyLines', max: MAX_LINES, lines: byItem.size });

  const lines: CheckedLine[] = [];
  const problems: Problem[] = [];
  for (const [itemId, group] of byItem) {
    const line = checkItemLines(group, items.get(itemId), flow, mark);
    if (line.ok) lines.push(line.value);
    problems.push(...problemsOf(line).map((problem) => ({ field: lineField(itemId), ...problem })));
  }
  return problems.length > 0 ? refuse(...problems) : ok(lines);
}
