// expo-sqlite runs every database in one worker and has no way to start another, so this loads its SQLite directly.
import { Factory, SQLITE_ROW } from './sqlite-api.web';
import loadModule from '../../../node_modules/expo-sqlite/web/wa-sqlite/wa-sqlite';
import wasm from '../../../node_modules/expo-sqlite/web/wa-sqlite/wa-sqlite.wasm';

let sqlite;
let database;

const requests = {
  async open(content) {
    sqlite = Factory(await loadModule({ locateFile: () => wasm }));
    database = await sqlite.open_v2(':memory:');
    await sqlite.exec(database, 'PRAGMA temp_store = MEMORY');
    await sqlite.deserialize(database, 'main', new Uint8Array(await content.arrayBuffer()));
  },
  async query(sql, params) {
    const rows = [];
    for await (const statement of sqlite.statements(database, sql)) {
      sqlite.bind_collection(statement, params);
      while ((await sqlite.step(statement)) === SQLITE_ROW) rows.push(sqlite.row(statement));
    }
    return rows;
  },
  exec: async (sql) => void (await sqlite.exec(database, sql)),
  bytes: async () => sqlite.serialize(database, 'main'),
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
