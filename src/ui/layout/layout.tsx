import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { space, useColors } from '../theme';

interface BoxProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Buttons or chips side by side, wrapping when they do not fit. */
export function ButtonRow({ children, style }: BoxProps): ReactElement {
  return <View style={[styles.row, style]}>{children}</View>;
}

/** A headed group. `inset` pads the heading on a screen of edge-to-edge rows. */
export function Section(props: { title: string; inset?: boolean; children?: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <View style={!props.inset && styles.section}>
      <Text
        variant="titleMedium"
        role="heading"
        style={[{ color: colors.primary }, props.inset && styles.inset]}
      >
        {props.title}
      </Text>
      {props.children}
    </View>
  );
}

/** A list with its detail beside it. */
export function TwoPanes({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.panes}>
      <View style={[styles.list, { borderColor: colors.outlineVariant }]}>{list}</View>
      <View style={styles.detail}>{detail}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  section: { gap: space.md },
  inset: { paddingHorizontal: space.lg, paddingTop: space.xl, paddingBottom: space.xs },
  panes: { flex: 1, flexDirection: 'row' },
  // Lists are laid out for a phone, so they get at least a small phone's 360 dp, and 1 for the dividing line.
  list: { flex: 5, minWidth: 361, borderEndWidth: 1 },
  detail: { flex: 6 },
});
