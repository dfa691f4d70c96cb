import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { recordFacts } from '@/common/records/record-facts';
import { StatusTag } from '@/common/records/StatusTag';
import type { RecordHead } from '@/data/records/records';
import { formatDateTime } from '@/i18n/format';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { Button } from '@/ui/controls/Button';
import { useToday } from '@/ui/hooks/useToday';
import { Banner } from '@/ui/layout/Banner';
import { ButtonRow } from '@/ui/layout/layout';
import { Facts } from '@/ui/text';
import { space } from '@/ui/theme';

const LINKS = ['parent', 'replaces', 'replacedBy'] as const;

/** The top of a record: its state, its header, the records it names, and the way to settle what is out. */
export function RecordSummary({ head, open }: { head: RecordHead; open: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const { id: passId, cancelledAt, cancelReason } = head;
  return (
    <View style={styles.summary}>
      <ButtonRow style={styles.state}>
        <Text variant="bodyLarge">{formatDateTime(head.issuedAt, head.utcOffset)}</Text>
        <StatusTag record={{ ...head, open }} today={today} />
      </ButtonRow>
      {cancelledAt !== null && (
        <Banner
          tone="plain"
          icon="cancel"
          text={t('history.cancelledOn', { at: cancelledAt, reason: cancelReason ?? '' })}
        />
      )}
      <Facts facts={recordFacts(head)} />
      {LINKS.map((name) => {
        const link = head[name];
        return (
          link && (
            <Button
              key={name}
              icon="file-link-outline"
              label={t(`history.${name}`, { number: link.number })}
              onPress={() => navigation.push('Record', { id: link.id })}
            />
          )
        );
      })}
      {open && (
        <ButtonRow>
          <Button
            grow
            label={t('returns.writeOff')}
            onPress={() => navigation.push('RecordReturn', { passId, writeOff: true })}
          />
          <Button
            grow
            kind="tonal"
            icon="keyboard-return"
            label={t('returns.record')}
            onPress={() => navigation.push('RecordReturn', { passId })}
          />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.lg },
  state: { justifyContent: 'space-between' },
});
