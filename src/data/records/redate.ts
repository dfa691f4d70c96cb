import { and, between, eq, ne, sql, type SQL } from 'drizzle-orm';

import { dayOf, type Day } from '@/domain/day';
import { holdingKey, type Movement } from '@/domain/items/stock';
import { combine, ok, problemsOf, refuse, type Problem, type Result } from '@/domain/problem';
import type { Quantity } from '@/domain/quantity';
import { checkReason } from '@/domain/records/header';
import { KINDS } from '@/domain/records/kinds';
import { checkPastDay } from '@/domain/records/late';
import { byHolding, netChange } from '@/domain/records/posting';
import type { RecordLink } from '@/domain/records/record';
import {
  allPlaced,
  countedSince,
  placeMovement,
  placeUndone,
  type Figures,
  type Placing,
} from '@/domain/records/take-up';

import { enterRecord } from './enter';
import { planPosting } from './ledger';
import { findRecord, followerDays, type RecordRow } from './records';
import { deletedItemProblem, ofSource, standingMovements } from './standing';
import type { Db, Tx } from '../books/books';
import { inSet } from '../books/sets';
import { readFigures } from '../counts/figures';
import { lines, movements } from '../schema';

export interface DateChange extends Placing {
  id: number;
}

/**
 * Refuses to move a figure past any other movement of its goods, since the figure was true only between the two on
 * either side of it.
 */
async function passingProblem(db: Db, record: RecordRow, day: Day): Promise<Problem | undefined> {
  const own = await db
    .select({ itemId: sql<number>`item_id` })
    .from(lines)
    .where(eq(lines.recordId, record.id));
  const figures = await readFigures(db, own, eq(lines.recordId, record.id));
  const earlier = day < record.day;
  const others = await standingMovements(
    db,
    and(
      earlier ? between(movements.day, day, record.day) : between(movements.day, record.day, day),
      ne(movements.day, day),
      ne(movements.sourceId, record.id),
      inSet(
        sql`+item_id`,
        own.map(({ itemId }) => itemId),
      ),
    ),
  );
  for (const movement of others) {
    const [figure] = figures.get(holdingKey(movement)) ?? [];
    const cameBefore =
      countedSince(movement, figures) !== undefined ||
      (movement.effect === 'takeUp' && movement.sourceId < record.id && movement.day < record.day);
    if (figure && cameBefore === earlier)
      return { code: 'pastMovements', item: figure.item, day: movement.day };
  }
  return undefined;
}

async function dayProblem(db: Db, record: RecordRow, day: Day): Promise<Problem | undefined> {
  if (day === record.day) return { code: 'dayUnchanged' };
  const parent = record.parentId === null ? undefined : await findRecord(db, record.parentId);
  // Older books can hold a return that is dated before its pass. Each may move towards the other, or neither could
  // move at all.
  if (parent && day < parent.day && day < record.day) return { code: 'beforeParent', day: parent.day };
  const [next] = await followerDays(db, record.id);
  if (next && day > next && day > record.day) return { code: 'afterFollower', day: next };
  return KINDS[record.kind].figures && record.status === 'issued'
    ? passingProblem(db, record, day)
    : undefined;
}

/** The movements that a record, or a change of its date, has posted. */
function postedFor(id: number): SQL {
  return sql`movements.record_id IN (SELECT id FROM records WHERE id = ${id} OR parent_id = ${id})`;
}

/**
 * A condition on `movements`. Within it, `cause` is the record that posted the movement, and `moved` is that record's
 * parent.
 */
function causedBy(condition: SQL): SQL {
  return sql`EXISTS (SELECT 1 FROM records AS cause LEFT JOIN records AS moved ON moved.id = cause.parent_id
    WHERE cause.id = movements.record_id AND (${condition}))`;
}

/**
 * Finds the movements by which a count takes up a reissue. They are on the reissue's own day and cancel it out, so they
 * must move with it.
 */
const takesUpReissue = sql`(movements.effect = 'takeUp' AND ${causedBy(
  sql`cause.replaces_id IS NOT NULL AND NOT cause.late OR moved.replaces_id IS NOT NULL AND movements.redated IS NOT NULL`,
)})`;

