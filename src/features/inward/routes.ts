import type { Screens } from '@/routes';

import { NewInwardScreen } from './NewInwardScreen';

export interface InwardRoutes {
  NewInward: { draftToken?: string } | undefined;
}

export const inwardScreens: Screens<InwardRoutes> = { NewInward: () => NewInwardScreen };
