import type { Tx } from '@/data/books/books';
import type { CountLine } from '@/data/counts/count-lines';
import { enterCount, zeroUncountedLots } from '@/data/counts/counts';
import { readGoods, type LotValues } from '@/domain/items/lots';
import { isBlankAmount, type AmountValues } from '@/domain/items/packs';
import { typedLots } from '@/domain/items/picking';
import { ok, refuse, type Result } from '@/domain/problem';
import { quantityText } from '@/domain/quantity';

/** What is typed for one item of a count. */
export interface FigureValues {
  counted: Partial<AmountValues>;
  /** For an item that is counted lot by lot: the figure of each lot that is listed, by its id. */
  byLot: Record<number, Partial<AmountValues>>;
  /** Lots that were on the shelf, but not in the list. */
  found: LotValues[];
}

export const NO_FIGURES: FigureValues = { counted: {}, byLot: {}, found: [] };

export const lotField = (lotId: number): string => `lot-${lotId}`;

export function hasFigures({ counted, byLot, found }: FigureValues): boolean {
  return ![counted, ...Object.values(byLot)].every(isBlankAmount) || typedLots(found).length > 0;
}

interface Figures extends FigureValues {
  countId: number;
  line: CountLine;
  /** None was found of any lot that still has no figure after these. */
  noMore: boolean;
}

/** Saves all of an item's figures, or none. */
export async function enterFigures(
  tx: Tx,
  { countId, line, noMore, ...typed }: Figures,
): Promise<Result<void>> {
  const target = { countId, itemId: line.id };
  const enter = ({ quantity = '', ...packs }: Partial<AmountValues>, of = {}): Promise<Result<void>> =>
    enterCount(tx, { ...target, ...of, ...packs, counted: quantity });
  if (!line.byLot) return enter(typed.counted);
  if (!noMore && !hasFigures(typed)) return refuse({ code: 'lotNeeded', item: line.name });

  for (const [id, amount] of Object.entries(typed.byLot)) {
    const saved = isBlankAmount(amount) ? ok() : await enter(amount, { lotId: Number(id) });
    if (!saved.ok) return refuse(...saved.problems.map((each) => ({ ...each, field: lotField(Number(id)) })));
  }
  const lots = typedLots(typed.found);
  if (lots.length > 0) {
    const found = readGoods([{ quantity: '', lots }], line, tx.decimalMark);
    let saved: Result<unknown> = found;
    for (const lot of found.ok ? found.value.chosen : [])
      if (saved.ok) saved = await enter({ quantity: quantityText(lot.quantity, tx.decimalMark) }, { lot });
    if (!saved.ok) return refuse(...saved.problems.map((each) => ({ ...each, field: 'found' })));
  }
  return noMore ? zeroUncountedLots(tx, target) : ok();
}
