import { createItem } from '@/data/items/new-items';
import { setChallans } from '@/data/settings/challans';
import { EMPTY_ITEM } from '@/domain/items/item';

import { addItem, must, setUpBusiness } from '../test/support/books';
import { openNodeBooks } from '../test/support/node-books';
import { seedDatabase } from './support/database';
import { keepEventTimes } from './support/event-times';
import { stepsOn } from './support/steps';
import { expect, test } from './support/test';

test('a job-work month, from the challan to the last return', async ({ page, app }) => {
  test.slow();
  await keepEventTimes(page);
  const { press, type, see, button } = stepsOn(page);
  const pressEach = async (...names: (string | RegExp)[]) => {
    for (const name of names) await press(name);
  };
  const onDay = (day: number) =>
    page.clock.setSystemTime(`2027-03-${String(day).padStart(2, '0')}T10:00+05:30`);
  const toTab = async (tab: string) => {
    await expect(async () => {
      if (await button('Back').isVisible()) await press('Back');
      await expect(button(tab)).toBeVisible({ timeout: 500 });
    }).toPass();
    await press(tab);
  };
  const sendBar = async (kg: string) => {
    await page.getByRole('switch', { name: 'Returnable' }).click();
    await pressEach('Next', /^Add Bar/);
    await type('Quantity of Bar', kg);
    await press('Next');
  };
  const turned = async (kg: string, made: Record<string, string>) => {
    await pressEach('Record return', 'Came back as another item');
    await type('Bar used up', kg);
    for (const [name, quantity] of Object.entries(made)) {
      await press(new RegExp(`^Add: ${name}`));
      await type(`Quantity of ${name}`, quantity);
    }
    await press('Done');
  };
  const saveReturn = async (number: string) => {
    await press('Save return');
    await see(number);
  };

  const { books, bytes } = await openNodeBooks({ now: () => Date.parse('2027-02-28') });
  await setUpBusiness(books, { taxId: '29AAACN1234A1Z5', address: 'Peenya, Bengaluru' });
  const bar = {
    name: 'Bar',
    sku: 'BAR',
    unit: 'kg',
    opening: '1000',
    taxCode: '7214',
    rate: '61.99',
    taxRate: '18',
  };
  must(await books.write(createItem, { ...EMPTY_ITEM, ...bar }));
  await addItem(books, { name: 'Scrap', sku: 'SCRAP', unit: 'kg' });
  must(await books.write(setChallans, true));
  await onDay(1);
  await seedDatabase(page, bytes());

  await test.step('the turner is added, and 500 kg of bar goes to him on a challan', async () => {
    await pressEach('Settings', 'Parties', 'Add party');
    await type('Name', 'Shakti Turning');
    await type('Tax ID', '29AAAFS5678B1Z2');
    await type('Address', '14 Mill Road, Tumakuru');
    await press('Save');
    await see('No records yet');
    await toTab('Inventory');
    await press('New gate pass');
    await type('Vehicle number', 'KA05MN7788');
    await press(/^Use receiver Shakti/);
    await sendBar('500');
    const { html } = await app.print(() => press('Issue and print'));
    // 500 kg at 61.99, with 9% each of CGST and SGST.
    for (const text of [
      '14 Mill Road',
      '29AAAFS5678B1Z2',
      'KA05MN7788',
      '30,995.00',
      '2,789.55',
      '36,574.10',
    ])
      expect(html).toContain(text);
  });

  await test.step('the first shafts come back, and are added as an item on the spot', async () => {
    await onDay(9);
    await pressEach('Record return', 'Came back as another item');
    await type('Bar used up', '300');
    await type('Search or scan items', 'Shaft');
    await press(/Add “Shaft” as a new item/);
    await type('SKU', 'SHAFT');
    await pressEach('pcs', 'Save');
    await type('Quantity of Shaft', '75');
    await type('Search or scan items', 'scr');
    await press(/^Add: Scrap/);
    await type('Quantity of Scrap', '11.5');
    await press('Done');
    await saveReturn('RET-00001');
  });

  await test.step('a receipt is mistyped and undone; then the rest comes back, but for 2 kg', async () => {
    await onDay(16);
    await turned('180', { Shaft: '54' });
    await saveReturn('RET-00002');
    await pressEach(/^RET-00002/, 'More', /^Undo/);
    await type('Reason', '45 shafts, not 54');
    await press(/^Undo/);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await press('Back');
    await turned('180', { Shaft: '45', Scrap: '6.5' });
    await type('Quantity of Bar', '18');
    await saveReturn('RET-00003');
    await pressEach('Write off', 'Everything');
    await type('Reason', 'Offcuts');
    await press('Write off');
    await see('WOFF-00001');
  });

  await test.step('more bar goes out under a misspelt name, which is merged', async () => {
    await onDay(18);
    await toTab('Inventory');
    await press('New gate pass');
    await type('Receiver name', 'Sakti Turning');
    await press('By hand');
    await sendBar('200');
    await press('Issue');
    await see('Export PDF');
    await toTab('Settings');
    await pressEach('Parties', /^Sakti/, 'Options for Sakti Turning', /Merge into another party/);
    await type('Find the party to keep', 'shak');
    await pressEach(/^Shakti/, 'Merge');
    await see('Earlier names');
  });

  await test.step('the last return is recorded from the party’s page', async () => {
    await onDay(30);
    await press(/^Bar.*GP-00002.*200 kg/);
    await turned('200', { Shaft: '50', Scrap: '7.25' });
    await saveReturn('RET-00004');
    await page.reload();
  });

  const [sent, unused, usedUp, lost] = [500 + 200, 18, 300 + 180 + 200, 2];
  const [shafts, scrap] = [75 + 45 + 50, 11.5 + 6.5 + 7.25];
  for (const stock of [`${1000 - sent + unused} kg`, `${shafts} pcs`, `${scrap} kg`]) await see(stock);
  await pressEach('Reports', /Job work and loans/);
  await see('All settled');
  const csv = await app.download(() => pressEach(/^Export/, 'Export CSV'));
  expect(csv.bytes.toString().trim().split(/\r?\n/).slice(0, 4)).toEqual([
    'Party,Company,SKU,Item,Unit,Opening,Sent,Returned,Used up,Written off,Still out,Made,Made from',
    `Shakti Turning,,BAR,Bar,kg,0,${sent},${unused},${usedUp},${lost},${sent - unused - usedUp - lost},,`,
    `Shakti Turning,,SCRAP,Scrap,kg,,,,,,,${scrap},Bar`,
    `Shakti Turning,,SHAFT,Shaft,pcs,,,,,,,${shafts},Bar`,
  ]);
  await toTab('Settings');
  await press('Check books');
  await see('The books add up');
});
