import type { ReactElement } from 'react';

import { t } from '@/i18n/t';
import { Tag } from '@/ui/controls/Tag';

export function CountAgainTag(): ReactElement {
  return <Tag tone="amber" icon="refresh" label={t('counts.countAgain')} />;
}
