import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { getRecord } from '@/data/records/records';
import { saveDraft, startDraft } from '@/data/records/drafts';
import { archiveItem, deleteItem } from '@/data/items/items';
import { undoRecord } from '@/data/records/undo';
import { issuePass } from '@/data/records/passes';
import { recordReturn } from '@/data/records/returns';
import { dayOf } from '@/domain/day';

import { disk } from '../fakes/disk';
import { launch, press, see, type } from '../support/app';
import { addItem, issue, must, passValues, stockOf } from '../support/books';
import { addLine, draftsIn, eventually, field, freshBooks, resume, seedDraft, startPass } from './steps';
import { latestRecord } from './latest-record';

test('half-typed values survive a restart, and the draft is listed, resumed and discarded', async () => {
  const books = await freshBooks();
  const wire = await addItem(books, { sku: 'Wire', unit: 'kg', opening: '9' });
  await launch();
  await startPass();
  await addLine('Wire', '1,');
  await eventually(async () =>
    expect(await draftsIn(books)).toMatchObject([{ lines: [{ quantity: '1,' }] }]),
  );
  await screen.unmount();

  await launch();
  await resume('North depot');
  expect(await field('Quantity of Wire')).toHaveDisplayValue('1,');
  await press('Discard draft');
  await press('Discard');
  await see('New gate pass');
  await eventually(() => expect(screen.queryByText(/^(No d|D)rafts|^Discard/)).toBeNull());
  expect(await stockOf(books, wire)).toBe('9');
});

test('leaving saves what was just typed, and a form that was emptied leaves no draft', async () => {
  const books = await freshBooks();
  await addItem(books, { sku: 'Bolt' });
  await launch();
  await press('New gate pass');
  await type('Receiver name', 'Work');
  await press('Back');
  await resume('Work');
  await type('Receiver name', ' ');
  await press('Back');
  await see('No drafts');
});

test('going to the background saves without waiting for a pause, and a failed save is shown', async () => {
  const books = await freshBooks();
  await addItem(books, { sku: 'Bolt' });
  await launch();
  await press('New gate pass');
  await field('Receiver name');

  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await fireEvent.changeText(screen.getByLabelText('Receiver name'), 'Work');
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([event]) => event === 'change');
  await act(async () => listeners.at(-1)![1]('background'));
  jest.useRealTimers();
  await eventually(async () =>
    expect(await draftsIn(books)).toMatchObject([{ header: { partyName: 'Work' } }]),
  );

  disk.full = true;
  await type('Receiver name', 'Workshop');
  await see(/^This draft is not saved. Storage is full/);
});

test('two drafts preview the same number, and a double press issues the first once', async () => {
  const books = await freshBooks();
  const bolt = await addItem(books, { sku: 'Bolt', opening: '40' });
  for (let n = 0; n < 6; n++) await issue(books, [[bolt, 1]]);
  await seedDraft(books, [[bolt, 4]], 'First');
  await seedDraft(books, [[bolt, 10]], 'Second');
  await launch();
  await resume('Second');
  await press('Next');
  await see('GP-00007');
  for (let step = 0; step < 3; step++) await press('Back');

  await press(/^First/);
  await press('Next');
  await see('GP-00007');
  const button = await screen.findByRole('button', { name: 'Issue', disabled: false }, { timeout: 15_000 });
  await act(async () => [1, 2].forEach(() => button.props.onClick({ nativeEvent: {} })));
  await see('Cancel pass');
  await press('Back');

  await press(/^Second/);
  await press('Next');
  await press('Next');
  await see('GP-00008');
  await press('Issue');
  await see('Cancel pass');
  await press('Back');
  await see('New gate pass');
  expect(screen.queryByText('No drafts')).toBeNull();
  expect(await books.read(latestRecord)).toMatchObject({ number: 'GP-00008', partyName: 'Second' });
  expect(await stockOf(books, bolt)).toBe('20');
});

test('a save that arrives after the issue does not bring the draft back', async () => {
  const books = await freshBooks();
  const draft = await seedDraft(
    books,
    [[await addItem(books, { sku: 'Bolt', opening: '9' }), 1]],
    'Workshop',
  );
  const { token, content } = draft;
  must(await books.write(issuePass, { ...content, draftToken: token }, { token }));
  must(await books.write(saveDraft, draft));
  expect(await draftsIn(books)).toEqual([]);
});

test('an item in a draft cannot be deleted, and once archived the draft says so', async () => {
  const books = await freshBooks();
  await addItem(books, { sku: 'Nut' });
  const bolt = await addItem(books, { sku: 'Bolt', opening: '9' });
  await seedDraft(books, [[bolt, 1]], 'Workshop');
  expect((await books.write(deleteItem, bolt)).ok).toBe(false);
  must(await books.write(archiveItem, bolt));
  await launch();
  await resume('Workshop');
  await see(/^Bolt is archived/);
  await press('Remove Bolt');
  await eventually(async () => expect(await draftsIn(books)).toMatchObject([{ lines: [] }]));
});

