import { ok, type Result } from '@/domain/problem';
import { parseQuantity, quantityText, type DecimalMark, type Quantity } from '@/domain/quantity';
import type { DraftContent, ItemQuantity } from '@/domain/records/draft';
import type { Line } from '@/domain/records/record';

import { getStockItems } from './ledger';
import { linesStillOut } from './passes';
import { findStanding, getLines } from './records';
import type { Db } from '../books/books';

export interface ReplacedPass {
  number: string;
  /** What cancelling it puts back in stock. */
  released: ItemQuantity[];
}

export function quantitiesOf(lines: readonly Line[]): ItemQuantity[] {
  return lines.flatMap(({ itemId, quantity }) => (itemId === null ? [] : [{ itemId, quantity }]));
}

/** The pass that a draft replaces, or why it can no longer be replaced. */
export async function getReplacedPass(db: Db, id: number): Promise<Result<ReplacedPass>> {
  const pass = await findStanding(db, id, 'pass');
  if (!pass.ok) return pass;
  return ok({ number: pass.value.number, released: quantitiesOf(await linesStillOut(db, pass.value)) });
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
  const pass = replaces && (await getReplacedPass(db, replaces.id));
  if (!replaces || !pass?.ok) return content;

  const out = pass.value.released;
  const [before, now] = [byItem(replaces.out ?? quantitiesOf(await getLines(db, replaces.id))), byItem(out)];
  const items = await getStockItems(db, [...before.keys()]);
  const lines = content.lines.flatMap((line) => {
    const settled = (before.get(line.itemId) ?? 0) - (now.get(line.itemId) ?? 0);
    const unit = items.get(line.itemId)?.unit;
    const typed = settled > 0 && unit ? parseQuantity(line.quantity, unit, mark) : null;
    if (!typed?.ok) return [line];
    return typed.value > settled ? [{ ...line, quantity: quantityText(typed.value - settled, mark) }] : [];
  });
  return { ...content, lines, replaces: { ...replaces, out } };
}
