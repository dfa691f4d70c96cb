import { screen, waitFor } from '@testing-library/react-native';

import { auditBooks } from '@/data/audit/audit';
import { getBusiness } from '@/data/settings/business';
import { openSampleStore } from '@/features/sample/sample-store';

import { pickers } from '../fakes/pickers';
import { launch, openDeviceBooks, press, see, type, wipeDevice } from '../support/app';
import { addItem, issue, setUpBusiness } from '../support/books';
import { allRows } from '../support/rows';

beforeEach(wipeDevice);

test('the first run reports each bad field, keeps what was typed, and saves the logo', async () => {
  const books = await openDeviceBooks();
  await launch();
  await see('Print or share numbered passes');
  expect(screen.queryByLabelText('Receipt prefix')).toBeNull();
  await press('Numbering: starts at GP-00001');
  await type('Receipt prefix', 'G P');
  await type('Contact', 'Extension 4');
  await press('Save');
  await see('Fill this in.');
  await see('Use only letters, digits, - and /.');
  expect(await books.read(getBusiness)).toBeNull();

  await type('Business name', 'Northgate');
  await type('Receipt prefix', 'GP/27');
  await type('Starting number', '42');
  await see('Next: GP/27-00042');
  pickers.photo = { width: 1600, height: 800 };
  await press('Choose logo');
  await see('Change logo');
  await press('Save');
  await see('Settings');
  expect(await books.read(getBusiness)).toMatchObject({
    name: 'Northgate',
    contact: 'Extension 4',
    logo: expect.stringMatching(/^data:image\/png;base64,/),
  });
});

test('declining the photo picker leaves the logo empty', async () => {
  const books = await openDeviceBooks();
  await launch();
  await type('Business name', 'Northgate');
  await press('Choose logo');
  await press('Save');
  await see('Settings');
  expect(await books.read(getBusiness)).toMatchObject({ logo: '' });
});

test('Settings refuses a used number, and asks before dropping typed text', async () => {
  const books = await openDeviceBooks();
  await setUpBusiness(books);
  const bolt = await addItem(books, { sku: 'BLT', opening: '9' });
  await issue(books, [[bolt, 1]]);
  await launch();
  await press('Settings');
  await press('Business setup');
  await type('Next number', '1');
  await press('Save');
  await see('GP-00001 has been used. Start at 2 or higher.');

  await press('Back');
  await press('Keep editing');
  await type('Receipt prefix', 'GP/28');
  await press('Save');
  await see('Business details saved');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect((await issue(books, [[bolt, 1]])).number).toBe('GP/28-00001');
});

test('another series is renumbered, with an example prefix of its own', async () => {
  await setUpBusiness(await openDeviceBooks());
  await launch();
  await press('Settings');
  await press('Number series');
  await press(/Goods inward note/);
  await see(/such as GRN\/\d+\./);
  await type('Receipt prefix', 'IN');
  await type('Next number', '40');
  await press('Save');
  await waitFor(() => expect(screen.queryByLabelText('Next number')).toBeNull());
  await see('Next: IN-00040');
});

test('the sample store is entered and left without touching the real books', async () => {
  const books = await openDeviceBooks();
  const before = await allRows(books);
  await launch();
  await press('Try with sample data');
  await see('Sample data: nothing is kept');
  await press('Leave sample');
  await see('Business setup');
  expect(await allRows(books)).toEqual(before);
});

test('the sample store has sound books', async () => {
  const { books, close } = await openSampleStore();
  expect((await allRows(books)).records!.length).toBeGreaterThan(30);
  expect(await books.read(auditBooks)).toEqual([]);
  await close();
});
