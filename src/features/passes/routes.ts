import type { Screens } from '@/routes';

import { DraftsScreen } from './drafts/DraftsScreen';
import { NewPassScreen } from './NewPassScreen';
import { NewTransferScreen } from './NewTransferScreen';

export interface PassesRoutes {
  /** Resumes a draft, repeats a pass, or replaces a mistaken pass as it is issued. */
  NewPass: { draftToken?: string; repeatOf?: number; reissueOf?: { id: number; reason: string } } | undefined;
  NewTransfer: { draftToken?: string } | undefined;
  Drafts: undefined;
}

export const passesScreens: Screens<PassesRoutes> = {
  NewPass: () => NewPassScreen,
  NewTransfer: () => NewTransferScreen,
  Drafts: () => DraftsScreen,
};
