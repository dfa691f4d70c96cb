import { useEffect, useState } from 'react';

import type { Watcher } from '@/domain/pace';
import type { Result } from '@/domain/problem';
import { attempt } from '@/ui/hooks/useAction';

export type Job<T> = (watcher: Watcher) => Promise<Result<T>>;

/** Long enough for the screen to draw first, since an XLS or ODS file is parsed in one go. */
const HEAD_START_MS = 30;

/** Runs a memoised job, and stops it when another takes its place. `result` is never that of an earlier job. */
export function useJob<T>(job: Job<T> | null): { result?: Result<T>; rows: number } {
  const [state, setState] = useState<{ job: Job<T>; result?: Result<T>; rows: number }>();
  useEffect(() => {
    if (!job) return undefined;
    const running = new AbortController();
    const { signal } = running;
    const report = (rows: number, result?: Result<T>): void => {
      if (!signal.aborted) setState({ job, rows, result });
    };
    const start = async (): Promise<void> =>
      report(0, await attempt(() => job({ signal, onProgress: report })));
    const timer = setTimeout(() => void start(), HEAD_START_MS);
    return () => {
      clearTimeout(timer);
      running.abort();
    };
  }, [job]);
  return state?.job === job ? state : { rows: 0 };
}
