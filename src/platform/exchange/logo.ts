import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { ok, type Result } from '@/domain/problem';
import { oneAtATime } from '@/platform/errors/device-call';

// Unlike resize(), these bounds never enlarge a small picture.
const BOUNDS = { maxWidth: 400, maxHeight: 400 };

const openPhotoPicker = oneAtATime();

/** Gives the chosen picture as the data URI of a PNG. Null means that the user chose none. */
export function pickLogo(): Promise<Result<string | null>> {
  return openPhotoPicker<string | null>('logoUnreadable', async () => {
    const picture = (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets?.[0];
    if (!picture) return ok(null);
    const image = await ImageManipulator.manipulate(picture.uri, BOUNDS).renderAsync();
    const { base64 } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
    if (!base64) throw new Error('The logo was not encoded');
    return ok(`data:image/png;base64,${base64}`);
  });
}
