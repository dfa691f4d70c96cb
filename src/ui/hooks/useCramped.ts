import { useWindowDimensions } from 'react-native';

import { useKeyboardTop } from './keyboard';

const ROOMY_HEIGHT = 420;
const LEAST_HEIGHT = 240;
const ROOM_FOR_FIXED_ROWS = 480;

/** Whether the keyboard, or a phone on its side, leaves so little height that all but the work should give way. */
export function useCramped(): boolean {
  return Math.min(useWindowDimensions().height, useKeyboardTop()) < ROOMY_HEIGHT;
}

/** Whether the keyboard of a phone on its side leaves room for one field and its button, and none for a title. */
export function useSqueezed(): boolean {
  return useKeyboardTop() < LEAST_HEIGHT;
}

/** Whether large text, or a phone on its side, would leave no room to read between rows of fixed controls. */
export function useShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOM_FOR_FIXED_ROWS;
}
