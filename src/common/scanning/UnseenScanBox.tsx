import { useContext, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useScannerFocus } from '@/platform/device/scanner-focus';
import { FieldInput, PLAIN_INPUT, type Focusable } from '@/ui/controls/TextField';
import { useLayer } from '@/ui/overlays/Overlay';

import { useListening } from './useScanBox';

interface Props {
  /** Leaves the screen's first field time to take the cursor. */
  amongFields?: boolean;
  /** It listens for the overlay that it stands in. Without this it listens only on a screen. */
  inFront?: boolean;
}

/** Catches a scanner's keys while no field has the cursor, in a `ScanArea` that has no `ScanBox`. */
export function UnseenScanBox({ amongFields, inFront = false }: Props): ReactElement | null {
  const { Input } = useContext(FieldInput);
  const input = useRef<Focusable | null>(null);
  const [text, setText] = useState('');
  const { depth, covered } = useLayer();
  const listening = useListening() || (inFront && !covered);
  const focusing = useScannerFocus(listening, () => input.current?.focus(), amongFields);
  if (depth > 0 && !inFront) return null;
  return (
    <Input
      {...PLAIN_INPUT}
      {...focusing}
      aria-hidden
      tabIndex={-1}
      autoCapitalize="none"
      inputRef={(field) => void (input.current = field)}
      value={text}
      onChangeText={setText}
      onSubmitEditing={() => setText('')}
      style={styles.unseen}
    />
  );
}

// Android gives no focus to a view that has no size.
const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
