import { writeFileSync } from 'node:fs';

import { CHECKS, type User } from '../test/acceptance/checks';
import { openNodeBooks } from '../test/support/node-books';
import { Pdf } from './paper/pdf';
import { readDatabase, seedDatabase } from './support/database';
import { stepsOn } from './support/steps';
import { expect, test } from './support/test';

for (const [title, check] of CHECKS) {
  test(`acceptance check ${title}`, async ({ page, app, context }, testInfo) => {
    const { texts, button, press, type, see } = stepsOn(page);
    const user: User = {
      async open(prepare, size) {
        if (size) await page.setViewportSize(size);
        if (!prepare) return void (await page.goto('/'));
        const { books, bytes } = await openNodeBooks();
        await prepare(books);
        await seedDatabase(page, bytes());
      },
      press,
      type,
      see,
      list: (text) => texts(text).allInnerTexts(),
      groundOf: (text) =>
        texts(text)
          .last()
          .evaluate((element) => {
            let ground: Element = element;
            while (getComputedStyle(ground).backgroundColor === 'rgba(0, 0, 0, 0)')
              ground = ground.parentElement!;
            const channels = getComputedStyle(ground).backgroundColor.match(/\d+/g)!;
            return `#${channels.map((value) => Number(value).toString(16).padStart(2, '0')).join('')}`.toUpperCase();
          }),
      async expectSideBySide(start, end) {
        const [first, second] = [(await button(start).boundingBox())!, (await button(end).boundingBox())!];
        expect(second.x).toBeGreaterThan(first.x + first.width);
        await expect(button(start)).toBeInViewport();
        await expect(button(end)).toBeInViewport();
      },
      async output(name) {
        const printout = await app.print(() => press(name));
        const path = testInfo.outputPath('pass.pdf');
        writeFileSync(path, await printout.pdf());
        const pdf = new Pdf(path);
        return {
          name: `${printout.title}.pdf`,
          text: pdf.pages().join('\n'),
          size: Object.values(pdf.size()),
        };
      },
      // Every browser test already fails on a request beyond the app's own files. This cuts off those too.
      goOffline: () => context.setOffline(true),
      books: async () => (await openNodeBooks({ bytes: await readDatabase(page) })).books,
      equal: (actual, expected) => expect(actual).toEqual(expected),
    };
    await check(user);
  });
}
