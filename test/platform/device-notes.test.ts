import { Platform } from 'react-native';
import { SNAPSHOTS_KEPT } from '@/domain/backup/retention';
import { chooseBackupFolder, copyToBackupFolder } from '@/platform/books/backup-folder';
import { changeNotes, readNotes } from '@/platform/device/device-notes';
import { CACHE, disk, DOCUMENTS, OUTSIDE } from '../fakes/disk';
import { pickers } from '../fakes/pickers';

const FOLDER = `${OUTSIDE}/Gate copies`;
const snapshotOn = (day: number) => ({ name: 'today.db', at: Date.UTC(2027, 0, day) }) as never;

afterEach(() => {
  disk.wipe();
  jest.restoreAllMocks();
});

test('a note that a full disk has no room for costs none of the earlier ones', () => {
  changeNotes({ hasBooks: true });
  disk.full = true;
  changeNotes({ backedUpAt: 1 });
  expect(readNotes()).toEqual({ hasBooks: true });
});

describe("Android's snapshot folder", () => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    disk.write(`${DOCUMENTS}/snapshots/today.db`, 'books');
    pickers.folder = FOLDER;
    await chooseBackupFolder();
  });

  test('is called by its name, not its id', () => {
    expect(readNotes().folder?.name).toBe('Gate copies');
  });

  test('is pruned of the oldest copies, even after the user has removed one', async () => {
    await copyToBackupFolder(snapshotOn(1));
    disk.remove(`${FOLDER}/${disk.list(FOLDER)[0]}`);
    for (let day = 2; day <= SNAPSHOTS_KEPT.daily + 3; day++) await copyToBackupFolder(snapshotOn(day));
    expect(readNotes().folder?.failed).toBe(false);
    expect(disk.list(FOLDER)).toHaveLength(SNAPSHOTS_KEPT.daily);
    expect(disk.list(`${CACHE}/outbox`).flatMap((each) => disk.list(`${CACHE}/outbox/${each}`))).toEqual([]);
  });
});
