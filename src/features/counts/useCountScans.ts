import { useState } from 'react';

import { useScanner, type Scanner } from '@/common/scanning/useScanner';
import { listCountLines, type CountLine, type OpenCount } from '@/data/counts/count-lines';
import { raiseCount } from '@/data/counts/counts';
import { findItemByCode } from '@/data/items/item-search';
import type { CountEntry } from '@/domain/counts/count';
import { looksLikeCode } from '@/domain/items/item-edit';
import type { Problem } from '@/domain/problem';
import { useBooks } from '@/ui/books/BooksProvider';

/** A scan that counted nothing: its code is unknown, or else it was refused. */
interface Miss {
  code: string;
  problem?: Problem;
}

export interface CountScans {
  scanner: Scanner;
  /** What the list is narrowed to. */
  search: string;
  clearSearch(): void;
  last?: CountLine & { entry: CountEntry };
  forgetLast(): void;
  miss?: Miss;
  forgetMiss(): void;
  /** Counts each scan of the missed code, now that an item has it. */
  countMissAs(itemId: number): void;
}

/** Each code counts one more of its item. Misses wait their turn, so a run of scans hides none. */
export function useCountScans(count: OpenCount): CountScans {
  const books = useBooks();
  const [last, setLast] = useState<CountScans['last']>();
  const [misses, setMisses] = useState<Miss[]>([]);
  const [kept, setKept] = useState('');
  const missed = (miss: Miss): void => setMisses((earlier) => [...earlier, miss]);

  async function raise(code: string, itemId: number): Promise<void> {
    const raised = await books.write(raiseCount, { countId: count.id, itemId });
    if (!raised.ok) return missed({ code, problem: raised.problems[0] });
    const { item, counted } = raised.value;
    setLast({ ...item, entry: { counted, book: item.quantity } });
  }

  const scanner = useScanner(async (code) => {
    setKept('');
    const item = await books.read(findItemByCode, code);
    if (item) return raise(code, item.id);
    // Enter after words of a name is a search. It stays out of the box, where a scan may be arriving.
    const named = { countId: count.id, view: 'all', search: code, size: 1 } as const;
    if (!looksLikeCode(code) && (await books.read(listCountLines, named)).next) return setKept(code);
    missed({ code });
  });

  const [miss] = misses;
  const forgetMiss = (): void => setMisses((all) => all.filter(({ code }) => code !== miss?.code));
  return {
    scanner,
    search: scanner.text || kept,
    clearSearch: () => setKept(''),
    last,
    forgetLast: () => setLast(undefined),
    miss,
    forgetMiss,
    countMissAs: (itemId) => {
      forgetMiss();
      for (const { code } of misses) if (code === miss?.code) void scanner.enqueue(() => raise(code, itemId));
    },
  };
}
