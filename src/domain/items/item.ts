import { TEXT_LIMITS } from '../limits';
import { combine, problemsOf, refuse, type Result } from '../problem';
import { parseOptionalQuantity, type DecimalMark, type Quantity, type Unit } from '../quantity';
import { checkText } from '../text';
import { checkExtras, repeatedCodes, type CheckedExtras, type ItemExtras } from './item-extras';

/** An item as typed in the form or read from a file. */
export interface ItemValues {
  name: string;
  sku: string;
  barcode: string;
  category: string;
  unit: string;
  /** Counts only where the unit is new. */
  wholeOnly: boolean;
  opening: string;
  threshold: string;
  notes: string;
}

export interface CheckedItem extends CheckedExtras {
  name: string;
  sku: string;
  barcode: string;
  category: string;
  unit: Unit;
  opening: Quantity;
  threshold: Quantity;
  notes: string;
}

export const EMPTY_ITEM: ItemValues = {
  name: '',
  sku: '',
  barcode: '',
  category: '',
  unit: 'pcs',
  wholeOnly: false,
  opening: '',
  threshold: '',
  notes: '',
};

/** A run of characters that a SKU may not hold. Marks are allowed, as Indic letters are built from them. */
export const NOT_SKU_CHARACTERS = /[^\p{L}\p{M}\p{N}\-_/.]+/gu;
const MAX_NOTE_LINES = 40;

export function checkSku(typed: string): Result<string> {
  const sku = checkText(typed, { max: TEXT_LIMITS.sku, required: true });
  return sku.ok && sku.value.search(NOT_SKU_CHARACTERS) >= 0 ? refuse({ code: 'skuCharacters' }) : sku;
}

/** Checks everything that needs no database. `knownUnit` is the stored unit with the typed code, if any. */
export function checkItem(
  values: ItemValues & ItemExtras,
  knownUnit: Unit | undefined,
  mark: DecimalMark,
): Result<CheckedItem> {
  const code = checkText(values.unit, { max: TEXT_LIMITS.unit, required: true });
  const unit = knownUnit ?? { code: code.ok ? code.value : values.unit, wholeOnly: values.wholeOnly };
  const checked = combine<CheckedItem>({
    name: checkText(values.name, { max: TEXT_LIMITS.itemName, required: true }),
    sku: checkSku(values.sku),
    barcode: checkText(values.barcode, { max: TEXT_LIMITS.barcode }),
    category: checkText(values.category, { max: TEXT_LIMITS.category }),
    unit: code.ok ? { ok: true, value: unit } : code,
    opening: parseOptionalQuantity(values.opening, unit, mark),
    threshold: parseOptionalQuantity(values.threshold, unit, mark),
    notes: checkText(values.notes, { max: TEXT_LIMITS.notes, lines: MAX_NOTE_LINES }),
    ...checkExtras(values, unit, mark),
  });
  const repeated = repeatedCodes(values);
  return repeated.length > 0 ? refuse(...problemsOf(checked), ...repeated) : checked;
}
