// Reads or writes the app's database through expo-sqlite's own file pool, whose files have random names.
import { AccessHandlePoolVFS } from './wa-sqlite/AccessHandlePoolVFS.js';
import { SQLITE_OPEN_CREATE, SQLITE_OPEN_MAIN_DB, SQLITE_OPEN_READWRITE } from './wa-sqlite/VFS.js';

const DATABASE = '/gate-pass.db';
const FILE = 1;

// The worker of a page that has just been left holds the files for a moment longer.
async function openPool(triesLeft = 200) {
  try {
    return await AccessHandlePoolVFS.create('expo-sqlite', {});
  } catch (error) {
    if (triesLeft === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, 50));
    return openPool(triesLeft - 1);
  }
}

async function write(pool) {
  pool.jDelete(`${DATABASE}-journal`);
  pool.jTruncate(FILE, 0);
  const bytes = new Uint8Array(await (await fetch('database')).arrayBuffer());
  if (pool.jWrite(FILE, bytes, 0) !== 0) throw new Error('The database was not written in full');
}

async function read(pool) {
  const size = new DataView(new ArrayBuffer(8));
  pool.jFileSize(FILE, size);
  const bytes = new Uint8Array(Number(size.getBigInt64(0, true)));
  pool.jRead(FILE, bytes, 0);
  await fetch('database', { method: 'PUT', body: new Blob([bytes]) });
}

self.onmessage = async ({ data: action }) => {
  try {
    const pool = await openPool();
    const flags = SQLITE_OPEN_MAIN_DB | SQLITE_OPEN_CREATE | SQLITE_OPEN_READWRITE;
    pool.jOpen(DATABASE, FILE, flags, new DataView(new ArrayBuffer(4)));
    await { read, write }[action](pool);
    pool.jClose(FILE);
    await pool.close();
    self.postMessage('');
  } catch (error) {
    self.postMessage(String(error));
  }
};
