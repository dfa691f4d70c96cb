import type { StockItem } from './stock';
import { ONE, parseOptionalQuantity, quantityText, type DecimalMark } from './quantity';

/** The typed quantity after more scans. One that cannot be read is left for the typist to mend. */
export function raisedQuantity(typed: string, item: StockItem, scans: number, mark: DecimalMark): string {
  const quantity = parseOptionalQuantity(typed, item.unit, mark);
  return quantity.ok ? quantityText(quantity.value + scans * ONE, mark) : typed;
}

/** Keys that reached a quantity field one after another, without a pause. */
export interface KeyRun {
  /** The field's text before the first of them. */
  before: string;
  typed: string;
  /** A paste is one stroke, however long. */
  strokes: number;
  firstAt: number;
  lastAt: number;
  /** When Enter followed them. */
  enteredAt?: number;
}

/** Nobody puts down a phone and pulls a scanner's trigger in less. */
const PAUSE_MS = 400;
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
  return run && added !== null && at - run.lastAt < PAUSE_MS
    ? { ...run, typed: run.typed + added, strokes: run.strokes + 1, lastAt: at }
    : { before: from, typed: added ?? to, strokes: 1, firstAt: at, lastAt: at };
}

function beyondFingers(strokes: number, ms: number): boolean {
  return strokes >= BEYOND_FINGERS.strokes && ms < (strokes - 1) * BEYOND_FINGERS.keyMs;
}

/** Whether a run that ended in Enter came from a scanner. A `maybe` did only if it is some item's code. */
export function scanLikelihood(run: KeyRun): 'sure' | 'maybe' | 'no' {
  const { typed, strokes, firstAt, lastAt, enteredAt = Infinity } = run;
  const keys = typed.length;
  if (keys < SHORTEST_CODE) return 'no';
  // Enter is a stroke too, which is what tells a code of three digits from a quantity.
  const unbroken =
    beyondFingers(strokes, lastAt - firstAt) || beyondFingers(strokes + 1, enteredAt - firstAt);
  // A weighing scale that types is as fast, and sends a decimal mark.
  if (unbroken && !/[.,]/.test(typed)) return 'sure';
  const quick = lastAt - firstAt < keys * SCANNER_KEY_MS;
  if (NOT_A_QUANTITY.test(typed)) return quick ? 'sure' : 'maybe';
  return quick ? 'maybe' : 'no';
}
