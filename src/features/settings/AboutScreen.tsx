import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { t } from '@/i18n/t';
import { appVersion } from '@/platform/device/app-version';
import { Section } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/Screen';
import { Muted } from '@/ui/text';

export function AboutScreen(): ReactElement {
  return (
    <Screen textOnly title={t('settings.about.title')}>
      <Text variant="headlineMedium">{t('common.appName')}</Text>
      <Muted>
        {t('settings.about.version', { version: appVersion.name, build: String(appVersion.build) })}
      </Muted>
      <Text variant="bodyLarge">{t('settings.about.what')}</Text>
      {(['privacy', 'translations', 'licence'] as const).map((topic) => (
        <Section key={topic} title={t(`settings.about.${topic}Title`)}>
          <Text variant="bodyLarge">{t(`settings.about.${topic}`)}</Text>
        </Section>
      ))}
    </Screen>
  );
}
