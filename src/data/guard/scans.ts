import { and, eq, inArray, like, or, sql } from 'drizzle-orm';

import { checkGateNote, type GateAction } from '@/domain/gate/gate-entry';
import { unsignedTrip, type SignatureCheck } from '@/domain/gate/pass-code';
import {
  examineCode,
  verdictOf,
  type Examined,
  type TripSoFar,
  type TruePass,
  type Verdict,
} from '@/domain/gate/verdict';
import { ok, refuse, type Result } from '@/domain/problem';

import { PAIRINGS } from './pairings';
import { newToken, type Db, type Tx } from '../books/books';
import { insertRow } from '../books/sets';
import { guardLog } from '../schema';
import { getPreference } from '../settings/preferences';

export interface Scan extends TripSoFar {
  id: number;
  at: number;
  verdict: Verdict;
  number: string;
  pass: TruePass | null;
}

type Trip = Pick<TruePass, 'trip' | 'reissues'>;

/**
 * A trip is a pass together with its reissues. A forged code is put on none, so scanning it can never make a true pass
 * read as replaced.
 */
function tripOf(code: Examined): Trip {
  if (code.pass) return { trip: code.pass.trip, reissues: code.pass.reissues };
  return { trip: code.verdict === 'unsigned' ? unsignedTrip(code.mark) : '', reissues: 0 };
}

async function tripSoFar(db: Db, { trip, reissues }: Trip): Promise<TripSoFar> {
  const seen = trip
    ? await db.select().from(guardLog).where(eq(guardLog.trip, trip)).orderBy(guardLog.id)
    : [];
  const later = seen.filter((entry) => entry.reissues > reissues).sort((a, b) => b.reissues - a.reissues);
  return {
    left: seen.find((entry) => entry.action === 'left' && entry.reissues <= reissues) ?? null,
    stopped: seen.filter((entry) => entry.action === 'stopped' && entry.reissues === reissues).at(-1) ?? null,
    replacedBy: later[0]?.number ?? null,
  };
}

/** How far back an exit is looked for by its number, which has no index: weeks, at a busy gate. */
const RECENT_ENTRIES = 10_000;

/**
 * Finds an earlier exit by the pass's number. A guard may have let goods out on a code that was misread, cut short, or
 * from a device not yet paired, and such a scan was not logged under the pass's trip. An exit with the same number is
 * taken for this pass's, unless both codes have whole signatures and these differ.
 */
async function exitByNumber(db: Db, { number, mark, pass }: Examined): Promise<TripSoFar['left']> {
  // An unsigned code's mark is its check code, which has hyphens.
  const mayBeThisPass = or(
    eq(guardLog.verdict, 'altered'),
    like(guardLog.mark, '%-%'),
    inArray(guardLog.mark, [mark, pass?.trip ?? mark]),
  );
  const exit = await db
    .select({ number: guardLog.number, at: guardLog.at })
    .from(guardLog)
    .where(
      and(
        sql`${guardLog.id} > (SELECT max(id) FROM guard_log) - ${RECENT_ENTRIES}`,
        eq(guardLog.action, 'left'),
        inArray(guardLog.number, [number, pass?.replaces?.number ?? number]),
        pass ? mayBeThisPass : undefined,
      ),
    )
    .limit(1)
    .get();
  return exit ?? null;
}

/** Judges a scanned code, and logs it whatever it is. */
export async function recordScan(
  { db, now }: Tx,
  { scanned, isSignedBy }: { scanned: string; isSignedBy: SignatureCheck },
): Promise<Result<Scan>> {
  const code = examineCode(scanned, await getPreference(db, PAIRINGS), isSignedBy);
  const { number, mark, pass } = code;
  const trip = tripOf(code);
  const soFar = await tripSoFar(db, trip);
  soFar.left ??= await exitByNumber(db, code);
  const verdict = verdictOf(code, soFar, now);
  const id = await insertRow(db, guardLog, {
    token: newToken(),
    at: now,
    action: 'scanned',
    verdict,
    number,
    mark,
    note: '',
    ...trip,
  });
  return ok({ id, at: now, verdict, number, pass, ...soFar });
}

/** Logs what became of a scanned pass. Letting it out against its verdict needs a reason, as stopping it does. */
export async function decideScan(
  { db, now }: Tx,
  { scanId, action, note }: { scanId: number; action: GateAction; note: string },
): Promise<Result<void>> {
  const scan = await db.select().from(guardLog).where(eq(guardLog.id, scanId)).get();
  if (!scan) return refuse({ code: 'recordMissing' });
  const checked = checkGateNote(note, action === 'stopped' || scan.verdict !== 'genuine');
  if (!checked.ok) return checked;
  await insertRow(db, guardLog, {
    ...scan,
    id: undefined,
    token: newToken(),
    at: now,
    action,
    note: checked.value,
  });
  return ok();
}
