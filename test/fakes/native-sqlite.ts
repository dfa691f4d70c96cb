import { posix } from 'node:path';
import { disk, DOCUMENTS, pathOf } from './disk';
import { engine } from './engine';
import { admit } from './statements';

const [OK, ROW, DONE] = [0, 100, 101];
const [INTEGER, FLOAT, TEXT, BLOB] = [1, 2, 3, 4];
const COPY_THE_VALUE = -1;
const MEMORY = ':memory:';

const connections = new Set<Connection>();
let scratchFiles = 0;
const scratchPath = () => `/tmp/scratch-${scratchFiles++}.db`;

const sqliteError = (message: string) =>
  Object.assign(new Error(message), { code: 'ERR_INTERNAL_SQLITE_ERROR' });

function withBytes<T>(content: string | Uint8Array, work: (pointer: number, length: number) => T) {
  const bytes = Buffer.from(content as string);
  const pointer = engine.sqlite._malloc(bytes.length + 1);
  engine.heap().set(bytes, pointer);
  engine.heap()[pointer + bytes.length] = 0;
  try {
    return work(pointer, bytes.length);
  } finally {
    engine.sqlite._free(pointer);
  }
}

/** Calls a C function that hands back a pointer through an argument. */
const receivePointer = (call: (slot: number) => void) =>
  withBytes(new Uint8Array(4), (slot) => {
    call(slot);
    return new DataView(engine.heap().buffer).getUint32(slot, true);
  });

class Connection {
  handle: number;
  users = 1;
  open = new Set<NativeStatement>();

  constructor(
    readonly path: string,
    readonly isScratch = false,
  ) {
    let code = OK;
    this.handle = withBytes(path, (name) =>
      receivePointer((slot) => (code = engine.sqlite._sqlite3_open(name, slot))),
    );
    this.check(code);
  }

  check(code: number) {
    if (code === OK || code === ROW || code === DONE) return code;
    const message = engine.sqlite.UTF8ToString(engine.sqlite._sqlite3_errmsg(this.handle));
    throw sqliteError(`Error code ${code}: ${message}`);
  }

  tryExec = (sql: string) =>
    withBytes(sql, (text) => engine.sqlite._sqlite3_exec(this.handle, text, 0, 0, 0));

  prepare = (sql: string) =>
    withBytes(sql, (text) =>
      receivePointer((slot) => this.check(engine.sqlite._sqlite3_prepare_v2(this.handle, text, -1, slot, 0))),
    );

  admit(sql: string) {
    const failure = admit(sql);
    if (!failure) return;
    // SQLite may abandon the transaction by itself on a full disk, and the caller's ROLLBACK then fails.
    if (failure.rollsBack) this.tryExec('ROLLBACK');
    throw sqliteError(failure.message);
  }

  lastInsertRowId() {
    const statement = this.prepare('select last_insert_rowid()');
    engine.sqlite._sqlite3_step(statement);
    const id = engine.sqlite._sqlite3_column_double(statement, 0);
    engine.sqlite._sqlite3_finalize(statement);
    return id;
  }

  copyFrom(source: Connection) {
    const { sqlite } = engine;
    const backup = withBytes('main', (main) =>
      sqlite._sqlite3_backup_init(this.handle, main, source.handle, main),
    );
    if (!backup) this.check(1);
    sqlite._sqlite3_backup_step(backup, -1);
    this.check(sqlite._sqlite3_backup_finish(backup));
  }

  close() {
    for (const statement of this.open) engine.sqlite._sqlite3_finalize(statement.handle);
    engine.sqlite._sqlite3_close_v2(this.handle);
    this.users = 0;
    connections.delete(this);
    if (this.isScratch && disk.exists(this.path)) disk.remove(this.path);
  }
}

function connect(path: string, isShared: boolean, bytes?: Uint8Array) {
  if (bytes) {
    const scratch = scratchPath();
    disk.write(scratch, bytes);
    return new Connection(scratch, true);
  }
  const cached = isShared ? [...connections].find((connection) => connection.path === path) : undefined;
  if (!cached) return new Connection(path);
  cached.users += 1;
  return cached;
}

class NativeDatabase {
  private readonly held: Connection;

  constructor(path: string, options?: { useNewConnection?: boolean }, bytes?: Uint8Array) {
    this.held = connect(pathOf(path), !options?.useNewConnection && path !== MEMORY, bytes);
    connections.add(this.held);
  }

  get connection() {
    if (this.held.users === 0) throw sqliteError('Access to closed resource');
    return this.held;
  }

  async initAsync() {}

  async isInTransactionAsync() {
    if (this.connection.tryExec('BEGIN') !== OK) return true;
    this.connection.tryExec('ROLLBACK');
    return false;
  }

  async closeAsync() {
    const { connection } = this;
    if (--connection.users === 0) connection.close();
  }

