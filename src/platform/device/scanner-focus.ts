import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, TextInput, type TextInputProps } from 'react-native';

/**
 * While `listening`, sees that a scanner's keys reach a box, which takes the props given back. A phone gives keys only
 * to the field with the cursor, so the box holds it. The keyboard, which hides half the list, waits for a tap.
 */
export function useScannerFocus(listening: boolean, focus: () => void): TextInputProps {
  const [typing, setTyping] = useState(false);
  if (typing && !listening) setTyping(false);

  const takeCursor = useEffectEvent(focus);
  useEffect(() => {
    if (!listening) return undefined;
    // A field decides whether to show the keyboard only as it takes the focus, so it must first let go.
    Keyboard.dismiss();
    takeCursor();
    // Putting the keyboard away takes the cursor with it.
    const hidden = Keyboard.addListener('keyboardDidHide', () => {
      if (TextInput.State.currentlyFocusedInput()) return;
      if (typing) setTyping(false);
      else takeCursor();
    });
    return () => hidden.remove();
  }, [listening, typing]);

  return { showSoftInputOnFocus: typing, onPressIn: () => setTyping(true) };
}
