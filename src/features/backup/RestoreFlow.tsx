import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { inTurn } from '@/common/books/snapshots';
import { t } from '@/i18n/t';
import { Button } from '@/ui/controls/Button';
import { Problems } from '@/ui/layout/Banner';
import { Screen } from '@/ui/layout/Screen';
import { Progress } from '@/ui/layout/states';
import { useNotify } from '@/ui/overlays/Notices';
import { space } from '@/ui/theme';

import {
  preparePickedFile,
  prepareRescue,
  prepareSnapshot,
  type Candidate,
  type RestoreTarget,
} from './candidate';
import { ConfirmRestore } from './ConfirmRestore';
import type { ListedSnapshot } from './listed-snapshots';
import { SnapshotActions } from './SnapshotActions';
import { SnapshotList } from './SnapshotList';
import { useLongJob } from './useLongJob';

interface Props {
  title: string;
  target: RestoreTarget;
  /** Offers to rescue the live books. */
  isDamaged: boolean;
  onRestored(): void;
  /** What stands above the list of snapshots. */
  children: ReactNode;
  /** What stands below it. */
  after?: ReactNode;
}

/** Discarding waits in the restores' queue, since the screen may close while a restore is still reading the copy. */
const discard = (candidate: Candidate | null): void => void (candidate && inTurn(candidate.discard));

/** Choose a file or a snapshot, see what it holds, confirm. It needs no open books, so recovery uses it too. */
export function RestoreFlow({ title, target, isDamaged, onRestored, children, after }: Props): ReactElement {
  const notify = useNotify();
  const { start, busy, done, result, clear } = useLongJob<Candidate | null>(discard);
  const candidate = result?.ok ? result.value : null;
  useEffect(() => () => discard(candidate), [candidate]);
  const [snapshot, setSnapshot] = useState<ListedSnapshot>();
  const snapshotActions = snapshot && <SnapshotActions snapshot={snapshot} onDeleted={clear} />;

  if (candidate) {
    const finish = (number: string): void => {
      notify(t('backup.confirm.done', { number }));
      onRestored();
    };
    return (
      <ConfirmRestore target={target} candidate={candidate} onBack={clear} onRestored={finish}>
        {snapshotActions}
      </ConfirmRestore>
    );
  }
  const open = (job: Parameters<typeof start>[0], chosen?: ListedSnapshot): void => {
    setSnapshot(chosen);
    start(job);
  };
  const pick = (): void => open((options) => preparePickedFile(target, options));
  return (
    <Screen
      title={title}
      body="rows"
      footer={<Button grow kind="main" label={t('backup.choose.file')} disabled={busy} onPress={pick} />}
    >
      {(busy || result?.ok === false) && (
        <View style={styles.head}>
          {busy && <Progress label={t('backup.choose.checking')} done={done} />}
          {result?.ok === false && <Problems problems={result.problems} />}
          {result?.ok === false && snapshotActions}
        </View>
      )}
      {!busy && (
        <>
          <View>{children}</View>
          {isDamaged && (
            <Button
              kind="tonal"
              label={t('backup.choose.rescue')}
              style={styles.rescue}
              onPress={() => open((options) => prepareRescue(target, options))}
            />
          )}
          <SnapshotList
            target={target}
            onChoose={(chosen) => open((options) => prepareSnapshot(target, chosen, options), chosen)}
          />
          {after}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { padding: space.lg, paddingBottom: 0, gap: space.md },
  rescue: { marginHorizontal: space.lg },
});
