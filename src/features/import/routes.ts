import type { Screens } from '../routes';

export interface ImportRoutes {
  Import: undefined;
}

export const importScreens: Screens<ImportRoutes> = {};
