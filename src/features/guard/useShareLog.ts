import { lightFormat } from 'date-fns/lightFormat';

import { LOG_SHARED_TO, logToShare } from '@/data/guard/log';
import { setPreference } from '@/data/settings/preferences';
import { MOST_LOG_ENTRIES, writeLogFile } from '@/domain/gate/log-file';
import { refuse } from '@/domain/problem';
import { shareFile } from '@/platform/exchange/share';
import { useBooks } from '@/ui/books/BooksProvider';
import { useAction } from '@/ui/hooks/useAction';

export function useShareLog(): (options: { whole: boolean }) => void {
  const books = useBooks();
  return useAction<[{ whole: boolean }], unknown>(async ({ whole }) => {
    const now = Date.now();
    const { entries, lastId } = await books.read(logToShare, { now, whole, most: MOST_LOG_ENTRIES });
    if (entries.length === 0) return refuse({ code: 'gateLogEmpty' });
    const shared = await shareFile({
      name: `gate-log-${lightFormat(now, 'yyyy-MM-dd-HHmm')}.json`,
      mimeType: 'application/json',
      bytes: await writeLogFile(entries, books.sha256),
    });
    return shared.ok
      ? books.write(setPreference<number>, { preference: LOG_SHARED_TO, value: lastId })
      : shared;
  }).run;
}
