import { useEffect, useState, type ReactElement } from 'react';

import type { Snapshot } from '@/domain/snapshot';
import { formatDateTime } from '@/i18n/format';
import { t } from '@/i18n/t';
import { logError } from '@/platform/log';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/Row';

import { inTurn, listSnapshots } from './snapshots';

export function SnapshotList({ onChoose }: { onChoose(snapshot: Snapshot): void }): ReactElement | null {
  const [snapshots, setSnapshots] = useState<Snapshot[]>();
  useEffect(() => void inTurn(listSnapshots).then(setSnapshots, logError), []);
  if (!snapshots) return null;
  return (
    <Section inset title={t('backup.snapshots.title')}>
      {snapshots.length === 0 && <Row title={t('backup.snapshots.none')} />}
      {snapshots.map((snapshot) => (
        <Row
          key={snapshot.name}
          icon="history"
          title={formatDateTime(snapshot.at)}
          detail={t(`backup.snapshots.${snapshot.reason}`)}
          onPress={() => onChoose(snapshot)}
        />
      ))}
    </Section>
  );
}
