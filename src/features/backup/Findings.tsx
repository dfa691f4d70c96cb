import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { listRestoredFindings } from '@/data/backup/restored-findings';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Folded } from '@/ui/controls/Folded';
import { Section } from '@/ui/layout/layout';
import { space } from '@/ui/theme';

const SHOWN_AT_FIRST = 3;

export function Findings({ findings }: { findings: readonly string[] }): ReactElement {
  const lines = findings.map((finding, index) => (
    <Text key={index} variant="bodyMedium">
      {finding}
    </Text>
  ));
  return (
    <>
      {lines.slice(0, SHOWN_AT_FIRST)}
      {lines.length > SHOWN_AT_FIRST && (
        <Folded label={t('backup.confirm.allFindings')}>{lines.slice(SHOWN_AT_FIRST)}</Folded>
      )}
    </>
  );
}

/** What did not add up in the backups that these books were restored from. Usually nothing. */
export function RestoredFindings(): ReactElement {
  const { data: restores = [] } = useRead(listRestoredFindings);
  return (
    <>
      {restores.map(({ at, findings }) => (
        <View key={at} style={styles.restore}>
          <Section title={t('backup.confirm.keptFindings', { at })}>
            <Findings findings={findings} />
          </Section>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ restore: { padding: space.lg } });
