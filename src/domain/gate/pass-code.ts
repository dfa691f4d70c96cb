import { millisecondsInMinute } from 'date-fns/constants';

import { quantityText, type Quantity, ONE } from '../quantity';
import { verificationText } from '../records/seal';
import { cleanText } from '../text';
import { fromCodeText, toCodeText } from './code-text';

// The text of a pass's QR code. docs/pass-code.md gives the format, and passes on paper depend on it.

/** A device's Ed25519 key. Keys and signatures are in base 32. */
export interface PassSigner {
  publicKey: string;
  sign(message: string): string;
}

export type SignatureCheck = (signature: string, message: string, publicKey: string) => boolean;

export interface UnitTotal {
  quantity: Quantity;
  unit: string;
}

export type Goods =
  | { lines: (UnitTotal & { name: string })[] }
  /** Where the lines do not fit. There are fewer `totals` than `unitCount` where those do not fit either. */
  | { lineCount: number; unitCount: number; totals: UnitTotal[] };

/** A pass and all that replace it are one trip through the gate. */
export interface Replaced {
  number: string;
  /** The mark of the trip's first pass, or its check code if it was not signed. */
  trip: string;
  /** How many times the pass has been reissued since that one. */
  reissues: number;
}

/** What is signed besides the number. */
export interface PassContent {
  /** To the minute. */
  issuedAt: number;
  vehicleNo: string;
  receiver: string;
  replaces: Replaced | null;
  goods: Goods;
}

export const LONGEST_PASS_CODE = 300;
export const SIGNATURE_LENGTH = 103;
export const MARK_LENGTH = 12;
const VERSION = '1';
const KEY_NAME_LENGTH = 5;

/** The start of a public key, by which passes and people tell one device from another. */
export function keyName(publicKey: string): string {
  return publicKey.slice(0, KEY_NAME_LENGTH);
}

/** The start of a pass's signature. Unlike its check code, nobody can change it unnoticed. */
export function markOf(signedText: string): string {
  return signedText.slice(-SIGNATURE_LENGTH).slice(0, MARK_LENGTH);
}

/** What names the trip of a pass that has no signature. */
export function unsignedTrip(checkCode: string): string {
  return checkCode.replaceAll('-', '');
}

/** A number's prefix, with its hyphen. A replaced number is signed without it where the two share it. */
export function prefixOf(number: string): string {
  return number.replace(/\d+$/, '');
}

/** A scanner with Caps Lock on types small letters. */
export function inCapitals(text: string): string {
  return cleanText(text.toUpperCase());
}

export function signedMessage(number: string, body: string): string {
  return `GATE PASS ${inCapitals(number)} ${body}`;
}

const amountFields = ({ quantity, unit }: UnitTotal): string[] => [quantityText(quantity), unit];

export function writeBody(publicKey: string, content: PassContent): string {
  const { issuedAt, vehicleNo, receiver, replaces, goods } = content;
  return [
    VERSION,
    keyName(publicKey),
    Math.max(0, Math.floor(issuedAt / millisecondsInMinute))
      .toString(36)
      .toUpperCase(),
    ...[
      vehicleNo,
      receiver,
      replaces ? `${replaces.number} ${replaces.reissues} ${replaces.trip}` : '',
      ...('lines' in goods
        ? ['', ...goods.lines.flatMap((line) => [line.name, ...amountFields(line)])]
        : [`${goods.lineCount} ${goods.unitCount}`, ...goods.totals.flatMap(amountFields)]),
    ].map(toCodeText),
  ].join('-');
}

function inGroups(fields: string[], size: number): string[][] {
  return Array.from({ length: fields.length / size }, (_, at) => fields.slice(at * size, (at + 1) * size));
}

function readAmount([quantity, unit = '']: string[]): UnitTotal {
  return { quantity: Math.round(Number(quantity) * ONE), unit };
}

/** Only for a body whose signature is good. */
export function readBody(body: string, ownNumber: string): PassContent {
  const [, , minutes = '', ...texts] = body.split('-');
  const [vehicleNo = '', receiver = '', replaced = '', counts = '', ...goods] = texts.map(fromCodeText);
  const [written = '', reissues, trip = ''] = replaced.split(' ');
  const number = /^\d+$/.test(written) ? prefixOf(ownNumber) + written : written;
  const [lineCount = 0, unitCount = 0] = counts.split(' ').map(Number);
  return {
    issuedAt: parseInt(minutes, 36) * millisecondsInMinute,
    vehicleNo,
    receiver,
    replaces: number ? { number, reissues: Number(reissues), trip } : null,
    goods: counts
      ? { lineCount, unitCount, totals: inGroups(goods, 2).map(readAmount) }
      : { lines: inGroups(goods, 3).map(([name = '', ...amount]) => ({ name, ...readAmount(amount) })) },
  };
}

/** A scanned code, of which nothing is believed yet. */
export interface PassCode {
  number: string;
  checkCode: string;
  /** Empty on a pass that was not signed. */
  signedText: string;
}

const PASS_CODE = /^(\S{1,60}) ((?:[\dA-F]{4}-){2}[\dA-F]{4})(?: (.+))?$/;
const SIGNED_TEXT = new RegExp(
  `^(${VERSION}-([A-Z2-7]{${KEY_NAME_LENGTH}})-[A-Z\\d -]+)-([A-Z2-7]{${SIGNATURE_LENGTH}})$`,
);

export function readPassCode(scanned: string): PassCode | null {
  const [, number, checkCode, signedText = ''] = PASS_CODE.exec(inCapitals(scanned)) ?? [];
  return number && checkCode ? { number, checkCode, signedText } : null;
}

/** The issuing device needs only the number and check code, since its books know more than the rest can say. */
export function withoutSignedText(scanned: string): string {
  const code = readPassCode(scanned);
  return code?.signedText ? `${code.number} ${code.checkCode}` : scanned;
}

export function splitSignedText(text: string): { body: string; keyName: string; signature: string } | null {
  const [, body, name, signature] = (text.length <= LONGEST_PASS_CODE && SIGNED_TEXT.exec(text)) || [];
  return body && name && signature ? { body, keyName: name, signature } : null;
}

/** The whole of a pass's QR code. Capitals make it smaller. */
export function passCode({
  number,
  seal,
  signedText,
}: {
  number: string;
  seal: string | null;
  signedText?: string | null;
}): string {
  const opening = verificationText(number, seal ?? '');
  return signedText ? `${inCapitals(opening)} ${signedText}` : opening;
}
