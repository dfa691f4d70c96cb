import { screen } from '@testing-library/react-native';

import { archiveItem } from '@/data/items/items';
import { issuePass } from '@/data/records/passes';
import { recordReturn } from '@/data/records/returns';
import { transferStock } from '@/data/records/transfers';
import { setChallans } from '@/data/settings/challans';
import { addStore } from '@/data/stores/stores';

import { addGoods, inDays } from '../passes/goods';
import { eventually, freshBooks } from '../passes/steps';
import { chooseDay, launch, press, see, type } from '../support/app';
import { issue, must, passValues } from '../support/books';

jest.setTimeout(90_000);

test('a challan for job work shows its values and what became of each line, and its receipt what was made', async () => {
  const books = await freshBooks();
  must(await books.write(setChallans, true));
  const bar = await addGoods(books, { name: 'Bar', unit: 'kg', opening: '50', rate: '61.99', taxRate: '18' });
  const shaft = await addGoods(books, { name: 'Shaft' });
  const { header, lines } = passValues([[bar, 12.5]], { dueOn: '' });
  const die = {
    itemId: -1,
    quantity: '1',
    remark: '',
    free: { description: 'Die', unit: { code: 'pcs', wholeOnly: true } },
  };
  const pass = must(await books.write(issuePass, { header, lines: [...lines, die] }));
  const used = { itemId: bar, quantity: '10', madeInto: passValues([[shaft, 3]]).lines };
  must(await books.write(recordReturn, { passId: pass.id, lines: [used], datedOn: inDays(0), note: '' }));

  await launch();
  await press(/History/);
  await press(/^GP-00001/);
  for (const text of [
    'Lent 12.5 · Back 10 · Lost 0 · Out 2.5',
    '10 kg came back as other items',
    /Rate: 61.99.*Tax 18%: 139.48/,
    '914.36',
    'Not stock',
  ])
    await see(text);
  await press('More');
  await press('Cancel and reissue');
  await see(/holds only what is still out/);
  await press('Close');
  await press(/^RET-00001/);
  await see('Used up in job work');
  await see('Made from Bar');
});

test('a transfer is moved to another day and undone', async () => {
  const books = await freshBooks(() => Date.now() - 3 * 86_400_000);
  const rope = await addGoods(books, { name: 'Rope', opening: '50' });
  const toStoreId = must(await books.write(addStore, { name: 'Yard', firstName: 'Main' }));
  must(await books.write(transferStock, { ...passValues([[rope, 30]]), storeId: 1, toStoreId }));

  await launch();
  await press(/History/);
  await press(/^TRF-00001.*Main to Yard/);
  await press('More');
  await press('More');
  await press(/Correct the date/);
  await chooseDay('Right date', inDays(-1));
  await type('Reason', 'Wrong clock');
  await press('Save');
  await see(/^Date corrected from/);
  await press('Undo');
  await see(/go back today to the store that they came from/);
  await type('Reason', 'Never left');
  await press('Undo');
  await see(/^Undone on .*Never left/);
});

test('the ledger can be narrowed to an archived item', async () => {
  const books = await freshBooks();
  const rope = await addGoods(books, { name: 'Rope', opening: '5' });
  await addGoods(books, { name: 'Sand', opening: '9' });
  await issue(books, [[rope, 5]]);
  must(await books.write(archiveItem, rope));

  await launch();
  for (const name of ['Reports', /Item ledger/]) await press(name);
  await see('Balance 9');
  for (const name of ['All items', /^Rope.*Archived/]) await press(name);
  await see('Issued · GP-00001');
  await eventually(() => expect(screen.queryByText('Balance 9')).toBeNull());
  expect(screen.queryByText('All stores')).toBeNull();
});
