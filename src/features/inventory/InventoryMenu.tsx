import type { ReactElement } from 'react';

import { t } from '@/i18n/t';
import { ActionMenu } from '@/ui/ActionMenu';

import { useAppNavigation } from '../routes';

const ENTRIES = [
  { route: 'NewInward', label: 'inventory.inward', icon: 'truck-delivery-outline' },
  { route: 'Counts', label: 'inventory.counts', icon: 'clipboard-check-outline' },
  { route: 'Drafts', label: 'inventory.drafts', icon: 'file-edit-outline' },
  { route: 'Labels', label: 'inventory.labels', icon: 'barcode' },
  { route: 'Import', label: 'inventory.importItems', icon: 'file-import-outline' },
] as const;

/** The store's less frequent jobs. */
export function InventoryMenu(): ReactElement {
  const navigation = useAppNavigation();
  const choices = ENTRIES.map(({ route, label, icon }) => ({
    label: t(label),
    icon,
    onPress: () => navigation.navigate(route),
  }));
  return <ActionMenu label={t('common.more')} choices={choices} />;
}
