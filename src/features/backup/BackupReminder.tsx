import { millisecondsInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { firstPassSince } from '@/data/backup/backup';
import type { Db } from '@/data/books/books';
import { isSampleStore } from '@/data/settings/sample-mark';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { Banner } from '@/ui/layout/Banner';
import { space } from '@/ui/theme';

import { BooksWarning, warningIn } from './BooksWarning';
import { useDeviceNotes } from './useDeviceNotes';

async function isBackupDue(db: Db, backedUpAt: number): Promise<boolean> {
  const now = Date.now();
  // A backup dated in the future was made under a wrong clock, and must not silence the reminder.
  const oldest = await firstPassSince(db, backedUpAt > now ? 0 : backedUpAt);
  return oldest !== null && now - oldest >= millisecondsInWeek;
}

/** Nothing, until the daily snapshot meets trouble, or a pass has gone a week without a backup. */
export function BackupReminder(): ReactElement | null {
  const navigation = useAppNavigation();
  const notes = useDeviceNotes();
  const { data: due } = useRead(isBackupDue, notes.backedUpAt ?? 0);
  const hasWarning = warningIn(notes) !== undefined;
  const { data: isSample } = useRead(isSampleStore, undefined, { enabled: hasWarning });
  if (isSample || (!due && !hasWarning)) return null;
  return (
    <View style={styles.reminder}>
      {hasWarning ? (
        <BooksWarning notes={notes} />
      ) : (
        <Banner tone="plain" icon="content-save-outline" text={t('backup.reminder')}>
          <Button kind="text" label={t('backup.backUp')} onPress={() => navigation.navigate('Backup')} />
        </Banner>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ reminder: { marginHorizontal: space.lg, marginVertical: space.xs } });
