import { distanceToShape, type Sighting } from '@/domain/camera/aim';
import { countOnce } from '@/domain/camera/count-once';

/** Frames with spaces between them. A capital is a code under the cross, a small letter that code at the side. */
function counted(film: string, { isBars = false, frameMs = 200 } = {}) {
  const count = countOnce();
  const sighting = (letter: string): Sighting => ({
    code: letter.toUpperCase(),
    isBars,
    offCentre: letter === letter.toUpperCase() ? 0 : 0.2,
  });
  return film
    .split(' ')
    .map((frame) => count([...frame.replace('-', '')].map(sighting), frameMs))
    .join('');
}

test.each([
  ['held in view', 'A A A A A A A A A A', 'A'],
  ['blurred for a second, twice', 'A - - - - - A - - - - - A', 'A'],
  ['taken away and brought back', 'A - - - - - - A', 'AA'],
  ['followed at once by another', 'A B', 'AB'],
  ['passing beside the cross', 'a a a a', ''],
  ['held alone beside the cross', 'a a a a a a a', 'A'],
  ['left beside the cross when the one aimed at is taken away', 'Ab b b b b b b b b b b b b', 'A'],
  ['on a shelf, with the cross wandering to its neighbour and back', 'Ab aB aB aB aB aB aB aB Ab', 'AB'],
])('a code %s', (_, film, codes) => expect(counted(film)).toBe(codes));

test('bars count only when a second frame agrees', () => {
  expect(counted('XX A - A', { isBars: true })).toBe('A');
});

test('a device that stalls does not count a held code again', () => {
  expect(counted('A - - A', { frameMs: 5000 })).toBe('A');
});

test('of two codes near the cross, only the nearer counts', () => {
  const count = countOnce();
  const frame = [0.05, 0.01].map((offCentre) => ({ code: String(offCentre), isBars: false, offCentre }));
  expect([count(frame, 100), count(frame, 100)]).toEqual(['0.01', undefined]);
});

test('the distance to a code is to its nearest edge, also when it was read along one line', () => {
  const box = (left: number, top: number, right: number, bottom: number) =>
    distanceToShape([
      { x: left, y: top },
      { x: right, y: top },
      { x: right, y: bottom },
      { x: left, y: bottom },
    ]);
  expect([box(-5, -5, 9, 9), box(-50, 7, 50, 20), box(3, 4, 9, 9), box(10, 0, 90, 0)]).toEqual([0, 7, 5, 10]);
});
