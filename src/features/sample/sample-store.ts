import { Books } from '@/data/books/books';
import { migrate } from '@/data/books/migrate';
import { MIGRATIONS } from '@/data/books/migration-list';
import { APP_LANGUAGE } from '@/data/settings/language';
import { setPreference } from '@/data/settings/preferences';
import { SAMPLE_MARK } from '@/data/settings/sample-mark';
import type { Language } from '@/domain/language';
import { currentLanguage } from '@/i18n/languages';
import { locale } from '@/i18n/locale';
import { closeDatabase, openScratchDatabase } from '@/platform/books/database';
import { sha256 } from '@/platform/device/sha256';

import { tradeForAMonth } from './sample-month';

/** Books of their own, in memory, so that nothing done in them can touch real records or numbers. */
export async function openSampleStore(): Promise<{ books: Books; close(): Promise<void> }> {
  const connection = await openScratchDatabase();
  await migrate(connection, MIGRATIONS, { sha256 });
  let pastTime: number | undefined;
  const books = new Books(connection, {
    now: () => pastTime ?? Date.now(),
    decimalMark: () => locale().decimalMark,
    sha256,
  });
  await books.write(setPreference<boolean>, { preference: SAMPLE_MARK, value: true });
  await books.write(setPreference<Language | null>, { preference: APP_LANGUAGE, value: currentLanguage() });
  await tradeForAMonth(books, (time) => (pastTime = time));
  pastTime = undefined;
  return { books, close: () => books.borrow(closeDatabase) };
}
