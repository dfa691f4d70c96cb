import type { Day } from 'date-fns';

/** expo-localization numbers the days from Sunday on phones, and passes on the browser's numbers from Monday. */
export function firstWeekday(): Day {
  const locale: { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(navigator.language);
  return ((locale.getWeekInfo?.().firstDay ?? 0) % 7) as Day;
}
