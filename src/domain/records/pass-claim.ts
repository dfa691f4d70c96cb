import { readCheckCode } from './seal';
import { withoutSignedText } from '../gate/pass-code';
import { cleanText, uniqueKey, westernDigits } from '../text';

/** What a paper says about itself. It has a number, a check code, or both. */
export interface PassClaim {
  /** An empty prefix means the current series. */
  number: { prefixKey: string; sequence: number } | null;
  code: string | null;
}

const LONGEST_CLAIM = 100;
const NUMBER = /^([^ ]*?)[- ]?(\p{Nd}+)$/u;
const ENDS_IN_CODE = /^(?:(.*?) )??((?:[\p{L}\p{Nd}]{4}[- ]?){3})$/u;

export function readNumber(text: string): PassClaim['number'] {
  const [, prefix = '', digits] = NUMBER.exec(text) ?? [];
  const sequence = Number(westernDigits(digits ?? 'none'));
  return Number.isSafeInteger(sequence) ? { prefixKey: uniqueKey(prefix), sequence } : null;
}

/** Each way to read the text, the likelier first: ABCD-00000001 could be a number or a check code. */
export function readPassClaims(typed: string): PassClaim[] {
  const text = cleanText(withoutSignedText(typed));
  if (text.length > LONGEST_CLAIM) return [];
  const claims: PassClaim[] = [];
  const whole = readNumber(text);
  if (whole) claims.push({ number: whole, code: null });

  const [, before, code] = ENDS_IN_CODE.exec(text) ?? [];
  const number = before === undefined ? null : readNumber(before);
  if (code && (number || before === undefined)) claims.push({ number, code: readCheckCode(code) });
  return claims;
}
