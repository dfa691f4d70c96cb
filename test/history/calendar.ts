import { screen, waitFor } from '@testing-library/react-native';

import type { Books } from '@/data/books/books';
import { enterCount, postCount, startCount } from '@/data/counts/counts';

import { chooseDay, press } from '../support/app';
import { must, setUpBusiness, stockOf } from '../support/books';
import { openDeviceBooks, wipeDevice } from '../support/device';

const PATIENCE = { timeout: 15_000 };

/** Sets the device's date, and leaves its timers alone. */
export function setDate(day: string) {
  jest.useRealTimers();
  jest.useFakeTimers({
    now: new Date(`${day}T12:00`),
    advanceTimers: true,
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'requestIdleCallback',
      'cancelIdleCallback',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
}

afterEach(() => jest.useRealTimers());

export async function booksOpenedOn(day: string) {
  setDate(day);
  await wipeDevice();
  const books = await openDeviceBooks(() => Date.now());
  await setUpBusiness(books);
  return books;
}

export async function count(books: Books, itemId: number, counted: string) {
  const countId = must(await books.write(startCount, { categoryId: null, hideBook: false }));
  must(await books.write(enterCount, { countId, itemId, counted }));
  return must(await books.write(postCount, { countId, note: '' }));
}

export async function pressEach(...names: (string | RegExp)[]) {
  for (const name of names) await press(name);
}

export const seeRow = (name: RegExp) => screen.findByRole('button', { name }, PATIENCE);

export const stockBecomes = (books: Books, itemId: number, stock: string) =>
  waitFor(async () => expect(await stockOf(books, itemId)).toBe(stock), PATIENCE);

export const choosePeriod = (preset: string) => pressEach(/^Date range/, new RegExp(`^${preset}`));

export async function chooseOneDay(day: string) {
  await choosePeriod('Choose dates');
  await chooseDay('From', day);
  await chooseDay('To', day);
  await press('Apply');
}
