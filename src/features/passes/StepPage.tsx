import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FORM_WIDTH, space } from '@/ui/theme';

/** The scrolling part of a step, under the strip that stays. */
export function StepPage({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: FORM_WIDTH,
    alignSelf: 'center',
    padding: space.lg,
    gap: space.md,
  },
});
