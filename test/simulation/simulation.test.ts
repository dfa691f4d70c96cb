import { auditBooks } from '@/data/audit/audit';
import { discardCount, enterCount, postCount, startCount } from '@/data/counts/counts';
import { cancelInward, recordInward } from '@/data/records/inward';
import { archiveItem, bringBackItem, deleteItem } from '@/data/items/items';
import { createItem } from '@/data/items/new-items';
import { cancelPass, issuePass } from '@/data/records/passes';
import { recordReturn, writeOff } from '@/data/records/returns';
import { saveSeries } from '@/data/records/series';
import { adjustStock, receiveStock } from '@/data/items/stock';
import type { Command, Books } from '@/data/books/books';
import { dayOf } from '@/domain/day';
import { EMPTY_ITEM } from '@/domain/items/item';

import { statements } from '../fakes/statements';
import { passValues, setUpBusiness } from '../support/books';
import { openDeviceBooks, wipeDevice } from '../support/device';
import { seededRandom } from '../support/random';
import { Model, type Amounts } from './model';

const STEPS = 2500;
const NOON = new Date(2027, 0, 6, 12).getTime();
const today = dayOf(NOON);
const typed = (amount: number) => (amount / 1000).toFixed(3);

/** One thing to do to the app, and the same thing to do to the model. */
function step<Input>(command: Command<Input, unknown>, input: Input, expected: () => boolean) {
  return { name: command.name, input, expected, run: (books: Books) => books.write(command, input) };
}

function randomSteps(model: Model, seed: number) {
  const { below, pick } = seededRandom(seed);
  const item = () => Math.max(1, model.lastItemId - below(25));
  const paper = () => model.papers.length - below(8);
  const amount = () =>
    pick([below(9) * 1000, below(9) * 1000, below(40) * 1000, below(3) * 1000 + 1000, below(5000)]);
  const amounts = (): Amounts => Array.from({ length: 1 + below(3) }, () => [item(), amount()]);
  const values = (lines: Amounts, dueOn: string | null = null) =>
    passValues(
      lines.map(([id, each]) => [id, typed(each)]),
      { dueOn },
    );
  const reason = 'Simulated';
  let skus = 0;

  const issue = (returnable: boolean, lines = amounts()) =>
    step(issuePass, values(lines, returnable ? today : null), () => model.issue(lines, returnable));
  const entry = (id: number, each: number) => ({ itemId: id, quantity: typed(each), reason });
  const settle = (kind: 'return' | 'writeOff', each = pick([1000, amount()])) => {
    const passId = 1 + model.papers.findLastIndex((open) => open.out?.size && below(3) > 0);
    const id = pick([...(model.papers[passId - 1]?.lines.keys() ?? [1])]);
    const input = { passId, lines: [entry(id, each)], reason, note: '', datedOn: today };
    return step(kind === 'return' ? recordReturn : writeOff, input, () =>
      model.settle(kind, passId, id, each),
    );
  };

  const makers = [
    () => issue(false),
    () => issue(false),
    () => issue(true),
    () => settle('return'),
    () => settle('writeOff'),
    (whole = below(2) === 0, opening = amount() * 5) =>
      step(
        createItem,
        {
          ...EMPTY_ITEM,
          name: 'Item',
          sku: `S${++skus}`,
          unit: whole ? 'box' : 'kg',
          opening: typed(opening),
        },
        () => model.addItem(whole, opening),
      ),
    (id = item()) => step(deleteItem, id, () => model.deleteItem(id)),
    (id = item(), away = below(4) === 0) =>
      step(away ? archiveItem : bringBackItem, id, () => model.archive(id, away)),
    (id = item(), each = below(30) === 0 ? 9_999_990_000 : amount()) =>
      step(receiveStock, entry(id, each), () => model.change(id, each, 1)),
    (id = item(), each = amount()) =>
      step(adjustStock, { ...entry(id, each), mode: 'remove' }, () => model.change(id, each, -1)),
    (id = item(), each = amount()) =>
      step(adjustStock, { ...entry(id, each), mode: 'set' }, () => model.setStock(id, each)),
    (lines = amounts()) => step(recordInward, values(lines), () => model.inward(lines)),
    (id = paper()) => step(cancelPass, { id, reason }, () => model.cancel('pass', id)),
    (id = paper()) => step(cancelInward, { id, reason }, () => model.cancel('inward', id)),
    (prefix = pick(['GP', 'A/27']), start = Math.max(1, (model.highest[prefix] ?? 0) - 1 + below(5))) =>
      step(saveSeries, { kind: 'pass', values: { prefix, nextNumber: String(start), width: '5' } }, () =>
        model.renumber(prefix, start),
      ),
    () => step(startCount, { categoryId: null, hideBook: false }, () => model.startCount()),
    (itemId = item(), found = amount()) =>
      step(enterCount, { countId: model.lastCountId, itemId, counted: typed(found) }, () =>
        model.enterCount(itemId, found),
      ),
    () =>
      below(6) === 0
        ? step(discardCount, model.lastCountId, () => model.discardCount())
        : step(postCount, { countId: model.lastCountId, note: '' }, () => model.postCount()),
  ];
  return () => pick<() => ReturnType<typeof step<unknown>>>(makers as never)();
}

