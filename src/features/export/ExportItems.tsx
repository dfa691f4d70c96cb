import type { ReactElement } from 'react';

import type { ItemQuery } from '@/data/item-search';
import { itemsTable } from '@/documents/tables/list-tables';
import { t } from '@/i18n/t';
import { useStore } from '@/ui/books/BooksProvider';

import { ExportMenu } from './ExportMenu';

export function ExportItems({ query }: { query: ItemQuery }): ReactElement {
  const store = useStore();
  return <ExportMenu name={t('exporting.items')} table={() => itemsTable(store, query)} />;
}
