import {
  BATCHES,
  file,
  inAnyStore,
  inStore,
  isLent,
  isSerial,
  merged,
  moveGoods,
  need,
  needFits,
  needItem,
  partsOf,
  placeOf,
  placesOf,
  shelfOf,
  stockOf,
  type Amounts,
  type Late,
  type Model,
  type Paper,
} from './model';
import { changesOf } from './shelf';

const goingOut = (amounts: Amounts): Amounts => amounts.map(([place, amount]) => [place, -amount]);

function usable(model: Model, amounts: Amounts) {
  for (const [place, amount] of amounts)
    need(!needFits(model, place, amount).archived && amount > 0, 'some of an active item');
  return amounts;
}

function arriving(model: Model, amounts: Amounts) {
  for (const [place] of usable(model, amounts)) {
    need(
      partsOf(place).lot || !needItem(model, partsOf(place).item).tracking,
      'tracked goods come with their lots',
    );
    model.mayRefuse ||= isSerial(place) && (inAnyStore(model, place) > 0 || isLent(model, place));
  }
  return amounts;
}

/** What goes out when no batch is chosen: the earliest expiry first, and never one that has expired. */
export function pickBatches(model: Model, [place, amount]: Amounts[number]) {
  const { item, store } = partsOf(place);
  const picked: Amounts = [];
  for (const lot of [...Object.keys(BATCHES).filter((code) => BATCHES[code]! >= model.today), '']) {
    const taken = Math.min(amount, stockOf(model, placeOf(item, store, lot)));
    if (taken > 0) picked.push([placeOf(item, store, lot), taken]);
    amount -= taken;
  }
  need(amount === 0 && picked.length > 0, 'enough that has not expired');
  return picked;
}

export function addItem(model: Model, whole: boolean, store: number, opening: number) {
  model.items.set(model.items.size + 1, { whole, archived: false, deleted: false });
  model.mayRefuse = store === model.archivedStore;
  if (opening > 0) changeStock(model, 'opening', [placeOf(model.items.size, store), opening]);
}

export function deleteItem(model: Model, id: number) {
  const isIts = ([place]: [Amounts[number][0], unknown]) => partsOf(place).item === id;
  needItem(model, id).deleted = true;
  need(![...(model.count ?? [])].some(isIts), 'in no count');
  need(!model.papers.some(({ number, lines }) => number && lines.some(isIts)), 'on no numbered record');
  model.mayRefuse = model.papers.some(({ day, did }) => day > model.today && [...did].some(isIts));
  const paper = file(model, 'deletion', { lines: [[placeOf(id, 1), 0]] });
  for (const place of placesOf(model, id)) {
    const shelf = shelfOf(model, place);
    need(
      changesOf(shelf).every((change, at) => !change || shelf[at]!.on.day <= model.today),
      'no future date',
    );
    if (stockOf(model, place) === 0) continue;
    paper.did.set(place, { on: paper, change: -stockOf(model, place) });
    shelf.push(paper.did.get(place)!);
  }
}

export function archiveStore(model: Model, store: number) {
  const holds = (places: Iterable<Amounts[number][0]>) =>
    [...places].some((place) => partsOf(place).store === store);
  need(!model.archivedStore || model.archivedStore === store, 'one store stays');
  need(!(model.count && model.countedStore === store), 'no count is open there');
  need(!model.papers.some(({ out }) => out && holds(out.keys())), 'nothing is lent from there');
  model.archivedStore = store;
}

export function changeStock(model: Model, kind: string, line: Amounts[number]) {
  const lines = [line];
  const changes = kind === 'removal' ? goingOut(usable(model, lines)) : arriving(model, lines);
  moveGoods(model, file(model, kind, { lines }), changes);
}

export function giveLots(model: Model, [place, amount]: Amounts[number]) {
  const { item, store, lot } = partsOf(place);
  need(lot, 'a tracked item');
  const lines = arriving(model, [[place, amount]]);
  moveGoods(model, file(model, 'lotsGiven', { lines }), [...lines, [placeOf(item, store), -amount]]);
}

export function issue(model: Model, lines: Amounts, dueOn: string | null, late?: Late) {
  const paper = file(model, 'pass', dueOn === null ? { lines } : { lines, dueOn, out: merged(lines) });
  moveGoods(model, paper, goingOut(usable(model, lines)), late);
  return paper;
}

export function inward(model: Model, lines: Amounts, late?: Late) {
  moveGoods(model, file(model, 'inward', { lines }), arriving(model, lines), late);
}

export function transfer(model: Model, lines: Amounts, to: number, late?: Late) {
  need(to !== partsOf(lines[0]![0]).store, 'another store');
  const there = usable(
    model,
    lines.map(([place, amount]) => [inStore(place, to), amount]),
  );
  moveGoods(model, file(model, 'transfer', { lines }), [...goingOut(usable(model, lines)), ...there], late);
}

function openLoan(model: Model, id: number) {
  const pass = model.papers[id - 1];
  need(pass?.out?.size, 'something is out');
  need(pass.day <= model.today, 'a future date is corrected first');
  return pass;
}

interface Settling {
  kind: string;
  passId: number;
  line: Amounts[number];
  /** The store to which the goods come back. */
  store: number;
  /** In job work, what comes back in their place. */
  made?: Amounts;
  late?: Late;
}

export function settle(model: Model, { kind, passId, line, store, made, late }: Settling) {
  const parent = openLoan(model, passId);
  const [place, amount] = line;
  const left = (parent.out!.get(place) ?? 0) - amount;
  needFits(model, kind === 'return' ? inStore(place, store) : place, amount);
  need(amount > 0 && left >= 0, 'no more than is out');
  need(!late || late.day >= parent.day, 'not before its pass');
  const back: Amounts = made ? arriving(model, made) : [[inStore(place, store), amount]];
  if (left > 0) parent.out!.set(place, left);
  else parent.out!.delete(place);
  const paper = file(model, kind, { parent, settled: [line], lines: [line, ...(made ?? [])] });
  if (kind === 'return') moveGoods(model, paper, back, late);
}

export function changeDueDate(model: Model, passId: number, dueOn: string) {
  const pass = openLoan(model, passId);
  need(dueOn !== pass.dueOn && (dueOn === '' || dueOn >= pass.day), 'another day, not before the pass');
  pass.dueOn = dueOn;
  file(model, 'dueChange');
}

const has = (model: Model, parent: Paper, kind: string) =>
  model.papers.some((paper) => paper.kind === kind && paper.parent === parent);

export function sign(model: Model, id: number) {
  const parent = model.papers[id - 1];
  need(parent?.number && !parent.undone, 'a printed record that stands');
  need(!has(model, parent, 'signature'), 'signed once');
  file(model, 'signature', { parent });
}

export function atGate(model: Model, id: number, action: 'left' | 'stopped') {
  const parent = model.papers[id - 1];
  need(parent?.kind === 'pass', 'a pass');
  const hasLeft = (pass?: Paper): boolean =>
    !!pass && (has(model, pass, 'gateLeft') || hasLeft(pass.replaces));
  need(
    action === 'stopped' || !(parent.undone || parent.late || hasLeft(parent)),
    'a valid pass leaves once',
  );
  file(model, action === 'left' ? 'gateLeft' : 'gateStopped', { parent });
}

export function renumber(model: Model, prefix: string, start: number) {
  need(start > (model.highest[prefix] ?? 0), 'an unused number');
  model.prefixes.pass = prefix;
  model.next[prefix] = start;
}
