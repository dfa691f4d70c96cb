import type { ReactElement } from 'react';

import { t } from '@/i18n/t';
import { useNotify } from '@/ui/Notices';

import { useAppNavigation } from '../routes';
import { BusinessForm } from './BusinessForm';

export function BusinessScreen(): ReactElement {
  const navigation = useAppNavigation();
  const notify = useNotify();
  const saved = (): void => {
    notify(t('settings.business.saved'));
    navigation.goBack();
  };
  return <BusinessForm onSaved={saved} />;
}
