import type { Problem } from '../../problem';
import { ONE } from '../../quantity';
import { cleanText, westernDigits } from '../../text';
import type { KnownItem } from '../books';
import type { Entry } from '../entries';
import { cellIn, cellText, isFilled, type Cell } from '../grid';
import { figureOf, unitIn } from '../numbers';
import { isUnitWord, unitInHeading, unitKey } from '../unit-words';

// Tally and billing programs write full packs and the loose rest together, as in "2 Box 5 Pcs".

interface TwoAmounts {
  sign: number;
  packs: number;
  pack: string;
  loose: number;
  unit: string;
}

const TWO_AMOUNTS =
  /^(-|\(-\))? ?(\d+) ?(\p{L}[\p{L}\p{M}]*)\.?[ ,+&]+(\d+)(?:\.0{1,2})? ?(\p{L}[\p{L}\p{M}]*)\.?$/u;
const FIXED_SIZES: [units: RegExp, size: number][] = [
  [/^(?:kg (?:g|gm|gram)|litre ml|tonne kg)$/, 1000],
  [/^(?:m cm|(?:qtl|quintal) kg)$/, 100],
  [/^(?:dozen|doz|dzn|dz) pcs$/, 12],
];
/** In thousandths: how far a rate or a value is off once it is rounded to two decimals. */
const ROUNDING = 5;

export function twoAmounts(cell: Cell): TwoAmounts | undefined {
  if (typeof cell !== 'string' || !cell.includes(' ')) return undefined;
  const [, minus, packs, pack = '', loose, unit = ''] =
    TWO_AMOUNTS.exec(westernDigits(cleanText(cell))) ?? [];
  if (!isUnitWord(pack) || !isUnitWord(unit) || unitKey(pack) === unitKey(unit)) return undefined;
  return { sign: minus ? -1 : 1, packs: Number(packs), pack, loose: Number(loose), unit };
}

const same = (one: Cell, other: string): boolean => unitKey(cellText(one)) === unitKey(other);

function sizeInBooks(known: KnownItem | undefined, pack: string): number {
  return (known?.packs.find(({ name }) => same(name, pack))?.size ?? 0) / ONE;
}

function sizeInRow({ cells, list }: Entry, { pack, unit }: TwoAmounts): number {
  const packName = cellText(cells.packName) || unitInHeading(list.columns.packSize?.name ?? '');
  const size = same(cells.smallerUnit, unit) ? cells.perUnit : same(packName, pack) ? cells.packSize : '';
  return figureOf(size, list.decimalMark) / ONE;
}

/** At 100 a box, 2 boxes and 5 pieces are worth 250 only if a box holds 10. Gives 0 unless just one size fits. */
function sizeByValue({ line, list }: Entry, { packs, loose }: TwoAmounts): number {
  const money = list.fileColumns.filter(({ heading }) => heading.money).slice(-2);
  if (!/rate\t.*value$/i.test(money.map(({ name }) => name).join('\t'))) return 0;
  const [rate = 0, value = 0] = money.map((one) => Math.abs(figureOf(cellIn(line, one), list.decimalMark)));
  const sizeAt = (error: number): number => loose / ((value + error) / (rate - error) - packs);
  const [least, most] = [Math.ceil(sizeAt(ROUNDING)), Math.floor(sizeAt(-ROUNDING))];
  return least === most && least > loose ? least : 0;
}

/**
 * Rewrites a quantity in two units, or in a pack of the known item, as if the row had a base unit, a secondary unit and
 * a conversion rate. Gives a problem where nothing says how many make a pack.
 */
export function readTwoUnits(entry: Entry, known: KnownItem | undefined): Problem | undefined {
  const { cells, breakdown = [] } = entry;
  for (const row of breakdown) readTwoUnits(row, known);
  const two = twoAmounts(cells.quantity);
  if (!two) {
    const size = known?.packs[0] && sizeInBooks(known, cellText(cells.unit) || unitIn(cells.quantity));
    if (size && cells.smallerUnit === '')
      Object.assign(cells, { smallerUnit: known.unit.code, perUnit: cells.packSize || size });
    return undefined;
  }
  const { sign, packs, pack, loose, unit } = two;
  const size =
    FIXED_SIZES.find(([units]) => units.test(`${unitKey(pack)} ${unitKey(unit)}`))?.[1] ||
    sizeInRow(entry, two) ||
    sizeByValue(entry, two) ||
    (known && same(known.unit.code, unit) ? sizeInBooks(known, pack) : 0);
  if (size <= 1 && loose > 0) return { code: 'packSizeUnknown', pack, unit, field: 'quantity' };
  const quantity = { value: sign * (packs + (loose && loose / size)), unit: pack };
  // A row whose own unit is the smaller one has its threshold and rate in that too.
  const isInSmaller = isFilled(cells.unit) ? same(cells.unit, unit) : isFilled(cells.packSize);
  if (isInSmaller && size > 1) cells.quantity = { value: sign * (packs * size + loose), unit };
  else Object.assign(cells, { quantity, smallerUnit: unit, perUnit: size });
  return undefined;
}
