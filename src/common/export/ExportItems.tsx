import type { ReactElement } from 'react';

import type { ItemQuery } from '@/data/items/item-search';
import { t } from '@/i18n/t';
import { itemsTable } from '@/common/tables/items-table';
import { useBooks } from '@/ui/books/BooksProvider';

import { ExportMenu } from './ExportMenu';

export function ExportItems({ query }: { query: ItemQuery }): ReactElement {
  const books = useBooks();
  return <ExportMenu name={t('exporting.items')} table={() => itemsTable(books, query)} />;
}
