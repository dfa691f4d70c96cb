import { useState } from 'react';
import { Platform } from 'react-native';

import type { OverlayProps } from './Overlay';

interface DialogWindow {
  /** For the `Dialog`, which stays mounted. */
  props: Pick<OverlayProps, 'visible' | 'onShown' | 'onGone'>;
  open(): void;
  close(): void;
  closeThen(next: () => void): void;
}

/**
 * For a dialog that leads to another, or to one of the system's: a share sheet, a picker or the print dialog.
 * On iOS, closing a dialog that has one of those over it closes that one instead, and leaves an invisible window
 * which takes every touch. So what comes next waits until the dialog has gone.
 */
export function useDialogWindow(): DialogWindow {
  const [wanted, setWanted] = useState(false);
  const [shown, setShown] = useState(false);
  const [waiting, setWaiting] = useState<{ next(): void } | null>(null);
  return {
    props: {
      // iOS reports that a dialog has gone only if it was shown, which one for very quick work may not be yet.
      visible: wanted || (waiting !== null && !shown),
      onShown: () => setShown(true),
      onGone: () => {
        setShown(false);
        setWaiting(null);
        waiting?.next();
      },
    },
    open: () => {
      setWaiting(null);
      setWanted(true);
    },
    close: () => setWanted(false),
    closeThen: (next) => {
      setWanted(false);
      if (Platform.OS === 'ios') setWaiting({ next });
      else next();
    },
  };
}
