import {
  file,
  laterFigure,
  need,
  needItem,
  partsOf,
  restating,
  shelfOf,
  stockOf,
  type Amounts,
  type Late,
  type Model,
  type Paper,
} from './model';
import { countAgain } from './model-counts';
import { issue } from './model-entries';
import { changesOf, figureAfter, isFigure, putBefore, takeOut, type Happening, type Shelf } from './shelf';

const FINAL = ['deletion', 'dateChange', 'dueChange', 'signature', 'gateLeft', 'gateStopped'];
const FIGURES = ['count', 'setTo', 'import'];

const followersOf = (model: Model, parent: Paper) =>
  model.papers.filter((paper) => paper.parent === parent && !FINAL.includes(paper.kind));

const placesOn = (paper: Paper) =>
  [...paper.lines, ...(paper.parent?.lines ?? []), ...paper.did].map(([place]) => place);

/** A deleted item's past is closed, and an archived store's may be. */
function needOpenPast(model: Model, paper: Paper) {
  for (const place of placesOn(paper)) {
    needItem(model, partsOf(place).item);
    model.mayRefuse ||= partsOf(place).store === model.archivedStore;
  }
}

/** With no answer given, it is refused wherever the shelf has been counted since. */
export function undo(model: Model, id: number, goodsMove: boolean | undefined) {
  const parent = model.papers[id - 1];
  need(parent && !parent.undone && ![...FINAL, 'undo'].includes(parent.kind), 'undone once');
  need(!parent.parent?.undone, 'the settlements of a cancelled pass are final');
  need(
    [parent, ...followersOf(model, parent)].every(({ day }) => day <= model.today),
    'no future date',
  );
  needOpenPast(model, parent);
  const paper = file(model, 'undo', { parent });
  parent.undone = true;

  const loan = parent.parent?.out;
  for (const [place, amount] of parent.settled ?? []) loan!.set(place, (loan!.get(place) ?? 0) + amount);
  for (const [place, happening] of parent.did) {
    const shelf = shelfOf(model, place);
    // An undone figure no longer says what was there, and only the difference that it made remains.
    happening.change = changesOf(shelf)[shelf.indexOf(happening)]!;
    delete happening.found;
    const change = parent.out ? (parent.out.get(place) ?? 0) : -happening.change;
    if (change === 0) continue;

    const counted = figureAfter(shelf, happening);
    need(!counted || goodsMove !== undefined, 'say whether goods move');
    const figure = goodsMove ? undefined : counted;
    paper.did.set(place, { on: figure?.on ?? paper, change, isOnPaperOnly: !!figure });
    putBefore(shelf, figure, paper.did.get(place)!);
  }
  parent.out?.clear();
  countAgain(model);
  return parent;
}

/** Nothing comes back. Goods that had left before a count take the place of those on the mistaken pass. */
export function reissue(model: Model, id: number, lines: Amounts, beforeCount: boolean | undefined) {
  const mistaken = undo(model, id, false);
  const paper = issue(model, lines, null);
  paper.replaces = mistaken;
  for (const [place, happening] of paper.did) {
    const [shelf, first] = [shelfOf(model, place), mistaken.did.get(place)];
    const figure = first && figureAfter(shelf, first);
    need(!figure || beforeCount !== undefined, 'say which came first');
    if (!figure || !beforeCount) continue;
    model.mayRefuse ||= stockOf(model, place) < 0;
    takeOut(shelf, happening);
    putBefore(shelf, figure, Object.assign(happening, { on: figure.on, isOnPaperOnly: true }));
  }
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

/** Goods that come back from the future can only go before an earlier figure, whose own date is right. */
const isBefore = (shelf: Shelf, figure: Happening | undefined, goods: Happening, today: string) =>
  !!figure && figure.on.day <= today && shelf.indexOf(figure) < shelf.indexOf(goods);

export function correctDate(model: Model, id: number, to: Late) {
  const paper = model.papers[id - 1];
  const { day } = to;
  need(paper && (paper.kind === 'deletion' || !FINAL.includes(paper.kind)), 'a record that can be moved');
  model.mayRefuse ||= placesOn(paper).some((place) => partsOf(place).store === model.archivedStore);
  if (paper.day <= model.today) needOpenPast(model, paper);
  need(day !== paper.day && day <= model.today, 'another day, not in the future');
  need(day >= (paper.parent?.day ?? '') || day > paper.day, 'not before what it settles or undoes');
  need(
    day < paper.day || followersOf(model, paper).every((follower) => day <= follower.day),
    'not after what settles or undoes it',
  );

  const from = paper.day;
  const move = () => {
    paper.day = day;
    for (const [place, happening] of paper.did) {
      const shelf = shelfOf(model, place);
      const figure = laterFigure(model, shelf, to);
      // Nobody knows how much of what was undone really moved, so it stays on its side of every figure.
      if (paper.undone || paper.kind === 'undo') model.mayRefuse ||= shelf.some(isFigure);
      else if (happening.isOnPaperOnly) continue;
      else if (isFigure(happening)) moveFigure(model, shelf, happening, [from, day]);
      else if (from > model.today && !isBefore(shelf, figure, happening, model.today)) continue;
      else if (figure !== figureAfter(shelf, happening)) {
        takeOut(shelf, happening);
        putBefore(shelf, figure, happening);
      }
    }
  };
  if (from > model.today && day === model.today) move();
  else restating(model, move);
  for (const place of paper.did.keys())
    need(
      !model.items.get(partsOf(place).item)?.deleted || stockOf(model, place) === 0,
      'a deleted item has no stock',
    );
  countAgain(model, paper, FIGURES.includes(paper.kind) ? null : true);
  file(model, 'dateChange');
}
