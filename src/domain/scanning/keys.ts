import { readCode } from './code';
import { isGtin } from './gtin';
import { readPassCode } from '../gate/pass-code';

// A scanner is a keyboard that types a code and presses Enter. Only its pace tells it from a finger.

/** One change to a field. A paste is one stroke, however long, and so is the whole code from some scanners. */
export interface Stroke {
  /** The field's text before it. */
  before: string;
  typed: string;
  /** It took text away, so what was typed earlier is no part of the same scan. */
  erases: boolean;
  at: number;
}

/**
 * What belongs in a field. A `search` is the box that a screen takes its scans in, and a `code` is a SKU or barcode.
 * A `reference` keeps any scan that is no item's code, such as the barcode on an invoice.
 */
export type FieldContent = 'figure' | 'text' | 'search' | 'code' | 'reference';

/** The last keys before an Enter, where they look like a scanner's. */
export interface KeyedScan {
  code: string;
  /** The field's text without them. */
  before: string;
  /** If not, they are a scan only if they are some item's code. */
  sure: boolean;
  /** They came so soon after other keys that the two may be one scan, broken by a poor connection. */
  broken: boolean;
}

/** Nobody can stop typing and pull a scanner's trigger in less time than this. */
export const PAUSE_MS = 400;
/** A poor connection can break a scan with a pause, but not with one this long. */
const LONG_PAUSE_MS = 1500;
/** No finger keeps up this pace. */
const FAST_KEY_MS = 40;
/** A brisk finger can keep up this one, but not evenly. */
const SLOW_KEY_MS = 100;
/** From these lengths on, the pace alone proves a scan. */
const SURE_LENGTH = { fast: 2, slow: 5 };
/** Two keys can be struck together by chance, so it takes this many to show a pace without their Enter. */
const RUN = 3;
/** No quantity has a letter or this many digits. */
const NOT_A_QUANTITY = /\p{L}|\d{8}/u;
/** A pass's QR code and a GS1 code are at least this long. */
const LONG_CODE = 16;

/** What a change from one text to the next has typed. `selected` says that all of the first was selected. */
export function strokeBetween(before: string, after: string, selected: boolean, at: number): Stroke {
  if (selected || after.length === 1) return { before, typed: after, erases: before !== '', at };
  const most = Math.min(before.length, after.length);
  let head = 0;
  while (head < most && before[head] === after[head]) head++;
  let tail = 0;
  while (head + tail < most && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  return { before, typed: after.slice(head, after.length - tail), erases: head + tail < before.length, at };
}

type Pace = 'fast' | 'slow' | 'finger';

/** Goes by the median gap between keys, so that one late key changes nothing. */
function paceOf(times: readonly number[]): Pace {
  const gaps = times.slice(1).map((at, index) => at - times[index]!);
  const usual = gaps.sort((a, b) => a - b)[gaps.length >> 1] ?? Infinity;
  if (usual <= FAST_KEY_MS) return 'fast';
  const even = gaps.filter((gap) => Math.abs(gap - usual) <= usual / 4).length >= gaps.length * 0.75;
  // Bluetooth sends keys in bunches, so a long code need not be even.
  const sustained = gaps.length > 8 && usual <= SLOW_KEY_MS * 0.75;
  return usual <= SLOW_KEY_MS && (even || sustained) ? 'slow' : 'finger';
}

const timesOf = (strokes: readonly Stroke[]): number[] => strokes.map(({ at }) => at);

function pauseBefore(strokes: readonly Stroke[], index: number): number {
  const [previous, stroke] = [strokes[index - 1], strokes[index]];
  return previous && stroke && !stroke.erases ? stroke.at - previous.at : Infinity;
}

/** Where the keys that lead up to `end` without a pause begin. */
function burstStart(strokes: readonly Stroke[], end: number): number {
  let start = end - 1;
  while (pauseBefore(strokes, start) < PAUSE_MS) start--;
  return start;
}

/** The last burst of keys, with those just before it that were too fast for a finger. */
function scanStart(strokes: readonly Stroke[]): number {
  let start = burstStart(strokes, strokes.length);
  while (pauseBefore(strokes, start) < LONG_PAUSE_MS) {
    const earlier = strokes.slice(burstStart(strokes, start), start);
    if (earlier.length < RUN || paceOf(timesOf(earlier)) !== 'fast') break;
    start -= earlier.length;
  }
  return start;
}

type Likelihood = 'sure' | 'maybe' | 'no';

function inFigure(code: string, pace: Pace, pasted: boolean): Likelihood {
  if (NOT_A_QUANTITY.test(code)) return pace === 'finger' ? 'maybe' : 'sure';
  if (pace === 'finger' || (pace === 'slow' && code.length < RUN)) return 'no';
  // A weighing scale that types is as fast as a scanner, and sends a decimal mark.
  if (/[.,]/.test(code) || (pasted && pace === 'slow')) return 'maybe';
  return code.length < SURE_LENGTH[pasted ? 'slow' : pace] ? 'maybe' : 'sure';
}

function inText(code: string, pace: Pace, pasted: boolean, holds: FieldContent): Likelihood {
  if (pace === 'finger') return 'no';
  const hasDigit = /\d/.test(code);
  if (isGtin(readCode(code).text) || (hasDigit && code.length >= LONG_CODE && !pasted)) return 'sure';
  if (readPassCode(readCode(code).text)) return 'sure';
  if (/\s/.test(code) || code.length < SURE_LENGTH[pace]) return 'maybe';
  // A phone's keyboard may put in a whole word just as Enter is pressed, which looks like a scan. Outside a search such
  // a word has no digit, so there a digit proves a scan.
  if (pasted || code.length < RUN)
    return pace === 'fast' && hasDigit && holds !== 'search' ? 'sure' : 'maybe';
  return pace === 'fast' || hasDigit ? 'sure' : 'maybe';
}

/** The scan that Enter has ended, or null if a finger was typing. */
export function scanAmong(
  strokes: readonly Stroke[],
  enteredAt: number,
  holds: FieldContent,
): KeyedScan | null {
  const last = strokes.at(-1);
  if (!last || enteredAt - last.at >= PAUSE_MS) return null;
  const start = scanStart(strokes);
  const keys = strokes.slice(start);
  const code = keys.map(({ typed }) => typed).join('');
  const pace = paceOf([...timesOf(keys), enteredAt]);
  const likelihood = (holds === 'figure' ? inFigure : inText)(code, pace, keys.length === 1, holds);
  if (likelihood === 'no' || code.trim() === '') return null;
  const broken = pauseBefore(strokes, start) < LONG_PAUSE_MS;
  return { code, before: keys[0]!.before, sure: likelihood === 'sure' && holds !== 'reference', broken };
}
