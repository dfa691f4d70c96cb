import { ok, refuse, type Result } from '../problem';
import { checkSeries, recordNumber, type Series } from '../records/series';
import { cleanText, uniqueKey, westernDigits } from '../text';

/** The highest number that a prefix has put on paper, or 0. */
export interface Counter extends Series {
  highest: number;
}

const NUMBER = /^(?:(.+)-)?(\p{Nd}+)$/u;

/** Only the known prefix may go without its hyphen, or `1 500` would begin a series named 1. */
function withoutPrefix(text: string, { prefix }: Series): string {
  const hasPrefix = uniqueKey(text.slice(0, prefix.length)) === uniqueKey(prefix);
  return hasPrefix ? text.slice(prefix.length).replace(/^[ -]+/, '') : text;
}

/**
 * Reads the last number on paper, typed whole or as its digits alone. A prefix other than the current one is a
 * series that began after the backup.
 */
export function readPaperNumber(typed: string, current: Counter): Result<Counter> {
  const text = cleanText(typed);
  if (text === '') return refuse({ code: 'required' });
  const [, prefix = current.prefix, digits = ''] =
    NUMBER.exec(text) ?? NUMBER.exec(withoutPrefix(text, current)) ?? [];
  const highest = Number(westernDigits(digits) || NaN);
  const series = checkSeries({ prefix, nextNumber: String(highest + 1), width: String(current.width) });
  if (!series.ok) {
    return refuse({ code: 'notADocumentNumber', example: recordNumber(current, current.highest || 1) });
  }
  if (uniqueKey(prefix) === uniqueKey(current.prefix) && highest < current.highest) {
    return refuse({ code: 'belowBackup', last: recordNumber(current, current.highest) });
  }
  return ok({ ...series.value, highest });
}
