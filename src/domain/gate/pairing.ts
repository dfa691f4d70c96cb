import { utf8ToBytes } from '@noble/hashes/utils.js';

import { ok, refuse, type Result } from '../problem';
import { digestOf } from '../records/seal';
import { checkWholeNumber } from '../text';
import { fromCodeText, toCodeText } from './code-text';
import { inCapitals } from './pass-code';

/** What a guard's phone knows of one issuing device. */
export interface Pairing {
  business: string;
  publicKey: string;
  /** Keys that signed in the same books before, trusted only for passes dated up to `since`. */
  earlierKeys: string[];
  /** When this device took the books over. */
  since: number;
  /** How long a pass is good for. */
  hours: number;
}

/** Each makes the pairing code harder to scan, and the passes of older ones are too old anyway. */
export const MOST_EARLIER_KEYS = 3;
const MOST_HOURS = 720;

export function checkHours(typed: string): Result<number> {
  return checkWholeNumber(typed, 1, MOST_HOURS);
}

const OPENING = 'GATEPAIR1';
const PAIRING_CODE = new RegExp(`(${OPENING}(?:-[A-Z\\d ]+){4})-([\\dA-F]{8})`);

const checkOf = (text: string): string => digestOf(utf8ToBytes(text)).slice(0, 8).toUpperCase();

export function writePairingCode({ business, publicKey, earlierKeys, since, hours }: Pairing): string {
  const keys = [publicKey, ...earlierKeys].join(' ');
  const text = [OPENING, toCodeText(business), hours, since, keys].join('-');
  return `${text}-${checkOf(text)}`;
}

export function looksLikePairingCode(scanned: string): boolean {
  return inCapitals(scanned).includes(OPENING);
}

/** The code may have been pasted with the rest of a chat message around it. */
export function readPairingCode(scanned: string): Result<Pairing> {
  if (!looksLikePairingCode(scanned)) return refuse({ code: 'notAPairingCode' });
  const [, text = '', check] = PAIRING_CODE.exec(inCapitals(scanned)) ?? [];
  if (check !== checkOf(text)) return refuse({ code: 'pairingCodeDamaged' });
  const [, business = '', hours, since, keys = ''] = text.split('-');
  const [publicKey = '', ...earlierKeys] = keys.split(' ');
  return ok({
    business: fromCodeText(business),
    publicKey,
    earlierKeys,
    since: Number(since),
    hours: Number(hours),
  });
}
