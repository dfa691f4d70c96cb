import { useScannerFocus, type ScannerFocus } from '@/platform/device/scanner-focus';
import type { InputProps } from '@/ui/controls/TextField';
import { useScreenVisible } from '@/ui/hooks/useScreenVisible';
import { useAnyDialogOpen } from '@/ui/overlays/open-dialogs';

import type { Scanner } from './useScanner';

type BoxProps = ScannerFocus &
  Required<Pick<InputProps, 'holds' | 'inputRef'>> & { value: string; onChangeText(text: string): void };

/** Whether nothing is in front of this screen. */
export function useListening(): boolean {
  const inFront = useScreenVisible();
  return !useAnyDialogOpen() && inFront;
}

/** Props for the field that takes a screen's scans, without a tap, when no other field has the cursor. */
export function useScanBox(scanner: Scanner): BoxProps {
  return {
    ...useScannerFocus(useListening(), scanner.focus),
    holds: 'search',
    inputRef: scanner.attach,
    value: scanner.text,
    onChangeText: scanner.setText,
  };
}
