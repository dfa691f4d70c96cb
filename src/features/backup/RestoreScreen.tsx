import type { ReactElement } from 'react';

import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useBooks } from '@/ui/books/BooksProvider';
import { EmptyState } from '@/ui/layout/states';

import { OwnBooksOnly } from './OwnBooksOnly';
import { RestoreFlow } from './RestoreFlow';
import { useDeviceNotes } from './useDeviceNotes';

export function RestoreScreen(): ReactElement {
  const books = useBooks();
  const navigation = useAppNavigation();
  const isDamaged = useDeviceNotes().health?.isDamaged ?? false;
  // The screens below hold ids from the old books. On first run there is no Home yet, and it arrives by itself.
  const startAfresh = (): void => {
    if (navigation.getState().routeNames.includes('Home')) navigation.reset({ routes: [{ name: 'Home' }] });
  };
  return (
    <OwnBooksOnly title={t('backup.restore')}>
      <RestoreFlow title={t('backup.restore')} target={books} isDamaged={isDamaged} onRestored={startAfresh}>
        {isDamaged ? (
          <EmptyState
            icon="alert-circle-outline"
            title={t('backup.choose.title')}
            body={t('backup.choose.damaged')}
          />
        ) : (
          <EmptyState
            icon="backup-restore"
            title={t('backup.choose.title')}
            body={t('backup.choose.intro')}
          />
        )}
      </RestoreFlow>
    </OwnBooksOnly>
  );
}
