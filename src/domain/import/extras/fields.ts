/** What only some businesses keep. */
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
