import { openNodeBooks } from '../test/support/node-books';
import { sameFindings, sameRecords, sameStockAndWork } from '../test/upgrade/compare';
import { olderBooks } from '../test/upgrade/fixtures';
import { readDatabase, seedDatabase } from './support/database';
import { stepsOn } from './support/steps';
import { test } from './support/test';

// The browser binds and returns values in its own way, which the tests under Jest cannot see.
for (const [name, verdict] of [
  ['steady', 'The books add up'],
  ['tampered', 'GP/26-27-00009 no longer matches its seal.'],
] as const) {
  test(`the ${name} books of version 1.1.0 open whole, and Check books judges them as it did`, async ({
    page,
  }) => {
    const { press, see } = stepsOn(page);
    const { bytes, answers } = olderBooks(name);
    await page.clock.setFixedTime(answers.now + 1000);
    await seedDatabase(page, bytes);
    await press('Settings');
    await press('Check books');
    await see(verdict);

    const { books } = await openNodeBooks({ bytes: await readDatabase(page) });
    for (const compare of [sameStockAndWork, sameRecords, sameFindings]) await compare(books, answers);
  });
}
