import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, TextInput } from 'react-native';

/**
 * Runs a job once the last render is on screen, and gives a way to call it off. Android runs `focus()` ahead of the
 * views and props that wait for the same frame, so a field would take the cursor as it was before, or not at all.
 */
export function whenDrawn(job: () => void): () => void {
  let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(job)));
  return () => cancelAnimationFrame(frame);
}

/** By now a screen has slid in, and its first field has the cursor if it asked for it. */
const OPENED_MS = 1000;

function whenOpened(job: () => void): () => void {
  const timer = setTimeout(job, OPENED_MS);
  return () => clearTimeout(timer);
}

const watchers = new Set<() => void>();

/** To be called when a field loses the cursor or leaves the screen. */
export function cursorLeft(): void {
  watchers.forEach((check) => check());
}

/** To be called as a dialog opens. On Android a field below it keeps the cursor, although it gets no more keys. */
export function leaveFieldBelow(): void {
  Keyboard.dismiss();
}

export interface ScannerFocus {
  showSoftInputOnFocus?: boolean;
  /** Gives the box the cursor and the keyboard. */
  onPressIn(): void;
}

/**
 * While `listening`, sees that a scanner's keys reach a box, which takes the props given back. A phone gives keys only
 * to the field with the cursor, so the box holds it whenever no other field does. The keyboard, which hides half the
 * list, waits for a tap. A box that `yields` first leaves the screen's own fields time to take the cursor.
 */
export function useScannerFocus(listening: boolean, focus: () => void, yields = false): ScannerFocus {
  const [typing, setTyping] = useState(false);
  if (typing && !listening) setTyping(false);

  const takeFreeCursor = useEffectEvent(() => {
    if (!TextInput.State.currentlyFocusedInput()) focus();
  });
  useEffect(() => {
    if (listening && !yields) Keyboard.dismiss();
  }, [listening, yields]);
  useEffect(() => {
    if (!listening) return undefined;
    // A field decides whether to show the keyboard only as it takes the focus, so it must first let go.
    if (typing) Keyboard.dismiss();
    let settled = false;
    let cancel = (yields ? whenOpened : whenDrawn)(() => {
      settled = true;
      takeFreeCursor();
    });
    function check(): void {
      if (!settled) return;
      cancel();
      cancel = whenDrawn(() => {
        if (!typing) takeFreeCursor();
        else if (!TextInput.State.currentlyFocusedInput()) setTyping(false);
      });
    }
    watchers.add(check);
    return () => {
      watchers.delete(check);
      cancel();
    };
  }, [listening, typing, yields]);

  return { showSoftInputOnFocus: typing, onPressIn: () => setTyping(true) };
}
