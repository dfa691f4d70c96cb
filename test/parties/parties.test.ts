import { listParties, listUsualItems } from '@/data/parties/parties';
import {
  addParty,
  mergeParties,
  saveParties,
  separateParty,
  setPartyHidden,
  updateParty,
} from '@/data/parties/party-edits';
import { goodsHeldBy, goodsTotalsOf } from '@/data/parties/party-goods';
import { findSameDocument } from '@/data/parties/party-headers';
import { findParties, listSavedParties } from '@/data/parties/party-list';
import { findParty } from '@/data/parties/party-names';
import { listHistory } from '@/data/records/history';
import { recordInward } from '@/data/records/inward';
import { recordReturn } from '@/data/records/returns';
import { dispatchByReceiver } from '@/data/reports/dispatch';
import { itemLedger } from '@/data/reports/item-ledger';
import { EMPTY_PARTY, keyOfParty } from '@/domain/parties/party';

import { readReport } from '../reports/read-report';
import { depot, paper } from '../stock/depot';

const values = (name: string, more = {}) => ({ ...EMPTY_PARTY, name, ...more });

async function yard() {
  const store = await depot();
  const { books } = store;
  const itemId = await store.add('Bolt', { opening: '1000' });
  return {
    ...store,
    itemId,
    send: (partyName: string, quantity: number, header = {}, more = {}) =>
      store.issue([{ itemId, quantity: `${quantity}` }], { header: { partyName, ...header }, ...more }),
    supply: (partyName: string, header = {}) =>
      store.run(recordInward, paper([{ itemId, quantity: '5' }], { header: { partyName, ...header } })),
    party: async (name: string, company = '') => (await books.read(findParty, { name, company }))!,
    listed: async (filter = {}) => (await books.read(listSavedParties, filter)).rows.map(({ name }) => name),
    suggested: async (search = '', kind = 'pass') =>
      (await books.read(listParties, { kind: kind as 'pass', search })).map(({ partyName }) => partyName),
    dispatched: async () =>
      (await readReport(dispatchByReceiver, books)).map(
        (row) => `${row.partyName} ${row.items[0]!.quantity / 1000}`,
      ),
  };
}

test('a merge puts two names’ records together everywhere, changes none of them, and can be undone', async () => {
  const { books, run, send, party, listed, suggested, dispatched, record } = await yard();
  await send('Sharma', 10, { partyPhone: '111' });
  const misspelt = await send('Shrama', 4, {
    dueOn: '',
    partyPhone: '222',
    partyTaxId: 'T-1',
    vehicleNo: 'LATEST',
  });
  const before = await record(misspelt);
  const [right, wrong] = [await party('Sharma'), await party('Shrama')];
  await run(mergeParties, { id: wrong.id, intoId: right.id });

  const partyId = right.id;
  expect(await record(misspelt)).toEqual(before);
  expect(await listed({ holding: true })).toEqual(['Sharma']);
  expect(await books.read(listParties, { kind: 'pass' as const, search: 'sh' })).toMatchObject([
    { partyName: 'Sharma', partyPhone: '111', partyTaxId: 'T-1', vehicleNo: 'LATEST' },
  ]);
  expect(await books.read(goodsHeldBy, partyId)).toMatchObject([
    { number: 'GP-00002', quantity: 4000, lots: [] },
  ]);

  expect([await suggested('shra'), await listed({ search: 'shra' })]).toEqual([['Sharma'], ['Sharma']]);
  await send('shrama', 1);
  expect(await listed()).toEqual(['Sharma']);
  expect(await dispatched()).toEqual(['Sharma 15']);
  expect(await readReport(itemLedger, books, { partyId })).toHaveLength(3);
  const first = await books.read(listHistory, { partyId, size: 2 });
  const rest = await books.read(listHistory, { partyId, size: 2, after: first.next! });
  expect([...first.rows, ...rest.rows].map(({ partyName }) => partyName)).toEqual([
    'shrama',
    'Shrama',
    'Sharma',
  ]);

  await run(separateParty, wrong.id);
  expect(await dispatched()).toEqual(['Sharma 11', 'Shrama 4']);
  expect(await suggested()).toEqual(['Sharma', 'Shrama']);
  expect(await listed({ holding: true })).toEqual(['Shrama']);
});

test('merges in a chain end at one party, and cannot form a circle', async () => {
  const { run, refused, send, party, dispatched } = await yard();
  for (const name of ['A', 'B', 'C']) await send(name, 1);
  const [a, b, c] = [await party('A'), await party('B'), await party('C')];
  await run(mergeParties, { id: a.id, intoId: b.id });
  await run(mergeParties, { id: b.id, intoId: c.id });
  expect(await dispatched()).toEqual(['C 3']);
  expect(await refused(mergeParties, { id: c.id, intoId: a.id })).toBe('samePartyTwice');
  expect(await refused(mergeParties, { id: c.id, intoId: 99 })).toBe('partyMissing');
});

