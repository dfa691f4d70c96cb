import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useKeyboardTop } from '../hooks/keyboard';

/**
 * Fills the window from its top, and keeps its children above the keyboard or else above `inset`.
 * React Native's KeyboardAvoidingView misses a keyboard that was open before it was mounted.
 */
export function AboveKeyboard({ inset, style, ...view }: ViewProps & { inset: number }): ReactElement {
  const [height, setHeight] = useState(0);
  const paddingBottom = Math.max(inset, height - useKeyboardTop());
  return (
    <View
      {...view}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.fill, style, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
