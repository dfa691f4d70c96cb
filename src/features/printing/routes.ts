import type { Screens } from '../routes';

export interface PrintingRoutes {
  Labels: { itemIds?: number[]; documentId?: number } | undefined;
  PrintSettings: undefined;
  PrinterHelp: undefined;
}

export const printingScreens: Screens<PrintingRoutes> = {};
