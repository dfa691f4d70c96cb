import { addDays } from 'date-fns/addDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

import { combine, ok, refuse, type Result } from './problem';

/** A calendar day as YYYY-MM-DD, which sorts as text. */
export type Day = string;

/** Whole local days, both ends included. */
export interface Period {
  from: Day;
  to: Day;
}

/** The device's day at an instant. */
export function dayOf(instant: number | Date): Day {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function dayStart(day: Day): Date {
  return parseISO(day);
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(dayStart(day), days));
}

/** The period as instants: `start` is inside it and `end` is the first one after it. */
export function periodBounds({ from, to }: Period): { start: number; end: number } {
  return { start: dayStart(from).getTime(), end: startOfDay(addDays(dayStart(to), 1)).getTime() };
}

export function checkDay(day: Day): Result<Day> {
  if (day === '') return refuse({ code: 'required' });
  return /^\d{4}-\d\d-\d\d$/.test(day) && isValid(dayStart(day)) ? ok(day) : refuse({ code: 'notADate' });
}

/** Minutes that the device's clock is ahead of UTC at an instant. */
export function utcOffsetAt(instant: number): number {
  return 0 - new Date(instant).getTimezoneOffset();
}

export function checkPeriod({ from, to }: Period): Result<Period> {
  const days = combine<Period>({ from: checkDay(from), to: checkDay(to) });
  return days.ok && to < from ? refuse({ code: 'periodBackwards', field: 'to' }) : days;
}
