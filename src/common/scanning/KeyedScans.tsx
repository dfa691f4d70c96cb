import type { ReactElement } from 'react';

import { ScanArea } from './ScanArea';
import { UnseenScanBox } from './UnseenScanBox';
import { useScanner } from './useScanner';

/** Hands over what a scanner sends while an overlay with no field, such as the camera's, is in front of everything. */
export function KeyedScans({ onCode }: { onCode(sent: string): void }): ReactElement {
  const scanner = useScanner({ onScan: ({ sent }) => onCode(sent) });
  return (
    <ScanArea scanner={scanner}>
      <UnseenScanBox inFront />
    </ScanArea>
  );
}
