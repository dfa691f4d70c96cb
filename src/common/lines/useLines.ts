import { useMemo, useRef, useState } from 'react';

import type { Db } from '@/data/books/books';
import { getStockItems } from '@/data/records/ledger';
import type { StockItem } from '@/domain/items/stock';
import { MAX_LINES } from '@/domain/limits';
import type { Problem } from '@/domain/problem';
import type { Quantity } from '@/domain/quantity';
import { lineField, lineRemarkField, type LineValues } from '@/domain/records/lines';
import { raisedQuantity } from '@/domain/scanning/raised-quantity';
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
  /** Adds the item, or finds its line. With no scans the quantity is left to be typed. */
  add(item: StockItem, scans?: number): void;
  change(itemId: number, changes: Partial<LineValues>): void;
  remove(itemId: number): void;
  /** Takes the cursor to the topmost line that these problems name. False if they name none. */
  showFirstOf(problems: readonly Problem[]): boolean;
  /** Says that the cursor has gone where the spotlight asked. */
  focused(): void;
}

export interface Lines {
  values: LineValues[];
  /** A line's item: null if it has been deleted, and undefined until it has been read. */
  itemOf(itemId: number): StockItem | null | undefined;
  /** The item with the stock that this record may draw on. */
  withReleased(item: StockItem): StockItem;
  spotlight: Spotlight | null;
  actions: LineActions;
}

async function readItems(db: Db, ids: number[]): Promise<Record<number, StockItem | null>> {
  const items = await getStockItems(db, ids);
  return Object.fromEntries(ids.map((id) => [id, items.get(id) ?? null]));
}

/** A record's lines, one for each item. `released` is stock that comes back as the record is issued. */
export function useLines(
  initial: LineValues[],
  released: readonly { itemId: number; quantity: Quantity }[] | undefined,
): Lines {
  const notify = useNotify();
  const [values, setValues] = useState(initial);
  const latest = useRef(initial);
  const [spotlight, setSpotlight] = useState<Spotlight | null>(null);
  // An item is shown as it was picked until the next read includes it.
  const [picked, setPicked] = useState<Record<number, StockItem>>({});
  const read = useRead(
    readItems,
    values.map((line) => line.itemId),
  ).data;

  const actions = useMemo((): LineActions => {
    const update = (next: LineValues[]): void => {
      latest.current = next;
      setValues(next);
    };
    const change: LineActions['change'] = (itemId, changes) =>
      update(latest.current.map((line) => (line.itemId === itemId ? { ...line, ...changes } : line)));
    const add: LineActions['add'] = (item, scans = 0) => {
      const lines = latest.current;
      const line = lines.find(({ itemId }) => itemId === item.id);
      if (!line && lines.length >= MAX_LINES) {
        notify(describeProblem({ code: 'tooManyLines', max: MAX_LINES, lines: lines.length + 1 }), 'error');
        return;
      }
      const typed = line?.quantity ?? '';
      const quantity = scans > 0 ? raisedQuantity(typed, item, scans, locale().decimalMark) : typed;
      if (line) change(item.id, { quantity });
      else update([...lines, { itemId: item.id, quantity, remark: '' }]);
      setPicked((items) => ({ ...items, [item.id]: item }));
      setSpotlight({ itemId: item.id, typing: scans === 0 });
    };
    return {
      current: () => latest.current,
      add,
      change,
      remove: (itemId) => update(latest.current.filter((line) => line.itemId !== itemId)),
      showFirstOf: (problems) => {
        const fields = new Set(problems.map(({ field }) => field));
        const top = latest.current
          .filter(({ itemId }) => fields.has(lineField(itemId)) || fields.has(lineRemarkField(itemId)))
          .pop();
        if (top) setSpotlight({ itemId: top.itemId, typing: true });
        return top !== undefined;
      },
      focused: () => setSpotlight((last) => last && { ...last, typing: false }),
    };
  }, [notify]);

  const extra = useMemo(
    () => new Map(released?.map(({ itemId, quantity }) => [itemId, quantity])),
    [released],
  );
  const withReleased = (item: StockItem): StockItem => {
    const quantity = extra.get(item.id);
    return quantity ? { ...item, quantity: item.quantity + quantity } : item;
  };

  const itemOf: Lines['itemOf'] = (itemId) => {
    const item = read && itemId in read ? read[itemId] : picked[itemId];
    return item && withReleased(item);
  };
  return { values, itemOf, withReleased, spotlight, actions };
}
