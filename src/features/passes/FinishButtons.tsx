import { useEffect, useState, type ReactElement } from 'react';

import { usePrintRecord } from '@/common/printing/usePrintRecord';
import type { DraftKind } from '@/domain/records/draft';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { Button } from '@/ui/controls/Button';

import type { Flow } from './useFlow';

const DOUBLE_TAP_MS = 350;

/** Issue, with or without printing. It appears where Next was, and must not take the second half of a double tap. */
export function FinishButtons({ kind, flow }: { kind: DraftKind; flow: Flow }): ReactElement {
  const navigation = useAppNavigation();
  const printRecord = usePrintRecord();
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  async function finish(print: boolean): Promise<void> {
    const recorded = await flow.finish();
    if (!recorded) return;
    // Replaced and not pushed, so that Back cannot reopen a finished document's steps.
    navigation.replace('Record', { id: recorded.id });
    if (print) await printRecord(recorded.id);
  }

  return (
    <>
      <Button
        grow
        label={t(`passes.${kind}.finish`)}
        disabled={flow.busy || !settled}
        onPress={() => void finish(false)}
      />
      <Button
        grow
        kind="main"
        icon="printer"
        label={t(`passes.${kind}.finishAndPrint`)}
        busy={flow.busy}
        disabled={!settled}
        onPress={() => void finish(true)}
      />
    </>
  );
}
