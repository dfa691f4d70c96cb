import { useEffect, useRef, useState, type ReactNode } from 'react';

import { takeSnapshot } from '@/common/books/snapshots';
import { importItems, type Imported, type ImportOrder } from '@/data/import/import';
import type { Result } from '@/domain/problem';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { Button } from '@/ui/controls/Button';
import { useAction } from '@/ui/hooks/useAction';
import { Progress } from '@/ui/layout/states';
import { Dialog } from '@/ui/overlays/Dialog';

type Save = (order: ImportOrder) => Promise<Result<Imported>>;

/** Takes a snapshot and then imports `total` items, behind a dialog. Leaving the screen cancels it. */
export function useImportSave(total: number): { save: Save; dialog: ReactNode } {
  const books = useBooks();
  const [done, setDone] = useState(0);
  const running = useRef<AbortController | null>(null);
  const cancel = (): void => running.current?.abort();
  useEffect(() => cancel, []);

  const { run, busy } = useAction(async (order: ImportOrder) => {
    const { signal } = (running.current = new AbortController());
    setDone(0);
    const kept = await takeSnapshot(books, 'import');
    return kept.ok ? books.write(importItems, { ...order, signal, onProgress: setDone }) : kept;
  });
  const stop = <Button grow label={t('common.cancel')} onPress={cancel} />;
  const dialog = busy && (
    <Dialog title={t('importing.title')} working onClose={cancel} actions={stop}>
      <Progress label={t('importing.saving', { done, total })} done={done / total} />
    </Dialog>
  );
  return { save: run, dialog };
}
