import { File, Paths } from 'expo-file-system';

const file = (): File => new File(Paths.document, 'device-notes.json');

export const notesFile = {
  read: (): string | null => (file().exists ? file().textSync() : null),
  write(text: string): void {
    // Written in place, a full disk would leave the file empty.
    const next = new File(Paths.document, 'device-notes.next');
    next.writeSync(text);
    next.moveSync(file(), { overwrite: true });
  },
};