test('a renamed party keeps its past, also when it takes its old name back', async () => {
  const { books, run, refused, send, party, listed, dispatched, record } = await yard();
  const pass = await send('Shrama', 10);
  await send('Other', 1);
  const { id } = await party('Shrama');
  await run(updateParty, { id, values: values('Sharma', { address: 'Mill Road' }) });
  expect(await record(pass)).toMatchObject({ partyName: 'Shrama', partyAddress: '' });
  expect(await dispatched()).toEqual(['Other 1', 'Sharma 10']);
  expect(
    await books.read(listUsualItems, { kind: 'pass' as const, partyName: 'Sharma', partyCompany: '' }),
  ).toHaveLength(1);
  expect(await refused(updateParty, { id, values: values('OTHER') })).toBe('duplicateParty');
  expect(await refused(addParty, values('shrama'))).toBe('duplicateParty');

  await send('Sharma', 2);
  await run(updateParty, { id, values: values('Shrama') });
  expect(await listed()).toEqual(['Other', 'Shrama']);
  expect(await dispatched()).toEqual(['Other 1', 'Shrama 12']);
});

test('suggestions leave out the hidden, reach suppliers once something is typed, and put a whole name first', async () => {
  const { run, send, supply, party, suggested } = await yard();
  await send('Ram', 1);
  await supply('Ramco Steel');
  await run(addParty, values('New site'));
  expect(await suggested()).toEqual(['Ram', 'New site']);
  expect(await suggested('', 'inward')).toEqual(['Ramco Steel', 'New site']);
  expect(await suggested('steel')).toEqual(['Ramco Steel']);
  await run(
    saveParties,
    [...'ABCDEFGH'].map((name) => values(name)),
  );
  expect(await suggested()).toEqual(['Ram']);
  for (let n = 0; n < 9; n++) await send(`Ramesh ${n}`, 1);
  expect((await suggested('ram')).slice(0, 2)).toEqual(['Ram', 'Ramesh 8']);
  await run(setPartyHidden, { id: (await party('Ram')).id, hidden: true });
  expect(await suggested('ram')).not.toContain('Ram');
});

test('a record fills in missing details, and only a reissue corrects a saved address or tax ID', async () => {
  const { run, send, party } = await yard();
  await run(addParty, values('Mill', { phone: '1', address: 'Head office' }));
  const pass = await send('Mill', 1, { partyPhone: '2', partyAddress: 'Site 4', partyTaxId: 'TYPO' });
  expect(await party('Mill')).toMatchObject({ phone: '2', address: 'Head office', taxId: 'TYPO' });
  await send('Mill', 1, { partyPhone: '3' });
  await send(
    'Mill',
    1,
    { partyPhone: '2', partyAddress: 'Site 5', partyTaxId: 'RIGHT' },
    { replaces: { id: pass.id, reason: 'Tax ID' } },
  );
  expect(await party('Mill')).toMatchObject({ phone: '3', address: 'Head office', taxId: 'RIGHT' });
});

test('a file adds and updates parties, through earlier names too, and its blanks erase nothing', async () => {
  const { books, run, refused, send, party, listed } = await yard();
  await send('Old name', 1, { partyPhone: '98450 12345' });
  await run(updateParty, {
    id: (await party('Old name')).id,
    values: values('Mill', { phone: '98450 12345' }),
  });
  await run(saveParties, [
    values('Mill', { taxId: 'FIRST' }),
    values(' old  name', { taxId: '29ABC', address: 'A\r\nB' }),
    values('007', { phone: '0800' }),
    values('007'),
  ]);
  expect(await listed()).toEqual(['007', 'Mill']);
  expect(await party('007')).toMatchObject({ phone: '0800' });
  const key = keyOfParty(values('Old name'));
  expect([...(await books.read(findParties, [key, 'nobody']))]).toMatchObject([
    [key, { name: 'Mill', phone: '98450 12345', taxId: '29ABC', address: 'A\nB' }],
  ]);
  for (const search of ['9845012345', '29abc mill']) expect(await listed({ search })).toEqual(['Mill']);
  expect(await refused(saveParties, [values('Fine'), values('')])).toBe('required');
});

test('a supplier’s document number is known again however it is written, until its note is cancelled', async () => {
  const { books, supply, send, undo } = await yard();
  const same = async (partyName: string, reference: string, partyCompany = '') =>
    (await books.read(findSameDocument, { partyName, partyCompany, reference }))?.number;
  const note = await supply('Anil', { partyCompany: 'Steelco', reference: 'INV-77/A' });
  await send('Anil', 1, { partyCompany: 'Steelco', reference: 'PO-1' });
  for (const typed of ['INV-77/A', 'inv 77a', 'INV७७A'])
    expect(await same('anil', typed, 'Steelco')).toBe('GRN-00001');
  expect(await same('Anil', 'INV77A')).toBe('GRN-00001');
  for (const typed of ['INV-77', 'PO-1', 'KA05MN7788', '', '-'])
    expect(await same('Anil', typed)).toBeUndefined();
  expect(await same('Anil', 'INV77A', 'Other firm')).toBeUndefined();
  expect(await same('Ani', 'INV77A')).toBeUndefined();
  await undo(note);
  expect(await same('Anil', 'INV77A')).toBeUndefined();
});

test('what a party was sent leaves out cancelled goods, as the dispatch report does', async () => {
  const { books, run, send, back, undo, party, itemId, dispatched } = await yard();
  await send('Mill', 10);
  await undo(await send('Mill', 100));
  const loan = await send('Mill', 5, { dueOn: '' });
  await run(recordReturn, back(loan, [{ itemId, quantity: '2' }]));
  await undo(loan);
  const totals = await books.read(goodsTotalsOf, {
    partyId: (await party('Mill')).id,
    kind: 'pass' as const,
  });
  expect(totals).toMatchObject([{ name: 'Bolt', quantity: 12_000, lastOn: '2027-01-01' }]);
  expect(await dispatched()).toEqual(['Mill 12']);
});
