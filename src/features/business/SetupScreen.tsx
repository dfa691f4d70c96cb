import type { ReactElement } from 'react';

import { t } from '@/i18n/t';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/layout';

import { useAppNavigation } from '../routes';
import { TrySampleButton } from '../sample/SampleSwitch';
import { AppLanguageMenu } from '../settings/LanguageMenus';
import { BusinessForm } from './BusinessForm';

/** The first run. Saving makes a business, and the navigator then shows Inventory in this screen's place. */
export function SetupScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <BusinessForm actions={<AppLanguageMenu />}>
      <ButtonRow>
        <TrySampleButton />
        <Button grow label={t('settings.business.restore')} onPress={() => navigation.navigate('Restore')} />
      </ButtonRow>
    </BusinessForm>
  );
}
