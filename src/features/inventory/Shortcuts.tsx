import type { ReactElement, ReactNode } from 'react';

import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { Chip, ChipBar } from '@/ui/controls/Chips';

import { DAILY_JOBS } from './jobs';
import { BackupReminder } from '../backup/BackupReminder';
import { DraftsButton } from '../passes/DraftsButton';
import { OverdueChip } from '../returns/OverdueChip';

/** Any `chips`, what waits to be done, then the store's other jobs. One line, which scrolls away with the list. */
export function Shortcuts({ chips }: { chips: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <BackupReminder />
      <ChipBar>
        {chips}
        <OverdueChip />
        <DraftsButton />
        {DAILY_JOBS.map(({ route, label, icon }) => (
          <Chip key={route} icon={icon} label={t(label)} onPress={() => navigation.navigate(route)} />
        ))}
      </ChipBar>
    </>
  );
}
