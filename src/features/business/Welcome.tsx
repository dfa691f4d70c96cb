import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { t } from '@/i18n/t';
import { Icon } from '@/ui/controls/Icon';
import { space, useColors } from '@/ui/theme';

const POINTS = [
  ['passes', 'file-document-outline'],
  ['stock', 'package-variant-closed'],
  ['offline', 'wifi-off'],
] as const;

/** What the app is for, said before the first question. */
export function Welcome(): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.welcome}>
      <Text variant="titleLarge" role="heading">
        {t('settings.welcome.title')}
      </Text>
      {POINTS.map(([point, icon]) => (
        <View key={point} style={styles.point}>
          <Icon name={icon} size={24} color={colors.primary} />
          <Text variant="bodyLarge" style={styles.words}>
            {t(`settings.welcome.${point}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: space.sm },
  point: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
