import { findingsOf, itemsOf, plan } from './support';

const list = (...rows: string[]) => ['SKU,Name,Qty,Unit,Barcode,Min', ...rows].join('\n');

test('reads units however they are spelled, also after the quantity', async () => {
  const planned = await plan(
    list('A,a,1,Nos.', 'B,b,2.5,KGS', 'C,c,3,Ltr', 'D,d,12 kg', 'E,e,,PCS', 'F,f,-,Bags', 'G,g,2.5'),
  );
  expect(itemsOf(planned).map((item) => item.slice(4))).toEqual([
    '1 pcs',
    '2.5 kg',
    '3 litre',
    '12 kg',
    '0 pcs',
    '0 Bags',
    '2.5 unit',
  ]);
  expect(findingsOf(planned)).toEqual(['8 repaired unitAssumed']);
});

test.each([
  ['A,a,10000000', 'tooLarge'],
  ['A,a,1e3', 'notANumber'],
  ['A,a,1.25E+03', 'notANumber'],
  ['A,a,3 Jan', 'notANumber'],
  ['A,a,5 kg,box', 'unitsDiffer'],
  ['A,,5', 'noName'],
  ['#N/A,a,5', 'cellError'],
  ['8.90123E+12,a,5', 'lostDigits'],
  ['A,Bolt, long,5,pcs,,1', 'extraCells'],
])('refuses %s as %s, and takes the rest', async (row, code) => {
  const planned = await plan(list('Z,z,1', '', row));
  expect(findingsOf(planned)).toEqual([`4 refused ${code}`]);
  expect(itemsOf(planned)).toEqual(['Z|z|1 pcs']);
});

test.each([
  ['A,a,-1', '0 pcs', 'belowZero'],
  ['A,a,(1)', '0 pcs', 'belowZero'],
  ['A,a,(-)4 Kgs', '0 kg', 'belowZero'],
  ['A,a,1.0005,kg', '1.001 kg', 'rounded'],
  ['A,a,"1,200.23449",kg', '1200.234 kg', 'rounded'],
  ['A,a,2.5,pcs', '2.5 unit', 'unitAssumed'],
  ['A,a,2.5,BOX', '2.5 boxes', 'unitAssumed'],
  [`${'A'.repeat(41)},a,5`, '5 pcs', 'skuRepaired'],
])('repairs %s to %s', async (row, stock, code) => {
  const planned = await plan(list(row));
  expect([itemsOf(planned)[0]?.split('|')[2], findingsOf(planned)]).toEqual([stock, [`2 repaired ${code}`]]);
});

test('an item whose rows are in two units is refused whole', async () => {
  expect(findingsOf(await plan(list('A,Sand,1,kg', 'A,Sand,1,box')))).toEqual([
    '2 refused otherRowRefused',
    '3 refused repeatUnit',
  ]);
});

test('leaves out a bad optional cell, and says so', async () => {
  const planned = await plan(list('A,a,1,,8.9E+12,5', 'B,b,1,,77,lots', 'C,c,1,,77,5', 'D,d,1,,a,5'));
  expect(planned.items.map(({ item }) => item.barcode)).toEqual(['', '77', '', '']);
  expect(findingsOf(planned)).toEqual([
    '2 repaired lostDigits',
    '3 repaired notANumber',
    '4 repaired duplicateBarcode',
    '5 repaired duplicateBarcode',
  ]);
});

test('a barcode is left out where another item has the same bars with a leading zero', async () => {
  const planned = await plan(list('A,a,1,,036000291452', 'B,b,1,,0036000291452'));
  expect(findingsOf(planned)).toEqual(['3 repaired duplicateBarcode']);
});

test('repairs SKUs, but never into another code', async () => {
  const planned = await plan(list('K # 1,a,1', 'M 1,b,2', 'M-1,c,3', 'N 1,d,4', 'N#1,e,5', 'k # 1,a,6'));
  expect(itemsOf(planned)).toEqual(['K-1|a|7 pcs', 'M-1|c|3 pcs']);
  expect(findingsOf(planned)).toEqual([
    '2 repaired skuRepaired',
    '3 refused skuCollision',
    '5 refused skuCollision',
    '6 refused skuCollision',
    '7 merged addedUp',
  ]);
});

test('adds up repeats unless told not to, and flags other names', async () => {
  const file = list('A,Sand,0.1,kg', 'a,sand,0.2', 'A,Grit,1,Kgs');
  const planned = await plan(file);
  expect(itemsOf(planned)).toEqual(['A|Sand|1.3 kg']);
  expect(findingsOf(planned)).toEqual(['3 merged addedUp', '4 merged addedUpRenamed']);
  expect(itemsOf(await plan(file, { addUp: false }))).toEqual(['A|Sand|0.1 kg']);
});

test('skips totals and titles, but not an oil called Total', async () => {
  const rows = [
    'Oils',
    'Total Quartz 5W30,4,9',
    'Gear oil,6,9',
    'Total oils,10',
    'Total Rubia,2,9',
    'Grand total,12',
    ',12',
    'Checked by Asha',
  ];
  const planned = await plan(['Item,Qty,Price', ...rows].join('\n'));
  expect(planned.items.map(({ item }) => item.name)).toEqual([
    'Total Quartz 5W30',
    'Gear oil',
    'Total Rubia',
  ]);
  expect(findingsOf(planned).filter((finding) => finding.includes('skipped'))).toEqual([
    '2 skipped groupRow',
    '5 skipped totalRow',
    '7 skipped totalRow',
    '8 skipped totalRow',
    '9 skipped captionRow',
  ]);
});
