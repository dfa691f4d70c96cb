import type { Screens } from '@/routes';

import { VerifyScreen } from './VerifyScreen';

export interface GateRoutes {
  Verify: undefined;
}

export const gateScreens: Screens<GateRoutes> = { Verify: VerifyScreen };
