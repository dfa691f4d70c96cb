import type { ReactElement } from 'react';

import { getParty } from '@/data/parties/party-names';
import { t } from '@/i18n/t';
import type { ScreenProps } from '@/routes';
import { useRead } from '@/ui/books/reads';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState, Loaded } from '@/ui/layout/states';

import { PartyPane } from './PartyPane';

export function PartyScreen({ route }: ScreenProps<'Party'>): ReactElement {
  return (
    <Screen title={t('parties.one')} body="column">
      <Loaded read={useRead(getParty, route.params.id)}>
        {(party) =>
          party ? (
            <PartyPane key={party.id} party={party} />
          ) : (
            <EmptyState icon="account-multiple-outline" title={t('problems.partyMissing')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
