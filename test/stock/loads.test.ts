import { updateItem } from '@/data/items/items';
import { previewCrossing } from '@/data/records/crossing';
import { startDraft } from '@/data/records/drafts';
import { getLoanLines } from '@/data/records/loans';
import { issuePass } from '@/data/records/passes';
import { getReplacedPass } from '@/data/records/reissue';
import { outstandingOnPass, recordReturn, writeOff } from '@/data/records/returns';
import { saveSeries, shareReturnableSeries } from '@/data/records/series';
import { undoRecord } from '@/data/records/undo';
import { enterCount, postCount, startCount } from '@/data/counts/counts';
import { setChallans } from '@/data/settings/challans';
import { EMPTY_ITEM } from '@/domain/items/item';
import { challanTax, lineValue, parseRate, totalValue } from '@/domain/records/values';
import { netWeight } from '@/domain/records/weights';

import { depot, line, LOAN, paper } from './depot';
import { must, setUpBusiness } from '../support/books';

const PCS = { code: 'pcs', wholeOnly: true };
const motor = { itemId: -7, quantity: '3', free: { description: 'Motor for repair', unit: PCS } };

describe('goods that are not stock', () => {
  test('can be lent, returned, written off and reissued, and move no stock', async () => {
    const d = await depot();
    const itemId = await d.add('Rope', { opening: '5' });
    expect(await d.refusal(issuePass, paper([{ ...motor, free: { description: ' ', unit: PCS } }]))).toEqual([
      'description--7:required',
    ]);
    const loan = await d.issue([{ itemId, quantity: '1' }, motor], LOAN);
    expect(await d.refused(recordReturn, d.back(loan, [{ itemId: -2, quantity: '0.5' }]))).toBe('notWhole');
    await d.undo(await d.run(recordReturn, d.back(loan, [{ itemId: -2, quantity: '3' }])));
    await d.run(recordReturn, d.back(loan, [{ itemId: -2, quantity: '1' }]));
    await d.run(writeOff, { passId: loan.id, lines: [{ itemId: -2, quantity: '1' }], reason: 'Burnt' });
    expect((await d.books.read(getLoanLines, loan.id))[1]).toMatchObject({
      lent: 3000,
      back: 1000,
      lost: 1000,
      out: 1000,
    });
    expect(must(await d.books.read(getReplacedPass, loan.id)).partlySettled).toBe(true);

    const { content } = await d.books.read(startDraft, {
      kind: 'pass',
      reissueOf: { id: loan.id, reason: 'Typo' },
      mark: '.',
    });
    expect((await d.record(await d.run(issuePass, content))).lines).toMatchObject([
      { itemId, quantity: 1000 },
      { itemId: null, name: 'Motor for repair', unit: 'pcs', quantity: 1000 },
    ]);
    expect(await d.held(itemId)).toBe('4');
  });
});

