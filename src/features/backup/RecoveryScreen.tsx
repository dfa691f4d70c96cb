import { useState, type ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { backupFileName } from '@/domain/backup-file';
import { t } from '@/i18n/t';
import { copyOfLiveFile, OFFER_WAYS } from '@/platform/database-copies';
import { shareLog } from '@/platform/share-log';
import { Button } from '@/ui/Button';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { ButtonRow } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { useAction } from '@/ui/useAction';

import { refusalFor } from './failures';
import { setAsideLiveFile, type OpenFailure } from './open-books';
import { RestoreFlow } from './RestoreFlow';

interface Props {
  failure: OpenFailure;
  onReopen(options?: { mayBeEmpty: boolean }): void;
}

function StartEmpty({ onReopen }: Pick<Props, 'onReopen'>): ReactElement {
  const [asking, setAsking] = useState(false);
  const startEmpty = useAction(async () => {
    const setAside = await setAsideLiveFile();
    if (setAside.ok) onReopen({ mayBeEmpty: true });
    return setAside;
  });
  return (
    <>
      <Button grow kind="text" label={t('backup.recovery.startEmpty')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          danger
          title={t('backup.recovery.startEmptyTitle')}
          body={t('backup.recovery.startEmptyBody')}
          confirm={t('backup.recovery.startEmpty')}
          busy={startEmpty.busy}
          onConfirm={() => void startEmpty.run()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** Shown in place of the app when the books will not open. It changes nothing until the user says so. */
export function RecoveryScreen({ failure, onReopen }: Props): ReactElement {
  const exportFile = useAction(() =>
    copyOfLiveFile(backupFileName('damaged', Date.now())).then(
      (file) => file.offer(OFFER_WAYS.at(-1) ?? 'save'),
      refusalFor,
    ),
  );
  const sendLog = useAction(shareLog);
  const isLost = failure === 'damaged' || failure === 'missing';
  const explanation = (
    <>
      <Text variant="titleLarge" role="heading">
        {t('backup.recovery.heading')}
      </Text>
      <Text variant="bodyLarge">{t(`backup.recovery.${failure}`)}</Text>
      <ButtonRow>
        <Button grow label={t('common.retry')} onPress={() => onReopen()} />
        <Button grow label={t('device.crash.shareLog')} onPress={() => void sendLog.run()} />
        {failure !== 'missing' && (
          <Button
            grow
            label={t(isLost ? 'backup.recovery.export' : 'backup.recovery.exportSound')}
            busy={exportFile.busy}
            onPress={() => void exportFile.run()}
          />
        )}
        {isLost && <StartEmpty onReopen={onReopen} />}
      </ButtonRow>
    </>
  );

  // The books are sound in these cases, and a restore would only lose some of them.
  if (failure === 'storageFull' || failure === 'unavailable') {
    return <Screen title={t('backup.recovery.title')}>{explanation}</Screen>;
  }
  return (
    <RestoreFlow title={t('backup.recovery.title')} target={null} onRestored={() => onReopen()}>
      {explanation}
    </RestoreFlow>
  );
}
