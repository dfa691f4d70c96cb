import { readFileSync } from 'node:fs';
import { runInThisContext } from 'node:vm';

/**
 * sql.js: SQLite's C functions and the in-memory file system under them. The other fakes keep their files in
 * the same file system, so a database can be copied, truncated or shared like any other file.
 */
export const engine: { sqlite: any; fs: any; heap: () => Uint8Array } = {} as never;

export async function startEngine() {
  // Only the unminified build names its file system, and even that one does not export it.
  const source = readFileSync(require.resolve('sql.js/dist/sql-wasm-debug.js'), 'utf8').replace(
    'var FS = {',
    'Module.heap = () => HEAPU8; var FS = Module.fs = {',
  );
  // Outside Jest's sandbox, where every use of a global is slow.
  const load = runInThisContext(
    `(function (require, __dirname, module, exports) { ${source}; return initSqlJs; })`,
  );
  const wasmBinary = readFileSync(require.resolve('sql.js/dist/sql-wasm-debug.wasm'));
  const sqlite = await load(require, __dirname)({ wasmBinary });
  Object.assign(engine, { sqlite, fs: sqlite.fs, heap: sqlite.heap });
}
