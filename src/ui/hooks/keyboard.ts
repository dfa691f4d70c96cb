import { useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';

const watchers = new Set<() => void>();
let top = Infinity;

function moveTo(next: number): void {
  top = next;
  watchers.forEach((changed) => changed());
}

// Followed from the start: a dialog that opens over an open keyboard gets no event of its own.
const tense = Platform.OS === 'ios' ? 'Will' : 'Did';
// With "Prefer Cross-Fade Transitions", iOS puts a keyboard that is going away at 0.
Keyboard.addListener(`keyboard${tense}Show`, ({ endCoordinates }) =>
  moveTo(endCoordinates.screenY || Infinity),
);
Keyboard.addListener(`keyboard${tense}Hide`, () => moveTo(Infinity));

function watch(changed: () => void): () => void {
  watchers.add(changed);
  return () => watchers.delete(changed);
}

/** How far down the window the keyboard begins: Infinity while it is closed, and in a browser. */
export function useKeyboardTop(): number {
  return useSyncExternalStore(watch, () => top);
}
