import { getItem } from '@/data/items/items';
import type { Books } from '@/data/books/books';

import { addItem, issue, setUpBusiness, stockOf } from '../support/books';

// The product's twelve acceptance checks, written once and run through the screens both in Jest and in Chromium.

export type Name = string | RegExp;

/** What a printer or a share target is given. */
export interface Paper {
  name: string;
  text: string;
  /** In points. */
  size: number[];
}

export interface User {
  /** Starts the app, on a device that `prepare` has filled or on a new one. */
  open(prepare?: (books: Books) => Promise<unknown>, size?: { width: number; height: number }): Promise<void>;
  press(name: Name): Promise<void>;
  type(label: string, text: string): Promise<void>;
  see(text: Name): Promise<void>;
  /** The visible texts that match, from the top. */
  list(text: RegExp): Promise<string[]>;
  /** The colour behind this text, as #RRGGBB. */
  groundOf(text: Name): Promise<string>;
  expectSideBySide(start: Name, end: Name): Promise<void>;
  output(button: 'Export PDF' | 'Share' | 'Print'): Promise<Paper>;
  /** Cuts the device off. A request beyond the app's own files fails any check, with or without this. */
  goOffline(): Promise<void>;
  /** The books as they now stand on the device. Ask last. */
  books(): Promise<Books>;
  equal(actual: unknown, expected: unknown): void;
}

const AMBER = '#FFE7B0';
const RED = '#FCE4E1';
const A4 = [595, 842];
const BOLT = 1;

const withBolts =
  (opening: number, passes: number[] = []) =>
  async (books: Books) => {
    await setUpBusiness(books);
    await addItem(books, { name: 'Hex bolt', sku: 'BLT-10', opening: `${opening}`, threshold: '20' });
    for (const quantity of passes) await issue(books, [[BOLT, quantity]]);
  };

async function typePass(user: User, quantity: number) {
  await user.press('New gate pass');
  await user.type('Receiver name', 'Site office');
  await user.type('Vehicle number', 'mh 12 ab 1234');
  await user.press('Next');
  await user.press(/^Add Hex bolt/);
  await user.type('Quantity of Hex bolt', `${quantity}`);
  await user.press('Next');
}

async function issueBolts(user: User, quantity: number) {
  await typePass(user, quantity);
  await user.press('Issue');
  await user.see('Export PDF');
}

async function openPass(user: User, number: string) {
  await user.press('History');
  await user.press(new RegExp(`^${number}`));
  await user.see('Export PDF');
}

async function addThroughForm(user: User, name: string, sku: string) {
  await user.press('Add item');
  await user.type('Name', name);
  await user.type('SKU', sku);
  await user.type('Opening quantity', '30');
  await user.press('Save');
}

function expectPass(user: User, { name, size, text }: Paper, words: string[]) {
  const missing = words.filter((word) => !text.includes(word));
  user.equal({ name, size: size.map(Math.round), missing }, { name: 'GP-00001.pdf', size: A4, missing: [] });
}

export const CHECKS: [string, (user: User) => Promise<void>][] = [
  [
    '1. Fresh install',
    async (user) => {
      await user.open();
      await user.see('Business setup');
      await user.type('Business name', 'Northgate Stores');
      await user.press('Save');
      await user.see('No items yet');
    },
  ],
  [
    '2. Duplicate SKU',
    async (user) => {
      await user.open(withBolts(50));
      await addThroughForm(user, 'Another bolt', 'blt-10');
      await user.see(/Duplicate SKU/);
      user.equal(await (await user.books()).read(getItem, BOLT + 1), null);
    },
  ],
  [
    '3. Amber marker',
    async (user) => {
      await user.open(withBolts(50));
      await issueBolts(user, 35);
      await user.press('Back');
      await user.see('1 item low');
      await user.see('15 pcs');
      user.equal(await user.groundOf('Low'), AMBER);
    },
  ],
  [
    '4. Red marker',
    async (user) => {
      await user.open(withBolts(15));
      await issueBolts(user, 6);
      await user.press('Back');
      await user.see('9 pcs');
      user.equal(await user.groundOf('Very low'), RED);
    },
  ],
  [
    '5. Over-stock line',
    async (user) => {
      await user.open(withBolts(9));
      await typePass(user, 10);
      user.equal(await user.groundOf('Not enough Hex bolt: 9 pcs in stock, 10 needed.'), RED);
      user.equal(await user.list(/^Issue/), []);
      user.equal(await stockOf(await user.books(), BOLT), '9');
    },
  ],
  [
    '6. Receipt sequence',
    async (user) => {
      await user.open(withBolts(50));
      for (const quantity of [1, 2]) {
        await issueBolts(user, quantity);
        await user.press('Back');
      }
      await user.press('History');
      await user.see('GP-00001');
      user.equal(await user.list(/^GP-\d+$/), ['GP-00002', 'GP-00001']);
    },
  ],
  [
    '7. Cancellation',
    async (user) => {
      await user.open(withBolts(50, [4, 6]));
      await user.see('40 pcs');
      await openPass(user, 'GP-00002');
      await user.press('More');
      await user.press('Cancel pass');
      await user.type('Reason', 'Wrong truck');
      await user.press('Cancel pass');
      await user.see('Cancelled');
      await user.press('Back');
      await user.press('Inventory');
      await user.see('46 pcs');
      await issueBolts(user, 1);
      await user.see('GP-00003');
    },
  ],
  [
    '8. PDF export',
    async (user) => {
      const skus = Array.from({ length: 40 }, (_, n) => `PART-${100 + n}`);
      await user.open(async (books) => {
        await setUpBusiness(books);
        const amounts: [number, number][] = [];
        for (const sku of skus) amounts.push([await addItem(books, { sku, opening: '5' }), 1]);
        await issue(books, amounts);
      });
      await openPass(user, 'GP-00001');
      expectPass(user, await user.output('Export PDF'), skus);
      expectPass(user, await user.output('Share'), skus);
    },
  ],
  [
    '9. Print',
    async (user) => {
      await user.open(withBolts(50, [4]));
      await openPass(user, 'GP-00001');
      expectPass(user, await user.output('Print'), [
        'Northgate Stores',
        'Site office',
        'MH12AB1234',
        'Hex bolt',
      ]);
    },
  ],
  [
    '10. Offline operation',
    async (user) => {
      await user.open(setUpBusiness);
      await user.see('No items yet');
      await user.goOffline();
      await addThroughForm(user, 'Hex bolt', 'BLT-10');
      await user.see('30 pcs');
      await issueBolts(user, 5);
      expectPass(user, await user.output('Print'), ['Hex bolt']);
      user.equal(await user.list(/network|offline|connection/i), []);
    },
  ],
  [
    '11. Snapshot after edit',
    async (user) => {
      await user.open(withBolts(50, [4]));
      await user.press(/^Hex bolt/);
      await user.press('Edit');
      await user.type('Name', 'Coach screw');
      await user.press('Save');
      await user.see('Coach screw');
      await openPass(user, 'GP-00001');
      await user.see('Hex bolt');
      user.equal(await user.list(/Coach screw/), []);
    },
  ],
  [
    '12. Tablet layout',
    async (user) => {
      await user.open(withBolts(50), { width: 1280, height: 800 });
      await user.expectSideBySide('New gate pass', 'Receive stock');
      await user.see('Stock movements');
    },
  ],
];