/**
 * The movements that go to the new day with a record. Those that an undoing or a reissue posted for its goods stay on
 * that entry's own day.
 */
function movingWith({ id, kind }: RecordRow): SQL {
  if (kind === 'undo') return postedFor(id);
  return sql`${ofSource(id)} AND NOT ${causedBy(sql`'undo' IN (cause.kind, moved.kind)`)} AND NOT ${takesUpReissue}`;
}

async function planDateChange(
  db: Db,
  change: DateChange & { today: Day },
): Promise<Result<{ record: RecordRow; corrections: Movement[] }>> {
  const record = await findRecord(db, change.id);
  if (!record) return refuse({ code: 'recordMissing' });
  const rules = KINDS[record.kind];
  if (!rules.movable) return refuse({ code: 'recordFinal' });
  const checked = combine({ day: checkPastDay(change.day, change.today) });
  if (!checked.ok) return checked;
  const problem = await dayProblem(db, record, change.day);
  if (problem) return refuse({ ...problem, field: 'day' });

  const takeUps = await standingMovements(db, and(postedFor(record.id), takesUpReissue));
  const takenUp = new Set(takeUps.map(holdingKey));
  const standing = [...(await standingMovements(db, movingWith(record))), ...takeUps];
  // A figure is never moved past another movement, so moving one leaves nothing for a later figure to take up.
  const figures: Figures = rules.figures ? new Map() : await readFigures(db, standing);
  const stands = rules.undo !== null && record.status === 'issued';
  const placed = allPlaced(
    standing.map((movement) => {
      const moved = { ...movement, redated: 'on' } as const;
      if (takenUp.has(holdingKey(movement))) return ok([{ ...moved, day: change.day }]);
      return stands
        ? placeMovement(moved, change, figures, countedSince(movement, figures))
        : placeUndone(moved, change, figures);
    }),
  );
  if (!placed.ok) return placed;
  const off = standing.map((movement): Movement => ({ ...movement, redated: 'off', delta: -movement.delta }));
  const corrections = [...off, ...placed.value];
  // A deleted item's past is closed. Only a day in the future can be put right, and the item must stay without stock.
  const changesStock = [...byHolding(corrections).values()].some((own) => netChange(own) !== 0);
  const deleted = (changesStock || record.day <= change.today) && (await deletedItemProblem(db, record));
  return deleted ? refuse(deleted) : ok({ record, corrections });
}

export interface StockChange {
  itemId: number;
  item: string;
  unit: string;
  now: Quantity;
  after: Quantity;
}

/** Refuses as `correctDate` would. Today's stock changes only where the record changes sides with the latest count. */
export async function previewDateChange(
  db: Db,
  change: DateChange & { today: Day },
): Promise<Result<{ changes: StockChange[] }>> {
  const plan = await planDateChange(db, change);
  if (!plan.ok) return plan;
  const posting = await planPosting(db, plan.value.corrections, change.today);
  if (!posting.ok) return posting;

  const balances = new Map(posting.value.movements.map(({ itemId, balance }) => [itemId, balance]));
  const changes = new Map(
    posting.value.stock.map(({ itemId, name, unit, total }) => [
      itemId,
      { itemId, item: name, unit: unit.code, now: total, after: balances.get(itemId) ?? total },
    ]),
  );
  return ok({ changes: [...changes.values()].filter(({ now, after }) => now !== after) });
}

/** Moves a record to another day. It keeps its number and its check code. */
export async function correctDate(
  tx: Tx,
  { reason, ...change }: DateChange & { reason: string },
): Promise<Result<RecordLink>> {
  const plan = await planDateChange(tx.db, { ...change, today: dayOf(tx.now) });
  const checked = checkReason(reason);
  if (!plan.ok || !checked.ok) return refuse(...problemsOf(plan), ...problemsOf(checked));
  const { record, corrections } = plan.value;
  return enterRecord(tx, {
    kind: 'dateChange',
    parentId: record.id,
    storeId: record.storeId,
    newDay: change.day,
    remarks: checked.value.reason,
    corrections,
  });
}
