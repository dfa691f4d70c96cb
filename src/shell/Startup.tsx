import { useEffect, useState, type ReactNode } from 'react';

import { openBooks, type OpenFailure } from '@/common/books/open-books';
import { Books } from '@/data/books/books';
import { RecoveryScreen } from '@/features/backup/RecoveryScreen';
import { useDailySnapshot } from '@/features/backup/useDailySnapshot';
import { locale } from '@/i18n/locale';
import { t } from '@/i18n/t';
import { claimStorage } from '@/platform/books/live-database';
import { forgetPhotos } from '@/platform/camera/photos';
import { logError } from '@/platform/errors/log';
import { clearOutbox } from '@/platform/exchange/outbox';
import { sha256 } from '@/platform/device/sha256';
import { deviceSigner } from '@/platform/keys/device-signer';
import { BooksProvider } from '@/ui/books/BooksProvider';
import { Screen } from '@/ui/layout/Screen';
import { EmptyState, Loading, Progress } from '@/ui/layout/states';

type Phase = 'opening' | 'otherTab' | { updated: number } | { books: Books } | { failure: OpenFailure };

async function open(show: (phase: Phase) => void, options?: { mayBeEmpty: boolean }): Promise<void> {
  try {
    await claimStorage(() => show('otherTab'));
  } catch (error) {
    logError(error);
    return show({ failure: 'unavailable' });
  }
  show('opening');
  const opened = await openBooks({ ...options, onProgress: (updated) => show({ updated }) });
  if ('failure' in opened) return show(opened);
  show({
    books: new Books(opened.connection, {
      now: () => Date.now(),
      decimalMark: () => locale().decimalMark,
      sha256,
      signer: deviceSigner(),
    }),
  });
}

function OpenBooks({ books, children }: { books: Books; children: ReactNode }): ReactNode {
  useDailySnapshot(books);
  return <BooksProvider books={books}>{children}</BooksProvider>;
}

/** Opens the books, and shows its children once they are open. */
export function Startup({ children }: { children: ReactNode }): ReactNode {
  const [phase, setPhase] = useState<Phase>('opening');
  useEffect(() => {
    clearOutbox();
    forgetPhotos();
    void open(setPhase);
  }, []);

  if (phase === 'opening') return <Loading />;
  if (phase === 'otherTab') {
    return (
      <Screen title={t('common.appName')}>
        <EmptyState icon="tab" title={t('backup.otherTab.title')} body={t('backup.otherTab.body')} />
      </Screen>
    );
  }
  if ('updated' in phase) {
    return (
      <Screen title={t('common.appName')}>
        <Progress label={t('backup.updating')} done={phase.updated} />
      </Screen>
    );
  }
  if ('failure' in phase) {
    return <RecoveryScreen failure={phase.failure} onReopen={(options) => void open(setPhase, options)} />;
  }
  return <OpenBooks books={phase.books}>{children}</OpenBooks>;
}
