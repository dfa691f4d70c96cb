import { hasRightToLeft, inTurn } from '@/i18n/order';

import { across, fittedText, framed, isPresent, stack, text, type Box } from '../layout/boxes';
import type { Logo } from '../layout/logo';
import { textWidth } from '../layout/measure';
import type { PrintContext } from '../print-context';
import { qrCell, roomToSign, type RecordLayout } from './parts';
import { slipLines } from './slip-lines';
import { atEnds, BODY, GAP, SMALL, STRONG } from './slip-type';
import type { Fact, Party, RecordWords, SignatureSpace } from './wording';

const CENTRED = { align: 'center' } as const;
const LOGO = { width: 56, height: 32 };
/** 33 mm. */
const QR_SIDE = 125;
const SIGNING = { height: 26, share: 0.58 };

function identity({ title, number, when, terms }: RecordWords): Box {
  const heading = inTurn([title.toUpperCase(), terms]);
  const style = { ...STRONG, size: 11, ...CENTRED };
  return (width) => {
    const fits = textWidth(heading, style) <= width;
    return stack([
      text(fits ? heading : title.toUpperCase(), style),
      fittedText(number, { ...STRONG, size: 22, ...CENTRED }, BODY.size),
      text(when, { ...SMALL, ...CENTRED }),
      fits ? null : text(terms, { ...SMALL, bold: true, ...CENTRED }),
    ])(width);
  };
}

function masthead(words: RecordWords, logo: Logo | null): Box {
  const { name, details } = words.business;
  const align = logo ? 'start' : 'center';
  const owner = { box: text(name, { ...STRONG, size: 14, align }) };
  const business = stack([
    framed(across([logo?.within(LOGO.width, LOGO.height) ?? null, owner], GAP, 'center'), { below: 1 }),
    ...details.map((detail) => text(runOn(detail), { ...SMALL, align })),
  ]);
  return stack([framed(business, { below: 2, under: 2 }), framed(identity(words), { above: 3 })]);
}

/** An address takes less paper as one paragraph. */
function runOn(address: string): string {
  return address.replace(/[,،]? *\n/g, hasRightToLeft(address) ? '، ' : ', ');
}

function factRow({ label, value }: Fact): Box {
  return atEnds(label, SMALL, value, STRONG);
}

function partyBox(party: Party): Box {
  return stack([
    factRow(party),
    ...party.details.map((detail) => text(runOn(detail), { ...SMALL, align: 'end' })),
  ]);
}

function boxed(box: Box): Box {
  return framed(box, { border: 2, above: 1, below: 1, sides: 4 });
}

function plate({ label, value }: Fact): Box {
  const cells = [
    { box: text(label, SMALL), width: Math.ceil(textWidth(label, SMALL)) },
    { box: fittedText(value, { ...STRONG, size: 18, align: 'end' }, BODY.size) },
  ];
  return boxed(across(cells, GAP, 'center'));
}

function opening({ vehicle, notices, parties, facts, weights }: RecordWords): Box[] {
  return [
    vehicle && plate(vehicle),
    ...notices.map((notice) =>
      boxed(
        stack([
          fittedText(notice.title, { ...STRONG, size: 15, ...CENTRED }, BODY.size),
          ...notice.facts.map(factRow),
        ]),
      ),
    ),
    ...parties.map(partyBox),
    ...[...facts, ...weights].map(factRow),
  ].filter(isPresent);
}

function signingRow({ label, name, path }: SignatureSpace, width: number): Box {
  const signer = stack([text(label, { ...SMALL, bold: true }), text(name, SMALL)]);
  const room = { box: roomToSign(path, SIGNING.height), width: Math.round(width * SIGNING.share) };
  return framed(across([{ box: signer }, room], 0, 'center'), { under: 1 });
}

function closing({ check, signatures, business }: RecordWords, width: number): Box {
  return stack([
    check &&
      framed(
        stack([
          qrCell(check.qr, QR_SIDE).box,
          atEnds(check.label, SMALL, check.value, { ...STRONG, size: 11 }),
        ]),
        { below: 2, under: 1 },
      ),
    // The driver and the receiver are named above already.
    ...signatures.map((space, at) => signingRow(at === 0 ? space : { ...space, name: '' }, width)),
    business.footerNote ? framed(text(business.footerNote, { ...SMALL, ...CENTRED }), { above: 4 }) : null,
  ]);
}

export function slipLayout(
  words: RecordWords,
  logo: Logo | null,
  width: number,
  context: PrintContext,
): RecordLayout {
  return {
    masthead: masthead(words, logo),
    runningHead: identity(words),
    pieces: [
      ...opening(words).map((box) => framed(box, { above: 2 })(width)),
      ...slipLines(words, width, context),
      closing(words, width)(width),
    ],
  };
}
