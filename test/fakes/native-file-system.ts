import { posix } from 'node:path';
import { CACHE, disk, DOCUMENTS, pathOf, uriOf } from './disk';
import { engine } from './engine';
import { pickers } from './pickers';

type Options = { overwrite?: boolean; intermediates?: boolean; idempotent?: boolean };
type WriteOptions = { append?: boolean; encoding?: 'utf8' | 'base64' };

function writeOrFail(write: () => void) {
  try {
    write();
  } catch (error) {
    // Neither phone has an error code for a full disk.
    throw disk.full ? new Error('write failed: ENOSPC (No space left on device)') : error;
  }
}

abstract class Entry {
  protected path: string;

  constructor(uri: string) {
    if (!uri.startsWith('file://')) throw new Error(`URI is not absolute: ${uri}`);
    this.path = pathOf(uri);
  }

  abstract get exists(): boolean;

  validatePath() {}

  delete() {
    this.mustExist();
    disk.remove(this.path);
  }

  rename(name: string) {
    this.moveTo(this.claim(posix.join(posix.dirname(this.path), name)));
  }

  moveSync(destination: Entry, options?: Options) {
    this.moveTo(this.claim(this.placeIn(destination), options));
  }

  async move(destination: Entry, options?: Options) {
    this.moveSync(destination, options);
  }

  protected mustExist() {
    if (!this.exists) throw new Error(`${this.path} does not exist`);
  }

  protected placeIn(destination: Entry) {
    this.mustExist();
    return destination instanceof FileSystemDirectory && destination.exists
      ? posix.join(destination.path, posix.basename(this.path))
      : destination.path;
  }

  /** Overwriting deletes first, so a failure after it leaves neither the old file nor the new. */
  protected claim(path: string, options: Options = {}) {
    if (options.intermediates) disk.makeFolder(posix.dirname(path));
    if (!disk.isFolder(posix.dirname(path))) throw new Error(`The folder of ${path} does not exist`);
    if (disk.exists(path) && !options.overwrite)
      throw Object.assign(new Error(`${path} already exists`), { code: 'ERR_DESTINATION_ALREADY_EXISTS' });
    if (disk.exists(path)) disk.remove(path);
    return path;
  }

  private moveTo(path: string) {
    engine.fs.rename(this.path, path);
    this.path = path;
  }
}

class FileSystemFile extends Entry {
  get uri() {
    return uriOf(this.path);
  }

  get exists() {
    return disk.exists(this.path) && !disk.isFolder(this.path);
  }

  get size() {
    return this.exists ? disk.stat(this.path).size : 0;
  }

  get lastModified() {
    return this.exists ? disk.stat(this.path).mtime.getTime() : null;
  }

  get modificationTime() {
    return this.lastModified;
  }

  create(options?: Options) {
    disk.write(this.claim(this.path, options), '');
  }

  bytesSync() {
    this.mustExist();
    return disk.read(this.path);
  }

  textSync() {
    return Buffer.from(this.bytesSync()).toString();
  }

  async bytes() {
    return this.bytesSync();
  }

  async text() {
    return this.textSync();
  }

  async base64() {
    return Buffer.from(this.bytesSync()).toString('base64');
  }

  writeSync(content: string | Uint8Array, { append, encoding }: WriteOptions = {}) {
    if (!this.exists) this.create();
    const bytes = new Uint8Array(Buffer.from(content as string, encoding));
    writeOrFail(() => engine.fs.writeFile(this.path, bytes, { flags: append ? 'a' : 'w' }));
  }

  async write(content: string | Uint8Array, options?: WriteOptions) {
    this.writeSync(content, options);
  }

  copySync(destination: Entry, options?: Options) {
    const path = this.claim(this.placeIn(destination), options);
    writeOrFail(() => disk.write(path, this.bytesSync()));
  }

  async copy(destination: Entry, options?: Options) {
    this.copySync(destination, options);
  }

  open() {
    const bytes = this.bytesSync();
    return {
      offset: 0,
      size: bytes.length,
      readBytesSync(length: number) {
        const chunk = bytes.slice(this.offset, this.offset + length);
        this.offset += chunk.length;
        return chunk;
      },
      async readBytes(length: number) {
        return this.readBytesSync(length);
      },
      close() {},
    };
  }
}

class FileSystemDirectory extends Entry {
  get uri() {
    return `${uriOf(this.path)}/`;
  }

  get exists() {
    return disk.isFolder(this.path);
  }

  create(options?: Options) {
    if (!(options?.idempotent && this.exists)) disk.makeFolder(this.claim(this.path, options));
  }

  createFile(name: string) {
    const file = new FileSystemFile(uriOf(posix.join(this.path, name)));
    file.create();
    return file;
  }

  createDirectory(name: string) {
    const folder = new FileSystemDirectory(uriOf(posix.join(this.path, name)));
    folder.create();
    return folder;
  }

  listAsRecords() {
    this.mustExist();
    const paths = disk.list(this.path).map((name) => posix.join(this.path, name));
    return paths.map((path) => ({ uri: uriOf(path), isDirectory: disk.isFolder(path) }));
  }
}

export default {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: `${uriOf(DOCUMENTS)}/`,
  cacheDirectory: `${uriOf(CACHE)}/`,
  get availableDiskSpace() {
    return disk.freeBytes();
  },
  info: (uri: string) => ({ exists: disk.exists(uri), isDirectory: disk.isFolder(uri) }),
  async pickDirectoryAsync() {
    if (!pickers.folder)
      throw Object.assign(new Error('The picker was cancelled'), { code: 'ERR_PICKER_CANCELLED' });
    disk.makeFolder(pickers.folder);
    return { uri: uriOf(pathOf(pickers.folder)) };
  },
};
