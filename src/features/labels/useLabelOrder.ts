import { useRef, useState } from 'react';

import { getPrintContext } from '@/common/printing/stored-context';
import { codePacks } from '@/data/printing/pack-codes';
import { LABEL_FORMAT, type LabelStart } from '@/data/settings/labels';
import { setPreference } from '@/data/settings/preferences';
import { sumOf } from '@/domain/collections';
import {
  LABEL_STOCKS,
  MAX_LABELS,
  mostUsedLabels,
  type LabelFormat,
  type LabelItem,
} from '@/domain/printing/label';
import { combine, ok, problemsOf, type Problem, type Result } from '@/domain/problem';
import { checkWholeNumber } from '@/domain/text';
import { describeProblem } from '@/i18n/wording';
import { labelField, labelPages } from '@/printouts/labels/label-pages';
import type { Printout } from '@/printouts/layout/printout';
import { useBooks } from '@/ui/books/BooksProvider';

export interface LabelLine {
  item: LabelItem;
  /** As typed. */
  copies: string;
}

interface Order {
  lines: LabelLine[];
  format: LabelFormat;
  used: string;
}

export interface LabelOrder extends Order {
  total: number;
  errorAt(field: string): string | undefined;
  change(change: Partial<Order>): void;
  /** Puts an item on top, or gives it one more label. Gives how many it now has. */
  add(item: LabelItem): number;
  setCopies(item: LabelItem, copies: string): void;
  /** The pages, unless a field has an error. The format is then remembered. */
  render(): Promise<Result<Printout>>;
}

export function isFor(line: LabelLine, item: LabelItem): boolean {
  return labelField(line.item) === labelField(item);
}

function countOf({ copies }: LabelLine): number {
  const count = checkWholeNumber(copies, 1, MAX_LABELS);
  return count.ok ? count.value : 0;
}

function checkCounts({ lines, format, used }: Order): Result<Record<string, number>> {
  const most = mostUsedLabels(LABEL_STOCKS[format.stock]);
  return combine<Record<string, number>>({
    used: most === 0 || used.trim() === '' ? ok(0) : checkWholeNumber(used, 0, most),
    ...Object.fromEntries(
      lines.map(({ item, copies }) => [labelField(item), checkWholeNumber(copies, 1, MAX_LABELS)]),
    ),
  });
}

export function useLabelOrder(start: LabelStart): LabelOrder {
  const books = useBooks();
  const [order, setOrder] = useState<Order>({
    lines: start.items.map((item) => ({ item, copies: '1' })),
    format: start.format,
    used: '',
  });
  const [problems, setProblems] = useState<Problem[]>([]);

  // Scans can follow one another faster than the screen is drawn.
  const latest = useRef(order);

  function change(changed: Partial<Order>): void {
    latest.current = { ...latest.current, ...changed };
    setOrder(latest.current);
    setProblems([]);
  }
  function add(item: LabelItem): number {
    const { lines } = latest.current;
    const known = lines.find((line) => isFor(line, item));
    const copies = (known ? countOf(known) : 0) + 1;
    change({ lines: [{ item, copies: String(copies) }, ...lines.filter((each) => each !== known)] });
    return copies;
  }
  function setCopies(item: LabelItem, copies: string): void {
    change({
      lines: latest.current.lines.map((line) => (isFor(line, item) ? { ...line, copies } : line)),
    });
  }
  function errorAt(field: string): string | undefined {
    const problem = problems.find((each) => each.field === field);
    return problem && describeProblem(problem);
  }
  async function layOut(used?: number): Promise<Result<Printout>> {
    const packIds = order.lines.flatMap(({ item }) => item.pack?.id ?? []);
    const codes = await books.write(codePacks, packIds, { quiet: packIds.length === 0 });
    if (!codes.ok) return codes;
    const wanted = order.lines.map((line) => {
      const { item } = line;
      return {
        item: item.pack ? { ...item, barcode: codes.value.get(item.pack.id)! } : item,
        copies: countOf(line),
      };
    });
    return labelPages({ ...order.format, wanted, used }, await books.read(getPrintContext));
  }
  async function render(): Promise<Result<Printout>> {
    const counts = checkCounts(order);
    const pages = counts.ok ? await layOut(counts.value.used) : counts;
    setProblems(problemsOf(pages));
    if (pages.ok)
      await books.write(
        setPreference<LabelFormat>,
        { preference: LABEL_FORMAT, value: order.format },
        { quiet: true },
      );
    return pages;
  }
  return {
    ...order,
    total: sumOf(order.lines, countOf),
    errorAt,
    change,
    add,
    setCopies,
    render,
  };
}
