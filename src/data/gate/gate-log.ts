import { sql } from 'drizzle-orm';

import { checkGateNote, GATE_KINDS, type GateAction } from '@/domain/gate/gate-entry';
import { ok, refuse, type Result } from '@/domain/problem';

import { GATE_TIME, tripOf } from './status';
import type { Db, Tx } from '../books/books';
import { enterRecord } from '../records/enter';
import { findStanding, findRecord } from '../records/records';

export interface GateEntry {
  id: number;
  passId: number;
  number: string;
  action: GateAction;
  at: number;
  utcOffset: number;
  note: string;
  /** It came in the log of a guard's phone. */
  byGuard: boolean;
}

/** What happened at the gate to a pass and to those that it replaces, the earliest first. */
export async function listGateEntries(db: Db, passId: number): Promise<GateEntry[]> {
  const rows = await db.values<[number, number, string, string, number, number, string, string | null]>(sql`
    SELECT entry.id, pass.id, pass.number, entry.kind, ${GATE_TIME} AS at, entry.utc_offset, entry.remarks, entry.gate_token
    FROM records AS pass CROSS JOIN records AS entry ON entry.parent_id = pass.id AND entry.kind IN ('gateLeft', 'gateStopped')
    WHERE pass.id IN ${tripOf(sql`${passId}`)} ORDER BY at, entry.id`);
  return rows.map(([id, passId, number, kind, at, utcOffset, note, token]) => ({
    ...{ id, passId, number, at, utcOffset, note },
    action: kind === GATE_KINDS.left ? 'left' : 'stopped',
    byGuard: token !== null,
  }));
}

/** The first exit on this pass, or on one that it replaces. */
export async function findExit(db: Db, passId: number): Promise<GateEntry | null> {
  return (await listGateEntries(db, passId)).find(({ action }) => action === 'left') ?? null;
}

async function mayLeave(db: Db, passId: number): Promise<Result<void>> {
  const pass = await findStanding(db, passId, 'pass');
  if (!pass.ok) return pass;
  if (pass.value.late) return refuse({ code: 'lateNotForGate' });
  const exit = await findExit(db, passId);
  return exit ? refuse({ code: 'alreadyLeft', number: exit.number, at: exit.at }) : ok();
}

/** Mark as left, or Stopped. Any pass can be stopped, a cancelled one above all. */
export async function recordAtGate(
  tx: Tx,
  { passId, action, note }: { passId: number; action: GateAction; note: string },
): Promise<Result<void>> {
  if ((await findRecord(tx.db, passId))?.kind !== 'pass') return refuse({ code: 'recordMissing' });
  const allowed = action === 'left' ? await mayLeave(tx.db, passId) : ok();
  if (!allowed.ok) return allowed;
  const remarks = checkGateNote(note, action === 'stopped');
  if (!remarks.ok) return remarks;
  const entered = await enterRecord(tx, {
    kind: GATE_KINDS[action],
    parentId: passId,
    remarks: remarks.value,
  });
  return entered.ok ? ok() : entered;
}
