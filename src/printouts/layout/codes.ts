import { utf8ToBytes } from '@noble/hashes/utils.js';
import JsBarcode from 'jsbarcode';
import { encode } from 'uqr';

import { isAscii } from '@/domain/printing/label';

/** The white that a reader needs around the code, in modules. */
const QR_QUIET = 4;
const BARCODE_QUIET = '0'.repeat(10);

/**
 * Without a byte-order mark a reader guesses the character set, often wrongly. The app drops the mark from whatever is
 * typed.
 */
const UTF8_MARK = '\ufeff';

/** At medium error correction, 57 modules hold this many bytes, or 311 characters of QR's own small alphabet. */
const MOST_BYTES_AT_MEDIUM = 213;
const QR_ALPHABET = /^[\dA-Z $%*+./:-]*$/;

/** A code as SVG path data, one unit to a module. Its width includes the white on either side. */
export interface Code {
  modules: number;
  path: string;
}

/** A row of ones and zeros as black bars one unit high. */
function bars(bits: string, y: number): string {
  return [...bits.matchAll(/1+/g)]
    .map(({ 0: run, index }) => `M${index} ${y}h${run.length}v1h-${run.length}z`)
    .join('');
}

export function qrCode(content: string): Code {
  const marked = isAscii(content) ? content : UTF8_MARK + content;
  const isLong = !QR_ALPHABET.test(marked) && utf8ToBytes(marked).length > MOST_BYTES_AT_MEDIUM;
  const { data, size } = encode(marked, {
    ecc: isLong ? 'L' : 'M',
    border: QR_QUIET,
  });
  return { modules: size, path: data.map((row, y) => bars(row.map(Number).join(''), y)).join('') };
}

/** Holds ASCII only. */
export function code128(content: string): Code {
  const target = { encodings: [] as { data: string }[] };
  JsBarcode(target, content, { format: 'CODE128' });
  const bits = [BARCODE_QUIET, ...target.encodings.map(({ data }) => data), BARCODE_QUIET].join('');
  return { modules: bits.length, path: bars(bits, 0) };
}
