import type { Screens } from '../routes';

export interface InwardRoutes {
  NewInward: { draftToken?: string } | undefined;
}

export const inwardScreens: Screens<InwardRoutes> = {};
