import { useEffect, useState } from 'react';

import { useScanner, type Scanner } from '@/common/scanning/useScanner';
import { findItemByCode, listItems } from '@/data/items/item-search';
import { scanLikelihood, type EnteredRun } from '@/domain/scanning/scan';
import { cleanText, uniqueKey } from '@/domain/text';
import { useBooks } from '@/ui/books/BooksProvider';

import type { LineActions } from './useLines';

export interface UnknownCode {
  code: string;
  scans: number;
}

export interface LineScans {
  scanner: Scanner;
  /** The box's text, once the typing pauses. */
  search: string;
  /** Codes that no item has, oldest first. They wait without stopping the scans that follow. */
  unknown: UnknownCode[];
  forget(code: string): void;
  /** Takes keys that ended with Enter in a line's quantity back out of it, if they were a code. */
  rescue(itemId: number, run: EnteredRun): void;
}

/** Longer than the gap between a scanner's keys, so that a scan starts no search and hides no line. */
const SEARCH_AFTER_MS = 120;

/** Each scanned code adds its item to the lines, or one more of it. */
export function useLineScans(lines: LineActions): LineScans {
  const books = useBooks();
  const [search, setSearch] = useState('');
  const [unknown, setUnknown] = useState<UnknownCode[]>([]);

  async function scan(code: string): Promise<void> {
    const item = await books.read(findItemByCode, code);
    if (item) return lines.add(item, 1);
    const same = (each: UnknownCode): boolean => uniqueKey(each.code) === uniqueKey(code);
    setUnknown((codes) =>
      codes.some(same)
        ? codes.map((each) => (same(each) ? { ...each, scans: each.scans + 1 } : each))
        : [...codes, { code, scans: 1 }],
    );
  }

  /** A person who has seen the matches presses Enter for the only one, or to go on looking at them. */
  async function enter(text: string, putBack: () => void): Promise<void> {
    if (text !== search || (await books.read(findItemByCode, text))) return scan(text);
    const [first, second] = (await books.read(listItems, { search: text, size: 2 })).rows;
    if (!first) return scan(text);
    if (second) putBack();
    else lines.add(first);
  }
  const scanner = useScanner(enter);

  const typed = cleanText(scanner.text);
  if (typed === '' && search !== '') setSearch('');
  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed), SEARCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  function rescue(itemId: number, run: EnteredRun): void {
    const likelihood = scanLikelihood(run);
    if (likelihood === 'no') return;
    void scanner.enqueue(async () => {
      // A code that starts with the quantity that it replaced looks as if only its tail had been typed.
      const item =
        (await books.read(findItemByCode, run.typed)) ??
        (await books.read(findItemByCode, run.before + run.typed));
      if (!item && likelihood === 'maybe') return;
      lines.change(itemId, { quantity: run.before });
      if (item) lines.add(item, 1);
      else await scan(run.typed);
    });
  }

  const forget = (code: string): void => setUnknown((codes) => codes.filter((each) => each.code !== code));
  return { scanner, search, unknown, forget, rescue };
}
