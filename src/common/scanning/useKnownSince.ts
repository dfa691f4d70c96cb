import { useEffect, useEffectEvent } from 'react';

import { findGoods } from '@/data/scanning/find-code';
import { readCode, type UnknownCode } from '@/domain/scanning/code';
import { useBooks } from '@/ui/books/BooksProvider';

import type { Scanner } from './useScanner';

/** As a draft or a count is opened, hands over each of its waiting codes that an item has been given meanwhile. */
export function useKnownSince(
  scanner: Scanner,
  waiting: readonly UnknownCode[],
  onKnown: (code: UnknownCode, itemId: number) => Promise<unknown> | void,
): void {
  const books = useBooks();
  const lookUp = useEffectEvent(() => {
    for (const unknown of waiting) {
      void scanner.enqueue(async () => {
        const [goods, another] = await books.read(findGoods, readCode(unknown.code));
        if (goods && !another) await onKnown(unknown, goods.item.id);
      });
    }
  });
  useEffect(() => lookUp(), []);
}
