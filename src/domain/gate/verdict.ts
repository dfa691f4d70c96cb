import { millisecondsInHour } from 'date-fns/constants';

import type { Pairing } from './pairing';
import {
  keyName,
  markOf,
  readBody,
  readPassCode,
  signedMessage,
  splitSignedText,
  type PassContent,
  type SignatureCheck,
} from './pass-code';

export const VERDICTS = [
  'genuine',
  'alreadyLeft',
  'replaced',
  'tooOld',
  'future',
  'notFromStore',
  'altered',
  'unsigned',
  'notAPass',
] as const;
export type Verdict = (typeof VERDICTS)[number];

/** A pass that a paired device has signed. */
export interface TruePass extends PassContent {
  from: Pairing;
  /** The same for a pass and all that replace it. */
  trip: string;
  reissues: number;
}

/** What a code is, before the log and the clock are asked. */
export type Examined = {
  /** As the code claims it. */
  number: string;
  /** Tells this pass from another of the same number: the start of its signature, or else its check code. */
  mark: string;
} & ({ pass: TruePass } | { pass: null; verdict: 'notAPass' | 'unsigned' | 'altered' | 'notFromStore' });

export function examineCode(
  scanned: string,
  pairings: readonly Pairing[],
  isSignedBy: SignatureCheck,
): Examined {
  const code = readPassCode(scanned);
  if (!code) return { number: '', mark: '', pass: null, verdict: 'notAPass' };
  const signed = splitSignedText(code.signedText);
  const claim = { number: code.number, mark: signed ? markOf(code.signedText) : code.checkCode, pass: null };
  if (!signed) return { ...claim, verdict: code.signedText ? 'altered' : 'unsigned' };

  // A key that is paired directly comes first, with no time limit, even if a newer device also lists it as an earlier
  // key.
  const keys = [
    ...pairings.map((from) => ({ from, key: from.publicKey, until: Infinity })),
    ...pairings.flatMap((from) => from.earlierKeys.map((key) => ({ from, key, until: from.since }))),
  ].filter(({ key }) => keyName(key) === signed.keyName);
  if (keys.length === 0) return { ...claim, verdict: 'notFromStore' };
  const signers = keys.filter(({ key }) =>
    isSignedBy(signed.signature, signedMessage(code.number, signed.body), key),
  );
  if (signers.length === 0) return { ...claim, verdict: 'altered' };

  const content = readBody(signed.body, code.number);
  const from = signers.find(({ until }) => content.issuedAt <= until)?.from;
  if (!from) return { ...claim, verdict: 'notFromStore' };
  const { trip = claim.mark, reissues = 0 } = content.replaces ?? {};
  return { ...claim, pass: { ...content, from, trip, reissues } };
}

/** What the phone's own log knows of a pass's trip. */
export interface TripSoFar {
  /** The first exit of this pass, or of one that it replaces. */
  left: { number: string; at: number } | null;
  /** The latest time that it was stopped. */
  stopped: { note: string; at: number } | null;
  replacedBy: string | null;
}

export function verdictOf(code: Examined, { left, replacedBy }: TripSoFar, now: number): Verdict {
  if (!code.pass && code.verdict !== 'unsigned') return code.verdict;
  if (left) return 'alreadyLeft';
  if (replacedBy) return 'replaced';
  if (!code.pass) return code.verdict;
  if (code.pass.issuedAt > now) return 'future';
  return now - code.pass.issuedAt > code.pass.from.hours * millisecondsInHour ? 'tooOld' : 'genuine';
}
