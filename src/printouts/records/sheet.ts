import { formatNumber } from '@/i18n/format';
import type { Translate } from '@/i18n/t';

import { across, fittedText, framed, stack, text, type Box, type Cell } from '../layout/boxes';
import type { Logo } from '../layout/logo';
import { textWidth } from '../layout/measure';
import type { Piece } from '../layout/paginate';
import { tablePieces, type TableColumn } from '../layout/table';
import type { PrintContext } from '../print-context';
import { inRows, keepLast, labelled, qrBox, signatureBox, type RecordLayout } from './parts';
import type { Fact, RecordWords } from './wording';

/** Type sizes and widths, for A4 and Letter and for the narrower A5. */
const FULL = {
  name: 20,
  number: 26,
  lead: 16,
  plate: 22,
  body: 12,
  small: 10,
  side: 200,
  logo: 64,
  qr: 84,
  sign: 52,
  gap: 14,
};
const COMPACT = {
  name: 15,
  number: 20,
  lead: 13,
  plate: 16,
  body: 10,
  small: 9,
  side: 140,
  logo: 46,
  qr: 70,
  sign: 38,
  gap: 8,
};
type Scale = typeof FULL;

const NARROWEST_FULL = 600;
const FACT_COLUMNS = 3;

function masthead(words: RecordWords, logo: Logo | null, scale: Scale): Box {
  const business = stack([
    fittedText(words.business.name, { size: scale.name, bold: true }, scale.body + 2),
    ...words.business.details.map((detail) => text(detail, { size: scale.small })),
  ]);
  const identity = stack([
    text(words.title.toUpperCase(), { size: scale.body + 2, bold: true, align: 'end' }),
    fittedText(words.number, { size: scale.number, bold: true, align: 'end' }, scale.body),
    text(words.when, { size: scale.body, align: 'end' }),
  ]);
  const cells = [
    logo?.within(scale.logo * 1.75, scale.logo) ?? null,
    { box: business },
    { box: identity, width: scale.side },
  ];
  return framed(across(cells, scale.gap), { below: scale.gap - 2, under: 3 });
}

function runningHead({ business, title, number, when }: RecordWords, scale: Scale): Box {
  const identity = stack([
    text(`${title} ${number}`, { size: scale.body + 1, bold: true, align: 'end' }),
    text(when, { size: scale.small, align: 'end' }),
  ]);
  const cells = [{ box: text(business.name, { size: scale.body + 1, bold: true }) }, { box: identity }];
  return framed(across(cells, scale.gap), { below: 6, under: 3 });
}

function notice({ title, facts }: RecordWords['notices'][number], scale: Scale): Box {
  const cells: Cell[] = [
    { box: fittedText(title, { size: scale.lead + 2, bold: true }, scale.body), width: scale.side * 0.8 },
    ...facts.map((fact, index) => ({
      box: labelled(fact, scale.small, { size: scale.body, bold: true }),
      width: index === 0 ? scale.side * 0.8 : undefined,
    })),
  ];
  return framed(across(cells, scale.gap, 'center'), { border: 3, above: 4, below: 4, sides: 10 });
}

/** Who takes the goods, in which vehicle, and the code that proves it: what the guard compares. */
function gateRow({ party, vehicle, check }: RecordWords, scale: Scale): Box {
  const person =
    party &&
    stack([
      labelled(party, scale.small, { size: scale.lead, bold: true }),
      ...party.details.map((detail) => text(detail, { size: scale.body })),
    ]);
  const plate =
    vehicle &&
    stack(
      [
        text(vehicle.label, { size: scale.small }),
        framed(fittedText(vehicle.value, { size: scale.plate, bold: true, align: 'center' }, scale.body), {
          border: 2,
          above: 4,
          below: 4,
          sides: 6,
        }),
      ],
      2,
    );
  const code =
    check &&
    stack([
      text(check.label, { size: scale.small, align: 'center' }),
      qrBox(check.qr, scale.qr),
      text(check.value, { size: scale.small, bold: true, align: 'center' }),
    ]);
  return across(
    [
      { box: person },
      plate && { box: plate, width: scale.side },
      code && { box: code, width: scale.small * 11 },
    ],
    scale.gap,
  );
}

/** Short facts stand three to a row, and a long one has a row to itself. */
function factRows(facts: readonly Fact[], width: number, scale: Scale): Box[] {
  const style = { size: scale.body, bold: true };
  const isLong = ({ value }: Fact): boolean =>
    value.includes('\n') || textWidth(value, style) > (1.7 * width) / FACT_COLUMNS;
  const box = (fact: Fact): Box => labelled(fact, scale.small, style);
  const short = facts.filter((fact) => !isLong(fact));
  // Blanks fill the last row, so that its facts stand under those above.
  const blanks = Array<null>((FACT_COLUMNS - (short.length % FACT_COLUMNS)) % FACT_COLUMNS).fill(null);
  return [
    ...inRows([...short.map(box), ...blanks], FACT_COLUMNS, scale.gap),
    ...facts.filter(isLong).map(box),
  ];
}

function linePieces({ lines }: RecordWords, width: number, scale: Scale, t: Translate): Piece[] {
  const isCount = lines.some((line) => line.book);
  const figures: TableColumn[] = isCount
    ? [
        { title: t('printing.paper.book'), align: 'end' },
        { title: t('printing.paper.counted'), align: 'end' },
        { title: t('printing.paper.difference'), align: 'end', bold: true },
      ]
    : [{ title: t('common.quantity'), align: 'end', bold: true }];
  const columns: TableColumn[] = [
    { title: t('printing.paper.position'), align: 'end' },
    { title: t('printing.paper.sku') },
    { title: t('printing.paper.item'), grow: true },
    ...figures,
    { title: t('printing.paper.unit') },
  ];
  const rows = lines.map(({ sku, name, remark, amount, book, difference, unit }, index) => [
    formatNumber(index + 1),
    sku,
    { text: name, note: remark },
    ...(isCount ? [book, amount, difference] : [amount]),
    unit,
  ]);
  return tablePieces(columns, rows, { width, size: scale.body });
}

/** Signatures follow the last line at once, which leaves no room to write in another. */
function closing({ total, signatures, business }: RecordWords, scale: Scale): Box {
  const boxes = signatures.map((space) => ({ box: signatureBox(space, scale.small, scale.sign) }));
  return stack(
    [
      framed(text(total, { size: scale.body, bold: true }), { over: 1, above: 4 }),
      across(boxes, 8),
      text(business.footerNote, { size: scale.small }),
    ],
    scale.gap,
  );
}

export function sheetLayout(
  words: RecordWords,
  logo: Logo | null,
  width: number,
  { t }: PrintContext,
): RecordLayout {
  const scale = width >= NARROWEST_FULL ? FULL : COMPACT;
  const opening = [
    ...words.notices.map((each) => framed(notice(each, scale), { above: scale.gap - 4 })),
    ...(words.party ? [framed(gateRow(words, scale), { above: scale.gap - 4, below: 6, under: 1 })] : []),
    ...factRows(words.facts, width, scale).map((row) => framed(row, { above: 5, below: 5, under: 1 })),
  ];
  return {
    masthead: masthead(words, logo, scale),
    runningHead: runningHead(words, scale),
    pieces: [
      ...opening.map((box, index) =>
        framed(box, { below: index === opening.length - 1 ? scale.gap - 4 : 0 })(width),
      ),
      ...keepLast(linePieces(words, width, scale, t)),
      closing(words, scale)(width),
    ],
  };
}
