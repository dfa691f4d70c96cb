// The books as a storekeeper would keep them on paper, sharing no code with the app. Each function changes the model,
// or throws a refusal, after which `attempt` gives back the model as it was.
import {
  changesOf,
  closingOf,
  figureAfter,
  figureAfterDay,
  isFigure,
  putBefore,
  takeOut,
  type Happening,
  type Shelf,
} from './shelf';

export type Amounts = [itemId: number, amount: number][];

export interface Late {
  day: string;
  beforeCount: boolean;
}

interface Item {
  shelf: Shelf;
  whole: boolean;
  archived: boolean;
  deleted: boolean;
}

export interface Paper {
  kind: string;
  number: string;
  day: string;
  lines: Map<number, number>;
  /** What it did on each item's shelf. */
  did: Map<number, Happening>;
  parent?: Paper;
  undone?: boolean;
  out?: Map<number, number>;
  dueOn?: string;
}

export function newModel() {
  return {
    today: '',
    items: new Map<number, Item>(),
    papers: [] as Paper[],
    prefixes: { pass: 'GP', inward: 'GRN', return: 'RET', writeOff: 'WOFF', count: 'CNT' } as Record<
      string,
      string
    >,
    next: { GP: 1, GRN: 1, RET: 1, WOFF: 1, CNT: 1 } as Record<string, number>,
    highest: {} as Record<string, number>,
    lastCountId: 0,
    /** `again` is null where the rules allow either answer. */
    count: null as Map<number, { figure: Happening; again: boolean | null }> | null,
    /** The rules allow the app to refuse what was just done. */
    mayRefuse: false,
  };
}
export type Model = ReturnType<typeof newModel>;

const CAP = 9_999_999_000;
const FINAL = ['deletion', 'dateChange', 'dueChange', 'signature'];
const FIGURES = ['count', 'setTo', 'import'];

class Refusal extends Error {}

function need(condition: unknown, rule: string): asserts condition {
  if (!condition) throw new Refusal(rule);
}

/** The model afterwards, or the rule that forbids the change. */
export function attempt(before: Model, change: (model: Model) => unknown): Model | string {
  const model = structuredClone({ ...before, mayRefuse: false });
  try {
    change(model);
    for (const { shelf } of model.items.values()) need(closingOf(shelf) >= 0, 'enough stock');
    return model;
  } catch (error) {
    if (error instanceof Refusal) return error.message;
    throw error;
  }
}

const shelfOf = (model: Model, id: number) => model.items.get(id)!.shelf;
export const stockOf = (model: Model, id: number) => closingOf(model.items.get(id)?.shelf ?? []);

function needFits(model: Model, id: number, amount: number) {
  const item = model.items.get(id);
  need(item && !item.deleted, 'the item exists');
  need(amount <= CAP && !(item.whole && amount % 1000 !== 0), 'a quantity that suits the unit');
  return item;
}

function usable(model: Model, amounts: Amounts) {
  const lines = new Map<number, number>();
  for (const [id, amount] of amounts) {
    need(!needFits(model, id, amount).archived && amount > 0, 'some of an active item');
    lines.set(id, (lines.get(id) ?? 0) + amount);
  }
  return lines;
}

function file(model: Model, kind: string, details: Partial<Paper> = {}) {
  const prefix = model.prefixes[kind];
  const sequence = prefix && (model.highest[prefix] = model.next[prefix]!++);
  const number = prefix ? `${prefix}-${String(sequence).padStart(5, '0')}` : '';
  const paper: Paper = { kind, number, day: model.today, lines: new Map(), did: new Map(), ...details };
  model.papers.push(paper);
  return paper;
}

/** Changes the past, which must leave no day closing below zero that did not do so already. */
function restating(model: Model, change: () => void) {
  const before = structuredClone(model.items);
  change();
  for (const [id, { shelf }] of model.items) {
    const was = before.get(id)!.shelf;
    for (const day of new Set([...was, ...shelf].map(({ on }) => on.day)))
      need(closingOf(shelf, day) >= Math.min(0, closingOf(was, day)), 'no day closes below zero');
  }
}

function laterFigure(model: Model, shelf: Shelf, { day, beforeCount }: Late) {
  // A figure that is dated in the future may have to be corrected first.
  model.mayRefuse ||= shelf.some((each) => isFigure(each) && each.on.day > model.today);
  return figureAfterDay(shelf, day, beforeCount);
}

function moveGoods(model: Model, paper: Paper, sign: number, late?: Late) {
  const move = () => {
    for (const [id, amount] of paper.lines) {
      const shelf = shelfOf(model, id);
      const figure = late && laterFigure(model, shelf, late);
      paper.did.set(id, { on: paper, change: sign * amount });
      putBefore(shelf, figure, paper.did.get(id)!);
      need(figure || sign < 0 || paper.kind === 'return' || closingOf(shelf) <= CAP, 'the cap on stock');
    }
  };
  paper.day = late?.day ?? model.today;
  need(paper.day <= model.today, 'no day in the future');
  return paper.day < model.today ? restating(model, move) : move();
}

