import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 350;

/** True a moment after `shown` is. Issue appears where Next was, and must not take the second half of a double tap. */
export function useSettled(shown: boolean): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    if (!shown) return undefined;
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => {
      clearTimeout(timer);
      setSettled(false);
    };
  }, [shown]);
  return settled;
}
