import { useEffect, useState } from 'react';

import type { ScanAnswer } from '@/common/camera/ScanButton';
import { unknownAnswer } from '@/common/scanning/answers';
import { useKnownSince } from '@/common/scanning/useKnownSince';
import { useScanner, type Scanner } from '@/common/scanning/useScanner';
import { listItems } from '@/data/items/item-search';
import { findCode } from '@/data/scanning/find-code';
import { looksLikeCode } from '@/domain/items/item-edit';
import { withUnknown, type Code, type UnknownCode } from '@/domain/scanning/code';
import { cleanText } from '@/domain/text';
import { isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';

import type { LineActions } from './useLines';

export interface LineScans {
  scanner: Scanner;
  /** The box's text, once the typing pauses. */
  search: string;
  /** Codes that no item has, oldest first. They wait without stopping the scans that follow. */
  unknown: UnknownCode[];
  forget(code: string): void;
}

/** Longer than the gap between a scanner's keys, so that a scan starts no search and hides no line. */
const SEARCH_AFTER_MS = 120;

/** Each scanned code adds its item to the lines, or one more of it. `onScanned` hears of every scan. */
export function useLineScans(
  lines: LineActions,
  waiting: UnknownCode[] = [],
  onScanned: (answer: ScanAnswer) => void,
): LineScans {
  const books = useBooks();
  const [search, setSearch] = useState('');
  const [unknown, setUnknown] = useState(waiting);

  async function add(code: Code): Promise<ScanAnswer> {
    const item = await books.read(findCode, code);
    if (!item) {
      setUnknown((codes) => withUnknown(codes, code, 1));
      return unknownAnswer(code.text);
    }
    lines.add(item, 1);
    const line = lines.current().find(({ itemId }) => itemId === item.id);
    const name = isolated(item.name);
    return line
      ? { taken: true, text: t('lines.scanned', { item: name, typed: line.quantity, unit: item.unit.code }) }
      : { taken: false, text: t('lines.notAdded', { item: name }) };
  }

  const scanner = useScanner({
    onScan: async (code) => {
      const answer = await add(code);
      onScanned(answer);
      return answer;
    },
    // Enter picks the item with that code, or the only one with those words, and its quantity is typed next.
    onTyped: async (code, putBack) => {
      const item = await books.read(findCode, code);
      if (item) return lines.add(item);
      const [first, second] = (await books.read(listItems, { search: code.text, size: 2 })).rows;
      // BLT-1 is not BLT-10, however alone that is among the matches.
      if (!looksLikeCode(code.text)) return first && !second ? lines.add(first) : putBack();
      return first ? putBack() : setUnknown((codes) => withUnknown(codes, code, 0));
    },
  });

  const typed = cleanText(scanner.text);
  if (typed === '' && search !== '') setSearch('');
  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed), SEARCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const forget = (code: string): void => setUnknown((codes) => codes.filter((each) => each.code !== code));
  useKnownSince(scanner, waiting, ({ code, scans }, item) => {
    forget(code);
    lines.add(item, scans);
  });
  return { scanner, search, unknown, forget };
}
