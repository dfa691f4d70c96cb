import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { auditBooks } from '@/data/audit/audit';
import { getRecord } from '@/data/records/records';
import { MIGRATIONS } from '@/data/books/migration-list';
import { setPreference } from '@/data/settings/preferences';
import { SAMPLE_MARK } from '@/data/settings/sample-mark';
import { saveSeries } from '@/data/records/series';
import type { Books } from '@/data/books/books';
import { readRecordPages } from '@/common/printing/stored-record';
import { MAX_BACKUP_BYTES } from '@/domain/backup/backup-file';
import { problemsOf } from '@/domain/problem';
import { makeBackup } from '@/features/backup/make-backup';
import { prepareSnapshot } from '@/features/backup/candidate';
import { restore } from '@/features/backup/restore';
import { listSnapshots, takeSnapshot } from '@/common/books/snapshots';
import { describeProblem } from '@/i18n/wording';
import { readNotes } from '@/platform/device/device-notes';

import { dialogs } from '../fakes/dialogs';
import { CACHE, disk, OUTSIDE } from '../fakes/disk';
import { pickers } from '../fakes/pickers';
import { addItem, issue, must, setUpBusiness, stockOf } from '../support/books';
import { wipeDevice } from '../support/device';
import { seededRandom } from '../support/random';
import { allRows } from '../support/rows';
import { keepEveryKind, LOGO } from './every-kind';
import {
  backUp,
  choose,
  downgradeApp,
  edited,
  forged,
  LIVE_FILE,
  restartedBooks,
  restoreFrom,
  updateApp,
  withDamagedTable,
} from './support';

let books: Books;
let bolt: number;
let backup: Uint8Array;

async function newDevice() {
  await wipeDevice();
  books = await restartedBooks();
}
const select = (sql: string) => books.borrow((connection) => connection.query(sql));
const firstPassId = async () =>
  (await select("SELECT id FROM records WHERE number = 'GP-00001'"))[0]![0] as number;
const skipped = () =>
  select("SELECT prefix, first, last FROM gaps JOIN series s ON s.id = series_id WHERE reason = 'restore'");
const startSeries = async (prefix: string, nextNumber: string) =>
  books.write(saveSeries, { kind: 'pass', values: { prefix, nextNumber, width: '5' } });
const issueOne = async () => (await issue(books, [[bolt, 1]])).number;
const filesInTransit = () =>
  disk.list(`${CACHE}/outbox`).flatMap((folder) => disk.list(`${CACHE}/outbox/${folder}`));

beforeEach(async () => {
  await newDevice();
  ({ bolt } = await keepEveryKind(books));
  backup = await backUp(books);
});
afterEach(downgradeApp);

describe('backing up', () => {
  test('back up, wipe and restore gives identical rows and an identical printed pass', async () => {
    const print = async () => must(await books.read(readRecordPages, { id: await firstPassId() })).html;
    const [rows, printed] = [await allRows(books), await print()];
    expect(printed).toContain(LOGO);
    expect(dialogs.shared[0]!.name).toMatch(/^gate-pass-backup-\d{4}-\d\d-\d\d-\d{6}\.db$/);

    await newDevice();
    expect(await restoreFrom(books, backup)).toBe('GP-00011');
    books = await restartedBooks();
    expect(await allRows(books)).toEqual(rows);
    expect(await print()).toBe(printed);
  });

  test('a renamed backup still tells when it was made', async () => {
    const { backedUpAt } = readNotes();
    await newDevice();
    const candidate = must(await choose(books, backup))!;
    expect(candidate).toMatchObject({ file: { name: 'backup.db' }, madeAt: expect.any(Number) });
    expect(candidate.madeAt).toBe(backedUpAt);
    must(await restore(books, candidate));
    expect(readNotes().backedUpAt).toBe(backedUpAt);
  });

  test('only a backup that left counts as one', async () => {
    await newDevice();
    await setUpBusiness(books);
    expect(must(await makeBackup(books, 'save')).handover).toBe('cancelled');
    expect(readNotes().backedUpAt).toBeUndefined();

    pickers.folder = `${OUTSIDE}/card`;
    const { name } = must(await makeBackup(books, 'save'));
    expect(disk.list(pickers.folder)).toEqual([name]);
    expect(readNotes().backedUpAt).toBeDefined();
    expect(filesInTransit()).toEqual([]);
  });

  test('a full disk is named, and nothing is offered', async () => {
    disk.full = true;
    expect(problemsOf(await makeBackup(books, 'share'))).toEqual([{ code: 'storageFull' }]);
    expect(dialogs.shared).toHaveLength(1);
  });

  test('the sample store is not backed up, restored over or kept as a snapshot', async () => {
    must(await books.write(setPreference<boolean>, { preference: SAMPLE_MARK, value: true }));
    const refusal = [{ code: 'sampleNotKept' }];
    expect(problemsOf(await makeBackup(books, 'share'))).toEqual(refusal);
    expect(problemsOf(await restore(books, must(await choose(books, backup))!))).toEqual(refusal);
    must(await takeSnapshot(books, 'import'));
    expect(await listSnapshots()).toEqual([]);
  });
});

