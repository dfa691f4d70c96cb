import { useEffect, useEffectEvent, useRef } from 'react';
import type { ModalProps } from 'react-native';

/** Like iOS's, and unlike React Native's own stand-in, it reports when it has left the screen. */
export default function Modal({ visible = true, onDismiss, children }: ModalProps) {
  const shown = useRef(false);
  const dismissed = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (shown.current && !visible) dismissed();
    shown.current = visible;
  }, [visible]);
  return visible ? children : null;
}
