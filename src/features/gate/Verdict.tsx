import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { describeExit } from '@/common/gate/GateEntries';
import type { GateAnswer } from '@/data/gate/answer';
import { checkCode } from '@/domain/records/seal';
import { inOneLine, isolated } from '@/i18n/bidi';
import { describeDay, describeEntry, recordName } from '@/i18n/record-words';
import { t } from '@/i18n/t';
import { Icon } from '@/ui/controls/Icon';
import { useTone } from '@/ui/controls/Tag';
import { useAnnouncement } from '@/ui/hooks/useAnnouncement';
import { Figure } from '@/ui/text';
import { RADIUS, space } from '@/ui/theme';

const FACES = {
  valid: { word: 'reports.verify.valid', icon: 'check-circle', tone: 'info' },
  late: { word: 'gate.late', icon: 'clock-alert', tone: 'red' },
  alreadyLeft: { word: 'gate.verdict.alreadyLeft', icon: 'truck-alert', tone: 'red' },
  inBooks: { word: 'gate.inBooks', icon: 'book-check', tone: 'plain' },
  changed: { word: 'reports.verify.noMatch', icon: 'close-octagon', tone: 'red' },
  cancelled: { word: 'reports.verify.cancelled', icon: 'cancel', tone: 'red' },
  noMatch: { word: 'reports.verify.noMatch', icon: 'close-octagon', tone: 'red' },
} as const;

function explanation(answer: GateAnswer, typed: string): string {
  if (answer.verdict === 'noMatch') {
    return t(`reports.verify.${answer.cause}`, { typed: isolated(typed), number: answer.pass?.number ?? '' });
  }
  if (answer.verdict === 'alreadyLeft') return describeExit(answer.exit);
  if ('record' in answer)
    return t(`gate.${answer.verdict}Help`, {
      record: inOneLine(recordName(answer.record), describeEntry(answer.record)),
    });
  const { number, undoing, late } = answer.pass;
  if (undoing) return t('gate.cancelled', { number, when: describeDay(undoing), reason: undoing.reason });
  if (late) return inOneLine(number, t('history.late.notForGate'));
  return answer.codeCompared
    ? t('reports.verify.compareLines', { number })
    : t('reports.verify.compareCode', { number });
}

/** Where only a number was given, the code that the paper must carry. */
function codeToCompare(answer: GateAnswer): string {
  return answer.verdict === 'valid' && !answer.pass.late && !answer.codeCompared
    ? checkCode(answer.pass.seal ?? '')
    : '';
}

/** The answer, large enough to read at arm's length. */
export function Verdict({ answer, typed }: { answer: GateAnswer; typed: string }): ReactElement {
  const face = FACES[answer.verdict === 'valid' && answer.pass.late ? 'late' : answer.verdict];
  const { backgroundColor, color } = useTone(face.tone);
  const verdict = t(face.word);
  const why = explanation(answer, typed);
  const code = codeToCompare(answer);
  // The focus stays in the field for the next scan, so a screen reader would not come upon the answer.
  useAnnouncement(`${verdict}. ${why} ${code}`);
  return (
    <View accessible role="alert" style={[styles.verdict, { backgroundColor }]}>
      <View style={styles.word}>
        <Icon name={face.icon} size={36} color={color} />
        <Text variant="headlineMedium" style={[styles.shrink, { color }]}>
          {verdict}
        </Text>
      </View>
      <Text variant="bodyLarge" style={{ color }}>
        {why}
      </Text>
      {code !== '' && (
        <Figure variant="titleLarge" style={{ color }}>
          {isolated(code)}
        </Figure>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { borderRadius: RADIUS, padding: space.md, gap: space.xs },
  word: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shrink: { flexShrink: 1 },
});
