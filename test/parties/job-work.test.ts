import { mergeParties } from '@/data/parties/party-edits';
import { findParty } from '@/data/parties/party-names';
import { recordReturn, writeOff } from '@/data/records/returns';
import { jobWorkByParty } from '@/data/reports/job-work';
import { findRestatements } from '@/data/reports/restatements';
import { shiftDay } from '@/domain/day';

import { readReport } from '../reports/read-report';
import { depot, line, LOAN } from '../stock/depot';
import { seededRandom } from '../support/random';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };
const FIGURES = ['opening', 'sent', 'returned', 'usedUp', 'lost', 'closing'];

/** Such as "Ravi Bar 0 500 0 480 0 20 Scrap 18". */
async function report(books, period) {
  return (await readReport(jobWorkByParty, books, { period })).flatMap(({ partyName, goods }) =>
    goods.map((row) =>
      [
        partyName,
        row.name,
        ...FIGURES.map((name) => row[name] / 1000),
        ...row.made.flatMap(({ name, quantity }) => [name, quantity / 1000]),
      ].join(' '),
    ),
  );
}

test('480 kg of 500 comes back as shafts and scrap, and undoing that later leaves the month as it was', async () => {
  const { books, add, issue, run, back, undo, on } = await depot();
  const [shaft, scrap, bar] = [await add('Shaft'), await add('Scrap'), await add('Bar', { opening: '600' })];
  await issue([{ itemId: bar, quantity: '7' }]);
  const pass = await issue([{ itemId: bar, quantity: '500' }], LOAN);
  const madeInto = [line({ itemId: shaft, quantity: '120' }), line({ itemId: scrap, quantity: '18' })];
  on('2027-01-20');
  const receipt = await run(
    recordReturn,
    back(pass, [{ itemId: bar, quantity: '480', madeInto }], '2027-01-10'),
  );
  on('2027-02-03');
  expect(await report(books, FEBRUARY)).toEqual(['Ravi Bar 20 0 0 0 0 20']);
  expect(await books.read(findRestatements, { ...JANUARY, loans: true })).toMatchObject([
    { to: '2027-01-10' },
  ]);
  await undo(receipt);
  expect(await report(books, JANUARY)).toEqual(['Ravi Bar 0 500 0 480 0 20 Scrap 18 Shaft 120']);
  expect(await report(books, FEBRUARY)).toEqual(['Ravi Bar 20 0 0 -480 0 500 Scrap -18 Shaft -120']);
  expect(await report(books, null)).toEqual(['Ravi Bar 0 500 0 0 0 500']);
});

test('goods that are not stock are added up by their description, and merged names under one party', async () => {
  const { books, issue, run, back } = await depot();
  const motor = (description: string) => [
    { itemId: -1, quantity: '2', free: { description, unit: { code: 'pcs', wholeOnly: true } } },
  ];
  const first = await issue(motor('Motor'), LOAN);
  await issue(motor('motor'), { header: { dueOn: '', partyName: 'Rvai' } });
  await run(recordReturn, back(first, [{ itemId: -1, quantity: '1' }]));
  const idOf = async (name: string) => (await books.read(findParty, { name, company: '' }))!.id;
  await run(mergeParties, { id: await idOf('Rvai'), intoId: await idOf('Ravi') });
  expect(await report(books, null)).toEqual([expect.stringMatching(/^Ravi motor 0 4 1 0 0 3$/i)]);
});

test.each([1, 2, 3])('every period agrees with a tally kept beside the books (seed %i)', async (seed) => {
  const { books, add, issue, run, back, undo, on } = await depot();
  const random = seededRandom(seed);
  const upTo = (most: number) => 1 + random.below(most);
  const [bar, shaft] = [await add('Bar', { opening: '9000' }), await add('Shaft')];
  const tally: { day: string; party: string; figure: string; quantity: number }[] = [];
  const loans: any[] = [];
  const dayOf = (step: number) => shiftDay('2027-01-01', step);

  for (let step = 0; step < 60; step++) {
    const day = dayOf(step);
    on(day);
    const loan = loans[upTo(loans.length) - 1];
    const note = (figure: string, quantity: number, { party } = loan) =>
      tally.push({ day, party, figure, quantity });
    const action = loan
      ? ['sent', 'returned', 'usedUp', 'usedUp', 'lost', 'undo', 'cancel'][upTo(7) - 1]!
      : 'sent';
    if (action === 'sent') {
      const [party, out] = [`P${upTo(2)}`, upTo(90)];
      const pass = await issue([{ itemId: bar, quantity: `${out}` }], {
        header: { dueOn: '', partyName: party },
      });
      loans.push({ pass, party, out, settled: [] });
      note('sent', out, { party });
    } else if (action === 'undo' && loan.settled.length > 0) {
      const { record, figure, quantity } = loan.settled.pop();
      await undo(record);
      note(figure, -quantity);
      loan.out += quantity;
    } else if (action === 'cancel' && loan.out > 0) {
      await undo(loan.pass);
      note('sent', -loan.out);
      loans.splice(loans.indexOf(loan), 1);
    } else if (action !== 'undo' && loan.out > 0) {
      const quantity = upTo(loan.out);
      const madeInto =
        action === 'usedUp' ? [line({ itemId: shaft, quantity: `${quantity * 3}` })] : undefined;
      const values = back(loan.pass, [{ itemId: bar, quantity: `${quantity}`, madeInto }]);
      const record = await (action === 'lost'
        ? run(writeOff, { ...values, reason: 'Lost' })
        : run(recordReturn, values));
      loan.settled.push({ record, figure: action, quantity });
      note(action, quantity);
      loan.out -= quantity;
    }
  }

  for (const [first, last] of [
    [0, 59],
    [0, 19],
    [20, 39],
    [40, 70],
    [33, 33],
  ] as const) {
    const [from, to] = [dayOf(first), dayOf(last)];
    const expected = ['P1', 'P2'].flatMap((party) => {
      const sum = (weight) =>
        tally
          .filter((each) => each.party === party)
          .reduce((all, each) => all + weight(each) * each.quantity, 0);
      const heldAfter = (end: string) =>
        sum(({ day, figure }) => (day > end ? 0 : figure === 'sent' ? 1 : -1));
      const moved = FIGURES.slice(1, -1).map((name) =>
        sum(({ day, figure }) => Number(figure === name && day >= from && day <= to)),
      );
      const figures = [heldAfter(shiftDay(from, -1)), ...moved, heldAfter(to)];
      const made = moved[2] ? ['Shaft', moved[2] * 3] : [];
      return figures.some(Boolean) ? [[party, 'Bar', ...figures, ...made].join(' ')] : [];
    });
    expect(await report(books, { from, to })).toEqual(expected);
  }
});

test('goods that were lent without a batch can be returned as having none', async () => {
  const { books, add, issue, run, back } = await depot();
  const itemId = await add('Bar', { opening: '9' });
  const pass = await issue([{ itemId, quantity: '5' }], LOAN);
  await run(recordReturn, back(pass, [{ itemId, lots: [{ code: '', quantity: '2' }] }]));
  expect(await report(books, null)).toEqual(['Ravi Bar 0 5 2 0 0 3']);
});
