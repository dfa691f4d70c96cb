import PQueue from 'p-queue';
import { useState } from 'react';

import { ok } from '@/domain/problem';
import { describeProblem } from '@/i18n/wording';
import { attempt } from '@/ui/hooks/useAction';

/** What a screen made of a code, such as "Hex bolt: 3 pcs". */
export interface ScanAnswer {
  text: string;
  taken: boolean;
}

/** Handles one code. If it gives no answer, a camera view that stays open shows the code as not taken. */
export type CodeTaker = (code: string) => ScanAnswer | void | Promise<ScanAnswer | void>;

interface Answers {
  /** Oldest first. */
  answers: ScanAnswer[];
  ask(code: string): Promise<ScanAnswer>;
}

/** Hands codes to the screen one at a time, and keeps what it answers. */
export function useAnswers(onCode: CodeTaker): Answers {
  const [queue] = useState(() => new PQueue({ concurrency: 1 }));
  const [answers, setAnswers] = useState<ScanAnswer[]>([]);
  async function ask(code: string): Promise<ScanAnswer> {
    const result = await queue.add(() => attempt(async () => ok(await onCode(code))));
    const answer = result.ok
      ? (result.value ?? { text: code, taken: false })
      : { text: result.problems.map(describeProblem).join('\n'), taken: false };
    setAnswers((earlier) => [...earlier, answer]);
    return answer;
  }
  return { answers, ask };
}