describe('job work', () => {
  async function barOut() {
    const d = await depot();
    const bar = await d.add('Bar', { unit: 'kg', opening: '600' });
    const shaft = await d.add('Shaft', { tracking: 'batch' });
    const scrap = await d.add('Scrap', { unit: 'kg' });
    const loan = await d.issue([{ itemId: bar, quantity: '500' }], LOAN);
    const madeInto = [
      line({ itemId: shaft, quantity: '120', lots: [{ code: 'J1' }] }),
      line({ itemId: scrap, quantity: '18' }),
    ];
    const state = async () => [
      ((await d.books.read(outstandingOnPass, loan.id))[0]?.quantity ?? 0) / 1000,
      ...(await Promise.all([bar, shaft, scrap].map(d.held))),
    ];
    return { ...d, bar, shaft, scrap, loan, state, worked: { itemId: bar, quantity: '480', madeInto } };
  }

  test('bar comes back as shafts and scrap on one receipt, which can be undone', async () => {
    const { loan, worked, ...d } = await barOut();
    const receipt = await d.run(recordReturn, d.back(loan, [worked]));
    expect(await d.state()).toEqual([20, '100', 'J1 120', '18']);
    const sale = await d.issue([{ itemId: d.shaft, quantity: '1' }]);
    expect(await d.problem(undoRecord, { id: receipt.id, reason: 'No' })).toMatchObject({
      code: 'overStock',
      item: 'Shaft (J1)',
    });
    await d.undo(sale);
    await d.undo(receipt);
    expect(await d.state()).toEqual([500, '100', '', '']);
  });

  test('some can come back as it was, and cancelling the pass brings back only the rest', async () => {
    const { loan, worked, bar, ...d } = await barOut();
    expect(await d.refusal(recordReturn, d.back(loan, [worked, { itemId: bar, quantity: '21' }]))).toEqual([
      `used-${bar}:moreThanOut`,
    ]);
    expect(await d.refused(recordReturn, d.back(loan, [{ ...worked, madeInto: [] }]))).toBe('nothingMade');
    expect(await d.refused(recordReturn, d.back(loan, [{ ...worked, quantity: '' }]))).toBe('required');
    await d.run(recordReturn, d.back(loan, [worked, { itemId: bar, quantity: '15' }]));
    expect(await d.books.read(getLoanLines, loan.id)).toMatchObject([
      { back: 495_000, usedUp: 480_000, lost: 0, out: 5000 },
    ]);
    await d.undo(loan);
    expect(await d.state()).toEqual([0, '120', 'J1 120', '18']);
  });

  test('a late receipt is taken up by the count that found the scrap', async () => {
    const { loan, worked, ...d } = await barOut();
    d.on('2027-01-05');
    const countId = await d.run(startCount, { categoryId: null, hideBook: false });
    await d.run(enterCount, { countId, itemId: d.scrap, counted: '17' });
    await d.run(postCount, { countId, note: '' });
    await d.run(recordReturn, d.back(loan, [worked], '2027-01-03'));
    expect(await d.state()).toEqual([20, '100', 'J1 120', '17']);
  });
});

test('any pass has a purpose, an address and weights, and Repeat leaves out the weights', async () => {
  const d = await depot();
  const kept = { purpose: 'Sale', partyAddress: '1 Mill Road\nHubli', partyTaxId: 'T-1' };
  expect(await d.refusal(issuePass, paper([motor], { header: { gross: '5', tare: '6' } }))).toEqual([
    'tare:tareOverGross',
  ]);
  const { id } = await d.issue([motor], { header: { ...kept, gross: '12480.5', tare: '7200' } });
  const copy = async (source: object) =>
    d.record(
      await d.run(
        issuePass,
        (await d.books.read(startDraft, { kind: 'pass', mark: '.', ...source })).content,
      ),
    );
  expect(await copy({ repeatOf: id })).toMatchObject({ ...kept, grossWeight: null, taxLayout: null });
  const reissued = await copy({ reissueOf: { id, reason: 'Typo' } });
  expect(reissued).toMatchObject(kept);
  expect(netWeight(reissued)).toBe(5_280_500);
});

test('returnable passes can have a series of their own', async () => {
  const d = await depot();
  await d.run(saveSeries, { kind: 'returnable', values: { prefix: 'RGP', nextNumber: '1', width: '3' } });
  const passes = [await d.issue([motor], LOAN), await d.issue([motor])];
  await d.run(shareReturnableSeries, undefined);
  passes.push(await d.issue([motor], LOAN));
  expect(passes.map(({ number }) => number)).toEqual(['RGP-001', 'GP-00001', 'GP-00002']);
});

test('a draft saved by 1.1.0 opens and is issued', async () => {
  const d = await depot();
  const itemId = await d.add('Rope', { opening: '5' });
  const { header, lines } = paper([{ itemId, quantity: '2' }]);
  const { partyAddress, partyTaxId, placeOfSupply, ...older } = header;
  await d.connection.query("INSERT INTO drafts VALUES ('old', 'pass', ?, 0)", [
    JSON.stringify({ header: older, lines, atItems: true }),
  ]);
  const { content } = await d.books.read(startDraft, { kind: 'pass', draftToken: 'old', mark: '.' });
  expect(content.header).toEqual(header);
  await d.run(issuePass, content);
  expect(await d.held(itemId)).toBe('3');
});

