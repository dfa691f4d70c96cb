import { useMemo, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useLines, type Lines } from '@/common/lines/useLines';
import { useLineScans, type LineScans } from '@/common/lines/useLineScans';
import type { Command } from '@/data/books/books';
import { previewCrossing, type Crossing, type RecordValues } from '@/data/records/crossing';
import { getReplacedPass, type ReplacedPass } from '@/data/records/reissue';
import { getChallanSetup } from '@/data/settings/challans';
import { dayOf } from '@/domain/day';
import { FIRST_STORE } from '@/domain/items/stock';
import type { Problem, Result } from '@/domain/problem';
import { LINE_FLOW, type Draft, type DraftContent } from '@/domain/records/draft';
import { KINDS } from '@/domain/records/kinds';
import { isLate } from '@/domain/records/late';
import type { RecordLink } from '@/domain/records/record';
import { locale } from '@/i18n/locale';
import { describeProblem } from '@/i18n/wording';
import { useBooks } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { attempt } from '@/ui/hooks/useAction';
import { useForm, type Form } from '@/ui/hooks/useForm';
import { useToday } from '@/ui/hooks/useToday';
import { useNotify } from '@/ui/overlays/Notices';

import { checkHeaderValues, headerValuesOf, splitValues, type HeaderValues } from './header/header-values';
import { useAutosave } from './useAutosave';

export const HEADER = 0;
export const ITEMS = 1;
const REVIEW = 2;

export type Finish = Command<RecordValues & Pick<DraftContent, 'replaces'>, RecordLink>;

/** What Review asks where the shelf has been counted: whether the goods of a late entry or a reissue moved first. */
export interface Answers {
  beforeCount?: boolean;
}

export interface Flow {
  step: number;
  form: Form<HeaderValues>;
  answers: Answers;
  answer(answers: Answers): void;
  lines: Lines;
  scans: LineScans;
  /** Set from Review on. */
  checked: Crossing | null;
  /** Set once the typist has been stopped at the items, until there are more lines. */
  strict: boolean;
  /** The last refusal's problems that belong to no line and no field. */
  problems: Problem[];
  replaced: { id: number; pass: Result<ReplacedPass> } | null;
  /** Why the draft is not saved, while it is not. */
  unsaved: string | null;
  busy: boolean;
  back(): void;
  next(): void;
  /** Gives the record the first time that it is entered, and null for a refusal or a second press. */
  finish(): Promise<RecordLink | null>;
  stopReplacing(): void;
  /** Ends the autosave of a draft that has been discarded. */
  abandon(): void;
}

