import { formatNumber } from '@/i18n/format';

import { across, fittedText, framed, isPresent, stack, text, type Box } from '../layout/boxes';
import type { Logo } from '../layout/logo';
import { textWidth } from '../layout/measure';
import type { PrintContext } from '../print-context';
import { inRows, keepLast, labelled, qrBox, signatureBox, type RecordLayout } from './parts';
import type { Fact, LineWords, RecordWords } from './wording';

// A thermal head prints eight dots to the millimetre and no grey, so nothing here is smaller than SMALL.
const SMALL = 10;
const BODY = 12;
const STRONG = { size: BODY, bold: true };
const CENTRED = { align: 'center' } as const;
const GAP = 6;
/** On 80 mm paper two boxes to sign in fit side by side. */
const ROOM_FOR_TWO = 240;

function identity({ title, number, when }: RecordWords): Box {
  return stack([
    text(title.toUpperCase(), { ...STRONG, ...CENTRED }),
    fittedText(number, { size: 28, bold: true, ...CENTRED }, BODY),
    text(when, { size: BODY, ...CENTRED }),
  ]);
}

function masthead(words: RecordWords, logo: Logo | null, width: number): Box {
  const business = stack([
    logo && framed(logo.within(width * 0.7, 56).box, { below: 4 }),
    text(words.business.name, { size: 15, bold: true, ...CENTRED }),
    ...words.business.details.map((detail) => text(detail, { size: SMALL, ...CENTRED })),
  ]);
  return stack([framed(business, { below: 6, under: 2 }), framed(identity(words), { above: 6 })]);
}

function factRows(facts: readonly Fact[], width: number): Box[] {
  const isShort = ({ label, value }: Fact): boolean =>
    Math.max(textWidth(value, STRONG), textWidth(label, { size: SMALL })) <= (width - GAP) / 2;
  const box = (fact: Fact): Box => labelled(fact, SMALL, STRONG);
  return [
    ...inRows(facts.filter(isShort).map(box), 2, GAP),
    ...facts.filter((fact) => !isShort(fact)).map(box),
  ];
}

function opening({ vehicle, notices, party, facts }: RecordWords, width: number): Box[] {
  const boxed = (box: Box): Box => framed(box, { border: 2, above: 3, below: 3, sides: 4 });
  return [
    vehicle &&
      boxed(
        stack([
          text(vehicle.label, { size: SMALL, ...CENTRED }),
          fittedText(vehicle.value, { size: 24, bold: true, ...CENTRED }, BODY),
        ]),
      ),
    ...notices.map((notice) =>
      boxed(
        stack([
          fittedText(notice.title, { size: 16, bold: true, ...CENTRED }, BODY),
          ...notice.facts.map((fact) => labelled(fact, SMALL, { ...STRONG, ...CENTRED })),
        ]),
      ),
    ),
    party &&
      stack([
        labelled(party, SMALL, { size: 14, bold: true }),
        ...party.details.map((detail) => text(detail, { size: BODY })),
      ]),
    ...factRows(facts, width),
  ].filter(isPresent);
}

function lineBox(line: LineWords, position: string, width: number): Box {
  const amount = `${line.amount} ${line.unit}`;
  const sku = text(line.sku, { size: SMALL });
  const figure = text(amount, { size: 13, bold: true, align: 'end' });
  const figureWidth = Math.ceil(textWidth(amount, { size: 13, bold: true }));
  const sideBySide = figureWidth + textWidth(line.sku, { size: SMALL }) + 6 <= width;
  const name = across(
    [
      { box: text(position, { size: BODY }), width: Math.ceil(textWidth(position, { size: BODY })) },
      { box: text(line.name, { size: BODY }) },
    ],
    5,
  );
  const content = stack([
    name,
    text(line.remark, { size: SMALL }),
    sideBySide
      ? across([{ box: sku }, { box: figure, width: figureWidth }], 6, 'center')
      : stack([sku, figure]),
    text(line.againstBook, { size: SMALL, align: 'end' }),
  ]);
  return framed(content, { above: 3, below: 3, under: 1 });
}

function closing({ total, check, signatures, business }: RecordWords, width: number): Box {
  const boxes = signatures.map((space) => signatureBox(space, SMALL, 46));
  return stack(
    [
      framed(text(total, STRONG), { over: 1, above: 4 }),
      check && stack([qrBox(check.qr, 116), labelled(check, SMALL, { size: 14, bold: true, ...CENTRED })]),
      ...inRows(boxes, width >= ROOM_FOR_TWO ? 2 : 1, GAP),
      text(business.footerNote, { size: SMALL, ...CENTRED }),
    ],
    6,
  );
}

export function slipLayout(
  words: RecordWords,
  logo: Logo | null,
  width: number,
  context: PrintContext,
): RecordLayout {
  const { t, direction } = context;
  // The stop keeps "2 Cement" from reading as two bags, and the mark puts it on the side of the name.
  const position = (index: number): string =>
    `${direction === 'rtl' ? '\u200f' : ''}${formatNumber(index + 1)}.`;
  const titles = across(
    [
      { box: text(t('printing.paper.item'), { size: SMALL, bold: true }) },
      { box: text(t('common.quantity'), { size: SMALL, bold: true, align: 'end' }) },
    ],
    6,
  );
  const heading = framed(titles, { above: 8, below: 2, under: 2 })(width);
  return {
    masthead: masthead(words, logo, width),
    runningHead: identity(words),
    pieces: [
      ...opening(words, width).map((box) => framed(box, { above: 6 })(width)),
      ...keepLast(
        words.lines.map((line, index) => ({ ...lineBox(line, position(index), width)(width), heading })),
      ),
      closing(words, width)(width),
    ],
  };
}
