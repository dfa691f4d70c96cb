import type { Command } from '@/data/books/books';
import { enterCount, postCount, startCount } from '@/data/counts/counts';
import { createItem, type NewItem } from '@/data/items/new-items';
import { issuePass, type PassValues } from '@/data/records/passes';
import { recordReturn } from '@/data/records/returns';
import { transferStock } from '@/data/records/transfers';
import { setChallans } from '@/data/settings/challans';
import { addStore } from '@/data/stores/stores';
import { EMPTY_ITEM } from '@/domain/items/item';
import type { LineValues } from '@/domain/records/lines';
import type { TypedHeader } from '@/domain/records/record';

import { must, passValues, setUpBusiness } from '../support/books';
import { openNodeBooks } from '../support/node-books';
import { LOGO } from './records';

const line = (itemId: number, quantity: string, more: Partial<LineValues> = {}) => ({
  itemId,
  quantity,
  remark: '',
  ...more,
});

function load(lines: LineValues[], header: Partial<TypedHeader> = {}, more: Partial<PassValues> = {}) {
  return { ...passValues([], { issuedBy: 'Day shift', ...header }), lines, storeId: 1, ...more };
}

/** An engineering works that uses everything, with one record for each thing that can be printed. */
export async function openWorks(taxId = '27AAAAA0000A1Z5') {
  const opened = await openNodeBooks({ now: () => new Date(2027, 0, 5, 11).getTime() });
  const { books } = opened;
  const run = async <Input, T>(command: Command<Input, T>, input: NoInfer<Input>) =>
    must(await books.write(command, input));
  const add = (sku: string, name: string, values: Partial<NewItem> = {}) =>
    run(createItem, { ...EMPTY_ITEM, sku, name, ...values });
  await setUpBusiness(books, { address: 'Plot 14, Industrial Estate\nPune 411019', taxId, logo: LOGO });

  const box = { name: 'box', size: '100', barcodes: [] };
  const bolt = await add('BLT-10', 'Hex bolt M10', {
    opening: '900',
    shelf: 'B2',
    packs: [box],
    taxCode: '7318',
    rate: '4.5',
    taxRate: '5',
  });
  const bar = await add('BAR-40', 'Steel bar 40 mm', {
    unit: 'kg',
    opening: '900',
    taxCode: '7214',
    rate: '61.99',
    taxRate: '18',
  });
  const glue = await add('GLU-1', 'Thread lock', {
    tracking: 'batch',
    shelf: 'A1',
    openingLots: [
      { code: 'A-77', quantity: '40', expiresOn: '2027-04-05' },
      { code: '26-104', quantity: '25', expiresOn: '2027-02-04' },
    ],
  });
  const meter = await add('MTR-1', 'Energy meter', {
    tracking: 'serial',
    openingLots: [{ code: 'SN001', through: 'SN020' }],
  });
  const shaft = await add('SHF-1', 'Drive shaft');
  const scrap = await add('SCR-1', 'Steel scrap', { unit: 'kg' });
  const yard = await run(addStore, { name: 'Yard', firstName: 'Main' });

  const boxes = line(bolt, '30', { packId: 1, packs: '2' });
  const party = {
    partyName: 'Riverside Builders',
    partyAddress: 'Tower B, Ring Road\nNashik 422001',
    partyTaxId: 'GSTIN: 27BBBBB1111B1Z5',
  };
  const motor = line(-1, '1', {
    free: { description: 'Customer’s motor', unit: { code: 'pcs', wholeOnly: true } },
  });
  const pass = await run(
    issuePass,
    load([boxes, line(glue, '30'), line(meter, '16'), line(bar, '12.5'), motor], {
      ...party,
      purpose: 'Site work',
      gross: '8420',
      tare: '5100',
    }),
  );
  const transfer = await run(transferStock, load([line(glue, '1')], {}, { toStoreId: yard }));
  const loan = await run(issuePass, load([line(bar, '500')], { dueOn: '' }));
  const madeInto = [line(shaft, '120'), line(scrap, '18')];
  const jobWork = await run(recordReturn, {
    passId: loan.id,
    lines: [{ itemId: bar, quantity: '480', madeInto }],
    datedOn: '2027-01-05',
    note: '',
  });
  const reissue = await run(
    issuePass,
    load([line(bar, '20')], { dueOn: '' }, { replaces: { id: loan.id, reason: 'Wrong name' } }),
  );

  await run(setChallans, true);
  const challan = await run(issuePass, load([line(bar, '12.5'), boxes], party));
  const farChallan = await run(
    issuePass,
    load([line(bar, '12.5')], { ...party, partyTaxId: '29BBBBB1111B1Z5' }),
  );

  const everything = { categoryId: null, hideBook: false, storeId: 1 };
  const countId = await run(startCount, everything);
  await run(enterCount, { countId, itemId: bolt, counted: '400' });
  await run(enterCount, { countId, itemId: glue, lot: { code: 'A-77' }, counted: '33' });
  const count = await run(postCount, { countId, note: '' });
  const openCount = await run(startCount, everything);
  return {
    ...opened,
    bolt,
    glue,
    openCount,
    records: { pass, transfer, jobWork, reissue, challan, farChallan, count },
  };
}

/** What each of those records must say, on any paper and as text. The figures were worked out apart from the app. */
export const SAYS = {
  pass: [
    ...['Nashik 422001', '27BBBBB1111B1Z5', 'Main', 'Site work', '8,420 kg', '3,320 kg'],
    ...[
      '2 box + 30 pcs',
      'B2',
      'Batch 26-104 · Expiry 4 Feb 2027 · 25 pcs',
      'Batch A-77 · Expiry 5 Apr 2027 · 5 pcs',
    ],
    ...['SN001', 'SN016', 'Customer’s motor', 'Not a stock item', 'Total: 5 lines', '277 pcs'],
  ],
  transfer: ['From store', 'Main', 'To store', 'Yard', 'Batch A-77'],
  jobWork: ['Used up in job work', '480 kg', 'Made from Steel bar 40 mm', 'Came back', '120 pcs', '18 kg'],
  reissue: ['RETURNABLE', 'GP-00002, with only what was still out'],
  challan: [
    'Non-returnable',
    'Consignee',
    'GSTIN: 27AAAAA0000A1Z5',
    'Nashik 422001 GSTIN: 27BBBBB1111B1Z5',
    'Maharashtra (27)',
    'HSN',
    '7214',
    '61.99',
    '774.88',
    'CGST',
    'SGST',
    '9%',
    '69.74',
    '2.5%',
    '25.88',
    '1,809.88',
    '95.62',
    '₹2,001.12',
  ],
  farChallan: ['Karnataka (29)', 'IGST', '18%', '139.48', '₹914.36'],
  count: ['Main', '−40', 'Batch A-77'],
};
