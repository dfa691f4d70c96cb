import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { saveDraft } from '@/data/records/drafts';
import type { Problem } from '@/domain/problem';
import { isBlank, type Draft } from '@/domain/records/draft';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { useBooks } from '@/ui/books/BooksProvider';
import { attempt } from '@/ui/hooks/useAction';
import { useNotify } from '@/ui/overlays/Notices';

const SAVE_AFTER_MS = 400;

function describeFailure(problems: Problem[]): string {
  return t('passes.drafts.notSaved', { cause: problems.map(describeProblem).join(' ') });
}

/**
 * Saves a draft once it has been changed: when typing pauses, when the app goes to the background, and on leaving.
 * `drawn` must keep its identity between changes. Its lines can be a few keys behind `typedLines`, so those are saved.
 * Gives the reason while the draft could not be saved.
 */
export function useAutosave(
  drawn: Draft,
  typedLines: () => Draft['content']['lines'],
  isFinished: () => boolean,
): string | null {
  const books = useBooks();
  const notify = useNotify();
  const [opened] = useState(drawn);
  const saved = useRef(drawn);
  const [failure, setFailure] = useState<string | null>(null);

  function typedDraft(): Draft {
    const lines = typedLines();
    return lines === drawn.content.lines ? drawn : { ...drawn, content: { ...drawn.content, lines } };
  }

  const save = useEffectEvent(async () => {
    const draft = typedDraft();
    if (draft === saved.current || isFinished()) return;
    const result = await attempt(() => books.write(saveDraft, draft, { quiet: true }));
    if (result.ok) saved.current = draft;
    setFailure(result.ok ? null : describeFailure(result.problems));
  });

  // This one is not quiet, so that the screens behind learn of the draft.
  const leave = useEffectEvent(async () => {
    const draft = typedDraft();
    if (draft === opened || isFinished()) return;
    const result = await attempt(() => books.write(saveDraft, draft));
    if (!result.ok) notify(describeFailure(result.problems), 'error');
    else if (!isBlank(draft.content) && !isFinished()) notify(t('passes.drafts.kept'));
  });

  useEffect(() => {
    const timer = setTimeout(() => void save(), SAVE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [drawn]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void save());
    return () => {
      subscription.remove();
      void leave();
    };
  }, []);

  return failure;
}
