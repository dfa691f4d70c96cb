import { Directory, File, Paths } from 'expo-file-system';

import { logError } from '@/platform/errors/log';

import { safeFileName } from './file-name';
import type { OutgoingFile, StoredFile } from './handover';

const OUTBOX = 'outbox';
// Where Expo's modules leave their own copies.
const LEFTOVERS = ['Print', 'ImagePicker', 'ImageManipulator'];

let filesMade = 0;

/** A place for a file in transit. Each has its own folder: a printer may still be reading its namesake. */
export function outboxFile(name: string): File {
  const folder = new Directory(Paths.cache, OUTBOX, `${Date.now()}-${filesMade++}`);
  folder.create({ intermediates: true });
  return new File(folder, safeFileName(name));
}

export async function putInOutbox({ name, bytes, mimeType }: OutgoingFile): Promise<StoredFile> {
  const file = outboxFile(name);
  await file.write(bytes);
  // Android writes as much as there is room for, and reports success.
  if (file.size < bytes.length) {
    file.delete();
    throw new Error('ENOSPC: the file was cut short');
  }
  return { uri: file.uri, mimeType };
}

/** Call at start-up. Printers and share targets read a file after the call that offered it has returned. */
export function clearOutbox(): void {
  try {
    for (const name of [OUTBOX, ...LEFTOVERS]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  } catch (error) {
    logError(error);
  }
}
