import { useEffect, useRef, useState } from 'react';

import { importItems, type Imported, type ImportOrder } from '@/data/import';
import type { Result } from '@/domain/problem';
import { useStore } from '@/ui/books/BooksProvider';
import { useAction } from '@/ui/useAction';

import { takeSnapshot } from '../backup/snapshots';

interface ImportSave {
  run(order: ImportOrder): Promise<Result<Imported>>;
  cancel(): void;
  busy: boolean;
  /** The items written so far. */
  written: number;
}

/** Takes a snapshot and then imports. Leaving the screen cancels it. */
export function useImportSave(): ImportSave {
  const store = useStore();
  const [written, setWritten] = useState(0);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  const { run, busy } = useAction(async (order: ImportOrder) => {
    const { signal } = (running.current = new AbortController());
    setWritten(0);
    const kept = await takeSnapshot(store, 'import');
    return kept.ok ? store.write(importItems, { ...order, signal, onProgress: setWritten }) : kept;
  });
  return { run, busy, written, cancel: () => running.current?.abort() };
}
