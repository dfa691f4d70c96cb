import { goingOnWith, raisedTo, type Counter, type NumberingPlan } from '@/domain/backup/numbering';
import { readPaperNumber } from '@/domain/backup/paper-number';
import { ok, refuse, type Problem, type Result } from '@/domain/problem';
import { uniqueKey } from '@/domain/text';

/** The same in every language, so that instructions given over the phone hold. */
export const CONFIRMING_WORD = 'RESTORE';

/** The word, each series' last number on paper under its `paperField`, and 'yes' or 'no' under each `sameField`. */
export type Confirmation = Record<string, string>;

export const paperField = ({ key }: Pick<Counter, 'key'>): string => `last-${key}`;

export const sameField = (index: number): string => `same-${index}`;

/** A series that has never been used may be left empty. Passes, and a series that the user has added, may not. */
export function needsAnswer(counter: Counter, { needsPaper, inUse }: NumberingPlan): boolean {
  return !inUse.includes(counter) || (needsPaper && (counter.kind === 'pass' || counter.nextNumber > 1));
}

/** The counters that the paper shows, and what is wrong with the other answers. */
export function readPaper(
  values: Confirmation,
  asked: readonly Counter[],
  plan: NumberingPlan,
): { paper: Counter[]; problems: Problem[] } {
  const paper: Counter[] = [];
  const problems: Problem[] = [];
  for (const counter of asked) {
    const field = paperField(counter);
    const typed = values[field] ?? '';
    if (typed.trim() === '' && !needsAnswer(counter, plan)) continue;
    const read = readPaperNumber(typed, counter);
    if (read.ok) paper.push(read.value);
    else problems.push(...read.problems.map((problem) => ({ ...problem, field })));
  }
  plan.others.forEach(({ series }, index) => {
    const field = sameField(index);
    if (values[field] === 'yes') paper.push(...series.map((counter) => ({ ...counter, current: false })));
    else if (!values[field]) problems.push({ code: 'businessUnanswered', field });
  });
  return { paper, problems };
}

/** The counters to go on with, raised to the last numbers that the user read from the paper. */
export function withPaper({ series }: NumberingPlan, paper: readonly Counter[]): Counter[] {
  return paper.filter(({ current }) => current).reduce(goingOnWith, raisedTo(series, paper));
}

/** Gives the counters that the paper shows. */
export function checkConfirmation(
  values: Confirmation,
  asked: readonly Counter[],
  plan: NumberingPlan,
): Result<Counter[]> {
  const { paper, problems } = readPaper(values, asked, plan);
  if (uniqueKey(values.word ?? '') !== uniqueKey(CONFIRMING_WORD))
    problems.push({ code: 'restoreNotConfirmed', word: CONFIRMING_WORD, field: 'word' });
  return problems.length > 0 ? refuse(...problems) : ok(paper);
}
