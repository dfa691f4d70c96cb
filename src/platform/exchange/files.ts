import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { ok, type Result } from '@/domain/problem';
import { callDevice, oneAtATime } from '@/platform/errors/device-call';
import { logError } from '@/platform/errors/log';

import { chooseFile, type FileLimit, type PickedFile } from './choose-file';
import { copyBesideNamesakes, pickFolder } from './folders';
import type { Handover, OutgoingFile, StoredFile } from './handover';
import { outboxFile, putInOutbox } from './outbox';

const openFolderPicker = oneAtATime();

// Some of Android's providers do not tell the picker a file's size.
const measure = ({ uri }: DocumentPickerAsset): number => new File(uri).size;

/** iOS hands the app a copy of the file, which nothing else removes. Android hands it the user's own. */
function release({ uri }: DocumentPickerAsset): void {
  try {
    if (Platform.OS === 'ios') new File(uri).delete();
  } catch (error) {
    logError(error);
  }
}

/** Null means that the user cancelled. */
export function pickFile(limit: FileLimit): Promise<Result<PickedFile | null>> {
  const read = async ({ name, uri }: DocumentPickerAsset): Promise<PickedFile> => ({
    name,
    bytes: await new File(uri).bytes(),
  });
  return chooseFile(limit, read, { measure, release });
}

/** Phones only. For a file too large to hold in memory: gives a copy of it that lasts until the next start. */
export function pickStoredFile(limit: FileLimit): Promise<Result<{ name: string; uri: string } | null>> {
  const copyIn = async ({ name, uri }: DocumentPickerAsset) => {
    const copy = outboxFile('picked');
    await new File(uri).copy(copy);
    return { name, uri: copy.uri };
  };
  return chooseFile(limit, copyIn, { measure, release });
}

/** Asks for a folder and saves the file there, beside any namesake. The browser downloads it instead. */
export async function saveFile(file: OutgoingFile): Promise<Result<Handover>> {
  const stored = await callDevice('fileNotSaved', async () => ok(await putInOutbox(file)));
  return stored.ok ? saveStoredFile(stored.value) : stored;
}

/** Phones only. */
export function saveStoredFile({ uri }: StoredFile): Promise<Result<Handover>> {
  return openFolderPicker<Handover>('fileNotSaved', async () => {
    const folder = await pickFolder();
    if (!folder) return ok('cancelled');
    await copyBesideNamesakes(new File(uri), folder);
    return ok('saved');
  });
}
