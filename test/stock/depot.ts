import { auditBooks } from '@/data/audit/audit';
import type { Books, Command } from '@/data/books/books';
import { createItem, type NewItem } from '@/data/items/new-items';
import { receiveStock } from '@/data/items/stock';
import { listItemLots } from '@/data/lots/lots';
import { getStockItems } from '@/data/records/ledger';
import { issuePass, type PassValues } from '@/data/records/passes';
import { getRecord } from '@/data/records/records';
import { undoRecord } from '@/data/records/undo';
import { addStore } from '@/data/stores/stores';
import { dayOf, dayStart } from '@/domain/day';
import { EMPTY_ITEM } from '@/domain/items/item';
import type { LotValues } from '@/domain/items/lots';
import { problemsOf } from '@/domain/problem';
import type { LineValues } from '@/domain/records/lines';
import { EMPTY_HEADER, type TypedHeader } from '@/domain/records/record';
import type { SettledValues } from '@/domain/records/returns';

import { openBooks } from '../inventory/books';
import { must } from '../support/books';

type Link = { id: number };
type Typed = Partial<LineValues> & { itemId: number };
type More = Omit<Partial<PassValues>, 'header'> & { header?: Partial<TypedHeader> };

export const MAIN = 1;
export const LOAN = { header: { dueOn: '' } };
export const line = (typed: Typed): LineValues => ({ quantity: '', remark: '', ...typed });
export const lateOn = (day: string, beforeCount?: boolean) => ({
  late: { day, paperNumber: 'Pad 1', beforeCount },
});

export function paper(lines: Typed[], { header, ...more }: More = {}): PassValues {
  return {
    header: { ...EMPTY_HEADER, partyName: 'Ravi', vehicleNo: 'KA05MN7788', ...header },
    lines: lines.map(line),
    ...more,
  };
}

const opened: Books[] = [];
afterEach(async () => {
  for (const books of opened.splice(0)) expect(await books.read(auditBooks)).toEqual([]);
});

/** Empty books on 1 January 2027, with a clock that the test moves. They must pass the audit when the test ends. */
export async function depot() {
  let now = 0;
  const on = (day: string) => void (now = dayStart(day).getTime() + 10 * 3_600_000);
  on('2027-01-01');
  const { books, connection, refusal } = await openBooks({ now: () => now });
  opened.push(books);
  const run = async <Input, T>(command: Command<Input, T>, input: NoInfer<Input>) =>
    must(await books.write(command, input));
  const record = async ({ id }: Link) => (await books.read(getRecord, id))!;
  return {
    ...{ books, connection, on, run, record, refusal },
    /** The codes of a refusal that changed nothing. */
    refused: async <Input>(command: Command<Input, unknown>, input: NoInfer<Input>) =>
      (await refusal(command, input)).map((problem) => problem.split(':').pop()).join(),
    problem: async <Input>(command: Command<Input, unknown>, input: NoInfer<Input>) =>
      problemsOf(await books.write(command, input))[0],
    add: (name: string, values: Partial<NewItem> = {}) => run(createItem, { ...EMPTY_ITEM, name, ...values }),
    item: async (id: number) => (await books.read(getStockItems, [id])).get(id)!,
    addYard: () => run(addStore, { name: 'Yard', firstName: 'Main' }),
    receive: (itemId: number, lots: LotValues[], storeId?: number) =>
      run(receiveStock, { itemId, quantity: '', lots, storeId, reason: '' }),
    issue: (...args: Parameters<typeof paper>) => run(issuePass, paper(...args)),
    back: ({ id }: Link, lines: (Partial<SettledValues> & { itemId: number })[], datedOn = dayOf(now)) => ({
      passId: id,
      lines: lines.map((each) => ({ quantity: '', ...each })),
      datedOn,
      note: '',
    }),
    undo: ({ id }: Link, goodsMove?: boolean) => run(undoRecord, { id, reason: 'Mistake', goodsMove }),
    /** Such as "B 25, A 5". */
    lotsOn: async (link: Link) =>
      (await record(link)).lines
        .flatMap(({ lots }) => lots ?? [])
        .map(({ code, quantity }) => `${code} ${quantity / 1000}`)
        .join(', '),
    /** Such as "Main A 35, Yard 10". */
    held: async (itemId: number) =>
      (await books.read(listItemLots, { itemId })).held
        .map(({ store, lot, quantity }) => [store, lot?.code, quantity / 1000].filter(Boolean).join(' '))
        .join(', '),
  };
}
