import type { ReactElement, ReactNode } from 'react';

import type { ScanAnswer } from '@/common/camera/useAnswers';
import type { Code } from '@/domain/scanning/code';
import { t } from '@/i18n/t';
import { useNotify } from '@/ui/overlays/Notices';

import { ScanArea } from './ScanArea';
import { useScanner } from './useScanner';

interface Props {
  /** Is offered each code first, and gives an answer if it has taken it. */
  except?(code: Code): Promise<ScanAnswer | null> | undefined;
  children: ReactNode;
}

/** For a form that has no use for a code. A scan would otherwise be saved as its figure, by the scanner's own Enter. */
export function NoScans({ except, children }: Props): ReactElement {
  const notify = useNotify();
  const scanner = useScanner({
    onScan: async (code) => (await except?.(code)) ?? notify(t('scanning.notHere'), 'error'),
  });
  return <ScanArea scanner={scanner}>{children}</ScanArea>;
}
