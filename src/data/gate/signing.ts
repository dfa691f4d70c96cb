import { desc, eq, sql } from 'drizzle-orm';

import { checkHours, MOST_EARLIER_KEYS, type Pairing } from '@/domain/gate/pairing';
import { markOf, unsignedTrip, type Replaced } from '@/domain/gate/pass-code';
import { signPass } from '@/domain/gate/sign-pass';
import { atField, type Result } from '@/domain/problem';
import { KINDS } from '@/domain/records/kinds';
import type { Line } from '@/domain/records/record';
import { checkCode } from '@/domain/records/seal';

import { tripOf } from './status';
import type { Db, Tx } from '../books/books';
import { prepared } from '../books/prepared';
import { insertRow } from '../books/sets';
import { publicKeys, type records } from '../schema';
import { currentLetterhead } from '../settings/business';
import { getPreference, setPreference, type Preference } from '../settings/preferences';

type Row = typeof records.$inferInsert;

export const PASS_HOURS: Preference<number> = { key: 'passHours', fallback: 24 };

const knownKey = prepared((db) =>
  db
    .select({ id: publicKeys.id })
    .from(publicKeys)
    .where(eq(publicKeys.key, sql.placeholder('key'))),
);

async function replacedBy(db: Db, replacesId: number): Promise<Replaced> {
  const earlier = await db.values<[number: string, signedText: string | null, seal: string | null]>(
    sql`SELECT number, signed_text, seal FROM records WHERE id IN ${tripOf(sql`${replacesId}`)} ORDER BY id`,
  );
  const [, signedText, seal] = earlier[0] ?? [];
  return {
    number: earlier.at(-1)?.[0] ?? '',
    trip: signedText ? markOf(signedText) : unsignedTrip(checkCode(seal ?? '')),
    reissues: earlier.length,
  };
}

/** The columns that make a new record a signed pass. It has none if its goods have gone, or the device has no key. */
export async function signedColumns(
  { db, now, signer: getSigner }: Tx,
  record: Pick<Row, 'kind'> & Partial<Row>,
  lines: readonly Line[],
): Promise<Pick<Row, 'keyId' | 'signedText'>> {
  const signer = KINDS[record.kind].opensGate && !record.late && (await getSigner?.());
  if (!signer) return {};
  const { number = '', vehicleNo = '', partyName = '', partyCompany = '', replacesId } = record;
  const replaces = replacesId ? await replacedBy(db, replacesId) : null;
  const signedText = signPass(
    { number, issuedAt: now, vehicleNo, partyName, partyCompany, replaces, lines },
    signer,
  );
  if (!signedText) return {};
  const key = signer.publicKey;
  const keyId =
    (await knownKey(db).get({ key }))?.id ?? (await insertRow(db, publicKeys, { key, createdAt: now }));
  return { keyId, signedText };
}

/** What a guard's phone is told about the device that holds this key. */
export async function getPairing(
  db: Db,
  { publicKey, now }: { publicKey: string; now: number },
): Promise<Pairing> {
  const keys = await db.select().from(publicKeys).orderBy(desc(publicKeys.id));
  const earlier = keys.filter(({ key }) => key !== publicKey).slice(0, MOST_EARLIER_KEYS);
  return {
    business: (await currentLetterhead(db))?.name ?? '',
    publicKey,
    earlierKeys: earlier.map(({ key }) => key),
    // Earlier keys are trusted up to this time. It stays that of this key's first pass, so pairing again does not
    // extend the trust in a lost device.
    since: keys[0]?.key === publicKey ? keys[0].createdAt : now,
    hours: await getPreference(db, PASS_HOURS),
  };
}

export async function setPassHours(tx: Tx, { hours }: { hours: string }): Promise<Result<void>> {
  const checked = atField('hours', checkHours(hours));
  return checked.ok ? setPreference(tx, { preference: PASS_HOURS, value: checked.value }) : checked;
}
