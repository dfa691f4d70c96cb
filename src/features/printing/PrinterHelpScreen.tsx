import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { t } from '@/i18n/t';
import { Section } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/Screen';

const TOPICS = ['android', 'ios', 'picture', 'wifi', 'size'] as const;

export function PrinterHelpScreen(): ReactElement {
  return (
    <Screen textOnly title={t('printing.help.title')}>
      <Text variant="bodyLarge">{t('printing.help.intro')}</Text>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`printing.help.${topic}.title`)}>
          {t(`printing.help.${topic}.body`)
            .split('\n')
            .map((paragraph) => (
              <Text key={paragraph} variant="bodyLarge">
                {paragraph}
              </Text>
            ))}
        </Section>
      ))}
    </Screen>
  );
}
