import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { Scan } from '@/data/guard/scans';
import { t } from '@/i18n/t';
import { Icon } from '@/ui/controls/Icon';
import { useAnnouncement } from '@/ui/hooks/useAnnouncement';
import { signals, space } from '@/ui/theme';

import { explainVerdict, SIGNAL_ICONS, VERDICT_SIGNALS } from './verdict-faces';

/** The verdict as a road sign, to be read at arm's length in sunlight. */
export function VerdictSign({ scan }: { scan: Scan }): ReactElement {
  const signal = VERDICT_SIGNALS[scan.verdict];
  const { ground, ink: color } = signals[signal];
  const word = t(`gate.verdict.${scan.verdict}`);
  const why = explainVerdict(scan);
  useAnnouncement(`${word}. ${why}`);
  return (
    <View accessible role="alert" style={[styles.sign, { backgroundColor: ground }]}>
      <View style={styles.head}>
        <Icon name={SIGNAL_ICONS[signal]} size={80} color={color} />
        <Text variant="displaySmall" maxFontSizeMultiplier={1.1} style={[styles.word, { color }]}>
          {word}
        </Text>
      </View>
      <Text variant="titleMedium" style={{ color }}>
        {why}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  word: { flex: 1 },
});
