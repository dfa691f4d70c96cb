import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { isFilled, type Sheet } from '@/domain/import/grid';
import { inMegabytes, MAX_FILE_BYTES } from '@/domain/import/limits';
import type { Watcher } from '@/domain/pace';
import { ok, refuse, type Result } from '@/domain/problem';

import { readDelimited } from './read-delimited';
import { isUnicode, readingsOf } from './text-encoding';

export interface SourceFile {
  name: string;
  bytes: Uint8Array;
}

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_EXCEL = [
  [0xd0, 0xcf, 0x11, 0xe0],
  [0x09, 0x00, 0x04],
  [0x09, 0x02, 0x06],
  [0x09, 0x04, 0x06],
  [0x09, 0x08],
];
const NO_TABLE = /^\s*(?:%PDF|\{\s*["\\]|\[\s*[{[])/;
const CONTROL_BYTES = /[\u0000-\u0008\u000e-\u001a]/g;
/** Text has a stray one at most, and a picture has several in a hundred. */
const MOST_CONTROLS = 0.01;
const MARKUP = /^\s*<(?:[?!]|html|table|meta|head|body|style|div|workbook)/i;
const SAMPLE_BYTES = 32_768;

async function readSheets(
  bytes: Uint8Array,
  encoding: string | undefined,
  watcher: Watcher,
): Promise<Result<Sheet[]>> {
  // SheetJS is large, and a CSV file does not need it.
  const workbook = async (source: Uint8Array | string): Promise<Result<Sheet[]>> =>
    (await import('./read-workbook')).readWorkbook(source, startsWith(ZIP));
  const startsWith = (signature: number[]): boolean => signature.every((byte, at) => bytes[at] === byte);
  if ([ZIP, ...OLD_EXCEL].some(startsWith)) return workbook(bytes);

  const start = legacyHookDecode(bytes.subarray(0, SAMPLE_BYTES), encoding ?? 'utf-8');
  const isBinary = (start.match(CONTROL_BYTES)?.length ?? 0) > 1 + start.length * MOST_CONTROLS;
  if (isBinary && start.includes('PK\x03\x04')) return refuse({ code: 'workbookDamaged' });
  if (isBinary || NO_TABLE.test(start)) return refuse({ code: 'notATable' });
  if (!encoding && !isUnicode(bytes))
    return refuse({
      code: 'whichEncoding',
      among: readingsOf(bytes).map((one) => one.encoding),
      field: 'encoding',
    });
  const text = legacyHookDecode(bytes, encoding ?? 'utf-8');
  return MARKUP.test(start) ? workbook(text.trimStart()) : readDelimited(text, watcher);
}

/** A file's sheets that hold something. Its content says what it is, since programs save text and web pages as ".xls". */
export async function readFile(
  { bytes }: SourceFile,
  { encoding, ...watcher }: Watcher & { encoding?: string } = {},
): Promise<Result<{ sheets: Sheet[] }>> {
  if (bytes.length > MAX_FILE_BYTES)
    return refuse({ code: 'pickedFileTooLarge', limitMb: inMegabytes(MAX_FILE_BYTES) });
  const read = await readSheets(bytes, encoding, watcher);
  if (!read.ok) return read;
  const sheets = read.value.filter(({ rows }) => rows.some((row) => row.some(isFilled)));
  return sheets.length > 0 ? ok({ sheets }) : refuse({ code: 'fileEmpty' });
}
