import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { ok, refuse, type Result } from '@/domain/problem';
import { callDevice, oneAtATime } from '@/platform/errors/device-call';
import { logError } from '@/platform/errors/log';

import type { Handover, OutgoingFile, StoredFile } from './handover';
import { putInOutbox } from './outbox';

const openSheet = oneAtATime();

export function shareStoredFile({ uri, mimeType }: StoredFile): Promise<Result<Handover>> {
  return openSheet<Handover>('noShareTarget', async () => {
    if (!(await isAvailableAsync())) return refuse({ code: 'noShareTarget' });
    // Given a type, iOS adds that type's own extension to the name.
    await shareAsync(uri, Platform.OS === 'android' ? { mimeType } : {});
    return ok('offered');
  });
}

/** Opens the share sheet. The browser downloads the file instead. */
export async function shareFile(file: OutgoingFile): Promise<Result<Handover>> {
  const stored = await callDevice('fileNotSaved', async () => ok(await putInOutbox(file)));
  return stored.ok ? shareStoredFile(stored.value) : stored;
}

/** Opens the share sheet. The browser copies the text instead. */
export function shareText(message: string): Promise<Result<Handover>> {
  return openSheet<Handover>('noShareTarget', async () => {
    const answer = Share.share({ message });
    // iOS never answers if the user chooses a target and then backs out of it. Android answers as its sheet opens.
    if (Platform.OS === 'ios') answer.catch(logError);
    else await answer;
    return ok('offered');
  });
}
