import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { Verification } from '@/data/verify';
import { checkCode } from '@/domain/seal';
import { isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { Icon } from '@/ui/Icon';
import { useTone } from '@/ui/Tag';
import { RADIUS, space } from '@/ui/theme';

const ICONS = { valid: 'check-circle', cancelled: 'cancel', noMatch: 'close-octagon' };

function explanation(answer: Verification, typed: string): string {
  if (answer.verdict === 'noMatch') {
    return t(`reports.verify.${answer.cause}`, { typed, number: answer.pass?.number ?? '' });
  }
  const { number, seal, cancelledAt, cancelReason } = answer.pass;
  if (cancelledAt !== null)
    return t('reports.verify.wasCancelled', { number, at: cancelledAt, reason: cancelReason ?? '' });
  return answer.codeCompared
    ? t('reports.verify.compareLines', { number })
    : t('reports.verify.compareCode', { number, code: isolated(checkCode(seal ?? '')) });
}

export function describeVerdict(answer: Verification, typed: string): [verdict: string, explanation: string] {
  return [t(`reports.verify.${answer.verdict}`), explanation(answer, typed)];
}

/** The answer, large enough to read at arm's length. */
export function Verdict({ answer, typed }: { answer: Verification; typed: string }): ReactElement {
  const { backgroundColor, color } = useTone(answer.verdict === 'valid' ? 'info' : 'red');
  const [verdict, why] = describeVerdict(answer, typed);
  return (
    <View accessible role="alert" style={[styles.verdict, { backgroundColor }]}>
      <View style={styles.word}>
        <Icon name={ICONS[answer.verdict]} size={36} color={color} />
        <Text variant="headlineMedium" style={[styles.shrink, { color }]}>
          {verdict}
        </Text>
      </View>
      <Text variant="bodyLarge" style={{ color }}>
        {why}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { borderRadius: RADIUS, padding: space.lg, gap: space.sm },
  word: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shrink: { flexShrink: 1 },
});
