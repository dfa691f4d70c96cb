import { enterCount, postCount, startCount } from '@/data/counts/counts';
import { saveDraft } from '@/data/records/drafts';
import { cancelInward, recordInward } from '@/data/records/inward';
import { cancelPass, issuePass } from '@/data/records/passes';
import { recordReturn, writeOff } from '@/data/records/returns';
import { saveSeries } from '@/data/records/series';
import { signRecord } from '@/data/records/signatures';
import { adjustStock, receiveStock } from '@/data/items/stock';
import type { Books } from '@/data/books/books';
import { dayOf, shiftDay } from '@/domain/day';

import { addItem, issue, must, passValues, setUpBusiness } from '../support/books';

export const LOGO =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

/** Books with a row in every table, and every kind of document and movement. They end at GP-00010. */
export async function keepEveryKind(books: Books, today = dayOf(Date.now())) {
  await setUpBusiness(books, { logo: LOGO, address: '14 Dock Road' });
  const bolt = await addItem(books, { sku: 'BOLT', name: 'Hex bolt', opening: '100', category: 'Fasteners' });
  const sand = await addItem(books, { sku: 'SAND', name: 'रेत', unit: 'kg', opening: '50.5' });
  const drill = await addItem(books, { sku: 'DRILL', name: 'Drill', opening: '11' });
  must(await books.write(adjustStock, { itemId: drill, mode: 'remove', quantity: '1', reason: 'Damaged' }));
  must(await books.write(receiveStock, { itemId: sand, quantity: '1.005', reason: 'Top-up' }));

  const first = await issue(books, [
    [bolt, 10],
    [sand, 0.5],
  ]);
  const path = 'M10 10L40 60L70 20L90 70L120 30L150 60L180 20L200 50';
  must(await books.write(signRecord, { recordId: first.id, kind: 'pass', role: 'driver', path }));
  const mistake = await issue(books, [[bolt, 5]]);
  must(
    await books.write(issuePass, {
      ...passValues([[bolt, 6]]),
      replaces: { id: mistake.id, reason: 'Miscounted' },
    }),
  );

  const loan = { dueOn: shiftDay(today, 7), purpose: 'Repair' };
  const drills = (quantity: string) => [{ itemId: drill, quantity }];
  const lent = await issue(books, [[drill, 5]], loan);
  must(await books.write(recordReturn, { passId: lent.id, lines: drills('2'), datedOn: today, note: '' }));
  must(await books.write(writeOff, { passId: lent.id, lines: drills('1'), reason: 'Burnt out' }));
  const recalled = await issue(books, [[drill, 3]], loan);
  must(
    await books.write(recordReturn, { passId: recalled.id, lines: drills('1'), datedOn: today, note: '' }),
  );
  must(await books.write(cancelPass, { id: recalled.id, reason: 'Job called off' }));

  must(await books.write(recordInward, passValues([[bolt, 20]], { partyName: 'Harbour Steel' })));
  const twice = must(await books.write(recordInward, passValues([[sand, 7]], { partyName: 'River Quarry' })));
  must(await books.write(cancelInward, { id: twice.id, reason: 'Entered twice' }));

  const countId = must(await books.write(startCount, { categoryId: null, hideBook: false }));
  must(await books.write(enterCount, { countId, itemId: bolt, counted: '101' }));
  must(await books.write(enterCount, { countId, itemId: sand, counted: '51.005' }));
  must(await books.write(postCount, { countId, note: '' }));

  must(
    await books.write(saveSeries, { kind: 'pass', values: { prefix: 'GP', nextNumber: '10', width: '5' } }),
  );
  await issue(books, [[bolt, 1]]);

  const unfinished = must(await books.write(startCount, { categoryId: null, hideBook: true }));
  must(await books.write(enterCount, { countId: unfinished, itemId: drill, counted: '7' }));
  const { header, lines } = passValues([[bolt, '2.']]);
  must(
    await books.write(saveDraft, {
      token: 'draft',
      kind: 'pass',
      content: { header, lines: [...lines], atItems: true },
    }),
  );
  return { bolt, sand, drill };
}
