import type { BookRecord } from '@/domain/records/record';
import { isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';

/** What stands in the place of a party on a transfer. */
export function describeRoute({
  storeName,
  toStoreName,
}: Pick<BookRecord, 'storeName' | 'toStoreName'>): string {
  return t('history.route', { store: isolated(storeName), other: isolated(toStoreName) });
}
