import { inTurn } from '@/i18n/order';

import { across, framed, stack, text, type Box } from '../layout/boxes';
import { textWidth } from '../layout/measure';
import type { Piece } from '../layout/paginate';
import type { PrintContext } from '../print-context';
import { listedValues } from './challan-words';
import { withUnit, type LineWords } from './line-words';
import { lotRows } from './lot-rows';
import { keepLast } from './parts';
import { atEnds, BODY, SMALL, STRONG } from './slip-type';
import type { RecordWords } from './wording';

function lineBox(line: LineWords, { t, direction }: PrintContext): Box {
  // The full stop keeps "2 Cement" from reading as two bags. In right-to-left text, the direction mark puts that stop
  // between the number and the name.
  const position = `${direction === 'rtl' ? '\u200f' : ''}${line.position}.`;
  const shelf = line.shelf && t('printing.paper.onShelf', { shelf: line.shelf });
  return stack([
    across(
      [
        { box: text(position, BODY), width: Math.ceil(textWidth(position, BODY)) },
        { box: text(line.name, BODY) },
      ],
      4,
    ),
    atEnds(inTurn([line.sku, line.notStock, shelf]), SMALL, withUnit(line), { ...STRONG, size: 13 }),
    text(line.packs, { ...SMALL, align: 'end' }),
    text(line.againstBook, { ...SMALL, align: 'end' }),
    ...listedValues(line.values).map(({ label, value }) => atEnds(label, SMALL, value, SMALL)),
    ...line.notes.map((note) => text(note, SMALL)),
  ]);
}

function linePieces(line: LineWords, width: number, context: PrintContext): Piece[] {
  const lots = lotRows(line, SMALL, width, context.t);
  const end = { below: 1, under: 1 };
  const first = framed(lineBox(line, context), { above: 2, ...(lots.length === 0 && end) })(width);
  if (lots.length === 0) return [first];
  const goesOn = context.t('printing.paper.continued', { position: line.position });
  const resumption = text(goesOn, { ...SMALL, bold: true })!(width);
  return [
    { ...first, keepWithNext: true },
    ...lots.map(([words, amount], at) => ({
      ...framed(
        amount ? atEnds(words, SMALL, amount, SMALL) : text(words, SMALL),
        at === lots.length - 1 ? end : {},
      )(width),
      resumption,
    })),
  ];
}

/** The lines between two heavy rules, with their totals hard against the last. */
export function slipLines(
  { lines, totals, values }: RecordWords,
  width: number,
  context: PrintContext,
): Piece[] {
  const heading = framed(null, { above: 2, under: 2 })(width);
  const closing = [
    framed(null, { over: 1, below: 2 }),
    ...totals.map(({ label, sums }) => atEnds(label, SMALL, inTurn(sums.map(withUnit)), STRONG)),
    ...values.map(({ label, value }, at) =>
      atEnds(label, SMALL, value, at === values.length - 1 ? STRONG : BODY),
    ),
    framed(null, { above: 1, under: 2 }),
  ];
  return [
    ...keepLast(lines.flatMap((line) => linePieces(line, width, context))).map((piece) => ({
      ...piece,
      heading,
    })),
    ...closing.map((box) => ({ ...box(width), keepWithNext: true })),
  ];
}
