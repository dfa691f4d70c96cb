import type { ReactElement } from 'react';

import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { Button } from '@/ui/controls/Button';
import { ButtonRow } from '@/ui/layout/layout';

import { BusinessForm } from './BusinessForm';
import { Welcome } from './Welcome';
import { UseAsGuardButton } from '../guard/UseAsGuardButton';
import { TrySampleButton } from '../sample/SampleSwitch';

/** The first run. Saving makes a business, and the navigator then shows Inventory in this screen's place. */
export function SetupScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <BusinessForm>
      <Welcome />
      <ButtonRow>
        <TrySampleButton />
        <Button grow label={t('settings.business.restore')} onPress={() => navigation.navigate('Restore')} />
        <UseAsGuardButton />
      </ButtonRow>
    </BusinessForm>
  );
}
