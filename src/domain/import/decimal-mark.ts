import type { DecimalMark } from '../quantity';
import type { Columns } from './fields';
import { cellText, type GridRow } from './grid';
import { otherMark, provenMark, readsTwoWays, splitAmount } from './numbers';
import { builtInUnit } from './unit-words';

/** A number that reads two ways. */
export interface Doubt {
  row: number;
  value: string;
}

export type MarkVerdict = { mark: DecimalMark } | { doubt: Doubt };

interface Body {
  rows: readonly GridRow[];
  /** The index of the first row of items. */
  from: number;
  columns: Columns;
  delimiter?: string;
  /** The unit that the quantity's heading names. */
  headingUnit: string;
}

interface Evidence {
  proven: Set<DecimalMark>;
  doubts: (Doubt & { mark: DecimalMark; unit: string })[];
  hasPlainNumbers: boolean;
}

const OTHER_COLUMN_ROWS = 300;

function gather({ rows, from, columns, headingUnit }: Body, wanted: readonly number[], to: number): Evidence {
  const evidence: Evidence = { proven: new Set(), doubts: [], hasPlainNumbers: false };
  for (let index = from; index < Math.min(to, rows.length); index++) {
    const row = rows[index] ?? [];
    for (const column of wanted) {
      const cell = row[column];
      if (typeof cell !== 'string' || cell === '') continue;
      const { digits, unit } = splitAmount(cell.trim());
      const proven = provenMark(digits);
      if (proven) evidence.proven.add(proven);
      else if (readsTwoWays(digits)) {
        const rowUnit = unit || cellText(row[columns.unit ?? -1]) || headingUnit;
        evidence.doubts.push({
          row: index + 1,
          value: digits,
          mark: digits.includes(',') ? ',' : '.',
          unit: rowUnit,
        });
      } else evidence.hasPlainNumbers ||= /^[1-9]\d*$/.test(digits);
    }
  }
  return evidence;
}

function only(marks: Iterable<DecimalMark | undefined>): DecimalMark | undefined {
  const found = [...new Set(marks)].filter(Boolean);
  return found.length === 1 ? found[0] : undefined;
}

/** Pieces and boxes cannot be split, so their 1,250 is grouped. Their 5,000 may still be a padded 5. */
function markByUnits({ doubts, hasPlainNumbers }: Evidence): DecimalMark | undefined {
  return only(
    doubts.map(({ value, mark, unit }) => {
      const isWhole = unit !== '' && ['pcs', 'box'].includes(builtInUnit(unit) ?? '');
      const grouped = isWhole
        ? hasPlainNumbers || !value.endsWith('000')
        : // Where 12 is not padded to 12,000, nor would 1,5 be to 1,500.
          unit === '' && hasPlainNumbers && value.endsWith('0');
      return grouped ? otherMark(mark) : undefined;
    }),
  );
}

/** Prices and weights beside the quantities are written with the same mark. */
function markByNeighbours(body: Body): DecimalMark | undefined {
  const taken = Object.values(body.columns);
  const others = (body.rows[body.from] ?? [])
    .map((_, column) => column)
    .filter((column) => !taken.includes(column));
  return only(gather(body, others, body.from + OTHER_COLUMN_ROWS).proven);
}

/** With commas between the fields, a weight has a decimal point and a count has commas for its thousands. */
function markByDelimiter({ delimiter }: Body, { doubts }: Evidence): DecimalMark | undefined {
  return delimiter === ',' && doubts.every(({ mark, unit }) => (mark === '.') === (unit !== ''))
    ? '.'
    : undefined;
}

/** Judges the decimal mark by the whole of the quantity and threshold columns, and then by the rest of the file. */
export function judgeDecimalMark(body: Body): MarkVerdict {
  const { quantity, threshold } = body.columns;
  const evidence = gather(
    body,
    [quantity, threshold].filter((column) => column !== null),
    Infinity,
  );
  const [doubt] = evidence.doubts;
  if (!doubt) return { mark: only(evidence.proven) ?? '.' };
  const mark =
    evidence.proven.size > 0
      ? only(evidence.proven)
      : (markByUnits(evidence) ?? markByNeighbours(body) ?? markByDelimiter(body, evidence));
  return mark ? { mark } : { doubt: { row: doubt.row, value: doubt.value } };
}
