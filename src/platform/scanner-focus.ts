import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

/** While `listening`, sees that a scanner's keys reach a box. A phone gives keys only to the field with the cursor. */
export function useScannerFocus(listening: boolean, focus: () => void): void {
  const takeCursor = useEffectEvent(focus);
  useEffect(() => {
    if (!listening) return;
    // React Native ignores a request for the focus from the field that it believes to have it.
    Keyboard.dismiss();
    takeCursor();
  }, [listening]);
}
