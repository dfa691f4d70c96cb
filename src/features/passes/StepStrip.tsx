import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { t } from '@/i18n/t';
import { useAnnouncement } from '@/ui/hooks/useAnnouncement';
import { useCramped } from '@/ui/hooks/useCramped';
import { column, space, useColors } from '@/ui/theme';

/** Which step this is. It gives its room to the fields while the keyboard is open. */
export function StepStrip({ names, step }: { names: readonly string[]; step: number }): ReactElement | null {
  const colors = useColors();
  const position = t('passes.steps.position', {
    step: step + 1,
    steps: names.length,
    name: names[step] ?? '',
  });
  useAnnouncement(position);
  if (useCramped()) return null;
  return (
    <View accessible role="status" aria-label={position} style={styles.strip}>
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
    ...column,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  step: { flexGrow: 1, borderBottomWidth: 3, paddingBottom: 2 },
});
