import Papa from 'papaparse';

import type { Table } from '@/spreadsheets/table';
import { tableFile } from '@/spreadsheets/table-file';

import { must } from './books';

/** The table as its CSV file reads back: an object for each row, by heading. */
export async function csvRows(table: Table | Promise<Table>) {
  const { bytes } = must(await tableFile(await table, { name: 'test', format: 'csv' }));
  const text = new TextDecoder().decode(bytes).trim();
  return Papa.parse<Record<string, string>>(text, { header: true }).data;
}
