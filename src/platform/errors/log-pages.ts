import { Directory, File, FileMode, Paths } from 'expo-file-system';

/** The log is two pages. When the current one is full it replaces the previous one. */
export interface LogPages {
  currentSize(): number;
  append(text: string): void;
  turn(): void;
  read(): string;
}

const folder = (): Directory => new Directory(Paths.document, 'log');
const current = (): File => new File(folder(), 'current.txt');
const previous = (): File => new File(folder(), 'previous.txt');

// Synchronous, so that the entry for a fatal error is on disk before the app dies.
export const logPages: LogPages = {
  currentSize: () => (current().exists ? current().size : 0),
  append(text) {
    folder().create({ idempotent: true });
    if (!current().exists) current().create();
    // On a full iPhone, write() with `append` raises an exception that ends the app. A handle only throws.
    const handle = current().open(FileMode.Append);
    try {
      handle.writeBytesSync(new TextEncoder().encode(text));
    } finally {
      handle.close();
    }
  },
  turn: () => current().moveSync(previous(), { overwrite: true }),
  read: () => [previous(), current()].map((page) => (page.exists ? page.textSync() : '')).join(''),
};
