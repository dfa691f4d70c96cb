import type { Books, Command, Tx } from '@/data/books/books';
import {
  clearCount,
  discardCount,
  enterCount,
  postCount,
  raiseCount,
  startCount,
} from '@/data/counts/counts';
import { archiveItem, bringBackItem, deleteItem } from '@/data/items/items';
import { createItem } from '@/data/items/new-items';
import { adjustStock, enterImportedStock, receiveStock } from '@/data/items/stock';
import { recordInward } from '@/data/records/inward';
import { getStockItems } from '@/data/records/ledger';
import { issuePass } from '@/data/records/passes';
import { correctDate } from '@/data/records/redate';
import { changeDueDate, recordReturn, writeOff } from '@/data/records/returns';
import { saveSeries } from '@/data/records/series';
import { signRecord } from '@/data/records/signatures';
import { undoRecord } from '@/data/records/undo';
import { shiftDay } from '@/domain/day';
import { EMPTY_ITEM } from '@/domain/items/item';

import { passValues } from '../support/books';
import type { seededRandom } from '../support/random';
import * as paper from './model';
import type { Amounts, Late, Model, Paper } from './model';

export interface Step {
  name: string;
  input: unknown;
  onApp(books: Books): Promise<{ ok: boolean }>;
  onModel(model: Model): unknown;
}

/** One thing to do to the app, and the same thing to do to the model. */
function step<Input>(
  name: string,
  command: Command<Input, unknown>,
  input: Input,
  onModel: Step['onModel'],
): Step {
  return { name, input, onModel, onApp: (books) => books.write(command, input) };
}

/** The step puts the books right instead of following goods. */
function correcting(plain: Step, applies: unknown = true): Step {
  return { ...plain, onModel: (model) => (plain.onModel(model), applies && paper.countAgain(model)) };
}

const typed = (amount: number) => (amount / 1000).toFixed(3);
const reason = 'Simulated';
const STROKE = 'M10 10L30 60L50 10L70 60L90 10L110 60L130 10L150 60';

async function importStock(tx: Tx, amounts: Amounts) {
  const items = await getStockItems(
    tx.db,
    amounts.map(([id]) => id),
  );
  const figures = amounts.map(([id, quantity]) => ({ item: items.get(id)!, quantity }));
  return enterImportedStock(tx, { openings: [], figures, reason });
}

