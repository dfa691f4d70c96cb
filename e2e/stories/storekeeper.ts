import Papa from 'papaparse';

import type { Books } from '../../src/data/books/books';
import { setUpBusiness } from '../../test/support/books';
import { openNodeBooks } from '../../test/support/node-books';
import { seedDatabase } from '../support/database';
import type { App } from '../support/launch';
import { stepsOn } from '../support/steps';
import { expect } from '../support/test';

const march = (day: number) => new Date(2027, 2, day, 10).getTime();

/** Opens new books on 1 March 2027, and gives the steps of someone who works in them from day to day. */
export async function storekeeper(app: App, prepare: (books: Books) => Promise<unknown>) {
  const { page } = app;
  const { books, bytes } = await openNodeBooks({ now: () => march(1) });
  await setUpBusiness(books);
  await prepare(books);
  await page.clock.install({ time: march(1) });
  await seedDatabase(page, bytes());

  const steps = stepsOn(page);
  async function press(...names: (string | RegExp)[]) {
    for (const name of names) await steps.press(name);
  }
  return {
    ...steps,
    press,
    async onMarch(day: number) {
      await page.clock.setSystemTime(march(day));
      await page.goto('/');
    },
    async startPass(receiver: string) {
      await press('New gate pass');
      await steps.type('Receiver name', receiver);
      await press('By hand');
    },
    async finish(action = 'Issue') {
      await press('Next', action);
      await expect(steps.button('Print')).toBeVisible();
    },
    /** The named columns of each row of an export that has the first of them. */
    async exported(choice: string, ...headings: string[]) {
      const { bytes: file } = await app.download(() => press('Export', choice));
      const { data } = Papa.parse<Record<string, string>>(file.toString().trim(), { header: true });
      return data
        .filter((row) => row[headings[0]!])
        .map((row) => headings.map((heading) => row[heading]).join(' '));
    },
  };
}
