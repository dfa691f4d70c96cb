import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { auditInSteps } from '@/data/audit';
import { MAX_FINDINGS } from '@/data/audit/check';
import type { Finding } from '@/domain/finding';
import { ok } from '@/domain/problem';
import { t } from '@/i18n/t';
import { Banner } from '@/ui/Banner';
import { useStore } from '@/ui/books/BooksProvider';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { EmptyState, Progress } from '@/ui/states';
import { Muted } from '@/ui/text';
import { space } from '@/ui/theme';

import { useAppNavigation } from '../routes';
import { describeFinding } from './finding-words';
import { useLongJob } from './useLongJob';

const PROVED = ['stock', 'lines', 'returns', 'numbers', 'seals'] as const;

function FindingNote({ finding }: { finding: Finding }): ReactElement {
  const navigation = useAppNavigation();
  const link = (name: string, open: () => void): ReactElement => (
    <Button
      kind="text"
      label={t('backup.check.open')}
      accessibilityLabel={t('backup.check.openNamed', { name })}
      onPress={open}
    />
  );
  return (
    <Banner tone="plain" icon="alert-circle-outline" text={describeFinding(finding)}>
      {'documentId' in finding &&
        link(finding.number, () => navigation.navigate('Document', { id: finding.documentId }))}
      {'itemId' in finding &&
        link(finding.item, () => navigation.navigate('ItemDetail', { id: finding.itemId }))}
    </Banner>
  );
}

function Verdict({ findings }: { findings: Finding[] }): ReactElement {
  if (findings.length === 0) {
    return (
      <View style={styles.list}>
        <EmptyState icon="check-decagram" title={t('backup.check.clean')} />
        {PROVED.map((rule) => (
          <Banner key={rule} tone="plain" icon="check" text={t(`backup.check.proved.${rule}`)} />
        ))}
      </View>
    );
  }
  return (
    <View style={styles.list}>
      <Banner tone="red" text={t('backup.check.found', { count: findings.length })} />
      <Muted>{t('backup.check.advice')}</Muted>
      {findings.length === MAX_FINDINGS && <Muted>{t('backup.check.stopped', { max: MAX_FINDINGS })}</Muted>}
      {findings.map((finding, index) => (
        <FindingNote key={index} finding={finding} />
      ))}
    </View>
  );
}

export function CheckBooksScreen(): ReactElement {
  const store = useStore();
  const { start, busy, done, result } = useLongJob<Finding[]>();
  const check = (): void => start(async (options) => ok(await auditInSteps(store, options)));
  const checkOnOpening = useEffectEvent(check);
  useEffect(() => checkOnOpening(), []);

  return (
    <Screen
      textOnly
      title={t('backup.check.title')}
      footer={<Button grow label={t('backup.check.again')} disabled={busy} onPress={check} />}
    >
      {!result && <Progress label={t('backup.check.working')} done={done} />}
      {result?.ok && <Verdict findings={result.value} />}
      {result?.ok === false && (
        <EmptyState
          icon="alert-circle-outline"
          title={t('backup.check.failed')}
          body={t('backup.check.failedHelp')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
