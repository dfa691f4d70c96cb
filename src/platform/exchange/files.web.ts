import { ok, type Result } from '@/domain/problem';
import { callDevice } from '@/platform/errors/device-call';

import { chooseFile, type FileLimit, type PickedFile } from './choose-file';
import { safeFileName } from './file-name';
import type { Handover, OutgoingFile } from './handover';

// The browser reads the file after the click, and does not say when it has finished.
const DOWNLOAD_GRACE_MS = 600_000;

export function pickFile(limit: FileLimit): Promise<Result<PickedFile | null>> {
  return chooseFile(limit, async ({ name, file }) => ({
    name,
    bytes: new Uint8Array(await file!.arrayBuffer()),
  }));
}

export function saveFile({ name, bytes, mimeType }: OutgoingFile): Promise<Result<Handover>> {
  return callDevice<Handover>('fileNotSaved', async () => {
    const href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: safeFileName(name) }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
    return ok('downloaded');
  });
}
