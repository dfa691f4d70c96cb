import type { Books } from '@/data/books/books';
import { problemsOf } from '@/domain/problem';
import { SNAPSHOTS_KEPT, surplusSnapshots } from '@/domain/backup/retention';
import { prepareSnapshot } from '@/features/backup/candidate';
import { listSnapshots, takeSnapshot } from '@/common/books/snapshots';
import { tendSnapshots } from '@/features/backup/tend-snapshots';
import type { Snapshot } from '@/domain/backup/snapshot';
import { chooseBackupFolder } from '@/platform/books/backup-folder';
import { changeNotes, readNotes } from '@/platform/device/device-notes';
import { File } from 'expo-file-system';

import { disk, DOCUMENTS, OUTSIDE } from '../fakes/disk';
import { pickers } from '../fakes/pickers';
import { addItem, issue, must, setUpBusiness } from '../support/books';
import { wipeDevice } from '../support/device';
import { backUp, choose, LIVE_FILE, restartedBooks, restoreSnapshot, snapshotsOf } from './support';

const DAY = 86_400_000;
const START = new Date(2026, 2, 1, 9).getTime();
const setDay = (day: number) => jest.spyOn(Date, 'now').mockReturnValue(START + day * DAY);
const days = async (reason: string) => (await snapshotsOf(reason)).map(({ at }) => (at - START) / DAY);

let books: Books;
let item: number;
beforeEach(async () => {
  setDay(0);
  await wipeDevice();
  books = await restartedBooks();
  await setUpBusiness(books);
  item = await addItem(books, { sku: 'A', opening: '50' });
});
afterEach(() => void jest.restoreAllMocks());

async function workOn(...workingDays: number[]) {
  for (const day of workingDays) {
    setDay(day);
    await issue(books, [[item, 1]]);
    must(await tendSnapshots(books));
  }
}
const lastPasses = async () => (await listSnapshots()).map(({ check }) => check?.lastPass);

test('one is taken each day, and each kind is thinned by itself', async () => {
  for (let count = 0; count < 3; count++) must(await takeSnapshot(books, 'import'));
  await workOn(1, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 10);
  expect(await days('daily')).toEqual([10, 9, 8, 7, 6, 5, 4, 1]);
  expect(await days('import')).toEqual([0, 0]);
});

test('after two years there are seven days, then four weeks, then twelve months', () => {
  let kept: Snapshot[] = [];
  for (let serial = 0; serial < 730; serial++) {
    const name = String(serial);
    for (const { check } of kept) check!.heldBy = [name];
    const check = { tip: name, lastPass: null, isDamaged: false, faults: '', heldBy: [] };
    kept.unshift({ name, serial, size: 1, reason: 'daily', at: START + serial * DAY, check });
    const surplus = surplusSnapshots(kept, 1000);
    kept = kept.filter((snapshot) => !surplus.includes(snapshot));
  }
  expect(kept.map(({ at }) => new Date(at).toDateString().slice(4, 10)).join()).toBe(
    'Feb 28,Feb 27,Feb 26,Feb 25,Feb 24,Feb 23,Feb 22,Feb 21,Feb 14,Feb 07,Feb 01,Jan 31,' +
      'Jan 01,Dec 01,Nov 01,Oct 01,Sep 01,Aug 01,Jul 01,Jun 01,May 01,Apr 01,Mar 01',
  );
});

test('they are thinned to a quarter of the free space, down to the last sound one', async () => {
  await workOn(1, 2, 3, 4, 5, 6, 7, 8, 9, 10);
  const roomLeft = () => (13 - disk.list(`${DOCUMENTS}/snapshots`).length) * disk.read(LIVE_FILE).length;
  const free = jest.spyOn(disk, 'freeBytes').mockImplementation(roomLeft);
  must(await tendSnapshots(books));
  expect(await days('daily')).toEqual([10, 9, 8]);
  free.mockReturnValue(0);
  must(await tendSnapshots(books));
  expect(await days('daily')).toEqual([10]);
});

test('storage that is fuller than it reports gives up its oldest snapshots for today’s', async () => {
  await workOn(1, 2, 3, 4);
  const { copy } = File.prototype;
  jest.spyOn(File.prototype, 'copy').mockImplementation(async function (this: File, ...args) {
    if (disk.list(`${DOCUMENTS}/snapshots`).length >= 4) throw new Error('ENOSPC');
    await copy.apply(this, args);
  });
  await workOn(5);
  expect(await days('daily')).toEqual([5, 4]);
});