/** Few items and recent records, so that the steps keep running into each other. */
export function randomStep(model: Model, { below, pick }: ReturnType<typeof seededRandom>): Step {
  const { today, lastCountId: countId } = model;
  const item = () => Math.max(1, model.items.size - below(4));
  const amount = () =>
    pick([1000, 2000, below(9) * 1000, below(9) * 1000, below(40) * 1000, below(20) * 250]);
  const nearStock = (id: number) => Math.max(0, paper.stockOf(model, id) + pick([0, amount(), -amount()]));
  const amounts = (): Amounts => Array.from({ length: 1 + below(2) }, () => [item(), amount()]);
  const recent = (test: (paper: Paper) => unknown) =>
    1 + model.papers.findLastIndex((each) => (test(each) ? below(3) === 0 : below(60) === 0));
  const pastDay = (): Late => ({
    day: shiftDay(today, pick([1, 0, -1, -1, -2, -3, -6])),
    beforeCount: !below(2),
  });
  const entry = (itemId: number, each: number) => ({ itemId, quantity: typed(each), reason });
  const answer = () => pick([true, false, false, undefined]);
  const values = (lines: Amounts, late?: Late, dueOn: string | null = null) => ({
    ...passValues(
      lines.map(([id, each]) => [id, typed(each)]),
      { dueOn },
    ),
    late: late && { ...late, paperNumber: 'H-1' },
  });

  function issue(late?: Late, lines = amounts(), dueOn = pick([null, null, '', shiftDay(today, 3)])) {
    const onModel = (each: Model) => paper.issue(each, lines, dueOn, late);
    return correcting(
      step(late ? 'late pass' : 'pass', issuePass, values(lines, late, dueOn), onModel),
      !!late,
    );
  }
  function inward(late?: Late, lines = amounts()) {
    const onModel = (each: Model) => paper.inward(each, lines, late);
    return correcting(
      step(late ? 'late inward' : 'inward', recordInward, values(lines, late), onModel),
      !!late,
    );
  }
  function settle(kind: 'return' | 'writeOff', late?: Late, quantity = pick([1000, amount()])) {
    const passId = recent(({ out }) => out?.size);
    const id = pick([...(model.papers[passId - 1]?.lines.keys() ?? [])]) ?? 1;
    const when = late ? { ...late, datedOn: late.day, paperNumber: 'H-1' } : { datedOn: today };
    const input = { passId, lines: [entry(id, quantity)], reason, note: '', ...when };
    const onModel = (each: Model) => paper.settle(each, kind, passId, [id, quantity], late);
    return correcting(
      step(late ? 'late return' : kind, kind === 'return' ? recordReturn : writeOff, input, onModel),
      !!late,
    );
  }
  function undo(id = recent(({ lines, undone }) => lines.size && !undone), goodsMove = answer()) {
    const name = `undo ${model.papers[id - 1]?.kind}`;
    return correcting(
      step(name, undoRecord, { id, reason, goodsMove }, (each) => paper.undo(each, id, goodsMove)),
    );
  }
  function reissue(id = recent(({ kind }) => kind === 'pass'), goodsMove = answer(), lines = amounts()) {
    if (model.papers[id - 1]?.kind !== 'pass') return issue();
    return step('reissue', issuePass, { ...values(lines), replaces: { id, reason, goodsMove } }, (each) => {
      paper.undo(each, id, goodsMove);
      paper.countAgain(each);
      paper.issue(each, lines, null);
    });
  }
  function redate(id: number, to = pastDay()) {
    const name = `redate ${model.papers[id - 1]?.kind}`;
    return step(name, correctDate, { id, ...to, reason }, (each) => paper.correctDate(each, id, to));
  }
  function adjust(mode: 'add' | 'remove', kind: string, id = item(), quantity = amount()) {
    const input = { ...entry(id, quantity), mode };
    return correcting(step(kind, adjustStock, input, (each) => paper.changeStock(each, kind, id, quantity)));
  }
  function setTo(id = item(), found = nearStock(id)) {
    const input = { ...entry(id, found), mode: 'set' as const };
    return correcting(
      step('setTo', adjustStock, input, (each) => paper.setStock(each, 'setTo', [[id, found]])),
    );
  }
  function importing() {
    const ids = [...new Set([item(), item()])].filter((id) => model.items.get(id)?.deleted === false);
    const lines = ids.map((id): Amounts[number] => [id, below(60) * 1000]);
    if (lines.length === 0) return addItem();
    return correcting(step('import', importStock, lines, (each) => paper.setStock(each, 'import', lines)));
  }
  function addItem(whole = below(3) === 0, opening = amount() * 8) {
    const details = {
      name: 'Item',
      sku: `S${model.items.size}`,
      unit: whole ? 'box' : 'kg',
      opening: typed(opening),
    };
    return step('add item', createItem, { ...EMPTY_ITEM, ...details }, (each) =>
      paper.addItem(each, whole, opening),
    );
  }
  function count(itemId = item(), found = nearStock(itemId)) {
    if (!model.count)
      return step('start count', startCount, { categoryId: null, hideBook: false }, paper.startCount);
    const input = { countId, itemId, counted: typed(found) };
    return step('enter count', enterCount, input, (each) => paper.enterCount(each, itemId, found));
  }
  const post = (leaveOut = !below(2)) =>
    step('count', postCount, { countId, note: '', leaveOut }, (each) => paper.postCount(each, leaveOut));

  const seldom: (() => Step)[] = [
    addItem,
    (id = item()) => step('delete item', deleteItem, { id, reason }, (each) => paper.deleteItem(each, id)),
    (id = model.items.size) =>
      step('delete item', deleteItem, { id, reason }, (each) => paper.deleteItem(each, id)),
    (id = item(), away = !below(3)) =>
      step('archive', away ? archiveItem : bringBackItem, id, (each) => paper.archive(each, id, away)),
    (prefix = pick(['GP', 'A/27']), start = Math.max(1, (model.highest[prefix] ?? 0) - 1 + below(5))) =>
      step(
        'renumber',
        saveSeries,
        { kind: 'pass', values: { prefix, nextNumber: String(start), width: '5' } },
        (each) => paper.renumber(each, prefix, start),
      ),
    (id = recent(({ number }) => number)) =>
      step('sign', signRecord, { recordId: id, role: 'issuer', path: STROKE }, (each) =>
        paper.sign(each, id),
      ),
    (passId = recent(({ out }) => out?.size), dueOn = pick(['', shiftDay(today, 3 - below(6))])) =>
      step('due date', changeDueDate, { passId, dueOn }, (each) => paper.changeDueDate(each, passId, dueOn)),
    (itemId = item()) =>
      step('clear count', clearCount, { countId, itemId }, (each) => paper.clearCount(each, itemId)),
    () => step('discard count', discardCount, countId, paper.discardCount),
  ];
  const often: (() => Step)[] = [
    ...[issue, issue, inward, reissue, undo, undo, undo, setTo, importing, count, count, count, post],
    () => issue(pastDay()),
    () => inward(pastDay()),
    () => settle('return'),
    () => settle('return', pastDay()),
    () => settle('writeOff'),
    () => adjust('add', 'addition'),
    () => adjust('remove', 'removal'),
    () => redate(recent(({ lines, kind }) => lines.size || kind === 'undo')),
    () => redate(recent(({ did }) => did.size)),
    () => redate(recent(({ day, kind }) => day > today || kind === 'count')),
    (id = item(), quantity = below(40) === 0 ? 9_999_950_000 : amount()) =>
      step('receipt', receiveStock, entry(id, quantity), (each) =>
        paper.changeStock(each, 'receipt', id, quantity),
      ),
    (itemId = item()) =>
      step('scan', raiseCount, { countId, itemId }, (each) => paper.scanCount(each, itemId)),
    () => pick(seldom)(),
    () => pick(seldom)(),
    () => pick(seldom)(),
  ];
  return model.items.size < 2 ? addItem() : pick(often)();
}
