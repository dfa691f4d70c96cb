/** What a column may hold, in the order of an exported item list. */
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

/** Each field's column, or null where the file has none. */
export type Columns = Record<Field, number | null>;

export function perField<T>(value: (field: Field) => T): Record<Field, T> {
  const record = {} as Record<Field, T>;
  for (const field of FIELDS) record[field] = value(field);
  return record;
}
