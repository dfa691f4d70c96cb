import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { Icon } from '@/ui/controls/Icon';
import { RADIUS, space, useColors } from '@/ui/theme';

import { dailyJobs } from './jobs';

/** The day's other jobs, as a row of tinted keys that look nothing like the filters. */
export const DailyJobs = memo(function DailyJobs({
  severalStores,
}: {
  severalStores: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  const colors = useColors();
  const color = colors.onPrimaryContainer;
  return (
    <View style={styles.row}>
      {dailyJobs(severalStores).map(({ route, label, icon }) => (
        <TouchableRipple
          key={route}
          role="button"
          aria-label={t(label)}
          borderless
          onPress={() => navigation.navigate(route)}
          style={[styles.key, { backgroundColor: colors.primaryContainer }]}
        >
          <View style={styles.face}>
            <Icon name={icon} size={22} color={color} />
            <Text variant="labelLarge" style={[styles.label, { color }]}>
              {t(label)}
            </Text>
          </View>
        </TouchableRipple>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  key: { flexGrow: 1, flexShrink: 1, borderRadius: RADIUS },
  face: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  label: { textAlign: 'center' },
});
