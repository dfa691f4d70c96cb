import { useEffect, useEffectEvent, useState } from 'react';

import { sumOf } from '@/domain/collections';

// The browser's history holds one entry for each step that the app can go back, and no screen state.
// So Back does what Android's does, and Forward can never bring back a form that has been submitted.

interface Layer {
  steps: number;
  goBack(): void;
}

const layers = new Map<symbol, Layer>();
/** Entries above this one do not exist yet. */
let highest = position();
let expected = position();
let travelling = false;
let timer: ReturnType<typeof setTimeout> | undefined;

function position(): number {
  return (window.history.state as { depth?: number } | null)?.depth ?? 0;
}

function matchHistory(): void {
  if (travelling) return;
  const depth = sumOf([...layers.values()], (layer) => layer.steps);
  // Existing entries are reused: browsers skip those that a page adds without a tap.
  expected = Math.min(depth, highest);
  if (expected !== position()) {
    travelling = true;
    window.history.go(expected - position());
    return;
  }
  while (highest < depth) window.history.pushState({ depth: ++highest }, '');
  expected = depth;
}

/** Waits for the render that follows, in which one layer often gives way to another. */
function matchHistorySoon(): void {
  clearTimeout(timer);
  timer = setTimeout(matchHistory, 0);
}

window.addEventListener('popstate', () => {
  const wentBack = position() < expected;
  travelling = false;
  expected = position();
  highest = Math.max(highest, expected);
  if (wentBack) [...layers.values()].pop()?.goBack();
  matchHistorySoon();
});

export function useBackSteps(steps: number, onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  const [key] = useState(() => Symbol());
  useEffect(() => {
    if (steps > 0) layers.set(key, { steps, goBack: () => goBack() });
    else layers.delete(key);
    matchHistorySoon();
  }, [key, steps]);
  useEffect(
    () => () => {
      layers.delete(key);
      matchHistorySoon();
    },
    [key],
  );
}