test('a repeat keeps the receiver and the lines, and drops what belonged to the first trip', async () => {
  const books = await freshBooks();
  const wire = await addItem(books, { sku: 'Wire', unit: 'kg', opening: '9' });
  const { id } = await issue(books, [[wire, 1.5]], {
    driverName: 'Night driver',
    reference: 'PO-1',
    dueOn: '2999-01-01',
  });
  expect((await books.read(startDraft, { kind: 'pass', repeatOf: id, mark: ',' })).content).toMatchObject({
    header: { partyName: 'Site office', driverName: 'Night driver', reference: '', dueOn: '' },
    lines: [{ itemId: wire, quantity: '1,5' }],
  });
});

describe('cancel and reissue', () => {
  async function reissueOfAllStock() {
    const books = await freshBooks();
    const bolt = await addItem(books, { sku: 'Bolt', opening: '10' });
    const { id } = await issue(books, [[bolt, 10]]);
    const draft = await books.read(startDraft, {
      kind: 'pass',
      reissueOf: { id, reason: 'Wrong count' },
      mark: '.',
    });
    must(await books.write(saveDraft, draft));
    return { books, bolt, id };
  }

  test('the old pass lends its stock, and stands until the new one is issued', async () => {
    const { books, bolt, id } = await reissueOfAllStock();
    await launch();
    await resume('Site office');
    await see(/^GP-00001 is cancelled when this pass is issued/);
    await press('Next');
    await see('10 pcs available');
    await type('Quantity of Bolt', '8');
    await press('Next');
    await see('GP-00002');
    expect(await books.read(getRecord, id)).toMatchObject({ status: 'issued' });

    await press('Issue');
    await see('Cancel pass');
    expect(await books.read(getRecord, id)).toMatchObject({
      status: 'cancelled',
      undoing: { reason: 'Wrong count' },
      replacedBy: { number: 'GP-00002' },
    });
    expect(await stockOf(books, bolt)).toBe('2');
  });

  async function lendTools() {
    const books = await freshBooks();
    const drill = await addItem(books, { sku: 'Drill', opening: '10' });
    const saw = await addItem(books, { sku: 'Saw', opening: '10' });
    const { id } = await issue(
      books,
      [
        [drill, 5],
        [saw, 1],
      ],
      { dueOn: '2999-01-01' },
    );
    const giveBack = async (back) => {
      const { lines } = passValues(back);
      must(await books.write(recordReturn, { passId: id, lines, datedOn: dayOf(Date.now()), note: '' }));
    };
    return { books, drill, saw, id, giveBack };
  }

  test('a returnable pass is copied without what has come back', async () => {
    const { books, drill, saw, id, giveBack } = await lendTools();
    await giveBack([
      [drill, 3],
      [saw, 1],
    ]);

    const reissueOf = { id, reason: 'Wrong vehicle' };
    const { content } = await books.read(startDraft, { kind: 'pass', reissueOf, mark: '.' });
    expect(content.lines).toMatchObject([{ itemId: drill, quantity: '2' }]);
    must(await books.write(issuePass, content));
    expect([await stockOf(books, drill), await stockOf(books, saw)]).toEqual(['8', '10']);
  });

  test.each([
    ['this version', (replaces) => replaces],
    ['version 1.0.0', ({ id, reason }) => ({ id, reason })],
  ])('what comes back while a copy by %s waits as a draft does not leave again', async (_, asSaved) => {
    const { books, drill, saw, id, giveBack } = await lendTools();
    const open = (source) => books.read(startDraft, { kind: 'pass', mark: '.', ...source });
    const draft = await open({ reissueOf: { id, reason: 'Wrong vehicle' } });
    draft.content.replaces = asSaved(draft.content.replaces);
    must(await books.write(saveDraft, draft));

    await giveBack([
      [drill, 1],
      [saw, 1],
    ]);
    must(await books.write(saveDraft, await open({ draftToken: draft.token })));
    await giveBack([[drill, 2]]);
    await launch();
    await resume('Site office');
    await press('Next');
    expect(await screen.findByLabelText('Quantity of Drill')).toHaveDisplayValue('2');
    await press('Next');
    await press('Issue');
    await see('Cancel pass');
    expect([await stockOf(books, drill), await stockOf(books, saw)]).toEqual(['8', '10']);
  });

  test('a draft whose old pass was cancelled meanwhile can become a pass of its own', async () => {
    const { books, bolt, id } = await reissueOfAllStock();
    must(await books.write(undoRecord, { id, reason: 'Never left' }));
    await launch();
    await resume('Site office');
    await see('GP-00001 has already been cancelled.');
    await press('Make it a new pass');
    await press('Next');
    await see('10 pcs available');
    await press('Next');
    await press('Issue');
    await see('Cancel pass');
    expect(await stockOf(books, bolt)).toBe('0');
  });
});
