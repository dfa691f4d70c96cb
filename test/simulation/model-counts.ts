import {
  CAP,
  file,
  inAnyStore,
  isLent,
  isSerial,
  need,
  needFits,
  partsOf,
  placeOf,
  shelfOf,
  stockOf,
  totalOf,
  type Amounts,
  type Model,
  type Place,
} from './model';
import { closingOf, takeOut } from './shelf';

/** A serial number that is found where the books do not have it may be refused at once, or only on posting. */
function noteFound(model: Model, place: Place, found: number) {
  need(!isSerial(place) || found <= 1000, 'a serial number is one');
  model.mayRefuse ||=
    isSerial(place) &&
    found > 0 &&
    (inAnyStore(model, place) > stockOf(model, place) || isLent(model, place));
}

export function setStock(model: Model, kind: 'setTo' | 'import', lines: Amounts) {
  const paper = file(model, kind, { lines });
  for (const [place, found] of lines) {
    need(!needFits(model, place, found).archived || kind === 'import', 'an active item');
    const before = stockOf(model, place);
    need(kind === 'import' || found !== before, 'a change');
    paper.did.set(place, { on: paper, found, countedOn: model.today });
    shelfOf(model, place).push(paper.did.get(place)!);
    need(found <= before || totalOf(model, partsOf(place).item) <= CAP, 'the cap on stock');
  }
}

/** After a correction, an open count's figures for the paper's shelves cannot be trusted. */
export function countAgain(model: Model, paper = model.papers.at(-1)!, again: true | null = true) {
  for (const [place, entry] of model.count ?? []) if (paper.did.has(place)) entry.again ||= again;
}

export function startCount(model: Model, store: number) {
  const anyItem = [...model.items.values()].some((item) => !item.archived && !item.deleted);
  need(anyItem && store !== model.archivedStore, 'something to count');
  Object.assign(model, { count: new Map(), countedStore: store, lastCountId: model.lastCountId + 1 });
}

export function clearCount(model: Model, isCleared: (place: Place) => boolean) {
  need(model.count, 'an open count');
  for (const [place, { figure }] of model.count) {
    if (!isCleared(place)) continue;
    takeOut(shelfOf(model, place), figure);
    model.count.delete(place);
  }
}

export function enterCount(model: Model, place: Place, pencilled: number) {
  const isInCount = [...(model.count?.keys() ?? [])].some(
    (each) => partsOf(each).item === partsOf(place).item,
  );
  need(!needFits(model, place, pencilled).archived || isInCount, 'an active item');
  noteFound(model, place, pencilled);
  clearCount(model, (each) => each === place);
  const figure = { on: { day: model.today }, pencilled, countedOn: model.today };
  shelfOf(model, place).push(figure);
  model.count!.set(place, { figure, again: false });
}

export function scanCount(model: Model, place: Place) {
  const entry = model.count?.get(place);
  // A serial number is either there or not, so its scan is a whole figure.
  if (isSerial(place)) enterCount(model, place, 1000);
  else if (entry && (entry.again || shelfOf(model, place).at(-1) !== entry.figure)) entry.again = true;
  else enterCount(model, place, (entry?.figure.pencilled ?? 0) + 1000);
}

export function postCount(model: Model, leaveOut: boolean) {
  clearCount(model, (place) => {
    const { figure, again } = model.count!.get(place)!;
    const shelf = shelfOf(model, place);
    const after = figure.pencilled! + closingOf(shelf.slice(shelf.indexOf(figure)));
    const isSecondOfOne =
      isSerial(place) &&
      after > stockOf(model, place) &&
      (inAnyStore(model, place) > 0 || isLent(model, place));
    // If more has gone out since than was found, the figure must be wrong.
    const isDoubted = again || after < 0 || isSecondOfOne;
    need(leaveOut || !isDoubted, 'nothing to count again');
    return isDoubted;
  });
  need(model.count?.size, 'something counted');
  for (const [place, { figure }] of model.count) {
    const shelf = shelfOf(model, place);
    const after = figure.pencilled! + closingOf(shelf.slice(shelf.indexOf(figure)));
    const noLot = placeOf(partsOf(place).item, model.countedStore);
    need(
      after <= stockOf(model, place) || model.count.has(noLot) || stockOf(model, noLot) === 0,
      'a figure for the stock with no lot',
    );
  }
  const paper = file(model, 'count');
  for (const [place, { figure }] of model.count) {
    paper.lines.push([place, figure.pencilled!]);
    paper.did.set(place, Object.assign(figure, { on: paper, found: figure.pencilled }));
    if (figure.countedOn! > model.today) figure.countedOn = model.today;
    model.mayRefuse ||= totalOf(model, partsOf(place).item) > CAP;
  }
  model.count = null;
}

export function discardCount(model: Model) {
  clearCount(model, () => true);
  model.count = null;
}
