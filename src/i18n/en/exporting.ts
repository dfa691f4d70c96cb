export const exporting = {
  menu: 'Export',
  csv: 'Export CSV',
  xlsx: 'Export XLSX',
  progress_one: '{{count, number}} row written',
  progress_other: '{{count, number}} rows written',
  // Import must know these headings in every language: see domain/import/heading-words.ts.
  fields: {
    sku: 'SKU',
    name: 'Name',
    quantity: 'Quantity',
    unit: 'Unit',
    category: 'Category',
    threshold: 'Safety threshold',
    barcode: 'Barcode',
    notes: 'Notes',
    wholeOnly: 'Whole numbers only',
  },
} as const;
