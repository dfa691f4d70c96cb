import { sql } from 'drizzle-orm';

import { shelfKey } from '@/domain/items/item-extras';

import { CHALLANS } from './challans';
import type { Db } from '../books/books';

const SIGNS = {
  stores: sql`stores WHERE archived = 0 LIMIT 1 OFFSET 1`,
  packs: sql`packs`,
  lots: sql`lots`,
  expiry: sql`lots WHERE expires_on IS NOT NULL`,
  shelves: sql`items WHERE archived = 0 AND shelf_key < ${shelfKey('')}`,
  gate: sql`records WHERE kind IN ('gateLeft', 'gateStopped')`,
  loans: sql`outstanding UNION ALL SELECT 1 FROM records WHERE kind IN ('return', 'writeOff')`,
  challans: sql`preferences WHERE key = ${CHALLANS.key} AND value = 'true'`,
};

export type Features = Record<keyof typeof SIGNS, boolean>;

/** What these books use. Screens show nothing of the rest. */
export async function getFeatures(db: Db): Promise<Features> {
  const tests = Object.values(SIGNS).map((rows) => sql`EXISTS (SELECT 1 FROM ${rows})`);
  const found = await db.get<number[]>(sql`SELECT ${sql.join(tests, sql`, `)}`);
  return Object.fromEntries(Object.keys(SIGNS).map((name, at) => [name, found[at] === 1])) as Features;
}
