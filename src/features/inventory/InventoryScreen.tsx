import type { ReactElement } from 'react';

import { t } from '@/i18n/t';
import { Screen } from '@/ui/Screen';

export function InventoryScreen(): ReactElement {
  return <Screen title={t('common.tabs.inventory')}>{null}</Screen>;
}
