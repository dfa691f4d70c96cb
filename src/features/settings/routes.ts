import type { Screens } from '@/routes';

import { AboutScreen } from './AboutScreen';
import { BusinessScreen } from '../business/BusinessScreen';
import { NumberingScreen } from '../business/NumberingScreen';

export interface SettingsRoutes {
  Business: undefined;
  Numbering: undefined;
  About: undefined;
}

export const settingsScreens: Screens<SettingsRoutes> = {
  Business: () => BusinessScreen,
  Numbering: () => NumberingScreen,
  About: () => AboutScreen,
};
