import { useState, type ReactElement } from 'react';

import { listSavedParties } from '@/data/parties/party-list';
import { getParty, type SavedParty } from '@/data/parties/party-names';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useAppNavigation, type ScreenProps } from '@/routes';
import { usePages, useRead } from '@/ui/books/reads';
import { SearchBox } from '@/ui/controls/SearchBox';
import { PagedList } from '@/ui/layout/PagedList';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState } from '@/ui/layout/states';

import { MergeDialog } from './MergeDialog';
import { PartyListRow } from './PartyListRow';

/** Chooses the party that another is merged into. */
export function MergePartyScreen({ route }: ScreenProps<'MergeParty'>): ReactElement {
  const { id } = route.params;
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const [staying, setStaying] = useState<SavedParty>();
  const going = useRead(getParty, id).data;
  const pages = usePages(listSavedParties, { search, exceptId: id });
  const close = (): void => setStaying(undefined);
  return (
    <Screen
      title={t('parties.merge.title')}
      subtitle={going ? inOneLine(going.name, going.company) : undefined}
      body="column"
    >
      <SearchBox label={t('parties.merge.search')} value={search} onChangeText={setSearch} />
      <PagedList
        pages={pages}
        keyExtractor={(party) => String(party.id)}
        renderItem={({ item }) => <PartyListRow party={item} onPress={() => setStaying(item)} />}
        ListEmptyComponent={
          <EmptyState icon="magnify" title={t('parties.noMatch')} body={t('parties.noMatchHelp')} />
        }
      />
      {going && staying && (
        <MergeDialog
          going={going}
          staying={staying}
          onMerged={() => {
            close();
            navigation.goBack();
          }}
          onClose={close}
        />
      )}
    </Screen>
  );
}
