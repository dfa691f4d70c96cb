import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { SNAPSHOTS_KEPT } from '@/domain/backup/retention';
import { t } from '@/i18n/t';
import { canKeepFolder } from '@/platform/books/backup-folder';
import { OFFER_WAYS } from '@/platform/books/database-copies';
import { useAppNavigation } from '@/routes';
import { useBooks } from '@/ui/books/BooksProvider';
import { Button } from '@/ui/controls/Button';
import { Banner, Problems } from '@/ui/layout/Banner';
import { Section } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/Screen';
import { Progress } from '@/ui/layout/states';
import { Muted } from '@/ui/text';

import { BackupFolder } from './BackupFolder';
import { makeBackup, type MadeBackup } from './make-backup';
import { OwnBooksOnly } from './OwnBooksOnly';
import { useDeviceNotes } from './useDeviceNotes';
import { useLongJob } from './useLongJob';

function Outcome({ made: { name, handover, state } }: { made: MadeBackup }): ReactElement | null {
  if (handover === 'cancelled' || handover === 'copied') return null;
  if (state !== 'sound') return <Banner tone="red" text={t(`backup.make.${state}`, { name })} />;
  return <Banner icon="check-circle" text={t(`backup.make.${handover}`, { name })} />;
}

export function BackupScreen(): ReactElement {
  const books = useBooks();
  const navigation = useAppNavigation();
  const { backedUpAt } = useDeviceNotes();
  const { start, busy, done, result } = useLongJob<MadeBackup>();
  const buttons = OFFER_WAYS.map((way) => (
    <Button
      key={way}
      grow
      kind={way === OFFER_WAYS.at(-1) ? 'main' : 'outlined'}
      label={t(OFFER_WAYS.length > 1 ? `backup.make.${way}` : 'backup.make.download')}
      disabled={busy}
      onPress={() => start((options) => makeBackup(books, way, options))}
    />
  ));

  return (
    <OwnBooksOnly title={t('backup.backUp')}>
      <Screen title={t('backup.backUp')} footer={buttons}>
        <Text variant="titleMedium">
          {backedUpAt ? t('backup.make.last', { at: backedUpAt }) : t('backup.make.never')}
        </Text>
        {busy && <Progress label={t('backup.make.working')} done={done} />}
        {result && (result.ok ? <Outcome made={result.value} /> : <Problems problems={result.problems} />)}
        <Text variant="bodyLarge">{t('backup.make.intro')}</Text>
        <Muted>{t('backup.make.notLocked')}</Muted>
        {canKeepFolder() && <BackupFolder />}
        <Section title={t('backup.snapshots.title')}>
          <Muted>{t('backup.snapshots.intro', { kept: SNAPSHOTS_KEPT.daily })}</Muted>
          <Button
            label={t('backup.snapshots.open')}
            disabled={busy}
            onPress={() => navigation.navigate('Restore')}
          />
        </Section>
      </Screen>
    </OwnBooksOnly>
  );
}
