import { screen } from '@testing-library/react-native';

import { openBooks, setAsideLiveFile } from '@/common/books/open-books';
import type { Books } from '@/data/books/books';
import { recordInward } from '@/data/records/inward';
import { listSeries, nextNumber, saveSeries } from '@/data/records/series';
import { readPaperNumber } from '@/domain/backup/paper-number';
import { prepareSnapshot } from '@/features/backup/candidate';
import { tendSnapshots } from '@/features/backup/tend-snapshots';

import { disk } from '../fakes/disk';
import { pickers } from '../fakes/pickers';
import { launch, openDeviceBooks, press, see, type, wipeDevice } from '../support/app';
import { addItem, issue, must, passValues, setUpBusiness } from '../support/books';
import {
  backUp,
  choose,
  LIVE_FILE,
  restart,
  restartedBooks,
  restoreCandidate,
  restoreFrom,
  snapshotsOf,
} from './support';

const LAST_PASS = 'Last pass number on paper';
let books: Books;

async function issuePasses(count: number) {
  for (let issued = 0; issued < count; issued++) await issue(books, [[1, 1]]);
}

async function newBusiness(name: string, passes: number, series = {}) {
  await wipeDevice();
  books = await restartedBooks();
  await setUpBusiness(books, { name }, series);
  await addItem(books, { sku: 'A', opening: '50' });
  await issuePasses(passes);
}

const startSeries = async (prefix: string) =>
  must(await books.write(saveSeries, { kind: 'pass', values: { prefix, nextNumber: '1', width: '5' } }));

async function openBackupOnNewDevice() {
  const bytes = await backUp(books);
  await wipeDevice();
  await launch();
  await press('Restore a backup');
  pickers.file = { name: 'backup.db', bytes };
  await press('Choose backup file');
  await type('Type RESTORE to confirm', 'RESTORE');
}

describe('on a new device', () => {
  test('every series in use must be answered, and one begun since the backup can be', async () => {
    await newBusiness('Northgate', 1);
    must(await books.write(recordInward, passValues([[1, 5]])));
    await openBackupOnNewDevice();
    await type(LAST_PASS, '1');
    await press('Restore');
    expect(await screen.findAllByRole('alert')).toHaveLength(1);

    await type('Last goods inward number on paper', '2');
    await type('Last stock count number on paper', '1');
    for (const next of ['GP-00002', 'GRN-00003', 'RET-00001', 'WOFF-00001', 'CNT-00002']) await see(next);
    await press('Restore');
    await see('Restored. The next pass is GP-00002.');
    books = await openDeviceBooks();
    expect(await books.read(nextNumber, 'inward')).toBe('GRN-00003');
    expect(await books.read(nextNumber, 'count')).toBe('CNT-00002');
  });

  test('a mistyped prefix starts no series, and a large jump is questioned', async () => {
    await newBusiness('Northgate', 3);
    await openBackupOnNewDevice();
    await type(LAST_PASS, 'GO-00005');
    await press('Restore');
    await see('Type only the digits that follow GP.');

    await type(LAST_PASS, '5000');
    await press('Restore');
    await see(/GP-05000 is 4,997 past the last number/);
    await press('Keep editing');
    await type(LAST_PASS, '500');
    await press('Restore');
    await press('Yes, restore');
    await see('Restored. The next pass is GP-00501.');
    expect(await (await openDeviceBooks()).read(listSeries)).toHaveLength(5);
  });

  test('a new prefix is named apart, and the old one keeps its last number too', async () => {
    await newBusiness('Northgate', 3, { prefix: 'GP/26-27' });
    await openBackupOnNewDevice();
    await type(LAST_PASS, '5');
    await press('New prefix since the backup');
    await type('Prefix', 'GP-26-27');
    await press('Next');
    await see(/GP\/26-27 is in the list already/);
    await type('Prefix', 'GP/27-28');
    await press('Next');
    await type('Last GP/27-28 number on paper', '4');
    await press('Restore');
    await see('Restored. The next pass is GP/27-28-00005.');
    expect(await (await openDeviceBooks()).read(listSeries)).toContainEqual(
      expect.objectContaining({ prefix: 'GP/26-27', nextNumber: 6, current: false }),
    );
  });

  test('books set up afresh under the same name keep their numbers, and the paper is asked', async () => {
    await newBusiness('Northgate', 3);
    const backup = await backUp(books);
    await newBusiness('northgate', 2, { nextNumber: '20' });
    const candidate = must(await choose(books, backup))!;
    expect(candidate.plan.needsPaper).toBe(true);
    expect(await restoreCandidate(books, candidate)).toBe('GP-00022');
  });

  test.each([
    [/Yes, the same/, 'GP-00022', 'GRN-00002'],
    [/No, another/, 'GP-00004', 'GRN-00001'],
  ])('books set up afresh under another spelling are asked about: %s', async (answer, pass, note) => {
    await newBusiness('Northgate', 3);
    const bytes = await backUp(books);
    await newBusiness('North Gate Ltd', 2, { nextNumber: '20' });
    must(await books.write(recordInward, passValues([[1, 5]])));
    await launch();
    await press('Settings');
    await press(/^Restore/);
    pickers.file = { name: 'backup.db', bytes };
    await press('Choose backup file');
    await type(LAST_PASS, '3');
    await type('Type RESTORE to confirm', 'RESTORE');
    await press('Restore');
    await see('Say whether it is the same business.');
    await press(answer);
    await press('Restore');
    await see(`Restored. The next pass is ${pass}.`);
    expect(await (await openDeviceBooks()).read(nextNumber, 'inward')).toBe(note);
  });
});

