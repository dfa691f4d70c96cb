import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { inTurn, listSnapshots } from '@/common/books/snapshots';
import type { Snapshot } from '@/domain/backup/snapshot';
import { formatDateTime } from '@/i18n/format';
import { t } from '@/i18n/t';
import { logError } from '@/platform/errors/log';
import { Section } from '@/ui/layout/layout';
import { Row } from '@/ui/layout/Row';
import { Muted } from '@/ui/text';
import { space } from '@/ui/theme';

export function SnapshotList({ onChoose }: { onChoose(snapshot: Snapshot): void }): ReactElement | null {
  const [snapshots, setSnapshots] = useState<Snapshot[]>();
  useEffect(() => void inTurn(listSnapshots).then(setSnapshots, logError), []);
  if (!snapshots?.length) return null;
  return (
    <Section inset title={t('backup.snapshots.title')}>
      <Muted style={styles.what}>{t('backup.snapshots.what')}</Muted>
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

const styles = StyleSheet.create({ what: { paddingHorizontal: space.lg, paddingBottom: space.xs } });
