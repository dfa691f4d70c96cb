import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { t } from '@/i18n/t';
import { FORM_WIDTH, space, useColors } from '@/ui/theme';

export function StepStrip({ names, step }: { names: readonly string[]; step: number }): ReactElement {
  const colors = useColors();
  const position = t('passes.steps.position', {
    step: step + 1,
    steps: names.length,
    name: names[step] ?? '',
  });
  return (
    <View accessible role="status" aria-live="polite" aria-label={position} style={styles.strip}>
      {names.map((name, index) => (
        <Text
          key={name}
          variant={index === step ? 'titleSmall' : 'bodyMedium'}
          style={[
            styles.step,
            {
              color: index === step ? colors.primary : colors.onSurfaceVariant,
              borderColor: index <= step ? colors.primary : colors.outlineVariant,
            },
          ]}
        >
          {name}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    width: '100%',
    maxWidth: FORM_WIDTH,
    alignSelf: 'center',
  },
  step: { flexGrow: 1, borderBottomWidth: 3, paddingBottom: 2 },
});
