import type { ReactElement } from 'react';

import { t } from '@/i18n/t';
import { Screen } from '@/ui/Screen';

export function HistoryScreen(): ReactElement {
  return <Screen title={t('common.tabs.history')}>{null}</Screen>;
}
