import type { ReactElement } from 'react';

import type { HistoryFilter } from '@/data/history';
import { historyTable } from '@/documents/tables/list-tables';
import { t } from '@/i18n/t';
import { useStore } from '@/ui/books/BooksProvider';

import { ExportMenu } from './ExportMenu';

export function ExportHistory({ filter }: { filter: HistoryFilter }): ReactElement {
  const store = useStore();
  return <ExportMenu name={t('common.tabs.history')} table={() => historyTable(store, filter)} />;
}
