import { screen, waitFor } from '@testing-library/react-native';

import { listSnapshots } from '@/common/books/snapshots';
import { auditInSteps } from '@/data/audit/audit';
import type { Books } from '@/data/books/books';
import { prepareRescue, prepareSnapshot } from '@/features/backup/candidate';
import { makeBackup } from '@/features/backup/make-backup';
import { tendSnapshots } from '@/features/backup/tend-snapshots';
import { readNotes } from '@/platform/device/device-notes';

import { dialogs } from '../fakes/dialogs';
import { disk } from '../fakes/disk';
import { pickers } from '../fakes/pickers';
import { launch, press, see, type, wipeDevice } from '../support/app';
import { addItem, issue, must, setUpBusiness } from '../support/books';
import {
  backUp,
  choose,
  forged,
  LIVE_FILE,
  restartedBooks,
  restoreCandidate,
  restoreFrom,
  restoreSnapshot,
  withDamagedTable,
  withZeroedPage,
} from './support';

const DAY = 86_400_000;
const PASSES = 30;
const realNow = Date.now;
const setDay = (day: number) => jest.spyOn(Date, 'now').mockImplementation(() => realNow() + day * DAY);

let books: Books;
let sound: Uint8Array;
const issueOne = async (remarks = '') => (await issue(books, [[1, 1]], { remarks })).number;

async function goOnWith(bytes: Uint8Array) {
  disk.write(LIVE_FILE, bytes);
  books = await restartedBooks();
}

beforeAll(async () => {
  await wipeDevice();
  books = await restartedBooks();
  await setUpBusiness(books);
  await addItem(books, { sku: 'A', name: 'Anchor', opening: '500' });
  for (let pass = 1; pass <= PASSES; pass++) await issueOne(`Load ${pass}:`.padEnd(390, '.'));
  sound = disk.read(LIVE_FILE);
});
beforeEach(async () => {
  await wipeDevice();
  await goOnWith(sound);
  must(await tendSnapshots(books));
  setDay(1);
});
afterEach(() => jest.mocked(Date.now).mockRestore());

describe('with one old page zeroed', () => {
  beforeEach(() => goOnWith(withZeroedPage(sound, 'Load 12:')));

  test('fourteen days of work displace neither the sound snapshot nor the newest passes', async () => {
    for (let day = 1; day <= 14; day++) {
      setDay(day);
      await issueOne();
      must(await tendSnapshots(books));
      expect(readNotes().health?.isDamaged).toBe(true);
    }
    const snapshots = await listSnapshots();
    expect(snapshots.map(({ check }) => check)).toMatchObject([
      { isDamaged: true, lastPass: 'GP-00044' },
      { isDamaged: false, lastPass: 'GP-00030' },
    ]);
    expect(await restoreSnapshot(books, snapshots[1]!)).toBe('GP-00045');
    expect(await auditInSteps(books)).toEqual([]);
  });

  test('Inventory warns that day, and the books are rescued from there', async () => {
    await issueOne();
    must(await tendSnapshots(books));
    await launch();
    await see('The file that holds your books is damaged.');
    await press('What to do');
    await press('Rescue what can be read');
    await see(/This copy is damaged/);
    await see('GP-00031');
    await type('Type RESTORE to confirm', 'RESTORE');
    await press('Restore');
    await see('Restored. The next pass is GP-00032.');
    await see('Anchor');
    expect(screen.queryByText(/is damaged/)).toBeNull();
  });

  test('rescued books never displace the snapshot that has the rows they lost', async () => {
    await restoreCandidate(books, must(await prepareRescue(books)));
    for (const day of [1, 2]) {
      setDay(day);
      await issueOne();
      must(await tendSnapshots(books));
    }
    jest.spyOn(disk, 'freeBytes').mockReturnValueOnce(0);
    must(await tendSnapshots(books));
    const dailies = (await listSnapshots()).filter(({ reason }) => reason === 'daily');
    expect(dailies.map(({ check }) => check?.lastPass)).toEqual(['GP-00032', 'GP-00030']);
    expect(must(await prepareSnapshot(books, dailies[1]!)).summary.passes).toBe(PASSES);
  });

  test('Back up gives a file that a new device restores, short of that page only', async () => {
    expect(must(await makeBackup(books, 'share')).state).toBe('rescued');
    const text = Buffer.from(disk.read(LIVE_FILE)).toString('latin1');
    const readable = new Set(text.match(/Load \d+:\.{380}/g)).size;
    await wipeDevice();
    books = await restartedBooks();
    const candidate = must(await choose(books, dialogs.shared[0]!.bytes))!;
    expect(candidate.summary.passes).toBe(readable);
    expect(candidate.findings).toContainEqual(expect.objectContaining({ code: 'numbersUnexplained' }));
    await restoreCandidate(books, candidate);
    expect(await issueOne()).toBe('GP-00031');
  });
});

test('books that have lost their newest page go on from the last number issued', async () => {
  await goOnWith(withZeroedPage(sound, `Load ${PASSES}:`));
  await restoreCandidate(books, must(await prepareRescue(books)));
  expect(await issueOne()).toBe('GP-00031');
});

test('a damaged index is rescued with nothing lost', async () => {
  await goOnWith(await withDamagedTable(sound, 'movements_item'));
  const candidate = must(await prepareRescue(books));
  expect(candidate).toMatchObject({ isRescued: true, findings: [], summary: { passes: PASSES } });
});

test('a snapshot that fails is told that day, until one succeeds', async () => {
  const free = jest.spyOn(disk, 'freeBytes').mockReturnValue(10_000_000);
  await tendSnapshots(books);
  await launch();
  await see(/Storage is full, so today has no snapshot/);
  free.mockRestore();
  await press('Try again');
  await waitFor(() => expect(screen.queryByText(/Storage is full/)).toBeNull(), { timeout: 15_000 });
  expect(await listSnapshots()).toHaveLength(2);
});

describe('books that do not add up', () => {
  const FINDING = /Anchor shows 900 in stock/;
  beforeEach(async () => goOnWith(await forged(sound, 'UPDATE items SET quantity = 900000')));

  test('are told of that day, once', async () => {
    must(await tendSnapshots(books));
    await launch();
    await see('Your books do not add up.');
    await press('What to do');
    await see(FINDING);
    await press('Back');
    await see('Anchor');
    expect(screen.queryByText('Your books do not add up.')).toBeNull();
  });

  test('give a backup that a new device restores, with its findings shown and kept', async () => {
    const bytes = await backUp(books);
    await wipeDevice();
    await launch();
    await press('Restore a backup');
    pickers.file = { name: 'backup.db', bytes };
    await press('Choose backup file');
    await see(FINDING);
    await type('Last pass number on paper', '30');
    await type('Type RESTORE to confirm', 'RESTORE');
    await press('Restore');
    await press('Settings');
    await press('Check books');
    await see(/Found in the backup restored on/);
    await see(/not add up$/);
    expect(await see(FINDING)).toHaveLength(2);
  });

  test.each([
    ['a counter that is behind', "UPDATE series SET highest = 5, next_number = 6 WHERE kind = 'pass'"],
    ['no current series', 'UPDATE series SET current = 0'],
  ])('repeat no number after a restore with %s', async (_, sql) => {
    const bytes = await forged(sound, sql);
    await wipeDevice();
    books = await restartedBooks();
    await restoreFrom(books, bytes);
    expect(await issueOne()).toBe('GP-00031');
  });
});
