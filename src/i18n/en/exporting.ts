export const exporting = {
  menu: 'Export',
  csv: 'Export CSV',
  xlsx: 'Export XLSX',
  progress_one: '{{count, number}} row written',
  progress_other: '{{count, number}} rows written',
} as const;
