import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';

import { t } from '@/i18n/t';
import { Button } from '@/ui/Button';

export function TrySampleButton(): ReactElement {
  return <Button grow label={t('settings.sample.try')} onPress={() => undefined} />;
}
