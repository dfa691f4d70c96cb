import type { Day } from '../day';
import { checkPastDay } from './late';
import { lineField } from './lines';
import { NO_DUE_DATE, type Line } from './record';
import { ok, refuse, type Problem, type Result } from '../problem';
import { parseOptionalQuantity, type DecimalMark, type Quantity, type Unit } from '../quantity';

/** A line of a returnable pass that is not yet settled. `quantity` is what is still out. */
export interface OutLine {
  position: number;
  itemId: number;
  name: string;
  sku: string;
  unit: Unit;
  quantity: Quantity;
}

/** How much of an item came back or is written off, as typed. Nothing typed means none. */
export interface SettledValues {
  itemId: number;
  quantity: string;
}

export function isOverdue(dueOn: Day, today: Day): boolean {
  return dueOn !== NO_DUE_DATE && dueOn < today;
}

export function checkReturnDay(day: Day, issuedOn: Day, today: Day): Result<Day> {
  const checked = checkPastDay(day, today);
  return checked.ok && day < issuedOn ? refuse({ code: 'returnBeforeIssue', issuedOn }) : checked;
}

/** The lines of a return or a write-off in the pass's order; or the problem of every failing line. */
export function checkSettledLines(
  typed: readonly SettledValues[],
  out: readonly OutLine[],
  mark: DecimalMark,
): Result<Line[]> {
  const outByItem = new Map(out.map((line) => [line.itemId, line]));
  const totals = new Map<number, Quantity>();
  const problems: Problem[] = [];
  for (const { itemId, quantity } of typed) {
    const field = lineField(itemId);
    const line = outByItem.get(itemId);
    const parsed = parseOptionalQuantity(quantity, line?.unit ?? { code: '', wholeOnly: false }, mark);
    if (!parsed.ok) problems.push(...parsed.problems.map((problem) => ({ ...problem, field })));
    else if (line) totals.set(itemId, (totals.get(itemId) ?? 0) + parsed.value);
    else if (parsed.value > 0) problems.push({ code: 'notOut', field });
  }

  const lines: Line[] = [];
  for (const { position, itemId, name, sku, unit, quantity: most } of out) {
    const quantity = totals.get(itemId) ?? 0;
    if (quantity > most) {
      problems.push({
        code: 'moreThanOut',
        item: name,
        out: most,
        unit: unit.code,
        field: lineField(itemId),
      });
    } else if (quantity > 0) {
      lines.push({ itemId, name, sku, unit: unit.code, quantity, book: null, remark: '', settles: position });
    }
  }
  if (problems.length > 0) return refuse(...problems);
  return lines.length > 0 ? ok(lines) : refuse({ code: 'noQuantities' });
}