describe('a bad file is refused with its cause, and changes nothing', () => {
  const photo = Uint8Array.from({ length: 5000 }, (_, index) => [0xff, 0xd8, 0xff, 0xe0][index] ?? index);
  const cases: [string, () => Uint8Array | Promise<Uint8Array>, RegExp, number?][] = [
    ['an empty file', () => new Uint8Array(), /is empty/],
    ['a photo', () => photo, /not a backup/],
    ['half a header', () => backup.slice(0, 50), /cut short/],
    ['half a backup', () => backup.slice(0, backup.length / 2), /cut short/],
    ['a backup short of one byte', () => backup.slice(0, -1), /cut short/],
    ['a damaged table', () => withDamagedTable(backup, 'movements'), /is damaged/],
    ['a damaged index', () => withDamagedTable(backup, 'items_name'), /is damaged/],
    ['a damaged schema', () => backup.slice().fill(0xa5, 100, 600), /is damaged/],
    ['an impossible page size', () => backup.slice().fill(3, 16, 18), /is damaged/],
    ['another app’s database', () => edited(new Uint8Array(), 'CREATE TABLE notes (text)'), /another app/],
    [
      'a newer format',
      () => edited(backup, `PRAGMA user_version = ${MIGRATIONS.length + 1}`),
      /newer version/,
    ],
    ['an added column', () => edited(backup, 'ALTER TABLE items ADD price'), /altered/],
    ['a dropped trigger', () => edited(backup, 'DROP TRIGGER lines_frozen'), /altered/],
    [
      'a hollowed trigger',
      () =>
        edited(
          backup,
          'DROP TRIGGER lines_frozen; CREATE TRIGGER lines_frozen BEFORE UPDATE ON lines BEGIN SELECT 1; END',
        ),
      /altered/,
    ],
    [
      'an added trigger',
      () => edited(backup, 'CREATE TRIGGER t AFTER INSERT ON gaps BEGIN DELETE FROM drafts; END'),
      /altered/,
    ],
    ['a claim to be an older format', () => edited(backup, 'PRAGMA user_version = 1'), /altered/],
    ['a write-ahead log', () => backup.slice().fill(2, 18, 20), /altered/],
    [
      'a logo that is an address',
      () => forged(backup, "UPDATE letterheads SET logo = 'https://example.invalid/a.png'"),
      /altered/,
    ],
    ['a draft that is not JSON', () => edited(backup, "UPDATE drafts SET content = '{'"), /altered/],
    ['no business', () => forged(backup, 'DELETE FROM letterheads'), /no business/],
    ['a file over the limit', () => backup, /too large. The most is 1,000 MB/, MAX_BACKUP_BYTES + 1],
  ];
  test.each(cases.map(([name, make, cause, size]) => ({ name, make, cause, size })))(
    '$name',
    async ({ make, cause, size }) => {
      const [before, inTransit] = [disk.read(LIVE_FILE), filesInTransit()];
      const problems = problemsOf(await choose(books, await make(), size));
      expect(problems.map(describeProblem)).toEqual([expect.stringMatching(cause)]);
      expect(Buffer.compare(disk.read(LIVE_FILE), before)).toBe(0);
      expect(filesInTransit()).toEqual(inTransit);
    },
  );
});

test('a backup with stray bytes is refused with a cause, shown with findings, or has its ledger intact', async () => {
  const { below } = seededRandom(1);
  const ledger = 'SELECT item_id, delta, balance, record_id FROM movements';
  const expected = await select(ledger);
  let refused = 0;
  for (let trial = 0; trial < 60; trial++) {
    const bytes = backup.slice();
    // SQLite fills a page from its two ends, and the middle of a small one is unused.
    for (let stray = 0; stray < 3; stray++)
      bytes[(below(bytes.length / 4096) * 4096 + bytes.length - 300 + below(320)) % bytes.length] =
        below(256);
    const chosen = await choose(books, bytes);
    if (chosen.ok) {
      if (chosen.value!.findings.length === 0)
        expect(await chosen.value!.connection.query(ledger)).toEqual(expected);
      await chosen.value!.discard();
    } else {
      expect(chosen.problems[0]!.code).toMatch(/backup/i);
      refused++;
    }
  }
  expect(refused).toBeGreaterThan(20);
});

