import { desc } from 'drizzle-orm';

import { isAscii } from '@/domain/printing/label';
import { ok, refuse, type Result } from '@/domain/problem';
import { uniqueKey } from '@/domain/text';

import type { Db, Tx } from '../books/books';
import { insertRows, inSet } from '../books/sets';
import { findItemByCode } from '../items/item-search';
import { barcodes, packs } from '../schema';

/** Short enough for the smallest label. */
async function freeCode(db: Db, packId: number): Promise<string> {
  let code = `PK${packId}`;
  for (let tries = 2; await findItemByCode(db, code); tries++) code = `PK${packId}-${tries}`;
  return code;
}

/** The code for each pack's label. A pack that has none which a scanner can type is given one. */
export async function codePacks({ db }: Tx, packIds: number[]): Promise<Result<Map<number, string>>> {
  const found = await db.select().from(packs).where(inSet(packs.id, packIds));
  if (found.length < packIds.length) return refuse({ code: 'packMissing' });
  const known = await db
    .select()
    .from(barcodes)
    .where(inSet(barcodes.packId, packIds))
    .orderBy(desc(barcodes.id));
  const codes = new Map(known.filter(({ code }) => isAscii(code)).map(({ packId, code }) => [packId!, code]));
  const added = [];
  for (const { id, itemId } of found.filter((pack) => !codes.has(pack.id))) {
    const code = await freeCode(db, id);
    codes.set(id, code);
    added.push({ itemId, packId: id, code, key: uniqueKey(code) });
  }
  await insertRows(db, barcodes, added);
  return ok(codes);
}
