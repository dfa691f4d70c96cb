import { ok, type Result } from '@/domain/problem';
import { callDevice } from '@/platform/errors/device-call';

import type { Handover } from './handover';

export { saveFile as shareFile } from './files.web';

export function shareText(message: string): Promise<Result<Handover>> {
  return callDevice<Handover>('noShareTarget', async () => {
    await navigator.clipboard.writeText(message);
    return ok('copied');
  });
}
