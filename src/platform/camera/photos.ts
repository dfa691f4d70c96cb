import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { logError } from '@/platform/errors/log';

const BOUNDS = { maxWidth: 2800, maxHeight: 2800 };

/** Gives a picture from the photo picker as a data URI, and keeps no copy. Null means that the user chose none. */
export async function pickPhoto(): Promise<string | null> {
  const picked = (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets?.[0];
  if (!picked) return null;
  const copies = [new File(picked.uri)];
  try {
    const image = await ImageManipulator.manipulate(picked.uri, BOUNDS).renderAsync();
    const { uri, base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9, base64: true });
    copies.push(new File(uri));
    return `data:image/jpeg;base64,${base64}`;
  } finally {
    for (const copy of copies) copy.delete();
  }
}

/**
 * Deletes the photos that Android's camera app took for the web view. They are in the app's folder on the shared
 * storage, which Expo does not name, but which has the same user and package as the private one.
 */
export function forgetPhotos(): void {
  const [, user = '0', app] = /\/(?:user\/(\d+)|data)\/([^/]+)\/files\//.exec(Paths.document.uri) ?? [];
  if (Platform.OS !== 'android' || !app) return;
  try {
    const folder = new Directory(`file:///storage/emulated/${user}/Android/data/${app}/files`);
    if (!folder.exists) return;
    for (const entry of folder.list()) if (/^image-.*\.jpg$/.test(entry.name)) entry.delete();
  } catch (error) {
    logError(error);
  }
}
