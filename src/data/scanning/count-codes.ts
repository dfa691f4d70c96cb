import { eq } from 'drizzle-orm';

import { ok, refuse, type Result } from '@/domain/problem';
import { withUnknown, type Code, type UnknownCode } from '@/domain/scanning/code';

import type { Tx } from '../books/books';
import { findCount, type OpenCount } from '../counts/count-lines';
import { counts } from '../schema';

/** The codes scanned in a count that no item has, oldest first. */
export function unknownCodesOf(count: OpenCount): UnknownCode[] {
  return JSON.parse(count.unknown) as UnknownCode[];
}

async function changeCodes(
  { db }: Tx,
  countId: number,
  change: (codes: UnknownCode[]) => UnknownCode[],
): Promise<Result<void>> {
  const count = await findCount(db, countId);
  if (!count) return refuse({ code: 'countClosed' });
  const unknown = JSON.stringify(change(unknownCodesOf(count)));
  await db.update(counts).set({ unknown }).where(eq(counts.id, countId));
  return ok();
}

export function keepUnknownCode(
  tx: Tx,
  values: { countId: number; code: Code; scans: number },
): Promise<Result<void>> {
  return changeCodes(tx, values.countId, (codes) => withUnknown(codes, values.code, values.scans));
}

export function forgetUnknownCode(tx: Tx, values: { countId: number; code: string }): Promise<Result<void>> {
  return changeCodes(tx, values.countId, (codes) => codes.filter(({ code }) => code !== values.code));
}
