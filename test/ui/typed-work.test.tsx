import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import { getItem } from '@/data/items/items';
import { getSignatures } from '@/data/records/signatures';

import { launch, openDeviceBooks, PATIENCE, press, see, type, wipeDevice } from '../support/app';
import { addItem, issue, setUpBusiness } from '../support/books';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

beforeEach(wipeDevice);

async function openYard() {
  const books = await openDeviceBooks();
  await setUpBusiness(books);
  const bolt = await addItem(books, { sku: 'BLT', name: 'Hex bolt', opening: '9' });
  const pass = await issue(books, [[bolt, 1]]);
  await launch();
  return { books, bolt, pass };
}

describe('on the first screen', () => {
  beforeEach(async () => {
    await launch();
    await type('Business name', 'Northgate');
  });

  test('what was typed outlasts a change of language', async () => {
    await press('Language');
    await press(/^Español/);
    await see('Guardar');
    expect(await screen.findByDisplayValue('Northgate')).toBeOnTheScreen();
  });

  test('what was typed outlasts a look at the sample', async () => {
    await press('Try with sample data');
    await press('Leave sample');
    await see('Business setup');
    expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Northgate');
  });

  test('a language that restarts the app asks first', async () => {
    await press('Language');
    await press(/^اردو/);
    await press('Keep editing');
    expect(reloadAppAsync).not.toHaveBeenCalled();
    await press('Language');
    await press(/^اردو/);
    await press('Discard');
    await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
    await see(/کاروبار/);
  });
});

test('Archive saves the changes in the form, and does nothing while they are refused', async () => {
  const { books, bolt } = await openYard();
  await press(/^Hex bolt/);
  await press('Edit');
  await type('Name', '');
  await press('Archive item');
  await press('Archive');
  await see('Fill this in.');
  expect(await books.read(getItem, bolt)).toMatchObject({ name: 'Hex bolt', archived: false });

  await type('Name', 'Hex bolt, old stock');
  await press('Archive item');
  await see(/Your changes will be saved too/);
  await press('Archive');
  await see('Hex bolt, old stock archived');
  expect(await books.read(getItem, bolt)).toMatchObject({ name: 'Hex bolt, old stock', archived: true });
});

test('Save after a refused Archive only saves', async () => {
  const { books, bolt } = await openYard();
  await press(/^Hex bolt/);
  await press('Edit');
  await type('Name', '');
  await press('Archive item');
  await press('Archive');
  await see('Fill this in.');
  await type('Name', 'Coach bolt');
  await press('Save');
  await see('Coach bolt');
  expect(await books.read(getItem, bolt)).toMatchObject({ archived: false });
});

test('Back on the signature pad asks before a signature is dropped', async () => {
  const { books, pass } = await openYard();
  await press('History');
  await press(/GP-00001/);
  await press('Sign: Driver');
  const pad = screen.getByRole('img', { name: 'Signature pad' });
  await fireEvent(pad, 'responderGrant', { nativeEvent: { locationX: 28, locationY: 56 } });
  for (const locationX of [56, 84, 112])
    await fireEvent(pad, 'responderMove', { nativeEvent: { locationX, locationY: 56 } });
  await press('Back');
  await press('Keep editing');
  await press('Save signature');
  await screen.findByRole('img', { name: 'Signed: Driver' }, PATIENCE);
  expect((await books.read(getSignatures, pass.id)).driver).toContain('L200 100');
});

test('a prefix brings its own next number, but never replaces one that was typed', async () => {
  await openYard();
  await press('Settings');
  await press('Business setup');
  await type('Receipt prefix', 'GP/28');
  await see('Next: GP/28-00001');
  await type('Receipt prefix', 'GP');
  await see('Next: GP-00002');
  await type('Next number', '500');
  await type('Receipt prefix', 'GP/28');
  await see('Next: GP/28-00500');
});
