import type { Quantity } from '../quantity';

export type InventoryProblem =
  | { code: 'codeArchived'; typed: string; item: string }
  | { code: 'unitLocked'; unit: string }
  | { code: 'unitBeingCounted' }
  | { code: 'stockNotWhole'; quantity: Quantity; unit: string; newUnit: string }
  | { code: 'itemOnRecord'; item: string; number: string }
  | { code: 'itemOnDraft'; item: string }
  | { code: 'itemBeingCounted'; item: string }
  | { code: 'stockArchived'; item: string }
  | { code: 'stockUnchanged'; quantity: Quantity; unit: string }
  | { code: 'entryMissing' }
  | { code: 'duplicateCategory'; name: string }
  | { code: 'categoryInUse'; name: string }
  | { code: 'duplicateUnit'; unit: string }
  | { code: 'unitBuiltIn'; unit: string }
  | { code: 'unitInUse'; unit: string }
  | { code: 'unitNameLocked'; unit: string; item: string }
  | { code: 'unitHasFractions'; unit: string; item: string };
