import { Platform } from 'react-native';
import { ok, type Result } from '@/domain/problem';
import { appVersion } from './app-version';
import { callDevice } from './device-call';
import type { Handover } from './handover';
import { logPages } from './log-pages';
import { shareFile } from './share';

export async function shareLog(): Promise<Result<Handover>> {
  const entries = await callDevice('fileUnreadable', async () => ok(logPages.read()));
  if (!entries.ok) return entries;
  const heading = `Gate Pass ${appVersion.name} (${appVersion.build}) on ${Platform.OS} ${Platform.Version}`;
  const bytes = new TextEncoder().encode(`${heading}\n\n${entries.value}`);
  return shareFile({ name: 'gate-pass-log.txt', mimeType: 'text/plain', bytes });
}