describe('delivery challans', () => {
  const [OWN, NEAR, FAR] = ['GSTIN: 29ABCDE1234F1Z5', '29 pqrst 6789 k1z2', '27PQRST6789K1Z6'];

  async function trader() {
    const d = await depot();
    await setUpBusiness(d.books, { taxId: OWN });
    await d.run(setChallans, true);
    const values = { ...EMPTY_ITEM, name: 'Bar', sku: 'BAR', unit: 'kg' };
    const itemId = await d.add('Bar', {
      ...values,
      opening: '100',
      taxCode: '7214',
      rate: '61.99',
      taxRate: '18%',
    });
    return { ...d, values, itemId, load: [{ itemId, quantity: '12.5' }] };
  }

  test.each([
    [NEAR, 'Karnataka (29)', { taxable: 77488, cgst: 6974, sgst: 6974, tax: 13948, total: 91436 }],
    [FAR, 'Maharashtra (27)', { taxable: 77488, cgst: 0, sgst: 0, tax: 13948, total: 91436 }],
  ])('12.5 kg at 61.99 to %s keeps its values when the rate changes', async (partyTaxId, place, value) => {
    const d = await trader();
    const values = paper(d.load, { header: { partyTaxId } });
    const { beforeCount, ...shown } = must(
      await d.books.read(previewCrossing, { kind: 'pass', values, today: '2027-01-01', mark: '.' }),
    );
    const pass = await d.run(issuePass, values);
    await d.run(updateItem, { id: d.itemId, values: { ...d.values, rate: '70' } });
    const record = await d.record(pass);
    expect(record).toMatchObject({ ...shown, placeOfSupply: place });
    expect(totalValue(record.lines, record.taxLayout!)).toEqual(value);

    const rateOn = async (source: object) => {
      const { content } = await d.books.read(startDraft, { kind: 'pass', mark: '.', ...source });
      return (await d.record(await d.run(issuePass, content))).lines[0]!.rate;
    };
    expect(await rateOn({ repeatOf: pass.id })).toBe(7000);
    expect(await rateOn({ reissueOf: { id: pass.id, reason: 'Typo' } })).toBe(6199);
  });

  test('a number of more than 16 characters is refused in India, but not on a plain pass', async () => {
    const d = await trader();
    await setUpBusiness(d.books, { taxId: OWN }, { prefix: 'DC/2026-27/A', width: '4' });
    expect(await d.refused(issuePass, paper(d.load))).toBe('challanNumberLong');
    expect(await d.refused(setChallans, true)).toBe('challanNumberLong');
    expect(await d.record(await d.issue(d.load, { challan: false }))).toMatchObject({
      taxLayout: null,
      lines: [{ rate: null }],
    });
    await setUpBusiness(d.books, { taxId: 'TRN 100234567800003' }, { prefix: 'DC/2026-27/B', width: '4' });
    expect((await d.record(await d.issue(d.load))).taxLayout).toBe('single');
  });

  test.each([
    ['', '', 'withinState'],
    ['', 'Hosur, tamil nadu', 'betweenStates'],
    ['', 'Tamilnadu', 'betweenStates'],
    [FAR, '29', 'withinState'],
    [NEAR, '12 Mill Road', 'withinState'],
    [NEAR, 'Goa Road, Belagavi, Karnataka', 'withinState'],
  ])('party %j and place of supply %j', (partyTaxId, placeOfSupply, layout) => {
    expect(challanTax(OWN, { partyTaxId, placeOfSupply }).taxLayout).toBe(layout);
  });

  test('money is exact, and rounds half up', () => {
    expect(lineValue({ quantity: 500, rate: 1, taxRate: 5000 }, 'single')).toMatchObject({
      taxable: 1,
      tax: 1,
    });
    expect(lineValue({ quantity: 9_999_998_999, rate: 999_501 }, 'single').taxable).toBe(9_995_008_999_499);
    expect(parseRate('1.005', '.')).toMatchObject({ problems: [{ code: 'twoDecimals' }] });
    expect(must(parseRate('1.250,5', ','))).toBe(125_050);
  });
});
