import { File, Paths } from 'expo-file-system';

// The app's own folder, which the plugins keep out of iCloud and Android's backups.
const file = (): File => new File(Paths.document, 'signing.key');

export const keyFile = {
  read: async (): Promise<Uint8Array | undefined> => (file().exists ? file().bytes() : undefined),
  write: async (key: Uint8Array): Promise<void> => file().write(key),
};
