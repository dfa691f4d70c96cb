import type { Day } from 'date-fns';
import { getCalendars } from 'expo-localization';

/** The day on which the device's week starts, from 0 for Sunday. */
export function firstWeekday(): Day {
  return ((getCalendars()[0].firstWeekday ?? 1) - 1) as Day;
}
