import { and, sql } from 'drizzle-orm';

import { dayOf, type Day } from '@/domain/day';
import { holdingKey, type Movement } from '@/domain/items/stock';
import { ok, problemsOf, refuse, type Result } from '@/domain/problem';
import { checkReason } from '@/domain/records/header';
import { KINDS } from '@/domain/records/kinds';
import { byHolding, lotParts, netChange } from '@/domain/records/posting';
import type { RecordLink } from '@/domain/records/record';
import { countedSince, takeUp, type Counted, type Standing } from '@/domain/records/take-up';

import { enterRecord } from './enter';
import { closeLoan, outRows, unsettleLines } from './outstanding';
import { findStanding, followerDays, getLines, type RecordRow } from './records';
import { deletedItemProblem, ofSource, standingMovements } from './standing';
import type { Db, Tx } from '../books/books';
import { readFigures } from '../counts/figures';
import { serialTwiceProblem } from '../lots/saving';

/** What the record has done to each holding. Of a loan, only what is still out remains to undo. */
async function effectsOf(db: Db, record: RecordRow): Promise<Standing[]> {
  const { id, kind, storeId, dueOn } = record;
  const out =
    dueOn === null
      ? null
      : byHolding(
          (await outRows(db, id)).flatMap(({ itemId, lotId, quantity }) =>
            itemId === null ? [] : [{ itemId, storeId, lotId, delta: -quantity }],
          ),
        );
  const groups = byHolding(await standingMovements(db, ofSource(id)));
  return [...groups.values()].flatMap((group) => {
    const [first] = group as [Standing];
    const delta = netChange(out ? (out.get(holdingKey(first)) ?? []) : group);
    // A figure may have taken up changes that were entered after a later count. It still counts as coming before that
    // count.
    const beforeCountId = KINDS[kind].figures ? id + 1 : first.beforeCountId;
    return delta === 0 ? [] : [{ ...first, delta, beforeCountId }];
  });
}

interface UndoPlan {
  record: RecordRow;
  effects: { movement: Standing; counted: Counted | undefined }[];
}

async function planUndo(db: Db, id: number, today: Day): Promise<Result<UndoPlan>> {
  const found = await findStanding(db, id);
  if (!found.ok) return found;
  const record = found.value;
  if (!KINDS[record.kind].undo) return refuse({ code: 'recordFinal' });
  if (record.parentId !== null && !(await findStanding(db, record.parentId)).ok)
    return refuse({ code: 'passCancelled' });
  const day = [record.day, ...(await followerDays(db, id))].find((each) => each > today);
  if (day) return refuse({ code: 'recordInFuture', day });
  const deleted = await deletedItemProblem(db, record);
  if (deleted) return refuse(deleted);

  const movements = await effectsOf(db, record);
  const earliest = movements.reduce(
    (least, each) => Math.min(least, each.beforeCountId === null ? each.id : 0),
    Number.MAX_SAFE_INTEGER,
  );
  const recent = and(
    sql`lines.as_of >= ${earliest}`,
    KINDS[record.kind].figures ? sql`+lines.record_id > ${id}` : undefined,
  );
  const figures = await readFigures(db, movements, recent);
  return ok({
    record,
    effects: movements.map((movement) => ({ movement, counted: countedSince(movement, figures) })),
  });
}

/** Why a record cannot be undone; or which of its goods have been counted since, so that Undo must ask about them. */
export async function previewUndo(
  db: Db,
  { id, today }: { id: number; today: Day },
): Promise<Result<{ countedSince: Counted[] }>> {
  const plan = await planUndo(db, id, today);
  return plan.ok ? ok({ countedSince: plan.value.effects.flatMap(({ counted }) => counted ?? []) }) : plan;
}

export interface UndoValues {
  id: number;
  reason: string;
  /** Whether goods that have been counted since really move now. If they do not, their stock stays. */
  goodsMove?: boolean;
}

/** Cancel and Undo. The record keeps its number and its day, and the undoing counts today. */
export async function undoRecord(tx: Tx, { id, reason, goodsMove }: UndoValues): Promise<Result<RecordLink>> {
  const { db } = tx;
  const today = dayOf(tx.now);
  const plan = await planUndo(db, id, today);
  if (!plan.ok) return plan;
  const checked = checkReason(reason);
  const { record, effects } = plan.value;
  const unasked = goodsMove === undefined && effects.find(({ counted }) => counted)?.counted;
  if (unasked)
    return refuse(
      { code: 'goodsMoveUnanswered', item: unasked.item, field: 'goodsMove' },
      ...problemsOf(checked),
    );
  if (!checked.ok) return checked;

  if (record.dueOn !== null) await closeLoan(db, id);
  const lentAgain = KINDS[record.kind].settles ? await getLines(db, id) : [];
  if (record.parentId !== null) await unsettleLines(db, record.parentId, lentAgain);
  const corrections = effects.flatMap(({ movement, counted }): Movement[] => [
    { ...movement, day: today, effect: 'undo', delta: -movement.delta, beforeCountId: null },
    ...(counted && !goodsMove ? [takeUp(counted, -movement.delta, today)] : []),
  ]);
  const entered = await enterRecord(tx, {
    kind: 'undo',
    parentId: id,
    storeId: record.storeId,
    storeName: record.storeName,
    remarks: checked.value.reason,
    corrections,
  });
  if (!entered.ok) return entered;
  // A serial number that was written off may have been found and received since.
  const twice = await serialTwiceProblem(
    db,
    lentAgain.flatMap(lotParts).map(({ lotId, quantity }) => ({ lotId, delta: quantity })),
  );
  return twice && 'lot' in twice ? refuse({ code: 'serialInStock', lot: twice.lot }) : entered;
}
