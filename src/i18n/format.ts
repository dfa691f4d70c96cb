import { millisecondsInMinute } from 'date-fns/constants';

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

const WRITES_WITH: Record<DecimalMark, string> = { '.': 'en', ',': 'de' };

// An iPhone's keypad follows its region, which its language may not. 1,500 must mean the same shown as typed.
function numberFormat(options: Intl.NumberFormatOptions): () => Intl.NumberFormat {
  return perLocale(({ tag, decimalMark }) => {
    const own = new Intl.NumberFormat(tag, options);
    return own.format(0.5).includes(',') === (decimalMark === ',')
      ? own
      : new Intl.NumberFormat(WRITES_WITH[decimalMark], options);
  });
}

const numbers = numberFormat({ maximumFractionDigits: 3 });
const money = numberFormat({ minimumFractionDigits: 2, maximumFractionDigits: 2 });

/** Formats an instant as a clock `utcOffset` minutes ahead of UTC showed it; by default, the device's clock. */
function clockFormat(options: Intl.DateTimeFormatOptions): (instant: number, utcOffset?: number) => string {
  const formatter = perLocale(({ tag }) => new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' }));
  return (instant, utcOffset = -new Date(instant).getTimezoneOffset()) =>
    formatter().format(instant + utcOffset * millisecondsInMinute);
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
  const written = numbers().format(value);
  // Arabic puts a short hyphen to the right of the digits, where it passes for a zero.
  return value < 0 ? written.replace(/^[\u061c\u200e\u200f]+-\u200e?/, '\u2212') : written;
}

export function formatQuantity(quantity: Quantity): string {
  return formatNumber(quantity / ONE);
}

export function formatMoney(hundredths: number): string {
  return money().format(hundredths / 100);
}

export function formatChange(delta: Quantity): string {
  return `${delta < 0 ? '\u2212' : delta > 0 ? '+' : ''}${formatQuantity(Math.abs(delta))}`;
}

/** A quantity as the text of an input field. */
export function quantityInput(quantity: Quantity): string {
  return quantityText(quantity, locale().decimalMark);
}
