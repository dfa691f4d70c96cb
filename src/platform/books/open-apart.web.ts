import { deserializeDatabaseAsync } from 'expo-sqlite';

import { closingAfter, connectTo, copyDatabase } from './database';
import type { OpenCopy } from './database-file';

type Answer = { value: unknown } | { failure: string };

export interface CopyInWorker extends OpenCopy {
  bytes(): Promise<Uint8Array<ArrayBuffer>>;
}

/** Opens a database in the memory of a worker of its own, so that no work on it holds up the live books. */
export async function openApart(content: Blob): Promise<CopyInWorker> {
  const worker = new Worker(new URL('./copy-worker.web', window.location.href));
  const waiting: ((answer: Answer) => void)[] = [];
  let ending: Answer | undefined;

  function end(failure: string): void {
    ending = { failure };
    worker.terminate();
    for (const answer of waiting.splice(0)) answer(ending);
  }
  worker.onmessage = ({ data }: MessageEvent<Answer>) => waiting.shift()?.(data);
  worker.onerror = () => end('The worker for a copy did not run');

  async function ask<T>(...request: unknown[]): Promise<T> {
    worker.postMessage(request);
    const answer = ending ?? (await new Promise<Answer>((resolve) => waiting.push(resolve)));
    if ('failure' in answer) throw new Error(answer.failure);
    return answer.value as T;
  }

  const copy: CopyInWorker = {
    query: (sql, params = []) => ask('query', sql, params),
    exec: (sql) => ask('exec', sql),
    bytes: () => ask('bytes'),
    close: async () => end('The copy is closed'),
    async copyInto(to) {
      // Without its own options, a later scratch database would be given this one.
      const beside = await deserializeDatabaseAsync(await copy.bytes(), { useNewConnection: true });
      await closingAfter(connectTo(beside), (from) => copyDatabase({ from, to }));
    },
  };
  try {
    await ask('open', content);
    return copy;
  } catch (error) {
    await copy.close();
    throw error;
  }
}
