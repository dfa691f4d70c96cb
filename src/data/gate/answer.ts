import { desc, sql } from 'drizzle-orm';

import { readPassClaims } from '@/domain/records/pass-claim';
import type { BookRecord, NumberedRecord } from '@/domain/records/record';
import { CHECK_CODE_DIGITS } from '@/domain/records/seal';
import { cleanText } from '@/domain/text';

import { findExit, type GateEntry } from './gate-log';
import { verifyPass, type Verification } from './verify';
import type { Db } from '../books/books';
import { recordGivesSeal } from '../records/seal';
import { records } from '../schema';

export type GateAnswer =
  | Verification
  | { verdict: 'alreadyLeft'; pass: NumberedRecord; exit: GateEntry }
  /** The check code is that of some other kind of record. Share today's message may end with such a code. */
  | {
      verdict: 'inBooks' | 'changed';
      pass: null;
      record: Pick<BookRecord, 'kind' | 'number' | 'enteredAt' | 'utcOffset'>;
    };

/** A chat app copies a message whole, so all of Share today's may be pasted. This finds the check code at its end. */
const END_OF_MESSAGE = /: ((?:[\dA-F]{4}-){2}[\dA-F]{4})$/;

async function findByCheckCode(db: Db, typed: string): Promise<GateAnswer | null> {
  const code = readPassClaims(typed).find((claim) => claim.number === null)?.code;
  if (!code) return null;
  const { id, kind, number, enteredAt, utcOffset, seal } = records;
  const record = await db
    .select({ id, kind, number, enteredAt, utcOffset })
    .from(records)
    .where(sql`substr(${seal}, 1, ${CHECK_CODE_DIGITS}) = ${code}`)
    .orderBy(desc(id))
    .limit(1)
    .get();
  if (!record) return null;
  return { verdict: (await recordGivesSeal(db, record.id)) ? 'inBooks' : 'changed', pass: null, record };
}

/** The answer on Verify pass. It looks up the pass or check code, and then whether a valid pass has already left. */
export async function answerAtGate(db: Db, asked: { typed: string }): Promise<GateAnswer> {
  const typed = END_OF_MESSAGE.exec(cleanText(asked.typed))?.[1] ?? asked.typed;
  const answer = await verifyPass(db, typed);
  if (!answer.pass) return (await findByCheckCode(db, typed)) ?? answer;
  const exit = answer.verdict === 'valid' && (await findExit(db, answer.pass.id));
  return exit ? { verdict: 'alreadyLeft', pass: answer.pass, exit } : answer;
}
