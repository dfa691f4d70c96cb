import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Problem } from '@/domain/problem';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { Button } from '@/ui/controls/Button';
import { FieldNote } from '@/ui/controls/FieldNote';
import { Icon } from '@/ui/controls/Icon';
import { space, useColors } from '@/ui/theme';

interface Props {
  name: string;
  problem: Problem;
  onReceive(): void;
  onRemove(): void;
  onUseExpired(): void;
}

/** The line shows the name already, and a long one would bury the figures that follow it. */
const LONGEST_NAME = 24;

function withShortName(problem: Problem): Problem {
  if (!('item' in problem)) return problem;
  const letters = [...problem.item];
  return letters.length > LONGEST_NAME
    ? { ...problem, item: `${letters.slice(0, LONGEST_NAME - 1).join('')}…` }
    : problem;
}

/** Why a line is red, and the button that mends it. */
export function LineProblem({ name, problem, onReceive, onRemove, onUseExpired }: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.problem}>
      <Icon name="alert-circle" color={colors.error} />
      <View style={styles.words}>
        <FieldNote error={describeProblem(withShortName(problem))} />
      </View>
      {problem.code === 'overStock' && (
        <Button
          label={t('passes.lines.receive')}
          accessibilityLabel={t('passes.lines.receiveItem', { item: name })}
          onPress={onReceive}
        />
      )}
      {problem.code === 'lotExpired' && <Button label={t('lines.useExpired')} onPress={onUseExpired} />}
      {(problem.code === 'itemArchived' || problem.code === 'itemMissing') && (
        <Button
          label={t('common.remove')}
          accessibilityLabel={t('passes.lines.removeItem', { item: name })}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  problem: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    marginEnd: space.lg,
  },
  words: { flexGrow: 1, flexBasis: '40%' },
});
