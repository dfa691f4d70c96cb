export interface Point {
  x: number;
  y: number;
}

/** A code found in a picture. */
export interface Sighting {
  code: string;
  /** Bars have weak check digits or none, so one blurred picture can be misread. Square codes cannot. */
  isBars: boolean;
  /** From the middle of the picture to the nearest part of the code, as a share of the picture's shorter side. */
  offCentre: number;
}

function distanceToEdge(from: Point, to: Point): number {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along = Math.min(1, Math.max(0, -(from.x * dx + from.y * dy) / (dx * dx + dy * dy || 1)));
  return Math.hypot(from.x + along * dx, from.y + along * dy);
}

/** How far the origin is from a convex shape whose corners are given in order. It is 0 inside the shape. */
export function distanceToShape(corners: readonly Point[]): number {
  const edges = corners.map((from, index) => [from, corners[(index + 1) % corners.length]!] as const);
  const sides = edges.map(([from, to]) => from.x * to.y - from.y * to.x);
  if (sides.every((side) => side > 0) || sides.every((side) => side < 0)) return 0;
  return Math.min(...edges.map(([from, to]) => distanceToEdge(from, to)));
}

export function nearestFirst(sightings: readonly Sighting[]): Sighting[] {
  return [...sightings].sort((a, b) => a.offCentre - b.offCentre);
}

/** How far from the cross a code may be. The labels of a shelf's other items are in the picture too. */
const AIM_TOLERANCE = 0.08;

export function aimedAt(sightings: readonly Sighting[]): Sighting | undefined {
  return nearestFirst(sightings).find(({ offCentre }) => offCentre <= AIM_TOLERANCE);
}
