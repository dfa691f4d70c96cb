import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { listOpenCounts } from '@/data/count-lines';
import { listHistory } from '@/data/history';
import { DocumentRow } from '@/features/history/DocumentRow';
import { useToday } from '@/features/returns/useToday';
import { useAppNavigation } from '@/features/routes';
import { t } from '@/i18n/t';
import { usePages, useRead } from '@/ui/books/reads';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Section } from '@/ui/layout';
import { PagedList } from '@/ui/PagedList';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { EmptyState, Loaded } from '@/ui/states';
import { Muted } from '@/ui/text';

import { describeProgress, describeScope } from './count-words';
import { StartCountDialog } from './StartCountDialog';

function OpenCounts(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Loaded read={useRead(listOpenCounts)}>
      {(counts) =>
        counts.length === 0 ? (
          <EmptyState icon="clipboard-check-outline" title={t('counts.empty')} body={t('counts.emptyHelp')} />
        ) : (
          <Section inset title={t('counts.underWay')}>
            {counts.map((count) => (
              <Row
                key={count.id}
                title={describeScope(count)}
                detail={describeProgress(count)}
                end={<Icon name="chevron-right" />}
                onPress={() => navigation.navigate('Counting', { id: count.id })}
              >
                <Muted>{t('counts.started', { at: count.startedAt })}</Muted>
              </Row>
            ))}
          </Section>
        )
      }
    </Loaded>
  );
}

/** The counts under way, and below them those that were posted. */
export function CountsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const posted = usePages(listHistory, { kind: 'count' });
  const [starting, setStarting] = useState(false);
  return (
    <Screen
      title={t('counts.title')}
      body="column"
      footer={
        <Button grow kind="main" icon="plus" label={t('counts.new')} onPress={() => setStarting(true)} />
      }
    >
      <PagedList
        pages={posted}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => (
          <DocumentRow row={item} today={today} onPress={(id) => navigation.push('Document', { id })} />
        )}
        ListHeaderComponent={
          <View>
            <OpenCounts />
            {posted.data?.[0] && (
              <Section inset title={t('counts.posted')}>
                {null}
              </Section>
            )}
          </View>
        }
      />
      {starting && <StartCountDialog onClose={() => setStarting(false)} />}
    </Screen>
  );
}
