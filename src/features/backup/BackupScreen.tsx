import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { SNAPSHOTS_KEPT } from '@/domain/snapshot';
import { t } from '@/i18n/t';
import { canKeepFolder } from '@/platform/books/backup-folder';
import { OFFER_WAYS } from '@/platform/books/database-copies';
import { Banner, Problems } from '@/ui/Banner';
import { useStore } from '@/ui/books/BooksProvider';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Progress } from '@/ui/states';
import { Muted } from '@/ui/text';

import { useAppNavigation } from '../routes';
import { BackupFolder } from './BackupFolder';
import { makeBackup, type MadeBackup } from './make-backup';
import { OwnBooksOnly } from './OwnBooksOnly';
import { useDeviceNotes } from './useDeviceNotes';
import { useLongJob } from './useLongJob';

function Outcome({ made: { name, handover, addsUp } }: { made: MadeBackup }): ReactElement | null {
  if (handover === 'cancelled' || handover === 'copied') return null;
  if (!addsUp) return <Banner tone="red" text={t('backup.make.disagrees')} />;
  return <Banner icon="check-circle" text={t(`backup.make.${handover}`, { name })} />;
}

export function BackupScreen(): ReactElement {
  const store = useStore();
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
      onPress={() => start((options) => makeBackup(store, way, options))}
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
