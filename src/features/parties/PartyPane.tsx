import { useState, type ReactElement } from 'react';

import { DayHeading } from '@/common/records/DayHeading';
import { RecordRow } from '@/common/records/RecordRow';
import { goodsHeldBy, goodsTotalsOf, type GoodsTotal, type HeldGoods } from '@/data/parties/party-goods';
import type { SavedParty } from '@/data/parties/party-names';
import { listHistory, type HistoryRow } from '@/data/records/history';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { usePages, useRead } from '@/ui/books/reads';
import { ChipBar, ChoiceChips } from '@/ui/controls/Chips';
import { useToday } from '@/ui/hooks/useToday';
import { PagedList } from '@/ui/layout/PagedList';
import { EmptyState, Loaded, Loading } from '@/ui/layout/states';

import { HeldRow, TotalRow } from './GoodsRows';
import { PartyDetails } from './PartyDetails';

const VIEWS = ['holds', 'records', 'sent', 'supplied'] as const;
type Entry = HeldGoods | GoodsTotal | HistoryRow;

/** A party's details over what it still holds, its records, and the totals of what it was sent and supplied. */
export function PartyPane({ party }: { party: SavedParty }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const partyId = party.id;
  const holds = useRead(goodsHeldBy, partyId);
  const has = {
    holds: !!holds.data?.length,
    records: true,
    sent: party.lastPassId !== null,
    supplied: party.lastInwardId !== null,
  };
  const views = VIEWS.filter((each) => has[each]);
  const [chosen, setChosen] = useState<(typeof VIEWS)[number]>('holds');
  const view = has[chosen] ? chosen : 'records';

  const records = usePages(listHistory, { partyId });
  // Totals read all of a party's past, so they wait until they are asked for.
  const sent = useRead(goodsTotalsOf, { partyId, kind: 'pass' as const }, { enabled: view === 'sent' });
  const supplied = useRead(
    goodsTotalsOf,
    { partyId, kind: 'inward' as const },
    { enabled: view === 'supplied' },
  );
  const read = { holds, records, sent, supplied }[view];

  function row(entry: Entry, index: number): ReactElement {
    if ('lots' in entry) return <HeldRow goods={entry} today={today} />;
    if ('lastOn' in entry) return <TotalRow goods={entry} party={party} />;
    return (
      <>
        {entry.day !== records.data?.[index - 1]?.day && <DayHeading day={entry.day} today={today} />}
        <RecordRow row={entry} today={today} onPress={(id) => navigation.push('Record', { id })} />
      </>
    );
  }

  return (
    <Loaded read={holds}>
      {() => (
        <PagedList<Entry>
          pages={{ loadMore: () => undefined, ...read, data: read.data ?? [] }}
          renderItem={({ item, index }) => row(item, index)}
          ListHeaderComponent={
            <>
              <PartyDetails party={party} />
              {views.length > 1 && (
                <ChipBar>
                  <ChoiceChips
                    choices={views.map((value) => ({ value, label: t(`parties.view.${value}`) }))}
                    value={view}
                    onChange={setChosen}
                  />
                </ChipBar>
              )}
            </>
          }
          ListEmptyComponent={
            read.data ? (
              <EmptyState
                icon="book-open-outline"
                title={t(view === 'records' ? 'parties.noRecords' : 'parties.noGoods')}
                body={view === 'records' ? t('parties.noRecordsHelp') : undefined}
              />
            ) : (
              <Loading />
            )
          }
        />
      )}
    </Loaded>
  );
}
