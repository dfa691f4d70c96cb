import { PRINT_LANGUAGE } from '@/data/language';
import { getPreference } from '@/data/preferences';
import { isSampleStore } from '@/data/sample-mark';
import type { Db } from '@/data/store';
import { printLanguage, type PrintLanguage } from '@/i18n/languages';

/** What every printout needs besides its content. */
export interface PrintContext extends PrintLanguage {
  /** Marks every page as a sample. */
  sample: boolean;
}

export async function getPrintContext(db: Db): Promise<PrintContext> {
  return {
    ...(await printLanguage(await getPreference(db, PRINT_LANGUAGE))),
    sample: await isSampleStore(db),
  };
}
