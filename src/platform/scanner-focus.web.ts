import { useEffect, useEffectEvent } from 'react';

/** A browser reports every key, so the box takes the cursor only as the first one arrives, and gets that key too. */
export function useScannerFocus(listening: boolean, focus: () => void): void {
  const onKey = useEffectEvent(({ key, ctrlKey, metaKey, altKey, target }: KeyboardEvent) => {
    if (!/^\S$/u.test(key) || ctrlKey || metaKey || altKey) return;
    if (target instanceof Element && target.matches('input, textarea')) return;
    if (!document.querySelector('[aria-modal="true"]')) focus();
  });
  useEffect(() => {
    if (!listening) return undefined;
    const listener = (event: KeyboardEvent): void => onKey(event);
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, [listening]);
}
