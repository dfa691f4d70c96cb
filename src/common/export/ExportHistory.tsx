import type { ReactElement } from 'react';

import type { HistoryFilter } from '@/data/records/history';
import { t } from '@/i18n/t';
import { linesTable } from '@/common/tables/lines-table';
import { historyTable } from '@/common/tables/list-tables';
import { useBooks } from '@/ui/books/BooksProvider';

import { ExportMenu } from './ExportMenu';

export function ExportHistory({ filter }: { filter: HistoryFilter }): ReactElement {
  const books = useBooks();
  return (
    <ExportMenu
      name={t('common.tabs.history')}
      table={() => historyTable(books, filter)}
      lines={{ name: t('history.everyLine.name'), table: () => linesTable(books, filter) }}
    />
  );
}
