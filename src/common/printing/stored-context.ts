import type { Db } from '@/data/books/books';
import { PRINT_LANGUAGE } from '@/data/settings/language';
import { getPreferences } from '@/data/settings/preferences';
import { SAMPLE_MARK } from '@/data/settings/sample-mark';
import { printContext, type PrintContext } from '@/printouts/print-context';

export async function getPrintContext(db: Db): Promise<PrintContext> {
  const [language, sample] = await getPreferences(db, PRINT_LANGUAGE, SAMPLE_MARK);
  return printContext(language, sample);
}
