import { useContext, useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, TextInput, type TextInputSubmitEditingEvent } from 'react-native';

import { readCode } from '@/domain/scanning/code';
import { FieldKeys, type Handover } from '@/domain/scanning/field-keys';
import { cursorLeft } from '@/platform/device/scanner-focus';
import { keyTime } from '@/platform/device/scanner-keys';
import type { InputProps } from '@/ui/controls/TextField';
import { useLayer } from '@/ui/overlays/Overlay';

import { ScannerContext } from './useScanner';

const handover: Handover = { strokes: [] };

/** An input that hands each scan to the screen's scanner, and is left holding what it held before. */
export function WatchedInput({ holds = 'text', inputRef, ...input }: InputProps): ReactElement {
  const scanner = useContext(ScannerContext)!;
  const onScreen = useLayer().depth === 0;
  const [keys] = useState(() => new FieldKeys(handover));
  const changedAt = useRef<number | null>(null);
  const latest = useRef(input);
  useLayoutEffect(() => {
    latest.current = input;
    keys.show(input.value ?? '');
  });
  useEffect(() => cursorLeft, []);
  useLayoutEffect(() => () => keys.leave(), [keys]);

  // An Enter that was held back is passed on after a render, by which time the form has the field's text again.
  const [heldBack, passOn] = useState<{ event: TextInputSubmitEditingEvent }>();
  useEffect(() => {
    if (heldBack) latest.current.onSubmitEditing?.(heldBack.event);
  }, [heldBack]);

  function write(text: string): void {
    keys.overwrite(text);
    latest.current.onChangeText?.(text);
  }

  /** False if the keys before this Enter were a finger's. Where that shows only later, `typedAfterAll` is called. */
  function takeScan(at: number, typedAfterAll: (text: string) => void): boolean {
    const { text } = keys;
    const scan = keys.enter(at, holds);
    if (holds === 'search') {
      keys.overwrite('');
      scanner.takeBox(text, scan);
    } else if (scan && holds === 'code') {
      typedAfterAll(scan.sure ? readCode(scan.code).text : text);
    } else if (scan) {
      write(scan.before);
      scanner.takeKeys(scan, () => typedAfterAll(text));
      if (scan.sure && onScreen) scanner.focus();
    }
    return scan !== null;
  }

  return (
    <TextInput
      {...input}
      ref={inputRef}
      onChange={(event) => {
        changedAt.current = keyTime(event);
        if (Platform.OS !== 'web') keys.hold(event.nativeEvent.text);
      }}
      onChangeText={(text) => {
        const at = changedAt.current ?? keyTime();
        changedAt.current = null;
        // In a field of several lines, Enter arrives as a line break.
        if (keys.breaksLine(text) && takeScan(at, () => write(text))) return;
        const changed = keys.change(text, at);
        input.onChangeText?.(changed);
      }}
      onSelectionChange={(event) => keys.select(event.nativeEvent.selection, keyTime(event))}
      onSubmitEditing={(event) => {
        const at = keyTime(event);
        if (keys.isEcho(at)) return;
        const taken = takeScan(at, (text) => {
          write(text);
          passOn({ event });
        });
        if (!taken) input.onSubmitEditing?.(event);
      }}
      onBlur={(event) => {
        cursorLeft();
        input.onBlur?.(event);
      }}
    />
  );
}
