import { useEffect, useRef, useState } from 'react';

import type { AuditOptions } from '@/data/audit/walk';
import type { Result } from '@/domain/problem';
import { attempt } from '@/ui/hooks/useAction';

export interface LongJob<T> {
  /** Does nothing while another run is under way. */
  start(job: (options: AuditOptions) => Promise<Result<T>>): void;
  busy: boolean;
  /** From 0 to 1, once the job can tell. */
  done: number | undefined;
  result: Result<T> | undefined;
  clear(): void;
}

/** Work over the whole of the books, which shows its progress and stops when its screen closes. */
export function useLongJob<T>(onAbandoned?: (value: T) => void): LongJob<T> {
  const [state, setState] = useState<Pick<LongJob<T>, 'busy'> & Partial<LongJob<T>>>({ busy: false });
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function start(job: (options: AuditOptions) => Promise<Result<T>>): Promise<void> {
    if (running.current?.signal.aborted === false) return;
    const { signal } = (running.current = new AbortController());
    setState({ busy: true });
    const onProgress = (exact: number): void => {
      const done = Math.floor(exact * 100) / 100;
      setState((last) => (last.done === done ? last : { busy: true, done }));
    };
    const result = await attempt(() => job({ signal, onProgress }));
    if (signal.aborted) return result.ok ? onAbandoned?.(result.value) : undefined;
    running.current = null;
    setState({ busy: false, result });
  }
  const { busy, done, result } = state;
  return { start: (job) => void start(job), busy, done, result, clear: () => setState({ busy: false }) };
}
