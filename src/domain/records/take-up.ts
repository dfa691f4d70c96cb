import type { Day } from '../day';
import { holdingKey, type Holding, type Movement } from '../items/stock';
import { ok, refuse, type Result } from '../problem';
import { KINDS, type RecordKind } from './kinds';
import type { RecordLink } from './record';

// A figure says what was on the shelf, so it has already allowed for everything that happened before it. When the past
// changes, the first later figure of that holding "takes up" the change with an opposite movement, and today's stock
// stays. docs/architecture.md has a worked example.

/** A figure of a count, a "Set to" or an import that still stands. */
export interface Counted extends Holding {
  item: string;
  /** The day on which the shelf was looked at, which may be before the count was posted. */
  day: Day;
  asOf: number;
  count: RecordLink & { kind: RecordKind; day: Day };
}

/** Each holding's figures in the order they were taken, by `holdingKey`. */
export type Figures = ReadonlyMap<string, readonly Counted[]>;

/** What remains of a record's movements on one holding and day. `id` is that of the latest of them. */
export interface Standing extends Movement {
  id: number;
  sourceId: number;
  beforeCountId: number | null;
}

/**
 * The first figure taken after a movement, which therefore allowed for it. This goes by order of entry, which a wrong
 * clock cannot upset.
 */
export function countedSince(movement: Standing, figures: Figures): Counted | undefined {
  return figures
    .get(holdingKey(movement))
    ?.find(({ asOf, count }) => asOf >= movement.id || count.id >= (movement.beforeCountId ?? Infinity));
}

/** A day in the past, and whether the goods moved before a count of that same day. */
export interface Placing {
  day: Day;
  beforeCount?: boolean;
}

/** The first figure after goods that are placed on a day. */
function countedAfter(
  holding: Holding,
  { day, beforeCount }: Placing,
  figures: Figures,
): Result<Counted | undefined> {
  const next = figures
    .get(holdingKey(holding))
    ?.find((figure) => figure.day > day || (figure.day === day && beforeCount !== false));
  return next?.day === day && beforeCount === undefined
    ? refuse({ code: 'orderUnanswered', item: next.item, day, field: 'beforeCount' })
    : ok(next);
}

/**
 * The most of a holding that could have left on a day in the past, as a difference from its stock today. `since` is its
 * movements from that day on. Goods that left on later days are not available, but only up to the next figure, since
 * that takes up the change.
 */
export function freeOnDay(
  since: readonly Standing[],
  { day, beforeCount = true }: Placing,
  figures: Figures,
): number {
  const found = countedAfter(since[0] as Standing, { day, beforeCount }, figures);
  const count = found.ok ? found.value?.count : undefined;
  const days = new Set([day, ...since.map((each) => each.day).filter((each) => !count || each < count.day)]);
  const undone = [...days].map((close) =>
    since.reduce(
      (sum, each) => (each.day > close || each.sourceId === count?.id ? sum - each.delta : sum),
      0,
    ),
  );
  return Math.min(...undone);
}

/** The movement by which a figure makes up for a change of `delta` before it. */
export function takeUp(
  { itemId, storeId, lotId, count }: Counted,
  delta: number,
  day: Day = count.day,
): Movement {
  const type = KINDS[count.kind].moves?.type ?? 'adjust';
  return { itemId, storeId, lotId, day, type, effect: 'takeUp', delta: -delta, sourceId: count.id };
}

/** For each movement that one of these figures has allowed for, adds the opposite movement on the same day. */
export function withTakeUps(movements: readonly Movement[], counted: readonly Counted[]): Movement[] {
  const figures = new Map(counted.map((figure) => [holdingKey(figure), figure]));
  return movements.flatMap((movement) => {
    const figure = figures.get(holdingKey(movement));
    return figure
      ? [{ ...movement, beforeCountId: figure.count.id }, takeUp(figure, movement.delta, movement.day)]
      : movement;
  });
}

function isEarlier(figure: Counted | undefined, than: Counted | undefined, today: Day): boolean {
  return !!figure && figure.count.day <= today && figure.count.id < (than?.count.id ?? Infinity);
}

/**
 * Puts a movement on a day in the past, and has the next figure take it up. `was` is the figure that allowed for it
 * until now. Goods that a wrong clock put in the future had moved by the time they were entered, so they never go after
 * that figure.
 */
export function placeMovement(
  movement: Movement,
  placing: Placing & { today: Day },
  figures: Figures,
  was?: Counted,
): Result<Movement[]> {
  const found = countedAfter(movement, placing, figures);
  if (!found.ok) return found;
  const keepsItsPlace = movement.day > placing.today && !isEarlier(found.value, was, placing.today);
  const next = keepsItsPlace ? was : found.value;
  const placed = { ...movement, day: placing.day, beforeCountId: next?.count.id };
  if (next === was) return ok([placed]);

  const ahead = [was, next].find((figure) => figure && figure.count.day > placing.today);
  if (ahead) return refuse({ code: 'countInFuture', item: ahead.item, day: ahead.count.day });
  return ok([
    placed,
    ...(was ? [takeUp(was, -movement.delta)] : []),
    ...(next ? [takeUp(next, movement.delta)] : []),
  ]);
}

/**
 * Puts a movement of an undoing, or of what it undid, on another day. The books do not say how much of those goods
 * ever moved, so no count could take up the change, and the movement must stay on its side of every figure. A figure
 * that is dated in the future has yet to get its true day, so it stands in nothing's way.
 */
export function placeUndone(
  movement: Standing,
  { day, today }: { day: Day; today: Day },
  figures: Figures,
): Result<Movement[]> {
  const firstLater = countedSince(movement, figures)?.count.id ?? Infinity;
  const passed = figures
    .get(holdingKey(movement))
    ?.find((figure) =>
      day > movement.day
        ? figure.count.id >= firstLater && figure.day < day
        : figure.count.id < firstLater && figure.day > day && figure.day <= today,
    );
  return passed
    ? refuse({ code: 'undonePastCount', item: passed.item, day: passed.day, field: 'day' })
    : ok([{ ...movement, day }]);
}

/** The movements of every result, or the first refusal. */
export function allPlaced(results: readonly Result<Movement[]>[]): Result<Movement[]> {
  return (
    results.find((result) => !result.ok) ?? ok(results.flatMap((result) => (result.ok ? result.value : [])))
  );
}
