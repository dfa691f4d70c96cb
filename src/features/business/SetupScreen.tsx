import type { ReactElement } from 'react';

import { t } from '@/i18n/t';
import { Screen } from '@/ui/Screen';

export function SetupScreen(): ReactElement {
  return <Screen title={t('common.appName')}>{null}</Screen>;
}
