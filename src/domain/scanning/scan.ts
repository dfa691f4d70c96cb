import type { StockItem } from '../items/stock';
import { ONE, parseOptionalQuantity, quantityText, type DecimalMark } from '../quantity';
import { cleanText } from '../text';

/** The typed quantity after more scans. One that cannot be read is left for the typist to mend. */
export function raisedQuantity(typed: string, item: StockItem, scans: number, mark: DecimalMark): string {
  const quantity = parseOptionalQuantity(typed, item.unit, mark);
  return quantity.ok ? quantityText(quantity.value + scans * ONE, mark) : typed;
}

/** Keys that reached a field one after another, without a pause. */
export interface KeyRun {
  /** The field's text before the first of them. */
  before: string;
  typed: string;
  /** A paste is one stroke, however long. */
  strokes: number;
  /** How long the field had been left alone before them. */
  pauseMs: number;
  firstAt: number;
  lastAt: number;
}

/** A run, and when Enter followed it. */
export type EnteredRun = KeyRun & { enteredAt: number };

/** Nobody puts down a phone and pulls a scanner's trigger in less. */
const PAUSE_MS = 400;
/** A busy phone can break a scan with a pause, but not with one this long. */
const LONG_PAUSE_MS = 1500;
const SCANNER_KEY_MS = 75;
const SHORTEST_CODE = 3;
/** No finger keeps up this pace for this many keys. */
const BEYOND_FINGERS = { keyMs: 35, strokes: 4 };
/** No quantity has a letter or this many digits. */
const NOT_A_QUANTITY = /\p{L}|\d{8}/u;

/** Follows a field from one text to the next. */
export function withKeys(run: KeyRun | null, from: string, to: string, at: number): KeyRun {
  // Text that does not extend the last has replaced a selection.
  const added = to.length > from.length && to.startsWith(from) ? to.slice(from.length) : null;
  const pauseMs = run ? at - run.lastAt : Infinity;
  return run && added !== null && pauseMs < PAUSE_MS
    ? { ...run, typed: run.typed + added, strokes: run.strokes + 1, lastAt: at }
    : { before: from, typed: added ?? to, strokes: 1, pauseMs, firstAt: at, lastAt: at };
}

function beyondFingers(strokes: number, ms: number): boolean {
  return strokes >= BEYOND_FINGERS.strokes && ms < (strokes - 1) * BEYOND_FINGERS.keyMs;
}

function isQuick({ typed, firstAt, lastAt }: KeyRun): boolean {
  return lastAt - firstAt < typed.length * SCANNER_KEY_MS;
}

/** Whether a run that ended in Enter came from a scanner. A `maybe` did only if it is some item's code. */
export function scanLikelihood(run: EnteredRun): 'sure' | 'maybe' | 'no' {
  const { typed, strokes, firstAt, lastAt, enteredAt } = run;
  if (typed.length < SHORTEST_CODE) return 'no';
  // Enter is a stroke too, which is what tells a code of three digits from a quantity.
  const unbroken =
    beyondFingers(strokes, lastAt - firstAt) || beyondFingers(strokes + 1, enteredAt - firstAt);
  // A weighing scale that types is as fast, and sends a decimal mark.
  if (unbroken && !/[.,]/.test(typed)) return 'sure';
  const quick = isQuick(run);
  if (NOT_A_QUANTITY.test(typed)) return quick ? 'sure' : 'maybe';
  return quick ? 'maybe' : 'no';
}

export interface ScanBehindText {
  code: string;
  /** The text before it cannot be the start of the same scan. */
  apart: boolean;
}

/** What may be a scan behind text left in a box. A busy phone spreads its keys out, so the pace asked for is loose. */
export function scanBehindText(run: EnteredRun): ScanBehindText | null {
  const likelihood = scanLikelihood(run);
  if (run.before === '' || likelihood === 'no' || !isQuick(run) || run.enteredAt - run.lastAt >= PAUSE_MS)
    return null;
  const apart = likelihood === 'sure' && run.strokes > 1 && run.pauseMs >= LONG_PAUSE_MS;
  return { code: cleanText(run.typed), apart };
}
