import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { DocumentHead } from '@/data/documents';
import { useToday } from '@/features/returns/useToday';
import { useAppNavigation } from '@/features/routes';
import { formatDateTime } from '@/i18n/format';
import { t } from '@/i18n/t';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/layout';
import { Facts } from '@/ui/text';
import { space } from '@/ui/theme';

import { documentFacts } from './document-facts';
import { StatusTag } from './StatusTag';

const LINKS = ['parent', 'replaces', 'replacedBy'] as const;

/** The top of a record: its state, its header, the records it names, and the way to settle what is out. */
export function DocumentSummary({ head, open }: { head: DocumentHead; open: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const { id: passId, cancelledAt, cancelReason } = head;
  return (
    <View style={styles.summary}>
      <ButtonRow style={styles.state}>
        <Text variant="bodyLarge">{formatDateTime(head.issuedAt, head.utcOffset)}</Text>
        <StatusTag document={{ ...head, open }} today={today} />
      </ButtonRow>
      {cancelledAt !== null && (
        <Banner
          tone="plain"
          icon="cancel"
          text={t('history.cancelledOn', { at: cancelledAt, reason: cancelReason ?? '' })}
        />
      )}
      <Facts facts={documentFacts(head)} />
      {LINKS.map((name) => {
        const link = head[name];
        return (
          link && (
            <Button
              key={name}
              icon="file-link-outline"
              label={t(`history.${name}`, { number: link.number })}
              onPress={() => navigation.push('Document', { id: link.id })}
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
