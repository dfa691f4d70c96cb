import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import type { Batches, ReportArgs } from '@/data/reports/reading';
import { pacer } from '@/domain/pace';
import { logError } from '@/platform/errors/log';
import { useBooks } from '@/ui/books/BooksProvider';
import type { Pages } from '@/ui/books/reads';
import { useToday } from '@/ui/hooks/useToday';
import type { Cell } from '@/spreadsheets/table';

import type { Report } from './definitions/report';
import { Tally } from './table/arrange';

/** Enough to fill a tablet and scroll a little. */
const ROWS_AT_A_TIME = 100;

/** A table needs all of its rows to sort and add them up, and holds at most this many for that. */
export const MAX_TABLE_ROWS = 60_000;

interface Shown<Row> {
  rows: Row[];
  /** Set while more rows are being read, from 0 to 1. */
  progress: number | null;
  failed: boolean;
  /** For a table: the columns that hold anything so far, and the totals once every row has been read. */
  usedColumns?: number[];
  totals?: Cell[][];
}

/** Gives a function that reads more of the report each time that it is called, and tells `show` of each step. */
function readOnDemand<Row>(
  batches: Batches<Row>,
  table: Report<Row> | null,
  signal: AbortSignal,
  show: (shown: Shown<Row>) => void,
): () => Promise<void> {
  const tally = table && new Tally(table.columns());
  let rows: Row[] = [];
  let state: 'idle' | 'reading' | 'ended' = 'idle';
  function tell(progress: number | null, failed = false): void {
    const totals = state === 'ended' ? tally?.totals() : undefined;
    if (!signal.aborted) show({ rows, progress, failed, usedColumns: tally?.usedColumns(), totals });
  }
  return async () => {
    if (state !== 'idle') return;
    state = 'reading';
    const wanted = Math.max(rows.length + ROWS_AT_A_TIME, table ? MAX_TABLE_ROWS + 1 : 0);
    let progress = 0;
    const pace = pacer({ signal, onProgress: () => tell(progress) });
    try {
      while (state === 'reading') {
        const { value: batch } = await batches.next();
        if (batch && batch.rows.length > 0) rows = rows.concat(batch.rows);
        if (batch && tally) for (const row of batch.rows) tally.add(table.cells(row));
        progress = batch?.done ?? 1;
        if (!(await pace(rows.length)).ok) return;
        if (!batch) state = 'ended';
        else if (rows.length >= wanted) state = 'idle';
      }
      tell(null);
    } catch (error) {
      logError(error);
      tell(null, true);
    }
  };
}

export type ReportRows<Row> = Pages<Row> & Omit<Shown<Row>, 'rows'>;

/**
 * A report's rows: for a list as it scrolls, and for a table all at once.
 * After a commit or midnight it starts again, but only once it is in sight.
 */
export function useReportRows<Row>(
  report: Report<Row>,
  args: Omit<ReportArgs, 'now'>,
  asTable: boolean,
): ReportRows<Row> {
  const books = useBooks();
  const focused = useIsFocused();
  const today = useToday();
  const [commits, setCommits] = useState(0);
  const latest = `${today} ${commits}`;
  const [edition, setEdition] = useState(latest);
  useEffect(() => books.subscribe(() => setCommits((count) => count + 1)), [books]);
  if (focused && edition !== latest) setEdition(latest);

  const [shown, setShown] = useState<{ of: object; read: Shown<Row> } | null>(null);
  const readMore = useRef<() => Promise<void>>(null);
  useEffect(() => {
    const run = new AbortController();
    const batches = report.source(books, { ...args, now: Date.now() });
    readMore.current = readOnDemand(batches, asTable ? report : null, run.signal, (read) =>
      setShown({ of: args, read }),
    );
    void readMore.current();
    return () => run.abort();
  }, [report, books, args, asTable, edition]);

  // Rows of another period must never stand under this one's name.
  const { rows, ...current } = shown?.of === args ? shown.read : { rows: [], progress: 0, failed: false };
  return {
    ...current,
    data: rows,
    stale: false,
    retry: () => setCommits((count) => count + 1),
    loadMore: () => void readMore.current?.(),
  };
}
