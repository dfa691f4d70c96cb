import { posix } from 'node:path';
import { engine } from './engine';

const ENOSPC = 51;
const PLENTY = 8_000_000_000;

export const DOCUMENTS = '/app/Documents';
export const CACHE = '/app/Caches';
/** Files and folders outside the app, as a picker hands them over. */
export const OUTSIDE = '/outside';

export const pathOf = (uri: string) =>
  posix.normalize(uri.startsWith('file://') ? decodeURIComponent(uri.slice(7)) : uri).replace(/(.)\/$/, '$1');
export const uriOf = (path: string) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/** The phone's storage. Every method takes a path or a file URI. It lasts for the whole test file. */
export const disk = {
  /** While true, any write that would make a file longer fails, for SQLite too. Reset after each test. */
  full: false,
  /** The most that one write of bytes can take on Android, which reports no error for the rest. Reset likewise. */
  roomForBytes: Infinity,
  /** Whether a write has failed in the way that ends the app on iOS, where JavaScript cannot catch it. */
  hasCrashedApp: false,
  freeBytes: () => (disk.full ? 0 : PLENTY),
  exists(uri: string): boolean {
    try {
      return Boolean(disk.stat(uri));
    } catch {
      return false;
    }
  },
  stat: (uri: string) => engine.fs.stat(pathOf(uri)),
  isFolder: (uri: string): boolean => disk.exists(uri) && engine.fs.isDir(disk.stat(uri).mode),
  makeFolder: (uri: string): void => engine.fs.mkdirTree(pathOf(uri)),
  read: (uri: string): Uint8Array => new Uint8Array(engine.fs.readFile(pathOf(uri))),
  readText: (uri: string) => Buffer.from(disk.read(uri)).toString(),
  write(uri: string, content: Uint8Array | string) {
    disk.makeFolder(posix.dirname(pathOf(uri)));
    engine.fs.writeFile(pathOf(uri), new Uint8Array(Buffer.from(content as string)));
  },
  list: (uri: string): string[] =>
    disk.isFolder(uri) ? engine.fs.readdir(pathOf(uri)).filter((name: string) => !/^\.\.?$/.test(name)) : [],
  remove(uri: string) {
    if (!disk.isFolder(uri)) return engine.fs.unlink(pathOf(uri));
    for (const name of disk.list(uri)) disk.remove(`${pathOf(uri)}/${name}`);
    engine.fs.rmdir(pathOf(uri));
  },
  /** Leaves the storage of a phone on which the app has just been installed. */
  wipe() {
    for (const folder of [DOCUMENTS, CACHE, OUTSIDE]) {
      if (disk.exists(folder)) disk.remove(folder);
      disk.makeFolder(folder);
    }
  },
};

export function mountDisk() {
  const { fs } = engine;
  const write = fs.write;
  fs.write = (
    stream: any,
    buffer: unknown,
    offset: number,
    length: number,
    position?: number,
    ...rest: unknown[]
  ) => {
    const grows = (position ?? stream.position) + length > stream.node.usedBytes;
    if (disk.full && grows && fs.isFile(stream.node.mode)) throw new fs.ErrnoError(ENOSPC);
    return write(stream, buffer, offset, length, position, ...rest);
  };
  disk.wipe();
}
