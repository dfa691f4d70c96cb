import type { Screens } from '@/routes';

import { PrinterHelpScreen } from './PrinterHelpScreen';
import { PrintSettingsScreen } from './PrintSettingsScreen';

export interface PrintingRoutes {
  PrintSettings: undefined;
  PrinterHelp: undefined;
}

export const printingScreens: Screens<PrintingRoutes> = {
  PrintSettings: () => PrintSettingsScreen,
  PrinterHelp: () => PrinterHelpScreen,
};
