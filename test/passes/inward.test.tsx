import { getRecord } from '@/data/records/records';
import { undoRecord } from '@/data/records/undo';
import { recordInward } from '@/data/records/inward';

import { launch, press, see, TABLET, type } from '../support/app';
import { addItem, issue, must, passValues, stockOf } from '../support/books';
import { addLine, draftsIn, eventually, freshBooks, resume, scan } from './steps';
import { latestRecord } from './latest-record';

test('an inward note is left as a draft, resumed, scanned and recorded in its own series', async () => {
  const books = await freshBooks();
  const bolt = await addItem(books, { sku: 'Bolt', barcode: '890123' });
  const wire = await addItem(books, { sku: 'Wire', unit: 'kg', opening: '1' });
  await launch(TABLET);
  await press('More');
  await press(/Goods inward$/);
  await type('Supplier name', 'Steel mill');
  await type('Supplier’s document number', 'INV-88');
  await press('Back');
  await resume('Steel mill');
  await press('Next');
  await addLine('Wire', '1.005');
  await scan('890123');
  await scan('bolt');
  await scan('555000');
  await see('No item has the code 555000.');
  await press('Next');
  await see('Left out, because no item has the code: 555000');
  await press('Record');

  await eventually(async () => expect(await stockOf(books, wire)).toBe('2.005'));
  expect(await stockOf(books, bolt)).toBe('2');
  expect(await books.read(latestRecord)).toMatchObject({ number: 'GRN-00001', reference: 'INV-88' });
  expect(await draftsIn(books)).toEqual([]);
});

test('cancelling is refused, naming the item, while its stock has left', async () => {
  const books = await freshBooks();
  const bolt = await addItem(books, { sku: 'Bolt' });
  const nut = await addItem(books, { sku: 'Nut' });
  const { id } = must(
    await books.write(
      recordInward,
      passValues([
        [bolt, 10],
        [nut, 10],
      ]),
    ),
  );
  await issue(books, [[nut, 3]]);

  expect(await books.write(undoRecord, { id, reason: 'Wrong supplier' })).toMatchObject({
    problems: [{ code: 'overStock', item: 'Nut', available: 7000, wanted: 10_000 }],
  });
  expect(await books.read(getRecord, id)).toMatchObject({ status: 'issued' });
  expect(await stockOf(books, bolt)).toBe('10');

  must(await books.write(recordInward, passValues([[nut, 3]])));
  must(await books.write(undoRecord, { id, reason: 'Wrong supplier' }));
  expect(await books.write(undoRecord, { id, reason: 'Again' })).toMatchObject({
    problems: [{ code: 'alreadyCancelled' }],
  });
  expect([await stockOf(books, bolt), await stockOf(books, nut)]).toEqual(['0', '0']);
});
