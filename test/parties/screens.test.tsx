import { screen } from '@testing-library/react-native';

import { updateParty } from '@/data/parties/party-edits';
import { recordInward } from '@/data/records/inward';
import { EMPTY_PARTY } from '@/domain/parties/party';

import { pressEach, seeRow } from '../history/calendar';
import { eventually, field, freshBooks } from '../passes/steps';
import { launch, press, see, TABLET, type } from '../support/app';
import { addItem, issue, must, passValues } from '../support/books';

const RAVI = {
  partyName: 'Ravi',
  partyCompany: 'Acme',
  partyPhone: '111',
  vehicleNo: 'KA01',
  driverName: 'Imran',
};

async function withTrips(...headers: object[]) {
  const books = await freshBooks();
  const itemId = await addItem(books, { sku: 'Bolt', opening: '100' });
  for (const header of headers) await issue(books, [[itemId, 5]], header);
  return { books, itemId };
}

const holds = (expected: Record<string, string>) =>
  eventually(async () => {
    for (const [label, value] of Object.entries(expected))
      expect([label, (await field(label)).props.value]).toEqual([label, value]);
  });

test('a suggestion leaves a typed vehicle alone, and its details go when its name does', async () => {
  await withTrips(RAVI, { partyName: 'Meena', vehicleNo: 'KA02' });
  await launch();
  await press('New gate pass');
  await type('Vehicle number', 'TN99');
  await press(/^Use receiver Ravi/);
  await holds({ 'Vehicle number': 'TN99', Company: 'Acme', Phone: '111', 'Driver name': 'Imran' });

  await type('Receiver name', 'Somebody else');
  await holds({ 'Vehicle number': 'TN99', Company: '', Phone: '', 'Driver name': '' });
  await press('Keep the details of Ravi');
  await type('Receiver name', 'Ravi’s brother');
  await holds({ Company: 'Acme', 'Driver name': 'Imran' });

  await type('Vehicle number', '');
  await type('Receiver name', '');
  await press(/^Use receiver Meena/);
  await holds({ 'Vehicle number': 'KA02', Company: '', Phone: '', 'Driver name': '' });
  await press(/^Use receiver Ravi/);
  await type('Receiver name', 'Ravi8');
  await type('Receiver name', 'Ravi');
  await holds({ 'Vehicle number': 'KA01', Phone: '111' });
});

test('a repeated pass has the party as it is now, and drops its details under another name', async () => {
  const { books } = await withTrips(RAVI);
  must(
    await books.write(updateParty, {
      id: 1,
      values: { ...EMPTY_PARTY, name: 'Ravi K', company: 'Acme', phone: '222' },
    }),
  );
  await launch();
  await pressEach('History', /^GP-00001/, 'More', 'Repeat this pass');
  await holds({ 'Receiver name': 'Ravi K', Phone: '222', 'Driver name': 'Imran' });
  await seeRow(/^Use receiver Ravi K/);
  await type('Receiver name', 'Meena');
  await holds({ Company: '', Phone: '', 'Driver name': '' });
});

test('a supplier’s document number entered twice is warned of, with the first note', async () => {
  const { books, itemId } = await withTrips();
  must(
    await books.write(recordInward, passValues([[itemId, 1]], { partyName: 'Steelco', reference: 'INV-77' })),
  );
  await launch();
  await pressEach('More', 'Goods inward', /^Use supplier Steelco/);
  await type('Supplier’s document number', 'inv77');
  await see(/^INV-77 from this supplier is already on GRN-00001/);
  await type('Supplier’s document number', 'inv78');
  await eventually(() => expect(screen.queryByText(/already on/)).toBeNull());
});

test('correcting a misspelt name offers the merge, and the page then has both names’ goods', async () => {
  await withTrips({ partyName: 'Sharma' }, { partyName: 'Shrama', dueOn: '' });
  await launch();
  await pressEach('Settings', 'Parties', /^Shrama/, 'Edit party');
  await type('Name', 'sharma');
  await press('Save');
  await see(/^The list has this party already, as Sharma/);
  await press('Merge');
  await see('Merge these two?');
  await press('Merge');
  await seeRow(/^Separate Shrama/);
  await seeRow(/^Bolt ?GP-00002 · No due date ?5 pcs/);
  await press('Sent');
  await seeRow(/^Bolt.*10 pcs/);
  await press('Records');
  await seeRow(/^GP-00002.*Shrama/);
  await pressEach('Options for Sharma', /Hide ?It is/);
  await see(/^This party is hidden/);
});

test('on a tablet a party is added, merged from its menu and separated again', async () => {
  await withTrips({ partyName: 'Mill', partyTaxId: 'T-1' });
  await launch(TABLET);
  await pressEach('Settings', 'Parties', 'Add party', 'Save');
  await see('Fill this in.');
  await type('Name', 'The Mill');
  await type('Tax ID', 'T-2');
  await pressEach('Save', 'Options for The Mill', /Merge into another party/);
  await type('Find the party to keep', 't-1');
  await press(/^Mill/);
  await see(/Their tax IDs differ: T-2 and T-1/);
  await pressEach('Merge', 'Separate The Mill', 'Separate');
  await seeRow(/^The Mill ?T-2/);
});
