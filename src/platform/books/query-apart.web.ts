type Answer = { rows: unknown[][] } | { failure: string };

/** Runs a long statement on a database file, in a worker of its own, so that the live books are not held up. */
export async function queryApart(content: Blob, sql: string): Promise<unknown[][]> {
  const worker = new Worker(new URL('./query-worker.web', window.location.href));
  try {
    const answer = await new Promise<Answer>((resolve) => {
      worker.onmessage = ({ data }: MessageEvent<Answer>) => resolve(data);
      worker.onerror = () => resolve({ failure: 'The worker for long statements did not run' });
      worker.postMessage({ content, sql });
    });
    if ('failure' in answer) throw new Error(answer.failure);
    return answer.rows;
  } finally {
    worker.terminate();
  }
}
