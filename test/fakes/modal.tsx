import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, type ModalProps } from 'react-native';

import { windows } from './windows';

let waiting: (() => void)[] | null = null;

/** Keeps modals from reporting that they are shown, until the function that it gives is called. */
export function holdPresenting() {
  const held: (() => void)[] = (waiting = []);
  return () => {
    waiting = null;
    held.forEach((show) => show());
  };
}

/** Unlike React Native's own stand-in, it reports when it is shown, and on iOS when it has left the screen. */
export default function Modal({ visible = true, onShow, onDismiss, children }: ModalProps) {
  const shown = useRef(false);
  const report = useEffectEvent(() => {
    const show = () => onShow?.(undefined as never);
    if (visible && waiting) waiting.push(show);
    else if (visible) show();
    else if (shown.current && Platform.OS === 'ios') onDismiss?.();
  });
  useEffect(() => {
    report();
    shown.current = visible;
    return visible && Platform.OS === 'ios' ? windows.show() : undefined;
  }, [visible]);
  return visible ? children : null;
}
