import { readFile } from '@/spreadsheets/read-file';
import { readingsOf } from '@/spreadsheets/text-encoding';
import { problemsOf } from '@/domain/problem';

import { must } from '../support/books';

const ENGLISH = Array.from({ length: 40 }, (_, n) => `A${n},Stainless steel washer and the nut,5\n`).join('');
const listWith = (name: Buffer) => ({
  name: 'stock.csv',
  bytes: Buffer.concat([Buffer.from(`SKU,Name,Quantity\n${ENGLISH}B,`), name, Buffer.from(',1\n')]),
});

test.each([
  ['UTF-8', 'Café', '436166c3a9'],
  ['UTF-8', 'Thüringer', '5468c3bc72696e676572'],
  ['UTF-8', 'हाथ', 'e0a4b9e0a4bee0a4a5'],
  ['UTF-8', '螺', 'e89eba'],
])('in %s, %s among many English names is read as it was written', async (_, name, hex) => {
  const { sheets } = must(await readFile(listWith(Buffer.from(hex, 'hex'))));
  expect(sheets[0]!.rows).toContainEqual(['B', name, '1']);
});

test.each([
  ['windows-1252', 'Größe', '4772f6df65'],
  ['gb18030', '个', 'b8f6'],
  ['gb18030', '螺栓 垫片 水泥', 'c2ddcba820b5e6c6ac20cbaec4e0'],
  ['gb18030', 'PVC管', '505643b9dc'],
  ['big5', '螺絲', 'c1b3b5b7'],
  ['shift_jis', 'ボルト', '837b838b8367'],
  ['windows-1251', 'шт', 'f8f2'],
  ['windows-1251', 'Гайка М8', 'c3e0e9eae020cc38'],
  ['ibm866', 'Болт оцинкованный', '81aeabe220aee6a8adaaaea2a0adadeba9'],
  ['windows-1256', 'مسمار', 'e3d3e3c7d1'],
  ['windows-1250', 'Młotek', '4db36f74656b'],
  ['windows-1253', 'Βίδα', 'c2dfe4e1'],
  ['euc-kr', '너트', 'b3cac6ae'],
  ['windows-1254', 'Cıvata', '43fd76617461'],
  ['macintosh', 'Türgriff', '549f726772696666'],
])('in %s, %s raises the question, which offers the right reading', async (encoding, name, hex) => {
  const file = listWith(Buffer.from(hex, 'hex'));
  expect(problemsOf(await readFile(file))).toMatchObject([{ code: 'whichEncoding' }]);
  expect(readingsOf(file.bytes)).toContainEqual({
    encoding,
    glimpse: expect.stringContaining(name.split(' ')[0]!),
  });
  expect(must(await readFile(file, { encoding })).sheets[0]!.rows).toContainEqual(['B', name, '1']);
});

const legacy = (rows: string[]) => ({
  name: 'stock.csv',
  bytes: Buffer.from(['SKU;Name;Notes', ...rows.map((row, n) => `A${n};${row}`)].join('\r\n'), 'latin1'),
});

test('the library’s guess comes first', () => {
  const names = 'c0f0f2e8eaf3eb20cde0e8ece5edeee2e0ede8e520cef1f2e0f2eeea20c1eeebf220c3e0e9eae020f8f2';
  expect(readingsOf(listWith(Buffer.from(names, 'hex')).bytes)[0]?.encoding).toBe('windows-1251');
});

test('the words that are shown pass over no-break spaces', () => {
  const { bytes } = legacy([...Array(30).fill('Drill;12\xa0500'), '\xc3\xe0\xe9\xea\xe0;']);
  expect(readingsOf(bytes)).toContainEqual({
    encoding: 'windows-1251',
    glimpse: expect.stringMatching(/Гайка/),
  });
});

test('the words that are shown tell the readings apart, however late they come', () => {
  const alike = ['Çekiç', 'Kürek', 'Çelik', 'Törpü', 'Çivi', 'Süpürge'].map((name) => `${name};`);
  const readings = readingsOf(legacy([...alike, 'C\xfdvata;']).bytes);
  const glimpseOf = (wanted: string) => readings.find(({ encoding }) => encoding === wanted)?.glimpse;
  expect(glimpseOf('windows-1254')).toContain('Cıvata');
  expect(glimpseOf('windows-1252')).toContain('Cývata');
});
