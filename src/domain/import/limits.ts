const MB = 1_000_000;

export const MAX_FILE_BYTES = 30 * MB;
/** A workbook is a zip file, and a small one can unpack to more than a phone's memory. */
export const MAX_UNPACKED_BYTES = 120 * MB;
export const MAX_ITEM_ROWS = 100_000;
/** With room for titles, headings and totals. */
export const MAX_SHEET_ROWS = MAX_ITEM_ROWS + 100;
export const MAX_COLUMNS = 256;
/** How far down the headings may be. */
export const MAX_HEADER_ROW = 60;

export const inMegabytes = (bytes: number): number => bytes / MB;
