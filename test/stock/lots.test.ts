import { getCountProgress, listCountLines } from '@/data/counts/count-lines';
import { listCountLots } from '@/data/counts/count-lots';
import { enterCount, postCount, raiseCount, startCount, zeroUncountedLots } from '@/data/counts/counts';
import { listItems } from '@/data/items/item-search';
import { updateItem } from '@/data/items/items';
import { createItem } from '@/data/items/new-items';
import { adjustStock, enterImportedStock, giveLots, receiveStock } from '@/data/items/stock';
import { changeExpiry, findLots, traceLot } from '@/data/lots/lots';
import { saveDraft, startDraft } from '@/data/records/drafts';
import { recordInward } from '@/data/records/inward';
import { getLineItems } from '@/data/records/line-items';
import { issuePass } from '@/data/records/passes';
import { recordReturn, writeOff } from '@/data/records/returns';
import { undoRecord } from '@/data/records/undo';
import { EMPTY_ITEM } from '@/domain/items/item';
import { withScannedLot } from '@/domain/items/lot-scan';
import type { GoodsValues, LotValues } from '@/domain/items/lots';
import { serialRange } from '@/domain/items/serials';
import { checkLine } from '@/domain/records/lines';

import { depot, lateOn, LOAN, MAIN, paper } from './depot';
import { must } from '../support/books';

const EVERYTHING = { categoryId: null, hideBook: false };
const codes = (...all: string[]): LotValues[] => all.map((code) => ({ code }));

async function syrup() {
  const d = await depot();
  const itemId = await d.add('Syrup', { tracking: 'batch' });
  await d.receive(itemId, [
    { code: 'A', quantity: '40', expiresOn: '2027-04-01' },
    { code: 'B', quantity: '25', expiresOn: '2027-01-31' },
    { code: 'C', quantity: '10', expiresOn: '2026-12-31' },
  ]);
  async function count(found: Record<string, number>) {
    const countId = await d.run(startCount, EVERYTHING);
    for (const [code, counted] of Object.entries(found))
      await d.run(enterCount, { countId, itemId, lot: { code }, counted: `${counted}` });
    return d.run(postCount, { countId, note: '' });
  }
  return { ...d, itemId, count };
}

async function levels() {
  const d = await depot();
  const itemId = await d.add('Level', { tracking: 'serial', openingLots: [{ code: 'L1', through: 'L3' }] });
  return {
    ...d,
    itemId,
    anew: (lots: LotValues[], quantity = '') => ({ itemId, quantity, lots, reason: '' }),
  };
}

