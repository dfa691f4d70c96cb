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
  ['Windows-1252', 'Türgriff groß', '54fc7267726966662067726fdf'],
  ['Windows-1250', 'Młotek Śruba', '4db36f74656b208c72756261'],
  [
    'Windows-1252',
    'Türgriff groß Dübel Größe Öl Säge Kühlmittel Füße',
    '54fc7267726966662067726fdf2044fc62656c204772f6df6520d66c2053e46765204bfc686c6d697474656c2046fcdf65',
  ],
  ['Windows-1252', 'Größe', '4772f6df65'],
  ['Windows-1252', 'Tile 25 m² ½ inch', '54696c65203235206db220bd20696e6368'],
  [
    'Windows-1251',
    'Артикул Наименование Остаток Болт Гайка шт',
    'c0f0f2e8eaf3eb20cde0e8ece5edeee2e0ede8e520cef1f2e0f2eeea20c1eeebf220c3e0e9eae020f8f2',
  ],
  [
    'GBK',
    '六角螺栓 不锈钢垫片 水泥 电缆 个 箱',
    'c1f9bdc7c2ddcba820b2bbd0e2b8d6b5e6c6ac20cbaec4e020b5e7c0c220b8f620cfe4',
  ],
])('in %s, %s among many English names is read as it was written', async (_, name, hex) => {
  const { sheets } = must(await readFile(listWith(Buffer.from(hex, 'hex'))));
  expect(sheets[0]!.rows).toContainEqual(['B', name, '1']);
});

test.each([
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
])('in %s, %s is too little to go by: it asks, and offers the right reading', async (encoding, name, hex) => {
  const file = listWith(Buffer.from(hex, 'hex'));
  expect(problemsOf(await readFile(file))).toMatchObject([{ code: 'whichEncoding' }]);
  expect(readingsOf(file.bytes, 'windows-1252')).toContainEqual({ encoding, glimpse: name });
  expect(must(await readFile(file, { encoding })).sheets[0]!.rows).toContainEqual(['B', name, '1']);
});

const legacy = (rows: string[]) => ({
  name: 'stock.csv',
  bytes: Buffer.from(['SKU;Name;Notes', ...rows.map((row, n) => `A${n};${row}`)].join('\r\n'), 'latin1'),
});

test('no-break spaces alone raise no question', async () => {
  const { sheets } = must(await readFile(legacy(['Drill;\xa0\xa0', 'Claw\xa0hammer;'])));
  expect(sheets[0]!.rows[2]![1]).toBe('Claw\u00a0hammer');
});

test('the words that are shown pass over no-break spaces', () => {
  const { bytes } = legacy([...Array(30).fill('Drill;12\xa0500'), '\xc3\xe0\xe9\xea\xe0;']);
  expect(readingsOf(bytes, 'windows-1252')).toContainEqual({ encoding: 'windows-1251', glimpse: 'Гайка' });
});

test('the words that are shown tell the readings apart, however late they come', () => {
  const alike = ['Çekiç', 'Kürek', 'Çelik', 'Törpü', 'Çivi', 'Süpürge'].map((name) => `${name};`);
  const readings = readingsOf(legacy([...alike, 'C\xfdvata;']).bytes, 'windows-1252');
  const glimpseOf = (wanted: string) => readings.find(({ encoding }) => encoding === wanted)?.glimpse;
  expect(glimpseOf('windows-1254')).toContain('Cıvata');
  expect(glimpseOf('windows-1252')).toContain('Cývata');
});

test.each([
  [
    'Polish',
    'windows-1250',
    '4db36f74656b,8c72756261,4e616b72ea746b61,506f646bb361646b61,af6172f3776b61,57b9bf',
    'Młotek',
  ],
  ['Arabic', 'windows-1256', 'e3d3e3c7d1,d5c7e3e6e1c9,dfc7c8e120dfe5d1c8c7c1,dde1cad120d2edca', 'مسمار'],
])('a few %s names, many times over, are read right or asked about', async (_, encoding, hex, first) => {
  const names = hex.split(',').map((name) => Buffer.from(name, 'hex').toString('latin1'));
  const file = legacy(Array.from({ length: 400 }, (_, n) => `${names[n % names.length]} ${n};`));
  const read = await readFile(file);
  const { sheets } = must(read.ok ? read : await readFile(file, { encoding }));
  expect(sheets[0]!.rows[1]![1]).toBe(`${first} 0`);
});
