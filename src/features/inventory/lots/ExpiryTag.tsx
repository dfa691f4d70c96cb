import type { ReactElement } from 'react';

import type { Day } from '@/domain/day';
import { expiringBy, isExpired } from '@/domain/items/lots';
import { t } from '@/i18n/t';
import { Tag } from '@/ui/controls/Tag';

/** Nothing, until the day is near. */
export function ExpiryTag({ expiresOn, today }: { expiresOn: Day | null; today: Day }): ReactElement | null {
  if (expiresOn === null || expiresOn > expiringBy(today)) return null;
  return isExpired(expiresOn, today) ? (
    <Tag tone="red" icon="alert-octagon" label={t('inventory.lots.expired')} />
  ) : (
    <Tag tone="amber" icon="calendar-alert" label={t('inventory.stock.expiring')} />
  );
}
