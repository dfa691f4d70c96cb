import type { ReactElement } from 'react';

import { partiesTable } from '@/common/tables/parties-table';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';

import { ExportMenu } from './ExportMenu';

export function ExportParties(): ReactElement {
  const books = useBooks();
  return <ExportMenu name={t('parties.title')} table={() => partiesTable(books)} />;
}
