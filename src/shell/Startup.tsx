import { useEffect, useState, type ReactNode } from 'react';

import { migrate } from '@/data/migrate';
import { MIGRATIONS } from '@/data/migration-list';
import { Store } from '@/data/store';
import { locale } from '@/i18n/locale';
import { openLiveDatabase } from '@/platform/live-database';
import { BooksProvider } from '@/ui/books/BooksProvider';
import { Loading } from '@/ui/states';

async function openStore(): Promise<Store> {
  const connection = await openLiveDatabase();
  await migrate(connection, MIGRATIONS);
  return new Store(connection, { now: Date.now, decimalMark: () => locale().decimalMark });
}

/** Opens the books, and shows its children once they are open. */
export function Startup({ children }: { children: ReactNode }): ReactNode {
  const [store, setStore] = useState<Store>();
  useEffect(() => void openStore().then(setStore), []);
  return store ? <BooksProvider store={store}>{children}</BooksProvider> : <Loading />;
}
