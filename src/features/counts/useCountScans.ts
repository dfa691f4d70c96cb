import { useState } from 'react';

import type { ScanAnswer } from '@/common/camera/useAnswers';
import { sharedAnswer, unknownAnswer } from '@/common/scanning/answers';
import { useKnownSince } from '@/common/scanning/useKnownSince';
import { useScanner, type Scanner } from '@/common/scanning/useScanner';
import { listCountLines, type CountLine, type OpenCount } from '@/data/counts/count-lines';
import { clearCount, countOpening, raiseCount } from '@/data/counts/counts';
import { forgetUnknownCode, keepUnknownCode, unknownCodesOf } from '@/data/scanning/count-codes';
import { findGoods, findWaitingGoods, type ScannedGoods } from '@/data/scanning/find-code';
import { looksLikeCode } from '@/domain/items/item-edit';
import { problemsOf, refuse, type Result } from '@/domain/problem';
import { ONE } from '@/domain/quantity';
import type { Code, UnknownCode } from '@/domain/scanning/code';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { useBooks } from '@/ui/books/BooksProvider';

type Named = Omit<CountLine, 'entry'>;

/** Why a scan counted nothing. */
interface Refusal {
  text: string;
  /** The item whose figure must be taken afresh. */
  againId?: number;
  /** The item whose scan did not say which lot it is. */
  unnamed?: Named;
}

export interface CountScans {
  scanner: Scanner;
  /** What the list is narrowed to. */
  search: string;
  clearSearch(): void;
  last?: { item: Named; text: string };
  /** Asks for an item's figure. */
  ask(item: Named): void;
  /** An item's figure has been typed or removed, which outdates what was said of its scans. */
  forgetScans(itemId: number): void;
  /** The oldest that has not been dealt with. */
  refusal?: Refusal;
  forgetRefusal(): void;
  /** Drops an item's figure, so that the next scan counts from one. */
  countAgain(itemId: number): void;
  /** The oldest that is still waiting. */
  unknown?: UnknownCode;
  skip(unknown: UnknownCode): void;
  /** Counts the item that a waiting code has turned out to be, once for each scan. */
  countAs(unknown: UnknownCode, itemId: number): void;
  /** Counts the item that was made for a waiting code: as its opening stock, or else once for each scan. */
  countAdded(unknown: UnknownCode, itemId: number): void;
}

interface CountEvents {
  /** This item's figure is to be asked for. */
  onNamed(line: CountLine): void;
  onScanned(answer: ScanAnswer): void;
}

