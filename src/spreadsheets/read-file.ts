import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { isFilled, type Sheet } from '@/domain/import/grid';
import { FILE_TOO_LARGE, MAX_FILE_BYTES } from '@/domain/import/limits';
import type { Watcher } from '@/domain/pace';
import { ok, refuse, type Result } from '@/domain/problem';

import { readDelimited } from './read-delimited';
import { isUnicode, readingsOf } from './text-encoding';

export interface SourceFile {
  name: string;
  bytes: Uint8Array;
}

const ZIP = 'PK\x03\x04';
/** How an XLS file starts: as a compound document, or in older versions with its first record. */
const OLD_EXCEL = /^(?:\xd0\xcf\x11\xe0|\x09(?:\x00\x04|[\x02\x04]\x06|\x08))/;
const NO_TABLE = /^\s*(?:%PDF|\{\s*["\\]|\[\s*[{[])/;
const CONTROL_BYTES = /[\u0000-\u0008\u000e-\u001a]/g;
/** The share of control characters above which a file is not text. A picture has several in a hundred. */
const MOST_CONTROLS = 0.01;
const MARKUP = /^\s*<(?:[?!]|html|table|meta|head|body|style|div|workbook)/i;
const SAMPLE_BYTES = 32_768;

type Options = Watcher & { encoding?: string };

async function readSheets(bytes: Uint8Array, { encoding, ...watcher }: Options): Promise<Result<Sheet[]>> {
  const signature = String.fromCharCode(...bytes.subarray(0, ZIP.length));
  // SheetJS is large, and a CSV file does not need it.
  const workbook = async (source: Uint8Array | string): Promise<Result<Sheet[]>> =>
    (await import('./read-workbook')).readWorkbook(source, signature === ZIP);
  if (signature === ZIP || OLD_EXCEL.test(signature)) return workbook(bytes);

  const start = legacyHookDecode(bytes.subarray(0, SAMPLE_BYTES), encoding ?? 'utf-8');
  const isBinary = (start.match(CONTROL_BYTES)?.length ?? 0) > 1 + start.length * MOST_CONTROLS;
  if (isBinary && start.includes(ZIP)) return refuse({ code: 'workbookDamaged' });
  if (isBinary || NO_TABLE.test(start)) return refuse({ code: 'notATable' });
  const among = encoding || isUnicode(bytes) ? [] : readingsOf(bytes).map((one) => one.encoding);
  if (among.length > 0) return refuse({ code: 'whichEncoding', among, field: 'encoding' });
  const text = legacyHookDecode(bytes, encoding ?? 'utf-8');
  return MARKUP.test(start) ? workbook(text.trimStart()) : readDelimited(text, watcher);
}

/** A file's sheets that hold something. Its content says what it is, since programs save text and web pages as ".xls". */
export async function readFile(
  { bytes }: SourceFile,
  how: Options = {},
): Promise<Result<{ sheets: Sheet[] }>> {
  if (bytes.length > MAX_FILE_BYTES) return refuse(FILE_TOO_LARGE);
  const read = await readSheets(bytes, how);
  if (!read.ok) return read;
  const sheets = read.value.filter(({ rows }) => rows.some((row) => row.some(isFilled)));
  return sheets.length > 0 ? ok({ sheets }) : refuse({ code: 'fileEmpty' });
}
