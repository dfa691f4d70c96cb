import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Letterhead } from '../business';
import { cleanText, westernDigits } from '../text';

/** The platform's own SHA-256, in hexadecimal. It is far quicker than `digestOf`, so whatever may be long uses it. */
export type Sha256 = (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;

export function digestOf(bytes: Uint8Array): string {
  return bytesToHex(sha256(bytes));
}

/** Stands for the letterhead in a seal, so that issuing does not hash the logo again. */
export function letterheadDigest(head: Letterhead): string {
  const { name, address, contact, taxId, footerNote, approverBox, securityBox, logo } = head;
  // The order of these values is part of the file format: seals already on paper depend on it.
  const values = [name, address, contact, taxId, footerNote, approverBox, securityBox, logo];
  return digestOf(utf8ToBytes(JSON.stringify(values)));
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
