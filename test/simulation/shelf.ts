// What happened to one item on the shelf, in the order in which it really happened. Stock is found by going through
// it from the start, so nothing here knows of movements, balances or take-ups. Amounts are thousandths.

export interface Dated {
  day: string;
}

export interface Happening {
  /** The paper on whose day it counts. */
  on: Dated;
  /** Goods came or went. */
  change?: number;
  /** A posted count or a "Set to": whatever came before, this much was there. */
  found?: number;
  /** A figure in a count that is still open. */
  pencilled?: number;
  countedOn?: string;
  /** It only says that earlier goods never moved after all. */
  isOnPaperOnly?: boolean;
}

export type Shelf = Happening[];

export const isFigure = (happening: Happening) => happening.found !== undefined;

/** What each happening does to the stock. */
export function changesOf(shelf: Shelf) {
  let stock = 0;
  return shelf.map(({ change = 0, found = stock + change }) => {
    const difference = found - stock;
    stock = found;
    return difference;
  });
}

export function closingOf(shelf: Shelf, day = '9999') {
  return changesOf(shelf).reduce((sum, change, at) => sum + (shelf[at]!.on.day <= day ? change : 0), 0);
}

export function figureAfter(shelf: Shelf, happening: Happening) {
  return shelf.slice(shelf.indexOf(happening) + 1).find(isFigure);
}

/** The first figure that goods which moved on this day came before. */
export function figureAfterDay(shelf: Shelf, day: string, beforeCount: boolean) {
  return shelf.find(
    (each) => isFigure(each) && (beforeCount ? each.countedOn! >= day : each.countedOn! > day),
  );
}

export function putBefore(shelf: Shelf, figure: Happening | undefined, happening: Happening) {
  shelf.splice(figure ? shelf.indexOf(figure) : shelf.length, 0, happening);
}

export function takeOut(shelf: Shelf, happening: Happening | undefined) {
  if (happening) shelf.splice(shelf.indexOf(happening), 1);
}
