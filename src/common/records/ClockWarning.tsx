import type { ReactElement } from 'react';

import type { Db } from '@/data/books/books';
import { lastEntryTime } from '@/data/records/ledger';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Banner } from '@/ui/layout/Banner';

async function entryAheadOfClock(db: Db): Promise<number | null> {
  const at = await lastEntryTime(db);
  return at !== null && at > Date.now() ? at : null;
}

/** Stands above any button that writes to the ledger, while the clock is earlier than the last entry. */
export function ClockWarning(): ReactElement | null {
  const at = useRead(entryAheadOfClock).data;
  return at ? <Banner tone="amber" icon="clock-alert" text={t('common.clockBehind', { at })} /> : null;
}
