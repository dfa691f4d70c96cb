import type { ReactElement, ReactNode } from 'react';

import { ScanButton } from '@/common/camera/ScanButton';
import { SearchBox } from '@/ui/controls/SearchBox';

import { useScanBox } from './useScanBox';
import type { Scanner } from './useScanner';

interface Props {
  label: string;
  scanner: Scanner;
  /** The camera stays open for one item after another. */
  many?: boolean;
  /** Shows the cursor from the start in a browser too. */
  autoFocus?: boolean;
  children?: ReactNode;
}

/** A search box that takes scans, with the camera's button in it. It stands in a `ScanArea`. */
export function ScanBox({ scanner, many, ...box }: Props): ReactElement {
  return (
    <SearchBox
      {...box}
      {...useScanBox(scanner)}
      whenEmpty={<ScanButton many={many} onCode={scanner.take} />}
    />
  );
}
