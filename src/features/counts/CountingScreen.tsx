import { useState, type ReactElement } from 'react';

import { skuAndShelf } from '@/common/goods/goods-words';
import { ScanArea } from '@/common/scanning/ScanArea';
import { ScanBox } from '@/common/scanning/ScanBox';
import {
  listCountLines,
  type CountLine,
  type CountProgress,
  type CountView,
} from '@/data/counts/count-lines';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useAppNavigation, type ScreenProps } from '@/routes';
import { usePages } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { ChipBar, ChoiceChips } from '@/ui/controls/Chips';
import { useCramped } from '@/ui/hooks/useCramped';
import { PagedList } from '@/ui/layout/PagedList';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState } from '@/ui/layout/states';
import { useAnyDialogOpen } from '@/ui/overlays/open-dialogs';
import { Figure, Muted } from '@/ui/text';

import { describeProgress, useDescribeScope } from './count-words';
import { CountAgainTag } from './CountAgainTag';
import { CountSheetButton } from './CountSheetButton';
import { DiscardCountButton } from './DiscardCountButton';
import { EntryDialog, type Entering } from './EntryDialog';
import { LotsLeftTag } from './LotsLeftTag';
import { ScanFeedback } from './ScanFeedback';
import { useCountScans } from './useCountScans';
import { WithCount } from './WithCount';

const VIEWS = ['all', 'uncounted', 'counted'] as const;

function CountingRow(props: { line: CountLine; hideBook: boolean; onPress(): void }): ReactElement {
  const { name, entry, quantity } = props.line;
  const unit = props.line.unit.code;
  const book = t('counts.book', { quantity: entry && !entry.again ? entry.book : quantity, unit });
  return (
    <Row
      title={name}
      detail={inOneLine(skuAndShelf(props.line), !props.hideBook && book)}
      onPress={props.onPress}
      end={
        entry?.again ? (
          <CountAgainTag />
        ) : entry ? (
          <Figure>{t('common.amount', { quantity: entry.counted, unit })}</Figure>
        ) : (
          <Muted>{t('counts.notCounted')}</Muted>
        )
      }
    >
      <LotsLeftTag line={props.line} />
    </Row>
  );
}

function Counting({ count }: { count: CountProgress }): ReactElement {
  const navigation = useAppNavigation();
  const [entering, setEntering] = useState<Entering | null>(null);
  const scans = useCountScans(count, {
    onNamed: (first) => setEntering({ first }),
    onScanned: (scanned) => setEntering((open) => open && { ...open, scanned }),
  });
  const { search } = scans;
  // A dialog's own keyboard must not take away the part of the screen that opened it.
  const covered = useAnyDialogOpen();
  const onlyMatches = useCramped() && scans.scanner.text !== '' && !covered;
  const [view, setView] = useState<CountView>('all');
  const describeScope = useDescribeScope();
  const pages = usePages(listCountLines, { countId: count.id, view, search });
  const finished = view === 'uncounted' && count.uncounted === 0;
  return (
    <ScanArea scanner={scans.scanner}>
      <Screen
        title={t('counts.counting', { scope: describeScope(count) })}
        subtitle={describeProgress(count)}
        actions={
          <>
            <CountSheetButton count={count} />
            <DiscardCountButton count={count} />
          </>
        }
        body="column"
        footer={
          !onlyMatches && (
            <Button
              grow
              kind="main"
              label={t('counts.review')}
              disabled={count.counted + count.again === 0}
              onPress={() => navigation.navigate('CountReview', { id: count.id })}
            />
          )
        }
      >
        <ScanBox many label={t('counts.search')} scanner={scans.scanner} />
        <ChipBar>
          <ChoiceChips
            choices={VIEWS.map((value) => ({ value, label: t(`counts.view.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </ChipBar>
        {!onlyMatches && <ScanFeedback count={count} scans={scans} />}
        <PagedList
          pages={pages}
          keyExtractor={({ id }) => String(id)}
          renderItem={({ item }) => (
            <CountingRow
              line={item}
              hideBook={count.hideBook}
              onPress={() => setEntering({ first: item, onwards: { search } })}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon={finished ? 'check-circle-outline' : 'magnify'}
              title={t(finished ? 'counts.allCounted' : 'counts.noItems')}
            />
          }
        />
        {entering && (
          <EntryDialog
            count={count}
            {...entering}
            onChanged={scans.forgetScans}
            onClose={() => setEntering(null)}
          />
        )}
      </Screen>
    </ScanArea>
  );
}

export function CountingScreen({ route }: ScreenProps<'Counting'>): ReactElement {
  return <WithCount id={route.params.id}>{(count) => <Counting count={count} />}</WithCount>;
}
