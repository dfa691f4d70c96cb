import { Books } from '@/data/books/books';
import { getPairing } from '@/data/gate/signing';
import { takeLog } from '@/data/gate/take-log';
import { logToShare } from '@/data/guard/log';
import { pairDevice } from '@/data/guard/pairings';
import { decideScan, recordScan } from '@/data/guard/scans';
import { issuePass } from '@/data/records/passes';
import { getRecord } from '@/data/records/records';
import { isSignedBy, signerFrom } from '@/domain/gate/ed25519';
import { MOST_LOG_ENTRIES, readLogFile, writeLogFile } from '@/domain/gate/log-file';
import { readPairingCode, writePairingCode } from '@/domain/gate/pairing';
import { passCode } from '@/domain/gate/pass-code';

import { addItem, must, passValues, setUpBusiness } from '../support/books';
import { openNodeBooks } from '../support/node-books';
import { sha256 } from '../support/sha256';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const START = new Date(2026, 2, 10, 9, 30).getTime();

/** Every device of a test reads this clock. */
export const clock = { now: START };
beforeEach(() => void (clock.now = START));

export const keyNumber = (key: number) => signerFrom(new Uint8Array(32).fill(key));

/** A storekeeper's device: a new one, or one on which a backup has been restored. */
export async function aStore({
  key = 1,
  name = 'Northgate Stores',
  backup = undefined as Uint8Array | undefined,
} = {}) {
  const { connection, bytes } = await openNodeBooks({ bytes: backup });
  const signer = keyNumber(key);
  const books = new Books(connection, {
    now: () => clock.now,
    decimalMark: () => '.',
    sha256,
    signer: async () => (store.hasKey ? signer : null),
  });
  const [cement, wire] = [1, 2];
  if (!backup) {
    await setUpBusiness(books, { name });
    await addItem(books, { sku: 'CEM', name: 'Cement OPC 53', opening: '5000' });
    await addItem(books, { sku: 'WIRE', name: 'Binding wire (1/2")', opening: '5000' });
  }
  const store = {
    ...{ books, connection, bytes, cement, wire, hasKey: true },
    async issue(values = {}, header = {}) {
      const usual = passValues(
        [
          [cement, 40],
          [wire, 3],
        ],
        header,
      );
      const { id, number } = must(await books.write(issuePass, { ...usual, ...values }));
      return { id, number, code: passCode((await books.read(getRecord, id))!) };
    },
    reissue: ({ id }) => store.issue({ replaces: { id, reason: 'Wrong truck' } }),
    pairingCode: async () =>
      writePairingCode(await books.read(getPairing, { publicKey: signer.publicKey, now: clock.now })),
    async take(file: Uint8Array) {
      const log = await readLogFile(file, sha256);
      return log.ok ? takeLog(books, log.value) : log;
    },
  };
  return store;
}

export async function aGuard(...stores) {
  const { books } = await openNodeBooks({ now: () => clock.now });
  const guard = {
    books,
    pair: async (store) =>
      must(await books.write(pairDevice, must(readPairingCode(await store.pairingCode())))),
    scan: async ({ code }) => must(await books.write(recordScan, { scanned: code, isSignedBy })),
    verdict: async (pass) => (await guard.scan(pass)).verdict,
    decide: async (pass, action, note = '') =>
      books.write(decideScan, { scanId: (await guard.scan(pass)).id, action, note }),
    letOut: async (pass, note = '') => must(await guard.decide(pass, 'left', note)),
    async logFile() {
      const { entries } = await books.read(logToShare, {
        now: clock.now,
        whole: false,
        most: MOST_LOG_ENTRIES,
      });
      return writeLogFile(entries, sha256);
    },
  };
  for (const store of stores) await guard.pair(store);
  return guard;
}

export const refusal = (code: string) => ({ ok: false, problems: [{ code }] });
