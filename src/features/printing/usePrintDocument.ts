import { readRecordPages } from '@/documents/records/stored-record';
import type { Result } from '@/domain/problem';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import type { Handover } from '@/platform/exchange/handover';
import { printHtml } from '@/platform/exchange/print';
import { useStore } from '@/ui/books/BooksProvider';
import { useNotify } from '@/ui/Notices';
import { attempt } from '@/ui/useAction';

/** For "Issue and print". It outlives its screen, and a failure says that the record is issued all the same. */
export function usePrintDocument(): (documentId: number) => Promise<Result<Handover>> {
  const store = useStore();
  const notify = useNotify();
  return async (id) => {
    const result = await attempt(async () => {
      const pages = await store.read(readRecordPages, { id });
      return pages.ok ? printHtml(pages.value) : pages;
    });
    if (!result.ok) {
      const problem = result.problems.map(describeProblem).join(' ');
      notify(t('printing.issuedNotPrinted', { problem }), 'error');
    }
    return result;
  };
}