export function addItem(model: Model, whole: boolean, opening: number) {
  const id = model.items.size + 1;
  model.items.set(id, { shelf: [], whole, archived: false, deleted: false });
  if (opening > 0) changeStock(model, 'opening', id, opening);
}

export function deleteItem(model: Model, id: number) {
  const item = needFits(model, id, 0);
  need(
    !model.count?.has(id) && !model.papers.some((paper) => paper.number && paper.lines.has(id)),
    'on no record',
  );
  const changes = changesOf(item.shelf);
  need(
    item.shelf.every(({ on }, at) => on.day <= model.today || !changes[at]),
    'a future date is corrected first',
  );
  model.mayRefuse = model.papers.some((paper) => paper.day > model.today && paper.did.has(id));
  const paper = file(model, 'deletion', { lines: new Map([[id, 0]]) });
  item.shelf.push({ on: paper, change: -closingOf(item.shelf) });
  item.deleted = true;
}

export function archive(model: Model, id: number, archived: boolean) {
  needFits(model, id, 0).archived = archived;
}

export function changeStock(model: Model, kind: string, id: number, amount: number) {
  moveGoods(model, file(model, kind, { lines: usable(model, [[id, amount]]) }), kind === 'removal' ? -1 : 1);
}

export function setStock(model: Model, kind: 'setTo' | 'import', amounts: Amounts) {
  const paper = file(model, kind, { lines: new Map(amounts) });
  for (const [id, found] of amounts) {
    const { shelf, archived } = needFits(model, id, found);
    need(kind === 'import' || !archived, 'an active item');
    model.mayRefuse ||= kind === 'setTo' && found === closingOf(shelf);
    paper.did.set(id, { on: paper, found, countedOn: model.today });
    shelf.push(paper.did.get(id)!);
  }
}

export function issue(model: Model, amounts: Amounts, dueOn: string | null, late?: Late) {
  const lines = usable(model, amounts);
  moveGoods(
    model,
    file(model, 'pass', dueOn === null ? { lines } : { lines, dueOn, out: new Map(lines) }),
    -1,
    late,
  );
}

export function inward(model: Model, amounts: Amounts, late?: Late) {
  moveGoods(model, file(model, 'inward', { lines: usable(model, amounts) }), 1, late);
}

function openLoan(model: Model, id: number) {
  const pass = model.papers[id - 1];
  need(pass?.out?.size, 'something is out');
  need(pass.day <= model.today, 'a future date is corrected first');
  return pass;
}

export function settle(
  model: Model,
  kind: string,
  passId: number,
  [id, amount]: Amounts[number],
  late?: Late,
) {
  const parent = openLoan(model, passId);
  const left = (parent.out!.get(id) ?? 0) - amount;
  needFits(model, id, amount);
  need(amount > 0 && left >= 0, 'no more than is out');
  need(!late || late.day >= parent.day, 'not before its pass');
  if (left > 0) parent.out!.set(id, left);
  else parent.out!.delete(id);
  const paper = file(model, kind, { parent, lines: new Map([[id, amount]]) });
  if (kind === 'return') moveGoods(model, paper, 1, late);
}

export function changeDueDate(model: Model, passId: number, dueOn: string) {
  const pass = openLoan(model, passId);
  need(dueOn !== pass.dueOn && (dueOn === '' || dueOn >= pass.day), 'another day, not before the pass');
  pass.dueOn = dueOn;
  file(model, 'dueChange');
}

export function sign(model: Model, id: number) {
  const parent = model.papers[id - 1];
  need(parent?.number && !parent.undone, 'a printed record that stands');
  need(!model.papers.some((paper) => paper.kind === 'signature' && paper.parent === parent), 'signed once');
  file(model, 'signature', { parent });
}

const followersOf = (model: Model, parent: Paper) =>
  model.papers.filter((paper) => paper.parent === parent && paper.kind !== 'signature');

/** With no answer given, it is refused wherever the shelf has been counted since. */
export function undo(model: Model, id: number, goodsMove: boolean | undefined) {
  const parent = model.papers[id - 1];
  need(parent && !parent.undone && ![...FINAL, 'undo'].includes(parent.kind), 'undone once');
  need(!parent.parent?.undone, 'the settlements of a cancelled pass are final');
  need(
    [parent, ...followersOf(model, parent)].every(({ day }) => day <= model.today),
    'a future date first',
  );
  const paper = file(model, 'undo', { parent });
  parent.undone = true;

  for (const [itemId, amount] of parent.lines) {
    const { shelf } = needFits(model, itemId, 0);
    parent.parent?.out!.set(itemId, (parent.parent.out!.get(itemId) ?? 0) + amount);
    const happening = parent.did.get(itemId);
    if (!happening) continue;
    // An undone figure no longer says what was there, and only the difference that it made remains.
    happening.change = changesOf(shelf)[shelf.indexOf(happening)]!;
    delete happening.found;
    const change = parent.out ? (parent.out.get(itemId) ?? 0) : -happening.change;
    if (change === 0) continue;

    const counted = figureAfter(shelf, happening);
    need(!counted || goodsMove !== undefined, 'say whether goods move');
    const figure = goodsMove ? undefined : counted;
    paper.did.set(itemId, { on: figure?.on ?? paper, change, isOnPaperOnly: !!figure });
    putBefore(shelf, figure, paper.did.get(itemId)!);
  }
  parent.out?.clear();
}

