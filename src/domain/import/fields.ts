/** The columns of an exported item list, in order. */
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
export type Field = (typeof FIELDS)[number];

/** What a column may hold. Billing programs add a smaller unit, and how many of it make one of the item's own. */
export const READ_FIELDS = [...FIELDS, 'smallerUnit', 'perUnit'] as const;
export type ReadField = (typeof READ_FIELDS)[number];

/** Each field's column, or null where the file has none. */
export type Columns = Record<ReadField, number | null>;

export function perField<T>(value: (field: ReadField) => T): Record<ReadField, T> {
  const record = {} as Record<ReadField, T>;
  for (const field of READ_FIELDS) record[field] = value(field);
  return record;
}
