import { readFileSync } from 'node:fs';
import path from 'node:path';

import { listSnapshots } from '@/common/books/snapshots';
import { changeDueDate } from '@/data/records/returns';
import { prepareSnapshot } from '@/features/backup/candidate';
import { listedSnapshots } from '@/features/backup/listed-snapshots';
import { tendSnapshots } from '@/features/backup/tend-snapshots';
import * as hashing from '@/platform/device/sha256';

import { disk, DOCUMENTS } from '../fakes/disk';
import { launch, press, see, type, wipeDevice } from '../support/app';
import { issue, must } from '../support/books';
import { paperNumbers } from './paper-numbers';
import {
  choose,
  downgradeApp,
  edited,
  LIVE_FILE,
  restart,
  restartedBooks,
  restoreCandidate,
  updateApp,
  withDamagedTable,
} from './support';

const older = new Uint8Array(readFileSync(path.join(__dirname, 'fixtures/format-2.db')));
const OLD_SNAPSHOT = `${DOCUMENTS}/snapshots/1-daily-1000.db`;

/** The same books after version 1.1.0 has received one more drill. */
const later = () =>
  edited(
    older,
    `INSERT INTO movements (item_id, type, delta, balance, created_at)
      SELECT 3, 'receive', 1000, 8000, max(created_at) + 1 FROM movements;
    UPDATE items SET quantity = 8000 WHERE id = 3`,
  );

beforeEach(wipeDevice);
afterEach(downgradeApp);

test('start-up shows how far the update has come', async () => {
  disk.write(LIVE_FILE, older);
  const { sha256 } = hashing;
  let goOn = () => {};
  const held = new Promise<void>((resolve) => (goOn = resolve));
  const slowed = jest.spyOn(hashing, 'sha256').mockImplementation((bytes) => held.then(() => sha256(bytes)));
  await launch();
  await see(/Updating your books/);
  goOn();
  await see('Hex bolt');
  slowed.mockRestore();
});

test('an update that fails at every start keeps one snapshot', async () => {
  disk.write(LIVE_FILE, older);
  updateApp('DROP TABLE absent');
  for (let start = 0; start < 3; start++) expect(await restart()).toEqual({ failure: 'updateFailed' });
  expect(await listSnapshots()).toHaveLength(1);
});

test('a backup of the same older books loses nothing, and shows no entry that the update made', async () => {
  disk.write(LIVE_FILE, older);
  const before = Date.now();
  const { losses, summary, plan } = must(await choose(await restartedBooks(), older))!;
  expect(Object.values(losses!).filter(Boolean)).toEqual([]);
  expect(summary).toMatchObject({ passes: 6, otherRecords: 6 });
  expect(Math.abs(summary.lastEntryAt! - before)).toBeGreaterThan(Date.now() - before);
  expect(plan.needsPaper).toBe(false);
});

test('an older snapshot is checked, compared and restored with progress, and stays as it was', async () => {
  disk.write(OLD_SNAPSHOT, older);
  disk.write(LIVE_FILE, await later());
  const books = await restartedBooks();
  await issue(books, [[1, 1]]);
  must(await books.write(changeDueDate, { passId: 4, dueOn: '' }));
  must(await tendSnapshots(books));
  const snapshots = await listedSnapshots(books);
  expect(snapshots.map(({ reason, records }) => `${reason} ${records}`)).toEqual([
    'daily elsewhere',
    'migration elsewhere',
    'daily elsewhere',
  ]);

  const progress: number[] = [];
  const candidate = must(
    await prepareSnapshot(books, snapshots[2]!, { onProgress: (done) => progress.push(done) }),
  );
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.filter((done) => done > 0 && done < 0.5)).not.toEqual([]);
  expect(candidate.losses).toMatchObject({ records: 1, last: 'GP-00011', movements: 2, otherEntries: 1 });
  expect(await restoreCandidate(books, candidate)).toBe('GP-00012');
  expect(Buffer.compare(disk.read(OLD_SNAPSHOT), older)).toBe(0);
});

test('an older safety copy with one movement more than the books is known for the only one', async () => {
  disk.write(`${DOCUMENTS}/snapshots/1-restore-1000.db`, await later());
  disk.write(LIVE_FILE, older);
  const books = await restartedBooks();
  must(await tendSnapshots(books));
  expect((await listedSnapshots(books)).at(-1)).toMatchObject({ reason: 'restore', records: 'onlyHere' });
});

test('older books whose damage stops the update are rescued from recovery', async () => {
  disk.write(LIVE_FILE, await withDamagedTable(older, 'signatures'));
  await launch();
  await press('Rescue what can be read');
  for (const [label, last] of paperNumbers('10')) await type(label, last);
  await type('Type RESTORE to confirm', 'RESTORE');
  await press('Restore');
  await see('Restored. The next pass is GP-00011.');
  await see('Hex bolt');
});
