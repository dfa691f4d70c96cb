import { AccessHandlePoolVFS } from './file-pool.web';
import { SQLITE_OK, SQLITE_OPEN_MAIN_JOURNAL } from './sqlite-api.web';

const RUN_BYTES = 256 * 1024;

/**
 * Joins writes that follow one another in a file. SQLite journals each page in three writes, and the browser's cost is
 * mostly for each call. A run is written before anything else is done with any file, so a sync means what it did.
 * It lies within the file's length, so a full quota is still met at once. One that fails is kept and tried again.
 */
export class JoiningPool extends AccessHandlePoolVFS {
  #bytes = new Uint8Array(RUN_BYTES);
  #run = null;
  #journal = null;

  jOpen(name, file, flags, outFlags) {
    if (flags & SQLITE_OPEN_MAIN_JOURNAL) this.#journal = file;
    else if (this.#journal === file) this.#journal = null;
    return super.jOpen(name, file, flags, outFlags);
  }

  jWrite(file, data, offset) {
    const end = offset + data.byteLength;
    if (this.#run?.file !== file || this.#run.end !== offset || end > this.#run.limit) {
      const code = this.#writeRun();
      if (code !== SQLITE_OK) return code;
      const limit = this.#roomUpTo(file, offset + RUN_BYTES);
      if (end > limit) return super.jWrite(file, data, offset);
      this.#run = { file, start: offset, limit };
    }
    this.#bytes.set(data.subarray(), offset - this.#run.start);
    this.#run.end = end;
    return SQLITE_OK;
  }

  jRead(file, data, offset) {
    return this.#writeRun() || super.jRead(file, data, offset);
  }

  jSync(file, flags) {
    return this.#writeRun() || super.jSync(file, flags);
  }

  jTruncate(file, size) {
    return this.#writeRun() || super.jTruncate(file, size);
  }

  jClose(file) {
    return this.#writeRun() || super.jClose(file);
  }

  #writeRun() {
    if (!this.#run) return SQLITE_OK;
    const { file, start, end } = this.#run;
    const code = super.jWrite(file, this.#bytes.subarray(0, end - start), start);
    if (code === SQLITE_OK) this.#run = null;
    return code;
  }

  /** How much of the wanted length the file has. A journal may be longer than its content, so it is grown ahead. */
  #roomUpTo(file, wanted) {
    const size = new DataView(new ArrayBuffer(8));
    super.jFileSize(file, size);
    const length = Number(size.getBigInt64(0, true));
    const hasRoom =
      length >= wanted || (file === this.#journal && super.jTruncate(file, wanted) === SQLITE_OK);
    return hasRoom ? wanted : length;
  }
}
