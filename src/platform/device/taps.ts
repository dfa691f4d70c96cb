/** Where a finger was, and when by the system's own clock, which a busy app does not delay. */
export interface Touch {
  x: number;
  y: number;
  at: number;
}

/** The longest pause between the taps of a double tap, as Android defines it. */
export const DOUBLE_TAP_MS = 300;
/** Half of the smallest control, so that a tap on its neighbour is a tap elsewhere. */
const SAME_SPOT = 24;

let last: { down: Touch; liftedAt?: number } | null = null;

const near = (one: Touch, other: Touch): boolean => Math.hypot(one.x - other.x, one.y - other.y) <= SAME_SPOT;

/** Notes that a finger has come down, and says whether it begins the second tap of a double tap. */
export function fingerDown(down: Touch): boolean {
  const before = last;
  last = { down };
  return (
    before?.liftedAt !== undefined && down.at - before.liftedAt <= DOUBLE_TAP_MS && near(before.down, down)
  );
}

/** A finger that has travelled made a drag, which is not the first half of anything. */
export function fingerUp(up: Touch): void {
  if (last && near(last.down, up)) last.liftedAt = up.at;
}

/** Lets the next tap through however soon it comes. A control that is meant to be tapped in runs calls it at each tap. */
export function expectAnotherTap(): void {
  last = null;
}

export function isAnotherTapExpected(): boolean {
  return last === null;
}
