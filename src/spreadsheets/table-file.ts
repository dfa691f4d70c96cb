import { pacer, type Watcher } from '@/domain/pace';
import { ok, refuse, type Result } from '@/domain/problem';
import { locale } from '@/i18n/locale';

import { csvWriter } from './csv';
import type { Table } from './table';
import { xlsxWriter } from './xlsx';

export type TableFormat = 'csv' | 'xlsx';

export interface TableFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

const STEP_ROWS = 250;

function joined(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let at = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, at);
    at += chunk.length;
  }
  return bytes;
}

/** The table as a file. Screens import this on demand, to keep its libraries off the start-up path. */
export async function tableFile(
  table: Table,
  { name, format, ...watcher }: { name: string; format: TableFormat } & Watcher,
): Promise<Result<TableFile>> {
  const writer =
    format === 'csv' ? csvWriter(table.columns, locale().decimalMark) : await xlsxWriter(table.columns, name);
  const tooLong = refuse({ code: 'sheetTooLong', max: writer.maxRows });
  if ((table.rowCount ?? 0) > writer.maxRows) return tooLong;

  const pace = pacer(watcher);
  let written = 0;
  for await (const page of table.pages()) {
    if (written + page.length > writer.maxRows) return tooLong;
    let from = 0;
    do {
      const rows = page.slice(from, (from += STEP_ROWS));
      if (rows.length > 0) writer.add(rows);
      const going = await pace((written += rows.length));
      if (!going.ok) return going;
    } while (from < page.length);
  }
  return ok({ name: `${name}.${format}`, mimeType: writer.mimeType, bytes: joined(writer.end()) });
}
