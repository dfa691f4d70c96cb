import { linePacks, totalOf } from '@/domain/items/packs';
import type { Background } from '@/domain/printing/background';
import { ONE, type Quantity } from '@/domain/quantity';
import type { Line, NumberedRecord } from '@/domain/records/record';
import { formatChange, formatNumber, formatQuantity } from '@/i18n/format';
import { inTurn } from '@/i18n/order';
import type { Translate } from '@/i18n/t';

import { inOwnOrder, type PrintContext } from '../print-context';
import { lineValues, type ValueWords } from './challan-words';

export type LotRow = [words: string, amount: string];

export interface LineWords extends Pick<Line, 'sku' | 'name' | 'unit'> {
  position: string;
  amount: string;
  /** "2 box + 30 pcs". */
  packs: string;
  shelf: string;
  /** Says so, for goods that are not stock. */
  notStock: string;
  /** What became of it in job work, and its remark. */
  notes: string[];
  /** A row for each batch, with its expiry and quantity. */
  batches: LotRow[];
  serials: string[];
  /** A count's other two figures: apart for a table, and as one phrase. Empty on any other record. */
  book: string;
  difference: string;
  againstBook: string;
  values: ValueWords[];
}

export interface Total {
  label: string;
  sums: { amount: string; unit: string }[];
}

/** With a space at which no line breaks. */
export function withUnit({ amount, unit }: Total['sums'][number]): string {
  return `${amount}\u00a0${unit}`;
}

function amountOf(quantity: Quantity, unit: string): string {
  return withUnit({ amount: formatQuantity(quantity), unit });
}

function packWords(line: Line): string {
  const given = linePacks(line);
  if (!given) return '';
  return inTurn(
    [amountOf(given.packs, given.name), given.loose > 0 ? amountOf(given.loose, line.unit) : ''],
    ' + ',
  );
}

function hasSerials({ itemId, lots }: Line, { batchItems }: Background): boolean {
  return (
    (lots ?? []).every(({ quantity }) => quantity === ONE || quantity === 0) &&
    !batchItems.includes(itemId ?? 0)
  );
}

/** Serial numbers run on in a list, unless they have expiry dates to show. */
export function listsSerials(line: Line, background: Background): boolean {
  return hasSerials(line, background) && !line.lots?.some(({ expiresOn }) => expiresOn);
}

function lotWords(
  line: Line,
  background: Background,
  context: PrintContext,
): Pick<LineWords, 'batches' | 'serials'> {
  const { t } = context;
  const lots = (line.lots ?? []).filter(({ code }) => code !== '');
  if (lots.length === 0) return { batches: [], serials: [] };
  const inList = listsSerials(line, background);
  const name = hasSerials(line, background) ? 'printing.paper.serial' : 'printing.paper.batch';
  const batches = (inList ? [] : lots).map(({ code, expiresOn, quantity }): LotRow => [
    inTurn([
      t(name, { code: inOwnOrder(code, context) }),
      expiresOn ? t('printing.paper.expires', { day: expiresOn }).replaceAll(' ', '\u00a0') : '',
    ]),
    quantity === line.quantity ? '' : amountOf(quantity, line.unit),
  ]);
  const rest = line.quantity - totalOf(lots);
  if (rest > 0) batches.push([t('printing.paper.noLot'), amountOf(rest, line.unit)]);
  return { batches, serials: inList ? lots.map(({ code }) => code) : [] };
}

function jobWork({ usedUp, madeFrom }: Line, lines: readonly Line[], context: PrintContext): string {
  if (usedUp) return context.t('printing.paper.usedUp');
  const source = typeof madeFrom === 'number' && lines.find(({ settles }) => settles === madeFrom);
  return source ? context.t('printing.paper.madeFrom', { item: inOwnOrder(source.name, context) }) : '';
}

export function lineWords(
  { lines, taxLayout, letterhead }: NumberedRecord,
  background: Background,
  context: PrintContext,
): LineWords[] {
  const { t } = context;
  return lines.map((line, index) => {
    const { sku, name, unit, quantity, book } = line;
    const figures = {
      book: book === null ? '' : formatQuantity(book),
      difference: book === null ? '' : formatChange(quantity - book),
    };
    const notStock = line.itemId === null ? t('printing.paper.notStock') : '';
    return {
      ...{ sku, name, unit, notStock, ...figures },
      ...lotWords(line, background, context),
      position: formatNumber(index + 1),
      amount: formatQuantity(quantity),
      packs: packWords(line),
      shelf: line.shelf ?? '',
      notes: [jobWork(line, lines, context), line.remark].filter(Boolean),
      againstBook: book === null ? '' : t('printing.paper.againstBook', figures),
      values: taxLayout ? lineValues(line, taxLayout, letterhead.taxId, t) : [],
    };
  });
}

/** A line's packs and shelf as one phrase, where they have no columns. */
export function packsAndShelf({ packs, shelf }: LineWords, t: Translate): string {
  return inTurn([packs, shelf && t('printing.paper.onShelf', { shelf })]);
}

function sumsByUnit(lines: readonly Line[]): Total['sums'] {
  const sums = new Map<string, Quantity>();
  for (const { unit, quantity } of lines) sums.set(unit, (sums.get(unit) ?? 0) + quantity);
  return [...sums].map(([unit, sum]) => ({ unit, amount: formatQuantity(sum) }));
}

/** What job work used up did not come through the gate, so it is summed apart. */
export function totalWords(lines: readonly Line[], t: Translate): Total[] {
  const label = t('printing.paper.total', { count: lines.length });
  const used = lines.filter(({ usedUp }) => usedUp);
  if (used.length === 0) return [{ label, sums: sumsByUnit(lines) }];
  return [
    { label, sums: [] },
    { label: t('printing.paper.usedUp'), sums: sumsByUnit(used) },
    { label: t('printing.paper.cameBack'), sums: sumsByUnit(lines.filter(({ usedUp }) => !usedUp)) },
  ];
}
