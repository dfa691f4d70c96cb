// Any text in the characters that every keyboard scanner types and a QR code stores most tightly: capitals, digits
// and the space. Z begins every escape. docs/pass-code.md gives the rules, and passes on paper depend on them.

export const SHORTENED = '…';

/** What Z and each letter from A to Z stand for. */
const MARKS = `-./,()&'"+%#*:@=_!?;[]°×${SHORTENED}Z`;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const PLAIN = /[A-Y\d]/;
/**
 * A code point is written as five base-32 digits. Letters of one script share the first three, so a run of them gives
 * those once.
 */
const SHARED_DIGITS = 3;
const ESCAPE = /Z(?:([A-Z])|([01][\dA-V]{2})([\dA-V ]*)Z)/g;

/** Small letters become capitals, and nothing else is lost. */
export function toCodeText(text: string): string {
  let written = '';
  let run = '';
  const enterRun = (next: string): void => {
    if (next !== run) written += (run && 'Z') + (next && `Z${next}`);
    run = next;
  };
  for (const character of text.toUpperCase()) {
    if (character === ' ') {
      written += character;
    } else if (PLAIN.test(character) || MARKS.includes(character)) {
      enterRun('');
      written += MARKS.includes(character) ? `Z${LETTERS[MARKS.indexOf(character)]}` : character;
    } else {
      const digits = character.codePointAt(0)!.toString(32).toUpperCase().padStart(5, '0');
      enterRun(digits.slice(0, SHARED_DIGITS));
      written += digits.slice(SHARED_DIGITS);
    }
  }
  enterRun('');
  return written;
}

/** For text that `toCodeText` has written, as a good signature proves. */
export function fromCodeText(written: string): string {
  return written.replace(ESCAPE, (_, letter: string | undefined, shared: string, run: string) =>
    letter
      ? MARKS.charAt(LETTERS.indexOf(letter))
      : run.replace(/\S\S/g, (own) => String.fromCodePoint(parseInt(shared + own, 32))),
  );
}
