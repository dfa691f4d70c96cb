import type { LabelSource } from '@/data/labels';

import type { Screens } from '../routes';
import { LabelsScreen } from './LabelsScreen';
import { PrinterHelpScreen } from './PrinterHelpScreen';
import { PrintSettingsScreen } from './PrintSettingsScreen';

export interface PrintingRoutes {
  Labels: LabelSource | undefined;
  PrintSettings: undefined;
  PrinterHelp: undefined;
}

export const printingScreens: Screens<PrintingRoutes> = {
  Labels: LabelsScreen,
  PrintSettings: PrintSettingsScreen,
  PrinterHelp: PrinterHelpScreen,
};
