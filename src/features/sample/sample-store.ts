import { APP_LANGUAGE } from '@/data/language';
import { migrate } from '@/data/migrate';
import { MIGRATIONS } from '@/data/migration-list';
import { setPreference } from '@/data/preferences';
import { SAMPLE_MARK } from '@/data/sample-mark';
import { Store } from '@/data/store';
import type { Language } from '@/domain/language';
import { currentLanguage } from '@/i18n/languages';
import { locale } from '@/i18n/locale';
import { closeDatabase, openScratchDatabase } from '@/platform/books/database';

import { tradeForAMonth } from './sample-month';

/** Books of their own, in memory, so that nothing done in them can touch real records or numbers. */
export async function openSampleStore(): Promise<{ store: Store; close(): Promise<void> }> {
  const connection = await openScratchDatabase();
  await migrate(connection, MIGRATIONS);
  let pastTime: number | undefined;
  const store = new Store(connection, {
    now: () => pastTime ?? Date.now(),
    decimalMark: () => locale().decimalMark,
  });
  await store.write(setPreference<boolean>, { preference: SAMPLE_MARK, value: true });
  await store.write(setPreference<Language | null>, { preference: APP_LANGUAGE, value: currentLanguage() });
  await tradeForAMonth(store, (time) => (pastTime = time));
  pastTime = undefined;
  return { store, close: () => store.borrow(closeDatabase) };
}