function moveFigure(model: Model, shelf: Shelf, figure: Happening, [from, to]: [string, string]) {
  const at = shelf.indexOf(figure);
  const passed =
    to < from
      ? shelf.slice(0, at).filter(({ on }) => on.day > to && on.day <= from)
      : shelf.slice(at + 1).filter(({ on }) => on.day < to && on.day >= from);
  need(!passed.some(({ change, isOnPaperOnly }) => change && !isOnPaperOnly), 'a figure passes no movement');
  // Differences, and corrections that moved no goods, are movements to the app but not to the shelf.
  model.mayRefuse ||= passed.length > 0 || shelf.some(({ isOnPaperOnly }) => isOnPaperOnly);
  figure.countedOn = to;
}

export function correctDate(model: Model, id: number, { day, beforeCount }: Late) {
  const paper = model.papers[id - 1];
  need(paper && !FINAL.includes(paper.kind), 'a record that can be moved');
  for (const itemId of (paper.parent ?? paper).lines.keys()) needFits(model, itemId, 0);
  need(day !== paper.day && day <= model.today, 'another day, not in the future');
  need(day >= (paper.parent?.day ?? ''), 'not before what it settles or undoes');
  need(
    followersOf(model, paper).every((follower) => day <= follower.day),
    'not after what settles or undoes it',
  );

  const from = paper.day;
  restating(model, () => {
    paper.day = day;
    if (paper.undone || paper.kind === 'undo') {
      // Nobody knows how much of these goods really moved, so they stay on their side of every figure.
      model.mayRefuse ||= [...(paper.parent ?? paper).lines.keys()].some((id) =>
        shelfOf(model, id).some(isFigure),
      );
      return;
    }
    for (const [itemId, happening] of paper.did) {
      const shelf = shelfOf(model, itemId);
      const figure = laterFigure(model, shelf, { day, beforeCount });
      if (isFigure(happening)) moveFigure(model, shelf, happening, [from, day]);
      else if (figure !== figureAfter(shelf, happening)) {
        takeOut(shelf, happening);
        putBefore(shelf, figure, happening);
      }
    }
  });
  countAgain(model, paper, FIGURES.includes(paper.kind) ? null : true);
  file(model, 'dateChange');
}

/** After a correction, an open count's figures for the paper's items cannot be trusted. */
export function countAgain(model: Model, paper = model.papers.at(-1)!, again: true | null = true) {
  for (const [id, entry] of model.count ?? []) if (paper.did.has(id)) entry.again ||= again;
}

export function renumber(model: Model, prefix: string, start: number) {
  need(start > (model.highest[prefix] ?? 0), 'an unused number');
  model.prefixes.pass = prefix;
  model.next[prefix] = start;
}

export function startCount(model: Model) {
  const anyItem = [...model.items.values()].some((item) => !item.archived && !item.deleted);
  need(!model.count && anyItem, 'one count, of something');
  model.count = new Map();
  model.lastCountId += 1;
}

export function clearCount(model: Model, id: number) {
  need(model.count, 'an open count');
  takeOut(model.items.get(id)?.shelf ?? [], model.count.get(id)?.figure);
  model.count.delete(id);
}

export function enterCount(model: Model, id: number, pencilled: number) {
  need(!needFits(model, id, pencilled).archived || model.count?.has(id), 'an active item');
  clearCount(model, id);
  const figure = { on: { day: model.today }, pencilled, countedOn: model.today };
  shelfOf(model, id).push(figure);
  model.count!.set(id, { figure, again: false });
}

export function scanCount(model: Model, id: number) {
  const entry = model.count?.get(id);
  if (entry && (entry.again || shelfOf(model, id).at(-1) !== entry.figure)) entry.again = true;
  else enterCount(model, id, (entry?.figure.pencilled ?? 0) + 1000);
}

export function postCount(model: Model, leaveOut: boolean) {
  for (const [id, entry] of model.count ?? []) {
    const shelf = shelfOf(model, id);
    // If more has gone out since than was found, the figure must be wrong.
    const again =
      entry.again || entry.figure.pencilled! + closingOf(shelf.slice(shelf.indexOf(entry.figure))) < 0;
    need(leaveOut || !again, 'nothing to count again');
    if (again) clearCount(model, id);
  }
  need(model.count?.size, 'something counted');
  const paper = file(model, 'count');
  for (const [id, { figure }] of model.count) {
    const before = stockOf(model, id);
    if (figure.countedOn! > model.today) figure.countedOn = model.today;
    paper.lines.set(id, figure.pencilled!);
    paper.did.set(id, Object.assign(figure, { on: paper, found: figure.pencilled }));
    need(stockOf(model, id) <= Math.max(CAP, before), 'the cap on stock');
  }
  model.count = null;
}

export function discardCount(model: Model) {
  need(model.count, 'an open count');
  for (const id of model.count.keys()) clearCount(model, id);
  model.count = null;
}
