import { useEffect, useState } from 'react';

import type { ScanAnswer } from '@/common/camera/useAnswers';
import { sharedAnswer, unknownAnswer } from '@/common/scanning/answers';
import { useKnownSince } from '@/common/scanning/useKnownSince';
import { useScanner, type Scanner } from '@/common/scanning/useScanner';
import { listItems } from '@/data/items/item-search';
import { getStockItems } from '@/data/records/ledger';
import { findCode, findGoods, findWaitingGoods } from '@/data/scanning/find-code';
import { looksLikeCode } from '@/domain/items/item-edit';
import { lacksSerials, type ScannedLot } from '@/domain/items/lot-scan';
import { checkLot, readGoods } from '@/domain/items/lots';
import type { LineFlow } from '@/domain/items/picking';
import type { StockItem } from '@/domain/items/stock';
import { withUnknown, type Code, type UnknownCode } from '@/domain/scanning/code';
import { isGtin } from '@/domain/scanning/gtin';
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
  /** Adds the item that a waiting code has turned out to be, once for each scan. */
  addAs(unknown: UnknownCode, itemId: number): void;
}

/** Longer than the gap between a scanner's keys, so that a scan starts no search and hides no line. */
const SEARCH_AFTER_MS = 120;

/** Each scanned code adds its item to the lines, or one more of it. `onScanned` hears of every scan. */
export function useLineScans(
  lines: LineActions,
  flow: LineFlow,
  waiting: UnknownCode[] = [],
  onScanned: (answer: ScanAnswer) => void,
): LineScans {
  const books = useBooks();
  const [search, setSearch] = useState('');
  const [unknown, setUnknown] = useState(waiting);

  /** What a code may stand for. If a tool was just scanned and lacks its serial number, the code may be that number. */
  async function readings(code: Code): Promise<(ScannedLot & { item: StockItem })[]> {
    const found = await books.read(findGoods, code);
    const line = lines.newest();
    if (!line || found.some(({ serial }) => !serial) || (await books.read(findCode, code))) return found;
    const item = (await books.read(getStockItems, [line.itemId])).get(line.itemId);
    if (!item || !lacksSerials(line, item, locale().decimalMark)) return found;
    const isNew = flow === 'inward' && !isGtin(code.text) && checkLot({ code: code.text }).ok;
    const own = found.find((each) => each.item.id === item.id) ?? (isNew && { item, serial: code.text });
    return own ? [own] : found;
  }

  async function add(code: Code): Promise<ScanAnswer> {
    const [goods, another] = await readings(code);
    if (!goods || another) {
      setUnknown((codes) => withUnknown(codes, code, 1));
      return (another ? sharedAnswer : unknownAnswer)(code.text);
    }
    const { item } = goods;
    lines.add(item, goods);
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
      const [goods] = await books.read(findGoods, code);
      // A serial number is one piece, so it leaves no quantity to ask for.
      if (goods) return goods.serial ? add(code) : lines.add(goods.item);
      const [first, second] = (await books.read(listItems, { search: code.text, size: 2 })).rows;
      // Text that looks like a code must match exactly. Typing BLT-1 must not add BLT-10, even if that is the only
      // match.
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
  async function addAs(code: UnknownCode, itemId: number): Promise<void> {
    const found = await books.read(findWaitingGoods, { unknown: code, itemId });
    if (!found) return;
    forget(code.code);
    if (found.scans.length === 0) lines.add(found.item);
    for (const scanned of found.scans) lines.add(found.item, scanned);
  }
  useKnownSince(scanner, waiting, addAs);
  return {
    scanner,
    search,
    unknown,
    forget,
    addAs: (...known) => void scanner.enqueue(() => addAs(...known)),
  };
}
