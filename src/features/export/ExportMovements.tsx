import type { ReactElement } from 'react';

import { movementsTable } from '@/documents/tables/list-tables';
import type { StockItem } from '@/domain/stock';
import { t } from '@/i18n/t';
import { useStore } from '@/ui/books/BooksProvider';

import { ExportMenu } from './ExportMenu';

export function ExportMovements({ item }: { item: StockItem }): ReactElement {
  const store = useStore();
  return (
    <ExportMenu
      label={t('exporting.movements.menu')}
      name={t('exporting.movements.name', { sku: item.sku })}
      table={() => movementsTable(store, item.id, item.unit.code)}
    />
  );
}
