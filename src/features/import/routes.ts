import type { Screens } from '@/routes';

import { ImportPartiesScreen, ImportScreen } from './ImportScreen';

export interface ImportRoutes {
  Import: undefined;
  ImportParties: undefined;
}

export const importScreens: Screens<ImportRoutes> = {
  Import: () => ImportScreen,
  ImportParties: () => ImportPartiesScreen,
};
