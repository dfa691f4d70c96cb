import { useState, type ReactElement } from 'react';

import { refusalFor } from '@/common/books/failures';
import { setAsideLiveFile, type OpenFailure } from '@/common/books/open-books';
import { backupFileName } from '@/domain/backup/backup-file';
import { t } from '@/i18n/t';
import { copyOfLiveFile, OFFER_WAYS } from '@/platform/books/database-copies';
import { shareLog } from '@/platform/errors/share-log';
import { Spinner } from '@/ui/controls/Spinner';
import { useAction } from '@/ui/hooks/useAction';
import { Section } from '@/ui/layout/layout';
import { Row, type RowProps } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState } from '@/ui/layout/states';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';

import { RestoreFlow } from './RestoreFlow';

interface Props {
  failure: OpenFailure;
  onReopen(options?: { mayBeEmpty: boolean }): void;
}

const Way = (row: RowProps): ReactElement => <Row {...row} accessibilityLabel={row.title} />;

function StartEmpty({ onReopen }: Pick<Props, 'onReopen'>): ReactElement {
  const [asking, setAsking] = useState(false);
  const startEmpty = useAction(async () => {
    const setAside = await setAsideLiveFile();
    if (setAside.ok) onReopen({ mayBeEmpty: true });
    return setAside;
  });
  return (
    <>
      <Way icon="file-outline" title={t('backup.recovery.startEmpty')} onPress={() => setAsking(true)} />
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
    <EmptyState
      icon="alert-circle-outline"
      title={t('backup.recovery.heading')}
      body={t(`backup.recovery.${failure}`)}
    />
  );
  const otherWays = (
    <Section inset title={t('backup.recovery.otherWays')}>
      <Way icon="refresh" title={t('common.retry')} onPress={() => onReopen()} />
      {failure !== 'missing' && (
        <Way
          icon="export-variant"
          title={t(isLost ? 'backup.recovery.export' : 'backup.recovery.exportSound')}
          end={exportFile.busy && <Spinner aria-hidden />}
          onPress={() => void exportFile.run()}
        />
      )}
      <Way icon="bug-outline" title={t('device.crash.shareLog')} onPress={() => void sendLog.run()} />
      {isLost && <StartEmpty onReopen={onReopen} />}
    </Section>
  );

  // The books are sound in these cases, and a restore would only lose some of them.
  if (failure === 'storageFull' || failure === 'unavailable') {
    return (
      <Screen title={t('backup.recovery.title')} body="rows">
        {explanation}
        {otherWays}
      </Screen>
    );
  }
  return (
    <RestoreFlow
      title={t('backup.recovery.title')}
      target={null}
      isDamaged={failure === 'damaged'}
      onRestored={() => onReopen()}
      after={otherWays}
    >
      {explanation}
    </RestoreFlow>
  );
}
