// expo-sqlite runs every database in one worker and has no way to start another, so this loads its SQLite directly.
import { Factory } from '../../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-api';
import loadModule from '../../../node_modules/expo-sqlite/web/wa-sqlite/wa-sqlite';
import wasm from '../../../node_modules/expo-sqlite/web/wa-sqlite/wa-sqlite.wasm';

async function query({ content, sql }) {
  const sqlite = Factory(await loadModule({ locateFile: () => wasm }));
  const database = await sqlite.open_v2(':memory:');
  await sqlite.deserialize(database, 'main', new Uint8Array(await content.arrayBuffer()));
  const rows = [];
  await sqlite.exec(database, sql, (row) => rows.push(row));
  return rows;
}

self.onmessage = ({ data }) =>
  query(data).then(
    (rows) => self.postMessage({ rows }),
    (error) => self.postMessage({ failure: String(error) }),
  );
