import { useRef, useState } from 'react';

import { refuse, type Result } from '@/domain/problem';
import { describeProblem } from '@/i18n/wording';
import { logError } from '@/platform/errors/log';

import { useNotify } from '../overlays/Notices';

/** Turns a bug into a logged refusal, so that a screen has one kind of failure to show. */
export async function attempt<T>(job: () => Promise<Result<T>>): Promise<Result<T>> {
  try {
    return await job();
  } catch (error) {
    logError(error);
    return refuse({ code: 'unexpected' });
  }
}

interface Action<Args extends unknown[], T> {
  /** A press while the job runs joins that run. */
  run(...args: Args): Promise<Result<T>>;
  busy: boolean;
}

/** A button's job, outside a form. A refusal is shown as a notice. */
export function useAction<Args extends unknown[], T>(
  job: (...args: Args) => Promise<Result<T>>,
): Action<Args, T> {
  const notify = useNotify();
  const running = useRef<Promise<Result<T>> | null>(null);
  const [busy, setBusy] = useState(false);

  async function perform(args: Args): Promise<Result<T>> {
    setBusy(true);
    const result = await attempt(() => job(...args));
    running.current = null;
    setBusy(false);
    if (!result.ok) notify(result.problems.map(describeProblem).join('\n'), 'error');
    return result;
  }
  return { run: (...args) => (running.current ??= perform(args)), busy };
}
