import { useEffect, useState } from 'react';

import type { Watcher } from '@/domain/pace';
import type { Problem, Result } from '@/domain/problem';
import { attempt } from '@/ui/hooks/useAction';

export type Job<T> = (watcher: Watcher) => Promise<Result<T>>;

/** It has neither a value nor problems while it runs. */
type Outcome<T> = { value?: T; problems: Problem[]; rows: number };

/** Long enough for the screen to draw first, since a workbook is parsed in one go. */
const HEAD_START_MS = 30;

/** Runs a memoised job, and stops it when another takes its place. The outcome is never that of an earlier job. */
export function useJob<T>(job: Job<T> | undefined): Outcome<T> {
  const [state, setState] = useState<Outcome<T> & { job: Job<T> }>();
  useEffect(() => {
    if (!job) return undefined;
    const running = new AbortController();
    const { signal } = running;
    const report = (rows: number, result?: Result<T>): void => {
      if (!signal.aborted) setState({ job, rows, problems: [], ...result });
    };
    const start = async (): Promise<void> =>
      report(0, await attempt(() => job({ signal, onProgress: report })));
    const timer = setTimeout(() => void start(), HEAD_START_MS);
    return () => {
      clearTimeout(timer);
      running.abort();
    };
  }, [job]);
  return job && state?.job === job ? state : { rows: 0, problems: [] };
}
