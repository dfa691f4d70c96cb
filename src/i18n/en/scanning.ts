export const scanning = {
  notHere: 'That scan was not used. Type here, or go back to the list to scan.',
  whichItem: 'Which item is number {{code}}?',
  barcodeSet: 'Barcode: {{code}}',
  barcodeKept: 'This item has a barcode already. To change it, scan into the Barcode field.',
} as const;
