import { useEffect, useRef, useState } from 'react';

import { takeSnapshot } from '@/common/books/snapshots';
import { importItems, type Imported, type ImportOrder } from '@/data/import/import';
import type { Result } from '@/domain/problem';
import { useBooks } from '@/ui/books/BooksProvider';
import { useAction } from '@/ui/hooks/useAction';

interface ImportSave {
  run(order: ImportOrder): Promise<Result<Imported>>;
  cancel(): void;
  busy: boolean;
  /** The items written so far. */
  written: number;
}

/** Takes a snapshot and then imports. Leaving the screen cancels it. */
export function useImportSave(): ImportSave {
  const books = useBooks();
  const [written, setWritten] = useState(0);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  const { run, busy } = useAction(async (order: ImportOrder) => {
    const { signal } = (running.current = new AbortController());
    setWritten(0);
    const kept = await takeSnapshot(books, 'import');
    return kept.ok ? books.write(importItems, { ...order, signal, onProgress: setWritten }) : kept;
  });
  return { run, busy, written, cancel: () => running.current?.abort() };
}
