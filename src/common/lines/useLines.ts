import { startTransition, useMemo, useRef, useState } from 'react';

import type { Db } from '@/data/books/books';
import { getLineItems, type LineItemsQuery } from '@/data/records/line-items';
import { withScannedLot, type ScannedLot } from '@/domain/items/lot-scan';
import type { StockItem } from '@/domain/items/stock';
import { MAX_LINES } from '@/domain/limits';
import type { Problem } from '@/domain/problem';
import { isOfLine, newFreeLine, type LineRules, type LineValues } from '@/domain/records/lines';
import { locale } from '@/i18n/locale';
import { describeProblem } from '@/i18n/wording';
import { useRead } from '@/ui/books/reads';
import { useNotify } from '@/ui/overlays/Notices';

/** The line that was last added or raised. `typing` asks for the cursor in its quantity. */
export interface Spotlight {
  itemId: number;
  typing: boolean;
}

/** These never change, so rows that hold them need not be drawn again. */
export interface LineActions {
  /** The lines at this instant, for work that has waited in a queue. */
  current(): LineValues[];
  /** Calls the listener when `current` changes, until the function it returns is called. */
  watch(listener: () => void): () => void;
  /** The line that was last added or raised. */
  newest(): LineValues | undefined;
  /** Adds the item, or finds its line. With no scan the quantity is left to be typed. */
  add(item: StockItem, scanned?: ScannedLot): void;
  /** Adds goods that are not stock. */
  addFree(description: string): void;
  change(itemId: number, changes: Partial<LineValues>): void;
  remove(itemId: number): void;
  /** Takes the cursor to the topmost line that these problems name. False if they name none. */
  showFirstOf(problems: readonly Problem[]): boolean;
  /** Says that the cursor has gone where the spotlight asked. */
  focused(): void;
}

export interface Lines {
  values: LineValues[];
  /** A line's item: null if it has been deleted or the goods are not stock, and undefined until it has been read. */
  itemOf(itemId: number): StockItem | null | undefined;
  rules: LineRules;
  spotlight: Spotlight | null;
  actions: LineActions;
}

async function readItems(db: Db, query: LineItemsQuery): Promise<Record<number, StockItem | null>> {
  const items = await getLineItems(db, query);
  return Object.fromEntries(query.ids.map((id) => [id, items.get(id) ?? null]));
}

const PIECES = { code: 'pcs', wholeOnly: true };

/** A record's lines, one for each item. `stock` says what they draw on. `rules` must keep its identity between changes. */
export function useLines(initial: LineValues[], rules: LineRules, stock: Omit<LineItemsQuery, 'ids'>): Lines {
  const notify = useNotify();
  const [values, setValues] = useState(initial);
  const latest = useRef(initial);
  const newestId = useRef<number>(undefined);
  const [spotlight, setSpotlight] = useState<Spotlight | null>(null);
  // An item is shown as it was picked until the next read includes it.
  const [picked, setPicked] = useState<Record<number, StockItem>>({});
  const read = useRead(readItems, { ...stock, ids: values.map((line) => line.itemId) }).data;

  const actions = useMemo((): LineActions => {
    const listeners = new Set<() => void>();
    const update = (next: LineValues[]): void => {
      latest.current = next;
      setValues(next);
      for (const listener of listeners) listener();
    };
    const change: LineActions['change'] = (itemId, changes) =>
      update(latest.current.map((line) => (line.itemId === itemId ? { ...line, ...changes } : line)));
    function put(line: LineValues, typing: boolean): void {
      const lines = latest.current;
      const { itemId } = line;
      if (lines.some((each) => each.itemId === itemId)) change(itemId, line);
      else if (lines.length < MAX_LINES) update([...lines, line]);
      else
        return notify(
          describeProblem({ code: 'tooManyLines', max: MAX_LINES, lines: lines.length + 1 }),
          'error',
        );
      newestId.current = itemId;
      setSpotlight({ itemId, typing });
    }
    const add: LineActions['add'] = (item, scanned) => {
      const itemId = item.id;
      let line = latest.current.find((each) => each.itemId === itemId) ?? {
        itemId,
        quantity: '',
        remark: '',
      };
      if (scanned) line = { ...line, ...withScannedLot(line, item, scanned, locale().decimalMark) };
      // Lots cannot be checked until the item's holdings have been read.
      if (!item.tracking) setPicked((items) => ({ ...items, [itemId]: item }));
      put(line, !scanned);
    };
    return {
      current: () => latest.current,
      watch: (listener) => {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      newest: () => latest.current.find(({ itemId }) => itemId === newestId.current),
      add,
      addFree: (description) => put(newFreeLine(latest.current, description, PIECES), true),
      // The line's own row watches, so it shows a key at once. The rest of the screen follows when there is time.
      change: (itemId, changes) => startTransition(() => change(itemId, changes)),
      remove: (itemId) => update(latest.current.filter((line) => line.itemId !== itemId)),
      showFirstOf: (problems) => {
        const top = latest.current
          .filter(({ itemId }) => problems.some((each) => isOfLine(each, itemId)))
          .pop();
        if (top) setSpotlight({ itemId: top.itemId, typing: true });
        return top !== undefined;
      },
      focused: () => setSpotlight((last) => last && { ...last, typing: false }),
    };
  }, [notify]);

  const itemOf: Lines['itemOf'] = (itemId) =>
    itemId < 0 ? null : read && itemId in read ? read[itemId] : picked[itemId];
  return { values, itemOf, rules, spotlight, actions };
}
