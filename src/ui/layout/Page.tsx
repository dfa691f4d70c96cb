import {
  createContext,
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  type HostInstance,
  type LayoutChangeEvent,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';

import { column, space } from '../theme';

interface FieldHolder {
  /** The field that has the cursor puts its view here. */
  fieldRef: RefObject<HostInstance | null>;
  /** Scrolls down until the whole of that field is in sight. */
  reveal(): void;
}

/** What a page offers the fields in it. */
export const FieldInUse = createContext<FieldHolder | null>(null);

interface Props extends Pick<ScrollViewProps, 'children' | 'contentContainerStyle' | 'tabIndex'> {
  /** No padding, for edge-to-edge rows. */
  flush?: boolean;
  ref?: Ref<ScrollViewInstance>;
}

/** A scrolling column. As the keyboard opens it keeps the field in use in sight, which iOS does not do unasked. */
export function Page({ flush, contentContainerStyle, children, tabIndex, ref }: Props): ReactElement {
  const scroller = useRef<ScrollViewInstance>(null);
  const fieldRef = useRef<HostInstance>(null);
  const scrolled = useRef(0);
  const pageHeight = useRef(Infinity);
  useImperativeHandle(ref, () => scroller.current!, []);

  const reveal = useCallback(() => {
    const content = scroller.current?.getInnerViewRef();
    if (!content) return;
    fieldRef.current?.measureLayout(content, (_x, top, _width, height) => {
      const y = Math.min(top, top + height + space.sm - pageHeight.current);
      if (y > scrolled.current) scroller.current?.scrollTo({ y, animated: false });
    });
  }, []);
  const holder = useMemo(() => ({ fieldRef, reveal }), [reveal]);

  function resize({ nativeEvent }: LayoutChangeEvent): void {
    pageHeight.current = nativeEvent.layout.height;
    reveal();
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={tabIndex}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
      onLayout={resize}
      contentContainerStyle={[styles.page, !flush && styles.padded, contentContainerStyle]}
    >
      <FieldInUse value={holder}>{children}</FieldInUse>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { ...column, flexGrow: 1 },
  padded: { padding: space.lg, gap: space.lg },
});