  async execAsync(sql: string) {
    this.connection.admit(sql);
    this.connection.check(this.connection.tryExec(sql));
  }

  async prepareAsync(statement: NativeStatement, sql: string) {
    Object.assign(statement, { sql, handle: this.connection.prepare(sql) });
    this.connection.open.add(statement);
    return statement;
  }

  async serializeAsync() {
    const { connection } = this;
    if (connection.path !== MEMORY) return disk.read(connection.path);
    const copy = new Connection(scratchPath(), true);
    copy.copyFrom(connection);
    const bytes = disk.read(copy.path);
    copy.close();
    return bytes;
  }
}

class NativeStatement {
  sql = '';
  handle = 0;

  async runAsync({ connection }: NativeDatabase, values: object, blobs: object, byPosition: boolean) {
    const { sqlite } = engine;
    connection.admit(this.sql);
    sqlite._sqlite3_reset(this.handle);
    sqlite._sqlite3_clear_bindings(this.handle);
    for (const [key, value] of Object.entries({ ...values, ...blobs })) {
      const index = byPosition
        ? Number(key) + 1
        : withBytes(key, (name) => sqlite._sqlite3_bind_parameter_index(this.handle, name));
      if (index > 0 && value !== null) connection.check(this.bind(index, value));
    }
    const firstRowValues = this.step(connection) ?? [];
    const changes = sqlite._sqlite3_changes(connection.handle);
    return { firstRowValues, changes, lastInsertRowId: changes > 0 ? connection.lastInsertRowId() : 0 };
  }

  async stepAsync({ connection }: NativeDatabase) {
    return this.step(connection);
  }

  async getAllAsync({ connection }: NativeDatabase) {
    const rows = [];
    for (let row = this.step(connection); row; row = this.step(connection)) rows.push(row);
    return rows;
  }

  async resetAsync({ connection }: NativeDatabase) {
    connection.check(engine.sqlite._sqlite3_reset(this.handle));
  }

  async getColumnNamesAsync() {
    return this.mapColumns((index) =>
      engine.sqlite.UTF8ToString(engine.sqlite._sqlite3_column_name(this.handle, index)),
    );
  }

  /** Fails again after a failed step, as on a phone. */
  async finalizeAsync({ connection }: NativeDatabase) {
    connection.open.delete(this);
    connection.check(engine.sqlite._sqlite3_finalize(this.handle));
  }

  private bind(index: number, value: any) {
    const { sqlite } = engine;
    // iOS binds every number as REAL.
    if (typeof value === 'number') return sqlite._sqlite3_bind_double(this.handle, index, value);
    const bind = typeof value === 'string' ? sqlite._sqlite3_bind_text : sqlite._sqlite3_bind_blob;
    return withBytes(value, (pointer, length) => bind(this.handle, index, pointer, length, COPY_THE_VALUE));
  }

  private step(connection: Connection) {
    const code = connection.check(engine.sqlite._sqlite3_step(this.handle));
    return code === ROW ? this.mapColumns((index) => this.column(index)) : null;
  }

  private mapColumns<T>(read: (index: number) => T) {
    const values = [];
    const count = engine.sqlite._sqlite3_column_count(this.handle);
    for (let index = 0; index < count; index++) values.push(read(index));
    return values;
  }

  private column(index: number) {
    const { sqlite } = engine;
    const type = sqlite._sqlite3_column_type(this.handle, index);
    if (type === INTEGER || type === FLOAT) return sqlite._sqlite3_column_double(this.handle, index);
    if (type !== TEXT && type !== BLOB) return null;
    const start = sqlite._sqlite3_column_blob(this.handle, index);
    const length = sqlite._sqlite3_column_bytes(this.handle, index);
    const bytes = Buffer.from(engine.heap().buffer, start, length);
    return type === TEXT ? bytes.toString() : new Uint8Array(bytes);
  }
}

/** Drops every connection, as the death of the app's process does. Uncommitted work is lost. */
export function closeAllDatabases() {
  for (const connection of connections) connection.close();
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: `${DOCUMENTS}/SQLite`,
  bundledExtensions: {},

  async ensureDatabasePathExistsAsync(path: string) {
    if (path !== MEMORY) disk.makeFolder(posix.dirname(pathOf(path)));
  },

  async deleteDatabaseAsync(uri: string) {
    const path = pathOf(uri);
    if ([...connections].some((connection) => connection.path === path))
      throw sqliteError(
        `Unable to delete database ${path} that is currently open. Close it prior to deletion`,
      );
    if (!disk.exists(path)) throw sqliteError(`Database ${path} not found`);
    for (const file of [path, `${path}-journal`]) if (disk.exists(file)) disk.remove(file);
  },

  async backupDatabaseAsync(destination: NativeDatabase, _name: string, source: NativeDatabase) {
    destination.connection.admit('-- backup');
    destination.connection.copyFrom(source.connection);
  },
};
