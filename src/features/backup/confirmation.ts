import type { UsedCounter } from '@/data/backup/restore';
import { readPaperNumber } from '@/domain/backup/paper-number';
import { ok, refuse, type Problem, type Result } from '@/domain/problem';
import { RECORD_KINDS, type RecordKind } from '@/domain/records/record';
import { uniqueKey } from '@/domain/text';

import type { Candidate } from './candidate';

/** The same in every language, so that instructions given over the phone hold. */
export const CONFIRMING_WORD = 'RESTORE';

/** The word, and the last number on paper for each kind of document. */
export type Confirmation = Record<RecordKind | 'word', string>;

export const EMPTY_CONFIRMATION: Confirmation = {
  pass: '',
  inward: '',
  return: '',
  writeOff: '',
  count: '',
  word: '',
};

export function currentCounter({ summary }: Candidate, kind: RecordKind): UsedCounter | undefined {
  return summary.series.find((series) => series.current && series.kind === kind);
}

/** Gives the counters that the paper shows. */
export function checkConfirmation(values: Confirmation, candidate: Candidate): Result<UsedCounter[]> {
  const paper: UsedCounter[] = [];
  const problems: Problem[] = [];
  for (const kind of candidate.needsPaper ? RECORD_KINDS : []) {
    const current = currentCounter(candidate, kind);
    if (!current || (kind !== 'pass' && values[kind].trim() === '')) continue;
    const read = readPaperNumber(values[kind], current);
    if (!read.ok) problems.push(...read.problems.map((problem) => ({ ...problem, field: kind })));
    else if (
      candidate.summary.series.some(
        (other) => other.kind !== kind && other.key === uniqueKey(read.value.prefix),
      )
    ) {
      problems.push({ code: 'prefixTaken', prefix: read.value.prefix, field: kind });
    } else paper.push({ ...read.value, kind, isFromPaper: true });
  }
  if (uniqueKey(values.word) !== uniqueKey(CONFIRMING_WORD)) {
    problems.push({ code: 'restoreNotConfirmed', word: CONFIRMING_WORD, field: 'word' });
  }
  return problems.length > 0 ? refuse(...problems) : ok(paper);
}
