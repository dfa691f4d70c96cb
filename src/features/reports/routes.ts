import type { Screens } from '../routes';

export interface ReportsRoutes {
  Verify: undefined;
}

export const reportsScreens: Screens<ReportsRoutes> = {};
