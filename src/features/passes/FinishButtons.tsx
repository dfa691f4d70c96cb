import { useEffect, useState, type ReactElement } from 'react';

import { usePrintRecord } from '@/common/printing/usePrintRecord';
import type { DraftKind } from '@/domain/records/draft';
import { t } from '@/i18n/t';
import { Button } from '@/ui/controls/Button';

import type { Flow } from './useFlow';
import { useLeaveFlow } from './useLeaveFlow';

const DOUBLE_TAP_MS = 350;

/** Issue, with or without printing. It appears where Next was, and must not take the second half of a double tap. */
export function FinishButtons({ kind, flow }: { kind: DraftKind; flow: Flow }): ReactElement {
  const leave = useLeaveFlow();
  const printRecord = usePrintRecord();
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  async function finish(print: boolean): Promise<void> {
    const recorded = await flow.finish();
    if (!recorded) return;
    await leave(recorded.id);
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
