import type { Page } from '@playwright/test';
import { addGoods, BOLTS, LEVELS } from '../test/passes/goods';
import { addItem, issue, setUpBusiness } from '../test/support/books';
import { openNodeBooks } from '../test/support/node-books';
import { seedDatabase } from './support/database';
import { typeKeys } from './support/keys';
import { stepsOn } from './support/steps';
import { expect, test } from './support/test';

const FINGER_MS = 110;

/** Each scan is made in every place. The first begins with the digit that some of the fields have selected. */
const SCANS = [
  { code: '8000000000009', gap: 5, item: 'Olive oil' },
  { code: '100', gap: 70, item: 'Zinc' },
  { code: ']E00036000291452', gap: 90, item: 'Tissues' },
  { code: 'IT-007', gap: 15, item: 'Drill' },
];

async function openStore(page: Page) {
  const { books, bytes } = await openNodeBooks();
  await setUpBusiness(books);
  await addItem(books, { name: 'Olive oil', sku: 'OIL', barcode: '8000000000009', opening: '500' });
  await addItem(books, { name: 'Zinc', sku: '100', opening: '500' });
  await addItem(books, { name: 'Tissues', sku: 'TIS', barcode: '036000291452', opening: '500' });
  await addItem(books, { name: 'Drill', sku: 'IT-007', opening: '500' });
  const cement = await addItem(books, { name: 'Cement', sku: 'CEM-50', unit: 'kg', opening: '1000' });
  for (const { item } of SCANS) await issue(books, [[cement, 1]], { partyName: `Buyer of ${item}` });
  await seedDatabase(page, bytes());
  const steps = stepsOn(page);
  const keys = (text: string, gap?: number) => typeKeys(page, text, gap);
  return {
    ...steps,
    page,
    keys,
    holds: (label: string, text: string) => expect(steps.field(label)).toHaveValue(text),
    /** Leaves the cursor in a field, behind what a finger has typed there. */
    typeIn: async (label: string, text: string) => {
      await steps.type(label, '');
      // A quantity selects itself a moment after it takes the cursor.
      await page.evaluate(() => new Promise((done) => setTimeout(done)));
      await keys(text, FINGER_MS);
    },
    selectAll: () => page.keyboard.press('ControlOrMeta+a'),
    blur: () => page.evaluate(() => (document.activeElement as HTMLElement).blur()),
  };
}

type User = Awaited<ReturnType<typeof openStore>>;
type Step = (user: User) => Promise<unknown>;

interface Cursor {
  put: Step;
  /** The field that has the cursor, and what it must still hold after a scan. */
  keeps?: [label: string, text: string];
}

interface ScanningScreen {
  open: Step;
  cursors: Record<string, Cursor>;
  code?(turn: number): string;
  /** Checks that the item has been scanned this many times. */
  landed(user: User, item: string, times: number): Promise<unknown>;
  /** Clears the way for the next scan. */
  next?: Step;
  /** What a brisk finger types is no scan, though it is an item's code. Some screens have no field. */
  finger?: Step;
}

const nowhere: Cursor = { put: ({ blur }) => blur() };
const onButton = (name: string | RegExp): Cursor => ({ put: ({ button }) => button(name).focus() });
const inBox = (label: string, text = ''): Cursor => ({ put: ({ typeIn }) => typeIn(label, text) });
const inField = (label: string, text: string): Cursor => ({ ...inBox(label, text), keeps: [label, text] });
const overSelected = (label: string, text: string): Cursor => ({
  put: ({ typeIn, selectAll }) => typeIn(label, text).then(selectAll),
  keeps: [label, text],
});
const boxCursors = (box: string, button: string | RegExp) => ({
  nowhere,
  'on a button': onButton(button),
  'in the box': inBox(box),
  'behind words left in the box': inBox(box, 'cem'),
});

function linesScreen(start: string, party: string): ScanningScreen {
  const quantity = 'Quantity of Cement';
  const remark = 'Remark for Cement';
  return {
    open: async ({ press, type, field }) => {
      await press(start);
      await type(party, 'North depot');
      if (start === 'New gate pass') await press('By hand');
      await press('Next');
      await press(/^Add Cement/);
      await press('Options for Cement');
      await press('Add a remark');
      await expect(field(remark)).toBeFocused();
    },
    cursors: {
      ...boxCursors('Search or scan items', 'Next'),
      'in an empty quantity': inField(quantity, ''),
      'behind a quantity': inField(quantity, '5'),
      'on a selected quantity': overSelected(quantity, '8'),
      'behind a remark': inField(remark, 'wet bags'),
      'inside a remark': {
        put: ({ typeIn, page }) => typeIn(remark, 'lot 80').then(() => page.keyboard.press('ArrowLeft')),
        keeps: [remark, 'lot 80'],
      },
    },
    landed: ({ holds }, item, times) => holds(`Quantity of ${item}`, String(times)),
    finger: async ({ typeIn, holds, field, see }) => {
      await typeIn(quantity, '100\n');
      await typeIn(remark, 'IT-007\n');
      await typeIn('Search or scan items', 'IT-00\n');
      await see('Matches for “IT-00”');
      await typeIn('Search or scan items', 'TIS\n');
      await expect(field('Quantity of Tissues')).toBeFocused();
      await holds('Quantity of Tissues', '');
      await holds(quantity, '100');
      await holds(remark, 'IT-007');
      await expect(field(/^Quantity of (Zinc|Drill)/)).toHaveCount(0);
    },
  };
}

