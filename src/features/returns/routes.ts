import type { Screens } from '../routes';

export interface ReturnsRoutes {
  RecordReturn: { passId: number; writeOff?: boolean };
}

export const returnsScreens: Screens<ReturnsRoutes> = {};
