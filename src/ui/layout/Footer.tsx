import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from './layout';
import { NoticeShelf } from '../overlays/NoticeShelf';
import { column, space, useColors } from '../theme';

/** The foot of a screen or of one of its panes. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>
      <NoticeShelf onFooter />
      <ButtonRow style={styles.buttons}>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  buttons: { ...column, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
