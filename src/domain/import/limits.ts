// Together these keep an import within a 250 MB heap, which scripts/import-limits.ts checks.

export const MB = 1_000_000;

export const MAX_FILE_BYTES = 20 * MB;
export const MAX_TEXT_CELLS = 1_200_000;
/** A workbook is a zip file, and a small one can unpack to more than a phone's memory. Pictures do not count. */
export const MAX_UNPACKED_BYTES = 35 * MB;
export const MAX_WORKBOOK_CELLS = 750_000;
/** XLS files and web pages, whose cells cannot be counted before they are all in memory. */
export const MAX_OLD_WORKBOOK_BYTES = 8 * MB;
export const MAX_ITEM_ROWS = 50_000;
/** With room for titles, headings and totals. */
export const MAX_FILLED_ROWS = MAX_ITEM_ROWS + 100;
/** Empty rows count here, and so do those of a sheet that is left out. */
export const MAX_SHEET_ROWS = 2 * MAX_FILLED_ROWS;
export const MAX_COLUMNS = 256;
/** How far down the headings may be. */
export const MAX_HEADER_ROW = 60;

export const TOO_MANY_ROWS = { code: 'tooManyRows', max: MAX_ITEM_ROWS } as const;
export const FILE_TOO_LARGE = { code: 'pickedFileTooLarge', limitMb: MAX_FILE_BYTES / MB } as const;
export const TOO_MANY_COLUMNS = { code: 'tooManyColumns', max: MAX_COLUMNS } as const;
