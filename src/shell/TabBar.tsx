import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import type { TabRoutes } from '@/routes';
import { Icon } from '@/ui/controls/Icon';
import { useRail } from '@/ui/layout/breakpoints';
import { RADIUS, space, useColors } from '@/ui/theme';

const ICONS: Record<keyof TabRoutes, string> = {
  Inventory: 'package-variant-closed',
  History: 'history',
  Reports: 'chart-box-outline',
  Settings: 'cog-outline',
};

/** A bar at the foot of a phone, and a rail at the side of a tablet. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const rail = useRail();
  const frame = rail
    ? {
        backgroundColor: colors.bar,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingStart: Math.max(insets.left, insets.right),
      }
    : [styles.bar, { backgroundColor: colors.surfaceVariant, paddingBottom: insets.bottom }];
  const ink = rail ? colors.onBar : colors.onSurface;
  return (
    <View role="navigation" style={frame}>
      {rail && <View style={styles.besideAppBar} />}
      {state.routes.map(({ key, name }, index) => {
        const current = index === state.index;
        const title = descriptors[key]?.options.title;
        return (
          <TouchableRipple
            key={key}
            role="button"
            aria-label={title}
            aria-current={current}
            accessibilityState={{ selected: current }}
            onPress={() => navigation.navigate(name)}
            style={rail ? styles.railTab : styles.barTab}
          >
            <View style={styles.content}>
              <View style={[styles.mark, current && { backgroundColor: colors.primaryContainer }]}>
                <Icon
                  name={ICONS[name as keyof TabRoutes]}
                  size={24}
                  color={current ? colors.onPrimaryContainer : ink}
                />
              </View>
              <Text
                variant="labelMedium"
                maxFontSizeMultiplier={1.4}
                style={[styles.label, current && styles.current, { color: ink }]}
              >
                {title}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  barTab: { flex: 1, paddingVertical: space.xs },
  // On a phone on its side, the gap and then the tabs give up height.
  besideAppBar: { height: 56, flexShrink: 100 },
  railTab: {
    minWidth: 88,
    flexBasis: 72,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
  content: { alignItems: 'center', gap: 2 },
  mark: { borderRadius: RADIUS, paddingHorizontal: space.lg, paddingVertical: 3 },
  label: { textAlign: 'center' },
  current: { fontWeight: '700' },
});
