import { screen } from '@testing-library/react-native';

import { launch, see } from '../support/app';
import { addItem } from '../support/books';
import { changeTo, enterAt, keyIn, later } from '../support/keys';
import { addLine, eventually, field, freshBooks, startPass } from './steps';

async function openItems() {
  const books = await freshBooks();
  for (const sku of ['A1', 'B2', 'A1B2']) await addItem(books, { sku, name: `Part ${sku}`, opening: '9' });
  await launch();
  await startPass();
  const box = await field('Search or scan items');
  /** Each text is what the phone's field holds after one more key. */
  const keys = async (...texts: string[]) => {
    for (const text of texts) await changeTo(box, text, later(5));
  };
  return { books, box, keys, enter: (after = 5) => enterAt(box, later(after)) };
}

test('a scan that arrives before the phone has emptied the box is read on its own', async () => {
  const { keys, enter } = await openItems();
  await keys('A', 'A1');
  await enter();
  await keys('A1B', 'A1B2');
  await enter();
  await keys('B', 'B2');
  await enter();
  await eventually(async () => expect(await field('Quantity of Part B2')).toHaveDisplayValue('2'));
  expect(await field('Quantity of Part A1')).toHaveDisplayValue('1');
  expect(screen.queryByLabelText('Quantity of Part A1B2')).toBeNull();
});

test('Enter after a search keeps several matches on show, and takes the only one', async () => {
  const { box, keys, enter, books } = await openItems();
  await addItem(books, { sku: 'Z-9', name: 'Zinc' });
  await keys('part');
  await see('Matches for “part”');
  await enter(1000);
  await eventually(() => expect(box).toHaveDisplayValue('part'));
  await keys('zin');
  await see('Matches for “zin”');
  await enter(1000);
  expect(await field('Quantity of Zinc')).toHaveDisplayValue('');
});

test('a scan behind a search left in the box is read alone, unless the two make a code', async () => {
  const { keys, enter, books } = await openItems();
  for (const sku of ['BLT-10', 'XBLT-10']) await addItem(books, { sku, opening: '9' });
  for (const left of ['part', 'X']) {
    await keys(left);
    later(1000);
    await keys(`${left}BLT`, `${left}BLT-10`);
    await enter();
  }
  expect(await field('Quantity of XBLT-10')).toHaveDisplayValue('1');
  expect(await field('Quantity of BLT-10')).toHaveDisplayValue('1');
});

test('a short or unknown code behind a search left in the box is read alone', async () => {
  const { box, books } = await openItems();
  await addItem(books, { sku: '550', name: 'Zinc', opening: '9' });
  await keyIn(box, { before: 'part', keys: '550' });
  await keyIn(box, { before: 'part', keys: '550', gap: 100 });
  await eventually(async () => expect(await field('Quantity of Zinc')).toHaveDisplayValue('2'));
  await keyIn(box, { before: 'part', keys: '5012345678900' });
  await see('No item has the code 5012345678900.');
});

test.each([0, 1000])(
  'a search that ends in another item’s code, with Enter %i ms later, is still a search',
  async (wait) => {
    const { box, books } = await openItems();
    await addItem(books, { sku: 'M10', name: 'Nut', opening: '9' });
    await addItem(books, { sku: 'B-7', name: 'Bolt M10', opening: '9' });
    await changeTo(box, 'bolt ', later(1000));
    await changeTo(box, 'bolt m10', later(1000));
    await see('Matches for “bolt m10”');
    await enterAt(box, later(wait));
    expect(await field('Quantity of Bolt M10')).toHaveDisplayValue('');
    expect(screen.queryByLabelText('Quantity of Nut')).toBeNull();
  },
);

test('an unknown code of three digits, scanned into a quantity, is offered as a new item', async () => {
  await openItems();
  await addLine('Part A1', '');
  const quantity = await field('Quantity of Part A1');
  await keyIn(quantity, { keys: '550' });
  await see('No item has the code 550.');
  expect(quantity).toHaveDisplayValue('');
});