test('four changes of the clock cost none of the last seven days', async () => {
  await workOn(1, 2, 3, 4, 5, 6, 7, 372, -358, 38, -24, 7);
  expect(await days('daily')).toEqual(expect.arrayContaining([1, 2, 3, 4, 5, 6, 7]));
});

test('nor do days on which nothing was recorded', async () => {
  await workOn(1, 2, 3, 4, 5, 6, 7);
  for (const day of [8, 9, 10, 11]) {
    setDay(day);
    must(await tendSnapshots(books));
  }
  expect(await days('daily')).toEqual([11, 7, 6, 5, 4, 3, 2, 1]);
});

describe('after restoring four daily snapshots in turn', () => {
  beforeEach(async () => {
    await workOn(1, 2, 3, 4);
    await issue(books, [[item, 1]]);
    for (const daily of await snapshotsOf('daily')) {
      await restoreSnapshot(books, daily);
      must(await tendSnapshots(books));
    }
  });

  test('the copy with the newest pass outlives every other, even if the device loses its notes', async () => {
    changeNotes({ snapshots: undefined });
    await workOn(5, 6);
    jest.spyOn(disk, 'freeBytes').mockReturnValue(0);
    for (let round = 0; round < 2; round++) must(await tendSnapshots(books));
    expect(await lastPasses()).toEqual(['GP-00007', 'GP-00005']);
  });

  test('that copy is let go once it has been restored and a later one holds its records', async () => {
    expect(await restoreSnapshot(books, (await snapshotsOf('restore')).at(-1)!)).toBe('GP-00006');
    await workOn(5);
    jest.spyOn(disk, 'freeBytes').mockReturnValue(0);
    for (let round = 0; round < 2; round++) must(await tendSnapshots(books));
    expect(await lastPasses()).toEqual(['GP-00006']);
  });
});

test('a safety copy is kept for its items alone', async () => {
  await workOn(1);
  await addItem(books, { sku: 'NEW', opening: '0' });
  await restoreSnapshot(books, (await listSnapshots())[0]!);
  await workOn(2);
  jest.spyOn(disk, 'freeBytes').mockReturnValue(0);
  must(await tendSnapshots(books));
  expect(await listSnapshots()).toMatchObject([{ reason: 'daily' }, { reason: 'restore' }]);
});

test('a full disk costs no earlier snapshot, and leaves no half of one', async () => {
  for (let count = 0; count < SNAPSHOTS_KEPT.import; count++) must(await takeSnapshot(books, 'import'));
  const files = disk.list(`${DOCUMENTS}/snapshots`);
  disk.full = true;
  expect(problemsOf(await takeSnapshot(books, 'import'))).toEqual([{ code: 'storageFull' }]);
  expect(disk.list(`${DOCUMENTS}/snapshots`)).toEqual(files);
});

test.each([
  [
    'snapshot',
    async () => (must(await tendSnapshots(books)), prepareSnapshot(books, (await listSnapshots())[0]!)),
  ],
  ['backup', async () => choose(books, await backUp(books))],
])(
  'an Issue does not wait for a %s, and the copy that it disturbed is made again',
  async (_, copyAndOpen) => {
    const { copy } = File.prototype;
    jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async function (this: File, ...args) {
      await copy.apply(this, args);
      await issue(books, [[item, 1]]);
    });
    expect(must(await copyAndOpen())?.summary.lastPass).toBe('GP-00001');
  },
);

test('daily copies go to the chosen folder, where only the app’s own are pruned', async () => {
  const folder = (pickers.folder = `${OUTSIDE}/card`);
  disk.write(`${folder}/gate-pass-snapshot-2020-01-01-090000.db`, 'from another phone');
  must(await chooseBackupFolder());
  for (let day = 0; day < 9; day++) {
    setDay(day);
    must(await tendSnapshots(books));
  }
  const names = disk.list(folder).sort();
  expect(names.map((name) => name.slice(19, 29))).toEqual([
    '2020-01-01',
    ...[3, 4, 5, 6, 7, 8, 9].map((day) => `2026-03-0${day}`),
  ]);
  expect(must(await choose(books, disk.read(`${folder}/${names.at(-1)}`)))?.summary.items).toBe(1);

  disk.remove(folder);
  setDay(9);
  must(await tendSnapshots(books));
  expect((await days('daily'))[0]).toBe(9);
  expect(readNotes()).toMatchObject({ folder: { failed: true }, backedUpAt: START + 8 * DAY });
});
