import { createContext, useCallback, useContext, useLayoutEffect, useState, type ReactElement } from 'react';

import { t } from '@/i18n/t';
import { leaveFieldBelow } from '@/platform/device/scanner-focus';
import type { DialogBodyProps } from '@/ui/overlays/Dialog';
import { useNotify } from '@/ui/overlays/Notices';
import { useLayer } from '@/ui/overlays/Overlay';

import { UnseenScanBox } from './UnseenScanBox';
import { ScannerContext, useScanner, type ScannerActions } from './useScanner';

interface Area {
  actions: ScannerActions;
  outer: ScannerActions | null;
}

/** Tells a dialog of a `ScanArea` inside it, and gives the way to take that back. */
export const JoinDialog = createContext<((area: Area) => () => void) | null>(null);

/**
 * Catches a scan while a dialog is open, so that its Enter presses no button there. The dialog's innermost `ScanArea`
 * gets the code. Otherwise the screen below does, and the dialog closes unanswered unless it holds typed text.
 */
export function DialogScans({ sticky, working, onClose, children }: DialogBodyProps): ReactElement {
  const below = useContext(ScannerContext);
  const notify = useNotify();
  const { covered } = useLayer();
  const { actions: passOn } = useScanner({
    onScan: ({ sent }) => {
      if (working) return notify(t('scanning.notHere'), 'error');
      if (!sticky && !covered) onClose();
      return below?.take(sent);
    },
  });
  useLayoutEffect(() => leaveFieldBelow(), []);
  const [areas, setAreas] = useState<Area[]>([]);
  const join = useCallback((area: Area) => {
    setAreas((all) => [...all, area]);
    return () => setAreas((all) => all.filter((each) => each !== area));
  }, []);
  const innermost = areas.find(({ actions }) => !areas.some(({ outer }) => outer === actions));
  return (
    <>
      <ScannerContext value={innermost?.actions ?? passOn}>
        <UnseenScanBox inFront amongFields />
      </ScannerContext>
      <ScannerContext value={passOn}>
        <JoinDialog value={join}>{children}</JoinDialog>
      </ScannerContext>
    </>
  );
}
