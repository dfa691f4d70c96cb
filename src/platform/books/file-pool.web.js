import { AccessHandlePoolVFS as FilePool } from '../../../node_modules/expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS';
import * as SQLite from '../../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-constants';

const POOL_FILES = 6;

function asResultCode(operation, failure) {
  try {
    return operation();
  } catch (error) {
    return error.name === 'QuotaExceededError' ? SQLite.SQLITE_FULL : failure;
  }
}

/**
 * expo-sqlite lets the browser's exceptions fly through SQLite, which then stops half way through a write and never
 * rolls it back. Given a result code instead, SQLite undoes the write and names the cause.
 */
export class AccessHandlePoolVFS extends FilePool {
  static async create(name, module) {
    const pool = new this(name, module);
    try {
      await pool.isReady();
      // A first start on full storage can leave too few files for the books and their journal.
      await pool.addCapacity(POOL_FILES - pool.getCapacity());
    } catch (error) {
      await pool.close();
      throw error.name === 'QuotaExceededError' ? new Error('SQLITE_FULL') : error;
    }
    return pool;
  }

  jRead(file, data, offset) {
    return asResultCode(() => super.jRead(file, data, offset), SQLite.SQLITE_IOERR_READ);
  }

  jWrite(file, data, offset) {
    const code = asResultCode(() => super.jWrite(file, data, offset), SQLite.SQLITE_IOERR_WRITE);
    // The pool gives this code when only some of the bytes fitted.
    return code === SQLite.SQLITE_IOERR ? SQLite.SQLITE_FULL : code;
  }

  jTruncate(file, size) {
    return asResultCode(() => super.jTruncate(file, size), SQLite.SQLITE_IOERR_TRUNCATE);
  }

  jSync(file, flags) {
    return asResultCode(() => super.jSync(file, flags), SQLite.SQLITE_IOERR_FSYNC);
  }

  jDelete(name, syncFolder) {
    return asResultCode(() => super.jDelete(name, syncFolder), SQLite.SQLITE_IOERR_DELETE);
  }

  jClose(file) {
    return asResultCode(() => super.jClose(file), SQLite.SQLITE_IOERR_CLOSE);
  }
}
