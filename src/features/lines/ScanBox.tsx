import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, Platform } from 'react-native';

import { t } from '@/i18n/t';
import { SearchBox } from '@/ui/SearchBox';
import type { Focusable } from '@/ui/TextField';

import type { Scanner } from './useScanner';

interface Props {
  scanner: Scanner;
  ref?: Ref<Focusable>;
  children?: ReactNode;
}

/** Holds the cursor for a scanner from the start. The keyboard, which hides half the list, waits for a tap. */
export function ScanBox({ scanner, ref, children }: Props): ReactElement {
  const input = useRef<Focusable | null>(null);
  const [tapped, setTapped] = useState(Platform.OS === 'web');
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);
  useEffect(() => {
    // A field decides whether to show the keyboard only as it takes the focus.
    Keyboard.dismiss();
    input.current?.focus();
  }, [tapped]);
  return (
    <SearchBox
      label={t('passes.lines.search')}
      inputRef={(field) => (input.current = field)}
      showSoftInputOnFocus={tapped}
      onPressIn={() => setTapped(true)}
      {...scanner.input}
    >
      {children}
    </SearchBox>
  );
}
