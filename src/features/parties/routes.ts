import type { Screens } from '@/routes';

import { MergePartyScreen } from './MergePartyScreen';
import { PartiesScreen } from './PartiesScreen';
import { PartyScreen } from './PartyScreen';

export interface PartiesRoutes {
  Parties: undefined;
  Party: { id: number };
  MergeParty: { id: number };
}

export const partiesScreens: Screens<PartiesRoutes> = {
  Parties: () => PartiesScreen,
  Party: () => PartyScreen,
  MergeParty: () => MergePartyScreen,
};
