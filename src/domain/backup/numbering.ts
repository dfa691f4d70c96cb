import type { SeriesKind } from '../records/kinds';
import type { Series } from '../records/series';
import { uniqueKey } from '../text';

export interface Counter extends Series {
  kind: SeriesKind;
  /** The prefix, folded. */
  key: string;
  /** The highest number that the prefix has put on paper, or 0. */
  highest: number;
  /** The next record of its kind takes its number from this series. */
  current: boolean;
}

/** The counters of one set of books. */
export interface Numbering {
  /** The same in every copy of these books, whatever the business is renamed to. */
  origin: string;
  business: string;
  series: Counter[];
}

export interface KnownNumbering extends Numbering {
  /** This device has issued nothing from these books since the counters were read. */
  isComplete: boolean;
}

/** Books under another name, which have issued numbers that the backup has yet to reach. */
export interface OtherBooks extends Numbering {
  ahead: Counter[];
}

export interface NumberingPlan {
  /** The counters to go on with, as far as this device can tell. */
  series: Counter[];
  /** The series from which more numbers may have been issued since the backup. */
  inUse: Counter[];
  /** This device cannot know how far those series went, so the user is asked for the last numbers on paper. */
  needsPaper: boolean;
  /** Only the user can tell whether these are the same business. */
  others: OtherBooks[];
}

/** A business that lost its books and was set up afresh is known by its name. */
function isSameBusiness(one: Numbering, other: Numbering): boolean {
  return one.origin === other.origin || uniqueKey(one.business) === uniqueKey(other.business);
}

const highestIn = (series: readonly Counter[], key: string): number =>
  series.find((counter) => counter.key === key)?.highest ?? 0;

/** Each prefix with the higher of its counters. One that `series` lacks is added if it has been used. */
export function raisedTo(series: readonly Counter[], others: readonly Counter[]): Counter[] {
  const byKey = new Map(series.map((counter) => [counter.key, counter]));
  for (const other of others) {
    const own = byKey.get(other.key) ?? { ...other, current: false, highest: 0 };
    if (other.highest > own.highest)
      byKey.set(own.key, {
        ...own,
        highest: other.highest,
        nextNumber: Math.max(own.nextNumber, other.highest + 1),
      });
  }
  return [...byKey.values()];
}

/** Makes `chosen` the series that its kind goes on with, unless its prefix belongs to another kind. */
export function goingOnWith(series: readonly Counter[], chosen: Counter): Counter[] {
  const own = series.find(({ key }) => key === chosen.key);
  if (own && own.kind !== chosen.kind && (own.current || own.highest > 0)) return [...series];
  const highest = Math.max(own?.highest ?? 0, chosen.highest);
  const next = { ...chosen, highest, nextNumber: Math.max(chosen.nextNumber, highest + 1), current: true };
  return (own ? series : [...series, next]).map((counter) => {
    if (counter.key === next.key) return next;
    return counter.kind === next.kind ? { ...counter, current: false } : counter;
  });
}

/** In the order in which their kinds first appear among all the series, which puts passes first. */
function byKind(some: readonly Counter[], all: readonly Counter[]): Counter[] {
  const kinds = [...new Set(['pass', ...all.map(({ kind }) => kind)])];
  return kinds.flatMap((kind) => some.filter((counter) => counter.kind === kind));
}

export function currentCounters(series: readonly Counter[]): Counter[] {
  return byKind(
    series.filter(({ current }) => current),
    series,
  );
}

/** How a backup goes on numbering, given what this device knows of the books that it has held. */
export function planNumbering(backup: Numbering, known: readonly KnownNumbering[]): NumberingPlan {
  const related = known.filter((books) => isSameBusiness(books, backup));
  const here = related.find(({ origin }) => origin === backup.origin);
  const isAhead =
    here !== undefined && backup.series.every(({ key, highest }) => highest <= highestIn(here.series, key));

  const raised = raisedTo(
    backup.series,
    related.flatMap((books) => books.series),
  );
  const series = (here?.series ?? [])
    .filter(({ current, key, highest }) => current && (isAhead || highest > highestIn(backup.series, key)))
    .reduce(goingOnWith, raised);
  const wasCurrent = (key: string): boolean =>
    backup.series.some((counter) => counter.key === key && counter.current);
  const inUse = series.filter(({ current, key }) => current || (!isAhead && wasCurrent(key)));
  const goesFurther = ({ key, highest }: Counter): boolean =>
    series.some((own) => own.key === key && own.highest < highest);
  const others = known
    .map((books) => ({ ...books, ahead: byKind(books.series.filter(goesFurther), books.series) }))
    .filter(({ ahead }) => ahead.length > 0);
  return { series, inUse: byKind(inUse, series), needsPaper: !(isAhead && here.isComplete), others };
}

/** What a device knows once it has seen these counters, the latest books first. No counter is ever lowered. */
export function withNumbering(known: readonly KnownNumbering[], seen: KnownNumbering): KnownNumbering[] {
  const before = known.find(({ origin }) => origin === seen.origin);
  return [
    { ...seen, series: raisedTo(seen.series, before?.series ?? []) },
    ...known.filter((books) => books !== before),
  ];
}
