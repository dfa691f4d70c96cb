import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

import { filledCells, type Sheet } from '@/domain/import/grid';
import { inMegabytes, MAX_FILE_BYTES, MAX_UNPACKED_BYTES } from '@/domain/import/limits';
import type { Watcher } from '@/domain/pace';
import { ok, refuse, type Result } from '@/domain/problem';

import { readDelimited } from './read-delimited';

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
const CELL_ENDS = new Set([...',;\t\r\n'].map((mark) => mark.charCodeAt(0)));
const SPACE = 0x20;
/** chardet's score for an encoding that the bytes only fail to rule out. */
const MERELY_POSSIBLE = 10;

/** Reads only the zip's directory. */
async function checkUnpackedSize(bytes: Uint8Array): Promise<Result<void>> {
  const { unzipSync } = await import('fflate');
  let size = 0;
  try {
    unzipSync(bytes, { filter: ({ originalSize }) => (size += originalSize) < 0 });
  } catch {
    return refuse({ code: 'workbookDamaged' });
  }
  return size > MAX_UNPACKED_BYTES
    ? refuse({ code: 'unpacksTooLarge', limitMb: inMegabytes(MAX_UNPACKED_BYTES) })
    : ok();
}

/** Some of the cells that go beyond ASCII. Among many English ones, a few Russian names would be read as accents. */
function tellingCells(bytes: Uint8Array): Uint8Array {
  const sample: number[] = [];
  let [start, telling] = [0, false];
  for (let at = 0; at <= bytes.length && sample.length < SAMPLE_BYTES; at++) {
    const byte = bytes[at];
    if (byte === undefined || CELL_ENDS.has(byte)) {
      if (telling) sample.push(...bytes.subarray(start, Math.min(at, start + SAMPLE_BYTES)), SPACE);
      [start, telling] = [at + 1, false];
    } else telling ||= byte > 0x7f;
  }
  return Uint8Array.from(sample);
}

function detectEncoding(bytes: Uint8Array): string {
  const sample = tellingCells(bytes);
  if (sample.length === 0) return 'utf-8';
  const likeliest = analyse(sample).find(({ confidence }) => confidence > MERELY_POSSIBLE);
  return normalizeEncoding(likeliest?.name ?? '') ?? 'windows-1252';
}

/** SheetJS is large, and a CSV file does not need it. */
async function readWorkbook(source: Uint8Array | string, watcher: Watcher): Promise<Result<Sheet[]>> {
  return (await import('./read-workbook')).readWorkbook(source, watcher);
}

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
  if (startsWith(ZIP)) {
    const size = await checkUnpackedSize(bytes);
    return size.ok ? withRows(await readWorkbook(bytes, watcher)) : size;
  }
  if (OLD_EXCEL.some(startsWith)) return withRows(await readWorkbook(bytes, watcher));

  const encoding = chosen ?? detectEncoding(bytes);
  const text = legacyHookDecode(bytes, encoding);
  const start = text.slice(0, SAMPLE_BYTES);
  const isBinary = (start.match(CONTROL_BYTES)?.length ?? 0) > 1 + start.length * MOST_CONTROLS;
  if (isBinary || NO_TABLE.test(start)) return refuse({ code: 'notATable' });
  const sheets = MARKUP.test(start)
    ? await readWorkbook(text.trimStart(), watcher)
    : await readDelimited(text, name, watcher);
  return withRows(sheets, encoding);
}
