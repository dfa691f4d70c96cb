import { inTurn } from '@/i18n/order';

import { across, fittedText, framed, stack, text, type Box, type Cell } from '../layout/boxes';
import type { Logo } from '../layout/logo';
import { textWidth } from '../layout/measure';
import { TABLE_INSET } from '../layout/table';
import type { PrintContext } from '../print-context';
import { inRows, labelled, qrCell, signatureBox, type RecordLayout } from './parts';
import { sheetTable } from './sheet-table';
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
  qr: 96,
  sign: 48,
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
  qr: 80,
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
    text(words.terms, { size: scale.body, bold: true, align: 'end' }),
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
    text(inTurn([title, number], ' '), { size: scale.body + 1, bold: true, align: 'end' }),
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

function plate({ label, value }: Fact, scale: Scale): Box {
  const letters = fittedText(value, { size: scale.plate, bold: true, align: 'center' }, scale.body);
  return stack(
    [text(label, { size: scale.small }), framed(letters, { border: 2, above: 4, below: 4, sides: 6 })],
    2,
  );
}

/** Who takes the goods, in which vehicle, and the code that proves it: what the guard compares. */
function gateRow({ parties, vehicle, check }: RecordWords, scale: Scale): Box {
  const people = parties.map((party) => ({
    box: stack([
      labelled(party, scale.small, { size: scale.lead, bold: true }),
      ...party.details.map((detail) => text(detail, { size: scale.body })),
    ]),
  }));
  const compared = [
    vehicle && plate(vehicle, scale),
    check && labelled(check, scale.small, { size: scale.body + 1, bold: true }),
  ];
  return across(
    [
      ...people,
      (vehicle ?? check) && { box: stack(compared, 5), width: scale.side },
      check && qrCell(check.qr, scale.qr),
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

/** A challan's sums, under the end of its table. */
function valueTotals(values: readonly Fact[], scale: Scale): Box {
  const rows = values.map(({ label, value }, at) => {
    const isTotal = at === values.length - 1;
    const style = { size: isTotal ? scale.body + 2 : scale.body, bold: isTotal };
    const figure = {
      box: text(value, { ...style, align: 'end' }),
      width: Math.ceil(textWidth(value, style)),
    };
    const under = isTotal ? 2 : Number(at === values.length - 2);
    return framed(across([{ box: text(label, style) }, figure], scale.gap), {
      above: 2,
      below: 2,
      sides: TABLE_INSET,
      under,
    });
  });
  return across([{ box: null }, { box: stack(rows), width: scale.side * 1.5 }], 0);
}

function closing({ values, signatures, business }: RecordWords, scale: Scale): Box {
  const boxes = signatures.map((space) => ({ box: signatureBox(space, scale.small, scale.sign) }));
  return stack(
    [valueTotals(values, scale), across(boxes, 8), text(business.footerNote, { size: scale.small })],
    8,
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
    ...(words.parties.length > 0
      ? [framed(gateRow(words, scale), { above: scale.gap - 4, below: 6, under: 1 })]
      : []),
    ...[words.facts, words.weights]
      .flatMap((facts) => factRows(facts, width, scale))
      .map((row) => framed(row, { above: 5, below: 5, under: 1 })),
  ];
  return {
    masthead: masthead(words, logo, scale),
    runningHead: runningHead(words, scale),
    pieces: [
      ...opening.map((box, index) =>
        framed(box, { below: index === opening.length - 1 ? scale.gap - 4 : 0 })(width),
      ),
      ...sheetTable(words, width, scale, t),
      closing(words, scale)(width),
    ],
  };
}
