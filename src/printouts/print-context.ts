import type { Language } from '@/domain/language';
import { printLanguage, type PrintLanguage } from '@/i18n/languages';
import { locale, setLocale } from '@/i18n/locale';
import { hasRightToLeft } from '@/i18n/order';

/** What every printout needs besides its content. */
export interface PrintContext extends PrintLanguage {
  /** Marks every page as a sample. */
  sample: boolean;
  /** For dates and numbers, where the device's would not suit the language. */
  localeTag?: string;
}

/** An English pass from an Arabic phone is for someone who may read neither its months nor its digits. */
function localeTagFor(language: Language | null): string | undefined {
  const [own, ...subtags] = locale().tag.split('-u-')[0]!.split('-');
  if (language === null || language === own) return undefined;
  const region = subtags.filter((subtag) => /^([A-Z]{2}|\d{3})$/.test(subtag));
  return [language, ...region, 'u-ca-gregory'].join('-');
}

/** Null stands for the app's own language. */
export async function printContext(language: Language | null, sample: boolean): Promise<PrintContext> {
  return { ...(await printLanguage(language)), sample, localeTag: localeTagFor(language) };
}

/** Has every date and number formatted for the printout while `write` runs, which must not await anything. */
export function inPrintLocale<T>({ localeTag }: PrintContext, write: () => T): T {
  const device = locale();
  setLocale({ ...device, tag: localeTag ?? device.tag });
  try {
    return write();
  } finally {
    setLocale(device);
  }
}

/** Keeps a value from trading places with the words around it, where either runs from right to left. */
export function inOwnOrder(value: string, { direction }: PrintContext): string {
  return direction === 'rtl' || hasRightToLeft(value) ? `\u2068${value}\u2069` : value;
}
