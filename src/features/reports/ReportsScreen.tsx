import type { ReactElement } from 'react';

import { t } from '@/i18n/t';
import { Screen } from '@/ui/Screen';

export function ReportsScreen(): ReactElement {
  return <Screen title={t('common.tabs.reports')}>{null}</Screen>;
}
