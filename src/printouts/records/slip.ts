import { hasRightToLeft, inTurn } from '@/i18n/order';

import {
  across,
  fittedText,
  framed,
  isPresent,
  stack,
  text,
  type Box,
  type TextStyle,
} from '../layout/boxes';
import type { Logo } from '../layout/logo';
import { textWidth } from '../layout/measure';
import type { PrintContext } from '../print-context';
import { labelled, qrCell, roomToSign, type RecordLayout } from './parts';
import { slipLines } from './slip-lines';
import { atEnds, BODY, GAP, SMALL, STRONG } from './slip-type';
import type { Fact, Notice, Party, RecordWords, SignatureSpace } from './wording';

const CENTRED = { align: 'center' } as const;
const SMALL_STRONG = { ...SMALL, bold: true };
const LOGO = { width: 56, height: 28 };
/** 21 mm. A signed code outgrows it, up to 33 mm. */
const QR_SIDE = 80;
const SIGNING = { height: 26, share: 0.58 };

/** Its heading says whether the goods are to come back. */
function identity({ title, number, when, terms, notices }: RecordWords): Box {
  const kind = inTurn([terms, notices.find(({ isLoan }) => isLoan)?.title ?? '']);
  const heading = inTurn([title.toUpperCase(), kind]);
  const style = { ...STRONG, size: 11, ...CENTRED };
  return (width) => {
    const fits = textWidth(heading, SMALL_STRONG) <= width;
    return stack([
      fittedText(fits ? heading : title.toUpperCase(), style, SMALL.size),
      fits ? null : text(kind, { ...SMALL_STRONG, ...CENTRED }),
      fittedText(number, { ...STRONG, size: 18, ...CENTRED }, BODY.size),
      text(when, { ...SMALL, ...CENTRED }),
    ])(width);
  };
}

/** Each on a row of its own, unless one paragraph takes less paper. */
function inFewestRows(phrases: string[], style: TextStyle): Box {
  return (width) => {
    const apart = stack(phrases.map((phrase) => text(phrase, style)))(width);
    const together = stack([text(inTurn(phrases, commaFor(phrases.join(''))), style)])(width);
    return together.height < apart.height ? together : apart;
  };
}

function masthead(words: RecordWords, logo: Logo | null): Box {
  const { name, details } = words.business;
  const align = logo ? 'start' : 'center';
  const owner = { box: fittedText(name, { ...STRONG, size: 14, align }, BODY.size) };
  const business = stack([
    framed(across([logo?.within(LOGO.width, LOGO.height) ?? null, owner], GAP, 'center'), { below: 1 }),
    inFewestRows(details.map(runOn), { ...SMALL, align }),
  ]);
  return stack([framed(business, { below: 2, under: 2 }), framed(identity(words), { above: 2 })]);
}

function commaFor(words: string): string {
  return hasRightToLeft(words) ? '، ' : ', ';
}

/** An address takes less paper as one paragraph. */
function runOn(address: string): string {
  return address.replace(/[,،]? *\n/g, commaFor(address));
}

/** The value is set smaller where that keeps it beside its label. */
function factRow({ label, value }: Fact): Box {
  return (width) => {
    const room = width - textWidth(label, SMALL) - GAP;
    const style = [STRONG, SMALL_STRONG].find((each) => Math.ceil(textWidth(value, each)) <= room);
    return atEnds(label, SMALL, value, style ?? STRONG)(width);
  };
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
    { box: fittedText(value, { ...STRONG, size: 16, align: 'end' }, BODY.size) },
  ];
  return boxed(across(cells, GAP, 'center'));
}

function noticeBoxes({ title, facts, isLoan }: Notice): Box[] {
  const rows = facts.map(factRow);
  if (isLoan) return rows;
  return [boxed(stack([fittedText(title, { ...STRONG, size: 15, ...CENTRED }, BODY.size), ...rows]))];
}

function opening({ vehicle, notices, parties, facts, weights }: RecordWords): Box[] {
  return [
    vehicle && plate(vehicle),
    ...notices.flatMap(noticeBoxes),
    ...parties.map(partyBox),
    ...[...facts, ...weights].map(factRow),
  ].filter(isPresent);
}

/** The check code stands beside its QR code, and on the narrow roll breaks at each hyphen. */
function codes({ qr, label, value }: NonNullable<RecordWords['check']>): Box {
  const style = { ...STRONG, size: 11, ...CENTRED };
  const words: Box = (width) => {
    const fits = textWidth(value, style) <= width;
    return labelled({ label, value: fits ? value : value.replaceAll('-', '-\n') }, SMALL.size, style)(width);
  };
  return framed(across([qrCell(qr, QR_SIDE), { box: words }], 0, 'center'), { under: 1 });
}

function signingRow({ label, name, path }: SignatureSpace, width: number): Box {
  const signer = stack([text(label, { ...SMALL, bold: true }), text(name, SMALL)]);
  const room = { box: roomToSign(path, SIGNING.height), width: Math.round(width * SIGNING.share) };
  return framed(across([{ box: signer }, room], 0, 'center'), { under: 1 });
}

function closing({ check, signatures, business }: RecordWords, width: number): Box {
  return stack([
    check && codes(check),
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
      ...opening(words).map((box) => framed(box, { above: 1 })(width)),
      ...slipLines(words, width, context),
      closing(words, width)(width),
    ],
  };
}
