import type { Tx } from '@/data/books/books';
import {
  clearCount,
  discardCount,
  enterCount,
  postCount,
  raiseCount,
  startCount,
} from '@/data/counts/counts';
import { recordAtGate } from '@/data/gate/gate-log';
import { archiveItem, bringBackItem, deleteItem, updateItem } from '@/data/items/items';
import { createItem } from '@/data/items/new-items';
import { adjustStock, enterImportedStock, giveLots, receiveStock } from '@/data/items/stock';
import { recordInward } from '@/data/records/inward';
import { getStockItems } from '@/data/records/ledger';
import { issuePass } from '@/data/records/passes';
import { correctDate } from '@/data/records/redate';
import { changeDueDate, recordReturn, writeOff } from '@/data/records/returns';
import { saveSeries } from '@/data/records/series';
import { signRecord } from '@/data/records/signatures';
import { transferStock } from '@/data/records/transfers';
import { undoRecord } from '@/data/records/undo';
import { archiveStore, bringBackStore } from '@/data/stores/stores';
import { shiftDay } from '@/domain/day';
import { EMPTY_ITEM } from '@/domain/items/item';

import { correcting, lateIf, PACK_SIZE, reason, step, typed, type Choices, type Step } from './choices';
import { BATCHES, needItem, partsOf, placeOf, type Amounts, type Late, type Place } from './model';
import * as corrections from './model-corrections';
import * as counts from './model-counts';
import * as entries from './model-entries';

type Maker = (choose: Choices) => Step;

const STROKE = 'M10 10L30 60L50 10L70 60L90 10L110 60L130 10L150 60';

const itemValues = (id: number, whole: boolean) => ({
  ...EMPTY_ITEM,
  name: 'Item',
  sku: `I${id}`,
  unit: whole ? 'box' : 'kg',
});

function lotOf(place: Place) {
  const { lot: code } = partsOf(place);
  return { code, expiresOn: BATCHES[code] };
}

const addItem: Maker = ({ model, below, amount, store }) => {
  const [whole, opening] = [below(3) === 0, amount() * 8];
  const packs = [{ name: 'carton', size: typed(PACK_SIZE), barcodes: [] }];
  const input = {
    ...itemValues(model.items.size + 1, whole),
    opening: typed(opening),
    storeId: store,
    packs,
  };
  return step('add item', createItem, input, (each) => entries.addItem(each, whole, store, opening));
};

function issue({ model, pick, lines, values }: Choices, late?: Late, amounts = lines()) {
  const dueOn = pick([null, null, '', shiftDay(model.today, 3)]);
  return lateIf(
    late,
    step('pass', issuePass, values(amounts, late, dueOn), (each) =>
      entries.issue(each, amounts, dueOn, late),
    ),
  );
}

function inward({ lines, values }: Choices, late?: Late, amounts = lines()) {
  return lateIf(
    late,
    step('inward', recordInward, values(amounts, late), (each) => entries.inward(each, amounts, late)),
  );
}

function transfer({ lines, values, store, below }: Choices, late?: Late, amounts = lines()) {
  const toStoreId = below(20) ? 3 - store : store;
  const input = { ...values(amounts, late), toStoreId };
  return lateIf(
    late,
    step('transfer', transferStock, input, (each) => entries.transfer(each, amounts, toStoreId, late)),
  );
}

function settle(choose: Choices, kind: string, late?: Late, made?: Amounts) {
  const { model, pick, store, typedLine } = choose;
  const passId = choose.recent(({ out }) => out?.size);
  const lent = model.papers[passId - 1]?.lines ?? [];
  const [place, amount] = choose.line(pick(lent)?.[0]);
  const line: Amounts[number] = [place, pick([1000, amount])];
  const hasLots = lent.some(
    ([at]) =>
      partsOf(at).item === partsOf(place).item && partsOf(at).lot && model.papers[passId - 1]?.out?.has(at),
  );
  const lines = [
    {
      ...typedLine(line),
      ...(!hasLots && !partsOf(place).lot && { lots: [] }),
      madeInto: made?.map((each) => typedLine(each)),
    },
  ];
  const when = late ? { ...late, datedOn: late.day, paperNumber: 'H-1' } : { datedOn: model.today };
  const input = { passId, lines, reason, note: '', storeId: store, ...when };
  const onModel: Step['onModel'] = (each) => entries.settle(each, { kind, passId, line, store, made, late });
  return lateIf(
    late,
    step(made ? 'job work' : kind, kind === 'return' ? recordReturn : writeOff, input, onModel),
  );
}

