import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoScans } from '@/common/scanning/NoScans';
import { UnseenScanBox } from '@/common/scanning/UnseenScanBox';
import { listCountLines, type CountLine, type CountProgress } from '@/data/counts/count-lines';
import { listCountedTwice } from '@/data/counts/count-lots';
import { unknownCodesOf } from '@/data/scanning/count-codes';
import { countedTwice } from '@/domain/counts/count';
import { formatNumber } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { ScreenProps } from '@/routes';
import { usePages, useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { Banner, Problems } from '@/ui/layout/Banner';
import { PagedList } from '@/ui/layout/PagedList';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState } from '@/ui/layout/states';
import { Figure, Muted } from '@/ui/text';
import { space } from '@/ui/theme';

import { useDescribeScope } from './count-words';
import { EntryDialog } from './EntryDialog';
import { PostCountDialog } from './PostCountDialog';
import { ReviewRow } from './ReviewRow';
import { WithCount } from './WithCount';

function Totals({ count, twice }: { count: CountProgress; twice: string[] }): ReactElement {
  const codes = unknownCodesOf(count)
    .map(({ code }) => code)
    .join(', ');
  return (
    <View style={styles.summary}>
      <View style={styles.totals}>
        {(['counted', 'differences', 'uncounted'] as const).map((total) => (
          <View key={total} accessible style={styles.total}>
            <Figure variant="headlineSmall">{formatNumber(count[total])}</Figure>
            <Muted>{t(`counts.summary.${total}`)}</Muted>
          </View>
        ))}
      </View>
      <Muted>{t('counts.reviewHelp')}</Muted>
      {twice.length > 0 && <Problems problems={[countedTwice(twice)]} />}
      {count.again > 0 && <Banner tone="amber" text={t('counts.againHelp', { lines: count.again })} />}
      {codes !== '' && <Banner tone="amber" icon="barcode-off" text={t('passes.lines.leftOut', { codes })} />}
    </View>
  );
}

function Review({ count }: { count: CountProgress }): ReactElement {
  const describeScope = useDescribeScope();
  const pages = usePages(listCountLines, { countId: count.id, view: 'review' });
  const twice = useRead(listCountedTwice, count.id).data;
  const [entering, setEntering] = useState<CountLine | null>(null);
  const [posting, setPosting] = useState(false);
  return (
    <NoScans>
      <Screen
        title={t('counts.review')}
        subtitle={describeScope(count)}
        body="column"
        footer={
          <Button
            grow
            kind="main"
            label={t('counts.post')}
            disabled={count.counted === 0 || twice?.length !== 0}
            onPress={() => setPosting(true)}
          />
        }
      >
        <PagedList
          pages={pages}
          keyExtractor={({ id }) => String(id)}
          renderItem={({ item }) => <ReviewRow line={item} onPress={() => setEntering(item)} />}
          ListHeaderComponent={<Totals count={count} twice={twice ?? []} />}
          ListEmptyComponent={
            <EmptyState
              icon="check-circle-outline"
              title={t('counts.noDifferences')}
              body={t('counts.noDifferencesHelp')}
            />
          }
        />
        <UnseenScanBox />
        {entering && <EntryDialog count={count} first={entering} onClose={() => setEntering(null)} />}
        {posting && <PostCountDialog count={count} onClose={() => setPosting(false)} />}
      </Screen>
    </NoScans>
  );
}

export function CountReviewScreen({ route }: ScreenProps<'CountReview'>): ReactElement {
  return <WithCount id={route.params.id}>{(count) => <Review count={count} />}</WithCount>;
}

const styles = StyleSheet.create({
  summary: { gap: space.md, padding: space.lg },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  total: { flexGrow: 1 },
});
