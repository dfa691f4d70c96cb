import { memo, useCallback, useLayoutEffect, useRef, type FunctionComponent } from 'react';

/** A handler that keeps its identity, and always calls the one from the latest render. It is for events only. */
export function useSteady<Args extends unknown[], T>(handler: (...args: Args) => T): (...args: Args) => T {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}

/** Like `memo`, but a new `onPress` alone draws nothing, so callers can go on writing theirs in place. */
export function steady<Props extends { onPress(): void }>(
  component: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const Drawn = memo(component);
  return function Steady(props) {
    return <Drawn {...props} onPress={useSteady(props.onPress)} />;
  };
}
