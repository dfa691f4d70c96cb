import { screen } from '@testing-library/react-native';

import { t } from '@/i18n/t';

import { addGoods, BOLTS, held, LEVELS, SYRUP } from '../passes/goods';
import { addLine, eventually, field, freshBooks, startPass } from '../passes/steps';
import { launch, press, see } from '../support/app';
import { changeTo, keyIn, later, scanInto } from '../support/keys';

test('Receive stock takes the batch of a GS1 code that lands in Quantity, and no other item’s code', async () => {
  const books = await freshBooks();
  const id = await addGoods(books, SYRUP);
  await addGoods(books, BOLTS);
  await launch();
  for (const name of [/^Syrup/, 'Receive stock']) await press(name);
  await keyIn(await field('Quantity'), { keys: 'BLT-1' });
  await see(t('scanning.notHere'));
  await keyIn(await field('Quantity'), { before: '12', keys: ']d2010501234567890010D' });
  await eventually(() => screen.getByDisplayValue('D'));
  await press('Save');
  await eventually(async () => expect(await held(books, id)).toEqual({ A: 40, B: 25, C: 10, D: 12 }));
});

test('a scan that begins in a dialog and ends after it has closed arrives whole', async () => {
  const books = await freshBooks();
  await addGoods(books, SYRUP);
  await addGoods(books, { name: 'Washer', sku: 'AB-1234', opening: '5' });
  await addGoods(books, { name: 'Pin', sku: '1234', opening: '5' });
  await launch();
  await startPass();
  await addLine('Syrup', '1');
  await press('Choose batches: Syrup');
  const unseen = screen.container
    .queryAll(({ type, props }) => type === 'TextInput' && props.tabIndex === -1)
    .at(-1);
  later(2000);
  for (const text of ['A', 'AB', 'AB-']) await changeTo(unseen, text, later(5));
  await press('Close');
  await keyIn(await field('Search or scan items'), { keys: '1234', pause: 0 });
  expect(await field('Quantity of Washer')).toHaveDisplayValue('1');
  expect(screen.queryByLabelText('Quantity of Pin')).toBeNull();
});

test('Labels finds an item by its serial number', async () => {
  await addGoods(await freshBooks(), LEVELS);
  await launch();
  for (const name of [/^Level/, 'Labels']) await press(name);
  await scanInto(await field(t('printing.labels.search')), 'L2');
  expect(await see('Print 2 labels')).toHaveLength(1);
});
