import type { Tracking } from '../../items/lots';
import { lotClashes } from '../../items/picking';
import { FIRST_STORE, holdingsIn } from '../../items/stock';
import { ok, refuse, type Result } from '../../problem';
import type { Quantity } from '../../quantity';
import { uniqueKey } from '../../text';
import type { KnownBooks, KnownItem } from '../books';
import type { Entry, Rows } from '../entries';
import { isFilled } from '../grid';
import { MAX_NEW_STORES, MAX_STOCK_PARTS } from './limits';
import { breaksDownByGodown } from './godown-rows';
import { mergedParts, serialsOf, sharesOf, type Part } from './item-parts';

/** A part of an item's stock as the file gives it, beside what the books hold there. */
export type Placed = Part & { book: Quantity; leftOut: boolean };

export interface Places {
  /** Where stock goes that names no store. A first store that has no name yet takes the first in the file. */
  usual: string;
  /** The keys of the stores that the file speaks of. */
  inFile: Set<string>;
  archived: Set<string>;
  /** Whether the rows under the items of a summary are godowns. */
  byGodown: boolean;
}

export function placesOf(entries: readonly Entry[], { stores }: KnownBooks): Result<Places> {
  if (
    entries.reduce((count, entry) => count + (entry.list.stores.length || serialsOf(entry).length), 0) >
    MAX_STOCK_PARTS
  )
    return refuse({ code: 'tooManyCells', max: MAX_STOCK_PARTS });
  const byGodown = breaksDownByGodown(entries, stores);
  const names = new Set<string>();
  for (const entry of entries) for (const { store } of sharesOf(entry, byGodown)) if (store) names.add(store);
  const [first = ''] = names;
  return ok({
    usual: stores.find(({ archived }) => !archived)?.name || first,
    inFile: new Set([...names].map(uniqueKey)),
    archived: new Set(stores.flatMap(({ name, archived }) => (archived ? uniqueKey(name) : []))),
    byGodown,
  });
}

/** The stores that the books lack, the usual one first. */
export function newStoresOf(
  items: { parts: Placed[] }[],
  { usual }: Places,
  books: KnownBooks,
): Result<string[]> {
  const seen = new Set(['', ...books.stores.map(({ name }) => uniqueKey(name))]);
  const named = [usual, ...items.flatMap(({ parts }) => parts.map(({ store }) => store))];
  const added = named.filter((name) => !seen.has(uniqueKey(name)) && seen.add(uniqueKey(name)));
  return added.length > MAX_NEW_STORES
    ? refuse({ code: 'tooManyNewStores', max: MAX_NEW_STORES })
    : ok(added);
}

/**
 * Pairs an item's parts in the file with its holdings in the books. In the stores that the file names, a holding that
 * it leaves out becomes 0. Gives null where the file has one changed quantity for several holdings, since that cannot
 * be shared out.
 */
export function place(
  rows: Rows,
  parts: Part[],
  known: KnownItem | undefined,
  tracking: Tracking | null | undefined,
  places: Places,
): Result<Placed[] | null> {
  const held = (known ? (known.holdings ?? holdingsIn(known, FIRST_STORE)) : []).flatMap((one) =>
    one.quantity > 0 ? { ...one, store: one.store || places.usual } : [],
  );
  const homes = [...new Set(held.map(({ store }) => store))];
  const given = mergedParts(
    parts.map((part) => ({ ...part, store: part.store || (homes[0] ?? places.usual) })),
  );
  const own = [...given.values()];
  const closed = own.find(({ store, quantity }) => quantity > 0 && places.archived.has(uniqueKey(store)));
  if (closed) return refuse({ code: 'storeArchived', store: closed.store });

  const lacksStores = homes.length > 1 && parts.some(({ store }) => store === '');
  const spokenOf = new Set(own.map(({ store }) => uniqueKey(store)));
  const covered = held.filter(
    ({ store }) => lacksStores || spokenOf.has(uniqueKey(store)) || places.inFile.has(uniqueKey(store)),
  );
  const lacksLots = covered.some(({ code }) => code) && own.every(({ code }) => code === '');
  if ((lacksStores || lacksLots) && own.some(({ quantity }) => quantity > 0)) {
    const blurred = [...own, ...covered.map((one) => ({ ...one, quantity: -one.quantity }))].map((one) => ({
      ...one,
      store: lacksStores ? '' : one.store,
      code: lacksLots ? '' : one.code,
    }));
    return ok([...mergedParts(blurred).values()].some(({ quantity }) => quantity !== 0) ? null : []);
  }

  const listed = new Set(given.keys());
  const books = mergedParts(covered);
  // A row with an empty quantity may be any of the holdings that the other rows leave out.
  if (rows.every(({ cells }) => isFilled(cells.quantity)))
    for (const [key, one] of books) if (!given.has(key)) given.set(key, { ...one, quantity: 0 });
  const clashOf = known && tracking ? lotClashes({ ...known, tracking }) : undefined;
  const placed: Placed[] = [];
  for (const [key, { store, code, expiresOn, quantity }] of given) {
    const book = books.get(key)?.quantity ?? 0;
    const clash = code && quantity > (tracking === 'serial' ? book : 0) && clashOf?.({ code, expiresOn });
    if (clash) return refuse(clash);
    if (quantity > 0 || book > 0)
      placed.push({
        store,
        code,
        expiresOn: quantity > 0 ? expiresOn : null,
        quantity,
        book,
        leftOut: !listed.has(key),
      });
  }
  return ok(placed);
}
