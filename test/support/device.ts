import { migrate } from '@/data/books/migrate';
import { MIGRATIONS } from '@/data/books/migration-list';
import { Books } from '@/data/books/books';
import { connectTo, DATABASE_NAME } from '@/platform/books/database';
import { openDatabaseAsync } from 'expo-sqlite';
import { disk } from '../fakes/disk';
import { closeAllDatabases } from '../fakes/native-sqlite';
import { sha256 } from './sha256';

/** Books on the app's own database file, through expo-sqlite: for seeding before `launch`, and for checks after. */
export async function openDeviceBooks(now = Date.now) {
  const connection = connectTo(await openDatabaseAsync(DATABASE_NAME));
  await migrate(connection, MIGRATIONS, { sha256, now });
  return new Books(connection, { now, decimalMark: () => '.', sha256 });
}

/** A device on which the app has just been installed. */
export async function wipeDevice() {
  await closeAllDatabases();
  disk.wipe();
}
