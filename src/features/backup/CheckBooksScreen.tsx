import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_FINDINGS, type Finding } from '@/domain/audit/finding';
import { ok } from '@/domain/problem';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useBooks } from '@/ui/books/BooksProvider';
import { Button } from '@/ui/controls/Button';
import { Icon } from '@/ui/controls/Icon';
import { useAnnouncement } from '@/ui/hooks/useAnnouncement';
import { Banner } from '@/ui/layout/Banner';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState, Progress } from '@/ui/layout/states';
import { Muted } from '@/ui/text';
import { space } from '@/ui/theme';

import { checkBooks } from './check-books';
import { describeFinding } from './finding-words';
import { RestoredFindings } from './Findings';
import { useLongJob } from './useLongJob';

const PROVED = ['stock', 'lines', 'returns', 'numbers', 'seals'] as const;

/** Opens the record that it is about, where there is one. */
function FindingRow({ finding }: { finding: Finding }): ReactElement {
  const navigation = useAppNavigation();
  let open: (() => void) | undefined;
  if ('recordId' in finding) open = () => navigation.navigate('Record', { id: finding.recordId });
  if ('itemId' in finding) open = () => navigation.navigate('ItemDetail', { id: finding.itemId });
  return (
    <Row whole title={describeFinding(finding)} end={open && <Icon name="chevron-right" />} onPress={open} />
  );
}

function Verdict({ findings }: { findings: Finding[] }): ReactElement {
  const verdict = findings.length === 0 ? t('audit.clean') : t('audit.found', { count: findings.length });
  useAnnouncement(verdict);
  if (findings.length === 0) {
    return (
      <View>
        <EmptyState icon="check-decagram" title={verdict} />
        {PROVED.map((rule) => (
          <Row key={rule} whole icon="check" title={t(`audit.proved.${rule}`)} />
        ))}
      </View>
    );
  }
  return (
    <>
      <View style={styles.head}>
        <Banner tone="red" text={verdict} />
        <Muted>{t('audit.advice')}</Muted>
        {findings.length === MAX_FINDINGS && <Muted>{t('audit.stopped', { max: MAX_FINDINGS })}</Muted>}
      </View>
      {findings.map((finding, index) => (
        <FindingRow key={index} finding={finding} />
      ))}
    </>
  );
}

export function CheckBooksScreen(): ReactElement {
  const books = useBooks();
  const { start, busy, done, result } = useLongJob<Finding[]>();
  const check = (): void => start(async (options) => ok(await checkBooks(books, options)));
  const checkOnOpening = useEffectEvent(check);
  useEffect(() => checkOnOpening(), []);

  return (
    <Screen
      textOnly
      body="rows"
      title={t('audit.title')}
      footer={<Button grow label={t('audit.again')} disabled={busy} onPress={check} />}
    >
      {!result && (
        <View style={styles.head}>
          <Progress label={t('audit.working')} done={done} />
        </View>
      )}
      {result?.ok && <Verdict findings={result.value} />}
      {result?.ok === false && (
        <EmptyState icon="alert-circle-outline" title={t('audit.failed')} body={t('audit.failedHelp')} />
      )}
      <RestoredFindings />
    </Screen>
  );
}

const styles = StyleSheet.create({ head: { padding: space.lg, gap: space.md } });
