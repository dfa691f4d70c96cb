import type { Counter } from './numbering';
import { MAX_SEQUENCE } from '../limits';
import { ok, refuse, type Result } from '../problem';
import { checkSeries, recordNumber } from '../records/series';
import { checkWholeNumber, uniqueKey, westernDigits } from '../text';

/** Skipping more numbers than this is more likely a slip of the finger, and cannot be taken back. */
export const LARGE_JUMP = 100;

/** A file's name has hyphens where the prefix has slashes, so the two are one prefix to whoever copies it. */
const looseKey = (text: string): string => westernDigits(uniqueKey(text)).replace(/\//g, '-');

/** Reads the last number on paper of one series. Its own prefix may stand before the digits, and no other. */
export function readPaperNumber(typed: string, counter: Counter): Result<Counter> {
  const [text, prefix] = [looseKey(typed), looseKey(counter.prefix)];
  if (text === '') return refuse({ code: 'required' });
  const hasPrefix = /\D/.test(text) && text.startsWith(prefix);
  const last = checkWholeNumber(
    hasPrefix ? text.slice(prefix.length).replace(/^[ -]+/, '') : text,
    0,
    MAX_SEQUENCE - 1,
  );
  if (!last.ok) return refuse({ code: 'notALastNumber', prefix: counter.prefix });
  if (last.value < counter.highest)
    return refuse({ code: 'belowKnownNumber', last: recordNumber(counter, counter.highest) });
  return ok({ ...counter, highest: last.value, nextNumber: Math.max(counter.nextNumber, last.value + 1) });
}

/** The series that a kind changed to after the backup. `asked` are those that have a field already. */
export function readNewSeries(
  { kind, prefix }: Pick<Counter, 'kind' | 'prefix'>,
  series: readonly Counter[],
  asked: readonly Counter[],
): Result<Counter> {
  const width = (asked.find((counter) => counter.kind === kind) ?? asked[0])?.width;
  const checked = checkSeries({ prefix, nextNumber: '1', width: String(width) });
  if (!checked.ok) return checked;
  const letters = (text: string): string => looseKey(text).replace(/-/g, '');
  const known = [...asked, ...series.filter(({ highest }) => highest > 0)].find(
    (counter) => letters(counter.prefix) === letters(prefix),
  );
  if (known && known.kind !== kind)
    return refuse({ code: 'prefixTaken', prefix: known.prefix, field: 'prefix' });
  if (known && asked.includes(known))
    return refuse({ code: 'prefixListed', prefix: known.prefix, field: 'prefix' });
  return ok({ ...(known ?? { ...checked.value, kind, key: uniqueKey(prefix), highest: 0 }), current: true });
}
