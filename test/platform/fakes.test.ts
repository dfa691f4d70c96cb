import { File, Paths } from 'expo-file-system';
import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { disk, pathOf } from '../fakes/disk';
import { closeAllDatabases } from '../fakes/native-sqlite';
import { statements } from '../fakes/statements';

// Other suites prove things about failures with these fakes, so the fakes must really fail.
async function openNotes() {
  const db = await openDatabaseAsync('notes.db');
  await db.execAsync("create table if not exists notes (text); insert into notes values ('نوٹ')");
  return db;
}

afterEach(() => {
  closeAllDatabases();
  disk.wipe();
});

test('committed rows outlive the process, and uncommitted ones do not', async () => {
  await (await openNotes()).execAsync('begin; insert into notes values (2)');
  closeAllDatabases();
  const db = await openDatabaseAsync('notes.db');
  expect(await db.getAllAsync('select text from notes')).toEqual([{ text: 'نوٹ' }]);
});

test('numbers are bound as REAL, as on iOS', async () => {
  const db = await openNotes();
  expect(await db.getFirstAsync("select 'GP-' || ? as number", 42)).toEqual({ number: 'GP-42.0' });
});

test('a vacuumed copy is a file that can be read and restored', async () => {
  const db = await openNotes();
  const copy = new File(Paths.cache, 'my copy.db');
  await db.runAsync('vacuum into ?', pathOf(copy.uri));
  await db.execAsync('delete from notes');
  await backupDatabaseAsync({
    sourceDatabase: await deserializeDatabaseAsync(await copy.bytes()),
    destDatabase: db,
  });
  const restored = await deserializeDatabaseAsync(await db.serializeAsync());
  expect(await restored.getAllAsync('select text from notes')).toHaveLength(1);
});

test('a full disk stops SQLite and the file API alike', async () => {
  const db = await openNotes();
  disk.full = true;
  await expect(db.runAsync('insert into notes values (?)', 'x')).rejects.toThrow('database or disk is full');
  await expect(new File(Paths.cache, 'a.txt').write('x')).rejects.toThrow('No space left');
});

test('the nth statement fails, once', async () => {
  const db = await openNotes();
  statements.failNth(2);
  await db.runAsync('insert into notes values (1)');
  await expect(db.runAsync('insert into notes values (2)')).rejects.toThrow('I/O');
  expect(await db.getAllAsync('select * from notes')).toHaveLength(2);
});
