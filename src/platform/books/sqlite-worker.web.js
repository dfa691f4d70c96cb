// One database in one worker, on expo-sqlite's own build of SQLite. Its worker is not used: that runs every database
// on one thread, and takes three trips for each query.
import { JoiningPool } from './joining-pool.web';
import { Factory, SQLITE_OPEN_CREATE, SQLITE_OPEN_READWRITE, SQLITE_ROW } from './sqlite-api.web';
import { KEPT_STATEMENTS } from './statements';
import loadModule from '../../../node_modules/expo-sqlite/web/wa-sqlite/wa-sqlite';
import wasm from '../../../node_modules/expo-sqlite/web/wa-sqlite/wa-sqlite.wasm';

/** SQLite names its open files by their addresses, and none is this low. */
const SPARE_FILE = 1;

let sqlite;
let pool;
let database;

/** By their text, the one used longest ago first. */
const statements = new Map();

async function load(poolName) {
  const module = await loadModule({ locateFile: () => wasm });
  sqlite = Factory(module);
  if (poolName) pool = await JoiningPool.create(poolName, module);
}

async function inMemory(bytes) {
  const opened = await sqlite.open_v2(':memory:');
  if (bytes.byteLength > 0) sqlite.deserialize(opened, 'main', bytes);
  return opened;
}

async function prepare(sql) {
  for await (const statement of sqlite.statements(database, sql, { unscoped: true })) return statement;
}

/** A whole number beyond 32 bits would otherwise be bound as a real. */
const bindable = (value) =>
  Number.isSafeInteger(value) && value !== (value | 0) ? BigInt(value) : (value ?? null);

const requests = {
  async openInMemory(content) {
    const [buffer] = await Promise.all([
      content instanceof Blob ? content.arrayBuffer() : content.buffer,
      load(),
    ]);
    database = await inMemory(new Uint8Array(buffer));
  },
  async openStored(poolName, name) {
    await load(poolName);
    sqlite.vfs_register(pool, true);
    database = await sqlite.open_v2(name, SQLITE_OPEN_READWRITE | SQLITE_OPEN_CREATE, poolName);
  },
  async deleteStored(poolName, name) {
    await load(poolName);
    for (const file of [name, `${name}-journal`])
      if (pool.jDelete(file)) throw new Error('The database could not be deleted');
  },
  /** The file as it lies in storage, whether or not SQLite can read it. */
  storedBytes(name) {
    const size = new DataView(new ArrayBuffer(8));
    if (pool.jOpen(name, SPARE_FILE, 0, size)) throw new Error('The database could not be opened');
    pool.jFileSize(SPARE_FILE, size);
    const bytes = new Uint8Array(Number(size.getBigInt64(0, true)));
    if (pool.jRead(SPARE_FILE, bytes, 0) || pool.jClose(SPARE_FILE))
      throw new Error('The database could not be read');
    return bytes;
  },
  async query(sql, params) {
    const statement = statements.get(sql) ?? (await prepare(sql));
    statements.delete(sql);
    statements.set(sql, statement);
    if (statements.size > KEPT_STATEMENTS) {
      const [[text, oldest]] = statements;
      statements.delete(text);
      await sqlite.finalize(oldest);
    }
    const rows = [];
    try {
      sqlite.bind_collection(statement, params.map(bindable));
      while ((await sqlite.step(statement)) === SQLITE_ROW) rows.push(sqlite.row(statement));
    } finally {
      // Resetting a failed statement fails too, and would hide the cause.
      await sqlite.reset(statement).catch(() => undefined);
      sqlite.clear_bindings(statement);
    }
    return rows;
  },
  exec: async (sql) => void (await sqlite.exec(database, sql)),
  bytes: async () => sqlite.serialize(database, 'main'),
  async replaceWith(bytes) {
    const source = await inMemory(bytes);
    try {
      await sqlite.backup(database, 'main', source, 'main');
    } finally {
      await sqlite.close(source);
    }
  },
  close: () => pool?.close(),
};

let lastRequest = Promise.resolve();

// Requests are answered in the order that they came, which is how the page tells the answers apart.
self.onmessage = ({ data: [name, ...args] }) => {
  lastRequest = lastRequest
    .then(() => requests[name](...args))
    .then(
      (value) => self.postMessage({ value }, value instanceof Uint8Array ? [value.buffer] : []),
      (error) => self.postMessage({ failure: String(error) }),
    );
};
