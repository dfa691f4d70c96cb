import type { Screens } from '../routes';

export interface CountsRoutes {
  Counts: undefined;
}

export const countsScreens: Screens<CountsRoutes> = {};
