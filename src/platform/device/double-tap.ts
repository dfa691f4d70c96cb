import type { GestureResponderEvent, ViewProps } from 'react-native';

import { DOUBLE_TAP_MS, fingerDown, fingerUp, type Touch } from './taps';

let stoppedAt = -Infinity;

function touchOf({ nativeEvent }: GestureResponderEvent): Touch {
  return { x: nativeEvent.pageX, y: nativeEvent.pageY, at: nativeEvent.timestamp };
}

const GUARD: ViewProps = {
  // The outermost view is asked first whether it wants a touch, also one in a dialog. If it does, no control gets it.
  onStartShouldSetResponderCapture(event) {
    const isSecond = fingerDown(touchOf(event));
    stoppedAt = isSecond ? performance.now() : -Infinity;
    return isSecond;
  },
  onTouchEndCapture: (event) => fingerUp(touchOf(event)),
};

/**
 * Props for the app's outermost view, which make a double tap count as one tap. The second would otherwise press
 * whatever the first has brought under the finger, such as the button that confirms it.
 */
export function useDoubleTapGuard(): ViewProps {
  return GUARD;
}

/** For the system's own controls, such as a switch, which answer a touch without asking the views around them. */
export function isSecondTap(): boolean {
  return performance.now() - stoppedAt < DOUBLE_TAP_MS;
}
