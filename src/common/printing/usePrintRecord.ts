import type { Result } from '@/domain/problem';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import type { Handover } from '@/platform/exchange/handover';
import { printHtml } from '@/platform/exchange/print';
import { readRecordPages } from './stored-record';
import { useBooks } from '@/ui/books/BooksProvider';
import { attempt } from '@/ui/hooks/useAction';
import { useNotify } from '@/ui/overlays/Notices';

/** For "Issue and print". It outlives its screen, and a failure says that the record is issued all the same. */
export function usePrintRecord(): (recordId: number) => Promise<Result<Handover>> {
  const books = useBooks();
  const notify = useNotify();
  return async (id) => {
    const result = await attempt(async () => {
      const pages = await books.read(readRecordPages, { id });
      return pages.ok ? printHtml(pages.value) : pages;
    });
    if (!result.ok) {
      const problem = result.problems.map(describeProblem).join(' ');
      notify(t('printing.issuedNotPrinted', { problem }), 'error');
    }
    return result;
  };
}
