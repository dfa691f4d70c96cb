import { auditBooks } from '@/data/audit/audit';
import { answerAtGate } from '@/data/gate/answer';
import { listGateEntries, recordAtGate } from '@/data/gate/gate-log';
import { passesNotLeft } from '@/data/gate/not-left';
import { LOG_SHARED_TO, logToShare } from '@/data/guard/log';
import { saveSeries } from '@/data/records/series';
import { undoRecord } from '@/data/records/undo';
import { passRegister } from '@/data/reports/register';
import { getFeatures } from '@/data/settings/features';
import { setPreference } from '@/data/settings/preferences';

import { must } from '../support/books';
import { aGuard, aStore, clock, HOUR, refusal, START } from './scene';

const mark = (store, { id }, action, note = '') =>
  store.books.write(recordAtGate, { passId: id, action, note });
const cancel = async (store, { id }) =>
  must(await store.books.write(undoRecord, { id, reason: 'Not needed' }));

async function neverLeft({ books }) {
  const found = [];
  for await (const { rows } of passesNotLeft(books, { period: null, now: clock.now }))
    found.push(...rows.map(({ number, stopped }) => [number, stopped]));
  return found;
}

test('with one phone, a pass leaves once, and its replacement does not leave again', async () => {
  const store = await aStore();
  const pass = await store.issue();
  const answer = ({ code }) => store.books.read(answerAtGate, { typed: code });
  expect(await mark(store, pass, 'stopped', ' ')).toMatchObject(refusal('required'));
  must(await mark(store, pass, 'stopped', 'No driver'));
  expect(await answer(pass)).toMatchObject({ verdict: 'valid', codeCompared: true });
  clock.now += HOUR;
  must(await mark(store, pass, 'left', 'Seal 17'));
  expect(await answer(pass)).toMatchObject({
    verdict: 'alreadyLeft',
    exit: { at: START + HOUR, note: 'Seal 17' },
  });
  expect(await mark(store, pass, 'left')).toMatchObject(refusal('alreadyLeft'));

  const second = await store.reissue(pass);
  expect(await answer(second)).toMatchObject({ verdict: 'alreadyLeft', exit: { number: pass.number } });
  expect(await mark(store, second, 'left')).toMatchObject(refusal('alreadyLeft'));
  expect(await mark(store, pass, 'left')).toMatchObject(refusal('alreadyCancelled'));
  expect(await store.books.read(auditBooks)).toEqual([]);
});

test('passes that never left are listed from the first day of the gate log, and not before there is one', async () => {
  const store = await aStore();
  await store.issue();
  clock.now += 48 * HOUR;
  const passes = [];
  for (let made = 0; made < 5; made++) passes.push(await store.issue());
  const [waiting, gone, stopped, cancelled, corrected] = passes;
  const late = await store.issue({ late: { day: '2026-03-11', paperNumber: '' } });
  expect(await mark(store, late, 'left')).toEqual(refusal('lateNotForGate'));
  expect([await neverLeft(store), (await store.books.read(getFeatures)).gate]).toEqual([[], false]);

  for (const pass of [gone, corrected]) must(await mark(store, pass, 'left'));
  must(await mark(store, stopped, 'stopped', 'Overloaded'));
  await cancel(store, cancelled);
  await store.reissue(await store.reissue(corrected));
  const again = await store.reissue(await store.issue());
  expect(await neverLeft(store)).toEqual([
    [waiting.number, null],
    [stopped.number, 'Overloaded'],
    [again.number, null],
  ]);
});

test('a log counts once however often it comes, keeps the guard’s times, and flags a cancelled pass that left', async () => {
  const [store, other] = [await aStore(), await aStore({ key: 2 })];
  const guard = await aGuard(store, other);
  const [first, cancelled] = [await store.issue(), await store.issue()];
  await cancel(store, cancelled);
  clock.now += HOUR;
  await guard.letOut(first);
  const morning = await guard.logFile();
  await guard.letOut({ code: cancelled.code.replace(/ \S+/, ' 0000-0000-0000') });
  must(await guard.decide(first, 'stopped', 'दूसरी बार आया'));
  await guard.letOut(await other.issue());
  store.hasKey = false;
  await guard.letOut(await store.issue(), 'The storekeeper rang');
  clock.now += HOUR;

  expect(must(await store.take(morning))).toMatchObject({
    added: 1,
    known: 0,
    cancelledButLeft: [],
    doubts: [],
  });
  const evening = await guard.logFile();
  const [taken, atOnce] = (await Promise.all([store.take(evening), store.take(evening)])).map(must);
  expect(taken).toMatchObject({
    added: 3,
    known: 1,
    strangers: 1,
    cancelledButLeft: [{ number: cancelled.number }],
  });
  expect(taken.doubts.map(({ action, verdict }) => `${action} ${verdict}`)).toEqual([
    'left unsigned',
    'scanned unsigned',
    'scanned alreadyLeft',
  ]);
  expect(atOnce).toMatchObject({ added: 0, known: 4 });
  expect(await store.books.read(listGateEntries, first.id)).toMatchObject([
    { action: 'left', at: START + HOUR, byGuard: true },
    { action: 'stopped', note: 'दूसरी बार आया' },
  ]);
  expect(must(await other.take(evening))).toMatchObject({ added: 1, strangers: 4 });
  expect(await store.books.read(auditBooks)).toEqual([]);
});

