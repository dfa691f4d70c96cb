import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';

import { FieldInput } from '@/ui/controls/TextField';
import { DialogBody } from '@/ui/overlays/Dialog';

import { DialogScans, JoinDialog } from './DialogScans';
import { ScannerContext, type Scanner, type ScannerActions } from './useScanner';
import { WatchedInput } from './WatchedInput';

/** The scanner of the area that this component stands in, to which an area inside it can pass a code on. */
export const useOuterScanner = (): ScannerActions | null => useContext(ScannerContext);

const WATCHED = { Input: WatchedInput, Body: DialogScans };

/** A scan reaches the scanner from whichever field in here has the cursor, and from any dialog opened in here. */
export function ScanArea({ scanner, children }: { scanner: Scanner; children: ReactNode }): ReactElement {
  const { actions } = scanner;
  const outer = useOuterScanner();
  const join = useContext(JoinDialog);
  useEffect(() => join?.({ actions, outer }), [join, actions, outer]);
  return (
    <ScannerContext value={actions}>
      <FieldInput value={WATCHED}>
        <DialogBody value={WATCHED}>{children}</DialogBody>
      </FieldInput>
    </ScannerContext>
  );
}
