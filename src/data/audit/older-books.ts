import { utf8ToBytes } from '@noble/hashes/utils.js';
import { sql } from 'drizzle-orm';

import type { Finding } from '@/domain/audit/finding';
import type { Sha256 } from '@/domain/records/seal';

import { within, type Check } from './check';
import type { Db } from '../books/books';
import { recordGivesSeal } from '../records/seal';
import { OLDER_RECORD_TEXT, unlessBlob } from '../records/seal-text';

/** What the record that closes the older books says of them. */
export interface OlderBooks {
  digest: string | null;
  /** What was already wrong with them. */
  findings: Finding[];
}

/** The digest is one of the digests of stretches of this many records, so the number is part of the file format. */
const RECORDS_PER_DIGEST = 1000;

export interface Digesting extends Check {
  /** Null if a record cannot be written out. */
  digest(): Promise<string | null>;
}

/** Works out the digest of the records before `closingId`, with their lines, movements and signatures. */
export function digestOlderBooks(closingId: number, sha256: Sha256): Digesting {
  const digests: Promise<string>[] = [];
  let isReadable = true;
  return {
    table: 'records',
    key: 'id',
    rowsPerStep: RECORDS_PER_DIGEST,
    async run(db, range) {
      const row = await unlessBlob(
        db.get<[Uint8Array<ArrayBuffer> | null]>(sql`
          SELECT CAST(group_concat(${sql.raw(OLDER_RECORD_TEXT)}, char(10)) AS BLOB) FROM records r
          WHERE ${within('r.id', { ...range, upTo: Math.min(range.upTo, closingId - 1) })}`),
      );
      isReadable &&= row !== null;
      if (row?.[0]) digests.push(sha256(row[0]));
      return [];
    },
    digest: async () => (isReadable ? sha256(utf8ToBytes((await Promise.all(digests)).join(''))) : null),
  };
}

export interface Closing {
  id: number;
  /** Null if the record no longer gives its seal, so that nothing it says can be used. */
  says: OlderBooks | null;
}

/** The record that closes the older books. Books begun in this format have none. */
export async function findClosing(db: Db): Promise<Closing | null> {
  const [row] = await db.values<[number, string]>(sql`
    SELECT id, older_books FROM records WHERE kind = 'olderBooks' ORDER BY id LIMIT 1`);
  if (!row) return null;
  const [id, json] = row;
  return { id, says: (await recordGivesSeal(db, id)) ? (JSON.parse(json) as OlderBooks) : null };
}

export function olderBooksAreUnchanged({ id, says }: Closing, sha256: Sha256): Check {
  const digesting = digestOlderBooks(id, sha256);
  return {
    ...digesting,
    async finish() {
      const digest = await digesting.digest();
      return digest !== null && digest === says?.digest ? [] : [{ code: 'olderBooksChanged' }];
    },
  };
}
