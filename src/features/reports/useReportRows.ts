import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import type { Batches, ReportArgs, ReportSource } from '@/data/reports/reading';
import { pacer } from '@/domain/pace';
import { logError } from '@/platform/errors/log';
import { useBooks } from '@/ui/books/BooksProvider';
import type { Pages } from '@/ui/books/reads';

/** Enough to fill a tablet and scroll a little. */
const ROWS_AT_A_TIME = 100;

interface Shown<Row> {
  rows: Row[];
  /** Set while more rows are being read, from 0 to 1. */
  progress: number | null;
  failed: boolean;
}

/** Draws on a report as far as it is asked to, telling `show` of each step. */
function readOnDemand<Row>(
  batches: Batches<Row>,
  signal: AbortSignal,
  show: (shown: Shown<Row>) => void,
): () => Promise<void> {
  let rows: Row[] = [];
  let state: 'idle' | 'reading' | 'ended' = 'idle';
  return async () => {
    if (state !== 'idle') return;
    state = 'reading';
    const wanted = rows.length + ROWS_AT_A_TIME;
    let progress = 0;
    const pace = pacer({
      signal,
      onProgress: () => signal.aborted || show({ rows, progress, failed: false }),
    });
    try {
      while (state === 'reading') {
        const { value: batch } = await batches.next();
        if (batch && batch.rows.length > 0) rows = rows.concat(batch.rows);
        progress = batch?.done ?? 1;
        if (!(await pace(rows.length)).ok) return;
        if (!batch) state = 'ended';
        else if (rows.length >= wanted) state = 'idle';
      }
      show({ rows, progress: null, failed: false });
    } catch (error) {
      logError(error);
      if (!signal.aborted) show({ rows, progress: null, failed: true });
    }
  };
}

/** A report's rows, read as the list scrolls. After a commit it starts again, but only once it is in sight. */
export function useReportRows<Row>(
  source: ReportSource<Row>,
  args: Omit<ReportArgs, 'now'>,
): Pages<Row> & Pick<Shown<Row>, 'progress'> {
  const books = useBooks();
  const focused = useIsFocused();
  const [commits, setCommits] = useState(0);
  const [edition, setEdition] = useState(0);
  useEffect(() => books.subscribe(() => setCommits((count) => count + 1)), [books]);
  if (focused && edition !== commits) setEdition(commits);

  const [shown, setShown] = useState<(Shown<Row> & { of: object }) | null>(null);
  const readMore = useRef<() => Promise<void>>(null);
  useEffect(() => {
    const run = new AbortController();
    const batches = source(books, { ...args, now: Date.now() });
    readMore.current = readOnDemand(batches, run.signal, (next) => setShown({ ...next, of: args }));
    void readMore.current();
    return () => run.abort();
  }, [source, books, args, edition]);

  // Rows of another period must never stand under this one's name.
  const current = shown?.of === args ? shown : { rows: [], progress: 0, failed: false };
  return {
    data: current.rows,
    progress: current.progress,
    failed: current.failed,
    stale: false,
    retry: () => setCommits((count) => count + 1),
    loadMore: () => void readMore.current?.(),
  };
}
