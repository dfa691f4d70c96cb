import { uniqueKey } from '../../text';
import type { Entry } from '../entries';
import { cellText } from '../grid';
import { readHeading } from '../headings';
import { namesStore } from './store-columns';
import { MOST_STORES } from './words';

// A summary may list godowns under each item, or items under each godown.

/** "Main Location" and "Godown 2" can be no item or group, where "Godown lock" can. */
export const isGodown = ({ cells }: Entry): boolean =>
  /\b(?:main location|godown|warehouse)\W*\d*$/i.test(cellText(cells.name));

/** Rows under an item could be batches just as well as godowns, so they count as godowns only where a name shows it. */
export function breaksDownByGodown(
  entries: readonly Entry[],
  knownStores: readonly { name: string }[],
): boolean {
  const rows = entries.flatMap(({ breakdown }) => breakdown ?? []);
  const names = [...new Set(rows.map(({ cells }) => uniqueKey(cellText(cells.name))))];
  if (names.length > MOST_STORES || names.some((name) => readHeading(name).matches.batch)) return false;
  const isKnown = knownStores.some(({ name }) => name !== '' && names.includes(uniqueKey(name)));
  return isKnown || (names.length > 1 && (rows.some(isGodown) || names.some(namesStore)));
}
