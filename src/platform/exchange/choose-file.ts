import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

import { ok, refuse, type Result } from '@/domain/problem';
import { oneAtATime } from '@/platform/errors/device-call';

export interface FileLimit {
  maxBytes: number;
}

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

interface Handling {
  /** Gives the size of a file for which the picker gave none. */
  measure?(file: DocumentPickerAsset): number;
  /** Called once the file has been read or refused. */
  release?(file: DocumentPickerAsset): void;
}

const openPicker = oneAtATime();

/** Lets the user choose a file, and reads it only if it is within the limit. Null means cancelled. */
export function chooseFile<T>(
  { maxBytes }: FileLimit,
  read: (file: DocumentPickerAsset) => Promise<T>,
  { measure, release }: Handling = {},
): Promise<Result<T | null>> {
  return openPicker<T | null>('fileUnreadable', async () => {
    // Any type is offered, because phones mislabel CSV files and backups.
    const file = (await getDocumentAsync({ copyToCacheDirectory: false, base64: false })).assets?.[0];
    if (!file) return ok(null);
    try {
      if ((file.size ?? measure?.(file) ?? 0) > maxBytes)
        return refuse({ code: 'pickedFileTooLarge', limitMb: Math.floor(maxBytes / bytesPerMb(maxBytes)) });
      return ok(await read(file));
    } finally {
      release?.(file);
    }
  });
}

// A limit of 20 MB reads as 20, whichever megabyte it was set in.
const bytesPerMb = (limit: number): number => (limit % 2 ** 20 === 0 ? 2 ** 20 : 1_000_000);
