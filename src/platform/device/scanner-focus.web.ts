import { useEffect, useEffectEvent } from 'react';

import type { ScannerFocus } from './scanner-focus';

/** A browser has drawn a field by the time that its effects run. */
export function whenDrawn(job: () => void): () => void {
  job();
  return () => {};
}

export function cursorLeft(): void {}

export function leaveFieldBelow(): void {}

/** A browser reports every key, so the box takes the cursor only as the first one arrives, and gets that key too. */
export function useScannerFocus(listening: boolean, focus: () => void): ScannerFocus {
  const onKey = useEffectEvent(({ key, ctrlKey, metaKey, altKey, target }: KeyboardEvent) => {
    // Back can leave the cursor in a field of a screen that is now hidden.
    const inField =
      target instanceof Element &&
      target.matches('input:not([type=checkbox], [type=radio]), textarea') &&
      !target.closest('[aria-hidden="true"]');
    if (/^\S$/u.test(key) && !ctrlKey && !metaKey && !altKey && !inField) focus();
  });
  useEffect(() => {
    if (!listening) return undefined;
    const listener = (event: KeyboardEvent): void => onKey(event);
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, [listening]);
  return { onPressIn: focus };
}
