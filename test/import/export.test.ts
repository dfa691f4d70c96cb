import { read, utils } from '@e965/xlsx';

import { historyTable, movementsTable } from '@/common/tables/list-tables';
import type { Table } from '@/spreadsheets/table';
import { tableFile } from '@/spreadsheets/table-file';

import { addItem, issue, must, setUpBusiness } from '../support/books';
import { openNodeBooks } from '../support/node-books';

const table: Table = { columns: [{ heading: 'Text', type: 'text' }], pages: () => [[['a']]] };

test('a table too long for a sheet is refused, and a cancelled one stops', async () => {
  const page = new Array(1_048_576).fill(['a']);
  const long = { columns: table.columns, pages: () => [page] };
  expect(await tableFile(long, { name: 'Long', format: 'xlsx' })).toMatchObject({
    problems: [{ code: 'sheetTooLong' }],
  });
  const running = new AbortController();
  running.abort();
  expect(await tableFile(long, { name: 'Long', format: 'csv', signal: running.signal })).toMatchObject({
    problems: [{ code: 'stopped' }],
  });
});

test('no sheet is named History, which Excel reserves', async () => {
  const { name, bytes } = must(await tableFile(table, { name: 'History', format: 'xlsx' }));
  expect([name, read(bytes).SheetNames]).toEqual(['History.xlsx', ['History 1']]);
});

test('movements and the filtered History export their rows', async () => {
  const { books } = await openNodeBooks();
  await setUpBusiness(books);
  const wire = await addItem(books, { sku: 'WIRE', unit: 'kg', opening: '10' });
  await issue(books, [[wire, 2.5]], { partyName: 'Workshop' });
  await issue(books, [[wire, 1]], { partyName: 'East depot' });
  const rowsOf = async (source: Table) => {
    const { bytes } = must(await tableFile(source, { name: 'List', format: 'xlsx' }));
    return utils.sheet_to_json(read(bytes).Sheets.List!);
  };
  expect(await rowsOf(await movementsTable(books, wire, 'kg'))).toMatchObject([
    { Change: -1, Balance: 6.5, Number: 'GP-00002' },
    { Change: -2.5, Balance: 7.5, 'Receiver or supplier': 'Workshop' },
    { Type: 'Opening stock', Change: 10 },
  ]);
  expect(await rowsOf(await historyTable(books, { search: 'workshop' }))).toMatchObject([
    { Number: 'GP-00001', Lines: 1 },
  ]);
});
