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
/** What only some stores keep. */
export const EXTRA_FIELDS = [
  'packs',
  'barcodes',
  'shelf',
  'store',
  'tracking',
  'batch',
  'serial',
  'expiry',
  'taxCode',
  'rate',
  'taxRate',
] as const;
export type Field = (typeof FIELDS | typeof EXTRA_FIELDS)[number];

/** What a column may hold. Other lists give a pack in two cells: as a smaller unit, or as a larger one. */
export const READ_FIELDS = [
  ...FIELDS,
  ...EXTRA_FIELDS,
  'smallerUnit',
  'perUnit',
  'packName',
  'packSize',
] as const;
export type ReadField = (typeof READ_FIELDS)[number];

/** Each field's column, or null where the file has none. */
export type Columns = Record<ReadField, number | null>;

export function perField<T>(value: (field: ReadField) => T): Record<ReadField, T> {
  const record = {} as Record<ReadField, T>;
  for (const field of READ_FIELDS) record[field] = value(field);
  return record;
}
