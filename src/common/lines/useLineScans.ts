import { useEffect, useState } from 'react';

import type { ScanAnswer } from '@/common/camera/ScanButton';
import { unknownAnswer } from '@/common/scanning/answers';
import { useKnownSince } from '@/common/scanning/useKnownSince';
import { useScanner, type Scanner } from '@/common/scanning/useScanner';
import { listItems } from '@/data/items/item-search';
import { findGoods } from '@/data/scanning/find-code';
import { looksLikeCode } from '@/domain/items/item-edit';
import { readGoods } from '@/domain/items/lots';
import { withUnknown, type Code, type UnknownCode } from '@/domain/scanning/code';
import { cleanText } from '@/domain/text';
import { inOneLine, isolated } from '@/i18n/bidi';
import { quantityInput } from '@/i18n/format';
import { locale } from '@/i18n/locale';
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
    const goods = await books.read(findGoods, code);
    if (!goods) {
      setUnknown((codes) => withUnknown(codes, code, 1));
      return unknownAnswer(code.text);
    }
    const { item } = goods;
    lines.add(item, 1, goods);
    const line = lines.current().find(({ itemId }) => itemId === item.id);
    if (!line) return { taken: false, text: t('lines.notAdded', { item: isolated(item.name) }) };
    const name = inOneLine(item.name, item.tracking && goods[item.tracking]);
    const read = readGoods([line], item, locale().decimalMark);
    const typed = read.ok ? quantityInput(read.value.amount.quantity) : line.quantity;
    return { taken: true, text: t('lines.scanned', { item: name, typed, unit: item.unit.code }) };
  }

  const scanner = useScanner({
    onScan: async (code) => {
      const answer = await add(code);
      onScanned(answer);
      return answer;
    },
    // Enter picks the item with that code, or the only one with those words, and its quantity is typed next.
    onTyped: async (code, putBack) => {
      const goods = await books.read(findGoods, code);
      // A serial number is one piece, so it leaves no quantity to ask for.
      if (goods) return lines.add(goods.item, goods.serial ? 1 : 0, goods);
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
  useKnownSince(scanner, waiting, ({ code, scans }, goods) => {
    forget(code);
    lines.add(goods.item, scans, goods);
  });
  return { scanner, search, unknown, forget };
}