const opened = ({ page }: User, name: string) => expect(page.getByRole('heading', { name })).toBeVisible();

const LABEL_BOX = 'Search items to add';
const COPIES = 'Labels for Cement';

const SCREENS: Record<string, ScanningScreen> = {
  Inventory: {
    open: ({ see }) => see('Cement'),
    cursors: boxCursors('Search items', 'New gate pass'),
    landed: opened,
    finger: async ({ typeIn, holds, page }) => {
      await typeIn('Search items', 'zinc 100\n');
      await holds('Search items', 'zinc 100');
      await expect(page.getByRole('heading', { name: 'Zinc' })).toHaveCount(0);
    },
  },
  'a pass': linesScreen('New gate pass', 'Receiver name'),
  'the receiver step': {
    open: ({ press }) => press('New gate pass'),
    cursors: {
      'in the name': inField('Receiver name', 'North depot'),
      'in the vehicle': inField('Vehicle number', 'MH12'),
      nowhere,
      'on a button': onButton('Next'),
    },
    landed: ({ see }, item, times) => see(`${item}: ${times} pcs`),
    finger: async ({ typeIn, holds }) => {
      await typeIn('Receiver name', 'OIL\n');
      await holds('Receiver name', 'OIL');
    },
  },
  'the review of a pass': {
    open: linesScreen('New gate pass', 'Receiver name').open,
    cursors: {
      'on Issue': {
        put: async ({ type, press, button }) => {
          await type('Quantity of Cement', '5');
          await press('Next');
          await button('Issue').focus();
        },
      },
    },
    landed: ({ holds }, item) => holds(`Quantity of ${item}`, '1'),
  },
  'Item detail': {
    open: async ({ page, press, see }) => {
      await page.setViewportSize({ width: 360, height: 640 });
      await expect(page.getByRole('heading', { name: 'Cement' })).toHaveCount(0);
      await press(/^Cement/);
      await see('Item detail');
    },
    cursors: { nowhere, 'on a button': onButton('Receive stock') },
    landed: opened,
  },
  'an inward note': linesScreen('Goods inward', 'Supplier name'),
  'a count': {
    open: async ({ press, see }) => {
      for (const name of ['Stock counts', 'New count', 'Start count']) await press(name);
      await see('Count: All items');
    },
    cursors: {
      ...boxCursors('Search or scan an item', 'Discard count'),
      'in an empty figure': {
        put: async ({ press, field }) => {
          await press(/^Cement/);
          await expect(field('Counted quantity')).toBeFocused();
        },
      },
      'behind a figure': {
        put: async ({ page, press, typeIn }) => {
          // The dialog stays open while it holds a figure.
          if (!(await page.locator('input[value="5"]').count())) await press(/^Cement/);
          await typeIn('Counted quantity', '5');
        },
        keeps: ['Counted quantity', '5'],
      },
    },
    landed: ({ see }, item, times) => see(`Last scan: ${item}, now ${times} pcs`),
    finger: async ({ typeIn, see }) => {
      await typeIn('Search or scan an item', 'CEM-50\n');
      await typeIn('Counted quantity', '100\n');
      await see('100 kg');
      await see('1 of 5 counted');
    },
  },
  Labels: {
    open: async ({ press }) => {
      for (const name of ['More', 'Labels', /^Add.* Cement/]) await press(name);
    },
    cursors: {
      ...boxCursors(LABEL_BOX, /^Print/),
      'behind a count': inField(COPIES, '5'),
      'on a selected count': overSelected(COPIES, '8'),
    },
    landed: ({ holds }, item, times) => holds(`Labels for ${item}`, String(times)),
    finger: async ({ typeIn, button }) => {
      await typeIn(COPIES, '100\n');
      await expect(button('Print 100 labels')).toBeVisible();
    },
  },
  'the item form': {
    open: ({ press, field }) => press('Add item').then(() => expect(field('Name')).toBeFocused()),
    cursors: {
      nowhere,
      'on a button': onButton('Save'),
      'behind an old barcode': inBox('Barcode', '555'),
      'in the name': inField('Name', 'Rope'),
      'in a quantity': inField('Opening quantity', '12'),
      'in the notes': inField('Notes', 'Top shelf'),
    },
    code: (turn) => (turn % 2 ? '5012345678900' : ']d2010501234567890010A7\u001d17280300'),
    landed: ({ holds }) => holds('Barcode', '5012345678900'),
    next: ({ type }) => type('Barcode', ''),
    finger: async ({ typeIn, holds }) => {
      await typeIn('Opening quantity', '100\n');
      await holds('Opening quantity', '100');
      await holds('Barcode', '');
    },
  },
  'Verify pass': {
    open: async ({ press, field }) => {
      await press('Reports');
      await press(/^Verify pass/);
      await expect(field('Number or check code')).toBeFocused();
    },
    cursors: {
      ...boxCursors('Number or check code', 'Scan'),
      'on the Verify button': {
        put: async ({ type, press, see }) => {
          await type('Number or check code', 'GP-00009');
          await press('Verify');
          await see('No match');
        },
      },
    },
    code: (turn) => `GP-0000${turn + 1}`,
    landed: ({ see }, item) => see(`Buyer of ${item}`),
    finger: async ({ typeIn, see, texts, keys }) => {
      await typeIn('Number or check code', 'GP-00001\n');
      await see('Valid');
      await keys('G');
      await expect(texts('Valid')).toHaveCount(0);
    },
  },
};

