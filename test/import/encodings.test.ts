import { readFile } from '@/documents/tables/read-file';

import { must } from '../support/books';

const ENGLISH = Array.from({ length: 40 }, (_, n) => `A${n},Stainless steel washer and the nut,5\n`).join('');

test.each([
  ['UTF-8', 'Café', Buffer.from('Café')],
  ['Windows-1252', 'Türgriff groß', Buffer.from('Türgriff groß', 'latin1')],
  ['Windows-1251', 'Болт оцинкованный', Buffer.from('c1eeebf220eef6e8edeaeee2e0ededfbe9', 'hex')],
])('one name in %s among many English ones is read as it was written', async (_, name, written) => {
  const bytes = Buffer.concat([Buffer.from(`SKU,Name,Quantity\n${ENGLISH}B,`), written, Buffer.from(',1\n')]);
  const { sheets } = must(await readFile({ name: 'stock.csv', bytes }));
  expect(sheets[0]!.rows).toContainEqual(['B', name, '1']);
});
