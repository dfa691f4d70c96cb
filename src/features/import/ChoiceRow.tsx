import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n/t';
import { Icon } from '@/ui/controls/Icon';
import { Row } from '@/ui/layout/Row';
import { ActionMenu } from '@/ui/overlays/ActionMenu';
import { Figure } from '@/ui/text';
import { space } from '@/ui/theme';

import type { Choice } from './choices';

/** Shows what is chosen, unless that is still in question, and opens the options. */
export function ChoiceRow({ choice }: { choice: Choice }): ReactElement {
  const { label, question } = choice;
  const options = choice.options.map((option) => ({ ...option, selected: option.selected && !question }));
  const figure =
    options.flatMap((option) => (option.selected ? option.label : [])).join(', ') ||
    t('importing.layout.unanswered');
  return (
    <ActionMenu
      label={label}
      choices={options}
      anchor={(open) => (
        <Row
          title={label}
          accessibilityLabel={t('importing.counts.labelled', { label, figure })}
          onPress={open}
          end={
            <View style={styles.value}>
              <Figure variant="titleSmall" numberOfLines={2} style={styles.words}>
                {figure}
              </Figure>
              <Icon name="menu-down" />
            </View>
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  words: { flexShrink: 1 },
});
