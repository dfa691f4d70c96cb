import { t } from '@/i18n/t';
import { shareText } from '@/platform/exchange/share';
import { useBooks } from '@/ui/books/BooksProvider';
import { useAction } from '@/ui/hooks/useAction';
import { useNotify } from '@/ui/overlays/Notices';

import { readRecordText } from './stored-record';

export function useShareAsText(): (recordId: number) => void {
  const books = useBooks();
  const notify = useNotify();
  return useAction(async (id: number) => {
    const words = await books.read(readRecordText, id);
    const sent = words.ok ? await shareText(words.value) : words;
    if (sent.ok && sent.value === 'copied') notify(t('printing.textCopied'));
    return sent;
  }).run;
}
