import { screen } from '@testing-library/react-native';

import { launch, openDeviceBooks, press, see, wipeDevice } from '../support/app';
import { addItem, issue, setUpBusiness } from '../support/books';

jest.setTimeout(90_000);

test('a plain store sees nothing of categories, loans, transfers or hidden parties', async () => {
  await wipeDevice();
  const books = await openDeviceBooks();
  await setUpBusiness(books);
  await issue(books, [[await addItem(books, { sku: 'BLT', opening: '5' }), 1]], { partyName: 'East depot' });
  await launch();

  for (const [way, shown, unused] of [
    [[], 'Goods inward', /^Category$/],
    [['History'], 'All records', /^(Overdue|Open)$/],
    [['Reports'], 'Reorder list', /Overdue passes|returnables|Losses|Job work/],
    [['Settings', 'Number series'], 'Next: GP-00002', /^Transfer$/],
    [['Back', 'Parties'], 'East depot', /Holding goods|Hidden/],
  ] as const) {
    for (const name of way) await press(name);
    await see(shown);
    expect(screen.queryAllByText(unused)).toHaveLength(0);
  }
});
