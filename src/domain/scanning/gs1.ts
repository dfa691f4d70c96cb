import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

import { isGtin } from './gtin';
import { checkDay, dayOf, dayStart, type Day } from '../day';
import { cleanText } from '../text';

/** What a GS1 code says about the goods, besides which product they are. */
export interface LotFacts {
  batch?: string;
  expiry?: Day;
  serial?: string;
}

/** Ends a field whose length is not fixed. */
export const GROUP_SEPARATOR = '\u001d';

type Field = [identifier: string, value: string];

/** The first two digits of a field say whether it has a fixed length. Any other runs to the next separator. */
const FIELD = /00\d{18}|0[1-3]\d{14}|04\d{16}|1[1-9]\d{6}|20\d\d|3[1-6]\d{8}|41\d{14}|[^\u001d]+/g;
const BRACKETED_FIELD = /\((\d{2,4})\)(.*?)(?=\(\d{2,4}\)|$)/g;
const LINK = /^https?:\/\/\S+?(\/01\/\d{8,14}(?:[/?]\S*)?)$/i;
const LINK_FIELD = /[/?&](\d{2,4})[/=]([^/?&#]+)/g;

const unescaped = (text: string): string =>
  text.replace(/%([0-7][\da-f])/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

function fieldsOf(text: string, announced: boolean): Field[] {
  const link = LINK.exec(text)?.[1];
  if (link) return [...link.matchAll(LINK_FIELD)].map(([, id = '', value = '']) => [id, unescaped(value)]);
  if (text.startsWith('('))
    return [...text.matchAll(BRACKETED_FIELD)].map(([, id = '', value = '']) => [id, value]);
  if (!announced && !text.startsWith('01') && !text.includes(GROUP_SEPARATOR)) return [];
  return [...text.matchAll(FIELD)].map(([field]) => [field.slice(0, 2), field.slice(2)]);
}

/** YYMMDD, where a day of 00 means the end of the month. */
function readExpiry(digits = ''): Day | undefined {
  const [, year, month, day] = /^(\d\d)(\d\d)(\d\d)$/.exec(digits) ?? [];
  const date = checkDay(`20${year}-${month}-${day === '00' ? '01' : day}`);
  if (!date.ok) return undefined;
  return day === '00' ? dayOf(lastDayOfMonth(dayStart(date.value))) : date.value;
}

/**
 * Reads a GS1 code as a scanner sends it, as it is printed with brackets, or as a web link. `announced` says that the
 * scanner named it as GS1. A text that gives no product number with a right check digit is not taken for one.
 */
export function readGs1(text: string, announced: boolean): (LotFacts & { gtin: string }) | null {
  const fields = new Map<string, string>();
  for (const [id, value] of fieldsOf(text, announced)) if (!fields.has(id)) fields.set(id, cleanText(value));
  const gtin = fields.get('01') ?? '';
  if (!isGtin(gtin)) return null;
  return {
    gtin,
    batch: fields.get('10') || undefined,
    expiry: readExpiry(fields.get('17')),
    serial: fields.get('21') || undefined,
  };
}
