import {
  createContext,
  useImperativeHandle,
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

import { column, space } from './theme';

/** Where the field that has the cursor leaves its view for the page that holds it. */
export const FieldInUse = createContext<RefObject<HostInstance | null> | null>(null);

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
  useImperativeHandle(ref, () => scroller.current!, []);

  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const content = scroller.current?.getInnerViewRef();
    if (!content) return;
    fieldRef.current?.measureLayout(content, (_x, top, _width, height) => {
      const y = Math.min(top, top + height + space.sm - layout.height);
      if (y > scrolled.current) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={tabIndex}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
      onLayout={revealField}
      contentContainerStyle={[styles.page, !flush && styles.padded, contentContainerStyle]}
    >
      <FieldInUse value={fieldRef}>{children}</FieldInUse>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { ...column, flexGrow: 1 },
  padded: { padding: space.lg, gap: space.lg },
});
