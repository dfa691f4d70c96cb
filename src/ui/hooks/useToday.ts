import { useEffect, useState } from 'react';

import { dayOf, type Day } from '@/domain/day';

const CHECK_EVERY_MS = 60_000;

/** The device's day. A screen left open overnight must see passes fall overdue. */
export function useToday(): Day {
  const [today, setToday] = useState(() => dayOf(Date.now()));
  useEffect(() => {
    const timer = setInterval(() => setToday(dayOf(Date.now())), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  return today;
}
