import { backupScreens } from '@/features/backup/routes';
import { countsScreens } from '@/features/counts/routes';
import { gateScreens } from '@/features/gate/routes';
import { guardScreens } from '@/features/guard/routes';
import { historyScreens } from '@/features/history/routes';
import { importScreens } from '@/features/import/routes';
import { inventoryScreens } from '@/features/inventory/routes';
import { inwardScreens } from '@/features/inward/routes';
import { labelsScreens } from '@/features/labels/routes';
import { partiesScreens } from '@/features/parties/routes';
import { passesScreens } from '@/features/passes/routes';
import { printingScreens } from '@/features/printing/routes';
import { reportsScreens } from '@/features/reports/routes';
import { returnsScreens } from '@/features/returns/routes';
import { settingsScreens } from '@/features/settings/routes';

/** Every screen above the tabs. */
export const stackScreens = {
  ...backupScreens,
  ...countsScreens,
  ...gateScreens,
  ...guardScreens,
  ...historyScreens,
  ...importScreens,
  ...inventoryScreens,
  ...inwardScreens,
  ...labelsScreens,
  ...partiesScreens,
  ...passesScreens,
  ...printingScreens,
  ...reportsScreens,
  ...returnsScreens,
  ...settingsScreens,
};
