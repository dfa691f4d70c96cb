import { enterCount, postCount, startCount } from '@/data/counts/counts';
import { saveDraft } from '@/data/records/drafts';
import { recordInward } from '@/data/records/inward';
import { getStockItems } from '@/data/records/ledger';
import { issuePass } from '@/data/records/passes';
import { correctDate } from '@/data/records/redate';
import { changeDueDate, recordReturn, writeOff } from '@/data/records/returns';
import { undoRecord } from '@/data/records/undo';
import { saveSeries } from '@/data/records/series';
import { signRecord } from '@/data/records/signatures';
import { deleteItem } from '@/data/items/items';
import { adjustStock, enterImportedStock, receiveStock } from '@/data/items/stock';
import type { Books } from '@/data/books/books';
import { dayOf, shiftDay } from '@/domain/day';

import { addItem, issue, must, passValues, setUpBusiness } from '../support/books';

export const LOGO =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

/** Books with every numbered kind of record, a gap, a draft and an open count. They end at GP-00010. */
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
  must(await books.write(undoRecord, { id: recalled.id, reason: 'Job called off' }));

  must(await books.write(recordInward, passValues([[bolt, 20]], { partyName: 'Harbour Steel' })));
  const twice = must(await books.write(recordInward, passValues([[sand, 7]], { partyName: 'River Quarry' })));
  must(await books.write(undoRecord, { id: twice.id, reason: 'Entered twice' }));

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
  return { bolt, sand, drill, lent };
}

/** The same books, and then every way of putting them right. */
export async function keepEveryCorrection(books: Books, today: string, letDaysPass: (days: number) => void) {
  const { bolt, sand, drill, lent } = await keepEveryKind(books, today);
  const reason = 'Put right';
  letDaysPass(2);
  must(await books.write(adjustStock, { itemId: sand, mode: 'set', quantity: '49', reason }));
  const late = { day: shiftDay(today, 1), paperNumber: 'Pad 17' };
  const handwritten = must(await books.write(issuePass, { ...passValues([[sand, 2]]), late }));
  letDaysPass(1);
  must(await books.write(correctDate, { id: handwritten.id, day: shiftDay(today, 3), reason }));
  const found = must(await books.write(adjustStock, { itemId: bolt, mode: 'add', quantity: '3', reason }));
  const figures = [{ item: (await books.read(getStockItems, [bolt])).get(bolt)!, quantity: 100_000 }];
  must(await books.write(enterImportedStock, { openings: [], figures, reason: 'stock.csv' }));
  must(await books.write(undoRecord, { id: found.id, reason, goodsMove: false }));
  must(await books.write(deleteItem, { id: await addItem(books, { sku: 'OLD', opening: '4' }), reason }));
  must(await books.write(changeDueDate, { passId: lent.id, dueOn: '' }));
  must(await books.write(receiveStock, { itemId: drill, quantity: '1', reason: 'Bought' }));
}
