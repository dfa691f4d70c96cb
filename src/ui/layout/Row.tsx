import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { isolated } from '@/i18n/bidi';

import { Icon } from '../controls/Icon';
import { Muted } from '../text';
import { space, useColors } from '../theme';

export interface RowProps {
  title: string;
  detail?: string;
  icon?: string;
  /** Figures and tags at the end of the row. A pressable row holds no other control. */
  end?: ReactNode;
  /** More under the title. */
  children?: ReactNode;
  /** Never shortens the title. */
  whole?: boolean;
  selected?: boolean;
  onPress?: () => void;
  /** By default a row is read out as all of its text. */
  accessibilityLabel?: string;
}

/** One ruled row of a list. */
export function Row(props: RowProps): ReactElement {
  const { title, detail, icon, end, children, whole, selected, onPress, accessibilityLabel } = props;
  const colors = useColors();
  const frame = [
    styles.frame,
    { borderColor: colors.outlineVariant },
    selected && { backgroundColor: colors.surfaceVariant },
  ];
  const content = (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={24} color={colors.primary} />}
      <View style={styles.words}>
        <Text variant="bodyLarge" numberOfLines={whole ? undefined : 3} style={styles.title}>
          {isolated(title)}
        </Text>
        {detail ? <Muted>{detail}</Muted> : null}
        {children}
      </View>
      {end ? <View style={styles.end}>{end}</View> : null}
    </View>
  );
  if (!onPress) return <View style={frame}>{content}</View>;
  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      aria-current={selected}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={frame}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  frame: { borderBottomWidth: StyleSheet.hairlineWidth },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1, gap: 2 },
  title: { fontWeight: '500' },
  end: { alignItems: 'flex-end', gap: 2, maxWidth: '50%' },
});
