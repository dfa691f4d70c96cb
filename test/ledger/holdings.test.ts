import { enterCount, postCount, startCount } from '@/data/counts/counts';
import { enterRecord, type NewRecord } from '@/data/records/enter';

import { scene } from './scene';

/** The first store holds 40 of lot 1 and 25 of lot 2. The second, Yard, is empty. */
async function twoStores() {
  const s = await scene(0);
  await s.connection.exec(`
    INSERT INTO stores (id, name, key) VALUES (2, 'Yard', 'yard');
    INSERT INTO series (kind, prefix, key, width, next_number, current) VALUES ('transfer', 'TR', 'tr', 5, 1, 1);
    INSERT INTO lots (id, item_id, code, key) VALUES (1, ${s.itemId}, '1', '1'), (2, ${s.itemId}, '2', '2')`);
  function record(head: NewRecord, byLot: Record<number, number>): NewRecord {
    const lots = Object.entries(byLot).map(([code, kg]) => ({
      id: Number(code),
      code,
      expiresOn: null,
      quantity: kg * 1000,
    }));
    const quantity = lots.reduce((sum, lot) => sum + lot.quantity, 0);
    return {
      ...head,
      lines: [
        { itemId: s.itemId, name: 'Wire', sku: 'W', unit: 'kg', quantity, book: null, remark: '', lots },
      ],
    };
  }
  await s.run(enterRecord, record({ kind: 'receipt' }, { 1: 40, 2: 25 }));
  const held = async () =>
    Object.fromEntries(
      await s.connection.query(
        "SELECT store_id || '/' || lot_id, quantity / 1000 FROM stock WHERE quantity > 0",
      ),
    );
  return { ...s, record, held };
}

test('each store and lot is held to its own stock', async () => {
  const s = await twoStores();
  const transfer = await s.run(enterRecord, s.record({ kind: 'transfer', toStoreId: 2 }, { 1: 30 }));
  expect(await s.held()).toEqual({ '1/1': 10, '1/2': 25, '2/1': 30 });
  for (const [storeId, byLot] of [
    [1, { 1: 11 }],
    [2, { 2: 1 }],
  ] as const) {
    expect(await s.refusal(enterRecord, s.record({ kind: 'pass', storeId }, byLot))).toEqual([
      `line-${s.itemId}:overStock`,
    ]);
  }
  await s.undo(transfer);
  expect(await s.held()).toEqual({ '1/1': 40, '1/2': 25 });
});

test('a count takes up changes to its own store and lot only', async () => {
  const s = await twoStores();
  await s.run(enterRecord, s.record({ kind: 'receipt', storeId: 2 }, { 1: 8 }));
  s.on('2027-01-05');
  const countId = await s.run(startCount, { categoryId: null, hideBook: false });
  await s.run(enterCount, { countId, itemId: s.itemId, lotId: 1, counted: '35' });
  await s.run(enterRecord, s.record({ kind: 'removal', storeId: 2 }, { 1: 1 }));
  await s.run(postCount, { countId, note: '' });

  const late = { kind: 'pass', late: true, day: '2027-01-04' } as const;
  await s.run(enterRecord, s.record(late, { 1: 5, 2: 5 }));
  await s.run(enterRecord, s.record({ ...late, storeId: 2 }, { 1: 5 }));
  expect(await s.held()).toEqual({ '1/1': 35, '1/2': 20, '2/1': 2 });
  expect(await s.stock()).toBe(57);
});
