import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Day } from '@/domain/day';
import { ok, refuse, type Result } from '@/domain/problem';
import { kindHas, KINDS, kindsWith, type RecordKind } from '@/domain/records/kinds';
import type { BookRecord, Line, NumberedRecord } from '@/domain/records/record';

import { dueNow, recordStatus } from './status';
import type { Db } from '../books/books';
import { prepared } from '../books/prepared';
import { records, letterheads, lines } from '../schema';
import { letterheadColumns } from '../settings/business';

export type RecordRow = typeof records.$inferSelect & Pick<BookRecord, 'status' | 'dueNow'>;

const rowColumns = { ...getTableColumns(records), status: recordStatus, dueNow };

const rowOf = prepared((db) =>
  db
    .select(rowColumns)
    .from(records)
    .where(eq(records.id, sql.placeholder('id'))),
);

export function findRecord(db: Db, id: number): Promise<RecordRow | undefined> {
  return rowOf(db).get({ id });
}

/** The record, unless it has been undone or is not of the kind asked for. */
export async function findStanding(db: Db, id: number, kind?: RecordKind): Promise<Result<RecordRow>> {
  const row = await findRecord(db, id);
  if (!row || (kind && row.kind !== kind)) return refuse({ code: 'recordMissing' });
  if (row.status === 'issued') return ok(row);
  return refuse(
    KINDS[row.kind].undo === 'cancel'
      ? { code: 'alreadyCancelled', number: row.number }
      : { code: 'alreadyUndone' },
  );
}

/** The days of the records that settle or undo this one, earliest first. */
export async function followerDays(db: Db, id: number): Promise<Day[]> {
  const rows = await db
    .select({ day: records.day })
    .from(records)
    .where(and(eq(records.parentId, id), inArray(records.kind, kindsWith('movable'))));
  return rows.map(({ day }) => day).sort();
}

const linesOf = prepared((db) => {
  const { recordId, position, ...columns } = getTableColumns(lines);
  return db
    .select(columns)
    .from(lines)
    .where(eq(recordId, sql.placeholder('id')))
    .orderBy(position);
});

export function getLines(db: Db, id: number): Promise<Line[]> {
  return linesOf(db).all({ id });
}

const parent = alias(records, 'parent');
const replaces = alias(records, 'replaces');
const replacedBy = alias(records, 'replaced_by');
const undoing = alias(records, 'undoing');

export type RecordHead = Omit<BookRecord, 'lines'> & Pick<RecordRow, 'lineCount' | 'partyId'>;

const headOf = prepared((db) =>
  db
    .select({
      ...rowColumns,
      letterhead: letterheadColumns,
      parent: { id: parent.id, number: parent.number, kind: parent.kind },
      replaces: { id: replaces.id, number: replaces.number },
      replacedBy: { id: replacedBy.id, number: replacedBy.number },
      undoing: {
        id: undoing.id,
        day: undoing.day,
        enteredAt: undoing.enteredAt,
        utcOffset: undoing.utcOffset,
        reason: undoing.remarks,
      },
    })
    .from(records)
    .leftJoin(letterheads, eq(letterheads.id, records.letterheadId))
    .leftJoin(parent, eq(parent.id, records.parentId))
    .leftJoin(replaces, eq(replaces.id, records.replacesId))
    .leftJoin(replacedBy, eq(replacedBy.replacesId, records.id))
    .leftJoin(undoing, and(eq(undoing.parentId, records.id), sql`${undoing.kind} = 'undo'`))
    .where(eq(records.id, sql.placeholder('id'))),
);

export async function getRecordHead(db: Db, id: number): Promise<RecordHead | null> {
  return (await headOf(db).get({ id })) ?? null;
}

export async function getRecord(db: Db, id: number): Promise<BookRecord | null> {
  const head = await getRecordHead(db, id);
  return head && { ...head, lines: await getLines(db, id) };
}

/** The record, if it is of a kind that has a printout. */
export async function getNumberedRecord(db: Db, id: number): Promise<NumberedRecord | null> {
  const record = await getRecord(db, id);
  if (!record) return null;
  const { kind, letterhead } = record;
  return letterhead && kindHas(kind, 'numbered') ? { ...record, kind, letterhead } : null;
}

export type Correction = Pick<RecordRow, 'id' | 'kind' | 'enteredAt' | 'utcOffset' | 'dueOn' | 'newDay'> & {
  reason: string;
};

/** A record's changes of date and of due date, in order of entry. */
export function listCorrections(db: Db, recordId: number): Promise<Correction[]> {
  const { id, kind, enteredAt, utcOffset, dueOn, newDay, remarks } = records;
  return db
    .select({ id, kind, enteredAt, utcOffset, dueOn, newDay, reason: remarks })
    .from(records)
    .where(and(eq(records.parentId, recordId), inArray(kind, ['dateChange', 'dueChange'])))
    .orderBy(id);
}
