import type { Books } from '@/data/books/books';
import { problemsOf } from '@/domain/problem';
import { SNAPSHOTS_KEPT } from '@/domain/backup/snapshot';
import { prepareSnapshot } from '@/features/backup/candidate';
import { listSnapshots, takeDailySnapshotIfDue, takeSnapshot } from '@/common/books/snapshots';
import { chooseBackupFolder } from '@/platform/books/backup-folder';
import { readNotes } from '@/platform/device/device-notes';
import { File } from 'expo-file-system';

import { disk, DOCUMENTS, OUTSIDE } from '../fakes/disk';
import { pickers } from '../fakes/pickers';
import { addItem, issue, must, setUpBusiness } from '../support/books';
import { wipeDevice } from '../support/device';
import { choose, restartedBooks } from './support';

const DAY = 86_400_000;
const START = new Date(2026, 2, 1, 9).getTime();
const setDay = (day: number) => jest.spyOn(Date, 'now').mockReturnValue(START + day * DAY);
const days = async (reason: string) =>
  (await listSnapshots()).filter((each) => each.reason === reason).map(({ at }) => (at - START) / DAY);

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

test('one is taken each day, and each kind is pruned by itself, in order of taking', async () => {
  must(await takeSnapshot(books, 'import'));
  for (const day of [0, 0, 1, 2, 3, 4, 5, 6, 7, 8, 8, -30]) {
    setDay(day);
    must(await takeDailySnapshotIfDue(books));
  }
  expect(await days('daily')).toEqual([-30, 8, 7, 6, 5, 4, 3]);
  expect(await days('import')).toEqual([0]);
});

test('a full disk costs no earlier snapshot, and leaves no half of one', async () => {
  for (let count = 0; count < SNAPSHOTS_KEPT.import; count++) must(await takeSnapshot(books, 'import'));
  const files = disk.list(`${DOCUMENTS}/snapshots`);
  disk.full = true;
  expect(problemsOf(await takeSnapshot(books, 'import'))).toEqual([{ code: 'storageFull' }]);
  expect(disk.list(`${DOCUMENTS}/snapshots`)).toEqual(files);
});

test('an Issue does not wait for the copy, and the copy that it disturbed is made again', async () => {
  const { copy } = File.prototype;
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async function (this: File, ...args) {
    await copy.apply(this, args);
    await issue(books, [[item, 1]]);
  });
  must(await takeDailySnapshotIfDue(books));
  const { summary } = must(await prepareSnapshot(books, (await listSnapshots())[0]!));
  expect(summary.lastPass).toBe('GP-00001');
});

test('daily copies go to the chosen folder, where only the app’s own are pruned', async () => {
  const folder = (pickers.folder = `${OUTSIDE}/card`);
  disk.write(`${folder}/gate-pass-snapshot-2020-01-01-090000.db`, 'from another phone');
  must(await chooseBackupFolder());
  for (let day = 0; day < 9; day++) {
    setDay(day);
    must(await takeDailySnapshotIfDue(books));
  }
  const names = disk.list(folder).sort();
  expect(names.map((name) => name.slice(19, 29))).toEqual([
    '2020-01-01',
    ...[3, 4, 5, 6, 7, 8, 9].map((day) => `2026-03-0${day}`),
  ]);
  expect(must(await choose(books, disk.read(`${folder}/${names.at(-1)}`)))?.summary.items).toBe(1);

  disk.remove(folder);
  setDay(9);
  expect((await takeDailySnapshotIfDue(books)).ok).toBe(false);
  expect((await days('daily'))[0]).toBe(9);
  expect(readNotes()).toMatchObject({ folder: { failed: true }, backedUpAt: START + 8 * DAY });
});
