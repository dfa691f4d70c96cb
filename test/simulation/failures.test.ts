import { auditBooks } from '@/data/audit/audit';
import { saveBusiness } from '@/data/settings/business';
import { deleteCategory, renameCategory } from '@/data/items/categories';
import {
  clearCount,
  discardCount,
  enterCount,
  postCount,
  raiseCount,
  startCount,
} from '@/data/counts/counts';
import { importItems } from '@/data/import/import';
import { confirmClock } from '@/data/records/clock';
import { discardDraft, saveDraft } from '@/data/records/drafts';
import { recordInward } from '@/data/records/inward';
import { archiveItem, bringBackItem, deleteItem, updateItem } from '@/data/items/items';
import { PRINT_LANGUAGE } from '@/data/settings/language';
import { createItem } from '@/data/items/new-items';
import { issuePass } from '@/data/records/passes';
import { setPreference } from '@/data/settings/preferences';
import { correctDate } from '@/data/records/redate';
import { changeDueDate, recordReturn, writeOff } from '@/data/records/returns';
import { undoRecord } from '@/data/records/undo';
import { saveSeries } from '@/data/records/series';
import { signRecord } from '@/data/records/signatures';
import { adjustStock, receiveStock } from '@/data/items/stock';
import type { Command, Books } from '@/data/books/books';
import { addUnit, deleteUnit, updateUnit } from '@/data/items/units';
import { EMPTY_LETTERHEAD } from '@/domain/business';
import { dayOf, shiftDay } from '@/domain/day';
import { EMPTY_ITEM } from '@/domain/items/item';

import { keepEveryFeature } from '../audit/every-feature';
import { statements } from '../fakes/statements';
import { plan } from '../import/support';
import { must, passValues } from '../support/books';
import { openDeviceBooks, wipeDevice } from '../support/device';
import { allRows } from '../support/rows';

const NOON = new Date(2027, 0, 6, 12).getTime();
const today = dayOf(NOON);

/** Fails the command at each of its statements in turn, from BEGIN to COMMIT, and then lets it through. */
function failingEverywhere(books: Books) {
  return async <Input, T>(command: Command<Input, T>, input: Input): Promise<T> => {
    const before = await allRows(books);
    for (let nth = 1; ; nth++) {
      for (const fault of ['error', 'diskFull'] as const) {
        statements.failNth(nth, fault);
        const result = await books.write(command, input).catch((error: Error) => error);
        const { failed } = statements;
        statements.reset();
        if (!failed) {
          if (result instanceof Error) throw result;
          const value = must(result);
          expect(nth).toBeGreaterThan(3);
          expect(await allRows(books)).not.toEqual(before);
          return value;
        }
        const expected =
          fault === 'error'
            ? { message: expect.stringContaining('I/O') }
            : { problems: [{ code: 'storageFull' }] };
        expect({ command: command.name, nth, result }).toMatchObject({ result: expected });
        expect(await allRows(books)).toEqual(before);
      }
    }
  };
}

test('a failure at any statement of any command leaves the books as they were', async () => {
  await wipeDevice();
  const books = await openDeviceBooks(() => NOON);
  const write = failingEverywhere(books);
  const series = { prefix: 'GP', nextNumber: '5', width: '5' };
  const reason = 'Mistake';

  await write(saveBusiness, {
    letterhead: { ...EMPTY_LETTERHEAD, name: 'Yard' },
    series: { values: series },
  });
  await write(saveSeries, { kind: 'inward', values: { ...series, prefix: 'IN' } });
  await write(setPreference, { preference: PRINT_LANGUAGE, value: 'es' });

  const values = { ...EMPTY_ITEM, name: 'Drill', sku: 'DRL', category: 'Tools', unit: 'set', opening: '50' };
  const itemId = await write(createItem, values);
  const spare = await write(createItem, { ...values, sku: 'SPARE', category: 'Spare' });
  await write(updateItem, { id: itemId, values: { ...values, name: 'Hammer drill' } });
  await write(archiveItem, spare);
  await write(bringBackItem, spare);
  await write(deleteItem, { id: spare, reason });
  await write(renameCategory, { id: 2, name: 'Unused' });
  await write(deleteCategory, 2);
  await write(addUnit, { code: 'roll', wholeOnly: true });
  await write(updateUnit, { id: 7, code: 'reel', wholeOnly: false });
  await write(deleteUnit, 7);
  const receipt = await write(receiveStock, { itemId, quantity: '5', reason });
  await write(correctDate, { id: receipt.id, day: shiftDay(today, -3), reason });
  for (const mode of ['add', 'remove', 'set'] as const)
    await write(adjustStock, { itemId, quantity: '40', reason, mode });
  await write(importItems, {
    plan: await plan('SKU,Name,Quantity\nDRL,Drill,45\nSAW,Saw,3', { books }),
    setStock: true,
    reason,
  });
  await write(confirmClock, undefined);

  const plain = passValues([[itemId, 4]]);
  const content = { header: plain.header, lines: [...plain.lines], atItems: true };
  await write(saveDraft, { token: 'dropped', kind: 'pass', content });
  await write(discardDraft, 'dropped');
  await write(saveDraft, { token: 'kept', kind: 'pass', content });
  const mistaken = await write(issuePass, { ...plain, draftToken: 'kept' });
  const reissued = await write(issuePass, { ...plain, replaces: { id: mistaken.id, reason } });
  await write(signRecord, {
    recordId: reissued.id,
    kind: 'pass',
    role: 'driver',
    path: 'M10 10L30 60L50 10L70 60L90 10L110 60L130 10L150 60',
  });
  await write(undoRecord, { id: reissued.id, reason });

  const lent = await write(issuePass, passValues([[itemId, 5]], { dueOn: today }));
  const lines = [{ itemId, quantity: '1' }];
  await write(changeDueDate, { passId: lent.id, dueOn: '' });
  const back = await write(recordReturn, { passId: lent.id, lines, datedOn: today, note: '' });
  const lost = await write(writeOff, { passId: lent.id, lines, reason });
  await write(undoRecord, { id: back.id, reason });
  await write(undoRecord, { id: lost.id, reason });
  await write(undoRecord, { id: lent.id, reason });
  await write(undoRecord, { id: (await write(recordInward, plain)).id, reason });

  const everything = { categoryId: null, hideBook: false };
  await write(discardCount, await write(startCount, everything));
  const countId = await write(startCount, everything);
  await write(enterCount, { countId, itemId, counted: '30' });
  await write(clearCount, { countId, itemId });
  await write(raiseCount, { countId, itemId });
  const late = await write(issuePass, { ...plain, late: { day: shiftDay(today, -1), paperNumber: '17' } });
  await write(correctDate, { id: late.id, day: shiftDay(today, -2), reason });
  await write(undoRecord, { id: late.id, reason, goodsMove: false });
  await write(enterCount, { countId, itemId, counted: '30' });
  await write(undoRecord, { id: (await write(postCount, { countId, note: '' })).id, reason });

  await keepEveryFeature(write, today);

  expect(await books.read(auditBooks)).toEqual([]);
});
