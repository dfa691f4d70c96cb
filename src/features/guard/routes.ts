import type { Screens } from '@/routes';

import { PairingsScreen } from './PairingsScreen';

export interface GuardRoutes {
  Pairings: undefined;
}

export const guardScreens: Screens<GuardRoutes> = { Pairings: () => PairingsScreen };
