import { utf8ToBytes } from '@noble/hashes/utils.js';
import { sql } from 'drizzle-orm';

import { digestOf } from '@/domain/records/seal';

import { OLDER_PASS_SEAL, OLDER_PASS_TEXT, SEAL_VERSION, SEALED_TEXT, unlessBlob } from './seal-text';
import type { Db, Tx } from '../books/books';

/** Closes the newest record, once its lines and movements are stored, and gives its seal. */
export async function sealRecord({ db, sha256 }: Pick<Tx, 'db' | 'sha256'>, id: number): Promise<string> {
  const [text] = await db.get<[string]>(sql`SELECT ${sql.raw(SEALED_TEXT)} FROM records r WHERE id = ${id}`);
  const seal = await sha256(utf8ToBytes(text));
  await db.run(sql`UPDATE records SET seal = ${seal}, seal_version = ${SEAL_VERSION} WHERE id = ${id}`);
  return seal;
}

const TEXT_BY_VERSION = sql.raw(`iif(seal_version = ${OLDER_PASS_SEAL}, ${OLDER_PASS_TEXT}, ${SEALED_TEXT})`);

/** Whether one record is as it was sealed. Its letterhead counts by its stored digest. */
export async function recordGivesSeal(db: Db, id: number): Promise<boolean> {
  const row = await unlessBlob(
    db.get<[string, string]>(sql`SELECT ${TEXT_BY_VERSION}, seal FROM records r WHERE id = ${id}`),
  );
  return row !== null && digestOf(utf8ToBytes(row[0])) === row[1];
}
