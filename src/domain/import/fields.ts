import type { EXTRA_FIELDS } from './extras/fields';
import type { PACK_WORDS } from './extras/words';
import type { HEADING_WORDS } from './heading-words';

/** The columns of every exported item list, in order. */
export const FIELDS = [
  'sku',
  'name',
  'quantity',
  'unit',
  'category',
  'threshold',
  'barcode',
  'notes',
  'wholeOnly',
] as const;
export type Field = (typeof FIELDS | typeof EXTRA_FIELDS)[number];

/** Other programs' lists have some columns that no export has. */
export type ReadField = keyof (typeof HEADING_WORDS & typeof PACK_WORDS) | Field;
