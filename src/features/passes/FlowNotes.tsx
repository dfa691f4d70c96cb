import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { checkLine } from '@/domain/records/lines';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { Button } from '@/ui/controls/Button';
import { useCramped } from '@/ui/hooks/useCramped';
import { Banner, Problems } from '@/ui/layout/Banner';
import { column, space } from '@/ui/theme';

import { ITEMS, type Flow } from './useFlow';

function countFailing({ lines: { values, itemOf, rules } }: Flow): number {
  return values.filter((line) => !checkLine([line], itemOf(line.itemId) ?? undefined, rules).ok).length;
}

/** What stands between the draft and its issue, kept in sight just above the buttons. */
export function FlowNotes({ flow }: { flow: Flow }): ReactElement | null {
  const { unsaved, replaced } = flow;
  const failing = flow.strict && flow.step === ITEMS ? countFailing(flow) : 0;
  // The number of failing lines is shown only if there are several, since the first is in sight already, and only if
  // there is room.
  const several = !useCramped() && failing > 1;
  const irreplaceable = replaced && !replaced.pass.ok ? replaced.pass.problems : [];
  const problems = flow.problems.filter(({ code }) => !irreplaceable.some((each) => each.code === code));
  if (!unsaved && !several && irreplaceable.length + problems.length === 0) return null;
  return (
    <View style={styles.notes}>
      {irreplaceable.length > 0 && (
        <Banner tone="red" text={irreplaceable.map(describeProblem).join('\n')}>
          <Button label={t('passes.reissue.asNew')} onPress={flow.stopReplacing} />
        </Banner>
      )}
      <Problems problems={problems} />
      {unsaved && problems.length === 0 && <Banner tone="amber" text={unsaved} />}
      {several && <Banner tone="red" text={t('passes.lines.failing', { count: failing })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: {
    ...column,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});
