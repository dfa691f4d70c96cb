import { posix } from 'node:path';
import { Platform } from 'react-native';
import { addressOf, placeAt, treeAt } from './addresses';
import { CACHE, disk, DOCUMENTS, pathOf, uriOf } from './disk';
import { engine } from './engine';
import { pickers } from './pickers';
import { windows } from './windows';

type Options = { overwrite?: boolean; intermediates?: boolean; idempotent?: boolean };
type WriteOptions = { append?: boolean; encoding?: 'utf8' | 'base64' };

const isAndroid = () => Platform.OS === 'android';
const coded = (message: string, codes: { android: string; ios: string }) =>
  Object.assign(new Error(message), { code: isAndroid() ? codes.android : codes.ios });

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
  /** The picked folder that it is reached through, on Android. */
  protected tree?: string;

  constructor(uri: string) {
    ({ path: this.path, tree: this.tree } = placeAt(uri));
  }

  abstract get exists(): boolean;

  validatePath() {}

  delete() {
    this.mustExist();
    disk.remove(this.path);
  }

  rename(name: string) {
    if (this.tree) throw new Error('This method cannot be used with content URIs');
    this.moveTo(this.claim(posix.join(posix.dirname(this.path), name)));
  }

  moveSync(destination: Entry, options?: Options) {
    const path = this.claim(this.placeIn(destination), options);
    // Into a picked folder, a move is a copy.
    if (destination.tree) writeOrFail(() => disk.write(path, disk.read(this.path)));
    this.moveTo(path);
    this.tree = destination.tree;
  }

  async move(destination: Entry, options?: Options) {
    this.moveSync(destination, options);
  }

  protected mustExist() {
    if (!this.exists) throw new Error(`${this.path} does not exist`);
  }

  protected placeIn(destination: Entry) {
    this.mustExist();
    return destination instanceof FileSystemDirectory
      ? posix.join(destination.path, posix.basename(this.path))
      : destination.path;
  }

  /** Overwriting deletes first, so a failure after it leaves neither the old file nor the new. */
  protected claim(path: string, options: Options = {}) {
    if (options.intermediates) disk.makeFolder(posix.dirname(path));
    if (!disk.isFolder(posix.dirname(path))) throw new Error(`The folder of ${path} does not exist`);
    if (disk.exists(path) && !options.overwrite)
      throw coded(`${path} already exists`, {
        android: 'ERR_DESTINATION_ALREADY_EXISTS',
        ios: 'ERR_UNEXPECTED',
      });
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
    return addressOf(this.path, this.tree);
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
    if (append && disk.full && !isAndroid()) disk.hasCrashedApp = true;
    const taken = isAndroid() && typeof content !== 'string' ? bytes.slice(0, disk.roomForBytes) : bytes;
    writeOrFail(() => engine.fs.writeFile(this.path, taken, { flags: append ? 'a' : 'w' }));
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

  open(mode?: string) {
    const bytes = this.bytesSync();
    return {
      writeBytesSync: (more: Uint8Array) => {
        if (mode !== 'wa') throw new Error('This fake writes through a handle only to append');
        writeOrFail(() => engine.fs.writeFile(this.path, new Uint8Array(more), { flags: 'a' }));
      },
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
    return `${addressOf(this.path, this.tree)}/`;
  }

  get exists() {
    return disk.isFolder(this.path);
  }

  create(options?: Options) {
    if (!(options?.idempotent && this.exists)) disk.makeFolder(this.claim(this.path, options));
  }

  listAsRecords() {
    this.mustExist();
    const paths = disk.list(this.path).map((name) => posix.join(this.path, name));
    return paths.map((path) => ({ uri: addressOf(path, this.tree), isDirectory: disk.isFolder(path) }));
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
    windows.showSheet();
    if (!pickers.folder)
      throw coded('The picker was cancelled', {
        android: 'ERR_PICKER_CANCELLED',
        ios: 'ERR_FILE_PICKING_CANCELLED',
      });
    disk.makeFolder(pickers.folder);
    return { uri: (isAndroid() ? treeAt : uriOf)(pathOf(pickers.folder)) };
  },
};
