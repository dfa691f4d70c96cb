import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { inOneLine } from '@/i18n/bidi';
import { formatDateTime } from '@/i18n/format';
import { t } from '@/i18n/t';
import { logError } from '@/platform/errors/log';
import { Tag } from '@/ui/controls/Tag';
import { ButtonRow, Section } from '@/ui/layout/layout';
import { Row } from '@/ui/layout/Row';
import { Muted } from '@/ui/text';
import { space } from '@/ui/theme';

import type { RestoreTarget } from './candidate';
import { listedSnapshots, type ListedSnapshot } from './listed-snapshots';
import { useDeviceNotes } from './useDeviceNotes';

function SnapshotRow({ snapshot, onPress }: { snapshot: ListedSnapshot; onPress(): void }): ReactElement {
  const { at, reason, check, records } = snapshot;
  const upTo = check?.lastPass && t('backup.snapshots.upTo', { number: check.lastPass });
  return (
    <Row
      icon="history"
      title={formatDateTime(at)}
      detail={inOneLine(t(`backup.snapshots.${reason}`), upTo)}
      onPress={onPress}
    >
      {(check?.isDamaged || records === 'onlyHere') && (
        <ButtonRow>
          {check?.isDamaged && (
            <Tag tone="red" icon="alert-octagon" label={t('backup.snapshots.isDamaged')} />
          )}
          {records === 'onlyHere' && <Tag tone="info" icon="lock" label={t('backup.snapshots.onlyHere')} />}
        </ButtonRow>
      )}
    </Row>
  );
}

interface Props {
  target: RestoreTarget;
  onChoose(snapshot: ListedSnapshot): void;
}

export function SnapshotList({ target, onChoose }: Props): ReactElement | null {
  const [snapshots, setSnapshots] = useState<ListedSnapshot[]>();
  // The notes change whenever a snapshot is checked or deleted.
  const notes = useDeviceNotes();
  useEffect(() => void listedSnapshots(target).then(setSnapshots, logError), [target, notes]);
  if (!snapshots?.length) return null;
  return (
    <Section inset title={t('backup.snapshots.title')}>
      <Muted style={styles.what}>{t('backup.snapshots.what')}</Muted>
      {snapshots.map((snapshot) => (
        <SnapshotRow key={snapshot.name} snapshot={snapshot} onPress={() => onChoose(snapshot)} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ what: { paddingHorizontal: space.lg, paddingBottom: space.xs } });
