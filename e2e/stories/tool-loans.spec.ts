import { addGoods } from '../../test/passes/goods';
import { expectTopDown } from '../support/steps';
import { expect, test } from '../support/test';
import { storekeeper } from './storekeeper';

// Who has which drill, worked out apart from the app.
//
//   March  What                      Shelf        Ravi     Meena
//       1  Six drills in             1 2 3 4 5 6
//       2  Ravi borrows three        4 5 6        1 2 3
//       6  Ravi brings one back      2 4 5 6      1 3
//       8  Meena borrows two         4 6          1 3      2 5
//      11  One of Ravi's is lost     4 6          1        2 5

test('a site lends numbered tools, and knows who has each', async ({ app, page }) => {
  test.slow();
  const { press, type, see, button, onMarch, startPass, finish, exported } = await storekeeper(app, (books) =>
    addGoods(books, { name: 'Drill', tracking: 'serial' }),
  );
  async function startLoan(borrower: string) {
    await startPass(borrower);
    await page.getByRole('switch', { name: 'Returnable' }).click();
    await press('In 7 days', 'Next', /^Add Drill,/);
  }

  await press('Goods inward');
  await type('Supplier name', 'Tool House');
  await press('Next', /^Add Drill,/);
  await type('Serial number', 'DR-01');
  await type('Up to (for a run)', 'DR-06');
  await finish('Record');
  await see('6 pcs');

  await onMarch(2);
  await startLoan('Ravi');
  await type('Quantity of Drill', '3');
  await finish();

  await onMarch(6);
  await press(/History/, /^GP-00001/, 'Record return');
  await see('Save return');
  await press('DR-02');
  await press('Save return');
  await see('RET-00001 recorded');

  await onMarch(8);
  await startLoan('Meena');
  await press('Choose numbers: Drill', 'Choose: DR-02', 'Choose: DR-05');
  await expect(button('Choose: DR-01')).toBeHidden();
  await press('Done');
  await finish();

  await onMarch(11);
  await press(/History/, /^GP-00001/, 'Write off');
  await type('Reason', 'Fell down the shaft');
  await press('DR-03', 'Write off');
  await see(/recorded$/);

  await onMarch(14);
  await press(/History/);
  await type('Search history', 'gp1');
  await expectTopDown(page.getByRole('button', { name: /^[A-Z]+-0/ }), [
    /^GP-00001/,
    /^RET.*DR-02/,
    /Written off.*DR-03/,
  ]);
  await press(/^GP-00001/);
  await see('Lent 3 · Back 1 · Lost 1 · Out 1');
  await expect(button('DR-01 · Still out')).toBeVisible();
  await press('DR-02');
  await expect(button(/^Meena\s*Lent on GP-00002/)).toBeVisible();

  await press('Back', 'Back');
  expect(await exported('Every line as CSV', 'Batch or serial', 'Quantity')).toEqual([
    'DR-01 · DR-02 · DR-03 3',
    'DR-02 1',
    'DR-03 1',
  ]);
  await press('Reports', /Open and overdue returnables/);
  expect(await exported('Export CSV', 'Receiver', 'Batch or serial', 'Days overdue')).toEqual([
    'Ravi DR-01 5',
    'Meena DR-02 · DR-05 0',
  ]);
  await press('Back', /Stock summary/);
  expect(await exported('Export CSV', 'Item', 'In', 'Out', 'Closing')).toEqual(['Drill 7 5 2']);
});
