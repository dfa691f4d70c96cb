import { screen, waitFor } from '@testing-library/react-native';

import type { Books } from '@/data/books/books';
import { findItemByCode } from '@/data/items/item-search';
import { createItem, type NewItem } from '@/data/items/new-items';
import { listItemLots } from '@/data/lots/lots';
import { setChallans } from '@/data/settings/challans';
import { dayOf, shiftDay } from '@/domain/day';
import { EMPTY_ITEM } from '@/domain/items/item';

import { chooseDay, launch, openDeviceBooks, PATIENCE, press, see, type, wipeDevice } from '../support/app';
import { issue, must, setUpBusiness } from '../support/books';

jest.setTimeout(90_000);

let books: Books;
beforeEach(async () => {
  await wipeDevice();
  books = await openDeviceBooks();
  await setUpBusiness(books);
});

const add = async (values: Partial<NewItem>) =>
  must(await books.write(createItem, { ...EMPTY_ITEM, ...values }));
const gone = (text: string | RegExp) => waitFor(() => expect(screen.queryByText(text)).toBeNull(), PATIENCE);
const held = async (itemId: number) =>
  (await books.read(listItemLots, { itemId })).held.map(({ store, lot, quantity }) =>
    [store, lot?.code, quantity / 1000].filter(Boolean).join(' '),
  );
async function saveChange() {
  await press('Save');
  await gone('New balance');
}

test('a plain store sees nothing of stores, expiry or rates, and is asked before a unit relabels its stock', async () => {
  await add({ name: 'Rope', sku: 'R', opening: '25' });
  await launch();
  await see('Goods inward');
  for (const name of ['Transfer', 'Expiring', 'Store to show'])
    expect(screen.queryByRole('button', { name })).toBeNull();
  await press(/Rope/);
  await press('Edit');
  await see('Add pack');
  for (const text of ['Track by', 'Rate', 'kg']) expect(screen.queryByText(text)).toBeNull();
  await press('Change unit');
  await see(/Stock is not converted/);
  await press('Change unit');
  await press('kg');
  await press('Save');
  await see('25 kg');
});

test('an item is added with a proposed SKU, a pack and a rate, and is received by the box', async () => {
  must(await books.write(setChallans, true));
  await launch();
  await press('Add item');
  await type('Name', 'Screws');
  await see(/Leave it empty to use SCR-001/);
  await press('Add pack');
  await type('Pack name', 'bag');
  await press('Add pack');
  await type('Pack name', 'box');
  await type('Pack barcode', 'BOX-1');
  await press('Remove pack 1');
  await type('Rate', '2.5');
  await press('Save');
  await waitFor(() => expect(screen.getByLabelText('Pack size').props['aria-invalid']).toBe(true), PATIENCE);
  await type('Pack size', '25');
  await press('Save');
  await press(/^Screws/);
  expect(await books.read(findItemByCode, 'BOX-1')).toMatchObject({
    sku: 'SCR-001',
    rate: 250,
    packs: [{ name: 'box', size: 25_000 }],
  });

  await press('Receive stock');
  await type(/^Quantity, in box/, '0.5');
  await press('Save');
  await see(/12\.5 pcs.*cannot be split/);
  await type(/^Quantity, in box/, '2');
  await type('Quantity', '3');
  await saveChange();
  await see('53 pcs');
  await see(/2 box.* \+ 3 pcs/);
});

test('earlier stock is given a batch, which is then found under Expiring and set by itself', async () => {
  const itemId = await add({ name: 'Glue', opening: '100', tracking: 'batch' });
  await add({ name: 'Rope' });
  await launch();
  await press(/^Glue/);
  await press('Give a batch');
  await type('Quantity', '40');
  await type('Batch', 'X1');
  await chooseDay('Expiry date', shiftDay(dayOf(Date.now()), 20));
  await saveChange();
  await press('Adjust');
  await press('Set to');
  await type('Quantity', '38');
  await press('Count');
  await press('Save');
  await see(/Say which batch/);
  await press('X1');
  await saveChange();
  expect(await held(itemId)).toEqual(['X1 38', '60']);

  await press('Back');
  await see('Rope');
  await press('1 expiring');
  await gone('Rope');
  await see('Glue');
});

test('a search finds who has a serial number, which cannot be received as new', async () => {
  const itemId = await add({
    name: 'Level',
    tracking: 'serial',
    openingLots: [{ code: 'SN1', through: 'SN2' }],
  });
  await issue(books, [[itemId, 1]], { partyName: 'Ravi', dueOn: '' });
  await launch();
  await type('Search items', 'sn1');
  await press(/SN1/);
  await see(/Lent on GP-00001/);
  await see('Ravi');
  await press(/Level/);
  await press('Receive stock');
  await type('Serial number', 'SN1');
  await press('Save');
  await see(/is out on GP-00001/);
  await type('Serial number', 'SN3');
  await saveChange();
  expect(await held(itemId)).toEqual(['SN2 1', 'SN3 1']);
});

test('a second store is added, takes stock, is shown alone, and then cannot be deleted', async () => {
  const itemId = await add({ name: 'Cement', opening: '100' });
  await add({ name: 'Rope', opening: '5' });
  await launch();
  await press(/Settings/);
  await press('Stores');
  await press('Add store');
  await type('Store name', 'Yard');
  await press('Save');
  await gone('Name of your present store *');
  await press('Back');
  await press(/Inventory/);
  await press(/^Cement/);
  await press('Receive stock');
  await press(/^Store.*Yard/);
  await type('Quantity', '30');
  await saveChange();
  expect(await held(itemId)).toEqual(['Main 100', 'Yard 30']);

  await press('Back');
  await press('Store to show');
  await press('Yard');
  await see('130 in all stores');
  await gone('Rope');
  await press(/Settings/);
  await press('Stores');
  await press(/Yard/);
  await press(/Delete/);
  await see(/never been used/);
  await press('Delete');
  await see(/still holds stock/);
});

test('returnable passes are given their own numbers, and go back to sharing', async () => {
  await launch();
  await press(/Settings/);
  await press('Number series');
  await press(/^Returnable pass/);
  await press('Save');
  await gone('Prefix');
  await press(/^Returnable pass.*RGP-00001/);
  await press('Number with gate passes again');
  await see(/^Numbered with gate passes/);
});
