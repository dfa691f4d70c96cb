import { File, Paths } from 'expo-file-system';

const file = (): File => new File(Paths.document, 'device-notes.json');

export const notesFile = {
  read: (): string | null => (file().exists ? file().textSync() : null),
  write: (text: string): void => file().writeSync(text),
};