const undo: Maker = ({ model, recent, answer }) => {
  const input = { id: recent(({ lines, undone }) => lines.length && !undone), reason, goodsMove: answer() };
  return step(`undo ${model.papers[input.id - 1]?.kind}`, undoRecord, input, (each) =>
    corrections.undo(each, input.id, input.goodsMove),
  );
};

const reissue: Maker = (choose) => {
  const id = choose.recent(({ kind }) => kind === 'pass');
  const mistaken = choose.model.papers[id - 1];
  if (mistaken?.kind !== 'pass') return issue(choose);
  // The model knows when a pass was issued only on the shelves that it took from.
  const sameGoods = choose.below(3) > 0 && partsOf(mistaken.lines[0]![0]).store === choose.store;
  const lines = sameGoods
    ? [...new Map(mistaken.lines).keys()].map((place) => choose.line(place))
    : choose.lines();
  const beforeCount = sameGoods && choose.pick([true, true, false, undefined]);
  return step(
    'reissue',
    issuePass,
    { ...choose.values(lines), late: { day: '', paperNumber: '', beforeCount }, replaces: { id, reason } },
    (each) => corrections.reissue(each, id, lines, beforeCount),
  );
};

function redate({ model, pastDay }: Choices, id: number, to = pastDay()) {
  return step(`redate ${model.papers[id - 1]?.kind}`, correctDate, { id, ...to, reason }, (each) =>
    corrections.correctDate(each, id, to),
  );
}

function adjust(choose: Choices, mode: 'add' | 'remove', kind: string, line = choose.line()) {
  return correcting(
    step(kind, adjustStock, { ...choose.typedLine(line), mode }, (each) =>
      entries.changeStock(each, kind, line),
    ),
  );
}

const setTo: Maker = ({ place, nearStock, typedLine }, at = place(), found = nearStock(at)) =>
  correcting(
    step('setTo', adjustStock, { ...typedLine([at, found]), mode: 'set' }, (each) =>
      counts.setStock(each, 'setTo', [[at, found]]),
    ),
  );

async function importStock(tx: Tx, amounts: Amounts) {
  const items = await getStockItems(
    tx.db,
    amounts.map(([place]) => partsOf(place).item),
  );
  const figures = amounts.map(([place, quantity]) => {
    const { item, store } = partsOf(place);
    return { item: items.get(item)!, quantity, storeId: store, lot: lotOf(place) };
  });
  return enterImportedStock(tx, { openings: [], figures, reason });
}

const importing: Maker = (choose) => {
  const { model, place, nearStock } = choose;
  const places = [...new Set([place(), place()])].filter((at) => !model.items.get(partsOf(at).item)!.deleted);
  const lines: Amounts = places.map((at) => [at, Math.min(60, Math.floor(nearStock(at) / 1000)) * 1000]);
  if (lines.length === 0) return addItem(choose);
  return correcting(step('import', importStock, lines, (each) => counts.setStock(each, 'import', lines)));
};

function count({ model, store, place, nearStock }: Choices, isScan = false): Step {
  if (!model.count)
    return step('start count', startCount, { categoryId: null, hideBook: false, storeId: store }, (each) =>
      counts.startCount(each, store),
    );
  const at = place(model.countedStore);
  const found = nearStock(at);
  const target = {
    countId: model.lastCountId,
    itemId: partsOf(at).item,
    ...(partsOf(at).lot ? { lot: lotOf(at) } : { lotId: 0 }),
  };
  return isScan
    ? step('scan', raiseCount, target, (each) => counts.scanCount(each, at))
    : step('enter count', enterCount, { ...target, counted: typed(found) }, (each) =>
        counts.enterCount(each, at, found),
      );
}

const SELDOM: Maker[] = [
  addItem,
  ({ model, pick, item }, id = pick([item(), model.items.size])) =>
    step('delete item', deleteItem, { id, reason }, (each) => entries.deleteItem(each, id)),
  ({ item, below }, id = item(), away = !below(3)) =>
    step('archive', away ? archiveItem : bringBackItem, id, (each) => (needItem(each, id).archived = away)),
  (
    { model, pick, below },
    prefix = pick(['GP', 'A/27']),
    start = Math.max(1, (model.highest[prefix] ?? 0) - 1 + below(5)),
  ) =>
    step(
      'renumber',
      saveSeries,
      { kind: 'pass', values: { prefix, nextNumber: String(start), width: '5' } },
      (each) => entries.renumber(each, prefix, start),
    ),
  ({ recent }, id = recent(({ number }) => number)) =>
    step('sign', signRecord, { recordId: id, role: 'issuer', path: STROKE }, (each) =>
      entries.sign(each, id),
    ),
  (
    { model, recent, pick, below },
    passId = recent(({ out }) => out?.size),
    dueOn = pick(['', shiftDay(model.today, 3 - below(6))]),
  ) =>
    step('due date', changeDueDate, { passId, dueOn }, (each) => entries.changeDueDate(each, passId, dueOn)),
  ({ model, item }, itemId = item()) =>
    step('clear count', clearCount, { countId: model.lastCountId, itemId }, (each) =>
      counts.clearCount(each, (place) => partsOf(place).item === itemId),
    ),
  ({ model }) => step('discard count', discardCount, model.lastCountId, counts.discardCount),
];
const seldom: Maker = (choose) => choose.pick(SELDOM)(choose);

