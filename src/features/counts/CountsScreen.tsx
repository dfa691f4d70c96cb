import { useState, type ReactElement } from 'react';

import { RecordRow } from '@/common/records/RecordRow';
import { listOpenCounts, type CountProgress } from '@/data/counts/count-lines';
import { listHistory } from '@/data/records/history';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { usePages, useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { Icon } from '@/ui/controls/Icon';
import { useToday } from '@/ui/hooks/useToday';
import { Section } from '@/ui/layout/layout';
import { PagedList } from '@/ui/layout/PagedList';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState, Loaded } from '@/ui/layout/states';
import { Muted } from '@/ui/text';

import { describeProgress, useDescribeScope } from './count-words';
import { StartCountDialog } from './StartCountDialog';

function OpenCounts({ counts }: { counts: readonly CountProgress[] }): ReactElement {
  const navigation = useAppNavigation();
  const describeScope = useDescribeScope();
  return (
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
  );
}

/** The counts under way, and below them those that were posted. */
export function CountsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const open = useRead(listOpenCounts);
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
      <Loaded read={open}>
        {(counts) =>
          counts.length === 0 && posted.data?.length === 0 ? (
            <EmptyState
              icon="clipboard-check-outline"
              title={t('counts.empty')}
              body={t('counts.emptyHelp')}
            />
          ) : (
            <PagedList
              pages={posted}
              keyExtractor={({ id }) => String(id)}
              renderItem={({ item }) => (
                <RecordRow row={item} today={today} onPress={(id) => navigation.push('Record', { id })} />
              )}
              ListHeaderComponent={
                <>
                  {counts.length > 0 && <OpenCounts counts={counts} />}
                  {posted.data?.[0] && (
                    <Section inset title={t('counts.posted')}>
                      {null}
                    </Section>
                  )}
                </>
              }
            />
          )
        }
      </Loaded>
      {starting && <StartCountDialog onClose={() => setStarting(false)} />}
    </Screen>
  );
}
