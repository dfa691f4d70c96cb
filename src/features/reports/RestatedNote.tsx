import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { recordName } from '@/i18n/record-words';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { Banner } from '@/ui/layout/Banner';
import { space } from '@/ui/theme';
import { ActionMenu } from '@/ui/overlays/ActionMenu';
import { describeRestatement, readRestatements, type ReportDays } from './restated';

/** Tells someone who has seen these days' figures before why they have changed, and by which entries. */
export function RestatedNote(days: ReportDays): ReactElement | null {
  const navigation = useAppNavigation();
  const { data: entries = [], stale } = useRead(readRestatements, days);
  if (entries.length === 0 || stale) return null;
  return (
    <View style={styles.note}>
      <Banner icon="history" text={t('reports.restated.note')}>
        <ActionMenu
          label={t('reports.restated.title')}
          choices={entries.map((entry) => ({
            label: recordName(entry.record),
            detail: describeRestatement(entry),
            onPress: () => navigation.push('Record', { id: entry.record.id }),
          }))}
          anchor={(open) => <Button kind="text" label={t('reports.restated.show')} onPress={open} />}
        />
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