describe('batches', () => {
  test('the earliest expiry goes first, and cancelling puts each batch back', async () => {
    const { itemId, ...d } = await syrup();
    const pass = await d.issue([{ itemId, quantity: '30' }]);
    expect(await d.lotsOn(pass)).toBe('B 25, A 5');
    await d.undo(pass);
    expect(await d.held(itemId)).toBe('C 10, B 25, A 40');
    expect(await d.lotsOn(await d.issue([{ itemId, quantity: '45', lots: codes('a') }]))).toBe('A 40, B 5');
  });

  test('an expired batch goes only when chosen and confirmed', async () => {
    const { itemId, ...d } = await syrup();
    const seventy = (lots?: LotValues[]) => paper([{ itemId, quantity: '70', lots }]);
    expect(await d.refused(issuePass, seventy())).toBe('restExpired');
    expect(await d.refused(issuePass, seventy(codes('C')))).toBe('lotExpired');
    const pass = await d.run(issuePass, seventy([{ code: 'C', quantity: '5', expiredOk: true }]));
    expect(await d.lotsOn(pass)).toBe('C 5, B 25, A 40');
  });

  test('a batch can go on its day of expiry, and not on the next', async () => {
    const { itemId, ...d } = await syrup();
    d.on('2027-01-31');
    expect(await d.lotsOn(await d.issue([{ itemId, quantity: '1' }]))).toBe('B 1');
    d.on('2027-02-01');
    expect(await d.lotsOn(await d.issue([{ itemId, quantity: '1' }]))).toBe('A 1');
    expect(await d.lotsOn(await d.issue([{ itemId, quantity: '1' }], lateOn('2027-01-30')))).toBe('B 1');
  });

  test('bad batches are refused', async () => {
    const { itemId, ...d } = await syrup();
    const ten = (...lots: LotValues[]) => paper([{ itemId, quantity: '10', lots }]);
    expect(await d.refused(recordInward, ten())).toBe('batchMissing');
    expect(await d.refused(recordInward, ten({ code: 'D', quantity: '11' }))).toBe('lotsExceed');
    expect(await d.refused(recordInward, ten(...codes('D', 'E')))).toBe('lotEmpty');
    expect(await d.refused(recordInward, ten({ code: 'A', expiresOn: '2028-01-01' }))).toBe('expiryDiffers');
    expect(await d.refused(issuePass, ten({ code: 'Z' }))).toBe('lotNotHere');
    expect(await d.refused(issuePass, paper([{ itemId, lots: [{ code: 'B', quantity: '26' }] }]))).toBe(
      'lotShort',
    );
    expect(await d.refused(adjustStock, { itemId, mode: 'set', quantity: '70', reason: 'Seen' })).toBe(
      'lotNeeded',
    );
    const lose = (quantity: string, lots?: LotValues[]) => ({
      itemId,
      mode: 'remove' as const,
      quantity,
      lots,
      reason: 'Lost',
    });
    expect(await d.refused(adjustStock, lose('1'))).toBe('lotNeeded');
    expect(await d.refused(adjustStock, lose('26', codes('B')))).toBe('lotNeeded');
    await d.undo(await d.run(adjustStock, lose('25', codes('B'))));
    const unnamed = {
      ...EMPTY_ITEM,
      name: 'Jam',
      opening: '5',
      openingLots: [{ code: '', expiresOn: '2028-01-01' }],
    };
    expect(await d.refused(createItem, { ...unnamed, tracking: 'batch' })).toBe('batchMissing');
    await d.run(recordInward, ten({ code: ' a ' }));
    await d.run(adjustStock, { itemId, mode: 'set', quantity: '0', lots: codes('C'), reason: 'Expired' });
    expect(await d.held(itemId)).toBe('B 25, A 50');
  });

  test('earlier stock is given a batch without a change of total', async () => {
    const d = await depot();
    const itemId = await d.add('Glue', { sku: 'G', opening: '100' });
    const track = (tracking: 'batch' | null) => ({
      id: itemId,
      values: { ...EMPTY_ITEM, name: 'Glue', sku: 'G', tracking },
    });
    await d.run(updateItem, track('batch'));
    d.on('2027-01-05');
    expect(await d.refused(giveLots, { itemId, lots: [{ code: 'X', quantity: '101' }] })).toBe(
      'tooFewWithoutLot',
    );
    const given = await d.run(giveLots, {
      itemId,
      lots: [{ code: 'X', quantity: '40', expiresOn: '2027-06-01' }],
    });
    await d.issue([{ itemId, quantity: '10' }], lateOn('2027-01-03'));
    expect(await d.held(itemId)).toBe('X 40, 50');
    expect(await d.refused(updateItem, track(null))).toBe('trackingLocked');
    await d.undo(given);
    await d.run(updateItem, track(null));
    expect(await d.held(itemId)).toBe('90');
  });

  test('goods come back to the batch that they left', async () => {
    const { itemId, ...d } = await syrup();
    const loan = await d.issue([{ itemId, quantity: '30' }], LOAN);
    expect(await d.refused(recordReturn, d.back(loan, [{ itemId, quantity: '4' }]))).toBe('lotNeeded');
    expect(await d.refused(recordReturn, d.back(loan, [{ itemId, quantity: '4', lots: codes('C') }]))).toBe(
      'lotNotHere',
    );
    const first = await d.run(recordReturn, d.back(loan, [{ itemId, quantity: '5', lots: codes('A') }]));
    await d.run(recordReturn, d.back(loan, [{ itemId, quantity: '7' }]));
    expect(await d.held(itemId)).toBe('C 10, B 7, A 40');
    await d.undo(first);
    await d.undo(loan);
    expect(await d.held(itemId)).toBe('C 10, B 25, A 40');
  });

  test('a late pass picks among what was there on its day and has not left since', async () => {
    const { itemId, ...d } = await syrup();
    d.on('2027-01-05');
    await d.issue([{ itemId, quantity: '20' }]);
    await d.receive(itemId, [{ code: 'D', quantity: '50', expiresOn: '2027-01-20' }]);
    const misdated = [{ itemId, quantity: '1', lots: [{ code: 'D', expiresOn: '2029-01-20' }] }];
    expect(await d.refused(recordInward, paper(misdated, lateOn('2027-01-03')))).toBe('expiryDiffers');
    expect(await d.lotsOn(await d.issue([{ itemId, quantity: '10' }], lateOn('2027-01-03')))).toBe(
      'B 5, A 5',
    );
  });

  test.each(['2027-01-03', '2027-01-05'])(
    'a count that found a batch gone takes up the late pass of %s',
    async (day) => {
      const { itemId, ...d } = await syrup();
      d.on('2027-01-05');
      await d.count({ A: 35, B: 0 });
      d.on('2027-01-06');
      const pass = await d.issue([{ itemId, quantity: '30' }], lateOn(day, true));
      expect(await d.lotsOn(pass)).toBe('B 25, A 5');
      expect(await d.held(itemId)).toBe('C 10, A 35');
      await d.undo(pass, false);
      expect(await d.held(itemId)).toBe('C 10, A 35');
    },
  );

  test('a count goes batch by batch, with a pass in the middle of it', async () => {
    const { itemId, ...d } = await syrup();
    const countId = await d.run(startCount, EVERYTHING);
    const target = { countId, itemId };
    const uncounted = async () => (await d.books.read(listCountLines, { countId, view: 'uncounted' })).rows;
    expect(await d.refused(raiseCount, target)).toBe('lotNeeded');
    await d.run(enterCount, { ...target, lot: { code: 'B' }, counted: '24' });
    await d.run(raiseCount, { ...target, lot: { code: 'N', expiresOn: '2028-01-01' } });
    await d.run(raiseCount, { ...target, lot: { code: 'n' } });
    await d.issue([{ itemId, quantity: '4' }]);
    expect(await uncounted()).toMatchObject([
      { byLot: true, lotsLeft: 2, entry: { counted: 26_000, book: 25_000, moved: true } },
    ]);
    expect(await d.books.read(getCountProgress, countId)).toMatchObject({
      counted: 2,
      uncounted: 2,
      differences: 2,
    });

    const lots = await d.books.read(listCountLots, target);
    expect(lots.map(({ code }) => code)).toEqual(['C', 'B', 'A', 'N']);
    await d.run(enterCount, { ...target, lotId: lots[2]!.lotId, counted: '40' });
    await d.run(zeroUncountedLots, target);
    expect(await uncounted()).toEqual([]);
    const count = await d.run(postCount, { countId, note: '' });
    expect(await d.held(itemId)).toBe('B 20, A 40, N 2');
    await d.undo(count);
    expect(await d.held(itemId)).toBe('C 10, B 21, A 40');
  });

  test('an imported total is never added to the batches', async () => {
    const { itemId, ...d } = await syrup();
    const item = await d.item(itemId);
    const file = (quantity: number, lot?: LotValues) => ({
      openings: [],
      figures: [{ item, quantity, lot }],
      reason: 'File',
    });
    expect(await d.run(enterImportedStock, file(75_000))).toBeNull();
    expect(await d.refused(enterImportedStock, file(70_000))).toBe('lotNeeded');
    await d.run(enterImportedStock, file(30_000, { code: 'A' }));
    expect(await d.held(itemId)).toBe('C 10, B 25, A 30');
  });

  test('Expiring lists an item while it holds such a batch, and a corrected expiry leaves records as they were', async () => {
    const { itemId, ...d } = await syrup();
    const expiring = async (day: string) => (await d.books.read(listItems, { expiringBy: day })).rows.length;
    expect([await expiring('2026-12-30'), await expiring('2026-12-31')]).toEqual([0, 1]);
    const pass = await d.issue([{ itemId, quantity: '11', lots: [{ code: 'C', expiredOk: true }] }]);
    expect([await expiring('2027-01-30'), await expiring('2027-01-31')]).toEqual([0, 1]);
    await d.run(changeExpiry, {
      lotId: (await d.books.read(findLots, 'b'))[0]!.lot.id,
      expiresOn: '2028-01-31',
    });
    expect(await expiring('2027-01-31')).toBe(0);
    expect((await d.record(pass)).lines[0]!.lots![1]!.expiresOn).toBe('2027-01-31');
  });

  test('a reissue takes the same batches, which its line can already see', async () => {
    const { itemId, ...d } = await syrup();
    const { id } = await d.issue([
      { itemId, quantity: '50', lots: [{ code: 'C', expiredOk: true }, { code: 'A' }] },
    ]);
    const { content } = await d.books.read(startDraft, {
      kind: 'pass',
      reissueOf: { id, reason: 'Typo' },
      mark: '.',
    });
    const items = await d.books.read(getLineItems, { ids: [itemId], replacesId: id });
    const shown = must(
      checkLine(content.lines, items.get(itemId), {
        flow: 'issue',
        mark: '.',
        storeId: MAIN,
        day: '2027-01-01',
      }),
    );
    const again = await d.run(issuePass, content);
    expect(await d.lotsOn(again)).toBe('C 10, A 40');
    expect((await d.record(again)).lines).toMatchObject([shown]);
  });
});

