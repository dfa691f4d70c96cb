const DAILY_JOBS = [
  { route: 'NewInward', label: 'inventory.inward', icon: 'truck-delivery-outline' },
  { route: 'NewTransfer', label: 'common.kind.transfer', icon: 'swap-horizontal' },
  { route: 'Counts', label: 'inventory.counts', icon: 'clipboard-check-outline' },
] as const;

export function dailyJobs(severalStores: boolean): (typeof DAILY_JOBS)[number][] {
  return DAILY_JOBS.filter(({ route }) => severalStores || route !== 'NewTransfer');
}

export const OTHER_JOBS = [
  { route: 'Drafts', label: 'inventory.drafts', icon: 'file-edit-outline' },
  { route: 'Parties', label: 'parties.title', icon: 'account-multiple-outline' },
  { route: 'Labels', label: 'inventory.labels', icon: 'barcode' },
  { route: 'Import', label: 'inventory.importItems', icon: 'file-import-outline' },
  { route: 'ArchivedItems', label: 'inventory.archive.title', icon: 'archive-outline' },
] as const;
