import type { SeriesKind } from '@/domain/records/kinds';
import { t } from '@/i18n/t';

export function seriesName(kind: SeriesKind): string {
  return kind === 'returnable' ? t('passes.header.returnable') : t(`common.kind.${kind}`);
}
