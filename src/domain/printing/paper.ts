export const PAPERS = ['A4', 'A5', 'Letter', '80mm', '58mm'] as const;
export type Paper = (typeof PAPERS)[number];

/** Who each copy of a pass is for, by the number of copies. A single copy needs no label. */
export const COPY_HOLDERS = {
  1: [null],
  2: ['receiver', 'gate'],
  3: ['receiver', 'driver', 'gate'],
} as const;
export type Copies = keyof typeof COPY_HOLDERS;

/** India's CGST Rule 55 has a delivery challan made in triplicate, and words the mark on each copy. */
export const CHALLAN_HOLDERS = ['consignee', 'transporter', 'consigner'] as const;

/** A phone lays a whole printout out in memory, so longer ones go to a spreadsheet. */
export const MAX_PRINTED_ROWS = 5000;
