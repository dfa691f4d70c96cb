import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { Problem } from '@/domain/problem';
import { describeProblem } from '@/i18n/wording';

import { Icon } from '../controls/Icon';
import { useTone, type Tone } from '../controls/Tag';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADIUS, space } from '../theme';

/** More letters than this would run past three lines beside a button on a small phone. */
const LONG_TEXT = 64;

interface Props {
  text: string;
  tone?: Tone;
  icon?: string;
  /** A button or two after the text. */
  children?: ReactNode;
}

/** A message that stays in the page. */
export function Banner({ text, tone = 'info', icon, children }: Props): ReactElement {
  const { backgroundColor, color } = useTone(tone);
  const alarming = tone === 'red' || tone === 'amber';
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <View style={[styles.message, text.length > LONG_TEXT && styles.long]}>
        <Icon name={icon ?? (alarming ? 'alert-circle' : 'information')} color={color} />
        <Text variant="bodyMedium" role={alarming ? 'alert' : undefined} style={[styles.text, { color }]}>
          {text}
        </Text>
      </View>
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

export function Problems({ problems }: { problems: readonly Problem[] }): ReactElement | null {
  const text = problems.map(describeProblem).join('\n');
  useAnnouncement(text);
  return text ? <Banner tone="red" text={text} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderRadius: RADIUS,
    padding: space.xs,
  },
  // The buttons go below where they would leave the words less than this.
  message: {
    flexBasis: 160,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
  },
  long: { flexBasis: 260 },
  text: { flex: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
});
