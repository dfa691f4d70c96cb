import type { ReactElement } from 'react';

import { countDrafts } from '@/data/drafts';
import { useAppNavigation } from '@/features/routes';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Chip } from '@/ui/Chips';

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
