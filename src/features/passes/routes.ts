import type { Screens } from '../routes';
import { DraftsScreen } from './DraftsScreen';

export interface PassesRoutes {
  /** Resumes a draft, repeats a pass, or replaces a mistaken pass as it is issued. */
  NewPass: { draftToken?: string; repeatOf?: number; reissueOf?: { id: number; reason: string } } | undefined;
  Drafts: undefined;
}

export const passesScreens: Screens<PassesRoutes> = { Drafts: DraftsScreen };
