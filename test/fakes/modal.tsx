import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, type ModalProps } from 'react-native';

import { windows } from './windows';

/** Unlike React Native's own stand-in, it reports when it is shown, and on iOS when it has left the screen. */
export default function Modal({ visible = true, onShow, onDismiss, children }: ModalProps) {
  const shown = useRef(false);
  const report = useEffectEvent(() => {
    if (visible) onShow?.(undefined as never);
    else if (shown.current && Platform.OS === 'ios') onDismiss?.();
  });
  useEffect(() => {
    report();
    shown.current = visible;
    return visible && Platform.OS === 'ios' ? windows.show() : undefined;
  }, [visible]);
  return visible ? children : null;
}
