import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { listSnapshots, takeSnapshot } from '@/common/books/snapshots';

import { tendSnapshots } from '@/features/backup/tend-snapshots';
import { enterCount } from '@/data/counts/counts';
import { saveDraft } from '@/data/records/drafts';

import { dialogs } from '../fakes/dialogs';
import { disk, OUTSIDE } from '../fakes/disk';
import { closeAllDatabases } from '../fakes/native-sqlite';
import { pickers } from '../fakes/pickers';
import { launch, openDeviceBooks, press, see, type, wipeDevice } from '../support/app';
import { addItem, issue, must, passValues, setUpBusiness } from '../support/books';
import { keepEveryKind } from './every-kind';
import { paperNumbers } from './paper-numbers';
import { backUp, LIVE_FILE, restartedBooks, restoreSnapshot } from './support';

const DAY = 86_400_000;
const REMINDER = /a week without a backup/;

beforeEach(wipeDevice);

async function openSetting(name: string) {
  await launch();
  await press('Settings');
  await press(name);
}

async function typePaperNumbers(lastPass: string) {
  for (const [label, last] of paperNumbers(lastPass)) await type(label, last);
}

async function booksWithSnapshot() {
  const books = await restartedBooks();
  const { bolt } = await keepEveryKind(books);
  must(await takeSnapshot(books, 'daily'));
  await issue(books, [[bolt, 1]]);
  return books;
}

test('first run: a backup is shown, and restored once the paper number and the word are typed', async () => {
  const books = await restartedBooks();
  await keepEveryKind(books);
  const bytes = await backUp(books);
  await wipeDevice();
  await launch();
  await press('Restore a backup');

  pickers.file = { name: 'holiday.jpg', bytes: new Uint8Array(500) };
  await press('Choose backup file');
  await see(/This file is not a backup/);

  pickers.file = { name: 'backup.db', bytes };
  await press('Choose backup file');
  await see('Northgate Stores');
  await type('Last pass number on paper', '7');
  await press('Restore');
  await see(/GP-00010 has been issued already/);
  await see('Type RESTORE to go on.');

  await typePaperNumbers('GP-00015');
  await type('Type RESTORE to confirm', 'RESTORE');
  await press('Restore');
  await see('Restored. The next pass is GP-00016.');
  await see('Hex bolt');
});

test('a snapshot says what will be lost before it is restored', async () => {
  await booksWithSnapshot();
  await openSetting('Restore');
  await press(/Daily/);
  await see(/1 record here is not in the backup: GP-00011/);
  expect(screen.queryByLabelText('Last pass number on paper')).toBeNull();
  await type('Type RESTORE to confirm', 'RESTORE');
  await press('Restore');
  await see('Restored. The next pass is GP-00012.');
  expect(await listSnapshots()).toMatchObject([{ reason: 'restore' }, { reason: 'daily' }]);
});

test('what will be lost includes drafts, and counts that have gone further', async () => {
  const books = await booksWithSnapshot();
  const { header, lines } = passValues([[1, 2]]);
  must(
    await books.write(saveDraft, {
      token: 'later',
      kind: 'pass',
      content: { header, lines: [...lines], atItems: true },
    }),
  );
  must(await books.write(enterCount, { countId: 2, itemId: 1, counted: '90' }));
  await openSetting('Restore');
  await press(/Daily/);
  await see('1 draft here is not in the backup.');
  await see('1 open count here is not in the backup, or has gone further.');
});

