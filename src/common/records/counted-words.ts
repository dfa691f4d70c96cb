import type { Counted } from '@/domain/records/take-up';
import { isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';

/** Such as "Cement and 2 more". */
export function countedItems(counted: readonly Counted[]): string {
  const [first = '', ...others] = new Set(counted.map(({ item }) => item));
  const item = isolated(first);
  return others.length > 0 ? t('history.andMore', { goods: item, more: others.length }) : item;
}
