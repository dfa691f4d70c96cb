import type { Screens } from '@/routes';

import { PairGuardScreen } from './PairGuardScreen';
import { TakeLogScreen } from './TakeLogScreen';
import { VerifyScreen } from './VerifyScreen';

export interface GateRoutes {
  Verify: undefined;
  PairGuard: undefined;
  TakeLog: undefined;
}

export const gateScreens: Screens<GateRoutes> = {
  Verify: () => VerifyScreen,
  PairGuard: () => PairGuardScreen,
  TakeLog: () => TakeLogScreen,
};
