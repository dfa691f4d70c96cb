import PQueue from 'p-queue';
import { createContext, useLayoutEffect, useMemo, useRef, useState } from 'react';

import type { ScanAnswer } from '@/common/camera/useAnswers';
import type { Db } from '@/data/books/books';
import { listItems } from '@/data/items/item-search';
import { findGoods } from '@/data/scanning/find-code';
import { ok } from '@/domain/problem';
import { readCode, type Code } from '@/domain/scanning/code';
import type { KeyedScan } from '@/domain/scanning/keys';
import { cleanText } from '@/domain/text';
import { describeProblem } from '@/i18n/wording';
import { useBooks } from '@/ui/books/BooksProvider';
import type { Focusable } from '@/ui/controls/TextField';
import { attempt } from '@/ui/hooks/useAction';
import { useNotify } from '@/ui/overlays/Notices';

interface Handlers {
  /** A code from a scanner or the camera. The camera's view shows the answer. */
  onScan(code: Code): Promise<ScanAnswer | void> | void;
  /** A finger typed this in the box and pressed Enter, which emptied it. `putBack` leaves it there as a search. */
  onTyped?(code: Code, putBack: () => void): Promise<unknown> | void;
}

/** These never change. Codes are handled one by one, in the order in which they came. */
export interface ScannerActions {
  setText(text: string): void;
  /** Runs a job in its turn among the codes. */
  enqueue<T>(job: () => Promise<T> | T): Promise<T | undefined>;
  /** Takes what the camera has read. */
  take(scanned: string): Promise<ScanAnswer | void>;
  /** Takes keys that landed in another field than the box. If they were no scan after all, `giveBack` is called. */
  takeKeys(scan: KeyedScan, giveBack: () => void): void;
  /** Takes the box's text, which may end in a scan, and empties the box. */
  takeBox(text: string, scan: KeyedScan | null): void;
  /** Names the box, which `focus` gives the cursor to. */
  attach(box: Focusable | null): void;
  focus(): void;
}

export interface Scanner extends ScannerActions {
  /** What is in the box. */
  text: string;
  actions: ScannerActions;
}

/** The scanner that the fields in here hand their scans to. */
export const ScannerContext = createContext<ScannerActions | null>(null);

async function isKnown(db: Db, scanned: string): Promise<boolean> {
  return (await findGoods(db, readCode(scanned))).length > 0;
}

/** The scan in a box, which may have landed behind words left there. Null if all of it was typed. */
async function scanInBox(db: Db, { text, scan }: { text: string; scan: KeyedScan }): Promise<string | null> {
  if (scan.broken && (await isKnown(db, text))) return scan.sure ? text : null;
  if (scan.sure) return scan.code;
  if (!(await isKnown(db, scan.code))) return null;
  // Words that find an item were typed as a search, even if the last of them is another item's code.
  const isSearch = text !== scan.code && (await listItems(db, { search: text, size: 1 })).rows.length > 0;
  return isSearch ? null : scan.code;
}

/** Gives a screen its codes. The screen puts its fields in a `ScanArea`, with a `ScanBox` or an `UnseenScanBox`. */
export function useScanner(handlers: Handlers): Scanner {
  const books = useBooks();
  const notify = useNotify();
  const [text, setText] = useState('');
  const box = useRef<Focusable | null>(null);
  const latest = useRef(handlers);
  useLayoutEffect(() => {
    latest.current = handlers;
  });

  const actions = useMemo((): ScannerActions => {
    const queue = new PQueue({ concurrency: 1 });
    const enqueue: ScannerActions['enqueue'] = (job) =>
      queue.add(async () => {
        const result = await attempt(async () => ok(await job()));
        if (result.ok) return result.value;
        notify(result.problems.map(describeProblem).join('\n'), 'error');
        return undefined;
      });
    const handle = async (scanned: string): Promise<ScanAnswer | void> =>
      latest.current.onScan(readCode(scanned));
    return {
      setText,
      enqueue,
      take: (scanned) => enqueue(() => handle(scanned)),
      takeKeys: ({ code, sure }, giveBack) =>
        void enqueue(async () => (sure || (await books.read(isKnown, code)) ? handle(code) : giveBack())),
      takeBox: (typed, scan) => {
        setText('');
        if (cleanText(typed) === '') return;
        void enqueue(async () => {
          const scanned = scan && (await books.read(scanInBox, { text: typed, scan }));
          if (scanned) return handle(scanned);
          // Whatever has been typed since stays.
          return latest.current.onTyped?.(readCode(typed), () => setText((now) => now || cleanText(typed)));
        });
      },
      attach: (input) => void (box.current = input),
      focus: () => box.current?.focus(),
    };
  }, [books, notify]);
  return { ...actions, text, actions };
}
