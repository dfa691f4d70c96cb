import type { Screens } from '../routes';

export interface HistoryRoutes {
  Document: { id: number };
}

export const historyScreens: Screens<HistoryRoutes> = {};
