import type { Screens } from '@/routes';

import { ImportScreen } from './ImportScreen';
import { ImportPartiesScreen } from './parties/ImportPartiesScreen';

export interface ImportRoutes {
  Import: undefined;
  ImportParties: undefined;
}

export const importScreens: Screens<ImportRoutes> = {
  Import: () => ImportScreen,
  ImportParties: () => ImportPartiesScreen,
};
