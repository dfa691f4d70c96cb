import PQueue from 'p-queue';
import { useRef, useState } from 'react';
import { Platform, type TextInputProps } from 'react-native';

import type { Db } from '@/data/books/books';
import { findItemByCode, listItems } from '@/data/items/item-search';
import { ok } from '@/domain/problem';
import { scanBehindText, withKeys, type KeyRun, type ScanBehindText } from '@/domain/scanning/scan';
import { cleanText } from '@/domain/text';
import { describeProblem } from '@/i18n/wording';
import { useBooks } from '@/ui/books/BooksProvider';
import { attempt } from '@/ui/hooks/useAction';
import { useNotify } from '@/ui/overlays/Notices';

interface ScannerInput extends Pick<TextInputProps, 'onChange' | 'onSelectionChange'> {
  value: string;
  onChangeText(text: string): void;
  onSubmitEditing(): void;
}

export interface Scanner {
  /** What has been typed since the last Enter. */
  text: string;
  setText(text: string): void;
  /** Props for a `SearchBox`. */
  input: ScannerInput;
  /** Runs a job in its turn among the codes. */
  enqueue(job: () => Promise<unknown> | void): Promise<void>;
}

/** A scan may land behind words left in the box. The whole text comes first, since a busy phone can break a run. */
async function codeAmong(db: Db, { whole, tail }: { whole: string; tail: ScanBehindText }): Promise<string> {
  if (await findItemByCode(db, whole)) return whole;
  // Words that find an item were typed as a search, even if the last of them is another item's code.
  if ((await listItems(db, { search: whole, size: 1 })).rows.length > 0) return whole;
  return tail.apart || (await findItemByCode(db, tail.code)) ? tail.code : whole;
}

/** A box that a scanner types into. Enter empties it at once, and the codes are handled one by one, in order. */
export function useScanner(onCode: (code: string, putBack: () => void) => Promise<unknown> | void): Scanner {
  const books = useBooks();
  const notify = useNotify();
  const [text, showText] = useState('');
  const [queue] = useState(() => new PQueue({ concurrency: 1 }));
  // A phone ignores a request to empty a field in which another key has landed since. The next code then arrives
  // behind the last one, so `spent` counts the characters of `held` that have been handled.
  const box = useRef({ text: '', held: '', spent: 0 });
  const run = useRef<KeyRun | null>(null);

  function setText(next: string): void {
    run.current = null;
    box.current.text = next;
    showText(next);
  }

  function enqueue(job: () => Promise<unknown> | void): Promise<void> {
    return queue.add(async () => {
      const result = await attempt(async () => ok(await job()));
      if (!result.ok) notify(result.problems.map(describeProblem).join('\n'), 'error');
    });
  }

  const input: ScannerInput = {
    value: text,
    onChange: ({ nativeEvent }) => {
      if (Platform.OS === 'web') return;
      if (nativeEvent.text.slice(0, -1) !== box.current.held) box.current.spent = 0;
      box.current.held = nativeEvent.text;
    },
    onSelectionChange: ({ nativeEvent }) => {
      if (nativeEvent.selection.end === 0) box.current.spent = 0;
    },
    onChangeText: (typed) => {
      const next = typed === box.current.held ? typed.slice(box.current.spent) : typed;
      const keys = withKeys(run.current, box.current.text, next, Date.now());
      setText(next);
      run.current = keys;
    },
    onSubmitEditing: () => {
      const code = cleanText(box.current.text);
      const tail = run.current && scanBehindText({ ...run.current, enteredAt: Date.now() });
      box.current.spent = box.current.held.length;
      setText('');
      // Words that turn out to be a search go back in the box, unless something else has been typed since.
      const putBack = (): void => setText(box.current.text || code);
      if (code === '') return;
      void enqueue(async () =>
        onCode(tail ? await books.read(codeAmong, { whole: code, tail }) : code, putBack),
      );
    },
  };
  return { text, setText, input, enqueue };
}
