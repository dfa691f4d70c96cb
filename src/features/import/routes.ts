import type { Screens } from '@/routes';

import { ImportScreen } from './ImportScreen';

export interface ImportRoutes {
  Import: undefined;
}

export const importScreens: Screens<ImportRoutes> = { Import: ImportScreen };
