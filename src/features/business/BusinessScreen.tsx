import type { ReactElement } from 'react';

import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useNotify } from '@/ui/overlays/Notices';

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
