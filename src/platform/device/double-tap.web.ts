import { useEffect } from 'react';
import type { ViewProps } from 'react-native';

import { fingerDown, fingerUp, isAnotherTapExpected, type Touch } from './taps';

const touchOf = (event: PointerEvent): Touch => ({ x: event.screenX, y: event.screenY, at: event.timeStamp });

function stop(event: Event): void {
  event.preventDefault();
  event.stopPropagation();
}

function guard(signal: AbortSignal): void {
  const options = { capture: true, signal };
  let press = { byMouse: true, expected: true, followsTap: false };
  let firstTarget: EventTarget | null = null;

  // `detail` is the system's count of a mouse's clicks, by the user's own double-click speed. It is 0 for a key, and
  // never above 1 for a screen reader. Browsers differ over whether they count taps, so those are timed.
  function isSecond({ detail }: MouseEvent): boolean {
    return press.byMouse ? detail > 1 && !press.expected : detail > 0 && press.followsTap;
  }

  function begin(event: PointerEvent): void {
    const expected = isAnotherTapExpected();
    press = { byMouse: event.pointerType === 'mouse', expected, followsTap: fingerDown(touchOf(event)) };
  }

  /** The cursor stays where the first tap put it, but a double click on a word still selects the word. */
  function keepCursor(event: MouseEvent): void {
    if (!isSecond(event)) firstTarget = event.target;
    else if (event.target !== firstTarget || (event.target as Element).closest('button')) stop(event);
  }

  function finish(event: MouseEvent): void {
    if (isSecond(event)) stop(event);
    press.followsTap = false;
  }

  window.addEventListener('pointerdown', begin, options);
  window.addEventListener('pointerup', (event) => fingerUp(touchOf(event)), options);
  window.addEventListener('mousedown', keepCursor, options);
  window.addEventListener('click', finish, options);
}

/** Listens on the window, since a browser draws dialogs outside the app's outermost view. */
export function useDoubleTapGuard(): ViewProps {
  useEffect(() => {
    const listening = new AbortController();
    guard(listening.signal);
    return () => listening.abort();
  }, []);
  return {};
}

/** In a browser the second tap reaches no control at all. */
export function isSecondTap(): boolean {
  return false;
}
