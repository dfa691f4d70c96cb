import { Directory, File } from 'expo-file-system';

import { errorCode } from '@/platform/errors/device-errors';
import { logError } from '@/platform/errors/log';

import { numberedFileName } from './file-name';

// Folders outside the app, on phones. On Android one is a content:// URI, whose files have ids and not paths.

const PICKER_CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
const MAX_NAMESAKES = 999;

/** Null means that the user cancelled. */
export async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (PICKER_CANCELLED.includes(errorCode(error) ?? '')) return null;
    throw error;
  }
}

/** Android's ids start with the volume, as in `primary:Documents`. The top of a card has nothing after it. */
export function shownName({ name }: Directory | File): string {
  return name.replace(/^[^:]*:(?=.)/, '');
}

/** Half a file would pass for a whole one. Listing blocks the app for a moment, so nothing else lists. */
function removeHalfWritten(name: string, folder: Directory): void {
  try {
    const half = folder.list().find((entry) => entry instanceof File && shownName(entry) === name);
    half?.delete();
  } catch (error) {
    logError(error);
  }
}

/**
 * False if the name is taken. On iOS that must be checked beforehand, and on Android it shows only as an error from the
 * attempt.
 */
export async function putIfFree(file: File, folder: Directory, way: 'copy' | 'move'): Promise<boolean> {
  if (new File(folder, file.name).exists) return false;
  try {
    await file[way](folder);
    return true;
  } catch (error) {
    if (errorCode(error) === 'ERR_DESTINATION_ALREADY_EXISTS') return false;
    removeHalfWritten(file.name, folder);
    throw error;
  }
}

export async function copyBesideNamesakes(file: File, folder: Directory): Promise<void> {
  const { name } = file;
  try {
    for (let copy = 2; copy <= MAX_NAMESAKES; copy++) {
      if (await putIfFree(file, folder, 'copy')) return;
      file.rename(numberedFileName(name, copy));
    }
    throw new Error('No free name in the folder');
  } finally {
    if (file.name !== name) file.rename(name);
  }
}
