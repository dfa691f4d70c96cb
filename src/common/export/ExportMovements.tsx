import type { ReactElement } from 'react';

import type { StockItem } from '@/domain/items/stock';
import { t } from '@/i18n/t';
import { movementsTable } from '@/common/tables/list-tables';
import { useBooks } from '@/ui/books/BooksProvider';

import { ExportMenu } from './ExportMenu';

export function ExportMovements({ item }: { item: StockItem }): ReactElement {
  const books = useBooks();
  return (
    <ExportMenu
      label={t('exporting.movements.menu')}
      name={t('exporting.movements.name', { sku: item.sku })}
      table={() => movementsTable(books, item.id, item.unit.code)}
    />
  );
}