/** Each scan counts one more of its item. Refusals and unknown codes wait their turn, so a run of scans hides none. */
export function useCountScans(count: OpenCount, { onNamed, onScanned }: CountEvents): CountScans {
  const books = useBooks();
  const countId = count.id;
  const [last, setLast] = useState<CountScans['last']>();
  const [refusals, setRefusals] = useState<Refusal[]>([]);
  const [kept, setKept] = useState('');

  function turnDown(refusal: Refusal): ScanAnswer {
    setLast(undefined);
    setRefusals((all) => (all.some(({ text }) => text === refusal.text) ? all : [...all, refusal]));
    return { taken: false, text: refusal.text };
  }
  const report = (result: Result<unknown>, unnamed?: Named): ScanAnswer =>
    turnDown({ text: problemsOf(result).map(describeProblem).join(' '), unnamed });
  function went(result: Result<unknown>): boolean {
    if (!result.ok) report(result);
    return result.ok;
  }

  function forgetScans(itemId: number): void {
    setLast(undefined);
    setRefusals((all) => all.filter(({ againId, unnamed }) => (againId ?? unnamed?.id) !== itemId));
  }

  async function raise(goods: ScannedGoods): Promise<ScanAnswer> {
    const itemId = goods.item.id;
    const code = goods.item.tracking && goods[goods.item.tracking];
    const lot = code ? { code, expiresOn: goods.expiresOn } : undefined;
    const size = goods.item.packs?.find(({ id }) => id === goods.packId)?.size ?? ONE;
    const raised = await books.write(raiseCount, { countId, itemId, lot, by: size });
    if (!raised.ok) return report(raised, raised.problems[0]?.code === 'lotNeeded' ? goods.item : undefined);
    const { item, counted, again, already } = raised.value;
    if (again) return turnDown({ text: t('counts.scanAgain', { item: item.name }), againId: itemId });
    const facts = {
      item: code ? inOneLine(item.name, code) : item.name,
      quantity: counted,
      unit: item.unit.code,
    };
    const text = t(already ? 'counts.already' : 'counts.scanned', facts);
    setLast({ item, text });
    return { taken: !already, text };
  }

  async function keep(code: Code, scans: number, answer = unknownAnswer): Promise<ScanAnswer> {
    const saved = await books.write(keepUnknownCode, { countId, code, scans });
    return saved.ok ? answer(code.text) : report(saved);
  }

  const forget = async ({ code }: UnknownCode): Promise<boolean> =>
    went(await books.write(forgetUnknownCode, { countId, code }));

  async function countAs(unknown: UnknownCode, itemId: number): Promise<void> {
    const found = await books.read(findWaitingGoods, { unknown, itemId });
    if (found && (await forget(unknown))) for (const goods of found.scans) await raise(goods);
  }

  async function countAdded(unknown: UnknownCode, itemId: number): Promise<unknown> {
    const figures = await books.write(countOpening, { countId, itemId });
    if (figures.ok && figures.value === 0) return countAs(unknown, itemId);
    went(figures);
    return forget(unknown);
  }

  function take(code: Code, [goods, another]: ScannedGoods[]): Promise<ScanAnswer> {
    if (another) return keep(code, 1, sharedAnswer);
    return goods ? raise(goods) : keep(code, 1);
  }

  async function ask({ id, name, shelf, searchKey, archived }: Named): Promise<void> {
    const fromItem = { countId, view: 'all', after: { shelf, searchKey, id: id - 1 }, size: 1 } as const;
    const [line] = (await books.read(listCountLines, fromItem)).rows;
    if (line?.id === id) onNamed(line);
    else report(refuse({ code: archived ? 'itemArchived' : 'notInCount', item: name }));
  }

  const scanner = useScanner({
    onScan: async (code) => {
      setKept('');
      const answer = await take(code, await books.read(findGoods, code));
      onScanned(answer);
      return answer;
    },
    onTyped: async (code) => {
      setKept('');
      const found = await books.read(findGoods, code);
      // A serial number is one piece, so it leaves no figure to ask for.
      if (found[0]) return found[0].serial ? take(code, found) : ask(found[0].item);
      // A search stays out of the box, where a scan may be arriving.
      const { rows } = await books.read(listCountLines, { countId, view: 'all', search: code.text, size: 1 });
      return rows.length > 0 || !looksLikeCode(code.text) ? setKept(code.text) : keep(code, 0);
    },
  });
  const waiting = unknownCodesOf(count);
  useKnownSince(scanner, waiting, countAs);

  return {
    scanner,
    search: scanner.text || kept,
    clearSearch: () => setKept(''),
    last,
    ask: (item) => void scanner.enqueue(() => ask(item)),
    forgetScans,
    refusal: refusals[0],
    forgetRefusal: () => setRefusals((all) => all.slice(1)),
    countAgain: (itemId) => {
      forgetScans(itemId);
      void scanner.enqueue(async () => went(await books.write(clearCount, { countId, itemId })));
    },
    unknown: waiting[0],
    skip: (unknown) => void scanner.enqueue(() => forget(unknown)),
    countAs: (...known) => void scanner.enqueue(() => countAs(...known)),
    countAdded: (...made) => void scanner.enqueue(() => countAdded(...made)),
  };
}
