import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { Icon } from '@/ui/controls/Icon';
import { Spinner } from '@/ui/controls/Spinner';
import { RADIUS, space, TARGET, useColors } from '@/ui/theme';

const ICON = 22;

interface Props {
  icon: string;
  label: string;
  accessibilityLabel?: string;
  busy?: boolean;
  onPress(): void;
}

/** An icon over its word, so that three fit beside the main action on a small phone. */
export function ToolButton({
  icon,
  label,
  accessibilityLabel = label,
  busy = false,
  onPress,
}: Props): ReactElement {
  const color = useColors().primary;
  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={busy}
      borderless
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={styles.content}>
        {busy ? (
          <Spinner size={ICON} color={color} aria-hidden />
        ) : (
          <Icon name={icon} size={ICON} color={color} />
        )}
        <Text variant="labelMedium" style={{ color }}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center', borderRadius: RADIUS },
  content: { alignItems: 'center', gap: 2, paddingHorizontal: space.xs },
});
