import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Letterhead } from '../business';
import type { Header, Line } from './record';
import { cleanText, westernDigits } from '../text';

/** The platform's own SHA-256 of a text's UTF-8 bytes, in hexadecimal. It is far quicker than one in JavaScript. */
export type Sha256 = (text: string) => Promise<string>;

// The order of the values hashed here is part of the file format: seals already on paper depend on it.

function digest(values: unknown[]): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(values))));
}

/** Stands for the letterhead in a seal, so that issuing does not hash the logo again. */
export function letterheadDigest(head: Letterhead): string {
  const { name, address, contact, taxId, footerNote, approverBox, securityBox, logo } = head;
  return digest([name, address, contact, taxId, footerNote, approverBox, securityBox, logo]);
}

export interface SealedContent extends Header {
  number: string;
  issuedAt: number;
  utcOffset: number;
  letterheadDigest: string;
  lines: readonly Pick<Line, 'itemId' | 'sku' | 'name' | 'unit' | 'quantity' | 'remark'>[];
}

/** SHA-256 over a pass and the seal of the pass before it, which is null for the first. */
export function sealOf(pass: SealedContent, previousSeal: string | null): string {
  return digest([
    previousSeal,
    [pass.number, pass.issuedAt, pass.utcOffset, pass.letterheadDigest],
    [pass.partyName, pass.partyCompany, pass.partyPhone, pass.vehicleNo, pass.driverName, pass.destination],
    [pass.remarks, pass.issuedBy, pass.reference, pass.purpose, pass.dueOn],
    pass.lines.map((line) => [line.itemId, line.sku, line.name, line.unit, line.quantity, line.remark]),
  ]);
}

export const CHECK_CODE_DIGITS = 12;

/** The start of a seal as it is printed, such as 3F9A-07C2-B81D. */
export function checkCode(seal: string): string {
  return seal
    .slice(0, CHECK_CODE_DIGITS)
    .toUpperCase()
    .replace(/(.{4})(?=.)/g, '$1-');
}

/** What a pass's QR code holds. */
export function verificationText(number: string, seal: string): string {
  return `${number} ${checkCode(seal)}`;
}

/** A typed check code in the form of a seal's start, forgiving the letters that look like digits. */
export function readCheckCode(typed: string): string {
  return westernDigits(cleanText(typed))
    .toLowerCase()
    .replace(/[ -]/g, '')
    .replace(/o/g, '0')
    .replace(/[il]/g, '1');
}
