import { MAX_NUMBER_WIDTH, MAX_SEQUENCE, TEXT_LIMITS } from '../limits';
import { combine, refuse, type Result } from '../problem';
import { checkText, checkWholeNumber } from '../text';

export interface Series {
  prefix: string;
  nextNumber: number;
  width: number;
}

export type SeriesValues = Record<keyof Series, string>;

export function recordNumber({ prefix, width }: Pick<Series, 'prefix' | 'width'>, sequence: number): string {
  return `${prefix}-${String(sequence).padStart(width, '0')}`;
}

/** A record's number as a file name, without the extension. */
export function numberAsFileName(number: string): string {
  return number.replace(/\//g, '-');
}

export function seriesValues({ prefix, nextNumber, width }: Series): SeriesValues {
  return { prefix, nextNumber: String(nextNumber), width: String(width) };
}

function checkPrefix(typed: string): Result<string> {
  const prefix = checkText(typed, { max: TEXT_LIMITS.prefix, required: true });
  return prefix.ok && /[^\p{L}\p{M}\p{N}/-]/u.test(prefix.value)
    ? refuse({ code: 'prefixCharacters' })
    : prefix;
}

export function checkSeries(values: SeriesValues): Result<Series> {
  return combine<Series>({
    prefix: checkPrefix(values.prefix),
    nextNumber: checkWholeNumber(values.nextNumber, 1, MAX_SEQUENCE),
    width: checkWholeNumber(values.width, 1, MAX_NUMBER_WIDTH),
  });
}
