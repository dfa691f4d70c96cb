import { and, sql, type SQL } from 'drizzle-orm';

import { GATE_KINDS, type GateAction, type LogEntry } from '@/domain/gate/gate-entry';
import { MARK_LENGTH, SIGNATURE_LENGTH } from '@/domain/gate/pass-code';
import { ok, refuse, type Result } from '@/domain/problem';
import { readNumber } from '@/domain/records/pass-claim';
import type { RecordLink } from '@/domain/records/record';
import { CHECK_CODE_DIGITS } from '@/domain/records/seal';

import { leftAt } from './status';
import type { Books, Db, Tx } from '../books/books';
import { inSet, jsonRows } from '../books/sets';
import { enterRecord } from '../records/enter';
import { isUndone } from '../records/status';
import { records } from '../schema';

// A log is taken in short steps, so that an Issue never waits for it. If it is cut off, sending it again finishes it.
const MATCHED_A_STEP = 1000;
const ENTERED_A_STEP = 20;

export interface MatchedEntry extends LogEntry {
  /** Null where these books have no such pass. */
  passId: number | null;
  isKnown: boolean;
}

/** Another device may use the same numbers, so a pass is matched by its mark too. */
async function matchEntries<Entry extends LogEntry>(
  db: Db,
  entries: readonly Entry[],
): Promise<(Entry & MatchedEntry)[]> {
  const claims = entries.map(({ number, mark, token }) => {
    const { prefixKey, sequence } = readNumber(number) ?? {};
    return [prefixKey, sequence, mark, token];
  });
  const found = await db.values<[passId: number | null, isKnown: number]>(sql`
    SELECT (SELECT pass.id FROM series CROSS JOIN records AS pass ON pass.series_id = series.id AND pass.sequence = claim.value ->> 1
        WHERE series.key = claim.value ->> 0 AND +pass.kind = 'pass'
          AND (substr(pass.signed_text, ${-SIGNATURE_LENGTH}, ${MARK_LENGTH}) = claim.value ->> 2
            OR substr(pass.seal, 1, ${CHECK_CODE_DIGITS}) = lower(replace(claim.value ->> 2, '-', '')))),
      EXISTS (SELECT 1 FROM records WHERE gate_token = claim.value ->> 3)
    FROM ${jsonRows(claims)} AS claim ORDER BY claim.key`);
  return found.map(([passId, isKnown], at) => ({ ...entries[at]!, passId, isKnown: isKnown === 1 }));
}

type Decision = MatchedEntry & { action: GateAction };

/** A log says what happened, so even the exit of a cancelled pass is entered. Gives how many were new. */
async function enterDecisions(tx: Tx, decisions: readonly Decision[]): Promise<Result<number>> {
  let added = 0;
  for (const { passId, isKnown, action, at, token, note } of await matchEntries(tx.db, decisions)) {
    if (passId === null || isKnown) continue;
    const entered = await enterRecord(tx, {
      kind: GATE_KINDS[action],
      parentId: passId,
      gateAt: at,
      gateToken: token,
      remarks: note,
    });
    if (!entered.ok) return entered;
    added++;
  }
  return ok(added);
}

const CANCELLED_BUT_LEFT = sql`${isUndone} AND ${leftAt} IS NOT NULL`;
/**
 * Two guards' phones can each let the same pass out. Only entries from their logs are counted, since the storekeeper's
 * own Mark as left may record the same exit.
 */
const LEFT_TWICE = sql`(SELECT count(entry.gate_token) FROM records AS entry
  WHERE entry.parent_id = records.id AND entry.kind = 'gateLeft') > 1`;

function passesWhere(db: Db, passIds: number[], condition: SQL): Promise<RecordLink[]> {
  return db
    .select({ id: records.id, number: records.number })
    .from(records)
    .where(and(inSet(records.id, passIds), condition));
}

export interface TakenLog {
  /** These three count the exits and stops. */
  added: number;
  known: number;
  strangers: number;
  cancelledButLeft: RecordLink[];
  leftTwice: RecordLink[];
  /** Every scan that was not Genuine, and every exit that was allowed after one, the latest first. */
  doubts: MatchedEntry[];
}

/** Enters the exits and stops of a guard's log, each of them once however often it is sent. */
export async function takeLog(
  books: Pick<Books, 'read' | 'write'>,
  log: readonly LogEntry[],
  onProgress?: (done: number) => void,
): Promise<Result<TakenLog>> {
  const ofPasses = log.filter(({ verdict }) => verdict !== 'notAPass');
  const entries = [...new Map(ofPasses.map((entry) => [entry.token, entry])).values()];
  if (entries.length === 0) return refuse({ code: 'gateLogEmpty' });
  const matched: MatchedEntry[] = [];
  for (let from = 0; from < entries.length; from += MATCHED_A_STEP)
    matched.push(...(await books.read(matchEntries, entries.slice(from, from + MATCHED_A_STEP))));
  if (matched.every(({ passId }) => passId === null)) return refuse({ code: 'gateLogForeign' });

  const decisions = matched.filter((entry): entry is Decision => entry.action !== 'scanned');
  const own = decisions.filter(({ passId }) => passId !== null);
  const fresh = own.filter(({ isKnown }) => !isKnown);
  let added = 0;
  for (let from = 0; from < fresh.length; from += ENTERED_A_STEP) {
    onProgress?.(from / fresh.length);
    const entered = await books.write(enterDecisions, fresh.slice(from, from + ENTERED_A_STEP));
    if (!entered.ok) return entered;
    added += entered.value;
  }
  const passIds = own.flatMap(({ passId }) => passId ?? []);
  return ok({
    added,
    known: own.length - added,
    strangers: decisions.length - own.length,
    cancelledButLeft: await books.read((db) => passesWhere(db, passIds, CANCELLED_BUT_LEFT)),
    leftTwice: await books.read((db) => passesWhere(db, passIds, LEFT_TWICE)),
    doubts: matched.filter(({ action, verdict }) => verdict !== 'genuine' && action !== 'stopped').reverse(),
  });
}
