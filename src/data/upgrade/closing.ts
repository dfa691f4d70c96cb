import { sql } from 'drizzle-orm';

import { dayOf, utcOffsetAt } from '@/domain/day';

import { auditRules } from '../audit/audit';
import { digestOlderBooks, type OlderBooks } from '../audit/older-books';
import { olderPassesAreSealed } from '../audit/seals';
import type { Db } from '../books/books';
import type { MigrationOptions } from '../books/migrate';
import { sealRecord } from '../records/seal';

/** Starts the new chain with one record that vouches for all that came before it, and says what was wrong with that. */
export async function closeOlderBooks(db: Db, options: MigrationOptions): Promise<void> {
  const { sha256, now = Date.now, onProgress } = options;
  const [lastId] = await db.get<[number | null]>(sql`
    SELECT max((SELECT max(id) FROM records), coalesce((SELECT max(record_id) FROM lines), 0),
      coalesce((SELECT max(record_id) FROM movements), 0))`);
  if (lastId === null) return;

  const id = lastId + 1;
  const digesting = digestOlderBooks(id, sha256);
  const checks = [digesting, olderPassesAreSealed(sha256)];
  const findings = await auditRules({ read: (query) => query(db), sha256 }, checks, { onProgress });
  const says: OlderBooks = { digest: await digesting.digest(), findings };
  const at = now();
  await db.run(sql`
    INSERT INTO records (id, kind, day, first_day, entered_at, utc_offset, line_count, older_books)
    VALUES (${id}, 'olderBooks', ${dayOf(at)}, ${dayOf(at)}, ${at}, ${utcOffsetAt(at)}, 0, ${JSON.stringify(says)})`);
  await sealRecord({ db, sha256 }, id);
}