test.use({ viewport: { width: 1280, height: 900 } });

for (const [name, { open, cursors, code, landed, next, finger }] of Object.entries(SCREENS)) {
  test.describe(`on ${name}`, () => {
    test('fast and slow scans land wherever the cursor is', async ({ page }) => {
      test.slow();
      const user = await openStore(page);
      await open(user);
      for (const [round, [place, { put, keeps }]] of Object.entries(cursors).entries()) {
        for (const [turn, scan] of SCANS.entries()) {
          await test.step(`${place}, a key every ${scan.gap} ms`, async () => {
            await put(user);
            await user.keys(`${code?.(turn) ?? scan.code}\n`, scan.gap);
            await landed(user, scan.item, round + 1);
            if (keeps) await user.holds(...keeps);
            await next?.(user);
          });
        }
      }
    });

    if (!finger) return;
    test('a brisk finger is not taken for a scanner', async ({ page }) => {
      const user = await openStore(page);
      await open(user);
      await finger(user);
    });
  });
}

test('a scanner’s scans land while the camera is open', async ({ page }) => {
  const user = await openStore(page);
  await SCREENS['a pass']!.open(user);
  await user.press('Scan');
  await expect(user.button('Done')).toBeVisible();
  await user.keys('IT-007\nIT-007\n');
  await user.see('Drill: 2 pcs');
  await user.press('Done');
  await user.holds('Quantity of Drill', '2');
});

test('a burst of new serial numbers on an inward note loses none', async ({ page }) => {
  const { books, bytes } = await openNodeBooks();
  await setUpBusiness(books);
  await addGoods(books, LEVELS);
  await seedDatabase(page, bytes());
  const { press, type, field, button } = stepsOn(page);
  await press('Goods inward');
  await type('Supplier name', 'Acme');
  await press('Next');
  await press(/^Add Level/);
  await expect(field('Quantity of Level')).toBeFocused();
  await field('Serial number').focus();
  const serials = Array.from({ length: 25 }, (_, index) => `SN-${100 + index}`);
  await typeKeys(page, `${serials.join('\n')}\n`);
  for (const serial of serials) await expect(button(`Remove ${serial}`)).toBeAttached();
  await expect(field('Quantity of Level')).toHaveAttribute('placeholder', '25');
});

test('a scan lands through a menu, a question and the choice of numbers, and presses nothing there', async ({
  page,
}) => {
  const { books, bytes } = await openNodeBooks();
  await setUpBusiness(books);
  for (const goods of [BOLTS, LEVELS]) await addGoods(books, goods);
  await seedDatabase(page, bytes());
  const { press, type, field, button, see } = stepsOn(page);
  await press('New gate pass');
  await type('Receiver name', 'North depot');
  for (const name of ['By hand', 'Next', /^Add Level/]) await press(name);
  const places = [
    ['Options for Level', 'Remove', ''],
    ['Discard draft', 'Discard', ''],
    ['Choose numbers: Level', 'Done', 'L3\n'],
  ] as const;
  for (const [turn, [opener, focused, first]] of places.entries()) {
    await press(opener);
    await button(focused).focus();
    await typeKeys(page, `${first}BLT-1\n`);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(field('Quantity of Bolt')).toHaveValue(String(turn + 1));
  }
  await see('L3');
});
