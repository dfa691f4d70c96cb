import type { ReactElement } from 'react';

import { countDrafts } from '@/data/records/drafts';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useRead } from '@/ui/books/reads';
import { Chip } from '@/ui/controls/Chips';

/** Leads to unfinished passes and inward notes, while there are any. */
export function DraftsButton(): ReactElement | null {
  const navigation = useAppNavigation();
  const count = useRead(countDrafts).data;
  if (!count) return null;
  return (
    <Chip
      icon="file-edit-outline"
      label={t('passes.drafts.chip', { count })}
      onPress={() => navigation.navigate('Drafts')}
    />
  );
}
