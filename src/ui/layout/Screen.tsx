import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from './AboveKeyboard';
import { AppBar, type AppBarProps } from './AppBar';
import { useRail } from './breakpoints';
import { Footer } from './Footer';
import { Page } from './Page';
import { NoticeShelf } from '../overlays/NoticeShelf';
import { useLayer } from '../overlays/Overlay';
import { column, space, useColors } from '../theme';

interface Props extends AppBarProps {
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

export function Screen({ footer, body = 'form', textOnly, children, ...bar }: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const { depth } = useLayer();
  const rail = useRail();
  const onBack = bar.onBack ?? (!inTabs && navigation?.canGoBack() ? navigation.goBack : undefined);
  const side = Math.max(insets.left, insets.right);
  const sides = { paddingStart: inTabs && rail ? 0 : side, paddingEnd: side };

  return (
    <AboveKeyboard inset={inTabs && !rail ? 0 : insets.bottom} style={{ backgroundColor: colors.background }}>
      <View role={depth === 0 ? 'main' : undefined} style={styles.fill}>
        <View style={[sides, { backgroundColor: colors.bar, paddingTop: insets.top }]}>
          <AppBar {...bar} onBack={onBack} />
        </View>
        <View style={[styles.fill, sides]}>
          {body === 'fill' || body === 'column' ? (
            <View style={[styles.fill, body === 'column' && column]}>{children}</View>
          ) : (
            <Page
              flush={body === 'rows'}
              tabIndex={textOnly ? 0 : undefined}
              contentContainerStyle={body === 'rows' && styles.rows}
            >
              {children}
            </Page>
          )}
          {footer ? <Footer>{footer}</Footer> : <NoticeShelf />}
        </View>
      </View>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  rows: { paddingBottom: space.xl },
});
