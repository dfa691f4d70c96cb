import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { dayOf, type Day } from '@/domain/day';

const CHECK_EVERY_MS = 60_000;

/** The device's day. A screen left open overnight must see passes fall overdue. */
export function useToday(): Day {
  const [today, setToday] = useState(() => dayOf(Date.now()));
  useEffect(() => {
    const look = (): void => setToday(dayOf(Date.now()));
    const timer = setInterval(look, CHECK_EVERY_MS);
    const appState = AppState.addEventListener('change', look);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, []);
  return today;
}
