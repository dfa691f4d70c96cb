import { screen } from '@testing-library/react-native';

import { startCount } from '@/data/counts/counts';
import { archiveItem, updateItem } from '@/data/items/items';
import { adjustStock } from '@/data/items/stock';
import { undoRecord } from '@/data/records/undo';
import { EMPTY_ITEM } from '@/domain/items/item';

import { eventually, field, freshBooks } from '../passes/steps';
import { launch, press, see, type } from '../support/app';
import { addItem, issue, must, stockOf } from '../support/books';
import { keyIn, scanInto } from '../support/keys';

const scan = async (code: string) => scanInto(await field('Search or scan an item'), code);

async function count(sku: string, figure: string) {
  await keyIn(await field('Search or scan an item'), { keys: sku, gap: 150 });
  await type('Counted quantity', figure);
  await press('Save');
  await see(`${figure} pcs`);
}

/** An open count of bolts, with this many in the books, and 5 nuts. */
async function counting(opening: string, before = async (_books, _bolt): Promise<unknown> => null) {
  const books = await freshBooks();
  const bolt = await addItem(books, { sku: 'BLT-1', name: 'Bolt', category: 'Fasteners', opening });
  const nut = await addItem(books, { sku: 'NUT-1', name: 'Nut', category: 'Fasteners', opening: '5' });
  await before(books, bolt);
  must(await books.write(startCount, { categoryId: 1, hideBook: false }));
  await launch();
  await press('Stock counts');
  await press(/^Fasteners/);
  return {
    books,
    bolt,
    nut,
    /** Leaves the count, lets something happen, and comes back. */
    async meanwhile(event: () => Promise<unknown>) {
      await press('Back');
      await event();
      await press(/^Fasteners/);
    },
    async post() {
      await press('Post count');
      await press('Post');
      await see('CNT-00001');
      return stockOf(books, bolt);
    },
  };
}

test('book 100; count 90; issue 20; post: 70', async () => {
  const { books, bolt, meanwhile, post } = await counting('100');
  await count('BLT-1', '90');
  await meanwhile(() => issue(books, [[bolt, 20]]));
  await press('Review differences');
  await see('Stock now 80, after posting 70 pcs');
  await see('Moved since counted');
  expect(await post()).toBe('70');
});

test('book 10; scan 9; issue 4; scan once more: Count again', async () => {
  const { books, bolt, meanwhile, post } = await counting('10');
  for (let scans = 0; scans < 9; scans++) await scan('BLT-1');
  await see('Last scan: Bolt, now 9 pcs');
  await meanwhile(() => issue(books, [[bolt, 4]]));
  await scan('BLT-1');
  await see(/^Not counted. The stock of Bolt has changed/);
  await see('0 of 2 counted');
  await press('Count again');
  for (let scans = 0; scans < 6; scans++) await scan('BLT-1');
  await see('Last scan: Bolt, now 6 pcs');
  await press('Review differences');
  expect(await post()).toBe('6');
});

test('book 67; count 60; Adjust sets 60; post: 60', async () => {
  const { books, bolt, nut, meanwhile, post } = await counting('67');
  await count('BLT-1', '60');
  await count('NUT-1', '4');
  await meanwhile(async () =>
    must(await books.write(adjustStock, { itemId: bolt, mode: 'set', quantity: '60', reason: 'Short' })),
  );
  await press('Review differences');
  await see(/^Items to count again: 1/);
  await see('Stock stays 60 pcs');
  expect(await post()).toBe('60');
  expect(await stockOf(books, nut)).toBe('4');
});

test('book 100; a pass for 30 never leaves; count 100; cancel the pass; post: 100', async () => {
  let pass;
  const { books, meanwhile, post } = await counting(
    '100',
    async (books, bolt) => (pass = await issue(books, [[bolt, 30]])),
  );
  await count('BLT-1', '100');
  await meanwhile(async () => must(await books.write(undoRecord, { id: pass.id, reason: 'Never left' })));
  await press('Review differences');
  await see('Stock stays 100 pcs');
  expect(screen.getByRole('button', { name: 'Post count' })).toBeDisabled();
  await press(/^Bolt.*Count again/);
  await type('Counted quantity', '100');
  await press('Save');
  await see('No differences');
  expect(await post()).toBe('100');
});

test('an unknown code waits in the count, and is added as an item with 12: counted 12', async () => {
  const { books, nut, meanwhile, post } = await counting('10');
  await scan('NEW-7');
  await see('No item has the code NEW-7.');
  await meanwhile(async () => {});
  await press('Add this item');
  await type('Name', 'Washer');
  await type('Opening quantity', '12');
  await press('Save');
  await see('1 of 3 counted');
  await see('12 pcs');
  await press('Review differences');
  await post();
  expect(await stockOf(books, nut + 1)).toBe('12');
});

test('the scans of a waiting code are counted once an item has been given it', async () => {
  const { books, meanwhile } = await counting('10');
  for (const code of ['NEW-7', 'NEW-7', 'NUT-1']) await scan(code);
  await see('Last scan: Nut, now 1 pcs');
  await meanwhile(() => addItem(books, { sku: 'NEW-7', name: 'Washer', category: 'Fasteners' }));
  await see('Last scan: Washer, now 2 pcs');
  await eventually(() => expect(screen.queryByText(/^No item has/)).toBeNull());
});

test('counted items that are then moved or archived stay in the count, and are posted', async () => {
  const { books, bolt, nut, meanwhile, post } = await counting('10');
  await count('BLT-1', '8');
  await count('NUT-1', '4');
  await meanwhile(async () => {
    must(await books.write(archiveItem, nut));
    must(
      await books.write(updateItem, {
        id: bolt,
        values: { ...EMPTY_ITEM, sku: 'BLT-1', name: 'Bolt', category: 'Spares' },
      }),
    );
  });
  for (const text of ['8 pcs', '4 pcs', '2 of 2 counted']) await see(text);
  await press('Review differences');
  await see('Stock now 5, after posting 4 pcs');
  expect([await post(), await stockOf(books, nut)]).toEqual(['8', '4']);
});
