import type { Screens } from '../routes';

export interface SettingsRoutes {
  Business: undefined;
  Numbering: undefined;
  About: undefined;
}

export const settingsScreens: Screens<SettingsRoutes> = {};
