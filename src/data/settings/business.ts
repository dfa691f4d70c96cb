import { desc } from 'drizzle-orm';

import { checkLetterhead, type Letterhead } from '@/domain/business';
import { ok, problemsOf, refuse, type Result } from '@/domain/problem';
import { letterheadDigest } from '@/domain/records/seal';

import type { Db, Tx } from '../books/books';
import { prepared } from '../books/prepared';
import {
  currentSeries,
  listSeries,
  saveSeries,
  type SeriesChange,
  type StoredSeries,
} from '../records/series';
import { letterheads } from '../schema';

export const letterheadColumns = {
  name: letterheads.name,
  address: letterheads.address,
  contact: letterheads.contact,
  taxId: letterheads.taxId,
  footerNote: letterheads.footerNote,
  approverBox: letterheads.approverBox,
  securityBox: letterheads.securityBox,
  logo: letterheads.logo,
};

/** The business as it is now, or null before it is set up. */
export async function getBusiness(db: Db): Promise<Letterhead | null> {
  return (
    (await db.select(letterheadColumns).from(letterheads).orderBy(desc(letterheads.id)).limit(1).get()) ??
    null
  );
}

const newestLetterhead = prepared((db) => {
  const { id, digest, name, taxId } = letterheads;
  return db.select({ id, digest, name, taxId }).from(letterheads).orderBy(desc(id)).limit(1);
});

/** Which letterhead is current, without the weight of its logo. */
export async function currentLetterhead(
  db: Db,
): Promise<{ id: number; digest: string; name: string; taxId: string } | null> {
  return (await newestLetterhead(db).get()) ?? null;
}

export interface BusinessSetup {
  business: Letterhead | null;
  passSeries: StoredSeries;
  allSeries: StoredSeries[];
}

export async function getBusinessSetup(db: Db): Promise<BusinessSetup> {
  return {
    business: await getBusiness(db),
    passSeries: await currentSeries(db, 'pass'),
    allSeries: await listSeries(db),
  };
}

export interface BusinessChange {
  letterhead: Letterhead;
  series: Omit<SeriesChange, 'kind'>;
}

export async function saveBusiness(tx: Tx, change: BusinessChange): Promise<Result<void>> {
  const letterhead = checkLetterhead(change.letterhead);
  const series = await saveSeries(tx, { kind: 'pass', ...change.series });
  if (!letterhead.ok || !series.ok) return refuse(...problemsOf(letterhead), ...problemsOf(series));

  const digest = letterheadDigest(letterhead.value);
  if ((await currentLetterhead(tx.db))?.digest !== digest) {
    await tx.db.insert(letterheads).values({ ...letterhead.value, digest, createdAt: tx.now });
  }
  return ok();
}