describe('numbers', () => {
  test('back up at GP-00010, issue up to GP-00015, restore: the next is GP-00016', async () => {
    for (let count = 0; count < 4; count++) await issueOne();
    await addItem(books, { sku: 'NEW', opening: '0' });
    const candidate = must(await choose(books, backup))!;
    expect(candidate).toMatchObject({
      plan: { needsPaper: false },
      summary: { business: 'Northgate Stores', items: 3, passes: 6, otherRecords: 6, lastPass: 'GP-00010' },
      losses: { records: 4, first: 'GP-00011', last: 'GP-00014', movements: 4, items: 1 },
    });
    expect(await issueOne()).toBe('GP-00015');

    expect(must(await restore(books, candidate))).toBe('GP-00016');
    expect(await stockOf(books, bolt)).toBe('100');
    expect((await books.read(getRecord, await firstPassId()))?.letterhead.logo).toBe(LOGO);
    expect(await issueOne()).toBe('GP-00016');
    expect(await skipped()).toEqual([['GP', 11, 15]]);
    expect(await books.read(auditBooks)).toEqual([]);
  });

  test('a prefix that the backup lacks keeps its counter', async () => {
    must(await startSeries('GP/27', '1'));
    await issueOne();
    await issueOne();
    await restoreFrom(books, backup);
    expect(problemsOf(await startSeries('gp/27', '2'))).toMatchObject([{ code: 'numberUsed', next: 3 }]);
    expect(await skipped()).toEqual([['GP/27', 1, 2]]);
    expect(await books.read(auditBooks)).toEqual([]);
  });

  test('the safety copy comes back without reissuing what was issued in between', async () => {
    expect(await issueOne()).toBe('GP-00011');
    await restoreFrom(books, backup);
    expect(await issueOne()).toBe('GP-00012');

    const [safetyCopy] = await listSnapshots();
    const candidate = must(await prepareSnapshot(books, safetyCopy!));
    expect(candidate.losses).toMatchObject({ records: 1, last: 'GP-00012', movements: 1 });
    expect(must(await restore(books, candidate))).toBe('GP-00013');
    expect(await select('SELECT number FROM records ORDER BY id DESC LIMIT 1')).toEqual([['GP-00011']]);
    expect(await skipped()).toEqual([['GP', 12, 12]]);
    expect(await books.read(auditBooks)).toEqual([]);
  });
});

describe('backups made by earlier versions', () => {
  const folder = path.join(__dirname, 'fixtures');
  const fixtures = readdirSync(folder);

  test('there is one for the current format', () => {
    expect(fixtures).toContain(`format-${MIGRATIONS.length}.db`);
  });

  test.each(
    fixtures.flatMap((name) => [
      [name, 'this'],
      [name, 'a later'],
    ]),
  )('%s restores in %s version', async (name, version) => {
    if (version !== 'this') updateApp();
    await newDevice();
    await restoreFrom(books, readFileSync(path.join(folder, name)));
    books = await restartedBooks();

    expect(await select('PRAGMA user_version')).toEqual([[MIGRATIONS.length]]);
    expect(
      (
        await select(`SELECT number || iif(id IN (SELECT parent_id FROM records WHERE kind = 'undo'), ' cancelled', '')
          FROM records WHERE number <> '' ORDER BY id`)
      ).flat(),
    ).toEqual([
      'GP-00001',
      'GP-00002 cancelled',
      'GP-00003',
      'GP-00004',
      'RET-00001',
      'WOFF-00001',
      'GP-00005 cancelled',
      'RET-00002',
      'GRN-00001',
      'GRN-00002 cancelled',
      'CNT-00001',
      'GP-00010',
    ]);
    expect(await Promise.all([1, 2, 3].map((id) => stockOf(books, id)))).toEqual(['100', '51.005', '7']);
    expect(await books.read(getRecord, await firstPassId())).toMatchObject({
      letterhead: { name: 'Northgate Stores', logo: LOGO },
      utcOffset: 330,
      lines: [
        { name: 'Hex bolt', quantity: 10_000 },
        { name: 'रेत', quantity: 500 },
      ],
    });
    expect(await issueOne()).toBe('GP-00011');
    expect(await books.read(auditBooks)).toEqual([]);
  });
});
