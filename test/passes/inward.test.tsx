import { getDocument } from '@/data/documents';
import { cancelInward, recordInward } from '@/data/inward';

import { launch, press, see, TABLET, type } from '../support/app';
import { addItem, issue, must, passValues, stockOf } from '../support/books';
import { addLine, draftsIn, eventually, freshStore, resume, scan } from './steps';

test('an inward note is left as a draft, resumed, scanned and recorded in its own series', async () => {
  const store = await freshStore();
  const bolt = await addItem(store, { sku: 'Bolt', barcode: '890123' });
  const wire = await addItem(store, { sku: 'Wire', unit: 'kg', opening: '1' });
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

  await eventually(async () => expect(await stockOf(store, wire)).toBe('2.005'));
  expect(await stockOf(store, bolt)).toBe('2');
  expect(await store.read(getDocument, 1)).toMatchObject({ number: 'GRN-00001', reference: 'INV-88' });
  expect(await draftsIn(store)).toEqual([]);
});

test('cancelling is refused, naming the item, while its stock has left', async () => {
  const store = await freshStore();
  const bolt = await addItem(store, { sku: 'Bolt' });
  const nut = await addItem(store, { sku: 'Nut' });
  const { id } = must(
    await store.write(
      recordInward,
      passValues([
        [bolt, 10],
        [nut, 10],
      ]),
    ),
  );
  await issue(store, [[nut, 3]]);

  expect(await store.write(cancelInward, { id, reason: 'Wrong supplier' })).toMatchObject({
    problems: [{ code: 'overStock', item: 'Nut', available: 7000, wanted: 10_000 }],
  });
  expect(await store.read(getDocument, id)).toMatchObject({ status: 'issued' });
  expect(await stockOf(store, bolt)).toBe('10');

  must(await store.write(recordInward, passValues([[nut, 3]])));
  must(await store.write(cancelInward, { id, reason: 'Wrong supplier' }));
  expect(await store.write(cancelInward, { id, reason: 'Again' })).toMatchObject({
    problems: [{ code: 'alreadyCancelled' }],
  });
  expect([await stockOf(store, bolt), await stockOf(store, nut)]).toEqual(['0', '0']);
});