describe('serial numbers', () => {
  test('one that is lent names its holder, and can be neither issued nor received', async () => {
    const { itemId, ...d } = await levels();
    const loan = await d.issue([{ itemId, lots: codes('L1', 'L2') }], LOAN);
    await d.run(recordReturn, d.back(loan, [{ itemId, lots: codes('L2') }]));
    expect(await d.held(itemId)).toBe('L2 1, L3 1');
    const [found] = await d.books.read(findLots, 'l1');
    expect(await d.books.read(traceLot, found!.lot.id)).toMatchObject({
      item: { name: 'Level' },
      held: [],
      holders: [{ partyName: 'Ravi', number: loan.number }],
      steps: [
        { kind: 'opening', delta: 1000 },
        { kind: 'pass', partyName: 'Ravi', delta: -1000 },
      ],
    });
    expect(await d.refused(issuePass, paper([{ itemId, lots: codes('L1') }]))).toBe('serialOut');
    expect(await d.refused(receiveStock, d.anew(codes('L1')))).toBe('serialOut');
  });

  test('repeats, a million at once, too few and a unit with fractions are refused', async () => {
    const d = await levels();
    expect(await d.refused(receiveStock, d.anew(codes('l2')))).toBe('serialInStock');
    expect(await d.refused(receiveStock, d.anew([{ code: 'M1', through: 'M5' }, { code: 'm3' }]))).toBe(
      'lotRepeated',
    );
    expect(await d.refused(receiveStock, d.anew([{ code: 'M1', through: 'M1000000' }]))).toBe(
      'tooManySerials',
    );
    expect(await d.refused(receiveStock, d.anew(codes('M1'), '2'))).toBe('serialsMissing');
    expect(await d.refused(createItem, { ...EMPTY_ITEM, name: 'Sand', unit: 'kg', tracking: 'serial' })).toBe(
      'serialNeedsWhole',
    );
    await d.run(receiveStock, d.anew([{ code: 'M1', through: 'M1000' }]));
    expect((await d.item(d.itemId)).quantity).toBe(1_003_000);
  });

  test.each([
    ['SN098', 'sn100', 'SN098 SN099 SN100'],
    ['A-9', '11', 'A-9 A-10 A-11'],
    ['07/24', '08/24', '07/24 08/24'],
    ['89910000000000000009', '89910000000000000010', '89910000000000000009 89910000000000000010'],
    ['A5', 'A4', null],
    ['A1', 'B2', null],
    ['A', '3', null],
  ])('the range %s to %s', (first, last, expected) => {
    const range = serialRange(first, last);
    expect(range.ok ? range.value.join(' ') : null).toBe(expected);
  });

  test('no undoing puts one number in two places', async () => {
    const { itemId, ...d } = await levels();
    const sold = await d.issue([{ itemId, lots: codes('L1') }]);
    const loan = await d.issue([{ itemId, lots: codes('L2') }], LOAN);
    const lost = await d.run(writeOff, {
      passId: loan.id,
      lines: [{ itemId, quantity: '1' }],
      reason: 'Lost',
    });
    await d.receive(itemId, codes('L1', 'L2'));
    expect(await d.refused(undoRecord, { id: sold.id, reason: 'No' })).toBe('serialInStock');
    expect(await d.refused(undoRecord, { id: lost.id, reason: 'No' })).toBe('serialInStock');
    await d.issue([{ itemId, lots: codes('L1') }], LOAN);
    expect(await d.refused(undoRecord, { id: sold.id, reason: 'No' })).toBe('serialOut');
    const trace = await d.books.read(traceLot, (await d.books.read(findLots, 'L2'))[0]!.lot.id);
    expect(trace!.steps.map(({ kind }) => kind)).toEqual(['opening', 'pass', 'writeOff', 'receipt']);
  });

  test('a loan and its return can both be entered after a count that saw the tool back', async () => {
    const { itemId, ...d } = await levels();
    d.on('2027-01-06');
    const countId = await d.run(startCount, EVERYTHING);
    const scan = (code: string) => d.run(raiseCount, { countId, itemId, lot: { code } });
    await scan('L1');
    expect(await scan('l1')).toMatchObject({ counted: 1000, already: true });
    expect(await d.refused(enterCount, { countId, itemId, lot: { code: 'L2' }, counted: '2' })).toBe(
      'serialIsOne',
    );
    await d.run(zeroUncountedLots, { countId, itemId });
    await d.run(postCount, { countId, note: '' });
    const loan = await d.issue([{ itemId, lots: codes('L1', 'L2') }], { ...LOAN, ...lateOn('2027-01-04') });
    await d.run(recordReturn, d.back(loan, [{ itemId, lots: codes('L1') }], '2027-01-05'));
    expect(await d.held(itemId)).toBe('L1 1');
    expect((await d.item(itemId)).lent).toMatchObject([{ code: 'L2' }]);
  });

  test('a saved reissue drops the number that has come back since', async () => {
    const { itemId, ...d } = await levels();
    const loan = await d.issue([{ itemId, quantity: '3' }], LOAN);
    const draft = await d.books.read(startDraft, {
      kind: 'pass',
      reissueOf: { id: loan.id, reason: 'Typo' },
      mark: '.',
    });
    await d.run(saveDraft, draft);
    await d.run(recordReturn, d.back(loan, [{ itemId, lots: codes('L1') }]));
    const { content } = await d.books.read(startDraft, { kind: 'pass', draftToken: draft.token, mark: '.' });
    expect(await d.lotsOn(await d.run(issuePass, content))).toBe('L2 1, L3 1');
  });
});

