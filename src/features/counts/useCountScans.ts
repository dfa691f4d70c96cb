import { useState } from 'react';

import type { ScanAnswer } from '@/common/camera/ScanButton';
import { unknownAnswer } from '@/common/scanning/answers';
import { useScanner, type Scanner } from '@/common/scanning/useScanner';
import { listCountLines, type CountLine, type OpenCount } from '@/data/counts/count-lines';
import { raiseCount } from '@/data/counts/counts';
import { findCode } from '@/data/scanning/find-code';
import type { CountEntry } from '@/domain/counts/count';
import { looksLikeCode } from '@/domain/items/item-edit';
import type { Problem } from '@/domain/problem';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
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

interface CountEvents {
  /** A finger typed this item's code, and its figure is to be asked for. */
  onNamed(line: CountLine): void;
  onScanned(answer: ScanAnswer): void;
}

/** Each scan counts one more of its item. Misses wait their turn, so a run of scans hides none. */
export function useCountScans(count: OpenCount, { onNamed, onScanned }: CountEvents): CountScans {
  const books = useBooks();
  const [last, setLast] = useState<CountScans['last']>();
  const [misses, setMisses] = useState<Miss[]>([]);
  const [kept, setKept] = useState('');
  const missed = (miss: Miss): void => setMisses((earlier) => [...earlier, miss]);

  async function raise(code: string, itemId: number): Promise<ScanAnswer> {
    const raised = await books.write(raiseCount, { countId: count.id, itemId });
    if (!raised.ok) {
      missed({ code, problem: raised.problems[0] });
      return { taken: false, text: raised.problems.map(describeProblem).join(' ') };
    }
    const { item, counted, again } = raised.value;
    setLast({ ...item, entry: { counted, book: item.quantity, again, moved: again } });
    if (again) return { taken: false, text: describeProblem({ code: 'countOutdated', item: item.name }) };
    return {
      taken: true,
      text: t('counts.scanned', { item: item.name, quantity: counted, unit: item.unit.code }),
    };
  }

  const scanner = useScanner({
    onScan: async (code) => {
      setKept('');
      const item = await books.read(findCode, code);
      if (!item) missed({ code: code.text });
      const answer = item ? await raise(code.text, item.id) : unknownAnswer(code.text);
      onScanned(answer);
      return answer;
    },
    onTyped: async (code) => {
      setKept('');
      const item = await books.read(findCode, code);
      const named = { countId: count.id, view: 'all', search: item?.sku ?? code.text } as const;
      const { rows } = await books.read(listCountLines, named);
      const line = rows.find(({ id }) => id === item?.id);
      if (line) onNamed(line);
      else if (item || rows.length > 0 || !looksLikeCode(code.text)) setKept(named.search);
      else missed({ code: code.text });
    },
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
