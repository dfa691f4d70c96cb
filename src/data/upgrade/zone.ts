import { utcOffsetAt } from '@/domain/day';

import type { Connection } from '../books/connection';

// Format 2 stores instants and no days. SQLite's own idea of local time need not be the app's, so it is given a
// table of the offsets that the device's zone had at those instants.

const DAY = 86_400_000;

/** The first instant after `from` with another offset, given that `to` has one. */
function changeBetween(from: number, to: number): number {
  if (to - from <= 1) return to;
  const middle = Math.floor((from + to) / 2);
  return utcOffsetAt(middle) === utcOffsetAt(from) ? changeBetween(middle, to) : changeBetween(from, middle);
}

/** Fills the table `zone` for every day on which the query `instants` has one. */
export async function fillZone(connection: Connection, instants: string): Promise<void> {
  const days = await connection.query(`
    WITH instants (at) AS (${instants})
    SELECT DISTINCT CAST(at / ${DAY} AS INTEGER) - (at < 0) FROM instants WHERE abs(at) < 1e14 ORDER BY 1`);
  const changes = [[Number.MIN_SAFE_INTEGER, 0]];
  for (const [day] of days as [number][]) {
    const [start, end] = [day * DAY, (day + 1) * DAY - 1];
    if (utcOffsetAt(start) !== changes.at(-1)?.[1]) changes.push([start, utcOffsetAt(start)]);
    if (utcOffsetAt(start) !== utcOffsetAt(end)) changes.push([changeBetween(start, end), utcOffsetAt(end)]);
  }
  await connection.query('INSERT INTO zone SELECT value ->> 0, value ->> 1 FROM json_each(?)', [
    JSON.stringify(changes),
  ]);
}

export function offsetAt(instant: string): string {
  return `coalesce((SELECT minutes FROM zone WHERE since <= ${instant} ORDER BY since DESC LIMIT 1), 0)`;
}

export function dayAt(instant: string): string {
  return `coalesce(date(${instant} / 1000 + 60 * ${offsetAt(instant)}, 'unixepoch'), '1970-01-01')`;
}
