import type { Connection } from '@/data/books/connection';

import type { OpenCopy } from './database-file';

type Answer = { value: unknown } | { failure: string };
export type Bytes = Uint8Array<ArrayBuffer>;

/** In a browser every connection is one of these. */
export interface InWorker extends OpenCopy {
  isOpen(): boolean;
  bytes(): Promise<Bytes>;
  storedBytes(name: string): Promise<Bytes>;
  replaceWith(bytes: Bytes): Promise<void>;
}

/** Starts a worker with the request that opens its database, so that no work on one database holds up another. */
export async function startWorker(...opening: unknown[]): Promise<InWorker> {
  const worker = new Worker(new URL('./sqlite-worker.web', window.location.href));
  const waiting: ((answer: Answer) => void)[] = [];
  let ending: Answer | undefined;

  function end(failure: string): void {
    ending = { failure };
    worker.terminate();
    for (const answer of waiting.splice(0)) answer(ending);
  }
  worker.onmessage = ({ data }: MessageEvent<Answer>) => waiting.shift()?.(data);
  worker.onerror = () => end('The worker for a database did not run');

  async function ask<T>(...request: unknown[]): Promise<T> {
    // Bytes are handed over, and are gone from this side afterwards.
    worker.postMessage(request, request[1] instanceof Uint8Array ? [request[1].buffer as ArrayBuffer] : []);
    const answer = ending ?? (await new Promise<Answer>((resolve) => waiting.push(resolve)));
    if ('failure' in answer) throw new Error(answer.failure);
    return answer.value as T;
  }

  const connection: InWorker = {
    query: (sql, params = []) => ask('query', sql, params),
    exec: (sql) => ask('exec', sql),
    isOpen: () => !ending,
    bytes: () => ask('bytes'),
    storedBytes: (name) => ask('storedBytes', name),
    replaceWith: (bytes) => ask('replaceWith', bytes),
    copyInto: async (to) => (to as InWorker).replaceWith(await connection.bytes()),
    async close() {
      // A worker that is only ended lets go of its files a moment late.
      await Promise.allSettled([ask('close')]);
      end('The database is closed');
    },
  };
  try {
    await ask(...opening);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export function openInMemory(content: Blob | Bytes): Promise<InWorker> {
  return startWorker('openInMemory', content.slice());
}

export function openScratchDatabase(): Promise<Connection> {
  return openInMemory(new Blob());
}

export function closeDatabase(connection: Connection): Promise<void> {
  return (connection as InWorker).close();
}

export function copyDatabase({ from, to }: { from: Connection; to: Connection }): Promise<void> {
  return (from as InWorker).copyInto(to);
}
