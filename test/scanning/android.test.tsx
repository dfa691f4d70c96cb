import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { android } from '../fakes/android-input';
import { eventually, field, freshBooks, startPass } from '../passes/steps';
import { launch, press, see } from '../support/app';
import { addItem } from '../support/books';
import { enterAt, keyIn, later } from '../support/keys';

jest.mock('react-native/Libraries/Components/TextInput/TextInput', () => require('../fakes/android-input'));

beforeEach(async () => {
  jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation(android.requestFrame);
  jest.spyOn(globalThis, 'cancelAnimationFrame').mockImplementation(android.cancelFrame);
  jest.spyOn(Keyboard, 'dismiss').mockImplementation(android.dismissKeyboard);
  const books = await freshBooks();
  for (const sku of ['Bolt', 'Nut', 'Wire']) await addItem(books, { sku, opening: '9' });
  await launch();
  await see('Wire');
});

/** Where the cursor is once everything has been drawn, and whether the keyboard is up. */
async function settled() {
  for (let frames = 0; frames < 12; frames++) await act(android.frame);
  return [android.cursor?.props['aria-label'], android.keyboardUp];
}

test('the keyboard rises at a tap on the box, and stays down after the search', async () => {
  expect(await settled()).toEqual(['Search items', false]);
  await fireEvent(await field('Search items'), 'pressIn');
  expect(await settled()).toEqual(['Search items', true]);
  Keyboard.dismiss();
  expect(await settled()).toEqual(['Search items', false]);
});

test('a new line’s quantity gets the keyboard, and the box takes back a cursor that is let go', async () => {
  await startPass();
  await field('Search or scan items');
  await settled();
  await press(/^Add Wire/);
  await field('Quantity of Wire');
  expect(await settled()).toEqual(['Quantity of Wire', true]);
  Keyboard.dismiss();
  expect(await settled()).toEqual(['Search or scan items', false]);
});

test('a keypad’s Enter, reported as it goes down and as it comes up, saves one figure and skips no item', async () => {
  for (const name of ['Stock counts', 'New count', 'Start count']) await press(name);
  await see('Count: All items');
  await press(/^Bolt.*Not counted/);
  const figure = await field('Counted quantity');
  await keyIn(figure, { keys: '7', gap: 200 });
  await eventually(() => screen.getByRole('heading', { name: 'Nut' }));
  await enterAt(figure, later(120));
  await keyIn(figure, { keys: '8', gap: 200 });
  await eventually(() => screen.getByRole('button', { name: /^Nut.*8 pcs/ }));
  await eventually(() => screen.getByRole('heading', { name: 'Wire' }));
});
