import { PAUSE_MS, scanAmong, strokeBetween, type FieldContent, type KeyedScan, type Stroke } from './keys';

/** Holds the keys that a field was taking when it left the screen, for the field that gets the rest of them. */
export interface Handover {
  strokes: Stroke[];
}

/** Follows the events of one field, so that at Enter it can say whether a scanner typed the last keys. */
export class FieldKeys {
  /** The field's text at this instant, which may be newer than the one on screen. */
  text = '';
  private strokes: Stroke[] = [];
  private selected = false;
  private enteredAt = -Infinity;
  /** What a phone last said that its field holds. A browser says nothing. */
  private held: string | null = null;
  /**
   * A phone ignores a new text for a field in which another key has landed since. The next scan then arrives behind
   * the last one, so the first `length` characters of what it holds are read as `text`.
   */
  private overwritten: { length: number; text: string } | null = null;

  private readonly handover: Handover;

  constructor(handover: Handover = { strokes: [] }) {
    this.handover = handover;
  }

  /** The field has left the screen, perhaps in the middle of a scan. Text that was pasted whole begins no scan. */
  leave(): void {
    if (this.strokes.at(-1)?.typed.length === 1) this.handover.strokes = this.strokes;
  }

  private takeOver(at: number): void {
    const begun = this.handover.strokes.splice(0);
    if (Math.abs(at - (begun.at(-1)?.at ?? Infinity)) < PAUSE_MS && this.strokes.length === 0)
      this.strokes = begun.map((stroke) => ({ ...stroke, before: this.text }));
  }

  /** The app has given the field this text. */
  show(text: string): void {
    if (text === this.text) return;
    this.text = text;
    this.strokes = [];
    this.selected = false;
  }

  /** The app has taken a scan out of the field, and left this text. */
  overwrite(text: string): void {
    this.show(text);
    if (this.held !== null) this.overwritten = { length: this.held.length, text };
  }

  /** A phone says what its field holds, just before it reports the change. */
  hold(text: string): void {
    if (text.slice(0, -1) !== this.held) this.overwritten = null;
    this.held = text;
  }

  /** Gives the text that the change has really left. */
  change(reported: string, at: number): string {
    const stale = reported === this.held && this.overwritten;
    const text = stale ? stale.text + reported.slice(stale.length) : reported;
    this.takeOver(at);
    this.strokes.push(strokeBetween(this.text, text, this.selected, at));
    this.selected = false;
    return (this.text = text);
  }

  select({ start, end }: { start: number; end: number }, at: number): void {
    // Typing 8 over a selected 8 changes no text, so the end of the selection is all that is reported of that key.
    if (this.selected && this.text.length === 1 && start === 1) this.change(this.text, at);
    this.selected = start === 0 && end > 0 && end === this.text.length;
    if (end === 0) this.overwritten = null;
  }

  breaksLine(text: string): boolean {
    return strokeBetween(this.text, text, false, 0).typed === '\n';
  }

  /** Android reports a keypad's Enter as it goes down and again as it comes up, and some scanners send two. */
  isEcho(at: number): boolean {
    return this.strokes.length === 0 && Math.abs(at - this.enteredAt) < PAUSE_MS;
  }

  enter(at: number, holds: FieldContent): KeyedScan | null {
    const scan = scanAmong(this.strokes, at, holds);
    this.strokes = [];
    this.enteredAt = at;
    return scan;
  }
}
