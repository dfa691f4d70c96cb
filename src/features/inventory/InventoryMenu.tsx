import { memo, type ReactElement } from 'react';

import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { ActionMenu } from '@/ui/overlays/ActionMenu';

import { dailyJobs, OTHER_JOBS } from './jobs';

/** Every job, also those whose shortcut is out of sight. */
export const InventoryMenu = memo(function InventoryMenu({
  severalStores,
}: {
  severalStores: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  const choices = [...dailyJobs(severalStores), ...OTHER_JOBS].map(({ route, label, icon }) => ({
    label: t(label),
    icon,
    onPress: () => navigation.navigate(route),
  }));
  return <ActionMenu label={t('common.more')} choices={choices} />;
});
