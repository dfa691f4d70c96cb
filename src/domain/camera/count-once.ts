import { aimedAt, nearestFirst, type Sighting } from './aim';

/** Longer than a lens takes to focus again, and shorter than it takes to put down one box and lift the next. */
const GONE_AFTER_MS = 1200;
/**
 * No frame counts for longer than this. A device that stalled saw nothing meanwhile, so the pause does not show that a
 * code left the picture.
 */
const LONGEST_FRAME_MS = 250;
/** A code with no other in sight may be this far from the cross, once enough frames have shown that it is alone. */
const ALONE = { offCentre: 0.25, frames: 5 };

/** Takes what a frame shows and the time since the last one. Gives the code to count now, if any. */
export type FrameCounter = (sightings: readonly Sighting[], elapsedMs: number) => string | undefined;

/** Counts a code when it is first aimed at, and not again until it has been out of the whole picture. */
export function countOnce(): FrameCounter {
  const inView = new Map<
    string,
    { frames: number; missedMs: number; hadCompany?: boolean; isCounted: boolean }
  >();
  return (sightings, elapsedMs) => {
    const seen = new Set(sightings.map(({ code }) => code));
    for (const code of seen)
      if (!inView.has(code)) inView.set(code, { frames: 0, missedMs: 0, isCounted: false });
    for (const [code, held] of inView) {
      if (seen.has(code)) held.frames++;
      held.hadCompany ||= seen.has(code) && seen.size > 1;
      held.missedMs = seen.has(code) ? 0 : held.missedMs + Math.min(elapsedMs, LONGEST_FRAME_MS);
      if (held.missedMs >= GONE_AFTER_MS) inView.delete(code);
    }

    const [nearest] = nearestFirst(sightings);
    if (!nearest) return undefined;
    const held = inView.get(nearest.code)!;
    const isMeant = aimedAt(sightings)
      ? held.frames >= (nearest.isBars ? 2 : 1)
      : inView.size === 1 &&
        !held.hadCompany &&
        nearest.offCentre <= ALONE.offCentre &&
        held.frames >= ALONE.frames;
    if (held.isCounted || !isMeant) return undefined;
    held.isCounted = true;
    return nearest.code;
  };
}
