import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { firstPassSince } from '@/data/backup/backup';
import type { Db } from '@/data/books/books';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { Banner } from '@/ui/layout/Banner';
import { space } from '@/ui/theme';

import { useDeviceNotes } from './useDeviceNotes';

const WEEK_MS = 7 * 24 * 3_600_000;

async function isBackupDue(db: Db, backedUpAt: number): Promise<boolean> {
  const now = Date.now();
  // A backup dated in the future was made under a wrong clock, and must not silence the reminder.
  const oldest = await firstPassSince(db, backedUpAt > now ? 0 : backedUpAt);
  return oldest !== null && now - oldest >= WEEK_MS;
}

/** Nothing, until a pass has gone a week without a backup made for outside the app. */
export function BackupReminder(): ReactElement | null {
  const navigation = useAppNavigation();
  const { data: due } = useRead(isBackupDue, useDeviceNotes().backedUpAt ?? 0);
  if (!due) return null;
  return (
    <View style={styles.reminder}>
      <Banner tone="plain" icon="content-save-outline" text={t('backup.reminder')}>
        <Button kind="text" label={t('backup.backUp')} onPress={() => navigation.navigate('Backup')} />
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({ reminder: { marginHorizontal: space.lg, marginVertical: space.xs } });
