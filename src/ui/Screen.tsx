import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n/t';

import { useBreakpoints } from './breakpoints';
import { IconButton, OnBar } from './IconButton';
import { ButtonRow } from './layout';
import { FORM_WIDTH, space, useColors } from './theme';

interface Props {
  title: string;
  subtitle?: string;
  /** `IconButton`s and `ActionMenu`s at the end of the bar. */
  actions?: ReactNode;
  /** In place of going back a screen. */
  onBack?: () => void;
  /** Buttons that stay at the foot, above the keyboard, with the main one last. */
  footer?: ReactNode;
  /**
   * `form` scrolls a padded column and `rows` scrolls edge-to-edge rows.
   * `fill`, and the narrower `column`, leave scrolling to a list.
   */
  body?: 'form' | 'rows' | 'fill' | 'column';
  /** For a page with nothing to tab to, which a keyboard could not otherwise scroll. */
  textOnly?: boolean;
  children: ReactNode;
}

/** The foot of a screen or of one of its panes. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>
      <ButtonRow style={[styles.column, styles.buttons]}>{children}</ButtonRow>
    </View>
  );
}

export function Screen({
  title,
  subtitle,
  actions,
  onBack,
  footer,
  body = 'form',
  textOnly,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const { rail } = useBreakpoints();
  const back = onBack ?? (!inTabs && navigation?.canGoBack() ? navigation.goBack : undefined);
  const side = Math.max(insets.left, insets.right);
  const sides = { paddingStart: inTabs && rail ? 0 : side, paddingEnd: side };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={[sides, { backgroundColor: colors.bar, paddingTop: insets.top }]}>
        <OnBar value>
          <View style={styles.bar}>
            {back && <IconButton icon="arrow-left" label={t('common.back')} onPress={() => back()} />}
            <View style={[styles.titles, !back && styles.alone]}>
              <Text variant="titleLarge" role="heading" numberOfLines={2} style={{ color: colors.onBar }}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="bodySmall" numberOfLines={2} style={{ color: colors.onBar }}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {actions}
          </View>
        </OnBar>
      </View>
      <View style={[styles.fill, sides, { paddingBottom: inTabs && !rail ? 0 : insets.bottom }]}>
        {body === 'fill' || body === 'column' ? (
          <View style={[styles.fill, body === 'column' && styles.column]}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={textOnly ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles[body]]}
          >
            {children}
          </ScrollView>
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  titles: { flex: 1, padding: space.xs },
  alone: { paddingStart: space.md },
  column: { width: '100%', maxWidth: FORM_WIDTH, alignSelf: 'center' },
  form: { flexGrow: 1, padding: space.lg, gap: space.lg },
  rows: { flexGrow: 1, paddingBottom: space.xl },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  buttons: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
