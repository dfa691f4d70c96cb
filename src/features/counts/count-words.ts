import type { CountProgress, OpenCount } from '@/data/counts/count-lines';
import { t } from '@/i18n/t';

export function describeScope({ category }: OpenCount): string {
  return category ?? t('counts.allItems');
}

export function describeProgress({ counted, uncounted }: CountProgress): string {
  return t('counts.progress', { counted, total: counted + uncounted });
}
