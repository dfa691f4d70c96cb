import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { filledCells, type Sheet } from '@/domain/import/grid';
import { inMegabytes, MAX_FILE_BYTES } from '@/domain/import/limits';
import type { Watcher } from '@/domain/pace';
import { ok, refuse, type Result } from '@/domain/problem';

import { readDelimited } from './read-delimited';
import { detectEncoding } from './text-encoding';

export interface SourceFile {
  name: string;
  bytes: Uint8Array;
}

export interface ReadFile {
  sheets: Sheet[];
  /** Of a text file. */
  encoding?: string;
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

/** SheetJS is large, and a CSV file does not need it. */
const workbooks = (): Promise<typeof import('./read-workbook')> => import('./read-workbook');

function withRows(sheets: Result<Sheet[]>, encoding?: string): Result<ReadFile> {
  if (!sheets.ok) return sheets;
  const filled = sheets.value.filter(({ rows }) => rows.some((row) => filledCells(row).length > 0));
  return filled.length > 0 ? ok({ sheets: filled, encoding }) : refuse({ code: 'fileEmpty' });
}

/** A file's sheets. Its content says what it is, since programs save text and web pages as ".xls". */
export async function readFile(
  { name, bytes }: SourceFile,
  { encoding: chosen, ...watcher }: Watcher & { encoding?: string } = {},
): Promise<Result<ReadFile>> {
  if (bytes.length > MAX_FILE_BYTES)
    return refuse({ code: 'pickedFileTooLarge', limitMb: inMegabytes(MAX_FILE_BYTES) });
  const startsWith = (signature: number[]): boolean => signature.every((byte, at) => bytes[at] === byte);
  if (startsWith(ZIP)) return withRows(await (await workbooks()).readZippedWorkbook(bytes, watcher));
  if (OLD_EXCEL.some(startsWith)) return withRows(await (await workbooks()).readWorkbook([bytes], watcher));

  const { encoding, sure } = chosen ? { encoding: chosen, sure: true } : detectEncoding(bytes);
  const text = legacyHookDecode(bytes, encoding);
  const start = text.slice(0, SAMPLE_BYTES);
  const isBinary = (start.match(CONTROL_BYTES)?.length ?? 0) > 1 + start.length * MOST_CONTROLS;
  if (isBinary || NO_TABLE.test(start)) return refuse({ code: 'notATable' });
  if (!sure) return refuse({ code: 'whichEncoding', likeliest: encoding, field: 'encoding' });
  const sheets = MARKUP.test(start)
    ? await (await workbooks()).readWorkbook([text.trimStart()], watcher)
    : await readDelimited(text, name, watcher);
  return withRows(sheets, encoding);
}
