import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';

import { useBackSteps } from '@/platform/device/back';

/** Makes Android's Back, the browser's Back and the swipe of iOS each go back one step, while there is one. */
export function useStepBack(step: number, back: () => void): void {
  const navigation = useNavigation();
  useBackSteps(useIsFocused() ? step : 0, back);
  // iOS undoes a swipe that is prevented, and reports it as a POP. The app's own ways out go through.
  usePreventRemove(step > 0, ({ data: { action } }) => {
    if (action.type === 'POP') back();
    else navigation.dispatch(action);
  });
}
