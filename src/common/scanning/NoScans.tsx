import type { ReactElement, ReactNode } from 'react';

import { t } from '@/i18n/t';
import { useNotify } from '@/ui/overlays/Notices';

import { ScanArea } from './ScanArea';
import { useScanner } from './useScanner';

/** For a form that has no use for a code. A scan would otherwise be saved as its figure, by the scanner's own Enter. */
export function NoScans({ children }: { children: ReactNode }): ReactElement {
  const notify = useNotify();
  const scanner = useScanner({ onScan: () => notify(t('scanning.notHere'), 'error') });
  return <ScanArea scanner={scanner}>{children}</ScanArea>;
}
