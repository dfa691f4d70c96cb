import { screen } from '@testing-library/react-native';

import { PAIRED_KEYS } from '@/data/gate/paired';
import { getRecord } from '@/data/records/records';
import { setPreference } from '@/data/settings/preferences';
import { passCode } from '@/domain/gate/pass-code';
import { openSampleStore } from '@/features/sample/sample-store';
import { keyFile } from '@/platform/keys/key-file';

import { dialogs } from '../fakes/dialogs';
import { pickers } from '../fakes/pickers';
import { eventually, field, freshBooks, scan, startPass } from '../passes/steps';
import { launch, press, see, type, wipeDevice } from '../support/app';
import { addItem, issue, must } from '../support/books';
import { keyIn, scanInto } from '../support/keys';
import { aGuard, aStore, clock } from './scene';

afterEach(() => jest.restoreAllMocks());

const verify = async (code: string) => scanInto(await field('Number or check code'), code);

test('with one phone: Stopped, Mark as left, Already left, and a warning before it is cancelled', async () => {
  const books = await freshBooks();
  const bolt = await addItem(books, { sku: 'Bolt', opening: '9' });
  await issue(books, [[bolt, 1]]);
  await launch();
  await press('Reports');
  await press(/Share today/);
  await eventually(() => expect(dialogs.sharedTexts[0]).toContain('Bolt: 1 pcs'));
  expect(screen.queryByText('Passes that never left')).toBeNull();

  await press('Verify pass');
  await verify('GP-00001');
  await press('Stopped');
  await type('Reason', 'No driver');
  await press('Mark as stopped');
  await see('GP-00001 is marked as stopped');
  await verify('GP-00001');
  await see(/^Stopped at the gate.*No driver/);
  await press('Mark as left');
  await see('GP-00001 is marked as left');
  await verify('GP-00001');
  await see('Already left');
  expect(screen.queryByText('Mark as left')).toBeNull();

  await press('Open GP-00001');
  await press('Cancel pass');
  await see(/^GP-00001 left the gate on .* Cancel it only if/);
  await type('Reason', 'Mistake');
  await press('Cancel pass');
  await see(/^This pass is cancelled, but its goods left/);
  await press('Back');
  await press('Back');
  await see('Passes that never left');
  await press('History');
  await see('Cancelled, but left');
});

async function issueOnScreen(pairedKeys: string[] = []) {
  const books = await freshBooks();
  must(await books.write(setPreference, { preference: PAIRED_KEYS, value: pairedKeys }));
  await addItem(books, { sku: 'Bolt', opening: '9' });
  await launch();
  await startPass();
  await scan('Bolt');
  await field('Quantity of Bolt');
  await press('Next');
  await press(/^Issue( only)?$/);
  await eventually(async () => expect(await books.read(getRecord, 2)).not.toBeNull());
  return { code: passCode((await books.read(getRecord, 2))!) };
}

test('the app signs with the key that it pairs with, and reads the guard’s log', async () => {
  const pass = await issueOnScreen();
  await see('Print');
  for (const name of ['Back', 'Settings', 'Pair a guard’s phone', 'Share as text']) await press(name);
  await eventually(() => expect(dialogs.sharedTexts).toHaveLength(1));
  clock.now = Date.now();
  const guard = await aGuard({ pairingCode: () => dialogs.sharedTexts[0] });
  await guard.letOut(pass);

  await press('Back');
  await press('Read a guard’s log');
  const bytes = await guard.logFile();
  pickers.file = { name: 'gate-log.json', bytes: bytes.slice(0, -9) };
  await press('Choose log file');
  await see(/^This log was cut short/);
  pickers.file = { name: 'gate-log.json', bytes };
  await press('Choose log file');
  await see('New gate entries: 1. Already in the books: 0.');
});

test('a pass is issued unsigned when the key cannot be read, and says so where a guard is paired', async () => {
  jest.spyOn(keyFile, 'read').mockRejectedValue(new Error('Locked'));
  expect((await issueOnScreen(['KEY'])).code).toMatch(/^GP-00001 \S{14}$/);
  await see(/^This pass is not signed/);
});

test('the sample store signs nothing', async () => {
  const { books, close } = await openSampleStore();
  const [[passes, signed]] = await books.borrow((connection) =>
    connection.query(`SELECT count(*), count(signed_text) FROM records WHERE kind = 'pass'`),
  );
  expect([passes > 0, signed, books.signer]).toEqual([true, 0, undefined]);
  await close();
});

test('a guard’s phone is paired by pasting, takes a scanner’s keys, and remembers across a restart', async () => {
  const scanAtGate = ({ code }) =>
    keyIn(screen.getByDisplayValue('', { includeHiddenElements: true }), { keys: [code] });
  clock.now = Date.now();
  const store = await aStore();
  const pass = await store.issue();
  await wipeDevice();
  await launch();
  await press('Use as a guard’s phone');
  await type('Pairing code', pass.code);
  await press('Pair');
  await see(/^That is not a pairing code/);
  await type('Pairing code', await store.pairingCode());
  await press('Pair');
  await see('Ready for the first pass');

  await scanAtGate({ code: pass.code.replace('-40-', '-90-') });
  await see('Altered');
  expect(screen.queryByText(/CEMENT|Mark as left/)).toBeNull();
  await scanAtGate(pass);
  await see('40 PCS');
  await see('This phone cannot know if a pass was cancelled.');
  await press('Mark as left');
  await see('GP-00001 · Left');

  await screen.unmount();
  await launch();
  await see('GP-00001 · Left');
  await scanAtGate(pass);
  await see('Already left');
  await press('Stopped');
  await keyIn(await field('Reason'), { before: 'Came back', keys: [pass.code] });
  await see(/^That scan was not used/);
  await press('Mark as stopped');
  await see('GP-00001 · Stopped');
  await press('Log and pairing');
  await press(/Share log/);
  await eventually(() => expect(dialogs.shared).toHaveLength(1));
  expect(must(await store.take(dialogs.shared[0]!.bytes)).added).toBe(2);
});
