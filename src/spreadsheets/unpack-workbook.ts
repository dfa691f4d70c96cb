import { utils } from '@e965/xlsx';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import JSZip from 'jszip';

import {
  MAX_SHEET_ROWS,
  MAX_UNPACKED_BYTES,
  MAX_WORKBOOK_CELLS,
  MB,
  TOO_MANY_ROWS,
} from '@/domain/import/limits';
import { ok, refuse, type Result } from '@/domain/problem';

// SheetJS checks no checksum, can hang on a damaged stream, and holds every cell in memory before it returns. So
// it is given a workbook only once that is unpacked, and known to be sound and small enough. SheetJS still
// reads every cell: the XML is searched here only for what it has no option for.

export interface Unpacked {
  bytes: Uint8Array;
  /** The style of each row's first filled cell, which SheetJS does not keep, by the id of the sheet. */
  rowStyles: Map<string, number[]>;
}

const NEEDED = /^(?!.*(?:calcChain|pivotCache)).*(?:\.(?:xml|rels|vml)|mimetype)$/i;
const SHEET = /worksheets[/\\][^/\\]+\.xml$/i;
/** Pictures and caches are not read, but their checksums take time. */
const MAX_CHECKED_BYTES = 3 * MAX_UNPACKED_BYTES;
const FIRST_FILLED_CELL = /<(?:\w+:)?c ([^>]*[^/])>/;
const LINK = /<(?:\w+:)?hyperlink /g;
const UNWORKED_FORMULA = /(<c (?![^>]*t="str")[^>]*><f[^<]*(?:<\/f>)?)(?:<v ?\/>|<v><\/v>)?<\/c>/g;

const attribute = (tag: string, name: string): string =>
  tag.split(` ${name}="`, 2)[1]?.split('"', 1)[0] ?? '';

/** Counts an XLSX sheet's cells up to the last filled one of each row, and notes each row's style. */
function survey(xml: string): { cells: number; styles: number[] } {
  const found = { cells: 0, styles: [] as number[] };
  for (const [at, row] of xml.split(/<(?:\w+:)?row\b/).entries()) {
    const [, first] = FIRST_FILLED_CELL.exec(row) ?? [];
    const end = row.lastIndexOf('c>');
    if (end < 0) continue;
    const [, letters] = /^ r="([A-Z]+)/.exec(row.slice(row.lastIndexOf(' r="', end))) ?? [];
    found.cells += letters ? utils.decode_col(letters) + 1 : row.split('c>').length - 1;
    found.styles[(Number(attribute(row, 'r')) || at) - 1] = Number(attribute(` ${first}`, 's'));
  }
  return found;
}

/** ODS writes like rows and like cells once, with a count. */
function odsCells(xml: string): number {
  const times = (part: string, what: string): number =>
    Number(attribute(part, `table:number-${what}-repeated`)) || 1;
  return xml.split('<table:table-row').reduce((cells, row) => {
    const filled = row.slice(0, row.lastIndexOf('</table:table-cell>') + 1).split('<table:table-cell');
    return cells + times(row, 'rows') * filled.reduce((sum, cell) => sum + times(cell, 'columns'), -1);
  }, 0);
}

/** Throws where the zip file is damaged. */
export async function unpackWorkbook(bytes: Uint8Array): Promise<Result<Unpacked>> {
  let [needed, all] = [0, 0];
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      all += originalSize;
      return NEEDED.test(name) && (needed += originalSize) <= MAX_UNPACKED_BYTES;
    },
  });
  // No sound zip file packs tighter than this, so its directory must be wrong.
  if (all > bytes.length * 1100) return refuse({ code: 'workbookDamaged' });
  if (needed > MAX_UNPACKED_BYTES || all > MAX_CHECKED_BYTES)
    return refuse({ code: 'unpacksTooLarge', limitMb: MAX_UNPACKED_BYTES / MB });

  const text = (name: string): string => strFromU8(parts[name] ?? new Uint8Array());
  const links = text('xl/_rels/workbook.xml.rels').split('<');
  const rowStyles: Unpacked['rowStyles'] = new Map();
  let cells = odsCells(text('content.xml'));
  for (const name of Object.keys(parts).filter((part) => SHEET.test(part))) {
    const xml = text(name);
    if (xml.split('sheetData>').length === 2) return refuse({ code: 'workbookDamaged' });
    const found = survey(xml);
    if (found.styles.length > MAX_SHEET_ROWS) return refuse(TOO_MANY_ROWS);
    cells += found.cells;
    const link = links.find((tag) => tag.includes(`${name.slice(3)}"`)) ?? '';
    rowStyles.set(attribute(link, 'Id'), found.styles);
    // SheetJS makes a cell for each of the million places that a link can cover, and reads an unworked formula as 0.
    let mended = xml.includes('hyperlinks>') ? xml.replace(LINK, '<unread ') : xml;
    if (xml.includes('<f')) mended = mended.replace(UNWORKED_FORMULA, '$1<v>NaN</v></c>');
    if (mended !== xml) parts[name] = strToU8(mended);
  }
  if (cells > MAX_WORKBOOK_CELLS) return refuse({ code: 'tooManyCells', max: MAX_WORKBOOK_CELLS });

  // JSZip reads each part's own name, and fflate the directory's, which no checksum covers.
  const { files } = await JSZip.loadAsync(bytes, { checkCRC32: true });
  if (Object.keys(files).some((name) => NEEDED.test(name) && !parts[name]))
    return refuse({ code: 'workbookDamaged' });
  if (rowStyles.size === 0 && !text('mimetype').includes('spreadsheet')) return refuse({ code: 'notATable' });
  return ok({ bytes: zipSync(parts, { level: 0 }), rowStyles });
}