const IN_ANY_STORE: Maker[] = [
  ...[
    issue,
    issue,
    inward,
    reissue,
    undo,
    undo,
    undo,
    setTo,
    importing,
    count,
    count,
    count,
    seldom,
    seldom,
    seldom,
  ],
  (choose) => issue(choose, choose.pastDay()),
  (choose) => inward(choose, choose.pastDay()),
  (choose) => settle(choose, 'return'),
  (choose) => settle(choose, 'return', choose.pastDay()),
  (choose) => settle(choose, 'writeOff'),
  (choose) => adjust(choose, 'add', 'addition'),
  (choose) => adjust(choose, 'remove', 'removal'),
  (choose) =>
    redate(
      choose,
      choose.recent(({ lines, kind }) => lines.length || kind === 'undo'),
    ),
  (choose) =>
    redate(
      choose,
      choose.recent(({ did }) => did.size),
    ),
  (choose) =>
    redate(
      choose,
      choose.recent(({ day, kind }) => day > choose.model.today || kind === 'count'),
    ),
  (choose) => count(choose, true),
  (
    { recent, pick },
    passId = recent(({ kind }) => kind === 'pass'),
    action = pick(['left', 'left', 'stopped'] as const),
  ) =>
    step('gate', recordAtGate, { passId, action, note: reason }, (each) =>
      entries.atGate(each, passId, action),
    ),
  ({ model, below }, leaveOut = !below(2)) =>
    step('count', postCount, { countId: model.lastCountId, note: '', leaveOut }, (each) =>
      counts.postCount(each, leaveOut),
    ),
  ({ line, below, typedLine }, [place, amount] = line()) => {
    const received: Amounts[number] = [place, below(40) || partsOf(place).lot ? amount : 9_999_950_000];
    return step('receipt', receiveStock, typedLine(received), (each) =>
      entries.changeStock(each, 'receipt', received),
    );
  },
];

const WITH_EVERY_FEATURE: Maker[] = [
  ...IN_ANY_STORE,
  ...[transfer, transfer, inward, undo],
  (choose) => transfer(choose, choose.pastDay()),
  (choose) => issue(choose, undefined, [[placeOf(0, choose.store), 5000], ...choose.lines()]),
  (choose) => settle(choose, 'return', choose.pick([undefined, choose.pastDay()]), choose.lines()),
  ({ line, typedLine }, given = line()) =>
    correcting(step('lotsGiven', giveLots, typedLine(given), (each) => entries.giveLots(each, given))),
  (choose) => {
    const id = choose.item();
    const { whole, tracking } = choose.model.items.get(id)!;
    if (tracking === 'serial') return inward(choose);
    if (!tracking) {
      const values = { ...itemValues(id, whole), tracking: whole ? ('serial' as const) : ('batch' as const) };
      return step(
        'track',
        updateItem,
        { id, values },
        (each) => (needItem(each, id).tracking = values.tracking),
      );
    }
    const [line, dueOn] = [choose.line(placeOf(id, choose.store)), choose.pick([null, ''])];
    const input = {
      ...choose.values([], undefined, dueOn),
      lines: [{ ...choose.typedLine(line), lots: [] }],
    };
    return step('pass by expiry', issuePass, input, (each) =>
      entries.issue(each, entries.pickBatches(each, line), dueOn),
    );
  },
  ({ model: { archivedStore }, store }) =>
    archivedStore
      ? step('bring back store', bringBackStore, archivedStore, (each) => (each.archivedStore = 0))
      : step('archive store', archiveStore, store, (each) => entries.archiveStore(each, store)),
];

export function randomStep(choose: Choices, isPlain: boolean): Step {
  return (choose.model.items.size < 2 ? addItem : choose.pick(isPlain ? IN_ANY_STORE : WITH_EVERY_FEATURE))(
    choose,
  );
}
