import type { Screens } from '@/routes';

import { ReturnScreen } from './ReturnScreen';

export interface ReturnsRoutes {
  RecordReturn: { passId: number; writeOff?: boolean };
}

export const returnsScreens: Screens<ReturnsRoutes> = { RecordReturn: () => ReturnScreen };
