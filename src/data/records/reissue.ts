import { readGoods } from '@/domain/items/lots';
import { totalOf } from '@/domain/items/packs';
import { holdingKey } from '@/domain/items/stock';
import { ok, type Result } from '@/domain/problem';
import { quantityText, type DecimalMark, type Quantity } from '@/domain/quantity';
import type { DraftContent, ItemQuantity } from '@/domain/records/draft';
import { byHolding, lotParts } from '@/domain/records/posting';
import type { Line } from '@/domain/records/record';
import { chosenLots, lineKey, type PlacedLine } from '@/domain/records/retyping';
import { countedSince, type Counted } from '@/domain/records/take-up';

import { getStockItems } from './ledger';
import { getPlacedLines, linesStillOut } from './loans';
import { findStanding } from './records';
import { ofSource, standingMovements } from './standing';
import type { Db } from '../books/books';
import { readFigures } from '../counts/figures';

export interface ReplacedPass {
  number: string;
  /** What cancelling it puts back in stock. */
  released: ItemQuantity[];
  /** Some of it has come back or been written off, so a reissue holds only what is still out. */
  partlySettled: boolean;
}

export function quantitiesOf(lines: readonly PlacedLine[]): ItemQuantity[] {
  return lines.map((line) => ({ itemId: lineKey(line), quantity: line.quantity }));
}

/** The pass that a draft replaces, or why it can no longer be replaced. */
export async function getReplacedPass(db: Db, id: number): Promise<Result<ReplacedPass>> {
  const pass = await findStanding(db, id, 'pass');
  if (!pass.ok) return pass;
  const released = quantitiesOf(await linesStillOut(db, pass.value));
  const partlySettled = totalOf(released) < totalOf(await getPlacedLines(db, id));
  return ok({ number: pass.value.number, released, partlySettled });
}

/**
 * For each holding on a reissue, the first figure taken since the mistaken pass was entered. That pass may have named
 * other goods.
 */
export async function countedSincePass(
  db: Db,
  { replacesId, storeId, lines }: { replacesId: number; storeId: number; lines: readonly Line[] },
): Promise<Counted[]> {
  const holdings = lines.flatMap((line) => {
    const { itemId } = line;
    return itemId === null ? [] : lotParts(line).map(({ lotId }) => ({ itemId, storeId, lotId }));
  });
  const mistaken = await standingMovements(db, ofSource(replacesId));
  const own = byHolding(mistaken);
  const figures = await readFigures(db, holdings);
  return holdings.flatMap((holding) => {
    const [left] = own.get(holdingKey(holding)) ?? mistaken;
    return (left && countedSince({ ...left, ...holding }, figures)) ?? [];
  });
}

function byItem(quantities: readonly ItemQuantity[]): Map<number, Quantity> {
  return new Map(quantities.map(({ itemId, quantity }) => [itemId, quantity]));
}

/** Takes off a saved reissue what has been returned or written off since, so that it does not leave again. */
export async function lessSettledSince(
  db: Db,
  content: DraftContent,
  mark: DecimalMark,
): Promise<DraftContent> {
  const { replaces } = content;
  const pass = replaces && (await findStanding(db, replaces.id, 'pass'));
  if (!replaces || !pass?.ok) return content;

  const stillOut = await linesStillOut(db, pass.value);
  const before = byItem(replaces.out ?? quantitiesOf(await getPlacedLines(db, replaces.id)));
  const items = await getStockItems(db, [...before.keys()]);
  const lines = content.lines.flatMap((line) => {
    const now = stillOut.find((each) => lineKey(each) === line.itemId);
    const settled = (before.get(line.itemId) ?? 0) - (now?.quantity ?? 0);
    const item = line.free ?? items.get(line.itemId);
    const typed = settled > 0 && item ? readGoods([line], item, mark) : null;
    if (!typed?.ok) return [line];
    const left = typed.value.amount.quantity - settled;
    const lots = now && left >= now.quantity ? chosenLots(now, pass.value.day, mark) : undefined;
    return left > 0 ? [{ ...line, quantity: quantityText(left, mark), packs: undefined, lots }] : [];
  });
  return { ...content, lines, replaces: { ...replaces, out: quantitiesOf(stillOut) } };
}
