import { useIsFocused } from '@react-navigation/native';
import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';

import { useScannerFocus } from '@/platform/device/scanner-focus';
import { SearchBox } from '@/ui/controls/SearchBox';
import type { Focusable } from '@/ui/controls/TextField';
import { useAnyDialogOpen } from '@/ui/overlays/open-dialogs';

import type { Scanner } from './useScanner';

interface Props {
  label: string;
  scanner: Scanner;
  /** Shows the cursor from the start in a browser too. */
  autoFocus?: boolean;
  ref?: Ref<Focusable>;
  children?: ReactNode;
}

/** A search box that takes a scan, without a tap, whenever nothing is in front of its screen. */
export function ScanBox({ scanner, ref, ...box }: Props): ReactElement {
  const input = useRef<Focusable | null>(null);
  const focus = (): void => input.current?.focus();
  useImperativeHandle(ref, () => ({ focus }), []);
  const inFront = useIsFocused();
  const covered = useAnyDialogOpen();
  const focusing = useScannerFocus(inFront && !covered, focus);
  return (
    <SearchBox {...box} inputRef={(field) => (input.current = field)} {...focusing} {...scanner.input} />
  );
}
