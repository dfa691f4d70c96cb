import type { Quantity } from '../quantity';

export type CoreProblem =
  | { code: 'required' }
  | { code: 'tooLong'; max: number }
  | { code: 'tooShort'; min: number }
  | { code: 'tooManyTextLines'; max: number }
  | { code: 'notANumber' }
  | { code: 'negative' }
  | { code: 'notAboveZero' }
  | { code: 'tooManyDecimals' }
  | { code: 'tooLarge'; max: Quantity }
  | { code: 'notWhole'; unit: string }
  | { code: 'ambiguousNumber'; asWhole: string; asFraction: string }
  | { code: 'notInRange'; min: number; max: number }
  | { code: 'notADate' }
  | { code: 'periodBackwards' }
  | { code: 'skuCharacters' }
  | { code: 'duplicateSku'; sku: string; item: string }
  | { code: 'duplicateBarcode'; barcode: string; item: string }
  | { code: 'itemMissing' }
  | { code: 'itemArchived'; item: string }
  | { code: 'overStock'; item: string; available: Quantity; wanted: Quantity; unit: string }
  | { code: 'stockCap'; item: string; max: Quantity }
  | { code: 'noLines' }
  | { code: 'tooManyLines'; max: number; lines: number }
  | { code: 'prefixCharacters' }
  | { code: 'prefixTaken'; prefix: string }
  | { code: 'numberUsed'; last: string; next: number }
  | { code: 'noBusiness' }
  | { code: 'recordMissing' }
  | { code: 'alreadyCancelled'; number: string }
  | { code: 'dueBeforeIssue' }
  | { code: 'storageFull' }
  | { code: 'unexpected' };
