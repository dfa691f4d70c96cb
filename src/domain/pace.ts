import { ok, refuse, type Result } from './problem';

/** How long work tells a screen how far it has come, and hears that it is no longer wanted. */
export interface Watcher {
  signal?: AbortSignal;
  /** The rows finished so far. */
  onProgress?(rows: number): void;
}

/** Short enough that a tap is answered at once, long enough that the pauses cost little. */
const SLICE_MS = 40;

/** Gives a function to await between two steps of long work. It lets the screen draw, and refuses once cancelled. */
export function pacer({ signal, onProgress }: Watcher = {}): (rows: number) => Promise<Result<void>> {
  let since = Date.now();
  return async (rows) => {
    if (Math.abs(Date.now() - since) >= SLICE_MS) {
      onProgress?.(rows);
      await new Promise((resume) => setTimeout(resume, 0));
      since = Date.now();
    }
    return signal?.aborted ? refuse({ code: 'stopped' }) : ok();
  };
}
