import type { Screens } from '@/routes';

import { RecordScreen } from './RecordScreen';

export interface HistoryRoutes {
  Record: { id: number };
}

export const historyScreens: Screens<HistoryRoutes> = { Record: () => RecordScreen };
