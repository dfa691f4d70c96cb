import type { ReactElement } from 'react';

import { Import, type Subject } from '../ImportScreen';

const PARTIES: Subject = {
  title: 'importing.parties.title',
  summary: 'importing.parties.done',
  leaveLabel: 'importing.parties.back',
  leave: (navigation) => navigation.goBack(),
  loadPreview: async () => (await import('./PartyPreview')).PartyPreview,
};

export const ImportPartiesScreen = (): ReactElement => <Import {...PARTIES} />;
