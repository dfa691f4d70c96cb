import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Muted } from '@/ui/text';

/** The two ends of a chart's time axis, which runs the same way in every language, as the drawing does. */
export function ChartCaption({ first, last }: { first: string; last: string }): ReactElement {
  return (
    <View style={styles.caption}>
      <Muted variant="bodySmall">{first}</Muted>
      <Muted variant="bodySmall">{last}</Muted>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { direction: 'ltr', flexDirection: 'row', justifyContent: 'space-between' },
});
