// The books as a storekeeper would keep them on paper, sharing no code with the app. A change to the model either
// goes through or throws a refusal, after which `attempt` leaves the model as it was.
import { closingOf, figureAfterDay, isFigure, putBefore, type Happening, type Shelf } from './shelf';

/** One item and lot in one store. Item 0 is goods that are not stock, and an empty lot is none. */
export type Place = `${number} ${number} ${string}`;
export type Amounts = [Place, number][];

export const placeOf = (item: number, store: number, lot = ''): Place => `${item} ${store} ${lot}`;

export function partsOf(place: Place) {
  const [item, store, lot = ''] = place.split(' ');
  return { item: Number(item), store: Number(store), lot };
}

export const inStore = (place: Place, store: number) =>
  placeOf(partsOf(place).item, store, partsOf(place).lot);

/** Each batch with its expiry. One of them expires during a run. */
export const BATCHES: Record<string, string> = { C: '2027-01-20', B: '2027-09-01', A: '2029-01-01' };
export const SERIALS = ['S1', 'S2'];
export const CAP = 9_999_999_000;

export interface Late {
  day: string;
  beforeCount: boolean;
}

interface Item {
  whole: boolean;
  archived: boolean;
  deleted: boolean;
  tracking?: 'batch' | 'serial';
}

export interface Paper {
  kind: string;
  number: string;
  day: string;
  lines: Amounts;
  /** What it did on each shelf. */
  did: Map<Place, Happening>;
  parent?: Paper;
  late?: boolean;
  undone?: boolean;
  replaces?: Paper;
  out?: Map<Place, number>;
  dueOn?: string;
  /** What it took off its pass's `out`. */
  settled?: Amounts;
}

export function newModel() {
  const prefixes = {
    pass: 'GP',
    inward: 'GRN',
    return: 'RET',
    writeOff: 'WOFF',
    count: 'CNT',
    transfer: 'TRF',
  };
  return {
    today: '',
    items: new Map<number, Item>(),
    shelves: new Map<Place, Shelf>(),
    archivedStore: 0,
    papers: [] as Paper[],
    prefixes: prefixes as Record<string, string>,
    next: {} as Record<string, number>,
    highest: {} as Record<string, number>,
    lastCountId: 0,
    countedStore: 1,
    /** `again` is null where the rules allow either answer. */
    count: null as Map<Place, { figure: Happening; again: boolean | null }> | null,
    /** The rules allow the app to refuse what was just done. */
    mayRefuse: false,
  };
}
export type Model = ReturnType<typeof newModel>;

class Refusal extends Error {}

export function need(condition: unknown, rule: string): asserts condition {
  if (!condition) throw new Refusal(rule);
}

export function shelfOf({ shelves }: Model, place: Place) {
  if (!shelves.has(place)) shelves.set(place, []);
  return shelves.get(place)!;
}

export const stockOf = (model: Model, place: Place) => closingOf(model.shelves.get(place) ?? []);
export const placesOf = (model: Model, item: number) =>
  [...model.shelves.keys()].filter((place) => partsOf(place).item === item);
export const totalOf = (model: Model, item: number) =>
  placesOf(model, item).reduce((sum, place) => sum + stockOf(model, place), 0);

export const isSerial = (place: Place) => SERIALS.includes(partsOf(place).lot);
export const inAnyStore = (model: Model, place: Place) =>
  stockOf(model, inStore(place, 1)) + stockOf(model, inStore(place, 2));
export const isLent = (model: Model, place: Place) =>
  model.papers.some(({ out }) => out?.has(inStore(place, 1)) || out?.has(inStore(place, 2)));

/** The model afterwards, or the rule that forbids the change. */
export function attempt(before: Model, change: (model: Model) => unknown): Model | string {
  const model = structuredClone({ ...before, mayRefuse: false });
  try {
    change(model);
    for (const [place, shelf] of model.shelves) {
      need(closingOf(shelf) >= 0, 'enough stock');
      need(
        closingOf(shelf) === 0 || partsOf(place).store !== model.archivedStore,
        'an archived store is empty',
      );
      need(
        !isSerial(place) || inAnyStore(model, place) <= (isLent(model, place) ? 0 : 1000),
        'a serial number is in one place',
      );
    }
    return model;
  } catch (error) {
    if (error instanceof Refusal) return error.message;
    throw error;
  }
}

export function needItem(model: Model, id: number) {
  const item = id === 0 ? { whole: false, archived: false, deleted: false } : model.items.get(id);
  need(item && !item.deleted, 'the item exists');
  return item as Item;
}

export function needFits(model: Model, place: Place, amount: number) {
  const item = needItem(model, partsOf(place).item);
  need(partsOf(place).store !== model.archivedStore, 'a store in use');
  need(amount <= CAP && !(item.whole && amount % 1000 !== 0), 'a quantity that suits the unit');
  return item;
}

export function merged(amounts: Amounts) {
  const sums = new Map<Place, number>();
  for (const [place, amount] of amounts) sums.set(place, (sums.get(place) ?? 0) + amount);
  return sums;
}

export function file(model: Model, kind: string, details: Partial<Paper> = {}) {
  const prefix = model.prefixes[kind];
  if (prefix) model.next[prefix] = (model.highest[prefix] = model.next[prefix] ?? 1) + 1;
  const number = prefix ? `${prefix}-${String(model.highest[prefix]).padStart(5, '0')}` : '';
  const paper: Paper = { kind, number, day: model.today, lines: [], did: new Map(), ...details };
  model.papers.push(paper);
  return paper;
}

/** Changes the past, which must leave no day closing below zero that did not do so already. */
export function restating(model: Model, change: () => void) {
  const before = structuredClone(model.shelves);
  change();
  for (const [place, shelf] of model.shelves) {
    const was = before.get(place) ?? [];
    for (const day of new Set([...was, ...shelf].map(({ on }) => on.day)))
      need(closingOf(shelf, day) >= Math.min(0, closingOf(was, day)), 'no day closes below zero');
  }
}

export function laterFigure(model: Model, shelf: Shelf, { day, beforeCount }: Late) {
  // A figure that is dated in the future may have to be corrected first.
  model.mayRefuse ||= shelf.some((each) => isFigure(each) && each.on.day > model.today);
  return figureAfterDay(shelf, day, beforeCount);
}

export function moveGoods(model: Model, paper: Paper, changes: Amounts, late?: Late) {
  const move = () => {
    for (const [place, change] of merged(changes)) {
      const { item, store } = partsOf(place);
      if (item === 0) continue;
      const shelf = shelfOf(model, place);
      const figure = late && laterFigure(model, shelf, late);
      paper.did.set(place, { on: paper, change });
      putBefore(shelf, figure, paper.did.get(place)!);
      // A day may close well although its lot was never there to take, or its serial number was in the other store.
      model.mayRefuse ||= !!figure && closingOf(shelf.slice(0, shelf.indexOf(figure))) < 0;
      model.mayRefuse ||=
        !!late && isSerial(place) && change > 0 && shelfOf(model, inStore(place, 3 - store)).length > 0;
      const isNew = !figure && change > 0 && !['return', 'transfer', 'lotsGiven'].includes(paper.kind);
      need(!isNew || totalOf(model, item) <= CAP, 'the cap on stock');
    }
  };
  Object.assign(paper, { day: late?.day ?? model.today, late: !!late });
  need(paper.day <= model.today, 'no day in the future');
  return paper.day < model.today ? restating(model, move) : move();
}
