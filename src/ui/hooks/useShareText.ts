import type { Result } from '@/domain/problem';
import { t } from '@/i18n/t';
import { shareText } from '@/platform/exchange/share';
import { useAction } from '@/ui/hooks/useAction';
import { useNotify } from '@/ui/overlays/Notices';

/** Offers a text to other apps. A browser copies it instead, and says so. */
export function useShareText<Args extends unknown[]>(
  write: (...args: Args) => Promise<Result<string>>,
): (...args: Args) => void {
  const notify = useNotify();
  return useAction(async (...args: Args) => {
    const words = await write(...args);
    const sent = words.ok ? await shareText(words.value) : words;
    if (sent.ok && sent.value === 'copied') notify(t('printing.textCopied'));
    return sent;
  }).run;
}
