import { ok, refuse, type Result } from '../problem';
import type { DecimalMark } from '../quantity';
import type { ColumnProposal, FileColumn } from './columns';
import { cellIn, cellText, type Line } from './grid';
import { otherMark, provenMark, splitAmount, TWO_WAYS } from './numbers';
import { builtInUnit, unitInHeading } from './unit-words';

function only(marks: Iterable<DecimalMark | undefined>): DecimalMark | undefined {
  const found = [...new Set(marks)].filter(Boolean);
  return found.length === 1 ? found[0] : undefined;
}

/** Judges the decimal mark by the whole of the quantity and threshold columns, and then by the rest of the file. */
export function judgeDecimalMark(
  lines: readonly Line[],
  { columns, unread, stores }: ColumnProposal & { stores: FileColumn[] },
): Result<DecimalMark> {
  const headingUnit = unitInHeading(columns.quantity?.heading.text ?? '');
  const wanted = [columns.quantity, columns.threshold, ...stores];
  const proven = new Set<DecimalMark>();
  const doubts: { row: number; value: string; mark: DecimalMark; unit: string }[] = [];
  let hasPlainNumbers = false;
  for (const line of lines) {
    for (const cell of wanted.map((column) => cellIn(line, column))) {
      if (typeof cell !== 'string') continue;
      const { digits: value, unit: own } = splitAmount(cell.trim());
      const mark = provenMark(value);
      if (mark) proven.add(mark);
      else if (TWO_WAYS.test(value)) {
        const unit = own || cellText(cellIn(line, columns.unit)) || headingUnit;
        doubts.push({ row: line.row, value, mark: value.includes(',') ? ',' : '.', unit });
      } else hasPlainNumbers ||= /^[1-9]\d*$/.test(value);
    }
  }
  if (!doubts[0]) return ok(only(proven) ?? '.');

  // Pieces are seldom split, so 1,250 pcs is read as a thousand and more. So is a plain 1,500 in a column that also has
  // 12: a file that padded 1,5 to three decimals would have written 12,000.
  const byUnits = only(
    doubts.map(({ value, mark, unit }) => {
      const isGrouped = ['pcs', 'box'].includes(builtInUnit(unit) ?? '')
        ? hasPlainNumbers || !value.endsWith('000')
        : unit === '' && hasPlainNumbers && value.endsWith('0');
      return isGrouped ? otherMark(mark) : undefined;
    }),
  );
  // Prices and weights beside the quantities are written with the same mark.
  const others = unread.flatMap(({ numbers, values }) => (numbers > 0.5 ? values : []));
  const byOthers = only(others.map((text) => provenMark(splitAmount(text).digits)));
  // With commas between the fields, a weight has a decimal point and a count has commas for its thousands.
  const fitsPoint = byUnits || doubts.every(({ mark, unit }) => (mark === '.') === (unit !== ''));
  const byDelimiter = lines[0]?.sheet.delimiter === ',' && fitsPoint ? '.' : undefined;

  const mark = only(proven.size > 0 ? proven : [byUnits, byOthers ?? byDelimiter]);
  const { row, value } = doubts[0];
  return mark ? ok(mark) : refuse({ code: 'whichDecimalMark', row, value, field: 'decimalMark' });
}
