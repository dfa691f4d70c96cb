import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

// SheetJS parses a workbook in one call, and a phone has no other thread to give it. So a long workbook is cut
// between rows into short ones, and SheetJS reads each of those.

/** Of the sheets' XML: about 2,000 rows. */
const PART_BYTES = 500_000;

const SHEET = /^xl\/worksheets\/[^/]+\.xml$/i;
const STRINGS = /^xl\/sharedStrings\.xml$/i;
/** Every part carries these, so pictures and caches are left behind. */
const NEEDED = /^(?!.*(?:calcChain|pivotCache)).*\.(?:xml|rels|vml)$/i;

const ROWS_START = /<(?:\w+:)?sheetData>/;
/** Only a row that gives its own number can begin a part. */
const NUMBERED_ROW = /<(?:\w+:)?row(?:\s[^<>]*)?\sr=/g;
const SHARED_STRING = /<(?:\w+:)?si\s*(?:\/>|>([^]*?)<\/(?:\w+:)?si>)/g;
const STRING_CELL = /<((?:\w+:)?c)\s[^<>]*\bt=["']s["'][^<>/]*>[^]*?<\/\1>/g;
const CELL_VALUE = /(<(?:\w+:)?v\b[^<>]*>)\s*(\d+)/;
/** It repeats a formula that may now be in another part, and must still count as one. */
const REPEATED_FORMULA = /<(?:\w+:)?f\s[^<>]*(?:\/>|><\/(?:\w+:)?f>)/g;

/** A sheet's XML in `count` pieces, each with some of its rows. What follows the rows goes with the last. */
function cutSheet(xml: string, count: number): string[] {
  const start = ROWS_START.exec(xml);
  if (!start) return Array<string>(count).fill(xml);
  const rowsEnd = start[0].replace('<', '</');
  const [first, last] = [start.index + start[0].length, xml.lastIndexOf(rowsEnd)];
  if (last < first) throw new Error('A sheet is cut short');

  let from = first;
  return Array.from({ length: count }, (_, part) => {
    NUMBERED_ROW.lastIndex = Math.max(from, first + Math.ceil(((part + 1) * (last - first)) / count));
    const to = Math.min(NUMBERED_ROW.exec(xml)?.index ?? last, last);
    const piece = xml.slice(0, first) + xml.slice(from, to) + (part < count - 1 ? rowsEnd : xml.slice(last));
    from = to;
    return piece;
  });
}

/** Gives a part a table of only the strings that its cells use. */
function stringTable(all: readonly string[]): { renumber(xml: string): string; xml(): string } {
  const used = new Map<number, number>();
  const renumbered = (_: string, tag: string, digits: string): string => {
    const index = Number(digits);
    if (index >= all.length) throw new Error('A cell names a string that is missing');
    if (!used.has(index)) used.set(index, used.size);
    return tag + used.get(index);
  };
  return {
    renumber: (xml) => xml.replace(STRING_CELL, (cell) => cell.replace(CELL_VALUE, renumbered)),
    xml: () => `<sst>${[...used.keys()].map((index) => `<si>${all[index]}</si>`).join('')}</sst>`,
  };
}

export interface ZipEntry {
  name: string;
  originalSize: number;
}

/**
 * Yields workbooks with the same sheets, among which each row is in its own place once. The last rows come first, so
 * that a sheet over the limit shows itself at once. A short workbook, or another kind of zip file, is yielded whole.
 */
export function* splitXlsx(bytes: Uint8Array, entries: readonly ZipEntry[]): Generator<Uint8Array> {
  const size = entries.reduce(
    (sum, { name, originalSize }) => sum + (SHEET.test(name) ? originalSize : 0),
    0,
  );
  const count = Math.ceil(size / PART_BYTES);
  if (count < 2) return yield bytes;

  const files = unzipSync(bytes, { filter: ({ name }) => NEEDED.test(name) });
  const xmlOf = (kind: RegExp): [string, string][] =>
    Object.entries(files).flatMap(([name, file]) => (kind.test(name) ? [[name, strFromU8(file)]] : []));
  const sheets = xmlOf(SHEET).map(([name, xml]) => ({ name, pieces: cutSheet(xml, count) }));
  const [stringsName, stringsXml = ''] = xmlOf(STRINGS)[0] ?? [];
  const strings = Array.from(stringsXml.matchAll(SHARED_STRING), ([, content = '']) => content);

  for (let part = 0; part < count; part++) {
    const table = stringTable(strings);
    for (const { name, pieces } of sheets) {
      const xml = (pieces.pop() ?? '').replace(REPEATED_FORMULA, '<f>...</f>');
      files[name] = strToU8(stringsName ? table.renumber(xml) : xml);
    }
    if (stringsName) files[stringsName] = strToU8(table.xml());
    yield zipSync(files, { level: 0 });
  }
}