test('a count passes over the batch in the code of an item that is not tracked', async () => {
  const d = await depot();
  const itemId = await d.add('Soap', { opening: '5' });
  const countId = await d.run(startCount, EVERYTHING);
  for (const code of ['P', 'Q']) await d.run(raiseCount, { countId, itemId, lot: { code } });
  await d.run(postCount, { countId, note: '' });
  expect(await d.held(itemId)).toBe('2');
});

test('scans fill in batches and numbers', async () => {
  const d = await depot();
  const pills = await d.item(
    await d.add('Pills', { tracking: 'batch', packs: [{ name: 'carton', size: '12', barcodes: [] }] }),
  );
  const drill = await d.item(await d.add('Drill', { tracking: 'serial' }));
  const packId = pills.packs![0]!.id;
  const batches = [
    { batch: 'P', packId, expiresOn: '2028-01-01' },
    { batch: 'Q' },
    { batch: 'p', packId },
  ].reduce<GoodsValues>((typed, scan) => withScannedLot(typed, pills, scan, '.'), { quantity: '' });
  const serials = ['S1', 'S2', 's1', 'S3'].reduce<GoodsValues>(
    (typed, serial) => withScannedLot(typed, drill, { serial }, '.'),
    { quantity: '2' },
  );
  const note = await d.run(
    recordInward,
    paper([
      { itemId: pills.id, ...batches },
      { itemId: drill.id, ...serials },
    ]),
  );
  expect(await d.lotsOn(note)).toBe('P 24, Q 1, S1 1, S2 1, S3 1');
});
