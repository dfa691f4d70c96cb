import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FORM_WIDTH } from './theme';

/** Keeps a list that fills a tablet narrow enough for the eye to get from a name to its figure. */
export function ListColumn({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.column}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: FORM_WIDTH, alignSelf: 'center' },
});