test('a damaged or foreign log changes nothing, and one that was only saved another way is read', async () => {
  const [store, other] = [await aStore(), await aStore({ key: 2 })];
  const guard = await aGuard(store);
  const [pass, namesake] = [await store.issue(), await other.issue()];
  await guard.letOut(pass, 'Muñoz');
  const text = Buffer.from(await guard.logFile()).toString();
  for (const [file, code] of [
    [text.slice(0, -20), 'gateLogDamaged'],
    [text.replace('"left"', '"stopped"'), 'gateLogDamaged'],
    [text.replace(/\n.*\n/, '\n'), 'gateLogDamaged'],
    [text.replace('[\n', '[null,'), 'gateLogDamaged'],
    [text.replace('"version":1', '"version":2'), 'gateLogNewer'],
    ...['', 'null', '{"entries":[]}', 'SKU,Name\nCEM,Cement', store.bytes()].map((each) => [
      each,
      'notAGateLog',
    ]),
  ])
    expect(await store.take(Buffer.from(file))).toEqual(refusal(code));
  expect(await other.take(Buffer.from(text))).toEqual(refusal('gateLogForeign'));
  expect(await store.books.read(listGateEntries, pass.id)).toEqual([]);
  expect(await other.books.read(listGateEntries, namesake.id)).toEqual([]);

  const resaved = `\ufeff${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n').normalize('NFD')}`;
  expect(must(await store.take(Buffer.from(resaved))).added).toBe(1);
  expect(must(await store.take(Buffer.from(resaved, 'utf16le'))).known).toBe(1);
});

test('a shared log holds the last week and all that was never shared', async () => {
  const guard = await aGuard();
  const shared = async (whole = false) =>
    (await guard.books.read(logToShare, { now: clock.now, whole, most: 99 })).entries.length;
  for (const days of [0, 1, 9, 1]) {
    clock.now += days * 24 * HOUR;
    await guard.scan({ code: 'GP-1 0000-0000-0000' });
  }
  const sharedTo = (value) => guard.books.write(setPreference, { preference: LOG_SHARED_TO, value });
  await sharedTo(1);
  expect(await shared()).toBe(3);
  await sharedTo(4);
  expect([await shared(), await shared(true)]).toEqual([2, 4]);
});

test('a returnable pass with a series of its own is verified, taken from a log, and shown as left in the register', async () => {
  const store = await aStore();
  const guard = await aGuard(store);
  must(
    await store.books.write(saveSeries, {
      kind: 'returnable',
      values: { prefix: 'Ret/26', nextNumber: '1', width: '3' },
    }),
  );
  const pass = await store.issue({}, { dueOn: '2026-03-20' });
  await guard.letOut(pass);
  must(await store.take(await guard.logFile()));
  expect(await store.books.read(answerAtGate, { typed: pass.code })).toMatchObject({
    verdict: 'alreadyLeft',
  });
  const register = [];
  for await (const { rows } of passRegister(store.books, { period: null, now: clock.now }))
    register.push(...rows);
  expect(register).toMatchObject([{ number: 'Ret/26-001', leftAt: START }]);
});

test.each([-400, 400])(
  'a guard’s clock that is out by %i days changes nothing in the passes that never left',
  async (days) => {
    const store = await aStore();
    const guard = await aGuard(store);
    await store.issue();
    const now = (clock.now += 48 * HOUR);
    const [waiting, gone] = [await store.issue(), await store.issue()];
    clock.now += days * 24 * HOUR;
    await guard.letOut(gone, 'Wrong clock');
    const log = await guard.logFile();
    clock.now = now;
    must(await store.take(log));
    expect(await neverLeft(store)).toEqual([[waiting.number, null]]);
  },
);

test('a pass that two gates each let out is flagged, and one that the storekeeper also marked is not', async () => {
  const store = await aStore();
  const [north, south] = [await aGuard(store), await aGuard(store)];
  const [copied, marked] = [await store.issue(), await store.issue()];
  must(await mark(store, marked, 'left'));
  for (const pass of [copied, marked]) await north.letOut(pass);
  await south.letOut(copied);
  expect(must(await store.take(await north.logFile())).leftTwice).toEqual([]);
  expect(must(await store.take(await south.logFile())).leftTwice).toMatchObject([{ number: copied.number }]);
});
