import { setPreference } from '@/data/settings/preferences';
import { PAPER } from '@/data/settings/print-choices';

import { addItem, issue, must, setUpBusiness } from '../test/support/books';
import { openNodeBooks } from '../test/support/node-books';
import { qrCodeOn } from './camera/papers';
import { expect, printOnPaper, test } from './support/camera';
import { seedDatabase } from './support/database';
import { launchApp, type App } from './support/launch';
import { stepsOn } from './support/steps';

test.slow();

// Five lines fill the code, so it is as dense as any that is printed.
const LOAD = [
  ['Cement OPC 53', 40],
  ['Binding wire 18 gauge', 12],
  ['Hex bolt M10', 250],
  ['Safety gloves', 6],
  ['सीमेंट', 3],
] as const;

const withStore = test.extend<{ store: App }>({
  store: async ({}, provide) => {
    const { books, bytes } = await openNodeBooks();
    await setUpBusiness(books);
    must(await books.write(setPreference<string>, { preference: PAPER, value: '58mm' }));
    const amounts: [number, number][] = [];
    for (const [name, quantity] of LOAD)
      amounts.push([await addItem(books, { sku: `S-${quantity}`, name, opening: '900' }), quantity]);
    await issue(books, amounts);
    const store = await launchApp();
    await seedDatabase(store.page, bytes());
    await provide(store);
    await store.close();
    expect(store.faults).toEqual([]);
  },
});

withStore(
  'a guard’s phone reads a printed slip, lets it out once, and its log counts once',
  async ({ store, app, page, camera }) => {
    const [keeper, guard] = [stepsOn(store.page), stepsOn(page)];
    for (const name of ['Settings', 'Pair a guard’s phone']) await keeper.press(name);
    const drawing = await store.page.getByRole('img', { name: 'Pairing code' }).innerHTML();
    const [pairing] = await printOnPaper(page, {
      html: `<div style="width:45mm;height:45mm">${drawing}</div>`,
    });
    camera.show(pairing!, { at: await qrCodeOn(pairing!) });
    await page.goto('/');
    for (const name of ['Use as a guard’s phone', 'Scan']) await guard.press(name);
    await guard.see('Ready for the first pass');

    // The key must outlast a restart.
    await store.page.goto('/');
    for (const name of ['History', /^GP-00001/, /^Repeat/]) await keeper.press(name);
    await keeper.type('Vehicle number', 'MH12AB1234');
    await keeper.press('Next');
    await expect(keeper.field('Quantity of Safety gloves')).toHaveValue('6');
    await keeper.press('Next');
    const slip = (await printOnPaper(page, await store.print(() => keeper.press('Issue and print')))).at(-1)!;
    camera.show(slip, { at: await qrCodeOn(slip), degrees: 12 });
    await guard.press('Scan');
    await expect(page.getByRole('alert').filter({ hasText: 'Genuine' })).toBeVisible();
    await guard.see('MH12AB1234');
    for (const [name, quantity] of LOAD) await guard.see(`${name.toUpperCase()}${quantity} PCS`);
    await guard.press('Mark as left');
    await guard.see('GP-00002 · Left');
    await guard.press('Scan');
    await guard.see('Already left');

    await guard.press('Log and pairing');
    const log = await app.download(() => guard.press(/^Share log/));
    await store.page.goto('/');
    for (const name of ['Settings', 'Read a guard’s log']) await keeper.press(name);
    for (const added of [1, 0]) {
      await store.pick(() => keeper.press('Choose log file'), log);
      await keeper.see(`New gate entries: ${added}. Already in the books: ${1 - added}.`);
    }
    await keeper.press(/^GP-00002 · Already left/);
    await expect(keeper.texts(/^Left the gate/)).toHaveCount(1);
  },
);
