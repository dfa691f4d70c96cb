import { utf8ToBytes } from '@noble/hashes/utils.js';

import { sumOf } from '../collections';
import { linePacks, type Amount } from '../items/packs';
import { quantityText, type Quantity } from '../quantity';
import type { Header, Line } from '../records/record';
import { SHORTENED } from './code-text';
import {
  inCapitals,
  LONGEST_PASS_CODE,
  prefixOf,
  SIGNATURE_LENGTH,
  signedMessage,
  writeBody,
  type PassContent,
  type PassSigner,
} from './pass-code';

export interface PassToSign
  extends
    Pick<Header, 'vehicleNo' | 'partyName' | 'partyCompany'>,
    Pick<PassContent, 'issuedAt' | 'replaces'> {
  number: string;
  lines: readonly (Amount & Pick<Line, 'name' | 'unit'>)[];
}

/** Tried in turn. A name any shorter than the last would not tell a guard what to look for. */
const NAME_LENGTHS = [80, 48, 36, 28, 24, 20, 17, 14, 12, 10];
const RECEIVER_LENGTHS = [80, 40, 24, 16, 10];
const RECEIVER_BESIDE_LINES = 16;
/** However short their names, no more lines than this can fit, so no time is spent on trying. */
const MOST_LINES = 25;
const AROUND_THE_BODY = ' 3F9A-07C2-B81D '.length + '-'.length + SIGNATURE_LENGTH;
/** A number in another script forces the whole QR code into byte mode, in which 33 mm holds this many bytes. */
const MOST_BYTES = 268;

/** Keeps the end too, since a size or a grade there is often all that tells two items apart. */
function shortened(name: string, length: number, endShare = 1 / 3): string {
  const characters = [...name];
  if (characters.length <= length) return name;
  const end = Math.floor(length * endShare);
  const parts = [characters.slice(0, length - end - 1), characters.slice(characters.length - end)];
  return parts.map((part) => part.join('').trim()).join(SHORTENED);
}

function receiverWithin({ partyName, partyCompany }: PassToSign, length: number): string {
  const both = `${partyName}, ${partyCompany}`;
  return partyCompany && both.length <= length ? both : shortened(partyName, length, 0);
}

/** A guard counts boxes, not the pieces in them. */
function packsOf(line: Amount): string {
  const given = linePacks(line);
  if (!given) return '';
  const loose = given.loose > 0 ? ` + ${quantityText(given.loose)}` : '';
  return ` (${quantityText(given.packs)} ${given.name}${loose})`;
}

/** From the fullest to the shortest. */
function* wordings(pass: PassToSign): Generator<Pick<PassContent, 'receiver' | 'goods'>> {
  for (const withPacks of pass.lines.some(linePacks) ? [true, false] : [false]) {
    for (const length of pass.lines.length <= MOST_LINES ? NAME_LENGTHS : []) {
      yield {
        receiver: receiverWithin(pass, Math.max(length, RECEIVER_BESIDE_LINES)),
        goods: {
          lines: pass.lines.map((line) => ({
            name: shortened(line.name, length) + (withPacks ? packsOf(line) : ''),
            quantity: line.quantity,
            unit: line.unit,
          })),
        },
      };
    }
  }
  const byUnit = new Map<string, Quantity>();
  for (const { unit, quantity } of pass.lines) byUnit.set(unit, (byUnit.get(unit) ?? 0) + quantity);
  const totals = [...byUnit].slice(0, MOST_LINES).map(([unit, quantity]) => ({ unit, quantity }));
  const counts = { lineCount: pass.lines.length, unitCount: byUnit.size };
  for (let kept = totals.length; kept >= 0; kept--) {
    for (const length of RECEIVER_LENGTHS.slice(kept === totals.length ? 0 : -1))
      yield { receiver: receiverWithin(pass, length), goods: { ...counts, totals: totals.slice(0, kept) } };
  }
}

/**
 * A lower bound on the encoded length. Encoding never shortens a text, so most wordings can be ruled out without being
 * encoded.
 */
function leastLength({ receiver, goods }: Pick<PassContent, 'receiver' | 'goods'>): number {
  const lines = 'lines' in goods ? goods.lines : [];
  return receiver.length + sumOf(lines, ({ name, unit }) => `-${name}-1-${unit}`.length);
}

function replacedInShort({ number, replaces }: PassToSign): PassContent['replaces'] {
  const prefix = prefixOf(number);
  return replaces && prefixOf(replaces.number) === prefix
    ? { ...replaces, number: replaces.number.slice(prefix.length) }
    : replaces;
}

function roomBeside(number: string): number {
  const bytes = utf8ToBytes(number).length;
  return (bytes === number.length ? LONGEST_PASS_CODE : MOST_BYTES) - bytes - AROUND_THE_BODY;
}

/** What follows the number and check code in the QR code. Null if the numbers and the vehicle alone are too long. */
export function signPass(pass: PassToSign, signer: PassSigner): string | null {
  const room = roomBeside(inCapitals(pass.number));
  const { issuedAt, vehicleNo } = pass;
  const replaces = replacedInShort(pass);
  for (const wording of wordings(pass)) {
    if (leastLength(wording) > room) continue;
    const body = writeBody(signer.publicKey, { issuedAt, vehicleNo, replaces, ...wording });
    if (body.length <= room) return `${body}-${signer.sign(signedMessage(pass.number, body))}`;
  }
  return null;
}
