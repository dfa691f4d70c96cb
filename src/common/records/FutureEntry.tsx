import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { firstFutureEntry } from '@/data/records/clock';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { useToday } from '@/ui/hooks/useToday';
import { Banner } from '@/ui/layout/Banner';
import { space } from '@/ui/theme';

/** Leads to each record that a wrong clock put in the future, where stock counts it and no report does. */
export function FutureEntry(): ReactElement | null {
  const navigation = useAppNavigation();
  const entry = useRead(firstFutureEntry, useToday()).data;
  if (!entry) return null;
  return (
    <View style={styles.inset}>
      <Banner tone="amber" icon="clock-alert" text={t('records.future.note', { day: entry.day })}>
        <Button
          kind="text"
          label={t('records.future.open')}
          onPress={() => navigation.push('Record', { id: entry.id })}
        />
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.lg, paddingTop: space.md } });
