import { dayStart, type Day } from '@/domain/day';
import { ONE, quantityText, type DecimalMark, type Quantity } from '@/domain/quantity';

import { locale, type Locale } from './locale';

/** Making a formatter costs far more than using one, so each is kept until the locale changes. */
function perLocale<T>(make: (locale: Locale) => T): () => T {
  let made: { of: Locale; formatter: T } | undefined;
  return () => {
    if (made?.of !== locale()) made = { of: locale(), formatter: make(locale()) };
    return made.formatter;
  };
}

const MINUTE = 60_000;
const numberFormat = (tag: string): Intl.NumberFormat =>
  new Intl.NumberFormat(tag, { maximumFractionDigits: 3 });
const WRITES_WITH: Record<DecimalMark, string> = { '.': 'en', ',': 'de' };

// An iPhone's keypad follows its region, which its language may not. 1,500 must mean the same shown as typed.
const numbers = perLocale(({ tag, decimalMark }) => {
  const own = numberFormat(tag);
  return own.format(0.5).includes(',') === (decimalMark === ',')
    ? own
    : numberFormat(WRITES_WITH[decimalMark]);
});

/** Formats an instant as a clock `utcOffset` minutes ahead of UTC showed it; by default, the device's clock. */
function clockFormat(options: Intl.DateTimeFormatOptions): (instant: number, utcOffset?: number) => string {
  const formatter = perLocale(({ tag }) => new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' }));
  return (instant, utcOffset = -new Date(instant).getTimezoneOffset()) =>
    formatter().format(instant + utcOffset * MINUTE);
}

const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

export const formatDate = clockFormat(DATE);
export const formatDateTime = clockFormat({ ...DATE, ...TIME });
export const formatTime = clockFormat(TIME);
export const formatShortDate = clockFormat({ day: 'numeric', month: 'short' });

export function formatDay(day: Day): string {
  return formatDate(dayStart(day).getTime());
}

export function formatNumber(value: number): string {
  return numbers().format(value);
}

export function formatQuantity(quantity: Quantity): string {
  return formatNumber(quantity / ONE);
}

export function formatChange(delta: Quantity): string {
  return `${delta < 0 ? '\u2212' : delta > 0 ? '+' : ''}${formatQuantity(Math.abs(delta))}`;
}

/** A quantity as the text of an input field. */
export function quantityInput(quantity: Quantity): string {
  return quantityText(quantity, locale().decimalMark);
}
