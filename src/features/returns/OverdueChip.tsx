import type { ReactElement } from 'react';

import { countOverdue } from '@/data/records/returns';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { useRead } from '@/ui/books/reads';
import { Chip } from '@/ui/controls/Chips';
import { useToday } from '@/ui/hooks/useToday';

/** How many returnable passes are overdue, when any are. */
export function OverdueChip(): ReactElement | null {
  const navigation = useAppNavigation();
  const { data: count } = useRead(countOverdue, useToday());
  if (!count) return null;
  return (
    <Chip
      icon="clock-alert-outline"
      label={t('returns.overdue', { count })}
      onPress={() => navigation.navigate('Home', { screen: 'History', params: { show: 'overdue' } })}
    />
  );
}
