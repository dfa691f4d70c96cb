import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While there are `steps` to go back through, the system's Back calls `onBack`. The latest caller comes first. */
export function useBackSteps(steps: number, onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  const active = steps > 0;
  useEffect(() => {
    if (!active) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [active]);
}