async function expectAgreement(books: Books, model: Model) {
  const rows = (sql: string) => books.borrow((db) => db.query(sql));
  const byItem = (pick: (paper: Model['papers'][number]) => Map<number, number> | undefined) =>
    model.papers.flatMap((paper, index) =>
      [...(pick(paper) ?? [])].sort(([a], [b]) => a - b).map((line) => [index + 1, ...line]),
    );

  expect(await rows('SELECT id, quantity FROM items ORDER BY id')).toEqual(
    [...model.items].map(([id, item]) => [id, item.stock]),
  );
  expect(await rows('SELECT number, status FROM documents ORDER BY id')).toEqual(
    model.papers.map((paper) => [paper.number, paper.cancelled ? 'cancelled' : 'issued']),
  );
  const linesOf = (table: string) =>
    rows(`SELECT document_id, item_id, quantity FROM ${table} ORDER BY 1, 2`);
  expect(await linesOf('lines')).toEqual(byItem((paper) => paper.lines));
  expect(await linesOf('outstanding')).toEqual(byItem((paper) => paper.out));
}

test.each([1, 2])(
  'thousands of random steps, some failing part-way, agree with a plain model (seed %i)',
  async (seed) => {
    await wipeDevice();
    const books = await openDeviceBooks(() => NOON);
    await setUpBusiness(books);
    const model = new Model();
    const nextStep = randomSteps(model, seed);
    const faults = seededRandom(-seed);
    const seen = new Set<string>();

    for (let n = 1; n <= STEPS; n++) {
      const { name, input, run, expected } = nextStep();
      statements.reset();
      if (faults.below(5) === 0)
        statements.failNth(1 + faults.below(14), faults.pick(['error', 'diskFull'] as const));
      const result = await run(books).catch((error) => {
        if (!statements.failed) throw error;
        return { ok: false };
      });
      const { failed } = statements;
      statements.reset();

      const where = JSON.stringify({ n, name, input, result });
      expect(`${where} ${result.ok}`).toBe(`${where} ${!failed && expected()}`);
      seen.add(`${name} ${failed ? 'failed' : result.ok ? 'accepted' : 'refused'}`);
      if (n % 250 === 0) await expectAgreement(books, model);
    }

    const commands = [
      issuePass,
      cancelPass,
      recordInward,
      cancelInward,
      recordReturn,
      writeOff,
      postCount,
      receiveStock,
      adjustStock,
    ];
    const outcomes = commands.flatMap(({ name }) =>
      ['accepted', 'refused', 'failed'].map((outcome) => `${name} ${outcome}`),
    );
    expect([...seen]).toEqual(expect.arrayContaining(outcomes));
    expect(await books.read(auditBooks)).toEqual([]);
  },
);