test.each([
  ['GP', '15', 15],
  ['GP', 'GP-00015', 15],
  ['GP', ' gp 15 ', 15],
  ['GP', 'GP00015', 15],
  ['GP', '१५', 15],
  ['GP', '10', 10],
  ['27', '2715', 2715],
  ['27', '27-15', 15],
  ['GP/27-28', 'GP-27-28-00014', 14],
  ['GP/27-28', '28-00014', 'notALastNumber'],
  ['GP', 'GP/27-28-00014', 'notALastNumber'],
  ['GP', 'GO-00015', 'notALastNumber'],
  ['GP', '9', 'belowKnownNumber'],
  ['GP', '', 'required'],
  ['GP', 'GP', 'notALastNumber'],
  ['GP', '1.5', 'notALastNumber'],
  ['GP', '-15', 'notALastNumber'],
  ['GP', '1 500', 'notALastNumber'],
  ['GP', '9999999999', 'notALastNumber'],
])('beside %s, %j reads as %s', (prefix, typed, expected) => {
  const counter = {
    kind: 'pass',
    prefix,
    key: prefix,
    width: 5,
    highest: 10,
    nextNumber: 11,
    current: true,
  } as const;
  const read = readPaperNumber(typed, counter);
  expect(read.ok ? read.value.highest : read.problems[0]!.code).toBe(expected);
  if (read.ok) expect(read.value.prefix).toBe(prefix);
});

describe('on the same device', () => {
  test.each([0, 2])('last year’s backup keeps this year’s prefix, which has issued %d', async (issued) => {
    await newBusiness('Northgate', 3, { prefix: 'GP/26-27' });
    const backup = await backUp(books);
    await startSeries('GP/27-28');
    await issuePasses(issued);
    expect(await restoreFrom(books, backup)).toBe(`GP/27-28-0000${issued + 1}`);
  });

  test('another business neither takes nor leaves a counter', async () => {
    await newBusiness('Harbour Steel', 1, { nextNumber: '500' });
    await startSeries('HS');
    await issuePasses(1);
    const theirs = await backUp(books);
    await newBusiness('Northgate', 3);
    must(await books.write(recordInward, passValues([[1, 5]])));
    const series = await books.read(listSeries);

    expect(await restoreFrom(books, theirs)).toBe('HS-00002');
    expect(await books.read(nextNumber, 'inward')).toBe('GRN-00001');
    const safetyCopy = must(await prepareSnapshot(books, (await snapshotsOf('restore'))[0]!));
    expect(safetyCopy.plan.needsPaper).toBe(false);
    expect(await restoreCandidate(books, safetyCopy)).toBe('GP-00004');
    expect(await books.read(listSeries)).toEqual(series);
  });

  test('the counters wait while another business is on the device', async () => {
    await newBusiness('Harbour Steel', 1);
    const theirs = await backUp(books);
    await newBusiness('Northgate', 2);
    const ours = await backUp(books);
    await issuePasses(3);
    await restoreFrom(books, theirs);
    expect(await restoreFrom(books, ours)).toBe('GP-00006');
  });

  test('a business that has been renamed is still the same one', async () => {
    await newBusiness('Northgate', 1);
    const backup = await backUp(books);
    await setUpBusiness(books, { name: 'Southgate' }, { nextNumber: '2' });
    await issuePasses(2);
    expect(await restoreFrom(books, backup)).toBe('GP-00004');
  });

  test('empty books in place of lost ones go on from the numbers that were issued', async () => {
    await newBusiness('Northgate', 3, { prefix: 'NG' });
    must(await tendSnapshots(books));
    disk.write(LIVE_FILE, disk.read(LIVE_FILE).fill(0));
    expect(await restart()).toEqual({ failure: 'damaged' });
    must(await setAsideLiveFile());
    await openBooks({ mayBeEmpty: true });
    expect(await (await restartedBooks()).read(nextNumber, 'pass')).toBe('NG-00004');
  });
});
