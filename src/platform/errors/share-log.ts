import { Platform } from 'react-native';

import { ok, type Result } from '@/domain/problem';
import { appVersion } from '@/platform/device/app-version';
import type { Handover } from '@/platform/exchange/handover';
import { shareFile } from '@/platform/exchange/share';

import { callDevice } from './device-call';
import { logPages } from './log-pages';

export async function shareLog(): Promise<Result<Handover>> {
  const entries = await callDevice('fileUnreadable', async () => ok(logPages.read()));
  if (!entries.ok) return entries;
  const heading = `Gate Pass ${appVersion.name} (${appVersion.build}) on ${Platform.OS} ${Platform.Version}`;
  const bytes = new TextEncoder().encode(`${heading}\n\n${entries.value}`);
  return shareFile({ name: 'gate-pass-log.txt', mimeType: 'text/plain', bytes });
}