/** One draft on its way through the three steps. */
export function useFlow({ token, kind, content }: Draft, command: Finish): Flow {
  const books = useBooks();
  const notify = useNotify();
  const [step, setStep] = useState(content.atItems ? ITEMS : HEADER);
  const [checked, setChecked] = useState<Crossing | null>(null);
  const [linesRefused, setLinesRefused] = useState(0);
  const [problems, setProblems] = useState<Problem[]>([]);
  const [replaces, setReplaces] = useState(content.replaces);
  const [answers, setAnswers] = useState<Answers>({});
  const [busy, setBusy] = useState(false);
  const finishing = useRef(false);
  const finished = useRef(false);

  const mark = locale().decimalMark;
  const check = (values: HeaderValues): Result<unknown> =>
    checkHeaderValues(values, kind, dayOf(Date.now()), mark);
  const form = useForm({
    initialValues: headerValuesOf(content),
    submit: async (values) => check(values),
    onDone: () => goTo(ITEMS),
  });
  const today = useToday();
  const late = isLate(form.values, today);
  const day = form.values.day || today;
  const { storeId = FIRST_STORE, challan = true } = form.values;
  const valued = useRead(getChallanSetup).data?.on && challan && KINDS[kind].valued;
  const rules = useMemo(
    () => ({ flow: LINE_FLOW[kind], mark, storeId, day, late, values: valued }),
    [kind, mark, storeId, day, late, valued],
  );
  const pass = useRead(getReplacedPass, replaces?.id ?? 0, { enabled: replaces !== undefined }).data;
  const replaced = replaces && pass ? { id: replaces.id, pass } : null;
  const lines = useLines(content.lines, rules, {
    late: late ? { day } : undefined,
    replacesId: replaces?.id,
  });
  const scans = useLineScans(lines.actions, rules.flow, content.unknown, ({ text, taken }) => {
    if (step === HEADER) notify(text, taken ? 'done' : 'error');
    // What was reviewed is no longer what would be recorded.
    if (!finishing.current) setStep((now) => Math.min(now, ITEMS));
  });
  const { unknown } = scans;

  const atItems = step !== HEADER;
  const draft = useMemo(
    () => ({
      token,
      kind,
      content: { ...splitValues(form.values), lines: lines.values, unknown, atItems, replaces },
    }),
    [token, kind, form.values, lines.values, unknown, atItems, replaces],
  );
  const unsaved = useAutosave(draft, lines.actions.current, () => finished.current);

  function goTo(next: number): void {
    Keyboard.dismiss();
    setProblems([]);
    setAnswers({});
    setStep(next);
  }

  /** Goes to the step where the refusal can be mended. Lines and fields show their own problems. */
  function showRefusal(refusal: Problem[]): void {
    if (!check(form.values).ok) {
      goTo(HEADER);
      form.submit();
      return;
    }
    const failing = lines.actions.showFirstOf(refusal);
    if (failing) {
      AccessibilityInfo.announceForAccessibility(refusal.map(describeProblem).join(' '));
      scans.scanner.setText('');
      setStep(ITEMS);
      setLinesRefused(lines.actions.current().length);
    }
    setProblems(failing ? [] : refusal);
  }

  function recordValues({ beforeCount }: Answers): Parameters<Finish>[1] {
    const typed = splitValues(form.values);
    return {
      ...typed,
      late: { ...typed.late, beforeCount },
      lines: lines.actions.current(),
      replaces,
      draftToken: token,
    };
  }

  function checkDraft(given: Answers = {}): Promise<Result<Crossing>> {
    return books.read(previewCrossing, { kind, values: recordValues(given), today: dayOf(Date.now()), mark });
  }

  async function review(): Promise<void> {
    const result = await checkDraft();
    if (!result.ok) return showRefusal(result.problems);
    setChecked(result.value);
    goTo(REVIEW);
  }

  async function finish(): Promise<RecordLink | null> {
    if (finishing.current) return null;
    finishing.current = true;
    setBusy(true);
    const result = await attempt(() => books.write(command, recordValues(answers), { token }));
    if (result.ok) {
      finished.current = true;
      return result.value;
    }
    const typed = await attempt(checkDraft);
    finishing.current = false;
    setBusy(false);
    // Some refusals, such as a past day falling below zero, are ones that no line or field would show.
    if (typed.ok) setProblems(result.problems);
    else showRefusal(result.problems);
    return null;
  }

  return {
    step,
    form,
    answers,
    answer: (more) => {
      const given = { ...answers, ...more };
      setAnswers(given);
      setProblems([]);
      // Which came first decides which lots were there to be picked.
      void scans.scanner.enqueue(async () => {
        const result = await checkDraft(given);
        if (result.ok) setChecked(result.value);
      });
    },
    lines,
    scans,
    checked: step === REVIEW ? checked : null,
    strict: lines.values.length <= linesRefused,
    problems: problems.filter(({ code }) => code !== 'noLines' || lines.values.length === 0),
    replaced,
    unsaved,
    busy,
    back: () => !finishing.current && goTo(Math.max(step - 1, HEADER)),
    // The lines are checked in their turn among the scans, so that none is left off.
    next: () => (step === HEADER ? form.submit() : void scans.scanner.enqueue(review)),
    finish,
    stopReplacing: () => {
      setReplaces(undefined);
      setProblems([]);
    },
    abandon: () => (finished.current = true),
  };
}
