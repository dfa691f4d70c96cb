import { auditBooks } from '@/data/audit/audit';
import type { Books, Command } from '@/data/books/books';
import { enterCount, postCount, startCount } from '@/data/counts/counts';
import { adjustStock, receiveStock } from '@/data/items/stock';
import { issuePass } from '@/data/records/passes';
import { correctDate } from '@/data/records/redate';
import { outstandingOnPass, recordReturn } from '@/data/records/returns';
import { undoRecord } from '@/data/records/undo';
import { dayOf, dayStart } from '@/domain/day';
import type { AdjustMode } from '@/domain/items/stock-change';
import { NO_DUE_DATE } from '@/domain/records/record';

import { openBooks } from '../inventory/books';
import { addItem, issue, must, passValues, stockOf } from '../support/books';

type Link = { id: number };

const opened: Books[] = [];
afterEach(async () => {
  for (const books of opened.splice(0)) expect(await books.read(auditBooks)).toEqual([]);
});

/** Books with one item, Wire, and a clock that the test moves. Quantities are plain numbers of kilograms. */
export async function scene(opening: number, firstDay = '2027-01-01') {
  const clock = { now: 0 };
  const on = (day: string) => void (clock.now = dayStart(day).getTime() + 10 * 3_600_000);
  on(firstDay);
  const { books, connection, refusal } = await openBooks({ now: () => clock.now });
  opened.push(books);
  const itemId = await addItem(books, { sku: 'W', name: 'Wire', unit: 'kg', opening: `${opening}` });
  const run = async <Input, T>(command: Command<Input, T>, input: Input) =>
    must(await books.write(command, input));
  const latePass = (quantity: number, day: string, beforeCount?: boolean) => ({
    ...passValues([[itemId, quantity]]),
    late: { day, paperNumber: 'Pad 7', beforeCount },
  });
  const sum = async (where: string, ...values: string[]) =>
    (
      await connection.query(
        `SELECT total(delta) / 1000 FROM movements WHERE item_id = ${itemId} AND ${where}`,
        values,
      )
    )[0]![0];
  async function openCount(counted: number) {
    const countId = await run(startCount, { categoryId: null, hideBook: false });
    await run(enterCount, { countId, itemId, counted: `${counted}` });
    return { countId, itemId, note: '' };
  }

  return {
    ...{ books, connection, refusal, clock, on, itemId, run, latePass, openCount },
    issue: (quantity: number) => issue(books, [[itemId, quantity]]),
    lend: (quantity: number, dueOn: string = NO_DUE_DATE) => issue(books, [[itemId, quantity]], { dueOn }),
    issueLate: (...args: Parameters<typeof latePass>) => run(issuePass, latePass(...args)),
    giveBack: (pass: Link, quantity: number, datedOn = dayOf(clock.now)) =>
      run(recordReturn, { passId: pass.id, lines: [{ itemId, quantity: `${quantity}` }], datedOn, note: '' }),
    receive: (quantity: number) => run(receiveStock, { itemId, quantity: `${quantity}`, reason: '' }),
    adjust: (mode: AdjustMode, quantity: number) =>
      run(adjustStock, { itemId, mode, quantity: `${quantity}`, reason: 'Lost' }),
    count: async (counted: number) => run(postCount, await openCount(counted)),
    undo: ({ id }: Link, goodsMove?: boolean) => run(undoRecord, { id, reason: 'Mistake', goodsMove }),
    redate: ({ id }: Link, day: string, beforeCount?: boolean) =>
      run(correctDate, { id, day, reason: 'Wrong day', beforeCount }),
    undoRefusal: ({ id }: Link) => refusal(undoRecord, { id, reason: 'Mistake' }),
    redateRefusal: ({ id }: Link, day: string) => refusal(correctDate, { id, day, reason: 'Wrong day' }),
    stock: async () => Number(await stockOf(books, itemId)),
    out: async ({ id }: Link) => ((await books.read(outstandingOnPass, id))[0]?.quantity ?? 0) / 1000,
    closing: (day: string) => sum('day <= ?', day),
    /** The signed sums of a month, given as YYYY-MM. */
    month: async (month: string) => ({
      in: await sum("type IN ('opening', 'receive', 'inward', 'return') AND day LIKE ?", `${month}%`),
      out: await sum("type = 'issue' AND day LIKE ?", `${month}%`),
      adjusted: await sum("type IN ('adjust', 'count') AND day LIKE ?", `${month}%`),
      closing: await sum('day <= ?', `${month}-31`),
    }),
  };
}

export type Scene = Awaited<ReturnType<typeof scene>>;
