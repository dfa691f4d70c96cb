import { answerAtGate } from '@/data/gate/answer';
import { recordAtGate } from '@/data/gate/gate-log';
import { summariseDay } from '@/data/gate/today';
import { recordInward } from '@/data/records/inward';
import { correctDate } from '@/data/records/redate';
import { transferStock } from '@/data/records/transfers';
import { undoRecord } from '@/data/records/undo';
import { addStore } from '@/data/stores/stores';
import { formatDateTime, formatDay } from '@/i18n/format';
import { speak } from '@/i18n/languages';
import { todayText } from '@/printouts/today-text';

import { openWorks } from '../printing/works';
import { addItem, must, passValues } from '../support/books';
import { aStore, clock, HOUR } from './scene';

const message = async ({ books }) => todayText(await books.read(summariseDay, clock.now));

test('the day’s message tells what happened, and its last word witnesses the books', async () => {
  const store = await aStore();
  const { books, cement, wire } = store;
  await addItem(books, { sku: 'Gloves', opening: '2', threshold: '10' });
  await store.issue();
  await store.issue(passValues([[wire, 2]], { dueOn: '2026-03-11', partyName: 'Workshop' }));
  const backup = store.bytes();
  clock.now += 48 * HOUR;
  const gone = await store.issue();
  const { id } = await store.issue(passValues([[cement, 5]]));
  must(await books.write(undoRecord, { id, reason: 'Wrong site' }));
  await store.issue({ ...passValues([[wire, 1]]), late: { day: '2026-03-11', paperNumber: '' } });
  const note = must(
    await books.write(recordInward, passValues([[cement, 100]], { partyName: 'Mill', vehicleNo: '' })),
  );
  must(await books.write(recordAtGate, { passId: gone.id, action: 'left', note: '' }));

  const text = await message(store);
  const typed = text.split(' ').at(-1)!;
  expect(text).toBe(`Northgate Stores
${formatDateTime(clock.now)}

Gate passes: 3
• GP-00003 · Site office · MH12AB1234 · Left
    Cement OPC 53: 40 pcs
    Binding wire (1/2"): 3 pcs
• GP-00004 · Cancelled · Site office · MH12AB1234
    Cement OPC 53: 5 pcs
• GP-00005 · ${formatDay('2026-03-11')} · Site office · MH12AB1234
    Binding wire (1/2"): 1 pcs

Goods in: 1
• ${note.number} · Mill
    Cement OPC 53: 100 pcs

Adjustments and corrections: 1
• Reversal · GP-00004 · Wrong site
    Cement OPC 53: +5 pcs

Overdue: 1
• GP-00002 · ${formatDay('2026-03-10')} · Workshop · MH12AB1234 · Due back ${formatDay('2026-03-11')}
    Binding wire (1/2"): 2 pcs

Low stock: 1
• Gloves: 2 pcs

Latest check code: ${typed}`);

  expect(await books.read(answerAtGate, { typed })).toMatchObject({
    verdict: 'inBooks',
    record: { kind: 'gateLeft' },
  });
  expect(await books.read(answerAtGate, { typed: text })).toMatchObject({ verdict: 'inBooks' });
  const rewritten = await aStore({ backup });
  expect(await rewritten.books.read(answerAtGate, { typed })).toMatchObject({ verdict: 'noMatch' });
  await store.connection.exec(
    `DROP TRIGGER records_frozen; UPDATE records SET remarks = 'x' WHERE kind = 'gateLeft'`,
  );
  expect(await books.read(answerAtGate, { typed })).toMatchObject({ verdict: 'changed' });
});

test('a busy day is cut short, and says by how much', async () => {
  const store = await aStore();
  const amounts = [];
  for (let made = 0; made < 8; made++)
    amounts.push([await addItem(store.books, { sku: `Part${made}`, opening: '9' }), 1]);
  await store.issue(passValues(amounts));
  for (let made = 0; made < 32; made++) await store.issue();
  expect(await message(store)).toMatch(
    /Gate passes: 33\n.*Part5: 1 pcs\n {4}and 2 more\n.*GP-00030[^•]*\nand 3 more\n/s,
  );
});

test('no goods go unmentioned: neither a transfer, nor a pass moved to yesterday', async () => {
  const store = await aStore();
  const { books, wire } = store;
  clock.now += 48 * HOUR;
  const { id } = await store.issue();
  must(await books.write(correctDate, { id, day: '2026-03-11', reason: 'Wrong day' }));
  const toStoreId = must(await books.write(addStore, { name: 'Yard', firstName: 'Main' }));
  must(await books.write(transferStock, { ...passValues([[wire, 7]]), storeId: 1, toStoreId }));
  expect(await message(store)).toMatch(
    /Gate passes: 1\n.*\n.*: 40 pcs\n.*\n\nTransfers: 1\n.*To store: Yard.*\n.*: 7 pcs/,
  );
});

test('in Urdu the check code keeps its order, and the pasted message verifies', async () => {
  const store = await aStore();
  await speak('ur', () => {});
  const typed = await message(store);
  await speak('en', () => {});
  expect(typed).toMatch(/\u2068[\dA-F-]{14}\u2069$/);
  expect(await store.books.read(answerAtGate, { typed })).toMatchObject({ verdict: 'inBooks' });
});

test('job work brings in what was made, not what was used up', async () => {
  clock.now = new Date(2027, 0, 5, 18).getTime();
  expect(await message(await openWorks())).toMatch(
    /GP-00003.*Returnable[^]*Goods in: 1\n.*\n +Drive shaft: 120 pcs\n +Steel scrap: 18 kg\n\n/,
  );
});
