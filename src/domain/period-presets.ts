import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

import { dayOf, dayStart, shiftDay, type Day, type Period } from './day';

export const PERIOD_PRESETS = [
  'today',
  'yesterday',
  'last7',
  'last30',
  'thisMonth',
  'lastMonth',
  'thisYear',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

function monthUpTo(to: Day): Period {
  return { from: dayOf(startOfMonth(dayStart(to))), to };
}

export function presetPeriod(preset: PeriodPreset, today: Day): Period {
  switch (preset) {
    case 'today':
      return { from: today, to: today };
    case 'yesterday':
      return presetPeriod('today', shiftDay(today, -1));
    case 'last7':
      return { from: shiftDay(today, -6), to: today };
    case 'last30':
      return { from: shiftDay(today, -29), to: today };
    case 'thisMonth':
      return monthUpTo(today);
    case 'lastMonth':
      return monthUpTo(shiftDay(monthUpTo(today).from, -1));
    case 'thisYear':
      return { from: dayOf(startOfYear(dayStart(today))), to: today };
  }
}

/** The first preset that means this period today, if any does. */
export function presetOf({ from, to }: Period, today: Day): PeriodPreset | undefined {
  return PERIOD_PRESETS.find((preset) => {
    const period = presetPeriod(preset, today);
    return period.from === from && period.to === to;
  });
}
