import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { t } from '@/i18n/t';

import { IconButton, OnBar } from '../controls/IconButton';
import { useSqueezed } from '../hooks/useCramped';
import { space, useColors } from '../theme';

export interface AppBarProps {
  title: string;
  subtitle?: string;
  /** `IconButton`s and `ActionMenu`s at the end of the bar. */
  actions?: ReactNode;
  /** On a `Screen`, in place of going back a screen. */
  onBack?: () => void;
}

export function AppBar({ title, subtitle, actions, onBack }: AppBarProps): ReactElement {
  const { onBar: color } = useColors();
  const squeezed = useSqueezed();
  return (
    <OnBar value>
      <View style={[styles.bar, squeezed && styles.squeezed]}>
        {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={() => onBack()} />}
        <View style={[styles.titles, !onBack && styles.alone]}>
          <Text
            variant="titleLarge"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
            style={{ color }}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="bodySmall" numberOfLines={2} maxFontSizeMultiplier={2} style={{ color }}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
    </OnBar>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  // Still mounted: a dialog that one of its actions has opened lives inside it.
  squeezed: { minHeight: 0, height: 0, overflow: 'hidden' },
  titles: { flex: 1, padding: space.xs },
  alone: { paddingStart: space.md },
});
