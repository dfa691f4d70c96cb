import { useState, type ReactElement } from 'react';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { useAction } from '@/ui/hooks/useAction';
import { useToday } from '@/ui/hooks/useToday';
import { Banner } from '@/ui/layout/Banner';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';
import { useAnyDialogOpen } from '@/ui/overlays/open-dialogs';
import { useLayer } from '@/ui/overlays/Overlay';
import type { Db } from '@/data/books/books';
import { clockDoubt, confirmClock } from '@/data/records/clock';

interface Times {
  now: number;
  lastEntryAt: number;
}

async function readDoubt(db: Db): Promise<(Times & { doubt: 'behind' | 'ahead' }) | null> {
  const now = Date.now();
  const found = await clockDoubt(db, now);
  return found && { ...found, now };
}

/**
 * Asks whether today's date is right. A Yes is saved in the books. After a No a warning stays on the page, since only
 * the device's settings can put the clock right.
 *
 * iOS presents one dialog at a time over a window, and only over one that is itself on screen. React Native never tries
 * a second time, so wherever a dialog could fail, the question stands in the page instead.
 */
function DateQuestion(times: Times): ReactElement {
  const books = useBooks();
  const [denied, setDenied] = useState(false);
  const confirm = useAction(() => books.write(confirmClock, undefined));
  const { depth, shown, covered } = useLayer();
  const anyOpen = useAnyDialogOpen();
  const [wasCovered] = useState(depth === 0 ? anyOpen : covered);
  if (denied || wasCovered || !shown) {
    const text = t(denied ? 'history.clock.putRight' : 'history.clock.title', { now: times.now });
    return (
      <Banner tone="amber" icon="clock-alert" text={text}>
        <Button label={t('history.clock.yes')} busy={confirm.busy} onPress={confirm.run} />
      </Banner>
    );
  }
  return (
    <ConfirmDialog
      title={t('history.clock.title', { now: times.now })}
      body={t('history.clock.body', { at: times.lastEntryAt })}
      confirm={t('history.clock.yes')}
      dismiss={t('history.clock.no')}
      busy={confirm.busy}
      onConfirm={confirm.run}
      onClose={() => setDenied(true)}
    />
  );
}

/** Stands above any button that writes to the ledger, while the clock is behind the last entry or far ahead of it. */
export function ClockWarning(): ReactElement | null {
  // Today is passed as an argument only so that the read runs again when the device's date changes.
  const found = useRead(readDoubt, useToday()).data;
  if (!found) return null;
  if (found.doubt === 'ahead') return <DateQuestion {...found} />;
  return <Banner tone="amber" icon="clock-alert" text={t('common.clockBehind', { at: found.lastEntryAt })} />;
}
