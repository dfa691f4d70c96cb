import type { ReactElement } from 'react';

import { GUARDS_PHONE } from '@/data/guard/pairings';
import { t } from '@/i18n/t';
import { usePreference } from '@/ui/books/usePreference';
import { Button } from '@/ui/controls/Button';

export function UseAsGuardButton(): ReactElement {
  const [, setGuardsPhone] = usePreference(GUARDS_PHONE);
  return <Button grow kind="text" label={t('gate.guard.use')} onPress={() => setGuardsPhone(true)} />;
}
