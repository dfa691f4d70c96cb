import { useState, type ReactElement } from 'react';

import { listCountLines, type CountLine, type CountProgress, type CountView } from '@/data/count-lines';
import { useAppNavigation, type ScreenProps } from '@/features/routes';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { usePages } from '@/ui/books/reads';
import { Button } from '@/ui/Button';
import { ChipBar, ChoiceChips } from '@/ui/Chips';
import { PagedList } from '@/ui/PagedList';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SearchBox } from '@/ui/SearchBox';
import { EmptyState } from '@/ui/states';
import { Figure, Muted } from '@/ui/text';

import { describeProgress, describeScope } from './count-words';
import { CountMenu } from './CountMenu';
import { CountSheetButton } from './CountSheetButton';
import { EntryDialog } from './EntryDialog';
import { useCountScans } from './useCountScans';
import { WithCount } from './WithCount';

const VIEWS = ['all', 'uncounted', 'counted'] as const;

function CountingRow(props: { line: CountLine; hideBook: boolean; onPress(): void }): ReactElement {
  const { name, sku, entry, quantity } = props.line;
  const unit = props.line.unit.code;
  const book = t('counts.book', { quantity: entry?.book ?? quantity, unit });
  return (
    <Row
      title={name}
      detail={inOneLine(sku, !props.hideBook && book)}
      onPress={props.onPress}
      end={
        entry ? (
          <Figure>{t('common.amount', { quantity: entry.counted, unit })}</Figure>
        ) : (
          <Muted>{t('counts.notCounted')}</Muted>
        )
      }
    />
  );
}

function Counting({ count }: { count: CountProgress }): ReactElement {
  const navigation = useAppNavigation();
  const { scanner, search, feedback } = useCountScans(count);
  const [view, setView] = useState<CountView>('all');
  const [entering, setEntering] = useState<CountLine | null>(null);
  const pages = usePages(listCountLines, { countId: count.id, view, search });
  const finished = view === 'uncounted' && count.uncounted === 0;
  return (
    <Screen
      title={describeScope(count)}
      subtitle={describeProgress(count)}
      actions={
        <>
          <CountSheetButton count={count} />
          <CountMenu count={count} />
        </>
      }
      body="column"
      footer={
        <Button
          grow
          kind="main"
          label={t('counts.review')}
          disabled={count.counted === 0}
          onPress={() => navigation.navigate('CountReview', { id: count.id })}
        />
      }
    >
      <SearchBox label={t('counts.search')} {...scanner.input} />
      <ChipBar>
        <ChoiceChips
          choices={VIEWS.map((value) => ({ value, label: t(`counts.view.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </ChipBar>
      {feedback}
      <PagedList
        pages={pages}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => (
          <CountingRow line={item} hideBook={count.hideBook} onPress={() => setEntering(item)} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={finished ? 'check-circle-outline' : 'magnify'}
            title={t(finished ? 'counts.allCounted' : 'counts.noItems')}
          />
        }
      />
      {entering && (
        <EntryDialog count={count} first={entering} onwards={{ search }} onClose={() => setEntering(null)} />
      )}
    </Screen>
  );
}

export function CountingScreen({ route }: ScreenProps<'Counting'>): ReactElement {
  return <WithCount id={route.params.id}>{(count) => <Counting count={count} />}</WithCount>;
}
