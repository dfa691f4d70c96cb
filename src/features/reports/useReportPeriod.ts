import { useMemo, useState } from 'react';

import { dayOf, type Period } from '@/domain/day';
import { presetOf, presetPeriod, type PeriodPreset } from '@/domain/period-presets';
import { useToday } from '@/ui/hooks/useToday';

/** A report's date range. One with a name, such as "This month", keeps its meaning after midnight. */
export function useReportPeriod(
  opening: Period | PeriodPreset | null,
): [Period | null, (period: Period | null) => void] {
  const today = useToday();
  const [chosen, setChosen] = useState(opening);
  const period = useMemo(
    () => (typeof chosen === 'string' ? presetPeriod(chosen, today) : chosen),
    [chosen, today],
  );
  return [period, (next) => setChosen(next && (presetOf(next, dayOf(Date.now())) ?? next))];
}