test('the only copy of a pass is marked, read without restoring it, and deleted only after a warning', async () => {
  const books = await booksWithSnapshot();
  await restoreSnapshot(books, (await listSnapshots())[0]!);
  must(await tendSnapshots(books));
  const live = disk.read(LIVE_FILE);
  await openSetting('Restore');
  expect(await see('Has records found nowhere else')).toHaveLength(1);
  await press(/Safety copy.*Up to GP-00011.*nowhere else/);
  await press('Records in this copy');
  await see('GP-00011');
  await press('Back');
  await press('Export the file');
  await waitFor(() => expect(dialogs.shared).toHaveLength(1));
  await press('Delete');
  await see(/They will be gone for good/);
  expect(await listSnapshots()).toHaveLength(2);
  await press('Delete');
  await see('Bring back your books');
  expect(await listSnapshots()).toMatchObject([{ reason: 'daily' }]);
  expect(Buffer.compare(disk.read(LIVE_FILE), live)).toBe(0);
});

test('Check books says that sound books add up, and names what does not', async () => {
  const books = await booksWithSnapshot();
  await openSetting('Check books');
  await see('The books add up');

  await books.borrow((connection) => connection.exec('DELETE FROM outstanding'));
  await press('Check again');
  await see('1 thing does not add up');
  await press(/What is still out on GP-00004/);
  await see('Print');
});

test.each([
  [6, false],
  [8, true],
])('with a pass %d days old, the reminder shows: %s', async (age, shows) => {
  const books = await openDeviceBooks(() => Date.now() - age * DAY);
  await setUpBusiness(books);
  await issue(books, [[await addItem(books, { sku: 'A', name: 'Anchor', opening: '5' }), 1]]);
  await launch();
  await see('Anchor');
  if (shows) {
    await see(REMINDER);
    await press('Back up');
    await press('Share backup');
    await see(/was checked and offered/);
    expect(dialogs.shared).toHaveLength(1);
    await press('Back');
    await see('Anchor');
  }
  await waitFor(() => expect(screen.queryByText(REMINDER)).toBeNull());
  await press('Settings');
  await see(shows ? /^Last backup/ : 'This device holds the only copy');
});

test('the daily snapshot is not on the way to Inventory, and is taken as the app is put away', async () => {
  await keepEveryKind(await restartedBooks());
  const listen = jest.mocked(AppState.addEventListener);
  listen.mockClear();
  await launch();
  await see('Hex bolt');
  expect(await listSnapshots()).toEqual([]);
  await act(() =>
    listen.mock.calls.forEach(([event, listener]) => event === 'change' && listener('background')),
  );
  await waitFor(async () => expect(await listSnapshots()).toMatchObject([{ reason: 'daily' }]));
});

test('on Android, choosing a folder makes the first copy at once', async () => {
  await keepEveryKind(await restartedBooks());
  await launch();
  await press('Settings');
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  await press('Back up');
  pickers.folder = `${OUTSIDE}/card`;
  await press('Choose folder');
  await see('Copies go to card.');
  await see(/^Last backup/);
  expect(disk.list(pickers.folder)).toHaveLength(1);
  await press('Stop copying');
  expect(screen.queryByText('Copies go to card.')).toBeNull();
  android.restore();
});

describe('recovery', () => {
  let damaged: Uint8Array;
  beforeEach(async () => {
    await booksWithSnapshot();
    closeAllDatabases();
    damaged = disk.read(LIVE_FILE).fill(0, 0, 4096);
    disk.write(LIVE_FILE, damaged);
    await launch();
    await see('Your books could not be opened');
  });

  test('exports the damaged file, and restores a snapshot', async () => {
    await press('Export the damaged file');
    await waitFor(() => expect(dialogs.shared).toHaveLength(1));
    expect(Buffer.compare(dialogs.shared[0]!.bytes, damaged)).toBe(0);

    await press(/Daily/);
    await typePaperNumbers('11');
    await type('Type RESTORE to confirm', 'RESTORE');
    await press('Restore');
    await see('Restored. The next pass is GP-00012.');
    await see('Hex bolt');
  });

  test('starts empty only when asked twice, and keeps the damaged file', async () => {
    await press('Start with empty books');
    await see('Start with empty books?');
    await press('Start with empty books');
    await see('Restore a backup');
    expect(await listSnapshots()).toMatchObject([{ reason: 'damaged' }, { reason: 'daily' }]);
  });
});
