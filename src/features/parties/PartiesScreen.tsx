import { useState, type ReactElement } from 'react';

import { ExportParties } from '@/common/export/ExportParties';
import { listSavedParties, type PartyFilter } from '@/data/parties/party-list';
import { getParty } from '@/data/parties/party-names';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { usePages, useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { ChipBar, ChoiceChips } from '@/ui/controls/Chips';
import { IconButton } from '@/ui/controls/IconButton';
import { SearchBox } from '@/ui/controls/SearchBox';
import { usePanes } from '@/ui/layout/breakpoints';
import { TwoPanes } from '@/ui/layout/layout';
import { PagedList } from '@/ui/layout/PagedList';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState } from '@/ui/layout/states';

import { PartyDialog } from './PartyDialog';
import { PartyListRow } from './PartyListRow';
import { PartyPane } from './PartyPane';

const SHOWS = ['all', 'holding', 'hidden'] as const;
type Show = (typeof SHOWS)[number];

/** A hidden party is still found by a search, and hiding one never hides that it holds goods. */
function filterOf(show: Show, search: string): PartyFilter {
  if (show === 'holding') return { search, holding: true };
  return show === 'all' && search.trim() !== '' ? { search } : { search, hidden: show === 'hidden' };
}

/** The filters that would list somebody, and the one that is chosen. */
function useShows(chosen: Show): Show[] {
  const holding = useRead(listSavedParties, { holding: true, size: 1 }).data;
  const hidden = useRead(listSavedParties, { hidden: true, size: 1 }).data;
  return SHOWS.filter((show) => show === 'all' || show === chosen || { holding, hidden }[show]?.rows.length);
}

export function PartiesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { twoPane } = usePanes();
  const [search, setSearch] = useState('');
  const [show, setShow] = useState<Show>('all');
  const shows = useShows(show);
  const [adding, setAdding] = useState(false);
  const pages = usePages(listSavedParties, filterOf(show, search));

  // The party beside the list stays there while it is renamed, merged or hidden, which all move its row.
  const [chosenId, setChosenId] = useState<number>();
  const first = pages.data?.[0];
  if (chosenId === undefined && first) setChosenId(first.id);
  const beside = useRead(getParty, chosenId ?? 0, { enabled: twoPane }).data;
  const open = twoPane ? setChosenId : (id: number) => navigation.push('Party', { id });

  const list = (
    <>
      <SearchBox label={t('parties.search')} value={search} onChangeText={setSearch} />
      {shows.length > 1 && (
        <ChipBar>
          <ChoiceChips
            choices={shows.map((value) => ({ value, label: t(`parties.show.${value}`) }))}
            value={show}
            onChange={setShow}
          />
        </ChipBar>
      )}
      <PagedList
        pages={pages}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => (
          <PartyListRow
            party={item}
            selected={twoPane && item.id === beside?.id}
            onPress={() => open(item.id)}
          />
        )}
        ListEmptyComponent={
          search === '' ? (
            <EmptyState
              icon="account-multiple-outline"
              title={t(`parties.none.${show}`)}
              body={show === 'all' ? t('parties.noneHelp') : undefined}
            />
          ) : (
            <EmptyState icon="magnify" title={t('parties.noMatch')} body={t('parties.noMatchHelp')} />
          )
        }
      />
    </>
  );
  return (
    <Screen
      title={t('parties.title')}
      body="fill"
      actions={
        <>
          <IconButton
            icon="file-import-outline"
            label={t('importing.parties.title')}
            onPress={() => navigation.navigate('ImportParties')}
          />
          <ExportParties />
        </>
      }
      footer={
        <Button grow kind="main" icon="plus" label={t('parties.add')} onPress={() => setAdding(true)} />
      }
    >
      {twoPane ? (
        <TwoPanes list={list} detail={beside && <PartyPane key={beside.id} party={beside} />} />
      ) : (
        list
      )}
      {adding && <PartyDialog onAdded={open} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
