import { useState, type ReactElement } from 'react';

import { ExportHistory } from '@/common/export/ExportHistory';
import { RecordRow } from '@/common/records/RecordRow';
import { listHistory } from '@/data/records/history';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { usePages } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { useToday } from '@/ui/hooks/useToday';
import { usePanes } from '@/ui/layout/breakpoints';
import { TwoPanes } from '@/ui/layout/layout';
import { PagedList } from '@/ui/layout/PagedList';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState } from '@/ui/layout/states';

import { DayHeading } from '@/common/records/DayHeading';
import { HistoryFilters } from './HistoryFilters';
import { RecordPane } from './RecordPane';
import { NO_CHOICES, useHistoryFilter, type HistoryChoices } from './useHistoryFilter';

/** The empty state. Finding no open or overdue pass is good news, so it does not suggest another search. */
function nothingFound({ show, search, period }: HistoryChoices): {
  icon: string;
  title: string;
  body?: string;
} {
  return show && !search && !period
    ? { icon: 'check-circle-outline', title: t(`history.none.${show}`) }
    : { icon: 'magnify', title: t('history.noMatch'), body: t('history.noMatchHelp') };
}

export function HistoryScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { twoPane } = usePanes();
  const today = useToday();
  const { choices, choose, filter, narrowed } = useHistoryFilter(today);
  const pages = usePages(listHistory, filter);
  const [chosenId, setChosenId] = useState<number>();
  const shownId = twoPane
    ? (pages.data?.find(({ id }) => id === chosenId) ?? pages.data?.[0])?.id
    : undefined;
  const open = twoPane ? setChosenId : (id: number) => navigation.push('Record', { id });

  if (pages.data?.length === 0 && !pages.stale && !pages.failed && !narrowed) {
    return (
      <Screen title={t('common.tabs.history')}>
        <EmptyState icon="book-open-outline" title={t('history.empty')} body={t('history.emptyHelp')}>
          <Button kind="main" label={t('history.newPass')} onPress={() => navigation.navigate('NewPass')} />
        </EmptyState>
      </Screen>
    );
  }

  const list = (
    <>
      <HistoryFilters choices={choices} choose={choose} />
      <PagedList
        pages={pages}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item, index }) => (
          <>
            {item.day !== pages.data?.[index - 1]?.day && <DayHeading day={item.day} today={today} />}
            <RecordRow row={item} today={today} selected={item.id === shownId} onPress={open} />
          </>
        )}
        ListEmptyComponent={
          <EmptyState {...nothingFound(choices)}>
            <Button label={t('history.clearFilters')} onPress={() => choose(NO_CHOICES)} />
          </EmptyState>
        }
      />
    </>
  );
  return (
    <Screen title={t('common.tabs.history')} actions={<ExportHistory filter={filter} />} body="fill">
      {twoPane ? (
        <TwoPanes list={list} detail={shownId !== undefined && <RecordPane key={shownId} id={shownId} />} />
      ) : (
        list
      )}
    </Screen>
  );
}
