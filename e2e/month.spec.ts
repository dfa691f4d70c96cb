import { setUpBusiness } from '../test/support/books';
import { openNodeBooks } from '../test/support/node-books';
import { seedDatabase } from './support/database';
import { stepsOn } from './support/steps';
import { keepEventTimes } from './support/event-times';
import { typeKeys } from './support/keys';
import { expect, test } from './support/test';

test('one store’s month, from the first delivery to the count', async ({ page, app }) => {
  test.slow();
  await keepEventTimes(page);
  const { press, type, see, field, button, texts } = stepsOn(page);
  const onDay = (day: number) =>
    page.clock.setSystemTime(`2027-03-${String(day).padStart(2, '0')}T10:00+05:30`);
  const scan = async (box: string, ...codes: string[]) => {
    await field(box).click();
    await typeKeys(page, codes.map((code) => `${code}\n`).join(''));
  };
  const scanLines = (...codes: string[]) => scan('Search or scan items', ...codes);
  const fromMenu = async (choice: string) => {
    await press('More');
    await press(choice);
  };
  const toInventory = async () => {
    await expect(async () => {
      if (await button('Back').isVisible()) await press('Back');
      await expect(button('Inventory')).toBeVisible({ timeout: 500 });
    }).toPass();
    await press('Inventory');
  };
  const finish = async (action: string, number: string) => {
    await press('Next');
    await press(action);
    await see('Export PDF');
    await see(number);
  };
  const open = async (number: string) => {
    await toInventory();
    await press('History');
    await press(new RegExp(`^${number}`));
  };

  const { books, bytes } = await openNodeBooks({ now: () => Date.parse('2027-02-28') });
  await setUpBusiness(books);
  await onDay(1);
  await seedDatabase(page, bytes());

  await test.step('the storekeeper enters the stock', async () => {
    for (const [name, sku, barcode, unit, opening] of [
      ['Cement', 'CEM', '8901234567890', 'pcs', '100'],
      ['Wire', 'WIRE', '', 'kg', '40.5'],
      ['Drill', 'DRL', '', 'pcs', '6'],
    ] as const) {
      await press('Add item');
      await type('Name', name);
      await type('SKU', sku);
      await type('Barcode', barcode);
      await press(unit);
      await type('Opening quantity', opening);
      await press('Save');
      await see(`${opening} ${unit}`);
    }
  });

  await test.step('a delivery comes in, with an item that is new', async () => {
    await onDay(2);
    await fromMenu('Goods inward');
    await type('Supplier name', 'Valley Cement Works');
    await type('Supplier’s document number', 'INV-77');
    await press('Next');
    await scanLines('8901234567890', 'GLV');
    await press('Add item with the code GLV');
    await type('Name', 'Gloves');
    await press('Save');
    await type('Quantity of Gloves', '24');
    await type('Quantity of Cement', '200');
    await finish('Record', 'GRN-00001');
    await toInventory();
  });

  await test.step('a truck leaves, and the same load leaves again', async () => {
    await onDay(3);
    await press('New gate pass');
    await type('Receiver name', 'Site office');
    await type('Vehicle number', 'ka 01 a 77');
    await press('Next');
    await scanLines('CEM', 'WIRE', 'GLV', 'GLV', 'GLV');
    await expect(field('Quantity of Gloves')).toHaveValue('3');
    await type('Quantity of Cement', '60');
    await type('Quantity of Wire', '7.25');
    await press('Next');
    expect((await app.print(() => press('Issue and print'))).title).toBe('GP-00001');

    await onDay(5);
    await fromMenu('Repeat this pass');
    await press('Next');
    await finish('Issue', 'GP-00002');
  });

  await test.step('the second pass was wrong, and is reissued', async () => {
    await fromMenu('Cancel and reissue');
    await type('Reason', 'Only 45 bags fitted');
    await press('Next');
    await see('Receiver name *');
    await press('Next');
    await type('Quantity of Cement', '45');
    await finish('Issue', 'GP-00003');
    await see('Replaces GP-00002');
    await toInventory();
  });

  await test.step('five drills are lent, and fall overdue', async () => {
    await onDay(8);
    await press('New gate pass');
    await type('Receiver name', 'Workshop');
    await press('By hand');
    await page.getByRole('switch', { name: 'Returnable' }).click();
    await type('Purpose', 'Roof repair');
    await press('In 7 days');
    await press('Next');
    await press(/^Add Drill/);
    await type('Quantity of Drill', '5');
    await finish('Issue', 'GP-00004');

    await onDay(17);
    await page.reload();
    await press('1 overdue');
    await expect(texts(/^GP-\d+$/)).toHaveText(['GP-00004']);
    await press(/^GP-00004/);
  });

  await test.step('three come back, one is lost, and one stays out', async () => {
    await press('Record return');
    await type('Quantity of Drill', '6');
    await press('Save return');
    await see(/^More than is out/);
    await type('Quantity of Drill', '3');
    await press('Save return');
    await see('RET-00001');
    await press('Write off');
    await type('Quantity of Drill', '1');
    await type('Reason', 'Dropped from the roof');
    await press('Write off');
    await see('WOFF-00001');
    await toInventory();
    await scan('Search items', 'drl');
    await see('1 pcs out in all');
    await toInventory();
  });

  await test.step('rain spoils some cement, and the delivery can no longer be cancelled', async () => {
    await onDay(20);
    await press(/^Cement/);
    await press('Adjust');
    await type('Quantity', '4');
    await press('Damaged');
    await press('Save');
    await see('191 pcs');
    await toInventory();
    await press('History');
    await press('Overdue');
    await open('GRN-00001');
    await fromMenu('Cancel inward note');
    await type('Reason', 'Wrong supplier');
    await press('Cancel inward note');
    await see(/Cement.*\n.*Gloves|Gloves.*\n.*Cement/);
    await press('Close');
    await press('Discard');
    await toInventory();
  });

  await test.step('the shelves are counted while a truck leaves', async () => {
    await onDay(30);
    await fromMenu('Stock counts');
    await press('New count');
    await press('Start count');
    for (const [item, found] of [
      [/^Cement/, '188'],
      [/^Wire/, '26.5'],
    ] as const) {
      await press(item);
      await type('Counted quantity', found);
      await press('Save');
    }
    await see('2 of 4 counted');
    await toInventory();

    await press('New gate pass');
    await press(/^Use receiver Site office/);
    await press('Next');
    await press(/^Add Cement/);
    await type('Quantity of Cement', '30');
    await finish('Issue', 'GP-00005');
    await toInventory();

    await fromMenu('Stock counts');
    await press(/^All items/);
    await press('Review differences');
    await press('Post count');
    await see(/^The stock of 2 items will change/);
    await press('Post');
    await see('CNT-00001');
    await toInventory();
  });

  const cementWhenCounted = 100 + 200 - 60 - 60 + 60 - 45 - 4;
  const wireWhenCounted = 40.5 - 7.25 - 7.25 + 7.25 - 7.25;
  const closing = {
    Cement: `${cementWhenCounted + (188 - cementWhenCounted) - 30} pcs`,
    Drill: `${6 - 5 + 3} pcs`,
    Gloves: `${24 - 3 - 3 + 3 - 3} pcs`,
    Wire: `${wireWhenCounted + (26.5 - wireWhenCounted)} kg`,
  };
  for (const [name, stock] of Object.entries(closing)) {
    await expect(button(new RegExp(`^${name}`)).getByText(stock, { exact: true })).toBeVisible();
  }
  await press('Settings');
  await press('Check books');
  await see('The books add up');
});
