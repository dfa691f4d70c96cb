import type { CheckedItem } from '../../items/item';
import { trackingProblem } from '../../items/item-edit';
import { extraCodes } from '../../items/item-extras';
import { TRACKINGS, type Tracking } from '../../items/lots';
import { ok, refuse, type Result } from '../../problem';
import { uniqueKey } from '../../text';
import type { Entry } from '../entries';
import { cellText } from '../grid';
import { readHeading } from '../headings';
import type { Draft } from '../item-check';
import type { Stock } from '../item-stock';
import type { PlannedItem } from '../plan';
import { EXTRAS, extrasOf } from './details';
import { partsOf } from './item-parts';
import { place, type Places } from './placing';

/** A planned item has only the extras that are new to it. */
export const changesExtras = (item: CheckedItem): boolean =>
  Boolean(item.tracking) || EXTRAS.some((field) => field in item);

function statedTracking({ cells }: Entry): Tracking | undefined {
  const { matches } = readHeading(cellText(cells.tracking));
  return TRACKINGS.find((tracking) => matches[tracking]);
}

/** Gives a checked item its packs, rates and tracking, and shares its stock out among stores and lots. */
export function withExtras(
  draft: Draft,
  item: CheckedItem,
  stock: Stock,
  places: Places,
): Result<PlannedItem> {
  const { rows, known, repair } = draft;
  const shared = partsOf(draft, stock, places.byGodown);
  if (!shared.ok) return shared;
  const tracking = shared.value.tracking ?? statedTracking(rows[0]) ?? known?.tracking;
  const hasLots = [...(known?.holdings ?? []), ...(known?.lent ?? [])].some(({ code }) => code);
  if (known && trackingProblem({ ...known, hasLots: hasLots || known.beingCounted }, tracking))
    return refuse({ code: 'trackingLocked' });
  if (tracking === 'serial' && !item.unit.wholeOnly)
    return refuse({ code: 'serialNeedsWhole', unit: item.unit.code });
  const placed = place(rows, shared.value.parts, known, tracking, places);
  if (!placed.ok) return placed;
  if (!placed.value) repair(rows[0], { code: 'stockKept' });
  const parts = placed.value ?? [];
  for (const { store, code, book, leftOut } of parts) {
    // Stock that is only now being given its batches or stores is not worth a word.
    const holding = leftOut && known?.holdings && [store, code].filter(Boolean).join(' · ');
    if (holding) repair(rows[0], { code: 'holdingLeftOut', holding, quantity: book });
  }

  // A code that the item has on a pack, or as a further barcode, stays there.
  if (known && extraCodes(known).some(({ code }) => uniqueKey(code) === uniqueKey(item.barcode)))
    item.barcode = known.barcode;
  Object.assign(item, extrasOf(draft, item, stock));
  if (tracking && tracking !== known?.tracking) item.tracking = tracking;
  return ok({ item, parts, known });
}
